import { StartupError } from './errors.js';

const isOperatorsToFix = (error) =>
  error instanceof StartupError || error.code?.startsWith('ERR_PARSE_ARGS');

/** Runs a command. If it returns a server, a signal lets that finish its requests and stop. */
export async function runCommand(command) {
  try {
    const server = await command();
    let closing;
    for (const signal of server ? ['SIGINT', 'SIGTERM'] : []) {
      // npm passes on a signal that the terminal has already sent, so one may come twice.
      process.on(signal, () => (closing ??= server.close()));
    }
  } catch (error) {
    console.error(isOperatorsToFix(error) ? error.message : error);
    process.exit(1);
  }
}
