// A PostgreSQL server, which any number of API processes can share.
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { SECOND } from '../../../rules/time.js';

const POOL_SIZE = 16;
const TIMEOUT = 10 * SECOND;
const HEARTBEAT = 15 * SECOND;
const RECONNECT_DELAY = SECOND / 4;

export function openPostgres(connectionString, log) {
  const options = { connectionString, connectionTimeoutMillis: TIMEOUT, keepAlive: true };
  const closing = new AbortController();
  const pause = (delay, signal) => sleep(delay, null, { signal }).catch(() => {});
  let listening;

  /** Listens on one connection until that fails or the database is closed. */
  async function listenOnce(channel, onMessage, onListening) {
    const client = new pg.Client({ ...options, query_timeout: TIMEOUT });
    const lost = new AbortController();
    const stop = () => lost.abort();
    closing.signal.addEventListener('abort', stop);
    client.on('error', stop).on('notification', ({ payload }) => onMessage(payload));
    try {
      await client.connect();
      await client.query(`LISTEN ${channel}`);
      onListening();
      // Only a query shows that a silent connection is still alive.
      while (!lost.signal.aborted) {
        await client.query('SELECT 1');
        await pause(HEARTBEAT, lost.signal);
      }
    } catch (error) {
      log.debug({ err: error }, 'The connection that listens for events failed');
    } finally {
      closing.signal.removeEventListener('abort', stop);
      await client.end();
    }
  }

  async function keepListening(channel, onMessage, onListening) {
    while (!closing.signal.aborted) {
      await listenOnce(channel, onMessage, onListening);
      await pause(RECONNECT_DELAY, closing.signal);
    }
  }

  return {
    poolOptions: { ...options, max: POOL_SIZE, idleTimeoutMillis: 0 },
    /** `onListening` runs at each connection: messages sent before it are lost. */
    listen: (channel, { onMessage, onListening }) =>
      new Promise((resolve) => {
        listening = keepListening(channel, onMessage, () => resolve(onListening()));
      }),
    async close() {
      closing.abort();
      await listening;
    },
  };
}
