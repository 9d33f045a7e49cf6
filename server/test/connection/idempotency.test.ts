import {describe, expect, test} from 'vitest';
import {atOnce} from '../support/crowd';
import {engines} from '../support/engines';
import {openLine} from '../support/line';
import {useVenue} from '../support/venue';

describe.each(engines)('on $engine', ({newDatabase}) => {
  const venue = useVenue(newDatabase);

  test('a retried join returns the first card, even after a restart, and a second tap is refused', async () => {
    const id = await venue.booth();
    const guest = await venue.attendee();
    const card = await guest.joinQueue({id, key: 'first tap'});
    await venue.restart();
    expect(await guest.joinQueue({id, key: 'first tap'})).toEqual(card);
    expect(await guest.joinQueue({id, key: 'second tap'})).toMatchObject({
      reason: 'already_in_queue',
    });
  });

  test('retries that overtake the first try all get its answer', async () => {
    const {id, staff} = await openLine(venue, 1);
    const guest = await venue.attendee();
    const cards = await atOnce(10, () => guest.joinQueue({id, key: 'tap'}));
    expect(cards).toMatchObject(Array(10).fill({id: cards[0].id, number: 2}));
    const states = await atOnce(10, () =>
      staff.callNext({id, key: 'tap', body: {expectedNowServing: 0}}),
    );
    expect(states).toMatchObject(Array(10).fill({nowServing: 1}));
  });

  test('a retried refusal is still that refusal', async () => {
    const line = await openLine(venue, 0);
    const next = () =>
      line.staff.callNext({
        id: line.id,
        key: 'tap',
        body: {expectedNowServing: 0},
      });
    expect(await next()).toMatchObject({reason: 'queue_empty'});
    await line.newcomer();
    expect(await next()).toMatchObject({reason: 'queue_empty'});
  });

  test('a key serves one action of one user', async () => {
    const id = await venue.booth();
    const [first, second] = await venue.attendees(2);
    await first.joinQueue({id, key: '1'});
    expect(await second.joinQueue({id, key: '1'})).toMatchObject({
      userId: second.id,
      number: 2,
    });
    expect(
      await first.joinQueue({id: await venue.booth(), key: '1'}),
    ).toMatchObject({status: 422, reason: 'idempotency_key_reused'});
  });
});
