import {countBy, range} from 'lodash-es';
import {describe, expect, test} from 'vitest';
import {transact} from '../../src/db/transact';
import {answerOnce} from '../../src/http/answerOnce';
import {joinQueues} from '../../src/queue/join';
import {atOnce, tally} from '../support/crowd';
import {engines} from '../support/engines';
import {openLine} from '../support/line';
import {useVenue} from '../support/venue';

describe.each(engines)('on $engine', ({engine, newDatabase}) => {
  const venue = useVenue(newDatabase);

  test('two consoles showing 16 both press Next: 17', async () => {
    const {id, staff, next, console: read} = await openLine(venue, 18);
    const consoles = [staff, await venue.staff({boothIds: [id]})];
    await next(16);
    const replies = await atOnce(2, index =>
      consoles[index].callNext({id, body: {expectedNowServing: 16}}),
    );
    expect(tally(replies)).toEqual({ok: 1, queue_moved: 1});
    expect(await read()).toMatchObject({nowServing: 17});
  });

  test.each([
    {booths: 1, cards: 1},
    {booths: 5, cards: 3},
  ])(
    '20 joins at once by one user to $booths booths give $cards cards',
    async ({booths, cards}) => {
      const ids = await atOnce(booths, () => venue.booth());
      const guest = await venue.attendee();
      const replies = await atOnce(20, index =>
        guest.joinQueue({id: ids[index % booths], key: `tap ${index}`}),
      );
      expect(tally(replies).ok).toBe(cards);
      expect(await guest.myCards()).toHaveLength(cards);
    },
  );

  test('100 users who join at once get the numbers 1 to 100', async () => {
    const id = await venue.booth();
    const guests = await venue.attendees(100);
    const cards = await Promise.all(guests.map(guest => guest.joinQueue({id})));
    expect(cards.map(card => card.userId)).toEqual(
      guests.map(guest => guest.id),
    );
    expect(cards.map(card => card.number).sort((a, b) => a - b)).toEqual(
      range(1, 101),
    );
  });

  test('a card that is cancelled as it is called ends up as one or the other', async () => {
    const line = await openLine(venue, 10);
    for (const number of range(1, 11)) {
      const [[cancel], state] = await Promise.all([
        line.cancel(number),
        line.staff.callNext({
          id: line.id,
          body: {expectedNowServing: number - 1},
        }),
      ]);
      const called = state.called.some(card => card.number === number);
      expect(cancel.reason).toBe(called ? 'cannot_cancel' : undefined);
      expect(await line.card(number)).toMatchObject({
        status: called ? 'called' : 'cancelled',
        queue: {gaps: []},
      });
    }
  });

  test('of ten staff who scan one card at once, one serves it', async () => {
    const line = await openLine(venue, 1);
    const staff = await atOnce(10, () => venue.staff({boothIds: [line.id]}));
    await line.next();
    const outcomes = await Promise.all(
      staff.map(one => one.scan({body: {code: line.cards[1].code}})),
    );
    expect(countBy(outcomes, 'result')).toEqual({valid: 1, already_used: 9});
  });

  test('nobody who joins as the queue ends is left waiting', async () => {
    const {id, staff} = await openLine(venue, 0);
    const guests = await venue.attendees(20);
    await atOnce(21, index =>
      index === 10
        ? staff.endQueue({id, body: {reason: 'sold_out'}})
        : guests[index % 20].joinQueue({id}),
    );
    const cards = (
      await Promise.all(guests.map(guest => guest.myCards()))
    ).flat();
    expect(cards.filter(card => card.endReason !== 'sold_out')).toEqual([]);
    expect(await staff.boothConsole({id})).toMatchObject({
      nowServing: cards.length,
      lastIssued: cards.length,
    });
  });

  // SQLite runs one transaction at a time, so only PostgreSQL can show the race.
  test.runIf(engine === 'PostgreSQL')(
    "the limit of three breaks without the lock on the user's row, and holds with it",
    async () => {
      const {backend} = venue.server;
      const ids = await atOnce(5, () => venue.booth());
      const blocked = () =>
        venue.db
          .selectFrom('pg_stat_activity')
          .select('pid')
          .where('wait_event_type', '=', 'Lock')
          .where('datname', '=', eb => eb.fn('current_database'))
          .execute();

      /** Five transactions, as five servers would run them, all under way before any can commit. */
      async function cardsAfter(join) {
        const guest = await venue.attendee();
        const holdUp = await venue.db.startTransaction().execute();
        await holdUp
          .selectFrom('queues')
          .select('boothId')
          .where('boothId', 'in', ids)
          .forUpdate()
          .execute();
        const joins = ids.map(boothId =>
          transact(backend, work =>
            join(work, guest, () =>
              joinQueues(work, [{userId: guest.id, boothId}]),
            ),
          ),
        );
        await expect.poll(blocked).toHaveLength(5);
        await holdUp.commit().execute();
        await Promise.all(joins);
        return guest.myCards();
      }

      expect(
        await cardsAfter((_work, _guest, decide) => decide()),
      ).toHaveLength(5);
      expect(
        await cardsAfter((work, {subject}, decide) =>
          answerOnce(work, [{subject}], decide),
        ),
      ).toHaveLength(3);
    },
  );
});
