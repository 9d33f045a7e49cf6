import {expect, test} from 'vitest';
import {floorOf, marker, sheetOf, tapMarker, viewOf} from './support/floor';
import {doubleTap, drag, pinch} from './support/touch';
import {tap} from './support/user';
import {useShow} from './support/useShow';

const show = useShow();

async function openMap() {
  const page = await show.phone('/map');
  const view = () => viewOf(page, show.catalogue.halls[0]);
  await marker(page, /^Open queues/)
    .first()
    .waitFor();
  return {page, view, whole: await view()};
}

const apart = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);

test('a pinch zooms about the fingers, and codes appear once they can be read', async () => {
  const {page, view, whole} = await openMap();
  const booth = show.boothAt('C-09');
  const code = floorOf(page).getByText('C-09');
  expect(await code.count()).toBe(0);

  await pinch(page, whole.locate(booth), [50, 250]);
  const close = await view();
  expect(close.scale / whole.scale).toBeGreaterThan(2);
  expect(apart(close.locate(booth), whole.locate(booth))).toBeLessThan(20);
  await code.waitFor();

  await pinch(page, close.locate(booth), [250, 50]);
  expect((await view()).scale).toBeLessThan(close.scale / 2);
  await code.waitFor({state: 'detached'});
  expect(await sheetOf(page).count()).toBe(0);
});

test('the floor follows a finger, coasts after a fling, and cannot be lost', async () => {
  const {page, view} = await openMap();
  await tap(page, 'Zoom in');
  await tap(page, 'Zoom in');
  const from = {x: 250, y: 400};
  const before = await view();
  await drag(page, from, {x: -120, y: 90});
  const dragged = await view();
  // The first move is spent on telling a drag from a tap.
  expect(apart(dragged, {x: before.x - 120, y: before.y + 90})).toBeLessThan(
    20,
  );

  await drag(page, from, {x: -120, y: 0}, {fling: true});
  expect(dragged.x - (await view()).x).toBeGreaterThan(160);

  for (let flings = 0; flings < 4; flings++) {
    await drag(page, {x: 30, y: 400}, {x: 340, y: 0}, {fling: true});
  }
  expect((await view()).x).toBeCloseTo(390 / 2, 0);
});

test('a double tap zooms in on its point and selects nothing, and the buttons zoom out', async () => {
  const {page, view, whole} = await openMap();
  const booth = show.boothAt('E-06');
  await doubleTap(page, whole.locate(booth));
  await expect
    .poll(async () => (await view()).scale / whole.scale)
    .toBeCloseTo(2.5);
  const close = await view();
  expect(apart(close.locate(booth), whole.locate(booth))).toBeLessThan(3);
  expect(await sheetOf(page).count()).toBe(0);

  await tap(page, 'Zoom out');
  await expect.poll(async () => (await view()).scale).toBeLessThan(close.scale);
  await tap(page, 'Show the whole hall');
  await expect.poll(async () => apart(await view(), whole)).toBeLessThan(1);
});

test('a tap beside a small booth selects it', async () => {
  const {page, whole} = await openMap();
  const booth = show.boothAt('F-06');
  const {x, y} = whole.locate(booth);
  await page.touchscreen.tap(x, y - (booth.h * whole.scale) / 2 - 14);
  await marker(page, 'Selected, Booth F-06').waitFor();
});

test('a tap on a group of markers takes it apart, and one on a marker opens its booth', async () => {
  const {page} = await openMap();
  expect(await marker(page, /^Booth A-02/).count()).toBe(0);
  await tapMarker(page, 'Open queues: 5');
  await tapMarker(page, /^Booth A-03, Queue open, \d+ min$/);
  await marker(page, 'Selected, Booth A-03').waitFor();
});
