import {randomUUID} from 'node:crypto';
import {CALL_WINDOW_MS} from '@companion/core';
import {describe, expect, test} from 'vitest';
import {engines} from '../support/engines';
import {openLine} from '../support/line';
import {useVenue} from '../support/venue';

describe.each(engines)('on $engine', ({newDatabase}) => {
  const venue = useVenue(newDatabase);

  test('a second card at a booth is refused as such, even at the limit of three', async () => {
    const line = await openLine(venue, 1);
    const guest = line.holders[1];
    await guest.joinQueue({id: await venue.booth()});
    await guest.joinQueue({id: await venue.booth()});

    expect(await guest.joinQueue({id: line.id})).toEqual({
      status: 409,
      reason: 'already_in_queue',
      params: {cardId: line.cards[1].id},
    });
    expect(await guest.joinQueue({id: await venue.booth()})).toEqual({
      status: 409,
      reason: 'too_many_cards',
      params: {max: 3},
    });
  });

  test('a called card still counts, and a cancelled, served or lapsed one does not', async () => {
    const line = await openLine(venue, 3);
    const rejoin = number => line.holders[number].joinQueue({id: line.id});
    await line.next(2);
    expect(await rejoin(1)).toMatchObject({reason: 'already_in_queue'});

    await line.cancel(3);
    await line.scan(2);
    venue.time += CALL_WINDOW_MS;
    expect(await rejoin(3)).toMatchObject({number: 4});
    expect(await rejoin(2)).toMatchObject({number: 5});
    expect(await rejoin(1)).toMatchObject({number: 6});
  });

  test('a card within three of the served number starts as near, with its one alert', async () => {
    const line = await openLine(venue, 4);
    expect(line.cards.slice(1).map(card => card.status)).toEqual([
      'near',
      'near',
      'near',
      'waiting',
    ]);
    await line.next(2);
    expect(await line.alerts(3)).toEqual(['near']);
  });

  test('card 20, serving 10, with 11 to 18 cancelled, has one person ahead', async () => {
    const line = await openLine(venue, 20);
    await line.next(10);
    await line.cancel(11, 12, 13, 14, 15, 16, 17, 18);
    expect(await line.card(20)).toMatchObject({
      status: 'waiting',
      peopleAhead: 1,
    });
    expect(await line.card(19)).toMatchObject({peopleAhead: 0});
  });

  test('only a waiting or near card can be cancelled', async () => {
    const line = await openLine(venue, 6);
    await line.next(2);
    await line.scan(1);
    expect(await line.cancel(1, 2, 3, 6)).toMatchObject([
      {reason: 'cannot_cancel'},
      {reason: 'cannot_cancel'},
      {status: 'cancelled', endReason: null},
      {status: 'cancelled', endReason: null},
    ]);
    expect(await line.cancel(3)).toMatchObject([{reason: 'cannot_cancel'}]);
  });

  test('closing stops joins, and the queue drains', async () => {
    const line = await openLine(venue, 1);
    await line.configure({open: false});
    expect(await line.newcomer()).toMatchObject({
      status: 409,
      reason: 'queue_closed',
    });
    await line.next();
    expect(await line.scan(1)).toMatchObject({result: 'valid'});

    await line.configure({open: true});
    expect(await line.newcomer()).toMatchObject({number: 2});
  });

  test('past the last number the queue is full, until staff lift it', async () => {
    const line = await openLine(venue, 1);
    await line.configure({lastNumber: 2});
    expect(await line.newcomer()).toMatchObject({number: 2});
    await line.configure({open: true});
    expect(await line.newcomer()).toMatchObject({
      status: 409,
      reason: 'queue_full',
    });

    await line.configure({lastNumber: null});
    expect(await line.newcomer()).toMatchObject({number: 3});
  });

  test('a booth that runs no queue is closed, and an unknown one is not found', async () => {
    const id = await venue.booth();
    await venue.db
      .updateTable('booths')
      .set({queueEnabled: 0})
      .where('id', '=', id)
      .execute();
    const guest = await venue.attendee();
    expect(await guest.joinQueue({id})).toMatchObject({reason: 'queue_closed'});
    expect(await guest.joinQueue({id: randomUUID()})).toMatchObject({
      status: 404,
    });
  });
});
