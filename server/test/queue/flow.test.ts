import {describe, expect, test} from 'vitest';
import {engines} from '../support/engines';
import {openLine} from '../support/line';
import {useVenue} from '../support/venue';

describe.each(engines)('on $engine', ({newDatabase}) => {
  const venue = useVenue(newDatabase);

  test('a card goes from waiting to near, called and served, and its holder hears each step', async () => {
    const line = await openLine(venue, 4);
    const phone = await line.holders[4].listen();
    expect(line.cards[4]).toMatchObject({
      number: 4,
      status: 'waiting',
      peopleAhead: 3,
    });

    await line.next(4);
    expect(await line.scan(4)).toMatchObject({result: 'valid', number: 4});

    await expect
      .poll(() => phone.heard('card:update').map(card => card.status))
      .toEqual(['near', 'called', 'served']);
    expect(phone.heard('notification:new').map(item => item.kind)).toEqual([
      'near',
      'called',
    ]);
    expect(await line.alerts(4)).toEqual(['near', 'called']);
  });

  test('a retried join returns the first card, and a second tap is refused', async () => {
    const id = await venue.booth();
    const guest = await venue.attendee();
    const card = await guest.joinQueue({id, key: 'first tap'});
    expect(await guest.joinQueue({id, key: 'first tap'})).toEqual(card);
    expect(await guest.joinQueue({id, key: 'second tap'})).toEqual({
      status: 409,
      reason: 'already_in_queue',
      params: {cardId: card.id},
    });
  });
});
