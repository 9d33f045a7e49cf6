import {eventTime, HOUR_MS, MINUTE_MS} from '@companion/core';
import {afterEach, expect, test} from 'vitest';
import {idFor} from '../server/src/import/ids';
import {control, sees, signInAs, tap, text} from './support/user';
import {useShow} from './support/useShow';

const show = useShow();
afterEach(() => {
  show.clock.aheadMs = 0;
});

const LEADING = 'You are the highest bidder';
const WON = 'You won. Pay at the event desk.';

const field = page => page.getByRole('textbox', {name: 'Your bid (THB)'});
const amountsOn = async id =>
  (await show.visitor().lot({id})).bids.map(({amount}) => amount);
const setServerClock = at => (show.clock.aheadMs = at - Date.now());

async function bid(page, typed) {
  await field(page).fill(typed);
  await tap(page, 'Bid');
}

async function history(page) {
  const rows = await page.getByRole('listitem').allInnerTexts();
  return rows.map(row => row.replace(/ · .*\n/, ': '));
}

async function secondsLeft(page) {
  const shown = await page.getByRole('timer').innerText();
  return shown.split(':').reduce((total, part) => total * 60 + Number(part), 0);
}

async function openLot(details) {
  const lot = await show.lot(details);
  const user = await show.attendee();
  const page = await show.phone(`/lot/${lot.id}`, {as: user});
  await sees(page, 'No bids');
  return {...lot, user, page};
}

test('acceptance check 10: at 1,000 with an increment of 100, a bid of 1,050 gets Minimum 1,100', async () => {
  const id = idFor('lots', 'lot1');
  const [user, rival] = await show.attendees(2);
  const {endsAt} = await rival.placeBid({id, body: {amount: '1000'}});
  const page = await show.phone('/', {as: user});
  await tap(page, 'Auction');
  await control(
    page,
    /^Upcoming .* The Way Home .* Starting price 1,500 THB/,
  ).waitFor();
  await tap(
    page,
    new RegExp(
      `^Live Ends .*${eventTime(endsAt)} Moonlit Fox .* Current bid 1,000 THB`,
    ),
  );

  await bid(page, '1,050');
  await sees(page, 'Minimum 1,100');
  expect(await field(page).inputValue()).toBe('1,050');
  expect(await amountsOn(id)).toEqual(['1000']);

  await bid(page, '1,100');
  await sees(page, LEADING);
  expect(await history(page)).toEqual([
    'Bidder 2: 1,100 THB',
    'Bidder 1: 1,000 THB',
  ]);
});

test("acceptance check 11: a bid 40 seconds before the end, by the server's clock, moves it 60 seconds later", async () => {
  const end = Date.now() + 20 * MINUTE_MS;
  const {id, page} = await openLot({plannedEndsAt: end});
  await page.route('**/bids', route => {
    setServerClock(end - 40_000);
    return route.continue();
  });
  await bid(page, '1000');
  await sees(page, LEADING);

  expect(Date.parse((await show.visitor().lot({id})).endsAt)).toBe(
    end + MINUTE_MS,
  );
  await sees(page, new RegExp(`^Ends .*${eventTime(end + MINUTE_MS)}$`));
  const left = await secondsLeft(page);
  expect(left).toBeGreaterThan(40);
  expect(left).toBeLessThan(120);
  await expect.poll(() => secondsLeft(page)).toBeLessThan(left);
});

test('a bid that is beaten on its way gets the new minimum', async () => {
  const {id, page} = await openLot();
  const rival = await show.attendee();
  await page.route('**/bids', async route => {
    await rival.placeBid({id, body: {amount: '1000'}});
    await route.continue();
  });
  await bid(page, '1050');
  await sees(page, 'Minimum 1,100');
  expect(await amountsOn(id)).toEqual(['1000']);
});

test('Thai and full-width digits are read, a doubtful amount is not, and a huge one is confirmed', async () => {
  const {id, page} = await openLot();
  await bid(page, '๑,๐๐๐');
  await sees(page, '1,100 THB');
  await bid(page, '１１００．５０');
  await sees(page, '1,200.50 THB');
  await bid(page, '13,00');
  await sees(page, 'Enter an amount such as 1,200.50');

  await bid(page, '13000');
  await sees(page, 'Bid 13,000 THB?');
  await tap(page, 'Cancel');
  expect(await amountsOn(id)).toEqual(['1100.5', '1000']);
  await tap(page, 'Bid');
  await page.getByRole('dialog').getByRole('button', {name: 'Bid'}).tap();
  await sees(page, '13,100 THB');
});

test("a bid without a connection says You're offline, and a retry counts once", async () => {
  const {id, page} = await openLot();
  await page.context().setOffline(true);
  await bid(page, '1000');
  await sees(page, "You're offline");
  expect(await amountsOn(id)).toEqual([]);

  await page.context().setOffline(false);
  await page.route(
    '**/bids',
    route => route.fetch().then(() => route.abort()),
    {times: 1},
  );
  await tap(page, 'Try again');
  await sees(page, LEADING);
  await sees(page, "You're offline");
  await tap(page, 'Try again');
  await sees(page, 'Bid placed');
  expect(await amountsOn(id)).toEqual(['1000']);
});

test('a visitor signs in, and the bid carries on', async () => {
  const {id} = await show.lot();
  const page = await show.phone(`/lot/${id}`);
  await bid(page, '1000');
  await signInAs(page, 'Demo attendee');
  await sees(page, LEADING);
  expect(await amountsOn(id)).toEqual(['1000']);
});

test("a lot opens and closes by the server's clock, and its winner is sent to the desk", async () => {
  const startsAt = Date.now() + 10 * MINUTE_MS;
  const {page, plannedEndsAt} = await openLot({
    startsAt,
    plannedEndsAt: startsAt + 10 * MINUTE_MS,
  });
  await sees(page, 'Upcoming');
  expect(await field(page).count()).toBe(0);

  setServerClock(startsAt);
  await page.reload();
  await bid(page, '1000');
  await sees(page, LEADING);
  setServerClock(plannedEndsAt);
  await sees(page, WON);
  await sees(page, 'Closed');
  expect(await field(page).count()).toBe(0);
});

test('a leader who is offline as time runs out is not told that they won', async () => {
  const {id, page} = await openLot();
  await bid(page, '1000');
  await sees(page, LEADING);
  await page.context().setOffline(true);
  await sees(page, /^You're offline/);
  await (await show.attendee()).placeBid({id, body: {amount: '1100'}});

  await page.clock.setSystemTime(Date.now() + 2 * HOUR_MS);
  await sees(page, 'Closed');
  expect(await text(page, WON).count()).toBe(0);
});

test('being outbid on the lot in view is told briefly, and counts as read', async () => {
  const {id, user, page} = await openLot();
  await user.placeBid({id, body: {amount: '1000'}});
  await sees(page, LEADING);
  await (await show.attendee()).placeBid({id, body: {amount: '1100'}});
  await sees(page, 'You have been outbid');
  expect(await control(page, 'Open').count()).toBe(0);
  await expect
    .poll(async () => (await user.inbox()).find(item => item.targetId === id))
    .toMatchObject({readAt: expect.any(String)});
});
