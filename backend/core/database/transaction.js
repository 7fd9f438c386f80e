import { queriesOver } from './queries.js';
import { send } from './send.js';

// The longest wait that a timer can hold.
const NO_TIMEOUT = 2 ** 31 - 1;

/**
 * Runs `work` between BEGIN and COMMIT on a pipelining client; rolling back is the caller's.
 * Beside the usual queries, `work` gets `queue`, for a statement whose answer it does not need.
 * That runs in its turn without a round trip of its own, and its failure fails the transaction.
 */
export async function runTransaction(client, work, { unhurried } = {}) {
  const sendHere = (request) =>
    send(client, unhurried ? { ...request, query_timeout: NO_TIMEOUT } : request);
  const queries = queriesOver(sendHere);
  let queuedFailure;
  const keepFailure = (error) => (queuedFailure ??= error);
  const queue = (text, values) => void queries.query(text, values).catch(keepFailure);

  try {
    sendHere({ text: 'BEGIN' }).catch(keepFailure);
    if (unhurried) await queries.run('SET LOCAL idle_in_transaction_session_timeout = 0');
    const result = await work(Object.assign(queries, { queue }));
    // After an error, COMMIT rolls back and reports success.
    const { command } = await sendHere({ text: 'COMMIT' });
    if (command !== 'COMMIT') throw new Error('A failed transaction was not committed.');
    return result;
  } catch (error) {
    throw queuedFailure ?? error;
  }
}
