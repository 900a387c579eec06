// Runs a command with TEST_POSTGRES_URL naming a throw-away server.
import { spawnSync } from 'node:child_process';
import { startPostgres } from './postgres.js';

const [command, ...args] = process.argv.slice(2);
const postgres = await startPostgres({ fsync: 'off', max_connections: 300 });
// Ctrl+C stops the command, and this process lives on to clean up.
process.on('SIGINT', () => {});
const { status } = spawnSync(command, args, {
  stdio: 'inherit',
  env: { ...process.env, TEST_POSTGRES_URL: postgres.url },
});
postgres.remove();
process.exitCode = status ?? 1;
