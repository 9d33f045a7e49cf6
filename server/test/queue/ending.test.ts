import {DAY_MS, HOUR_MS, queueDayStart} from '@companion/core';
import {describe, expect, test} from 'vitest';
import {engines} from '../support/engines';
import {openLine} from '../support/line';
import {useVenue} from '../support/venue';

describe.each(engines)('on $engine', ({newDatabase}) => {
  const venue = useVenue(newDatabase);

  test('End Queue closes it, cancels those in line and tells them why; numbers are not reused', async () => {
    const line = await openLine(venue, 6);
    await line.next();
    await line.cancel(5);
    expect(
      await line.staff.endQueue({id: line.id, body: {reason: 'sold_out'}}),
    ).toMatchObject({queueOpen: false, nowServing: 6, lastIssued: 6, gaps: []});

    expect(await Promise.all([1, 2, 5, 6].map(line.card))).toMatchObject([
      {status: 'called'},
      {status: 'cancelled', endReason: 'sold_out'},
      {status: 'cancelled', endReason: null},
      {status: 'cancelled', endReason: 'sold_out'},
    ]);
    expect(await line.holders[6].inbox()).toMatchObject([
      {kind: 'queue_ended', body: {en: expect.stringContaining('sold out')}},
    ]);
    expect(await line.alerts(5)).toEqual([]);

    await line.configure({open: true});
    expect(await line.newcomer()).toMatchObject({number: 7, peopleAhead: 0});
  });

  test('cards outlast midnight, and those left from an earlier day end the same way', async () => {
    const line = await openLine(venue, 4);
    await venue.restart(queueDayStart(venue.time) + 21 * HOUR_MS - venue.time);
    expect(await line.card(4)).toMatchObject({status: 'waiting'});

    await venue.restart(9 * HOUR_MS);
    expect(await line.card(4)).toMatchObject({
      status: 'cancelled',
      endReason: 'day_ended',
      queue: {queueOpen: false, nowServing: 4},
    });
    expect(await line.alerts(4)).toEqual(['queue_ended']);
  });

  test("the morning's first Next calls nobody from yesterday, and they are told once", async () => {
    const line = await openLine(venue, 1);
    const phone = await line.holders[1].listen();
    venue.time += DAY_MS;
    expect(
      await line.staff.callNext({id: line.id, body: {expectedNowServing: 0}}),
    ).toMatchObject({reason: 'queue_moved'});

    await line.configure({open: true});
    await expect
      .poll(() => phone.queue(line.id))
      .toMatchObject({queueOpen: true, nowServing: 1});
    const [stored] = await line.holders[1].inbox();
    expect(stored.kind).toBe('queue_ended');
    expect(phone.heard('notification:new')).toEqual([stored]);
  });
});
