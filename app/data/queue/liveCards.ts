import {
  isActive,
  isInLine,
  peopleAhead,
  statusAt,
  waitMinutes,
  type QueueCard,
  type QueueState,
} from '@companion/core';
import sortBy from 'lodash/sortBy';
import type {RootState} from '../../store';
import {itemsOf} from '../../store/ledger';
import {serverNow} from '../connection/slice';

/** A card, brought up to date with its queue and the server's clock. */
export interface LiveCard extends QueueCard {
  waitMinutes: number;
}

function bringUpToDate(
  card: QueueCard,
  latest: QueueState | undefined,
  now: number,
): LiveCard {
  const status = statusAt(card, now);
  const queue =
    isActive(status) && latest && latest.version > card.queue.version
      ? latest
      : card.queue;
  return {
    ...card,
    status,
    queue,
    peopleAhead: isInLine(status) ? peopleAhead(queue, card.number) : 0,
    waitMinutes: isInLine(status) ? waitMinutes(queue, card.number) : 0,
  };
}

const urgency = ({status}: LiveCard) =>
  isActive(status) ? ['called', 'near', 'waiting'].indexOf(status) : Infinity;

/** The most urgent first, and finished cards last, newest first. */
export function readCards(state: RootState): LiveCard[] {
  const now = serverNow(state);
  return sortBy(
    itemsOf(state.personal.cards.byId).map(card =>
      bringUpToDate(card, state.queues.byBooth[card.boothId]?.item, now),
    ),
    urgency,
    card => (card.status === 'called' ? card.calledAt : card.waitMinutes),
    card => -Date.parse(card.createdAt),
  );
}
