import {range} from 'lodash-es';
import type {Page} from 'playwright-core';

interface Point {
  x: number;
  y: number;
}

interface Stroke {
  /** Runs after the first move, and again before the fingers lift. */
  whileDown?(): Promise<unknown>;
  /** Lifts at speed. Otherwise the fingers stop first. */
  fling?: boolean;
}

const STEPS = 10;
const FRAME_SECONDS = 0.016;

/** Real touch events, stamped a frame apart however slowly the machine delivers them. */
async function touchscreen(page: Page) {
  const session = await page.context().newCDPSession(page);
  let timestamp = Date.now() / 1000;
  return (type, fingers: Point[] = [], frames = 1) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      timestamp: (timestamp += frames * FRAME_SECONDS),
      touchPoints: fingers.map(({x, y}, id) => ({x, y, id})),
    });
}

async function stroke(
  page: Page,
  fingersAt: (share: number) => Point[],
  {whileDown, fling}: Stroke,
) {
  const touch = await touchscreen(page);
  await touch('touchStart', fingersAt(0));
  for (const step of range(1, STEPS + 1)) {
    await touch('touchMove', fingersAt(step / STEPS), fling ? 1 : 10);
    if (step === 1 || step === STEPS) {
      await whileDown?.();
    }
  }
  await touch('touchEnd');
}

export const drag = (
  page: Page,
  from: Point,
  by: Point,
  options: Stroke = {},
) =>
  stroke(
    page,
    share => [{x: from.x + by.x * share, y: from.y + by.y * share}],
    options,
  );

/** Two fingers either side of a point, from one distance apart to another. */
export const pinch = (
  page: Page,
  {x, y}: Point,
  [from, to]: [number, number],
  options: Stroke = {},
) =>
  stroke(
    page,
    share =>
      [-0.5, 0.5].map(side => ({
        x: x + side * (from + (to - from) * share),
        y,
      })),
    options,
  );

/** Sent at once, so that a busy machine cannot make two taps of it. */
export async function doubleTap(page: Page, at: Point) {
  const touch = await touchscreen(page);
  await Promise.all(
    range(2).flatMap(() => [touch('touchStart', [at]), touch('touchEnd')]),
  );
}
