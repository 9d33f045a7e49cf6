import {spawnSync} from 'node:child_process';

/**
 * Says what it is doing, runs one of our own fixed commands, and ends this process if that fails.
 * Everything goes to stderr, which leaves stdout to the command that the user asked for.
 * @param {string} doing
 * @param {string} command
 * @param {import('node:child_process').SpawnSyncOptions} [options]
 */
export function run(doing, command, options) {
  console.error(`\n▸ ${doing}`);
  const {status} = spawnSync(command, {
    shell: true,
    stdio: ['inherit', 2, 2],
    ...options,
  });
  if (status !== 0) {
    process.exit(status ?? 1);
  }
}
