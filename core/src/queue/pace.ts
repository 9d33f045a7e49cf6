import {MINUTE_MS} from '../time';

/** What a booth's recent calls say about its speed. */
export interface Pace {
  /** Minutes from one call to the next, oldest first. */
  turns: number[];
  /** When the current turn began, or null when it should not count. */
  turnStartedAt: number | null;
}

export const NO_PACE: Pace = {turns: [], turnStartedAt: null};

const TURNS_KEPT = 24;
/** Moving on sooner than this is passing a number over, not serving it. */
const SHORTEST_TURN_MIN = 0.1;
/** A turn this many times the usual one held a break. */
const BREAK_RATIO = 3.5;
/** The organiser's figure counts as one turn until there are this many real ones. */
const TURNS_TO_TRUST = 5;

const hundredths = (value: number) => Math.round(value * 100) / 100;

/** A turn counts only if the next holder was already in line when it began; otherwise the booth may have been idle. */
export function paceAfterCall(
  {turns, turnStartedAt}: Pace,
  now: number,
  joinedAt: number,
): Pace {
  const minutes =
    turnStartedAt !== null && joinedAt <= turnStartedAt
      ? (now - turnStartedAt) / MINUTE_MS
      : 0;
  return {
    turns:
      minutes < SHORTEST_TURN_MIN
        ? turns
        : [...turns, hundredths(minutes)].slice(-TURNS_KEPT),
    turnStartedAt: now,
  };
}

export const paceAfterSkip = (pace: Pace): Pace => ({
  ...pace,
  turnStartedAt: null,
});

export function serviceMinutes({turns}: Pace, plannedMinutes: number): number {
  const samples =
    turns.length < TURNS_TO_TRUST ? [plannedMinutes, ...turns] : [...turns];
  const usual =
    samples.sort((a, b) => a - b)[(samples.length - 1) >> 1] ?? plannedMinutes;
  const worked = samples.filter(minutes => minutes <= usual * BREAK_RATIO);
  return hundredths(
    worked.reduce((sum, minutes) => sum + minutes) / worked.length,
  );
}
