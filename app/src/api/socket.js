import { SECOND } from '../../../rules/time.js';

const SIGN_IN_ENDED = 4401;
const HEARTBEAT = 25 * SECOND;
const ANSWER_DEADLINE = 10 * SECOND;
const FIRST_RETRY = SECOND / 2;
const SLOWEST_RETRY = 30 * SECOND;

/** Jittered, so that a restarted server is not met by every app at once. */
const retryDelay = (failures) =>
  Math.min(FIRST_RETRY * 2 ** failures, SLOWEST_RETRY) * (0.5 + Math.random() / 2);

/**
 * Keeps one signed-in socket open until `close()`. `onFrame` gets every frame, including the
 * `ready` that starts each connection. `onRefused` means that the current token was turned away.
 */
export function keepSocketOpen({ url, getToken, onFrame, onRefused }) {
  let socket = null;
  let ready = false;
  let failures = 0;
  let timer;

  const write = (frame) => socket.send(JSON.stringify(frame));

  function next(step, delay) {
    clearTimeout(timer);
    timer = setTimeout(step, delay);
  }

  // A dead connection can take minutes to report its closing, so nothing waits for that.
  function close() {
    clearTimeout(timer);
    ready = false;
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    socket = null;
  }

  function retry() {
    close();
    next(connect, retryDelay(failures++));
  }

  function ping() {
    write({ type: 'ping' });
    next(retry, ANSWER_DEADLINE);
  }

  function connect() {
    close();
    let token;
    socket = new WebSocket(url);
    next(retry, ANSWER_DEADLINE);

    socket.onopen = () => write({ type: 'auth', token: (token = getToken()) });
    socket.onmessage = ({ data }) => {
      const frame = JSON.parse(data);
      if (frame.type === 'ready') [ready, failures] = [true, 0];
      next(ping, HEARTBEAT);
      onFrame(frame);
    };
    socket.onclose = ({ code }) => {
      if (code !== SIGN_IN_ENDED) return retry();
      if (token !== getToken()) return connect(); // replaced by re-authentication
      retry();
      onRefused();
    };
  }

  connect();
  return {
    close,
    /** Dropped while not connected: what must last is sent again on `ready`. */
    send: (frame) => ready && write(frame),
    /** Checks the connection, or makes one, without waiting for the next heartbeat or retry. */
    wake: () => (ready ? ping() : connect()),
  };
}
