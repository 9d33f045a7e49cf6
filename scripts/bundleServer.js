import {readFileSync} from 'node:fs';
import {build} from 'esbuild';

const manifest = JSON.parse(
  readFileSync(new URL('../package.json', import.meta.url), 'utf8'),
);

/**
 * Bundles a program with `core`, leaving out the packages that an install brings.
 * @param {string} entry
 * @param {import('esbuild').BuildOptions} output
 */
export const bundleServer = (entry, output) =>
  build({
    entryPoints: {main: entry},
    bundle: true,
    splitting: true,
    platform: 'node',
    format: 'esm',
    external: Object.keys(manifest.dependencies),
    ...output,
  });
