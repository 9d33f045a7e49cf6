import {
  isActive,
  isInLine,
  peopleAhead,
  statusAt,
  toIso,
  type CardStatus,
  type ConsoleCard,
  type QueueCard,
  type QueueState,
} from '@companion/core';
import type {Updateable} from 'kysely';
import {uniq} from 'lodash-es';
import type {Db, Row, Tables} from '../db/tables';
import type {Backend, Work} from '../db/transact';
import {sendAlerts} from '../notifications/inbox';
import {alertFor} from './alerts';
import {loadQueues, presentQueue, selectQueues, type Queue} from './queues';

export type CardRow = Row<'queueCards'>;

export const IN_LINE: CardStatus[] = ['waiting', 'near'];
const CARDS_LISTED = 100;

/** A card's state by the clock, whatever has been recorded. */
export function cardState(
  row: Pick<CardRow, 'number' | 'status' | 'calledAt'>,
  now: number,
): ConsoleCard {
  const calledAt = row.calledAt === null ? null : toIso(row.calledAt);
  return {
    number: row.number,
    status: statusAt({status: row.status, calledAt}, now),
    calledAt,
  };
}

export function presentCard(
  row: CardRow,
  queue: QueueState,
  now: number,
): QueueCard {
  const {number, status, calledAt} = cardState(row, now);
  return {
    id: row.id,
    userId: row.userId,
    boothId: row.boothId,
    number,
    code: row.code,
    status,
    createdAt: toIso(row.createdAt),
    calledAt,
    endReason: row.endReason,
    version: row.version,
    peopleAhead: isInLine(status) ? peopleAhead(queue, number) : 0,
    queue,
  };
}

/** An update of a locked queue's cards, for the caller to narrow. */
export const changeCards = (
  db: Db,
  queue: Queue,
  change: Updateable<Tables['queueCards']>,
) =>
  db
    .updateTable('queueCards')
    .set(eb => ({...change, version: eb('version', '+', 1)}))
    .where('boothId', '=', queue.boothId)
    .returningAll();

/** Sends changed cards to their holders, with the alerts that the new states call for. Save the queues first. */
export async function tellHolders(
  work: Work,
  queues: Queue[],
  rows: CardRow[],
): Promise<QueueCard[]> {
  const now = work.now();
  const booths = new Map(
    queues.map(queue => [
      queue.boothId,
      {code: queue.boothCode, state: presentQueue(queue)},
    ]),
  );
  const cards = rows.map(row =>
    presentCard(row, booths.get(row.boothId)!.state, now),
  );
  for (const card of cards) {
    work.outbox.toUser(card.userId, 'card:update', card);
  }
  await sendAlerts(
    work,
    'queue',
    cards.flatMap(card => alertFor(card, booths.get(card.boothId)!.code) ?? []),
  );
  return cards;
}

export async function readCards(
  {db, now}: Backend,
  userId: string,
): Promise<QueueCard[]> {
  const all = await db
    .selectFrom('queueCards')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('createdAt', 'desc')
    .orderBy('number', 'desc')
    .execute();
  const rows = all.filter(
    (row, index) => index < CARDS_LISTED || isActive(row.status),
  );
  if (rows.length === 0) {
    return [];
  }
  // Past cards stay readable after their booth has stopped running a queue.
  const queues = await loadQueues(
    selectQueues(db)
      .clearWhere()
      .where('boothId', 'in', uniq(rows.map(row => row.boothId))),
  );
  const states = new Map(
    queues.map(queue => [queue.boothId, presentQueue(queue)]),
  );
  return rows.map(row => presentCard(row, states.get(row.boothId)!, now()));
}
