// Runs a command with TEST_DATABASE_URL: the one that is set, or else a throwaway cluster's.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { startCluster } from '../backend/testing/cluster.js';

const [command, ...args] = process.argv.slice(2);
const cluster = process.env.TEST_DATABASE_URL ? null : await startCluster();
try {
  const env = { ...process.env, ...(cluster && { TEST_DATABASE_URL: cluster.url }) };
  const child = spawn(command, args, { env, stdio: 'inherit' });
  // Passed on, so that this process lives to remove the cluster.
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => child.kill(signal));
  const [status] = await once(child, 'exit');
  process.exitCode = status ?? 1;
} finally {
  await cluster?.remove();
}
