import {
  CALL_WINDOW_MS,
  eventTime,
  LOCALES,
  MINUTE_MS,
  toIso,
} from '@companion/core';
import {describe, expect, test} from 'vitest';
import {transact} from '../../src/db/transact';
import {readCards} from '../../src/queue/cards';
import {scanCode} from '../../src/scans/scan';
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

  test('a cancelled card becomes neither near nor called', async () => {
    const line = await openLine(venue, 5);
    await line.cancel(5);
    await line.next(5);
    expect(await line.card(5)).toMatchObject({
      status: 'cancelled',
      calledAt: null,
    });
    expect(await line.alerts(5)).toEqual([]);
  });

  test("the call's alert gives the deadline in every language", async () => {
    const line = await openLine(venue, 1);
    await line.next();
    const [alert] = await line.holders[1].inbox();
    expect(alert).toMatchObject({
      kind: 'called',
      category: 'queue',
      targetId: line.cards[1].id,
    });
    for (const locale of LOCALES) {
      expect(alert.body[locale]).toContain(
        eventTime(venue.time + CALL_WINDOW_MS),
      );
    }
  });

  test('a card stays called for ten minutes while staff move on, and then its holder hears that it lapsed', async () => {
    const line = await openLine(venue, 3);
    const phone = await line.holders[1].listen();
    await line.next(3);
    const calledAt = toIso(venue.time);
    venue.time += CALL_WINDOW_MS - 1;
    expect(await line.card(1)).toMatchObject({status: 'called', calledAt});
    expect(await line.scan(2)).toMatchObject({result: 'valid'});

    venue.time += 1;
    await expect
      .poll(() => phone.heard('card:update').map(card => card.status))
      .toEqual(['called', 'noshow']);
    expect(await line.console()).toMatchObject({
      called: [],
      noShows: [{number: 3}, {number: 1}],
      servedCount: 1,
    });
  });

  test('a no-show follows from the stored time before any sweep has recorded it', async () => {
    const line = await openLine(venue, 1);
    await line.next();
    const later = {
      ...venue.server.backend,
      now: () => venue.time + CALL_WINDOW_MS,
    };
    expect(await readCards(later, line.holders[1].id)).toMatchObject([
      {status: 'noshow'},
    ]);
    expect(
      await transact(later, work =>
        scanCode(work, line.staff.id, line.cards[1].code),
      ),
    ).toMatchObject({result: 'invalid', reason: 'noshow'});
    expect(await line.card(1)).toMatchObject({status: 'called'});
  });

  test('a restart neither shortens nor lengthens a call', async () => {
    const line = await openLine(venue, 2);
    await line.next();
    venue.time += CALL_WINDOW_MS / 2;
    await line.next();
    await venue.restart(CALL_WINDOW_MS / 2);
    expect(await line.console()).toMatchObject({
      called: [{number: 2}],
      noShows: [{number: 1}],
    });
  });

  test('Next moves by one, only from the number shown, and never past the last issued', async () => {
    const {id, staff} = await openLine(venue, 1);
    const next = expectedNowServing =>
      staff.callNext({id, body: {expectedNowServing}});
    expect(await next(5)).toEqual({
      status: 409,
      reason: 'queue_moved',
      params: {nowServing: 0},
    });
    expect(await next(0)).toMatchObject({nowServing: 1});
    expect(await next(0)).toMatchObject({
      reason: 'queue_moved',
      params: {nowServing: 1},
    });
    expect(await next(1)).toMatchObject({reason: 'queue_empty'});
  });

  test('serving 4, with 5 to 7 cancelled, one tap calls 8, and none passes over it', async () => {
    const line = await openLine(venue, 12);
    await line.next(4);
    await line.cancel(5, 6, 7);
    const call = number =>
      line.staff.callNumber({
        id: line.id,
        body: {expectedNowServing: 4, number},
      });
    expect(await call(9)).toMatchObject({reason: 'queue_moved'});
    expect(await call(8)).toMatchObject({nowServing: 8, gaps: []});
    expect(await Promise.all([8, 11, 12].map(line.alerts))).toEqual([
      ['called'],
      ['near'],
      [],
    ]);
  });

  test('Skip marks the named card, and moves on only from the current one while a number remains', async () => {
    const line = await openLine(venue, 3);
    await line.next(2);
    expect(await line.skip(3)).toMatchObject({
      reason: 'card_not_called',
      params: {number: 3},
    });
    expect(await line.skip(1)).toMatchObject({
      nowServing: 2,
      called: [{number: 2}],
    });
    expect(await line.skip(2)).toMatchObject({
      nowServing: 3,
      called: [{number: 3}],
    });
    expect(await line.skip(2)).toMatchObject({reason: 'card_not_called'});
    expect(await line.skip(3)).toMatchObject({nowServing: 3, called: []});
    expect(await line.card(2)).toMatchObject({status: 'noshow'});
  });

  test('a scan serves a called card once, and leaves any other unchanged, with the reason', async () => {
    const line = await openLine(venue, 4);
    const elsewhere = await venue.staff({boothIds: [await venue.booth()]});
    await line.next();
    await line.skip(1);
    await line.cancel(4);

    expect(
      await elsewhere.scan({body: {code: line.cards[2].code}}),
    ).toMatchObject({result: 'wrong_booth', boothId: line.id});
    expect(await line.scan(2)).toMatchObject({result: 'valid'});
    expect(await Promise.all([1, 2, 3, 4].map(line.scan))).toMatchObject([
      {result: 'invalid', reason: 'noshow'},
      {result: 'already_used', usedAt: toIso(venue.time)},
      {result: 'invalid', reason: 'early'},
      {result: 'invalid', reason: 'cancelled'},
    ]);
    const cards = await Promise.all([1, 2, 3, 4].map(line.card));
    expect(cards.map(card => card.status)).toEqual([
      'noshow',
      'served',
      'near',
      'cancelled',
    ]);
  });

  test("someone who runs two booths cannot serve one's card at the other", async () => {
    const line = await openLine(venue, 1);
    const boothId = await venue.booth();
    const staff = await venue.staff({boothIds: [line.id, boothId]});
    await line.next();
    expect(
      await staff.scan({body: {code: line.cards[1].code, boothId}}),
    ).toMatchObject({result: 'wrong_booth'});
  });

  test("a card's code can be typed in lower case and without its dashes", async () => {
    const line = await openLine(venue, 1);
    await line.next();
    const code = line.cards[1].code
      .toLowerCase()
      .replace('-', ' ')
      .replaceAll('-', '');
    expect(await line.staff.scan({body: {code}})).toMatchObject({
      result: 'valid',
      number: 1,
    });
  });

  test('the console serves a called or no-show card by its number, and logs it as a scan', async () => {
    const line = await openLine(venue, 3);
    const serve = number =>
      line.staff.serveNumber({id: line.id, body: {number}});
    await line.next();
    await line.skip(1);
    expect(await serve(1)).toMatchObject({servedCount: 1, noShows: []});
    expect(await serve(2)).toMatchObject({servedCount: 2, called: []});
    expect(await serve(2)).toMatchObject({reason: 'card_not_called'});
    expect(await serve(3)).toMatchObject({reason: 'card_not_called'});
    expect(await venue.scansBy(line.staff)).toMatchObject(
      [1, 2].map(number => ({
        kind: 'queue',
        result: 'valid',
        code: line.cards[number].code,
      })),
    );
  });

  test("the average starts as the organiser's, then follows the real pace without breaks or skips", async () => {
    const line = await openLine(venue, 10);
    expect(await line.next()).toMatchObject({avgServiceMin: 2});
    for (const minutes of [4, 4, 45, 4, 4, 4]) {
      venue.time += minutes * MINUTE_MS;
      await line.next();
    }
    venue.time += MINUTE_MS;
    expect(await line.skip(7)).toMatchObject({nowServing: 8, avgServiceMin: 4});
  });
});
