import {rallyCode} from '@companion/core';
import {mapValues} from 'lodash-es';
import {describe, expect, test} from 'vitest';
import {engines} from '../support/engines';
import {CONSENT} from '../support/fixtures';
import {openLine} from '../support/line';
import {useVenue} from '../support/venue';

describe.each(engines)('on $engine', ({newDatabase}) => {
  const venue = useVenue(newDatabase);

  /** Someone who has left a trace in every table that can hold one. */
  async function regular() {
    const person = await venue.staff({gate: true});
    const desk = await venue.staff({gate: true, prizes: true});
    const ticket = await venue.ticket({
      userId: person.id,
      subject: person.subject,
      email: person.email,
    });
    await desk.scan({body: {code: ticket.code}, key: 'ticket'});
    await person.scan({body: {code: (await venue.ticket()).code}});

    const [called, waiting] = [
      await openLine(venue, 0),
      await openLine(venue, 0),
    ];
    const card = await person.joinQueue({id: called.id, key: 'join'});
    await called.next();
    await desk.scan({body: {code: card.code}});
    await person.joinQueue({id: waiting.id});

    const {id: checkpointId, secret} = await venue.checkpoint();
    await person.collectStamp({
      body: {code: rallyCode({checkpointId, secret})},
    });
    const claim = await person.claimPrize({id: (await venue.prize()).id});
    await desk.scan({body: {code: claim.code}, key: 'prize'});
    const lot = await person.placeBid({
      id: (await venue.lot()).id,
      body: {amount: '1000'},
    });
    await person.addFavourite({id: (await venue.circle()).id});
    await person.registerDevice({
      body: {pushHandle: person.subject, platform: 'ios'},
    });
    await person.updateMe({body: {locale: 'th'}, key: 'profile'});
    return {person, ticket, card, claim, lot, called, waiting};
  }

  async function tablesHolding(texts) {
    const found = [];
    for (const {name} of await venue.db.introspection.getTables()) {
      const content = JSON.stringify(
        await venue.db.selectFrom(name).selectAll().execute(),
      );
      if (texts.some(text => content.includes(text))) {
        found.push(name);
      }
    }
    return found;
  }

  test("after a deletion, no table holds the person's subject, name, email, id or codes", async () => {
    const {person, ticket, card, claim} = await regular();
    const traces = [
      person.subject,
      person.name,
      person.email,
      person.id,
      card.code,
      claim.code,
    ];
    expect(await tablesHolding(traces)).toHaveLength(13);
    expect(await person.deleteMe()).toEqual({ok: true});
    expect(await tablesHolding(traces)).toEqual([]);
    expect(await tablesHolding([ticket.code])).toEqual(['tickets']);
  });

  test('a deletion frees their places, closes their sockets, and leaves bids and used tickets standing', async () => {
    const {person, ticket, lot, called, waiting} = await regular();
    const phone = await person.listen();
    await person.deleteMe();

    await expect.poll(() => phone.socket.connected).toBe(false);
    expect(await called.console()).toMatchObject({called: []});
    expect(await waiting.newcomer()).toMatchObject({number: 2, peopleAhead: 0});
    expect(await venue.visitor().lot({id: lot.id})).toMatchObject({
      currentBid: '1000',
      leaderUserId: null,
      bids: [{alias: 1}],
    });
    const gate = await venue.staff({gate: true});
    expect(await gate.scan({body: {code: ticket.code}})).toMatchObject({
      result: 'already_used',
    });
  });

  test('a token left on another phone brings nobody back, and signing in again gives an empty profile', async () => {
    const {person, called} = await regular();
    await person.deleteMe();
    expect(await person.joinQueue({id: called.id, key: 'join'})).toMatchObject({
      status: 401,
      reason: 'no_account',
    });

    const again = await person.signIn({body: CONSENT});
    expect(again.id).not.toBe(person.id);
    expect(again.role).toBe('attendee');
    expect(
      await Promise.all([
        person.myTickets(),
        person.myCards(),
        person.favourites(),
        person.inbox(),
        person.myRally(),
      ]),
    ).toEqual([[], [], [], [], {stamps: [], claims: []}]);
  });

  test('deletions that race joins, calls and bids leave no ghost in line', async () => {
    const line = await openLine(venue, 10);
    const [other, {id: lotId}] = [await openLine(venue, 0), await venue.lot()];
    const replies = await Promise.all([
      line.next(5),
      ...line.holders
        .slice(1)
        .flatMap((guest, index) => [
          guest.placeBid({id: lotId, body: {amount: `${index + 1}000`}}),
          guest.joinQueue({id: other.id}),
          guest.deleteMe(),
        ]),
    ]);
    expect(replies.filter(reply => reply.status >= 500)).toEqual([]);
    expect(await line.newcomer()).toMatchObject({number: 11, peopleAhead: 0});
    expect(await other.newcomer()).toMatchObject({peopleAhead: 0});
  });

  test('the export holds their rows from every table', async () => {
    const {person, ticket} = await regular();
    const {tables} = await person.exportMe();
    expect(mapValues(tables, 'length')).toEqual({
      users: 1,
      devices: 1,
      favourites: 1,
      grants: 1,
      tickets: 1,
      queueCards: 2,
      stamps: 1,
      claims: 1,
      bids: 1,
      notifications: 3,
      scansOfYourCodes: 3,
      scansByYou: 1,
    });
    expect(tables).toMatchObject({
      users: [{email: person.email}],
      tickets: [{code: ticket.code}],
    });
    expect(tables.scansByYou[0]).not.toHaveProperty('code');
  });
});
