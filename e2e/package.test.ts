import {execFile, spawn} from 'node:child_process';
import {once} from 'node:events';
import {existsSync} from 'node:fs';
import {mkdir, mkdtemp, rm, symlink} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {dirname, join} from 'node:path';
import {promisify} from 'node:util';
import {extract} from 'tar';
import {afterAll, beforeAll, expect, onTestFinished, test} from 'vitest';
import manifest from '../package.json';
import {startDemoProvider} from '../server/src/demo/provider';
import {createFixtures} from '../server/test/support/fixtures';
import {environmentFor, spawnServer} from '../server/test/support/process';
import {launchBrowser} from './support/browser';
import {newPhone} from './support/phone';
import {sees, signInAs, tap} from './support/user';

const ROOT = join(import.meta.dirname, '..');
const run = promisify(execFile);
let dir, command;

// The packed files, outside the checkout, with only the declared dependencies in reach.
beforeAll(async () => {
  dir = await mkdtemp(join(tmpdir(), 'companion-package-'));
  await run('npm', ['pack', '--ignore-scripts', '--pack-destination', dir], {
    cwd: ROOT,
  });
  await extract({
    file: join(dir, `${manifest.name}-${manifest.version}.tgz`),
    cwd: dir,
  });
  for (const name of Object.keys(manifest.dependencies)) {
    const link = join(dir, 'node_modules', name);
    await mkdir(dirname(link), {recursive: true});
    await symlink(join(ROOT, 'node_modules', name), link);
  }
  command = join(dir, 'package', manifest.bin['convention-companion']);
});

afterAll(() => rm(dir, {recursive: true}));

test("the package's demo gives out a queue card, and leaves real data alone", async () => {
  const realData = join(dir, 'real');
  const demo = spawn(process.execPath, [command, 'demo'], {
    cwd: dir,
    env: {PORT: '0', DATA_DIR: realData},
  });
  onTestFinished(() => void demo.kill());
  let output = '';
  demo.stdout.on('data', chunk => (output += chunk));
  await expect.poll(() => output).toContain('Ctrl+C');

  const browser = await launchBrowser(join(dir, 'camera.y4m'));
  onTestFinished(() => browser.close());
  const page = await newPhone(browser, /http:\S+/.exec(output)[0], {});
  await page.goto('/circles');
  await tap(page, /^A-01/);
  await tap(page, 'Get Queue Card');
  await signInAs(page, 'Demo attendee');
  await page.waitForURL('/card/*');
  await sees(page, '20');

  demo.kill('SIGINT');
  expect(await once(demo, 'exit')).toEqual([0, null]);
  expect(
    [realData, /DATA_DIR=(\S+)/.exec(output)[1]].filter(existsSync),
  ).toEqual([]);
});

test("the package's import and serve run a queue, with no preview", async () => {
  const provider = await startDemoProvider();
  onTestFinished(provider.close);
  const env = environmentFor({dataDir: join(dir, 'data'), oidc: provider.oidc});
  await run(process.execPath, [command, 'import', 'package/demo-event'], {
    cwd: dir,
    env,
  });
  const server = await spawnServer(command, env);
  onTestFinished(() => server.stop());

  const people = createFixtures(provider, () => server);
  const [staff, attendee] = [
    await people.attendee({subject: 'booth-staff'}),
    await people.attendee(),
  ];
  const [id] = (await staff.me()).boothIds;
  await staff.configureQueue({id, body: {open: true}});
  const {code} = await attendee.joinQueue({id});
  await staff.callNext({id, body: {expectedNowServing: 0}});

  expect(await staff.scan({body: {code, boothId: id}})).toMatchObject({
    result: 'valid',
    number: 1,
  });
  expect((await fetch(server.url)).status).toBe(404);
});
