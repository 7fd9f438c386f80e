import { AuthRequest } from 'expo-auth-session';
import { randomUUID } from 'expo-crypto';
import { maybeCompleteAuthSession, openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import {
  PHONE_RETURN_URL,
  PHONE_STATE,
  SOCIAL_RETURN_PATH,
  WEB_RETURN_URL,
} from '../../../rules/social.js';
import { API_URL } from '../config/server';
import { api } from './api';
import { startSession } from './auth';

const isWeb = Platform.OS === 'web';
const redirectUri = API_URL + SOCIAL_RETURN_PATH;

// In the web app's popup, this hands the provider's answer to the page that opened it.
maybeCompleteAuthSession();

const post = (step) => (data) => ({ url: `/auth/v1/social/${step}`, method: 'post', data });

export const { useStartSocialSignInMutation, useExchangeSocialGrantMutation } = api.injectEndpoints(
  {
    endpoints: (build) => ({
      startSocialSignIn: build.mutation({ query: post('start') }),
      exchangeSocialGrant: build.mutation({
        query: post('exchange'),
        onQueryStarted: startSession,
      }),
    }),
  },
);

/** Sends the user to the provider, with PKCE. Gives the grant to exchange, or null if they leave. */
export async function askProvider(name, { clientId, authorizationEndpoint, nonce }) {
  const request = new AuthRequest({
    clientId,
    redirectUri,
    scopes: ['openid', 'email'],
    state: (isWeb ? '' : PHONE_STATE) + randomUUID(),
    extraParams: { nonce },
  });
  const returned = await openAuthSessionAsync(
    await request.makeAuthUrlAsync({ authorizationEndpoint }),
    isWeb ? window.location.origin + WEB_RETURN_URL : PHONE_RETURN_URL,
  );
  if (returned.type !== 'success') return null;

  const { type, params } = request.parseReturnUrl(returned.url);
  if (type !== 'success')
    throw new Error(`${name} did not sign you in. Try again, or use your email.`);
  return { code: params.code, codeVerifier: request.codeVerifier, nonce, redirectUri };
}
