import {expect, test} from 'vitest';
import {
  moveApp,
  tapNotification,
  toast,
  tray,
  watchAlerts,
} from './support/alerts';
import {announce} from './support/announce';
import {queueUp} from './support/queue';
import {takeSignal} from './support/signal';
import {sees, seesNo, tap, text} from './support/user';
import {useShow} from './support/useShow';

const show = useShow();

async function watchedPhone(path, options) {
  const page = await show.phone(null, options);
  const [felt, signal] = [await watchAlerts(page), await takeSignal(page)];
  await Promise.all([
    page.waitForResponse('**/api/me/device'),
    page.goto(path),
  ]);
  return {page, felt, signal};
}

const publish = (category, en, circleId?) =>
  announce(show, {category, title: {en}, circleId});

test('a notification that arrives three times gives one alert and one inbox item, also after a restart', async () => {
  const {me, card, path, next} = await queueUp(show, 3);
  const {page, felt, signal} = await watchedPhone('/inbox', {as: me});
  signal.deliverEvents(3);
  await next();
  await toast(page, 'Your turn is near').waitFor();
  const [{id}] = await me.inbox();
  await expect
    .poll(() =>
      page.evaluate(() => JSON.parse(localStorage['persist:personal']).alerts),
    )
    .toContain(id);

  await page.goto(path);
  await sees(page, 'Live');
  await page.goto('/inbox');
  await sees(page, 'Your turn is near');
  expect(await text(page, 'Your turn is near').count()).toBe(1);
  await tap(page, /Your turn is near/);
  await page.getByLabel(`Your number is ${card.number}`).waitFor();
  expect(felt).toEqual({buzzes: 1, notifications: []});
});

test("in a pocket, alerts are system notifications in the user's language, and a tap opens the card", async () => {
  const {me, next} = await queueUp(show, 3);
  const {page, felt} = await watchedPhone('/', {as: me, language: 'ja'});
  await moveApp(page, 'hidden');
  await next();
  await expect.poll(() => tray(page)).toEqual(['まもなく順番です']);
  await next(3);
  await expect.poll(() => tray(page)).toEqual(['あなたの番です']);

  await tapNotification(page);
  await moveApp(page, 'visible');
  await sees(page, 'あなたの番です');
  await expect
    .poll(async () => (await me.inbox()).slice(0, 2).map(item => item.readAt))
    .not.toContain(null);
  expect(felt.notifications).toHaveLength(2);
  expect(felt.buzzes).toBe(0);
});

test('after a gap, only the alerts that still hold are given', async () => {
  const served = await queueUp(show, 3);
  const called = await queueUp(show, 3, {at: 'A-04', holder: served.me});
  const {page, felt, signal} = await watchedPhone('/', {as: served.me});
  await signal.turn('cut');
  await served.next(4);
  await served.serve();
  await called.next(4);

  await signal.turn('clear');
  await toast(page, 'at booth A-04 within 10 minutes').waitFor();
  expect(await page.getByRole('alert').count()).toBe(1);
  await called.serve();
  await seesNo(page, 'Called');
  expect(await page.getByRole('alert').count()).toBe(0);
  expect(felt.buzzes).toBe(1);
});

test('a fresh sign-in is told of its called card, and of nothing older', async () => {
  const {me, next} = await queueUp(show, 3);
  await publish('important', 'Doors are open');
  await publish('news', 'Parade at three');
  await next(4);
  const {page, felt} = await watchedPhone('/', {as: me});
  await tap(page, 'View card');
  await sees(page, 'Your turn now');
  expect(felt.buzzes).toBe(1);
  expect((await me.exportMe()).tables.devices).toMatchObject([
    {platform: 'Browser preview'},
  ]);
});

test('every other category alerts too, unless it is off, and opens its target', async () => {
  const [me, rival] = await show.attendees(2);
  const circle = show.circleAt('A-05');
  const lot = await show.lot();
  await me.addFavourite({id: circle.id});
  await me.placeBid({id: lot.id, body: {amount: '1000'}});
  const {page, felt} = await watchedPhone('/', {as: me});
  await moveApp(page, 'hidden');

  await publish('important', 'Hall G closes early');
  await publish('news', 'Raffle at four');
  await me.updateMe({body: {notificationPrefs: {important: false}}});
  await publish('important', 'Kept without an alert');
  await publish('following', 'New prints', circle.id);
  await expect
    .poll(() => felt.notifications)
    .toEqual(['Hall G closes early', 'Raffle at four', 'New prints']);
  await tapNotification(page);
  await page.waitForURL(`/circle/${circle.id}`);

  await rival.placeBid({id: lot.id, body: {amount: '1100'}});
  await expect.poll(() => felt.notifications).toHaveLength(4);
  await tapNotification(page);
  await page.waitForURL(`/lot/${lot.id}`);
});

test('with notifications blocked the card warns, and an alert waits for the app to be opened', async () => {
  const {me, path, next} = await queueUp(show, 3);
  const {page, felt} = await watchedPhone(path, {
    as: me,
    permissions: ['camera'],
  });
  await sees(page, 'Notifications are blocked on this phone');
  await moveApp(page, 'hidden');
  await next();
  await sees(page, 'Almost your turn');
  await moveApp(page, 'visible');
  await expect.poll(() => felt).toEqual({buzzes: 1, notifications: []});
});

test('a test alert shows and buzzes', async () => {
  const {page, felt} = await watchedPhone('/profile', {
    as: await show.attendee(),
  });
  await tap(page, 'Send a test alert');
  await toast(page, 'Test alert').waitFor();
  await expect.poll(() => felt.buzzes).toBe(1);
});
