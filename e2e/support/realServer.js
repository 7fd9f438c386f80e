// The product as an operator runs it: its own process, an empty data folder, codes in its terminal.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

const BIN = fileURLToPath(new URL('../../bin/pet-healthcare-booking.js', import.meta.url));
const PATIENCE = 60_000;

function launch(settings) {
  // None of the caller's settings are passed on: they might name a real database or mail server.
  const child = spawn(process.execPath, [BIN, 'start'], {
    env: settings,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  let unread = '';
  child.stdout.setEncoding('utf8').on('data', (text) => (unread += text));

  return {
    /** The group that `pattern` captures in what the server prints next. */
    async read(pattern) {
      const signal = AbortSignal.timeout(PATIENCE);
      while (!pattern.test(unread)) {
        const ended = exited.then(() => Promise.reject(new Error(`The server ended: ${unread}`)));
        await Promise.race([once(child.stdout, 'data', { signal }), ended]);
      }
      const match = unread.match(pattern);
      unread = unread.slice(match.index + match[0].length);
      return match[1];
    },
    async stop() {
      child.kill();
      await exited;
    },
  };
}

/** Starts the server for test `t`, which also ends it and removes its data. */
export async function startRealServer(t, settings) {
  const folder = await mkdtemp(join(tmpdir(), 'pet-healthcare-'));
  let running;
  t.after(async () => {
    await running?.stop();
    await rm(folder, { recursive: true, force: true });
  });

  function start(port) {
    running = launch({ ...settings, DATA_DIR: folder, PORT: port });
    return running.read(/ is at (\S+) /);
  }
  const url = await start('0');

  return {
    url,
    nextCode: () => running.read(/Sign-in code: (\d{6})/),
    async restart() {
      await running.stop();
      await start(new URL(url).port);
    },
  };
}
