export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Thailand has no daylight saving, so Asia/Bangkok is a fixed offset. */
const EVENT_OFFSET_MS = 7 * HOUR_MS;

export type Instant = string | number | Date;

export const toIso = (at: Instant): string => new Date(at).toISOString();

const wallClock = (at: Instant) =>
  toIso(new Date(at).getTime() + EVENT_OFFSET_MS);

/** `YYYY-MM-DD` in Bangkok. */
export const eventDate = (at: Instant): string => wallClock(at).slice(0, 10);

/** `HH:mm` in Bangkok. */
export const eventTime = (at: Instant): string => wallClock(at).slice(11, 16);

/** The moment at which Bangkok's clocks show this date and time. */
export const eventInstant = (date: string, time = '00:00'): number =>
  Date.parse(`${date}T${time}Z`) - EVENT_OFFSET_MS;
