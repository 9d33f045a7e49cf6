import {
  boothLink,
  createRouteFinder,
  mainEntrance,
  walkMinutes,
} from '@companion/core';
import {expect, test} from 'vitest';
import {
  floorOf,
  marker,
  middleOf,
  restingBox,
  tapMarker,
  viewOf,
} from './support/floor';
import {control, sees, tap} from './support/user';
import {useShow} from './support/useShow';

const show = useShow();

const walkTo = (code, from = mainEntrance(show.catalogue)) =>
  createRouteFinder(show.catalogue)(from.id, show.boothAt(code).id);

const seesWalk = (page, {metres}) =>
  sees(page, `${Math.round(metres)} m · ${walkMinutes(metres)} min walk`);

/** Each stretch of the leg is drawn where it belongs, and on the screen. */
async function expectDrawn(page, {hall, points}) {
  const {locate} = await viewOf(
    page,
    show.catalogue.halls.find(({code}) => code === hall),
  );
  const lines = await floorOf(page).getByTestId('route').all();
  // The last leg has one more, from the aisle to the booth.
  expect([points.length - 1, points.length]).toContain(lines.length);
  for (const [at, line] of lines.slice(0, points.length - 1).entries()) {
    const [from, to] = points
      .slice(at)
      .map(point => locate({...point, w: 0, h: 0}));
    const {x, y} = middleOf(await line.boundingBox());
    expect(
      Math.hypot(x - (from.x + to.x) / 2, y - (from.y + to.y) / 2),
    ).toBeLessThan(2);
    expect(
      Math.max(...[from, to].map(end => Math.abs(end.x - 195))),
    ).toBeLessThan(195);
  }
}

test('a route across halls is followed a hall at a time', async () => {
  const walk = walkTo('K-08');
  const page = await show.phone('/booth/K-08');
  await seesWalk(page, walk);
  await tap(page, 'Route');
  await sees(page, 'Step 1 of 2');
  await sees(page, 'Go through South door to Gallery Hall');
  await expectDrawn(page, walk.legs[0]);

  await tapMarker(page, 'To Gallery Hall');
  await sees(page, 'Walk to Booth K-08');
  await sees(page, 'From South door');
  await expectDrawn(page, walk.legs[1]);

  await tap(page, 'Previous step');
  await tap(page, 'Next step');
  await sees(page, 'Step 2 of 2');
  await tap(page, 'Show details');
  await expect
    .poll(
      async () => (await restingBox(control(page, 'Get Queue Card'))).bottom,
    )
    .toBeLessThan(844);
});

test('scanning a sign starts the route from that booth, and any other code is refused', async () => {
  const page = await show.phone('/booth/A-01');
  await show.holdUp('https://example.com/menu');
  await tap(page, 'Where are you?');
  await tap(page, 'Scan a booth sign');
  await sees(page, 'That is not a booth sign');
  await tap(page, 'Cancel');

  await show.holdUp(boothLink('G-02'));
  await tap(page, 'Where are you?');
  await tap(page, 'Scan a booth sign');
  await marker(page, 'Starting point, Booth G-02').waitFor();
  await sees(page, /^Go through .* to Market Hall$/);
  await seesWalk(page, walkTo('A-01', show.boothAt('G-02')));
});

test('a typed position outlasts a relaunch, until the user goes back to the entrance', async () => {
  const page = await show.phone('/map');
  await tap(page, 'Where are you?');
  const field = page.getByLabel('Code of a booth next to you');
  await field.fill('q77');
  await field.press('Enter');
  await sees(page, 'No booth has the code q77');
  await field.fill('f 14');
  await tap(page, "I'm here");
  await marker(page, 'Starting point, Booth F-14').waitFor();
  await expect
    .poll(() => page.evaluate(() => localStorage['persist:personal']))
    .toContain(show.boothAt('F-14').id);

  await page.goto('/booth/A-01');
  await seesWalk(page, walkTo('A-01', show.boothAt('F-14')));
  await tap(page, 'Where are you?');
  await tap(page, 'Start from the entrance');
  await seesWalk(page, walkTo('A-01'));
});

test("I'm here at a booth on the way carries on to the same goal", async () => {
  const page = await show.phone('/booth/E-05');
  await seesWalk(page, walkTo('E-05'));
  const {locate} = await viewOf(page, show.catalogue.halls[0]);
  const {x, y} = locate(show.boothAt('F-06'));
  await page.touchscreen.tap(x, y);
  await marker(page, 'Selected, Booth F-06').waitFor();
  await tap(page, "I'm here");
  await sees(page, 'Walk to Booth E-05');
  await expectDrawn(page, walkTo('E-05', show.boothAt('F-06')).legs[0]);

  await tap(page, 'Show details');
  await tap(page, "I'm here");
  await sees(page, 'You are here');
  expect(await floorOf(page).getByTestId('route').count()).toBe(0);
});
