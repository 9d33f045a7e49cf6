import {
  CALL_WINDOW_MS,
  queueDayStart,
  type BoothConsole,
} from '@companion/core';
import type {Work} from '../db/transact';
import {cardState} from './cards';
import {presentQueue, type Queue} from './queues';

const NO_SHOWS_LISTED = 10;

export async function presentConsole(
  {db, now}: Pick<Work, 'db' | 'now'>,
  queue: Queue,
): Promise<BoothConsole> {
  const at = now();
  const today = db
    .selectFrom('queueCards')
    .where('boothId', '=', queue.boothId)
    .where('number', '<=', queue.nowServing)
    .where('calledAt', '>=', queueDayStart(at) - CALL_WINDOW_MS);
  const unserved = await today
    .select(['number', 'status', 'calledAt'])
    .where('status', 'in', ['called', 'noshow'])
    .orderBy('number', 'desc')
    .execute();
  const served = await today
    .select(eb => eb.fn.countAll<number>().as('count'))
    .where('status', '=', 'served')
    .executeTakeFirstOrThrow();
  const cards = unserved.map(row => cardState(row, at));
  return {
    ...presentQueue(queue),
    called: cards.filter(card => card.status === 'called'),
    noShows: cards
      .filter(card => card.status === 'noshow')
      .slice(0, NO_SHOWS_LISTED),
    servedCount: served.count,
  };
}
