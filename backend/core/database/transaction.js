import { queriesOver } from './queries.js';

// The longest wait that a timer can hold.
const NO_TIMEOUT = 2 ** 31 - 1;

/** Holds the socket until the current work pauses, so that statements sent together are one write. */
function sendTogether({ stream }) {
  if (stream.writableCorked !== 0) return;
  stream.cork();
  process.nextTick(() => stream.uncork());
}

/**
 * Runs `work` between BEGIN and COMMIT on a pipelining client; rolling back is the caller's.
 * Beside the usual queries, `work` gets `queue`, for a statement whose answer it does not need.
 * That runs in its turn without a round trip of its own, and its failure fails the transaction.
 */
export async function runTransaction(client, work, { unhurried } = {}) {
  function send(request) {
    sendTogether(client.connection);
    return client.query(unhurried ? { ...request, query_timeout: NO_TIMEOUT } : request);
  }

  const queries = queriesOver(send);
  let queuedFailure;
  const keepFailure = (error) => (queuedFailure ??= error);
  const queue = (text, values) => void queries.query(text, values).catch(keepFailure);

  try {
    send({ text: 'BEGIN' }).catch(keepFailure);
    if (unhurried) await queries.run('SET LOCAL idle_in_transaction_session_timeout = 0');
    const result = await work(Object.assign(queries, { queue }));
    // After an error, COMMIT rolls back and reports success.
    const { command } = await send({ text: 'COMMIT' });
    if (command !== 'COMMIT') throw new Error('A failed transaction was not committed.');
    return result;
  } catch (error) {
    throw queuedFailure ?? error;
  }
}
