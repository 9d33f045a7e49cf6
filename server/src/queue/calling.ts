import {
  advanceRefusal,
  CALL_WINDOW_MS,
  NEAR_DISTANCE,
  paceAfterCall,
  paceAfterSkip,
  Refusal,
} from '@companion/core';
import type {Work} from '../db/transact';
import {changeCards, IN_LINE, tellHolders, type CardRow} from './cards';
import {saveQueue, type Queue} from './queues';

const notCalled = (number: number) => () =>
  new Refusal('card_not_called', {number});

async function moveTo(
  work: Work,
  queue: Queue,
  number: number,
): Promise<CardRow[]> {
  const now = work.now();
  const called = await changeCards(work.db, queue, {
    status: 'called',
    calledAt: now,
  })
    .where('number', '=', number)
    .where('status', 'in', IN_LINE)
    .execute();
  const near = await changeCards(work.db, queue, {status: 'near'})
    .where('number', '>', number)
    .where('number', '<=', number + NEAR_DISTANCE)
    .where('status', '=', 'waiting')
    .execute();
  queue.nowServing = number;
  queue.gaps = queue.gaps.filter(gap => gap > number);
  if (called[0]) {
    queue.pace = paceAfterCall(queue.pace, now, called[0].createdAt);
  }
  return [...called, ...near];
}

export async function advance(
  work: Work,
  queue: Queue,
  expectedNowServing: number,
  to = expectedNowServing + 1,
) {
  const refusal = advanceRefusal(queue, expectedNowServing, to);
  if (refusal) {
    throw refusal;
  }
  const changed = await moveTo(work, queue, to);
  await saveQueue(work, queue, 'now');
  await tellHolders(work, [queue], changed);
}

export async function skipNoShow(work: Work, queue: Queue, number: number) {
  const changed = [
    await changeCards(work.db, queue, {status: 'noshow'})
      .where('number', '=', number)
      .where('status', '=', 'called')
      .where('calledAt', '>', work.now() - CALL_WINDOW_MS)
      .executeTakeFirstOrThrow(notCalled(number)),
  ];
  if (number === queue.nowServing) {
    queue.pace = paceAfterSkip(queue.pace);
    if (number < queue.lastIssued) {
      changed.push(...(await moveTo(work, queue, number + 1)));
    }
  }
  await saveQueue(work, queue, 'now');
  await tellHolders(work, [queue], changed);
}

export async function serve(
  work: Work,
  queue: Queue,
  number: number,
): Promise<CardRow> {
  const card = await changeCards(work.db, queue, {
    status: 'served',
    servedAt: work.now(),
  })
    .where('number', '=', number)
    .where('status', 'in', ['called', 'noshow'])
    .executeTakeFirstOrThrow(notCalled(number));
  // The new version tells the booth's other consoles to look again.
  await saveQueue(work, queue, 'soon');
  await tellHolders(work, [queue], [card]);
  return card;
}
