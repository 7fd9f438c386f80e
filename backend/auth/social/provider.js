// The server's side of the conversation with one OpenID Connect provider.
import { createRemoteJWKSet, errors, jwtVerify } from 'jose';
import { HOUR } from '../../../rules/time.js';
import { Refusal } from '../../core/errors.js';
import { isSafeAddress } from './settings.js';

// Three calls in a row must still answer before the app gives up, at 15 seconds.
const TIMEOUT = 4500;
const CLOCK_TOLERANCE_SECONDS = 60;

const ask = (url, request) =>
  fetch(url, { ...request, redirect: 'error', signal: AbortSignal.timeout(TIMEOUT) });

class NotVouchedFor extends Error {}

async function discover(issuer) {
  const response = await ask(`${issuer.replace(/\/$/, '')}/.well-known/openid-configuration`);
  if (!response.ok) throw new Error(`Discovery answered ${response.status}`);
  const details = await response.json();
  if (details.issuer !== issuer) throw new Error(`Its issuer is ${details.issuer}, not ${issuer}`);
  const endpoints = [details.authorization_endpoint, details.token_endpoint, details.jwks_uri];
  if (!endpoints.every(isSafeAddress)) throw new Error('It has an endpoint that is not https');
  const keys = createRemoteJWKSet(new URL(details.jwks_uri), { timeoutDuration: TIMEOUT });
  return { ...details, keys };
}

async function fetchIdToken(details, { clientId, clientSecret }, grant) {
  const headers = { accept: 'application/json' };
  const body = new URLSearchParams({
    grant_type: 'authorization_code',
    client_id: clientId,
    code: grant.code,
    code_verifier: grant.codeVerifier,
    redirect_uri: grant.redirectUri,
  });
  const inBody = details.token_endpoint_auth_methods_supported?.includes('client_secret_post');
  if (clientSecret && inBody) {
    body.set('client_secret', clientSecret);
  } else if (clientSecret) {
    headers.authorization = `Basic ${btoa([clientId, clientSecret].map(encodeURIComponent).join(':'))}`;
  }
  const response = await ask(details.token_endpoint, { method: 'POST', headers, body });
  if (response.status >= 500) throw new Error(`The token endpoint answered ${response.status}`);
  const answer = await response.json();
  if (!response.ok) throw new NotVouchedFor(`The token endpoint answered ${answer.error}`);
  return answer.id_token;
}

async function verifyIdToken(idToken, keys, { issuer, clientId }, nonce, now) {
  const { payload: claims } = await jwtVerify(idToken, keys, {
    issuer,
    audience: clientId,
    requiredClaims: ['exp', 'iat'],
    currentDate: now,
    clockTolerance: CLOCK_TOLERANCE_SECONDS,
  });
  if (claims.nonce !== nonce) throw new NotVouchedFor('The token has another nonce');
  if ((claims.azp ?? clientId) !== clientId) throw new NotVouchedFor('It is for another client');
  if (typeof claims.sub !== 'string' || !claims.sub) throw new NotVouchedFor('It has no subject');
  return { issuer, subject: claims.sub, email: claims.email };
}

// jose reports a key set that did not arrive as a timeout, or as its base error.
const isBadToken = (error) =>
  error instanceof errors.JOSEError &&
  !['ERR_JWKS_TIMEOUT', 'ERR_JOSE_GENERIC'].includes(error.code);

/** Nothing is fetched until someone signs in, so a provider that is down cannot stop a start. */
export function connectProvider(settings, { clock, log }) {
  const { name, issuer, clientId } = settings;
  let known = { until: 0 };

  async function withDetails(work) {
    try {
      const now = clock.now().getTime();
      if (known.until <= now) known = { details: await discover(issuer), until: now + HOUR };
      return await work(known.details);
    } catch (error) {
      log.warn({ provider: name, reason: error.message }, 'A social sign-in failed');
      throw error instanceof NotVouchedFor || isBadToken(error)
        ? new Refusal('invalid', `${name} did not confirm who you are. Try again.`)
        : new Refusal('unavailable', `${name} cannot be reached. Try again, or use your email.`);
    }
  }

  return {
    name,
    describe: () =>
      withDetails((details) => ({
        clientId,
        authorizationEndpoint: details.authorization_endpoint,
      })),
    /** Trades the app's code for `{issuer, subject, email}`. The address is only a claim. */
    identify: (grant) =>
      withDetails(async (details) => {
        const idToken = await fetchIdToken(details, settings, grant);
        return verifyIdToken(idToken, details.keys, settings, grant.nonce, clock.now());
      }),
  };
}
