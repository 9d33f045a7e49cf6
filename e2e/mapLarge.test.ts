import {uniq} from 'lodash-es';
import {expect, test} from 'vitest';
import {largeFair, useFair} from './support/fair';
import {
  floorOf,
  marker,
  middleOf,
  planOf,
  restingBox,
  sheetOf,
} from './support/floor';
import {watchRenders} from './support/renders';
import {drag, pinch} from './support/touch';
import {control, sees, tap} from './support/user';

const show = useFair(largeFair());

async function openAt(code, as?) {
  const page = await show.phone(null, {as});
  const takeRenders = await watchRenders(page);
  await page.goto(`/booth/${code}`);
  await sees(page, 'Live');
  await restingBox(planOf(page));
  expect((await takeRenders()).rendered).toContain('floor');
  return {page, takeRenders};
}

test('nothing renders while fingers pan or pinch', async () => {
  const {page, takeRenders} = await openAt('M-40');
  const at = {x: 170, y: 200};
  for (const gesture of [
    options => drag(page, at, {x: -140, y: 60}, options),
    options => pinch(page, at, [260, 50], options),
    options => pinch(page, at, [50, 260], options),
  ]) {
    const counts = [];
    await gesture({whileDown: async () => counts.push(await takeRenders())});
    expect(counts.map(({commits}) => commits)).toEqual([0, 0]);
    expect(counts[1].changed).toContain('floor');
    await restingBox(planOf(page));
    expect((await takeRenders()).rendered).toContain('floor');
  }
});

test('dragging the booth sheet over 2,000 booths does not render the map', async () => {
  expect(show.catalogue.booths.length).toBeGreaterThan(2000);
  const {page, takeRenders} = await openAt('M-40');
  const raised = await restingBox(sheetOf(page));
  await drag(page, middleOf(raised), {x: 0, y: 280});
  const lowered = await restingBox(sheetOf(page));
  expect(lowered.bottom).toBeCloseTo(844, -1);
  await drag(page, middleOf(lowered), {x: 0, y: -280});
  expect((await restingBox(sheetOf(page))).top).toBeCloseTo(raised.top, -1);
  expect((await restingBox(control(page, 'Zoom out'))).bottom).toBeLessThan(
    raised.top - 8,
  );
  expect(await takeRenders()).toMatchObject({rendered: [], changed: []});
});

test('a queue update redraws only its own marker', async () => {
  const {page, takeRenders} = await openAt('M-40');
  const guest = await show.attendee();
  await tap(page, 'Close');
  await tap(page, 'Zoom out');
  await marker(page, 'Booth M-40, Queue open, No wait').waitFor();
  await restingBox(planOf(page));
  expect(await marker(page, /Queue open/).count()).toBeGreaterThan(3);
  await takeRenders();

  await guest.joinQueue({id: show.boothAt('M-40').id});
  const own = await marker(
    page,
    /^Booth M-40, Queue open, \d+ min/,
  ).getAttribute('aria-label');
  const {rendered, changed} = await takeRenders();
  expect([uniq(rendered), uniq(changed)]).toEqual([[own], [own]]);
});

test('the map mounts at most 300 elements at any zoom, with a route and 100 favourites', async () => {
  const fan = await show.attendee();
  await Promise.all(
    [...'KLMNO'].flatMap(row =>
      Array.from({length: 20}, (_, at) =>
        fan.addFavourite({id: show.circleAt(`${row}-${20 + 2 * at}`).id}),
      ),
    ),
  );
  const {page} = await openAt('M-40', fan);
  await tap(page, 'Zoom in');
  await tap(page, 'Zoom in');
  const counts = [];
  while ((await restingBox(planOf(page))).width > 200) {
    counts.push(await floorOf(page).locator('*').count());
    await pinch(page, {x: 170, y: 200}, [260, 160]);
  }
  expect(counts.length).toBeGreaterThan(6);
  expect(Math.max(...counts)).toBeGreaterThan(150);
  expect(Math.max(...counts)).toBeLessThanOrEqual(300);
});

test('a booth that cannot be reached says so', async () => {
  const page = await show.phone('/booth/Z-01');
  await sees(page, 'No route found. Ask at the event desk.');
  await sees(page, 'No Circle is listed at this booth.');
  expect(await control(page, 'Route').count()).toBe(0);
});
