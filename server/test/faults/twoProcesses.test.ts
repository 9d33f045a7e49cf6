import {CALL_WINDOW_MS} from '@companion/core';
import {range} from 'lodash-es';
import {describe, expect, inject, test} from 'vitest';
import {transact} from '../../src/db/transact';
import {announce} from '../../src/notifications/announcements';
import {atOnce, tally} from '../support/crowd';
import {openLine} from '../support/line';
import {createDatabase} from '../support/postgres';
import {useSite} from '../support/site';

describe.runIf(inject('postgresUrl'))('two processes on one PostgreSQL', () => {
  const site = useSite(() => createDatabase(inject('postgresUrl')));
  /** The fixtures call the second. */
  const servePair = async () => [await site.serve(), await site.serve()];

  test('can start together on an empty database', async () => {
    const DATABASE_URL = await createDatabase(inject('postgresUrl'));
    const pair = await atOnce(2, () => site.serve({DATABASE_URL}));
    expect(await atOnce(2, index => pair[index].as({}).health())).toEqual([
      {ok: true},
      {ok: true},
    ]);
  });

  test('keep the limits, the numbers and the idempotency keys between them', async () => {
    const pair = await servePair();
    const ids = await atOnce(5, () => site.booth());
    const guests = await site.attendees(20);
    const replies = await Promise.all(
      guests.map(guest =>
        atOnce(10, index =>
          pair[index % 2].as(guest).joinQueue({id: ids[index % 5]}),
        ),
      ),
    );
    const cards = replies.map(own => own.filter(reply => !reply.reason));
    expect(
      cards.map(own => [
        own.length,
        new Set(own.map(card => card.boothId)).size,
      ]),
    ).toEqual(Array(20).fill([3, 3]));
    for (const id of ids) {
      const numbers = cards
        .flat()
        .filter(card => card.boothId === id)
        .map(card => card.number);
      expect(numbers.sort((a, b) => a - b)).toEqual(
        range(1, numbers.length + 1),
      );
    }

    const {id, staff} = await openLine(site, 2);
    const consoles = [staff, await site.staff({boothIds: [id]})];
    const nexts = await atOnce(2, index =>
      pair[index]
        .as(consoles[index])
        .callNext({id, body: {expectedNowServing: 0}}),
    );
    expect(tally(nexts)).toEqual({ok: 1, queue_moved: 1});
    expect(
      await atOnce(2, index =>
        pair[index].as(staff).joinQueue({id, key: 'tap'}),
      ),
    ).toMatchObject([{number: 3}, {number: 3}]);
  });

  test("reach each other's sockets, with small and large transactions and with a deletion", async () => {
    const [far] = await servePair();
    const line = await openLine(site, 20);
    const [first, last] = await Promise.all(
      [1, 20].map(number => far.as(line.holders[number]).listen()),
    );
    await line.next();
    await expect
      .poll(() => first.heard('notification:new').at(-1))
      .toMatchObject({kind: 'called'});
    await expect.poll(() => last.queue(line.id)).toMatchObject({nowServing: 1});

    await line.staff.endQueue({id: line.id, body: {reason: 'sold_out'}});
    await expect
      .poll(() => last.heard('notification:new'))
      .toEqual(await line.holders[20].inbox());
    await line.holders[20].deleteMe();
    await expect.poll(() => last.socket.connected).toBe(false);
  });

  test('do timed work once', async () => {
    const pair = await servePair();
    const [lapsing, leftOver] = [
      await openLine(site, 1),
      await openLine(site, 3),
    ];
    const guest = lapsing.holders[1];
    await guest.joinQueue({id: leftOver.id});
    const {version} = await lapsing.next();
    const phones = await Promise.all(
      pair.map(server => server.as(guest).listen()),
    );

    const lot = await site.lot();
    await transact(site.backend, async work => {
      await work.db
        .updateTable('queueCards')
        .set({calledAt: Date.now() - CALL_WINDOW_MS})
        .where('boothId', '=', lapsing.id)
        .execute();
      await work.db
        .updateTable('queues')
        .set({lastJoinAt: 0})
        .where('boothId', '=', leftOver.id)
        .execute();
      await announce(work, {category: 'news', title: {en: 'Parade'}, body: {}});
    });
    const TIMED = ['announcement', 'live', 'noshow', 'queue_ended'];
    const heard = () =>
      phones.map(({events}) =>
        events
          .map(({payload}) => payload.kind ?? payload.status)
          .filter(what => TIMED.includes(what))
          .sort(),
      );
    await expect.poll(heard).toEqual([TIMED, TIMED]);

    // Stopping waits for any sweep that is still running.
    await Promise.all(pair.map(server => server.stop()));
    expect(heard()).toEqual([TIMED, TIMED]);
    const versionOf = (table, column, id) =>
      site.db
        .selectFrom(table)
        .select('version')
        .where(column, '=', id)
        .executeTakeFirst();
    expect(await versionOf('queues', 'boothId', lapsing.id)).toEqual({
      version: version + 1,
    });
    expect(await versionOf('lots', 'id', lot.id)).toEqual({version: 1});
  });

  test('when one dies, its phones catch up and carry on at the other', async () => {
    const [dying, surviving] = await servePair();
    const line = await openLine(site, 4);
    const before = await dying.as(line.holders[4]).listen();
    await dying.stop('SIGKILL');
    await expect.poll(() => before.socket.connected).toBe(false);
    await line.next();

    const after = await surviving.as(line.holders[4]).listen();
    expect(await line.card(4)).toMatchObject({status: 'near'});
    expect(await line.alerts(4)).toEqual(['near']);
    await line.next(3);
    await expect
      .poll(() => after.heard('notification:new'))
      .toMatchObject([{kind: 'called'}]);
  });
});
