/** Other news may slip in between a reply's arrival and its handling. */
const HANDLING_MS = 1000;

/** When a call went out and came back, on the phone's clock. */
export interface Timing {
  askedAt: number;
  heardAt: number;
}

export const timingOf = ({meta}: {meta: {baseQueryMeta: unknown}}) =>
  meta.baseQueryMeta as Timing;

/**
 * Whether news came while this call was out, and so may be newer than its reply.
 * News from the future is old: the phone's clock has been set back since.
 */
export const wasOvertaken = ({askedAt, heardAt}: Timing, newsAt = 0): boolean =>
  askedAt <= newsAt && newsAt <= heardAt + HANDLING_MS;
