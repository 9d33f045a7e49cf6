import {rallyCode} from '@companion/core';
import {describe, expect, test} from 'vitest';
import {atOnce, tally} from './support/crowd';
import {engines} from './support/engines';
import {useVenue} from './support/venue';

const collect = (guest, {id, secret}) =>
  guest.collectStamp({body: {code: rallyCode({checkpointId: id, secret})}});

describe.each(engines)('on $engine', ({newDatabase}) => {
  const venue = useVenue(newDatabase);
  const stockOf = async ({id}) =>
    (await venue.visitor().rally()).prizes.find(prize => prize.id === id).stock;

  async function collectors(count) {
    const checkpoint = await venue.checkpoint();
    const guests = await venue.attendees(count);
    await Promise.all(guests.map(guest => collect(guest, checkpoint)));
    return guests;
  }

  test('a checkpoint is collected once, only with its secret, which no reply holds', async () => {
    const [guest, checkpoint] = [
      await venue.attendee(),
      await venue.checkpoint(),
    ];
    expect(
      await collect(guest, {...checkpoint, secret: 'guess'}),
    ).toMatchObject({reason: 'invalid_checkpoint'});
    const replies = await atOnce(5, () => collect(guest, checkpoint));
    expect(tally(replies)).toEqual({ok: 1, already_collected: 4});
    expect(await guest.myRally()).toMatchObject({
      stamps: [{checkpointId: checkpoint.id}],
    });

    const seen = await Promise.all([
      guest.rally(),
      guest.myRally(),
      guest.catalogue(),
      guest.exportMe(),
    ]);
    expect(JSON.stringify([replies, seen])).not.toContain(checkpoint.secret);
  });

  test('a prize unlocks with the last stamp, and is claimed once', async () => {
    const [guest] = await collectors(1);
    const {id} = await venue.prize({requiredCount: 2, supply: 5});
    expect(await guest.claimPrize({id})).toMatchObject({
      reason: 'prize_locked',
      params: {required: 2},
    });
    await collect(guest, await venue.checkpoint());
    expect(tally(await atOnce(5, () => guest.claimPrize({id})))).toEqual({
      ok: 1,
      already_claimed: 4,
    });
    expect(await stockOf({id})).toBe(4);
  });

  test('50 claims on the last prize give one claim', async () => {
    const guests = await collectors(50);
    const {id} = await venue.prize({supply: 1});
    expect(
      tally(await Promise.all(guests.map(guest => guest.claimPrize({id})))),
    ).toEqual({ok: 1, out_of_stock: 49});
    expect(await stockOf({id})).toBe(0);
  });

  test('a claim is redeemed once, by staff with the prize grant', async () => {
    const [guest] = await collectors(1);
    const {code} = await guest.claimPrize({id: (await venue.prize()).id});
    const [gate, desk] = [
      await venue.staff({gate: true}),
      await venue.staff({prizes: true}),
    ];
    expect(await gate.scan({body: {code}})).toMatchObject({status: 403});
    expect(await desk.scan({body: {code}})).toEqual({
      result: 'valid',
      kind: 'prize',
      prizeName: {en: 'Badge'},
    });
    expect(await desk.scan({body: {code}})).toMatchObject({
      result: 'already_used',
      usedAt: expect.any(String),
    });
    expect(await guest.myRally()).toMatchObject({
      claims: [{status: 'redeemed'}],
    });
  });
});
