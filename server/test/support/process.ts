import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdir, mkdtemp, rm} from 'node:fs/promises';
import {join} from 'node:path';
import {fileURLToPath} from 'node:url';
import {bundleServer} from '../../../scripts/bundleServer.js';
import type {Storage} from '../../src/db/database';
import type {OidcSettings} from '../../src/settings';

const ROOT = fileURLToPath(new URL('../../..', import.meta.url));

/** Bundles a program as a release does, so that it runs without a compiler in its process. */
export async function bundle(entry = 'server/src/cli/main.ts') {
  // Inside the project, where its imports resolve.
  const scratch = join(ROOT, 'node_modules/.cache');
  await mkdir(scratch, {recursive: true});
  const outdir = await mkdtemp(join(scratch, 'companion-'));
  await bundleServer(join(ROOT, entry), {
    outdir,
    outExtension: {'.js': '.mjs'},
  });
  return {
    file: join(outdir, 'main.mjs'),
    remove: () => rm(outdir, {recursive: true}),
  };
}

export const environmentFor = ({
  dataDir,
  databaseUrl = '',
  oidc,
}: Storage & {oidc: OidcSettings}) => ({
  PORT: '0',
  DATA_DIR: dataDir,
  DATABASE_URL: databaseUrl,
  OIDC_ISSUER: oidc.issuer,
  OIDC_AUDIENCE: oidc.audience,
});

/** Runs `serve` in a process of its own. Rejects with its output if it ends before it listens. */
export async function spawnServer(
  file: string,
  env: NodeJS.ProcessEnv,
  nodeFlags: string[] = [],
) {
  const child = spawn(process.execPath, [...nodeFlags, file, 'serve'], {
    env,
    // Away from any .env file of the developer's.
    cwd: join(file, '..'),
  });
  const exited = once(child, 'close');
  const endWithUs = () => child.kill('SIGKILL');
  process.on('exit', endWithUs);
  void exited.then(() => process.off('exit', endWithUs));

  let output = '';
  const url = await new Promise<string>((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.setEncoding('utf8').on('data', (text: string) => {
        output += text;
        const address = /listening at (https?:[^"\s]+)["\s]/.exec(output)?.[1];
        if (address) {
          resolve(address);
        }
      });
    }
    void exited.then(([code]) => reject(new Error(`Exit ${code}: ${output}`)));
  });
  return {
    url,
    pid: child.pid!,
    output: () => output,
    /** Resolves to the exit code. */
    async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}
