import {readdirSync, statSync} from 'node:fs';
import {join} from 'node:path';
import {sumBy} from 'lodash-es';
import {megabytes, run} from './command';
import {APP, packageDir, requireFromApp} from './paths';

const HERMESC: Record<string, string> = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

export const folderSize = (folder: string): number =>
  sumBy(
    readdirSync(folder, {recursive: true, withFileTypes: true}).filter(entry =>
      entry.isFile(),
    ),
    file => statSync(join(file.parentPath, file.name)).size,
  );

/** Bundles and compiles the app as a release build does. */
export async function checkBundle(
  platform: 'android' | 'ios',
  scratch: string,
): Promise<string> {
  const script = join(scratch, 'index.js');
  await run(
    process.execPath,
    [
      requireFromApp.resolve('expo/bin/cli'),
      'export:embed',
      ...['--platform', platform],
      ...['--entry-file', join(APP, 'index.ts')],
      ...['--dev', 'false', '--minify', 'false'],
      ...['--bundle-output', script, '--assets-dest', scratch],
    ],
    {EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1'},
  );
  const assets = megabytes(folderSize(scratch) - statSync(script).size);

  const machine = `${process.platform}-${process.arch}`;
  if (!HERMESC[machine]) {
    return `NOT COMPILED, as hermesc has no ${machine} build; ${assets} of images`;
  }
  const bytecode = join(scratch, 'index.hbc');
  await run(join(packageDir('hermes-compiler'), 'hermesc', HERMESC[machine]), [
    '-emit-binary',
    '-O',
    '-w',
    '-out',
    bytecode,
    script,
  ]);
  return `${megabytes(statSync(bytecode).size)} of bytecode, ${assets} of images`;
}
