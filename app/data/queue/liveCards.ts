import {
  isActive,
  isInLine,
  NEAR_DISTANCE,
  peopleAhead,
  statusAt,
  statusInLine,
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
  const recorded = statusAt(card, now);
  const queue =
    isActive(recorded) && latest && latest.version > card.queue.version
      ? latest
      : card.queue;
  // The public figures can get through when the user's own cannot, as while the account service is down.
  const status = isInLine(recorded)
    ? statusInLine(queue.nowServing, card.number)
    : recorded;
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

/** The turns that pass before a card in line becomes near, in minutes. */
export const minutesUntilNear = ({queue, number}: LiveCard): number =>
  waitMinutes(queue, number - NEAR_DISTANCE + 1);

/** How long the holder can stay away: until the card is near, or less if the walk is long. */
export const minutesToSpare = (card: LiveCard, walkMinutes: number): number =>
  Math.floor(Math.min(minutesUntilNear(card), card.waitMinutes - walkMinutes));
