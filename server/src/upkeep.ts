import {setTimeout as sleep} from 'node:timers/promises';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '@companion/core';
import type {FastifyBaseLogger} from 'fastify';
import {sweepLots} from './auction/lots';
import type {Backend} from './db/transact';
import {sweepQueues} from './queue/sweep';
import {watchSignals} from './realtime/signals';
import type {Sockets} from './realtime/sockets';

const TICK_MS = 1000;

async function forgetOldRows({db, now}: Backend) {
  await db
    .deleteFrom('replies')
    .where('createdAt', '<', now() - DAY_MS)
    .execute();
  await db
    .deleteFrom('signals')
    .where('createdAt', '<', Date.now() - HOUR_MS)
    .execute();
}

/** Runs the timed work once, then keeps it going. Returns the way to stop it. */
export async function startUpkeep(
  backend: Backend,
  sockets: Sockets,
  log: FastifyBaseLogger,
) {
  const stopping = new AbortController();
  const jobs: [job: () => Promise<void>, everyMs: number][] = [
    [await watchSignals(backend.db, sockets.deliverHere), TICK_MS],
    [() => sweepQueues(backend), TICK_MS],
    [() => sweepLots(backend), TICK_MS],
    [() => forgetOldRows(backend), 10 * MINUTE_MS],
  ];
  for (const [job] of jobs) {
    await job();
  }
  const loops = jobs.map(async ([job, everyMs]) => {
    while (
      await sleep(everyMs, true, {signal: stopping.signal}).catch(() => false)
    ) {
      await job().catch((error: unknown) =>
        log.warn(
          `Timed work failed, and will be tried again: ${String(error)}`,
        ),
      );
    }
  });
  return async () => {
    stopping.abort();
    await Promise.all(loops);
  };
}
