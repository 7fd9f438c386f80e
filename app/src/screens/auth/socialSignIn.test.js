import { screen, waitFor } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';
import { selectSession } from '../../store/session';
import { press, type } from '../../testing/gestures';
import { OWNER, renderScreen } from '../../testing/render';
import SignIn from './SignIn';

jest.mock('expo-web-browser', () => ({
  maybeCompleteAuthSession() {},
  openAuthSessionAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => {
  const crypto = require('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID: crypto.randomUUID,
    getRandomValues: (bytes) => crypto.randomFillSync(bytes),
    digestStringAsync: async (_, text) => crypto.createHash('sha256').update(text).digest('base64'),
  };
});

const EXCHANGE = 'POST /auth/v1/social/exchange';

async function continueWithProvider(answerOf) {
  openAuthSessionAsync.mockImplementationOnce(async (url, returnUrl) => ({
    type: 'success',
    url: `${returnUrl}?${answerOf(new URL(url).searchParams)}`,
  }));
  const rendered = await renderScreen(SignIn, {
    user: null,
    routes: {
      'GET /auth/v1/options': { providers: [{ name: 'Example ID' }], hint: null },
      'POST /auth/v1/social/start': {
        clientId: 'app',
        authorizationEndpoint: 'https://id.example.test/auth',
        nonce: 'once',
      },
      [EXCHANGE]: { ticket: 'ticket', email: OWNER.email },
      'POST /auth/v1/social/link': { token: 'linked', user: OWNER },
    },
  });
  await press('Continue with Example ID');
  return rendered;
}

test('a new identity returns to the phone app, and proves its address by code', async () => {
  let asked;
  const { server, store } = await continueWithProvider((query) => {
    asked = query;
    return `code=granted&state=${query.get('state')}`;
  });
  await type('6-digit code', '123456');
  await waitFor(() => expect(selectSession(store.getState()).token).toBe('linked'));

  expect(asked.get('state')).toMatch(/^phone\./);
  expect([asked.get('code_challenge_method'), asked.get('nonce')]).toEqual(['S256', 'once']);
  expect(server.sent(EXCHANGE)[0].body).toMatchObject({ code: 'granted', nonce: 'once' });
  expect(server.sent('POST /auth/v1/social/link')[0].body).toEqual({
    ticket: 'ticket',
    email: OWNER.email,
    code: '123456',
  });
});

test('an answer with another state is not exchanged', async () => {
  const { server } = await continueWithProvider(() => 'code=granted&state=other');
  await screen.findByText(/Example ID did not sign you in/);
  expect(server.sent(EXCHANGE)).toEqual([]);
});
