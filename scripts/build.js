// Builds dist/server and dist/preview, or only the one named, where their sources have changed.
import {createHash} from 'node:crypto';
import {
  existsSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import {join} from 'node:path';
import {bundleServer} from './bundleServer.js';
import {run} from './run.js';

const NOT_SOURCE =
  /^(\..*|node_modules|android|ios|test)$|\.test\.|\.tsbuildinfo$/;

const TARGETS = [
  {
    name: 'server',
    sources: ['core', 'server'],
    build: () =>
      bundleServer('server/src/cli/main.ts', {outdir: 'dist/server'}),
  },
  {
    name: 'preview',
    sources: ['core', 'app'],
    build: () =>
      run(
        "Building the app's browser preview. The first time, this takes a minute or two.",
        'npx expo export --platform web --output-dir ../dist/preview',
        {
          cwd: 'app',
          env: {...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1'},
        },
      ),
  },
];

/** @type {(dir: string) => string[]} */
const sourcesIn = dir =>
  readdirSync(dir, {withFileTypes: true})
    .filter(entry => !NOT_SOURCE.test(entry.name))
    .flatMap(entry =>
      entry.isDirectory()
        ? sourcesIn(join(dir, entry.name))
        : join(dir, entry.name),
    );

/** @param {string[]} files */
const digestOf = files =>
  files
    .reduce(
      (hash, file) => hash.update(file).update(readFileSync(file)),
      createHash('sha1'),
    )
    .digest('hex');

const wanted = process.argv[2] ?? process.env.COMPANION_BUILD;

for (const {name, sources, build} of TARGETS) {
  if (!wanted || wanted === name) {
    const stamp = join(
      'dist',
      name,
      `.${digestOf(['package-lock.json', ...sources.flatMap(sourcesIn)])}`,
    );
    if (!existsSync(stamp)) {
      rmSync(join('dist', name), {recursive: true, force: true});
      await build();
      writeFileSync(stamp, '');
    }
  }
}
