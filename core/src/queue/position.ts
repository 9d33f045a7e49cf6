import type {CardStatus, QueueCard, QueueState} from '../contract';
import {MINUTE_MS} from '../time';

export const MAX_ACTIVE_CARDS = 3;
export const NEAR_DISTANCE = 3;
export const CALL_WINDOW_MS = 10 * MINUTE_MS;

type Line = Pick<QueueState, 'nowServing' | 'lastIssued' | 'gaps'>;

/** Not called yet: such a card counts as a person ahead, and may be cancelled. */
export const isInLine = (status: CardStatus): boolean =>
  status === 'waiting' || status === 'near';

export const isActive = (status: CardStatus): boolean =>
  isInLine(status) || status === 'called';

export const callDeadline = (calledAt: string): number =>
  Date.parse(calledAt) + CALL_WINDOW_MS;

/** A no-show follows from the stored time, whether or not anything has recorded it. */
export function statusAt(
  {status, calledAt}: Pick<QueueCard, 'status' | 'calledAt'>,
  now: number,
): CardStatus {
  const lapsed =
    status === 'called' && calledAt !== null && now >= callDeadline(calledAt);
  return lapsed ? 'noshow' : status;
}

/** Waiting and near cards with a lower number. */
export function peopleAhead(line: Line, number: number): number {
  const cancelled = line.gaps.filter(gap => gap < number).length;
  return Math.max(0, number - line.nowServing - 1 - cancelled);
}

/** The people that a newcomer would have ahead. */
export const queueLength = (line: Line): number =>
  peopleAhead(line, line.lastIssued + 1);

export const waitMinutes = (
  queue: Line & Pick<QueueState, 'avgServiceMin'>,
  number = queue.lastIssued + 1,
): number => peopleAhead(queue, number) * queue.avgServiceMin;

export const isFull = ({
  lastIssued,
  lastNumber,
}: Pick<QueueState, 'lastIssued' | 'lastNumber'>): boolean =>
  lastNumber !== null && lastIssued >= lastNumber;

/** The first numbers still in line, in the order they will be called. */
export function comingNumbers(line: Line, limit: number): number[] {
  const gaps = new Set(line.gaps);
  const coming: number[] = [];
  for (
    let number = line.nowServing + 1;
    number <= line.lastIssued && coming.length < limit;
    number++
  ) {
    if (!gaps.has(number)) {
      coming.push(number);
    }
  }
  return coming;
}
