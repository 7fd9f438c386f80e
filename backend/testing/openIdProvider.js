import { createHash, randomBytes } from 'node:crypto';
import { after } from 'node:test';
import { OAuth2Server } from 'oauth2-mock-server';
import { SOCIAL_RETURN_PATH } from '../../rules/social.js';
import { STAND_IN_CODE } from '../standIn/index.js';
import { clientOf } from './client.js';

/** A provider on loopback that signs in whoever its `claims` name. They override a token's own. */
export async function startOpenIdProvider(name = 'Example ID') {
  const mock = new OAuth2Server();
  await mock.issuer.keys.generate('RS256');
  await mock.start(0, '127.0.0.1');
  mock.issuer.url = `http://127.0.0.1:${mock.address().port}`;
  after(() => mock.listening && mock.stop());
  const provider = {
    mock,
    settings: { name, issuer: mock.issuer.url, clientId: 'pet-app', clientSecret: 'sample-secret' },
    claims: {},
  };
  // Valid at any time, since the server under test keeps its own clock.
  mock.service.on('beforeTokenSigning', ({ payload }) =>
    Object.assign(payload, { nbf: 0, exp: Date.UTC(2999) / 1000 }, provider.claims),
  );
  return provider;
}

/** Does what the app does up to the exchange, and gives that call's body. */
export async function authorise(url, provider) {
  const start = { provider: provider.settings.name };
  const { authorizationEndpoint, clientId, nonce } = await clientOf(url).post(
    '/auth/v1/social/start',
    start,
  );
  const codeVerifier = randomBytes(32).toString('base64url');
  const redirectUri = `${url}/api${SOCIAL_RETURN_PATH}`;
  const query = new URLSearchParams({
    response_type: 'code',
    client_id: clientId,
    redirect_uri: redirectUri,
    scope: 'openid email',
    nonce,
    code_challenge: createHash('sha256').update(codeVerifier).digest('base64url'),
    code_challenge_method: 'S256',
  });
  const { headers } = await fetch(`${authorizationEndpoint}?${query}`, { redirect: 'manual' });
  const code = new URL(headers.get('location')).searchParams.get('code');
  return { code, codeVerifier, nonce, redirectUri };
}

export async function exchangeAs(url, provider, claims) {
  provider.claims = claims;
  return clientOf(url).post('/auth/v1/social/exchange', await authorise(url, provider));
}

/** A first sign-in, with its proof by email. */
export async function linkAs(url, provider, claims) {
  const proof = await exchangeAs(url, provider, claims);
  return clientOf(url).post('/auth/v1/social/link', { ...proof, code: STAND_IN_CODE });
}
