import {CARD_VERDICTS, toIso, type ScanOutcome} from '@companion/core';
import {demand, isStaff, readGrants, type Grants} from '../account/grants';
import {fromJson} from '../db/columns';
import type {Work} from '../db/transact';
import {serve} from '../queue/calling';
import {cardState} from '../queue/cards';
import {lockQueues} from '../queue/lock';
import {spellings} from './codes';
import {logScan} from './log';

/** Judges and uses a code of one kind. Returns nothing for a code that is not of its kind. */
type Scanner = (
  work: Work,
  grants: Grants,
  code: string,
) => Promise<ScanOutcome | undefined>;

const usedWhen = (at: number | null) =>
  at === null ? {} : {usedAt: toIso(at)};

const scanTicket: Scanner = async ({db, lock, now, outbox}, grants, code) => {
  const ticket = await lock(
    db.selectFrom('tickets').selectAll().where('code', '=', code),
  ).executeTakeFirst();
  if (!ticket) {
    return;
  }
  demand(grants.canScanGate);
  const about = {kind: 'ticket', ticketType: ticket.type} as const;
  if (ticket.status === 'void') {
    return {...about, result: 'invalid', reason: 'void'};
  }
  if (ticket.status === 'used') {
    return {...about, result: 'already_used', ...usedWhen(ticket.usedAt)};
  }
  await db
    .updateTable('tickets')
    .set({status: 'used', usedAt: now()})
    .where('id', '=', ticket.id)
    .execute();
  if (ticket.userId) {
    outbox.toUser(ticket.userId, 'me:update', {topic: 'tickets'});
  }
  return {...about, result: 'valid'};
};

const scanCard: Scanner = async (work, grants, code) => {
  const find = () =>
    work.db
      .selectFrom('queueCards')
      .selectAll()
      .where('code', '=', code)
      .executeTakeFirst();
  const seen = await find();
  if (!seen) {
    return;
  }
  const about = {
    kind: 'queue',
    boothId: seen.boothId,
    number: seen.number,
  } as const;
  if (!grants.boothIds.includes(seen.boothId)) {
    return {...about, result: 'wrong_booth'};
  }
  const [queue] = await lockQueues(work, [seen.boothId]);
  // Only a reading taken under the queue's lock can be trusted.
  const card = await find();
  if (!queue || !card) {
    return;
  }
  const verdict = CARD_VERDICTS[cardState(card, work.now()).status];
  if (verdict.result === 'valid') {
    await serve(work, queue, card.number);
  }
  return {...about, ...verdict, ...usedWhen(card.servedAt)};
};

const scanClaim: Scanner = async ({db, lock, now, outbox}, grants, code) => {
  const claim = await lock(
    db.selectFrom('claims').selectAll().where('code', '=', code),
  ).executeTakeFirst();
  if (!claim) {
    return;
  }
  demand(grants.canScanPrizes);
  const prize = await db
    .selectFrom('prizes')
    .select('name')
    .where('id', '=', claim.prizeId)
    .executeTakeFirstOrThrow();
  const about = {kind: 'prize', prizeName: fromJson(prize.name)} as const;
  if (claim.status === 'redeemed') {
    return {...about, result: 'already_used', ...usedWhen(claim.redeemedAt)};
  }
  await db
    .updateTable('claims')
    .set({status: 'redeemed', redeemedAt: now()})
    .where('id', '=', claim.id)
    .execute();
  outbox.toUser(claim.userId, 'me:update', {topic: 'rally'});
  return {...about, result: 'valid'};
};

async function judge(
  work: Work,
  grants: Grants,
  text: string,
): Promise<[code: string, ScanOutcome]> {
  for (const code of spellings(text)) {
    for (const scanner of [scanTicket, scanCard, scanClaim]) {
      const outcome = await scanner(work, grants, code);
      if (outcome) {
        return [code, outcome];
      }
    }
  }
  return [text, {result: 'invalid', reason: 'unknown'}];
}

/** The verdict, the change of state and the log row share one transaction. With a `boothId`, only that booth's cards pass. */
export async function scanCode(
  work: Work,
  staffId: string,
  text: string,
  boothId?: string | null,
): Promise<ScanOutcome> {
  const grants = await readGrants(work.db, staffId);
  demand(boothId ? grants.boothIds.includes(boothId) : isStaff(grants));
  const [code, outcome] = await judge(
    work,
    boothId ? {...grants, boothIds: [boothId]} : grants,
    text,
  );
  await logScan(work, staffId, code, outcome);
  return outcome;
}
