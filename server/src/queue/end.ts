import {paceAfterSkip, type EndReason} from '@companion/core';
import type {Work} from '../db/transact';
import {changeCards, IN_LINE, tellHolders} from './cards';
import {saveQueue, type Queue} from './queues';

/** Cards that are already called keep their ten minutes. */
export async function endQueue(work: Work, queue: Queue, endReason: EndReason) {
  const cancelled = await changeCards(work.db, queue, {
    status: 'cancelled',
    endReason,
  })
    .where('number', '>', queue.nowServing)
    .where('status', 'in', IN_LINE)
    .execute();
  queue.queueOpen = false;
  queue.nowServing = queue.lastIssued;
  queue.lastNumber = null;
  queue.gaps = [];
  queue.pace = paceAfterSkip(queue.pace);
  await saveQueue(work, queue, 'now');
  await tellHolders(work, [queue], cancelled);
}
