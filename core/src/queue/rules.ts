import {
  Refusal,
  type CardStatus,
  type QueueCard,
  type QueueState,
  type ScanOutcome,
} from '../contract';
import {eventDate, eventInstant, HOUR_MS} from '../time';
import {
  comingNumbers,
  isFull,
  MAX_ACTIVE_CARDS,
  NEAR_DISTANCE,
} from './position';

/** A queue's day turns at 04:00 in Bangkok, so that a show running past midnight keeps its cards. */
const DAY_TURNS_AFTER_MS = 4 * HOUR_MS;

export const queueDayStart = (now: number): number =>
  eventInstant(eventDate(now - DAY_TURNS_AFTER_MS)) + DAY_TURNS_AFTER_MS;

/** Why someone holding these active cards may not join, or null if they may. */
export function joinRefusal(
  queue: Pick<
    QueueState,
    'boothId' | 'queueOpen' | 'lastIssued' | 'lastNumber'
  >,
  held: Pick<QueueCard, 'id' | 'boothId'>[],
): Refusal | null {
  const here = held.find(card => card.boothId === queue.boothId);
  if (here) {
    return new Refusal('already_in_queue', {cardId: here.id});
  }
  if (!queue.queueOpen) {
    return new Refusal('queue_closed');
  }
  if (isFull(queue)) {
    return new Refusal('queue_full');
  }
  return held.length >= MAX_ACTIVE_CARDS
    ? new Refusal('too_many_cards', {max: MAX_ACTIVE_CARDS})
    : null;
}

export const statusInLine = (nowServing: number, number: number): CardStatus =>
  number - nowServing <= NEAR_DISTANCE ? 'near' : 'waiting';

/** Staff may move on by one, or to the next active card, and only from the number that they saw. */
export function advanceRefusal(
  queue: Pick<QueueState, 'nowServing' | 'lastIssued' | 'gaps'>,
  expectedNowServing: number,
  to: number,
): Refusal | null {
  const {nowServing} = queue;
  if (expectedNowServing === nowServing && nowServing >= queue.lastIssued) {
    return new Refusal('queue_empty');
  }
  const allowed =
    expectedNowServing === nowServing &&
    (to === nowServing + 1 || to === comingNumbers(queue, 1)[0]);
  return allowed ? null : new Refusal('queue_moved', {nowServing});
}

/** What scanning a card at its own booth gives. */
export const CARD_VERDICTS: Record<
  CardStatus,
  Pick<ScanOutcome, 'result' | 'reason'>
> = {
  waiting: {result: 'invalid', reason: 'early'},
  near: {result: 'invalid', reason: 'early'},
  called: {result: 'valid'},
  served: {result: 'already_used'},
  cancelled: {result: 'invalid', reason: 'cancelled'},
  noshow: {result: 'invalid', reason: 'noshow'},
};
