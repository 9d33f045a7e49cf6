import {queueDayStart} from '@companion/core';
import type {Work} from '../db/transact';
import {missing} from '../http/missing';
import {endQueue} from './end';
import {loadQueues, selectQueues, type Queue} from './queues';

/** Locks the queues of these booths, ending any that was left running on an earlier day. */
export async function lockQueues(
  work: Work,
  boothIds: string[],
): Promise<Queue[]> {
  if (boothIds.length === 0) {
    return [];
  }
  const queues = await loadQueues(
    work.lock(selectQueues(work.db).where('boothId', 'in', boothIds)),
  );
  const today = queueDayStart(work.now());
  for (const queue of queues) {
    if (queue.nowServing < queue.lastIssued && queue.lastJoinAt < today) {
      await endQueue(work, queue, 'day_ended');
    }
  }
  return queues;
}

export async function lockQueue(work: Work, boothId: string): Promise<Queue> {
  const [queue] = await lockQueues(work, [boothId]);
  if (!queue) {
    throw missing();
  }
  return queue;
}
