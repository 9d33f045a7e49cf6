import {mkdtemp, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {expect, test} from 'vitest';
import {importEvent} from '../server/src/import/importEvent';
import {control, sees, tap} from './support/user';
import {useShow} from './support/useShow';

const show = useShow();

/** The names in the list, from the top. */
const listed = page =>
  page
    .getByRole('checkbox', {name: /^Favourite ./})
    .evaluateAll(stars =>
      stars.map(star => star.ariaLabel.replace('Favourite ', '')),
    );

const search = (page, query) => page.getByRole('searchbox').fill(query);

test('acceptance check 3: part of a name, in another case, finds the Circle', async () => {
  const page = await show.phone('/circles', {as: await show.attendee()});
  await search(page, 'BUNNY atel');
  await expect.poll(() => listed(page)).toEqual(['Crème Bunny Atelier']);
});

test('each way of spelling a name or a booth puts its Circle first', async () => {
  const page = await show.phone('/circles');
  for (const [query, booth] of [
    ['Ａ０２', 'A-02'],
    ['a1', 'A-01'],
    ['หมู', 'A-04'],
    ['เเมวส้ม', 'A-06'],
    ['月夜のｷﾂﾈ', 'A-01'],
    ['青龙', 'A-02'],
    ['creme bunyn', 'A-03'],
  ]) {
    await search(page, query);
    await expect
      .poll(async () => (await listed(page))[0], {message: query})
      .toBe(show.circleAt(booth).name);
  }
});

test('a search with no result says so, and offers the whole list', async () => {
  const page = await show.phone('/circles');
  await search(page, '<b>zzzz');
  await sees(page, 'No Circles match');
  await tap(page, 'Show all Circles');
  await expect.poll(() => listed(page)).toContain(show.circleAt('A-01').name);
});

test('the chips narrow the list to favourites, open queues and a tag', async () => {
  const [queued, plain] = [show.circleAt('A-02'), show.circleAt('A-05')];
  const staff = await show.staff({boothIds: queued.boothIds});
  await Promise.all([queued, plain].map(({id}) => staff.addFavourite({id})));
  const page = await show.phone('/circles', {as: staff});

  await tap(page, 'Favourites only');
  await expect.poll(() => listed(page)).toEqual([queued.name, plain.name]);

  const tag = plain.tags.find(name => !queued.tags.includes(name));
  await tap(page, tag);
  await expect.poll(() => listed(page)).toEqual([plain.name]);
  await tap(page, tag);

  await tap(page, 'Queue open');
  await expect.poll(() => listed(page)).toEqual([queued.name]);
  await staff.configureQueue({id: queued.boothIds[0], body: {open: false}});
  await sees(page, 'No Circles match');
});

test('Queue open leaves out a queue that is full', async () => {
  const {name, boothIds} = show.circleAt('A-01');
  const staff = await show.staff({boothIds});
  const page = await show.phone('/circles');
  await tap(page, 'Queue open');
  await expect.poll(() => listed(page)).toContain(name);
  await staff.configureQueue({id: boothIds[0], body: {lastNumber: 19}});
  await expect.poll(() => listed(page)).not.toContain(name);
});

test('signing out lifts Favourites only', async () => {
  const page = await show.phone('/circles', {as: await show.attendee()});
  await tap(page, 'Favourites only');
  await sees(page, 'No Circles match');
  await tap(page, 'Profile');
  await tap(page, 'Sign Out');
  await tap(page.getByRole('dialog'), 'Sign Out');
  await tap(page, 'Circles');
  await expect.poll(() => listed(page)).toContain(show.circleAt('A-01').name);
});

test('a favourite shows before the server answers, and rolls back if the call fails', async () => {
  const attendee = await show.attendee();
  const circle = show.circleAt('A-01');
  const page = await show.phone('/circles', {as: attendee});
  const star = control(page, `Favourite ${circle.name}`);
  const calls = [];
  await page.route('**/api/me/favourites/*', route => void calls.push(route), {
    times: 1,
  });

  await star.tap();
  await expect.poll(() => calls.length).toBe(1);
  expect(await star.isChecked()).toBe(true);

  await calls[0].abort();
  await sees(page, "You're offline");
  expect(await star.isChecked()).toBe(false);

  await tap(page, 'Try again');
  await expect.poll(() => attendee.favourites()).toEqual([circle.id]);
  expect(await star.isChecked()).toBe(true);
});

test('Circle Detail shows the booth, the description and the links', async () => {
  const circle = show.circleAt('A-05');
  const page = await show.phone('/circles');
  await tap(page, /^A-05/);
  await sees(page, 'A-05');
  await sees(page, circle.description.en);
  expect(await page.getByRole('link').count()).toBe(circle.socialLinks.length);
  expect(await control(page, 'Get Queue Card').count()).toBe(0);

  await page.goBack();
  await page.getByRole('searchbox').waitFor();
});

test('an import during the event reaches an open phone', async () => {
  const page = await show.phone('/circles');
  await search(page, 'Latecomer');
  await sees(page, 'No Circles match');

  const dir = await mkdtemp(join(show.dataDir, 'late-'));
  await writeFile(
    join(dir, 'circles.csv'),
    'key,name,booths\nlate,<i>Latecomer</i>,A-05\n',
  );
  await importEvent(show.server.backend, {dir, dataDir: show.dataDir});
  await expect.poll(() => listed(page)).toEqual(['<i>Latecomer</i>']);
});
