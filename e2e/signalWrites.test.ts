import {expect, test} from 'vitest';
import {moveApp, toast} from './support/alerts';
import {queueUp} from './support/queue';
import {phoneWithSignal} from './support/signal';
import {loseReply} from './support/staff';
import {control, sees, seesNo, tap, text} from './support/user';
import {useShow} from './support/useShow';

const show = useShow();

async function aboutToJoin() {
  const me = await show.attendee();
  const path = `/circle/${show.circleAt('A-04').id}`;
  const phone = await phoneWithSignal(show, path, {as: me});
  await sees(phone.page, 'Live');
  return {me, ...phone};
}

async function retryGivesOneCard(page, me) {
  await tap(page, 'Try again');
  await sees(page, "You're in the queue");
  expect(await me.myCards()).toHaveLength(1);
}

test('the reply to a join is dropped: the card turns up by itself, and the retry opens it', async () => {
  const {me, page, signal} = await aboutToJoin();
  signal.deliverEvents(0);
  await loseReply(page, '**/api/booths/*/queue-cards');
  await tap(page, 'Get Queue Card');
  await toast(page, "You're offline").waitFor();
  await control(page, /^Your card, number/).waitFor();
  await retryGivesOneCard(page, me);
});

test('a join without an answer spins for 15 seconds, then offers a retry', async () => {
  const {me, page, signal} = await aboutToJoin();
  await page.clock.install();
  const reply = await signal.holdReply('**/api/booths/*/queue-cards');
  await page.clock.pauseAt(Date.now() + 60_000);
  await control(page, 'Get Queue Card').dispatchEvent('click');
  await reply.answered;

  await page.clock.runFor(14_500);
  await page.locator('[aria-busy=true]').waitFor();
  expect(await page.getByRole('alert').count()).toBe(0);
  await page.clock.runFor(1000);
  await sees(page, 'No answer. The signal may be weak.');
  await page.clock.resume();
  await retryGivesOneCard(page, me);
});

test.each(['captive portal', 'portal with 511'] as const)(
  'behind a %s the user is offline, and stays signed in',
  async portal => {
    const {me, page, signal} = await aboutToJoin();
    await signal.turn(portal);
    await tap(page, 'Get Queue Card');
    await toast(page, "You're offline").waitFor();
    await sees(page, /^You're offline · Last updated/);
    await signal.turn('clear');
    await retryGivesOneCard(page, me);
  },
);

test('a slow copy of the profile does not turn a toggle back', async () => {
  const {me, path} = await queueUp(show, 4);
  await me.updateMe({body: {notificationPrefs: {queue: false}}});
  const {page, signal} = await phoneWithSignal(show, path, {as: me});
  await sees(page, 'Live');
  signal.deliverEvents(0);
  const slow = await signal.holdReply('**/api/me');
  await moveApp(page, 'visible');
  await slow.answered;
  await tap(page, /^Queue alerts are off/);
  await seesNo(page, 'Queue alerts are off');

  await signal.turn('cut');
  await slow.release();
  await sees(page, /^You're offline/);
  expect(await text(page, 'Queue alerts are off').count()).toBe(0);
});
