import {MINUTE_MS, toIso} from '@companion/core';
import {describe, expect, test} from 'vitest';
import {tally} from './support/crowd';
import {engines} from './support/engines';
import {useVenue} from './support/venue';

const bid = (guest, id, amount) => guest.placeBid({id, body: {amount}});

describe.each(engines)('on $engine', ({newDatabase}) => {
  const venue = useVenue(newDatabase);

  test('a bid must reach the start price, and then the increment', async () => {
    const [{id}, guest] = [await venue.lot(), await venue.attendee()];
    expect(await bid(guest, id, '999.99')).toMatchObject({
      reason: 'bid_too_low',
      params: {minimum: '1000'},
    });
    expect(await bid(guest, id, '1000')).toMatchObject({
      currentBid: '1000',
      leaderUserId: guest.id,
    });
    expect(await bid(guest, id, '1050')).toMatchObject({
      reason: 'bid_too_low',
      params: {minimum: '1100'},
    });
  });

  test('money is exact', async () => {
    const [{id}, guest] = [
      await venue.lot({startPrice: '0.1', increment: '0.2'}),
      await venue.attendee(),
    ];
    await bid(guest, id, '0.1');
    expect(await bid(guest, id, '0.3')).toMatchObject({currentBid: '0.3'});
  });

  test('a bid in the last minute adds 60 seconds to the end, not to now', async () => {
    const end = venue.time + MINUTE_MS + 1;
    const [{id}, guest] = [
      await venue.lot({plannedEndsAt: end}),
      await venue.attendee(),
    ];
    expect(await bid(guest, id, '1000')).toMatchObject({endsAt: toIso(end)});
    venue.time = end - 40_000;
    expect(await bid(guest, id, '1100')).toMatchObject({
      endsAt: toIso(end + MINUTE_MS),
    });
    venue.time = end + MINUTE_MS;
    expect(await bid(guest, id, '1200')).toMatchObject({
      reason: 'lot_not_live',
    });
  });

  test('a lot opens on time while the server is down, and phones hear its bids and its close', async () => {
    const {id} = await venue.lot({
      startsAt: venue.time + MINUTE_MS,
      plannedEndsAt: venue.time + 5 * MINUTE_MS,
    });
    const guest = await venue.attendee();
    expect(await bid(guest, id, '1000')).toMatchObject({
      reason: 'lot_not_live',
    });

    await venue.restart(MINUTE_MS);
    const phone = await venue.visitor().listen();
    const latest = () =>
      phone.heard('lot:update').findLast(update => update.lotId === id);
    await bid(guest, id, '1000');
    await expect
      .poll(latest)
      .toMatchObject({status: 'live', currentBid: '1000', bid: {alias: 1}});
    venue.time += 4 * MINUTE_MS;
    await expect
      .poll(latest)
      .toMatchObject({status: 'closed', leaderUserId: guest.id});
  });

  test("the history shows each lot's own aliases, and only the outbid leader is told", async () => {
    const [{id}, other] = [await venue.lot(), await venue.lot()];
    const [fox, wolf] = await venue.attendees(2);
    await bid(fox, id, '1000');
    await bid(wolf, id, '1100');
    await bid(wolf, id, '1200');

    const {bids} = await venue.visitor().lot({id});
    expect(bids.map(({alias, amount}) => [alias, amount])).toEqual([
      [2, '1200'],
      [2, '1100'],
      [1, '1000'],
    ]);
    expect(await bid(wolf, other.id, '1000')).toMatchObject({
      bids: [{alias: 1}],
    });
    expect(await fox.inbox()).toMatchObject([
      {
        category: 'activity',
        kind: 'outbid',
        targetId: id,
        body: {en: '“Moon Fox” is now at 1,100 THB.'},
      },
    ]);
    expect(await wolf.inbox()).toEqual([]);
  });

  test('equal simultaneous bids give one leader', async () => {
    const [{id}, guests] = [await venue.lot(), await venue.attendees(20)];
    const replies = await Promise.all(
      guests.map(guest => bid(guest, id, '1500')),
    );
    expect(tally(replies)).toEqual({ok: 1, bid_too_low: 19});
    expect(await venue.visitor().lot({id})).toMatchObject({
      leaderUserId: guests[replies.findIndex(reply => !reply.reason)].id,
      bids: [{amount: '1500'}],
    });
  });
});
