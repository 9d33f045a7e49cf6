import {CALL_WINDOW_MS} from '@companion/core';
import {expect, test} from 'vitest';
import {openLine} from '../server/test/support/line';
import {phoneWithSignal} from './support/signal';
import {calledCard, loseReply, serving} from './support/staff';
import {control, sees, seesNo, signInAs, tap} from './support/user';
import {useShow} from './support/useShow';

const show = useShow();
const consoleOf = line => show.phone('/console', {as: line.staff});

test('two consoles showing 16 both press Next, and 17 is called', async () => {
  const id = show.boothAt('A-01').id;
  const staff = await show.staff({boothIds: [id]});
  const helper = await show.staff({boothIds: [id]});
  const pages = [await consoleOf({staff}), await consoleOf({staff: helper})];
  const held = [];
  for (const page of pages) {
    await serving(page, 16);
    await page.route('**/queue/next', route => held.push(route));
    await tap(page, 'Next');
  }
  await expect.poll(() => held.length).toBe(2);
  await held[0].continue();
  await serving(pages[0], 17);
  await held[1].continue();

  await sees(pages[1], 'The queue has moved. Now serving 17.');
  await calledCard(pages[1], 17).waitFor();
  expect((await staff.boothConsole({id})).nowServing).toBe(17);
});

test('a rush costs no fetch per join, and a scan in the midst of it still shows', async () => {
  const line = await openLine(show, 1);
  await line.next();
  const crowd = await show.attendees(30);
  const page = await consoleOf(line);
  await crowd.pop().joinQueue({id: line.id});
  await page.getByLabel('In line 1').waitFor();
  let fetches = 0;
  page.on('request', request => request.url().endsWith('/queue') && fetches++);

  const start = Date.now();
  for (const [index, guest] of crowd.entries()) {
    if (index === 20) {
      await line.scan(1);
    }
    await guest.joinQueue({id: line.id});
    if (index % 2 === 0) {
      await page.getByLabel(`In line ${index + 2}`).waitFor();
    }
  }
  await page.getByLabel('Served today 1').waitFor();
  expect(await calledCard(page, 1).count()).toBe(0);
  expect(fetches).toBeLessThanOrEqual(3 + (Date.now() - start) / 3000);
});

test('a Next whose reply was lost is retried without calling anyone, or turning back', async () => {
  const line = await openLine(show, 5);
  const page = await consoleOf(line);
  await loseReply(page, '**/queue/next');
  await tap(page, 'Next');
  await control(page, 'Try again').waitFor();
  await line.scan(1);
  await line.next();
  await calledCard(page, 2).waitFor();

  // With no fetch to mend it, a replayed reply that was believed would stay.
  await page.route('**/queue', route => route.abort());
  await Promise.all([
    page.waitForEvent('requestfinished', call => call.url().endsWith('/next')),
    tap(page, 'Try again'),
  ]);
  await control(page, 'Next').tap({trial: true});
  expect(await calledCard(page, 1).count()).toBe(0);
  await serving(page, 2);
  expect((await line.next(0)).nowServing).toBe(2);
});

test('a reply that hangs does not hold up the next Next', async () => {
  const line = await openLine(show, 3);
  const {page, signal} = await phoneWithSignal(show, '/console', {
    as: line.staff,
  });
  const reply = await signal.holdReply('**/queue/next');
  const failed = [];
  page.on('requestfailed', request => failed.push(request.url()));
  await tap(page, 'Next');
  await serving(page, 1);
  await tap(page, 'Next');
  await calledCard(page, 2).waitFor();
  expect(failed).toEqual([]);
  await reply.release();
  await tap(page, 'Next');
  await serving(page, 3);
});

test('offline it says so and keeps what it showed, then catches up', async () => {
  const line = await openLine(show, 4);
  await line.next();
  const page = await consoleOf(line);
  await line.next();
  await calledCard(page, 2).waitFor();

  await page.context().setOffline(true);
  await sees(page, /^You're offline/);
  await tap(page, 'Next');
  await control(page, 'Try again').waitFor();
  await line.scan(2);
  await line.next();
  await serving(page, 2);
  expect(await calledCard(page, 2).count()).toBe(1);

  await page.context().setOffline(false);
  await calledCard(page, 3).waitFor();
  expect(await calledCard(page, 2).count()).toBe(0);
  await seesNo(page, /Last updated/);
});

test('a called card whose time runs out moves to the no-shows', async () => {
  const line = await openLine(show, 2);
  await line.next();
  const page = await consoleOf(line);
  await calledCard(page, 1).waitFor();
  show.clock.aheadMs = CALL_WINDOW_MS - 5000;
  try {
    await tap(page, 'Next');
    await calledCard(page, 1).waitFor({state: 'hidden'});
    await tap(page, 'Serve by number');
    await control(page, '#1').waitFor();
  } finally {
    show.clock.aheadMs = 0;
  }
});

test('a withdrawn booth is said to be so, and no other takes its place unasked', async () => {
  const [lost, kept] = [await openLine(show, 1), await openLine(show, 2)];
  const staff = await show.staff({boothIds: [lost.id, kept.id]});
  const page = await consoleOf({staff});
  await page.route('**/queue/next', async route => {
    await show.server.backend.db
      .updateTable('grants')
      .set({boothIds: JSON.stringify([kept.id])})
      .where('userId', '=', staff.id)
      .execute();
    await route.continue();
  });
  await tap(page, 'Next');
  await sees(page, 'You have no queue to run here');
  expect(await control(page, 'Next').count()).toBe(0);
  await tap(page, /2 waiting$/);
  await sees(page, '1 · 2');
});

test('a visitor is asked to sign in, and an attendee is told whom to ask', async () => {
  const page = await show.phone('/console');
  await tap(page, 'Sign In');
  await signInAs(page, 'Demo attendee');
  await sees(page, 'You have no queue to run here');
  await page.goto('/scan');
  await sees(page, 'This account cannot scan codes');
});
