// One socket, from its first frame to its close.
import { UUID } from '../../rules/fields.js';
import { SECOND } from '../../rules/time.js';
import { userOfToken } from '../auth/sessions.js';
import { CLOSE, send } from './switchboard.js';

const AUTH_DEADLINE = 5 * SECOND;
const HEARTBEAT = 30 * SECOND;
const MAX_FRAMES_A_HEARTBEAT = 3000;

function parseFrame(data) {
  try {
    return JSON.parse(data) ?? {};
  } catch {
    return {};
  }
}

export function serveSocket(context, switchboard, socket) {
  const connection = { socket, user: null, watched: new Set() };
  const isOpen = () => socket.readyState === socket.OPEN;
  let handled = Promise.resolve();
  let recentFrames = 0;
  let answeredPing = true;

  const authDeadline = setTimeout(() => socket.close(CLOSE.signInEnded), AUTH_DEADLINE);
  const heartbeat = setInterval(() => {
    if (!answeredPing) return socket.terminate();
    answeredPing = false;
    recentFrames = 0;
    socket.ping();
  }, HEARTBEAT);

  async function signIn({ type, token }) {
    clearTimeout(authDeadline);
    const identify = async () =>
      type === 'auth' && typeof token === 'string' && userOfToken(context, token);
    const user = await identify();
    if (!user || !isOpen()) return socket.close(CLOSE.signInEnded);
    connection.user = user;
    switchboard.join(connection);
    // A sign-out between the look-up and joining was announced to nobody.
    if (!(await identify())) return switchboard.hangUp(connection, CLOSE.signInEnded);
    send(connection, { type: 'ready' });
  }

  function handle(frame) {
    if (!isOpen()) return;
    if (!connection.user) return signIn(frame);
    const { type, targetId } = frame;
    if (type === 'ping') return send(connection, { type: 'pong' });
    if (typeof targetId !== 'string' || !UUID.test(targetId)) return;
    if (type === 'watch') switchboard.watch(connection, targetId.toLowerCase());
    if (type === 'unwatch') switchboard.unwatch(connection, targetId.toLowerCase());
  }

  socket.on('message', (data) => {
    if (++recentFrames > MAX_FRAMES_A_HEARTBEAT) return socket.close(CLOSE.policy);
    // In order, so that a watch sent straight after the token waits for it.
    handled = handled
      .then(() => handle(parseFrame(data)))
      .catch(() => socket.close(CLOSE.tryAgain));
  });
  socket.on('pong', () => (answeredPing = true));
  socket.on('close', () => {
    clearTimeout(authDeadline);
    clearInterval(heartbeat);
    if (connection.user) switchboard.leave(connection);
  });
}
