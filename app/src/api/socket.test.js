import { fakeSockets } from '../testing/fakeSockets';
import { keepSocketOpen } from './socket';

function open() {
  const sockets = fakeSockets();
  const session = { token: 'first' };
  const onRefused = jest.fn();
  const socket = keepSocketOpen({
    url: 'wss://api.example.test/live',
    getToken: () => session.token,
    onFrame: () => {},
    onRefused,
  });
  return { sockets, session, onRefused, socket };
}

function timeUntilNextTimer() {
  const before = Date.now();
  jest.advanceTimersToNextTimer();
  return Date.now() - before;
}

test('sends the token as its first frame, and nothing before the server is ready', () => {
  const { sockets, socket } = open();
  socket.send({ type: 'watch' });
  sockets[0].accept();
  expect(sockets[0].url).not.toContain('first');
  expect(sockets[0].sent).toEqual([{ type: 'auth', token: 'first' }]);
});

test('waits longer after each failure, up to 30 seconds, and starts afresh once connected', () => {
  const { sockets } = open();
  for (const longest of [500, 1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]) {
    sockets.at(-1).drop();
    const waited = timeUntilNextTimer();
    expect(waited).toBeGreaterThanOrEqual(longest / 2);
    expect(waited).toBeLessThanOrEqual(longest);
  }
  expect(sockets).toHaveLength(9);
  sockets.at(-1).accept();
  sockets.at(-1).drop();
  expect(timeUntilNextTimer()).toBeLessThanOrEqual(500);
});

test('keeps a connection that answers its pings, and replaces one that goes silent', () => {
  const { sockets } = open();
  sockets[0].accept();
  jest.advanceTimersByTime(25_000);
  expect(sockets[0].sent.at(-1)).toEqual({ type: 'ping' });
  sockets[0].emit('pong');
  jest.advanceTimersByTime(34_000);
  expect(sockets).toHaveLength(1);

  jest.advanceTimersByTime(1500);
  expect(sockets.map((socket) => socket.closed)).toEqual([true, false]);
});

test('gives up on a connection that never becomes ready', () => {
  const { sockets } = open();
  jest.advanceTimersByTime(10_500);
  expect(sockets.map((socket) => socket.closed)).toEqual([true, false]);
});

test('reconnects at once with the token from a re-authentication', () => {
  const { sockets, session, onRefused } = open();
  sockets[0].accept();
  session.token = 'second';
  sockets[0].drop(4401);
  sockets[1].accept();
  expect(sockets[1].sent).toEqual([{ type: 'auth', token: 'second' }]);
  expect(onRefused).not.toHaveBeenCalled();
});

test('reports a refusal of the current token, without hammering the server', () => {
  const { sockets, onRefused } = open();
  sockets[0].accept();
  sockets[0].drop(4401);
  expect(onRefused).toHaveBeenCalledTimes(1);
  expect(sockets).toHaveLength(1);
});

test('waking skips the wait, and closing ends everything', () => {
  const { sockets, socket } = open();
  sockets[0].drop();
  socket.wake();
  expect(sockets).toHaveLength(2);
  socket.close();
  expect(sockets[1].closed).toBe(true);
  expect(jest.getTimerCount()).toBe(0);
});
