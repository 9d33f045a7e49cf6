import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {queueUp} from './support/queue';
import {typeCode} from './support/staff';
import {control, sees, tap} from './support/user';
import {useShow} from './support/useShow';

const show = useShow();

/** Makes the server's replies to one address read as a later version's might. */
const rewrite = (page, url, change) =>
  page.route(url, async route => {
    const response = await route.fetch();
    await route.fulfill({response, json: change(await response.json())});
  });

test('a new language and a new kind of place leave the catalogue readable', async () => {
  const page = await show.phone(null);
  await rewrite(page, '**/api/catalogue', catalogue => ({
    ...catalogue,
    sponsors: [],
    eventName: {...catalogue.eventName, ko: '랜턴'},
    places: [{...catalogue.places[0], kind: 'cloakroom'}, ...catalogue.places],
  }));
  await page.goto('/');
  await sees(page, 'Lantern Tails Fair');
});

test('new kinds of notification cost neither the others nor the live card', async () => {
  const {me, path} = await queueUp(show, 4);
  const page = await show.phone(null, {as: me});
  await rewrite(page, '**/api/me/notifications', items =>
    items.flatMap(item => [
      {...item, id: randomUUID(), kind: 'raffle', category: 'games'},
      item,
    ]),
  );
  await page.goto(path);
  await sees(page, 'Live');
  await tap(page, 'Back');
  const {length} = await me.inbox();
  await tap(page, `Notifications, ${length} unread`);
  await sees(page, 'Keep the aisles clear');
});

test('a card that ended for a new reason still shows as ended', async () => {
  const {id, staff, me, path} = await queueUp(show, 4);
  await staff.endQueue({id, body: {reason: 'sold_out'}});
  const page = await show.phone(null, {as: me});
  await rewrite(page, '**/api/me/queue-cards', cards =>
    cards.map(card => ({...card, endReason: 'evacuated'})),
  );
  await page.goto(path);
  await sees(page, 'You are no longer in this queue');
});

test('a scan that is invalid for a new reason is still Invalid', async () => {
  const page = await show.phone('/scan', {as: await show.staff({gate: true})});
  await rewrite(page, '**/api/scans', scan => ({...scan, reason: 'wrong_day'}));
  await typeCode(page, 'NOTHING');
  await sees(page, 'Invalid');
});

test('a refusal for a new reason says so, and offers no retry', async () => {
  const page = await show.phone(`/circle/${show.circleAt('A-01').id}`, {
    as: await show.attendee(),
  });
  await page.route('**/api/booths/*/queue-cards', route =>
    route.fulfill({
      status: 409,
      headers: {'x-server-time': String(Date.now())},
      json: {reason: 'ticket_needed', params: {}},
    }),
  );
  await tap(page, 'Get Queue Card');
  await sees(page, 'That was not accepted. Update the app to see why.');
  expect(await control(page, 'Try again').count()).toBe(0);
});
