import { SECOND } from '../../rules/time.js';
import { StartupError } from './errors.js';

// Closing can wait for ever on a database that has gone silent.
const CLOSE_DEADLINE = 25 * SECOND;

const isOperatorsToFix = (error) =>
  error instanceof StartupError || error.code?.startsWith('ERR_PARSE_ARGS');

function close(server) {
  setTimeout(() => process.exit(1), CLOSE_DEADLINE).unref();
  return server.close();
}

/** Runs a command. If it returns a server, a signal lets that finish its requests and stop. */
export async function runCommand(command) {
  try {
    const server = await command();
    let closing;
    for (const signal of server ? ['SIGINT', 'SIGTERM'] : []) {
      // npm passes on a signal that the terminal has already sent, so one may come twice.
      process.on(signal, () => (closing ??= close(server)));
    }
  } catch (error) {
    console.error(isOperatorsToFix(error) ? error.message : error);
    process.exit(1);
  }
}
