// Installs the packages unless they are current. It runs before there are any, so it uses none.
import {statSync} from 'node:fs';
import {run} from './run.js';

/** @param {string} file */
const changedAt = file => statSync(file, {throwIfNoEntry: false})?.mtimeMs ?? 0;

if (
  changedAt('node_modules/.package-lock.json') < changedAt('package-lock.json')
) {
  run(
    'Installing packages. The first time, this takes a few minutes.',
    'npm install --include=dev --no-save --no-dry-run --no-audit --no-fund',
    // An install runs `prepare`. A real server has no use for the preview, which is slow to build.
    {env: {...process.env, COMPANION_BUILD: 'server'}},
  );
}
