import {MINUTE_MS} from '@companion/core';
import {afterEach, expect, test} from 'vitest';
import {moveApp} from './support/alerts';
import {qrOnScreen} from './support/qr';
import {queueUp, seesFigure} from './support/queue';
import {phoneWithSignal} from './support/signal';
import {control, sees, seesNo, tap} from './support/user';
import {useShow} from './support/useShow';

const show = useShow();
const SMALL_PHONE = {width: 320, height: 568};

afterEach(() => {
  show.clock.aheadMs = 0;
});

test('a card goes from waiting to served, saying at each step what to do', async () => {
  const {me, card, path, next, serve} = await queueUp(show, 4);
  const page = await show.phone(path, {as: me, viewport: SMALL_PHONE});
  await sees(page, "You're in the queue");
  await sees(page, /^Set off in about \d+ min$/);

  await next(2);
  await sees(page, 'Almost your turn');
  await sees(page, 'Time to set off');
  await next(2);
  await sees(page, "You're next");
  await sees(page, 'Stay close to the booth');
  await page.getByRole('img', {name: /^QR code/}).scrollIntoViewIfNeeded();

  await next();
  await sees(page, 'Your turn now');
  await sees(page, /^Show this at the booth by \d\d:\d\d$/);
  expect(await qrOnScreen(page)).toBe(card.code);
  const number = await page.getByLabel(/^Your number/).boundingBox();
  expect(number.y).toBeGreaterThan(100);

  await serve();
  await sees(page, 'Enjoy the rest of the show.');
  expect(await qrOnScreen(page)).toBeUndefined();
});

test('cancelled cards are not counted as people ahead', async () => {
  const {me, path, others} = await queueUp(show, 9);
  const page = await show.phone(path, {as: me});
  await seesFigure(page, 'Ahead of you', 9);
  await Promise.all(others.slice(0, 8).map(other => other.cancel()));
  await seesFigure(page, 'Ahead of you', 1);
  await sees(page, 'Time to set off');
});

test('Cancel asks first, and a new card goes to the end of the line', async () => {
  const {me, card, path} = await queueUp(show, 4);
  const page = await show.phone(path, {as: me});
  await tap(page, 'Cancel');
  await tap(page, 'Keep my place');
  expect(await me.myCards()).toMatchObject([{status: 'waiting'}]);

  await tap(page, 'Cancel');
  await tap(page, 'Cancel card');
  await sees(page, 'You are no longer in this queue');
  await tap(page, 'Get Queue Card');
  await page.getByLabel(`Your number is ${card.number + 1}`).waitFor();
});

test("a call ends the question, counts down on the server's clock, and lapses without a signal", async () => {
  const {me, path, next} = await queueUp(show, 0);
  show.clock.aheadMs = 20 * MINUTE_MS;
  const {page, signal} = await phoneWithSignal(show, path, {as: me});
  await tap(page, 'Cancel');
  await next();
  await sees(page, /^(10:00|9:\d\d)$/);
  await seesNo(page, /^Cancel/);

  show.clock.aheadMs += 8 * MINUTE_MS;
  await moveApp(page, 'visible');
  await sees(page, /^(2:00|1:\d\d)$/);
  await signal.turn('cut');
  await page.clock.setSystemTime(Date.now() + 2 * MINUTE_MS);
  await sees(page, 'You missed your turn');
  await sees(page, /the staff may still serve you/);
});

test.each([
  ['sold_out', 'This booth has sold out'],
  ['day_ended', 'This booth has finished for the day'],
])('a card whose queue ends as %s says why', async (reason, words) => {
  const {id, me, path, staff} = await queueUp(show, 4);
  const page = await show.phone(path, {as: me});
  await sees(page, 'Live');
  await staff.endQueue({id, body: {reason}});
  await sees(page, 'The queue has ended');
  await sees(page, words);
  await tap(page, 'Find another queue');
  await page
    .getByRole('checkbox', {name: 'Queue open', checked: true})
    .waitFor();
});

test('Home puts the most urgent card first', async () => {
  const {me, next} = await queueUp(show, 4);
  await queueUp(show, 1, {at: 'A-04', holder: me});
  const page = await show.phone('/', {as: me});
  const booths = async () =>
    (await control(page, /Your card, number/).allTextContents()).map(
      words => /A-\d\d/.exec(words)[0],
    );
  await expect.poll(booths).toEqual(['A-04', 'A-03']);
  await next(5);
  await expect.poll(booths).toEqual(['A-03', 'A-04']);
});
