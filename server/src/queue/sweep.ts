import {CALL_WINDOW_MS, queueDayStart} from '@companion/core';
import {sql} from 'kysely';
import {transact, type Backend, type Work} from '../db/transact';
import {changeCards, tellHolders} from './cards';
import {lockQueues} from './lock';
import {saveQueue, type Queue} from './queues';

async function recordNoShows(work: Work, queue: Queue, calledBefore: number) {
  const lapsed = await changeCards(work.db, queue, {status: 'noshow'})
    .where('status', '=', 'called')
    .where('calledAt', '<=', calledBefore)
    .execute();
  if (lapsed.length > 0) {
    await saveQueue(work, queue, 'soon');
    await tellHolders(work, [queue], lapsed);
  }
}

/** Records what the clock has decided. The queue's lock makes it happen once, however many servers try. */
export async function sweepQueues(backend: Backend) {
  const {db} = backend;
  const now = backend.now();
  const calledBefore = now - CALL_WINDOW_MS;
  const due = await db
    .selectFrom('queueCards')
    .select('boothId')
    // As a literal, so that the planner can match the partial index.
    .where('status', '=', sql.lit('called'))
    .where('calledAt', '<=', calledBefore)
    .union(
      db
        .selectFrom('queues')
        .select('boothId')
        .whereRef('nowServing', '<', 'lastIssued')
        .where('lastJoinAt', '<', queueDayStart(now)),
    )
    .execute();
  for (const {boothId} of due) {
    await transact(backend, async work => {
      for (const queue of await lockQueues(work, [boothId])) {
        await recordNoShows(work, queue, calledBefore);
      }
    });
  }
}
