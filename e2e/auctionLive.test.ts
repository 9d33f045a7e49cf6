import {expect, test} from 'vitest';
import {moveApp} from './support/alerts';
import {sees, text} from './support/user';
import {useShow} from './support/useShow';

const show = useShow();

/** A visitor on a new lot, caught up, whose socket loses the messages that hold `lost`. */
async function watchLot(lost = 'nothing is lost') {
  const {id} = await show.lot();
  const bidder = await show.attendee();
  const page = await show.phone(null);
  let [connected, caughtUp] = [false, false];
  const underWay = new Set();
  page
    .on('request', request => {
      underWay.add(request);
      // News is among the last calls of a catch-up.
      caughtUp ||= connected && request.url().endsWith('/api/news');
    })
    .on('requestfinished', request => underWay.delete(request))
    .on('requestfailed', request => underWay.delete(request));
  await page.routeWebSocket(/socket\.io/, phone =>
    phone.connectToServer().onMessage(message => {
      connected ||= message.startsWith('40');
      if (!message.includes(lost)) {
        phone.send(message);
      }
    }),
  );
  await page.goto(`/lot/${id}`);
  await sees(page, 'No bids');
  await expect.poll(() => caughtUp && underWay.size === 0).toBe(true);
  return {id, page, bid: amount => bidder.placeBid({id, body: {amount}})};
}

const bidsShown = page => page.getByRole('listitem').count();

test("other people's bids arrive by socket alone", async () => {
  const {page, bid} = await watchLot();
  await page.route(/api\/lots/, route => route.abort());
  await bid('1000');
  await bid('1500');
  await sees(page, '1,600 THB');
  expect(await bidsShown(page)).toBe(2);
});

test('a bid that the socket skipped is fetched into the history', async () => {
  const {page, bid} = await watchLot('"amount":"1000"');
  await bid('1000');
  await bid('1500');
  await expect.poll(() => bidsShown(page)).toBe(2);
});

test('a slow reply never turns a lot back', async () => {
  const {id, page, bid} = await watchLot();
  const held = [];
  await page.route(/api\/lots/, async route => {
    const response = await route.fetch();
    held.push(() => route.fulfill({response}));
  });
  // The new increment shows when the slow reply has been taken in.
  await show.server.backend.db
    .updateTable('lots')
    .set({increment: '250'})
    .where('id', '=', id)
    .execute();
  // Coming back to the app makes it catch up.
  await moveApp(page, 'visible');
  await expect.poll(() => held.length).toBe(2);

  await bid('1500');
  await sees(page, '1,600 THB');
  await Promise.all(held.map(release => release()));
  await sees(page, '1,750 THB');
  expect(await text(page, 'Starting price').count()).toBe(0);
  expect(await bidsShown(page)).toBe(1);
});
