import {execFile} from 'node:child_process';
import {dirname} from 'node:path';
import {afterAll, beforeAll, expect} from 'vitest';
import {folderOf} from '../import/folder';
import {bundle} from '../support/process';

/** The bundled program, for the surrounding suite. `run` gives its exit code and all that it printed. */
export function useCommand() {
  let bundled;
  beforeAll(async () => {
    bundled = await bundle();
  });
  afterAll(() => bundled.remove());

  return {
    file: () => bundled.file,
    /** A folder in which `npm run companion` runs it. */
    project: () =>
      folderOf({
        'package.json': JSON.stringify({
          scripts: {companion: `node "${bundled.file}"`},
        }),
      }),
    run: ({dataDir = '', databaseUrl = ''}, ...args) =>
      new Promise(resolve =>
        execFile(
          process.execPath,
          [bundled.file, ...args],
          {
            cwd: dirname(bundled.file),
            env: {
              DATA_DIR: dataDir,
              DATABASE_URL: databaseUrl,
              TZ: 'America/New_York',
            },
          },
          (error, stdout, stderr) =>
            resolve({code: error?.code ?? 0, output: stdout + stderr}),
        ),
      ),
  };
}

export const succeeds = words => ({
  code: 0,
  output: expect.stringContaining(words),
});
export const fails = words => ({
  code: 1,
  output: expect.stringContaining(words),
});
