import {once} from 'node:events';
import {HOUR_MS} from '@companion/core';
import {describe, expect, onTestFinished, test, vi} from 'vitest';
import {transact} from '../../src/db/transact';
import {advance} from '../../src/queue/calling';
import {lockQueue} from '../../src/queue/lock';
import {joinQueues} from '../../src/queue/join';
import {createClient} from '../support/client';
import {atOnce} from '../support/crowd';
import {engines} from '../support/engines';
import {openLine} from '../support/line';
import {useVenue} from '../support/venue';

describe.each(engines)('on $engine', ({newDatabase}) => {
  const venue = useVenue(newDatabase);

  test('everyone hears the served number; only the holder hears of the card, and first', async () => {
    const line = await openLine(venue, 2);
    const phones = await Promise.all(
      [line.holders[1], line.holders[2], venue.visitor()].map(client =>
        client.listen(),
      ),
    );
    await line.next();
    await expect
      .poll(() => phones.map(phone => phone.queue(line.id)?.nowServing))
      .toEqual([1, 1, 1]);

    const sinceNext = ({events}) =>
      events
        .filter(
          ({name, payload}) =>
            !name.startsWith('queue') || payload.nowServing === 1,
        )
        .map(event => event.name);
    expect(phones.map(sinceNext)).toEqual([
      ['card:update', 'notification:new', 'queue:update'],
      ['queue:update'],
      ['queue:update'],
    ]);
  });

  test('a transaction that fails stores no alert and sends nothing', async () => {
    const line = await openLine(venue, 1);
    const phone = await line.holders[1].listen();
    await expect(
      transact(venue.server.backend, async work => {
        await advance(work, await lockQueue(work, line.id), 0);
        throw new Error('The disk failed');
      }),
    ).rejects.toThrow('The disk failed');

    await line.cancel(1);
    await expect
      .poll(() => phone.heard('card:update'))
      .toMatchObject([{status: 'cancelled'}]);
    expect(phone.heard('notification:new')).toEqual([]);
    expect(await line.alerts(1)).toEqual(['near']);
  });

  test('versions rise with every change, so a phone that catches up can tell which copy is newer', async () => {
    const line = await openLine(venue, 1);
    await line.next();
    const called = await line.card(1);
    await line.scan(1);
    for (const [older, newer] of [
      [line.cards[1], called],
      [called, await line.card(1)],
    ]) {
      expect(newer.version).toBeGreaterThan(older.version);
      expect(newer.queue.version).toBeGreaterThan(older.queue.version);
    }
  });

  test('joins at several booths reach the crowd together, as their latest states', async () => {
    const ids = await atOnce(3, () => venue.booth());
    const guests = await venue.attendees(4);
    const phone = await venue.visitor().listen();
    await transact(venue.server.backend, async work => {
      for (const guest of guests) {
        await joinQueues(
          work,
          ids.map(boothId => ({userId: guest.id, boothId})),
        );
      }
    });
    await expect
      .poll(() =>
        phone
          .heard('queues:update')
          .flat()
          .filter(queue => ids.includes(queue.boothId)),
      )
      .toMatchObject(Array(3).fill({lastIssued: 4}));
  });

  test('a socket is refused for a bad token or a missing account, with the reason', async () => {
    await expect(
      createClient(venue.server.url, 'nonsense').listen(),
    ).rejects.toMatchObject({data: {reason: 'unauthenticated'}});
    await expect((await venue.account()).listen()).rejects.toMatchObject({
      data: {reason: 'no_account'},
    });
  });
});

describe('a private channel', () => {
  const venue = useVenue();

  test('closes when its token has expired', async () => {
    const guest = await venue.attendee();
    const [phone, visitor] = await Promise.all([
      guest.listen(),
      venue.visitor().listen(),
    ]);
    vi.setSystemTime(Date.now() + 2 * HOUR_MS);
    onTestFinished(() => vi.useRealTimers());
    await once(phone.socket, 'disconnect');
    expect(visitor.socket.connected).toBe(true);
    expect(await guest.me()).toMatchObject({reason: 'unauthenticated'});
  });
});
