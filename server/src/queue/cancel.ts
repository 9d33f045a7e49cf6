import {isInLine, Refusal, type QueueCard} from '@companion/core';
import type {Work} from '../db/transact';
import {missing} from '../http/missing';
import {changeCards, IN_LINE, tellHolders, type CardRow} from './cards';
import {lockQueues} from './lock';
import {saveQueue, type Queue} from './queues';

async function leaveGaps(work: Work, queue: Queue, cancelled: CardRow[]) {
  const numbers = cancelled
    .map(card => card.number)
    .filter(number => number > queue.nowServing);
  queue.gaps = [...queue.gaps, ...numbers].sort((a, b) => a - b);
  await saveQueue(work, queue, 'soon');
  return tellHolders(work, [queue], cancelled);
}

export async function cancelCard(
  work: Work,
  userId: string,
  cardId: string,
): Promise<QueueCard> {
  const {db} = work;
  const tooLate = () => new Refusal('cannot_cancel');
  const {boothId, status} = await db
    .selectFrom('queueCards')
    .select(['boothId', 'status'])
    .where('id', '=', cardId)
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow(missing);
  const [queue] = isInLine(status) ? await lockQueues(work, [boothId]) : [];
  if (!queue) {
    throw tooLate();
  }
  const row = await changeCards(db, queue, {status: 'cancelled'})
    .where('id', '=', cardId)
    .where('status', 'in', IN_LINE)
    .executeTakeFirstOrThrow(tooLate);
  const [card] = await leaveGaps(work, queue, [row]);
  return card!;
}

/** Cancels every active card of a locked user, called ones too. */
export async function releaseCardsOf(work: Work, userId: string) {
  const active = [...IN_LINE, 'called' as const];
  const held = await work.db
    .selectFrom('queueCards')
    .select('boothId')
    .where('userId', '=', userId)
    .where('status', 'in', active)
    .execute();
  for (const queue of await lockQueues(
    work,
    held.map(card => card.boothId),
  )) {
    const cancelled = await changeCards(work.db, queue, {status: 'cancelled'})
      .where('userId', '=', userId)
      .where('status', 'in', active)
      .execute();
    await leaveGaps(work, queue, cancelled);
  }
}
