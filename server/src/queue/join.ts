import {
  isInLine,
  joinRefusal,
  queueDayStart,
  Refusal,
  statusInLine,
  type QueueCard,
} from '@companion/core';
import {groupBy, uniq} from 'lodash-es';
import {v7 as uuid} from 'uuid';
import type {Work} from '../db/transact';
import {newCode} from '../scans/codes';
import {cardState, IN_LINE, tellHolders, type CardRow} from './cards';
import {lockQueues} from './lock';
import {saveQueues, type Queue} from './queues';

export interface Join {
  userId: string;
  boothId: string;
}

async function activeCardsByUser(
  {db}: Work,
  userIds: string[],
  now: number,
): Promise<Record<string, Pick<CardRow, 'id' | 'boothId'>[]>> {
  const rows = await db
    .selectFrom('queueCards')
    .select([
      'id',
      'userId',
      'boothId',
      'number',
      'status',
      'calledAt',
      'createdAt',
    ])
    .where('userId', 'in', userIds)
    .where('status', 'in', [...IN_LINE, 'called'])
    .execute();
  const today = queueDayStart(now);
  return groupBy(
    rows.filter(row =>
      isInLine(row.status)
        ? row.createdAt >= today
        : cardState(row, now).status === 'called',
    ),
    row => row.userId,
  );
}

async function existingBooths({db}: Work, ids: string[]) {
  const rows =
    ids.length > 0
      ? await db
          .selectFrom('booths')
          .select('id')
          .where('id', 'in', ids)
          .execute()
      : [];
  return new Set(rows.map(row => row.id));
}

function issueCard(queue: Queue, userId: string, now: number): CardRow {
  const number = ++queue.lastIssued;
  queue.lastJoinAt = now;
  return {
    // Version 7 rises with time, which keeps a rush's ids on one index page.
    id: uuid(),
    userId,
    boothId: queue.boothId,
    number,
    code: newCode('Q'),
    status: statusInLine(queue.nowServing, number),
    createdAt: now,
    calledAt: null,
    servedAt: null,
    endReason: null,
    version: 0,
  };
}

/**
 * Settles any number of joins, in order, with a fixed number of statements.
 * Their users must already be locked: only then is the count of their cards sure.
 */
export async function joinQueues(
  work: Work,
  joins: Join[],
): Promise<(QueueCard | Refusal)[]> {
  const boothIds = uniq(joins.map(join => join.boothId));
  const held = await activeCardsByUser(
    work,
    uniq(joins.map(join => join.userId)),
    work.now(),
  );
  const queues = new Map(
    (await lockQueues(work, boothIds)).map(queue => [queue.boothId, queue]),
  );
  const withoutQueue = await existingBooths(
    work,
    boothIds.filter(id => !queues.has(id)),
  );

  const now = work.now();
  const issued: CardRow[] = [];
  const joined = new Set<Queue>();
  const refusals = joins.map(({userId, boothId}) => {
    const queue = queues.get(boothId);
    if (!queue) {
      return new Refusal(
        withoutQueue.has(boothId) ? 'queue_closed' : 'not_found',
      );
    }
    const cards = (held[userId] ??= []);
    const refusal = joinRefusal(queue, cards);
    if (!refusal) {
      const card = issueCard(queue, userId, now);
      cards.push(card);
      issued.push(card);
      joined.add(queue);
    }
    return refusal;
  });

  if (issued.length > 0) {
    await work.insertAll('queueCards', issued);
    await saveQueues(work, [...joined], 'soon');
  }
  const cards = await tellHolders(work, [...joined], issued);
  let next = 0;
  return refusals.map(refusal => refusal ?? cards[next++]!);
}
