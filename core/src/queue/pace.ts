import {MINUTE_MS} from '../time';

/** What a booth's recent calls say about its speed. */
export interface Pace {
  /** Minutes spent on each guest, oldest first. */
  turns: number[];
  /** When the current turn began, or null when it should not count. */
  turnStartedAt: number | null;
  /** Staff may call several guests to the table together. */
  guestsInTurn: number;
}

export const NO_PACE: Pace = {turns: [], turnStartedAt: null, guestsInTurn: 1};

const TURNS_KEPT = 24;
/** A call that comes sooner than this belongs with the one before it. */
const SHORTEST_TURN_MIN = 0.1;
/** A turn this many times the usual one held a break. */
const BREAK_RATIO = 3.5;
/** The organiser's figure counts as one turn until there are this many real ones. */
const TURNS_TO_TRUST = 5;

const hundredths = (value: number) => Math.round(value * 100) / 100;

/** A turn counts only if the next holder was already in line when it began; otherwise the booth may have been idle. */
export function paceAfterCall(
  {turns, turnStartedAt, guestsInTurn}: Pace,
  now: number,
  joinedAt: number,
): Pace {
  const next = {turns, turnStartedAt: now, guestsInTurn: 1};
  if (turnStartedAt === null || joinedAt > turnStartedAt) {
    return next;
  }
  const minutes = (now - turnStartedAt) / MINUTE_MS;
  return minutes < SHORTEST_TURN_MIN
    ? {...next, guestsInTurn: guestsInTurn + 1}
    : {
        ...next,
        turns: [...turns, hundredths(minutes / guestsInTurn)].slice(
          -TURNS_KEPT,
        ),
      };
}

export const paceAfterSkip = (pace: Pace): Pace => ({
  ...pace,
  turnStartedAt: null,
});

export function serviceMinutes({turns}: Pace, plannedMinutes: number): number {
  const planned = turns.length < TURNS_TO_TRUST ? [plannedMinutes] : [];
  const samples = [...planned, ...turns].sort((a, b) => a - b);
  const usual = samples[(samples.length - 1) >> 1] ?? plannedMinutes;
  const worked = [
    ...planned,
    ...turns.filter(minutes => minutes <= usual * BREAK_RATIO),
  ];
  return hundredths(
    worked.reduce((sum, minutes) => sum + minutes) / worked.length,
  );
}
