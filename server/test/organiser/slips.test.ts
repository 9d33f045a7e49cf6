import {execFile, spawn} from 'node:child_process';
import {once} from 'node:events';
import {readdir, truncate} from 'node:fs/promises';
import {join} from 'node:path';
import {promisify} from 'node:util';
import {expect, test} from 'vitest';
import {csv, EVENT, folderOf} from '../import/folder';
import {freePort} from '../support/postgres';
import {fails, succeeds, useCommand} from './command';

const {run, file, project} = useCommand();

async function imported(files) {
  const dataDir = await folderOf(files);
  await run({dataDir}, 'import', await folderOf(EVENT));
  return {dataDir};
}

test("--dry-run changes nothing when npm's -- is forgotten", async () => {
  const cwd = await project();
  const {stdout} = await promisify(execFile)(
    'npm',
    ['run', '-s', 'companion', 'import', await folderOf(EVENT), '--dry-run'],
    {cwd, env: {PATH: process.env.PATH}},
  );
  expect(stdout).toContain('Dry run: nothing was changed');
  expect(await readdir(cwd)).toEqual(['package.json']);
});

test('a database that cannot be opened is named with its setting, and without its password', async () => {
  const dataDir = await folderOf({notes: ''});
  const address = `127.0.0.1:${await freePort()}/fair`;
  const databaseUrl = `postgres://nok:hunter2@${address}`;
  const away = await run({dataDir, databaseUrl}, 'import', dataDir);
  expect(away).toEqual(fails(`Cannot open PostgreSQL at ${address}`));
  expect(away.output).toMatch(/ECONNREFUSED.*Check DATABASE_URL/);
  expect(away.output).not.toContain('hunter2');
  expect(
    await run({dataDir: join(dataDir, 'notes')}, 'import', dataDir),
  ).toEqual(fails('Check DATA_DIR'));
});

test('a folder that is not found is named in full', async () => {
  expect(await run({}, 'check', 'my-event')).toEqual(
    fails(`${join(file(), '../my-event')} is not a folder`),
  );
});

test('check is not stopped by a table that it has no use for', async () => {
  const dir = await folderOf({
    ...EVENT,
    'tickets.csv': null,
    'tickets.ods': '',
  });
  expect(await run({}, 'check', dir, '--out', await folderOf())).toEqual(
    succeeds('can be reached'),
  );
});

test('a stored key that comes back as 1.0 is refused, not added as a second row', async () => {
  const dataDir = await folderOf();
  const load = async key =>
    run(
      {dataDir},
      'import',
      await folderOf({'circles.csv': csv('key,name,booths', `${key},Fox,`)}),
    );
  expect(await load('1')).toEqual(succeeds('1 added'));
  expect(await load('1.0')).toEqual(
    fails('row 2, column key: "1.0" is a code that a spreadsheet turned'),
  );
  expect(await load('3.0')).toEqual(succeeds('1 added'));
});

test('a backup is a file, and stays out of the public images', async () => {
  const storage = await imported();
  const {dataDir} = storage;
  expect(await run(storage, 'backup', join(dataDir, 'new/'))).toEqual(
    fails('Name a file'),
  );
  expect(await run(storage, 'backup', join(dataDir, 'media/a.tgz'))).toEqual(
    fails('Anyone can download'),
  );
  expect(await run({dataDir: await folderOf()}, 'restore', dataDir)).toEqual(
    fails('is not a backup'),
  );
});

test('an interrupted backup leaves no copy of the database behind', async () => {
  const {dataDir} = await imported({'media/slow': ''});
  await truncate(join(dataDir, 'media/slow'), 2 ** 32);
  const cwd = await folderOf();
  const backup = spawn(process.execPath, [file(), 'backup', 'a.tgz'], {
    cwd,
    env: {DATA_DIR: dataDir},
  });
  await expect
    .poll(() => readdir(cwd, {recursive: true}), {timeout: 20_000})
    .toContainEqual(expect.stringContaining('archive'));
  backup.kill('SIGINT');
  await once(backup, 'exit');
  expect(await readdir(cwd)).toEqual([]);
});

test('the demo says how to build its preview', async () => {
  expect(await run({}, 'demo')).toEqual(fails('Run: npm start'));
});
