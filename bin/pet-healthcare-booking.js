#!/usr/bin/env node
import { StartupError } from '../backend/core/errors.js';
import { runCommand } from '../backend/core/runCommand.js';

// Loaded on demand, so that `start` never loads the stand-in.
const COMMANDS = {
  async start() {
    const { startProduction } = await import('../backend/production.js');
    const server = await startProduction(process.env);
    console.log(`Pet Healthcare Booking is at ${server.url}`);
    return server;
  },
  demo: async (args) => (await import('../backend/standIn/demo.js')).runDemo(args),
};

const [name, ...args] = process.argv.slice(2);

await runCommand(() => {
  if (Object.hasOwn(COMMANDS, name)) return COMMANDS[name](args);
  throw new StartupError(`Usage: pet-healthcare-booking ${Object.keys(COMMANDS).join(' | ')}`);
});
