import { screen, waitFor } from '@testing-library/react-native';
import { http } from '../../api/http';
import { selectSession } from '../../store/session';
import { press, type } from '../../testing/gestures';
import { OWNER, refuse, renderScreen } from '../../testing/render';

const STALE = refuse(401, 'reauth_required', 'Confirm it is you.');
const ENDED = refuse(401, 'unauthenticated', 'Sign in again.');

const onlyWhenFresh = ({ headers, body }) =>
  headers.Authorization === 'Bearer fresh' ? body : STALE;

const start = (routes) =>
  renderScreen(() => null, {
    routes: {
      'POST /guarded': onlyWhenFresh,
      'POST /auth/v1/reauth/code': null,
      'POST /auth/v1/reauth': ({ body }) =>
        body.code === '123456'
          ? { token: 'fresh', user: OWNER }
          : refuse(400, 'wrong_code', 'Wrong code.'),
      ...routes,
    },
  });

const outcomeOf = (request) =>
  request.then(
    ({ data }) => data,
    ({ code }) => code,
  );
const enter = (code) => type('6-digit code', code);
const closed = () =>
  waitFor(() => expect(screen.queryAllByText("Confirm it's you").length).toBe(0));

test('requests that need a fresh sign-in share one prompt, then resume as they were', async () => {
  const { server } = await start();
  const outcomes = [1, 2].map((n) =>
    outcomeOf(http.post('/guarded', { n }, { headers: { 'Idempotency-Key': `key-${n}` } })),
  );

  await enter('999999');
  await screen.findByText('Wrong code.');
  await enter('123456');
  await closed();

  expect(await Promise.all(outcomes)).toEqual([{ n: 1 }, { n: 2 }]);
  expect(server.sent('POST /auth/v1/reauth/code')).toHaveLength(1);
  expect(server.sent('POST /guarded').map(({ headers }) => headers['Idempotency-Key'])).toEqual([
    'key-1',
    'key-2',
    'key-1',
    'key-2',
  ]);
});

test('cancelling fails the request and keeps the sign-in', async () => {
  const { store } = await start();
  const outcome = outcomeOf(http.post('/guarded', {}));
  await press('Cancel');

  expect(await outcome).toBe('reauth_cancelled');
  expect(selectSession(store.getState()).token).toBe('first-token');
});

test('a code that could not be sent says so', async () => {
  await start({ 'POST /auth/v1/reauth/code': refuse(429, 'rate_limited', 'Too many codes.') });
  outcomeOf(http.post('/guarded', {}));
  await screen.findByText('Too many codes.');
});

test('a request refused for a token replaced meanwhile is sent again', async () => {
  let answerSlowRequest;
  const { store } = await start({
    'GET /slow': ({ headers }) =>
      headers.Authorization === 'Bearer fresh'
        ? 'answer'
        : new Promise((resolve) => (answerSlowRequest = resolve)),
  });
  const slow = outcomeOf(http.get('/slow'));
  outcomeOf(http.post('/guarded', {}));
  await enter('123456');
  await closed();
  answerSlowRequest(ENDED);

  expect(await slow).toBe('answer');
  expect(selectSession(store.getState()).token).toBe('fresh');
});
