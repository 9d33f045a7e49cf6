import {hash, timingSafeEqual} from 'node:crypto';
import {
  parseRallyCode,
  Refusal,
  toIso,
  type PrizeClaim,
  type RallyStamp,
} from '@companion/core';
import {v7 as uuid} from 'uuid';
import type {Work} from '../db/transact';
import {missing} from '../http/missing';
import {newCode} from '../scans/codes';

const digest = (secret: string) => hash('sha256', secret, 'buffer');

export async function collectStamp(
  {db, now}: Work,
  userId: string,
  text: string,
): Promise<RallyStamp> {
  const code = parseRallyCode(text);
  const checkpoint =
    code &&
    (await db
      .selectFrom('checkpoints')
      .select(['id', 'secret'])
      .where('id', '=', code.checkpointId)
      .executeTakeFirst());
  if (
    !checkpoint ||
    !timingSafeEqual(digest(checkpoint.secret), digest(code.secret))
  ) {
    throw new Refusal('invalid_checkpoint');
  }
  const stamp = await db
    .insertInto('stamps')
    .values({userId, checkpointId: checkpoint.id, scannedAt: now()})
    .onConflict(conflict => conflict.doNothing())
    .returning('scannedAt')
    .executeTakeFirstOrThrow(() => new Refusal('already_collected'));
  return {checkpointId: checkpoint.id, scannedAt: toIso(stamp.scannedAt)};
}

export async function claimPrize(
  {db, lock}: Work,
  userId: string,
  prizeId: string,
): Promise<PrizeClaim> {
  const stamps = await db
    .selectFrom('stamps')
    .select(eb => eb.fn.countAll<number>().as('count'))
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  if (
    await db
      .selectFrom('claims')
      .select('id')
      .where('userId', '=', userId)
      .where('prizeId', '=', prizeId)
      .executeTakeFirst()
  ) {
    throw new Refusal('already_claimed');
  }
  const prize = await lock(
    db.selectFrom('prizes').selectAll().where('id', '=', prizeId),
  ).executeTakeFirstOrThrow(missing);
  if (stamps.count < prize.requiredCount) {
    throw new Refusal('prize_locked', {required: prize.requiredCount});
  }
  if (prize.claimed >= prize.supply) {
    throw new Refusal('out_of_stock');
  }
  const claim: PrizeClaim = {
    id: uuid(),
    prizeId,
    code: newCode('P'),
    status: 'issued',
  };
  await db
    .updateTable('prizes')
    .set({claimed: prize.claimed + 1})
    .where('id', '=', prizeId)
    .execute();
  await db
    .insertInto('claims')
    .values({...claim, userId})
    .execute();
  return claim;
}
