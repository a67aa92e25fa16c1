// Runs a command with TEST_DATABASE_URL set: to the one given, or to a PostgreSQL that lives as long as the command.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { startCluster } from './cluster';

const [command, ...args] = process.argv.slice(2);
const cluster = process.env.TEST_DATABASE_URL ? undefined : await startCluster();
// Ctrl-C reaches the command too; this process stays to remove the cluster.
process.on('SIGINT', () => (process.exitCode = 130));
try {
  const env = { ...process.env, ...(cluster && { TEST_DATABASE_URL: cluster.url }) };
  const [code] = await once(spawn(command, args, { env, stdio: 'inherit' }), 'exit');
  process.exitCode = code ?? 1;
} finally {
  await cluster?.remove();
}
