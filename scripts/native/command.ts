import {execFile} from 'node:child_process';
import {promisify} from 'node:util';
import {APP} from './paths';

export const megabytes = (bytes: number) => `${(bytes / 1e6).toFixed(1)} MB`;

/** Runs a program in app/ and returns what it printed. */
export async function run(
  program: string,
  args: string[],
  env: NodeJS.ProcessEnv = {},
): Promise<string> {
  try {
    const {stdout} = await promisify(execFile)(program, args, {
      cwd: APP,
      env: {...process.env, ...env},
      maxBuffer: Infinity,
    });
    return stdout;
  } catch (error) {
    const {message, stdout} = error as Error & {stdout: string | null};
    throw new Error(`${message}\n${stdout ?? ''}`);
  }
}

/** Ends a failed script with its message alone. */
export async function reportingFailure(
  script: () => Promise<void>,
): Promise<void> {
  await script().catch((error: Error) => {
    console.error(`error: ${error.message}`);
    process.exitCode = 1;
  });
}
