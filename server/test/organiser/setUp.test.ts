import {existsSync} from 'node:fs';
import {appendFile, readFile} from 'node:fs/promises';
import {join} from 'node:path';
import sharp from 'sharp';
import {expect, onTestFinished, test} from 'vitest';
import {startDemoProvider} from '../../src/demo/provider';
import {edited, EVENT, folderOf} from '../import/folder';
import {createFixtures} from '../support/fixtures';
import {environmentFor, spawnServer} from '../support/process';
import {fails, succeeds, useCommand} from './command';

const {run, file} = useCommand();

test("the organiser's guide leads from an empty folder to a served queue card", async () => {
  const [dir, dataDir] = [await folderOf(), await folderOf()];
  expect(await run({}, 'init', dir)).toEqual(succeeds('Wrote a starter event'));
  expect(await run({}, 'check', dir, '--out', await folderOf())).toEqual(
    succeeds('32 × 24 m, 4 booths, typically 3 × 2 m'),
  );
  await appendFile(join(dir, 'staff.csv'), ',nok@example.com,A-01,yes,no\n');
  expect(await run({dataDir}, 'import', dir)).toEqual(
    succeeds('4 added: A-01, A-02, A-03, A-04'),
  );

  const provider = await startDemoProvider();
  const server = await spawnServer(
    file(),
    environmentFor({dataDir, oidc: provider.oidc}),
  );
  onTestFinished(() => Promise.all([server.stop(), provider.close()]));
  const people = createFixtures(provider, () => server);
  const nok = await people.attendee({email: 'nok@example.com'});
  const guest = await people.attendee();

  const [id] = (await guest.catalogue()).circles[0].boothIds;
  await nok.configureQueue({id, body: {open: true}});
  const {code} = await guest.joinQueue({id});
  await nok.callNext({id, body: {expectedNowServing: 0}});
  expect(await nok.scan({body: {code}})).toMatchObject({result: 'valid'});
  expect(await guest.myCards()).toMatchObject([{status: 'served'}]);
});

test("init never writes over an organiser's files", async () => {
  const dir = await folderOf({'booths.csv': 'mine'});
  expect(await run({}, 'init', dir)).toEqual(fails('is not empty'));
  expect(await readFile(join(dir, 'booths.csv'), 'utf8')).toBe('mine');
});

test('check names booths that are off the image, walled in or stacked, and draws the faulty in red', async () => {
  const out = await folderOf();
  const dir = await folderOf({
    ...EVENT,
    ...edited(
      'booths.csv',
      /$/,
      '<&>,H1,380,0,60,40,,\nIN,H1,20,170,60,60,,\nTWIN,H2,221,60,60,40,,',
    ),
    ...edited('places.csv', /$/, 'H1,blocked,,0,120,130,180,'),
  });
  const result = await run({}, 'check', dir, '--out', out);
  expect(result).toEqual(fails('Off the image: <&>\n  Unreachable: IN\n'));
  expect(result.output).toContain('on top of another booth: A-03, TWIN');

  const colourAt = (left, top) =>
    sharp(join(out, '1-H1.png'))
      .extract({left, top, width: 1, height: 1})
      .raw()
      .toBuffer();
  const [[faulty], [around]] = [
    await colourAt(25, 175),
    await colourAt(10, 175),
  ];
  expect(faulty).toBeGreaterThan(around + 30);
  expect(existsSync(join(out, '2-H2.png'))).toBe(true);
});

test('import exits non-zero with the place of a wrong row', async () => {
  const dir = await folderOf({
    ...EVENT,
    ...edited('tickets.csv', '100234', '1.2E+15'),
  });
  expect(await run({dataDir: await folderOf()}, 'import', dir)).toEqual(
    fails('tickets.csv, row 2, column code'),
  );
});

test('neither a dry run nor a command in the wrong folder creates a database', async () => {
  const dataDir = join(await folderOf(), 'data');
  expect(
    await run({dataDir}, 'import', await folderOf(EVENT), '--dry-run'),
  ).toEqual(succeeds('Dry run: nothing was changed'));
  expect(await run({dataDir}, 'announce', '--title', 'Hello')).toEqual(
    fails('No event has been imported'),
  );
  expect(existsSync(dataDir)).toBe(false);
});
