import {MINUTE_MS, toIso} from '@companion/core';
import {countBy} from 'lodash-es';
import {describe, expect, test} from 'vitest';
import {atOnce} from './support/crowd';
import {engines} from './support/engines';
import {useVenue} from './support/venue';

describe.each(engines)('at the gate, on $engine', ({newDatabase}) => {
  const venue = useVenue(newDatabase);

  test('a ticket is valid once, its holder hears, and a second scan says when it was used', async () => {
    const [gate, guest] = [
      await venue.staff({gate: true}),
      await venue.attendee(),
    ];
    const {code} = await venue.ticket({userId: guest.id});
    const phone = await guest.listen();
    const usedAt = toIso(venue.time);
    expect(await gate.scan({body: {code}})).toEqual({
      result: 'valid',
      kind: 'ticket',
      ticketType: 'Weekend',
    });

    venue.time += MINUTE_MS;
    expect(await gate.scan({body: {code}})).toMatchObject({
      result: 'already_used',
      usedAt,
    });
    expect(await guest.myTickets()).toMatchObject([{status: 'used', usedAt}]);
    expect(await venue.scansBy(gate)).toMatchObject([
      {code, result: 'valid'},
      {code, result: 'already_used'},
    ]);
    await expect
      .poll(() => phone.heard('me:update'))
      .toEqual([{topic: 'tickets'}]);
  });

  test('a scan commits, its reply is lost, the app retries: Valid, and one log row', async () => {
    const gate = await venue.staff({gate: true});
    const call = {body: {code: (await venue.ticket()).code}, key: 'one scan'};
    await gate.scan(call);
    expect(await gate.scan(call)).toMatchObject({result: 'valid'});
    expect(await venue.scansBy(gate)).toHaveLength(1);
  });

  test('a void ticket and an unknown code are invalid, and logged', async () => {
    const gate = await venue.staff({gate: true});
    const {code} = await venue.ticket({status: 'void'});
    expect(await gate.scan({body: {code}})).toMatchObject({
      result: 'invalid',
      reason: 'void',
    });
    expect(await gate.scan({body: {code: "' or 1=1 --"}})).toEqual({
      result: 'invalid',
      reason: 'unknown',
    });
    expect(await venue.scansBy(gate)).toHaveLength(2);
  });

  test.each([
    ['TK-001', ' tk-001\n'],
    ['TK-002', 'ＴＫ－００２'],
    ['mixedCase', 'mixedCase'],
  ])('%s can be typed as %j', async (code, typed) => {
    const gate = await venue.staff({gate: true});
    await venue.ticket({code});
    expect(await gate.scan({body: {code: typed}})).toMatchObject({
      result: 'valid',
    });
    expect(await venue.scansBy(gate)).toMatchObject([{code}]);
  });

  test('20 simultaneous scans of a ticket give one Valid', async () => {
    const gates = await atOnce(20, () => venue.staff({gate: true}));
    const {code} = await venue.ticket();
    const outcomes = await Promise.all(
      gates.map(gate => gate.scan({body: {code}})),
    );
    expect(countBy(outcomes, 'result')).toEqual({valid: 1, already_used: 19});
  });

  test('only the gate grant uses a ticket, and it is checked on every call', async () => {
    const {code} = await venue.ticket();
    const other = await venue.staff({
      prizes: true,
      boothIds: [await venue.booth()],
    });
    const gate = await venue.staff({gate: true});
    expect(await other.scan({body: {code}})).toMatchObject({status: 403});
    expect(await gate.scan({body: {code}})).toMatchObject({result: 'valid'});

    await venue.db.deleteFrom('grants').where('userId', '=', gate.id).execute();
    expect(await gate.scan({body: {code}})).toMatchObject({status: 403});
  });
});
