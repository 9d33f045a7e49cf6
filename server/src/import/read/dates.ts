import {DAY_MS, eventInstant, toIso} from '@companion/core';
import {range, uniq} from 'lodash-es';
import {refuse} from '../findings';
import type {Habits} from './habits';
import {plainly} from './text';

const BUDDHIST_ERA_OFFSET = 543;
const SPREADSHEET_EPOCH = Date.UTC(1899, 11, 30);

const CLOCK =
  /^(\d\d?)(?:[:.](\d\d)(?::(\d\d)(?:\.\d+)?)?)?\s*(?:([ap])\.?m\.?|น\.?)?$/;
const DATE_AND_CLOCK =
  /^(.*[\d日])(?:t|,? (?:at |เวลา )?)(\d\d?(?:[:.]\d\d|(?= ?[ap]))[^z+-]*?) ?(z|[+-]\d\d:?\d\d)?$/;

let monthNames: string[][] | undefined;

function namedMonth(text: string) {
  monthNames ??= range(12).map(month =>
    (
      [
        ['en-US', 'short'],
        ['th', 'short'],
        ['th', 'long'],
      ] as const
    ).map(([language, length]) =>
      new Date(2000, month)
        .toLocaleString(language, {month: length})
        .toLowerCase()
        .replace(/\.$/, ''),
    ),
  );
  return (
    monthNames.findIndex(names => names.some(name => text.includes(name))) + 1
  );
}

const isBuddhist = (year: number) => year > 2400;

/** The day as `YYYY-MM-DD`, or no days if the calendar has none such in this century. */
function calendarDay(written = 0, month = 0, day = 0): string[] {
  const year = written - (isBuddhist(written) ? BUDDHIST_ERA_OFFSET : 0);
  const at = new Date(Date.UTC(year, month - 1, day));
  const exists = at.getUTCMonth() === month - 1 && at.getUTCDate() === day;
  return exists && year >= 2000 && year < 2100 ? [toIso(at).slice(0, 10)] : [];
}

function possibleDays(text: string, {dateOrders}: Habits): string[] {
  const figures = (
    /^(\d{4})(\d\d)(\d\d)$/.exec(text)?.slice(1) ??
    text.match(/\d+/g) ??
    []
  ).map(Number);
  const [first = 0, second = 0, third = 0] = figures;
  const month = /\p{L}/u.test(text) ? namedMonth(text) : 0;
  if (figures.length !== (month ? 2 : 3)) {
    return [];
  }
  if (month) {
    return calendarDay(Math.max(first, second), month, Math.min(first, second));
  }
  if (first > 31) {
    return calendarDay(first, second, third);
  }
  // Nobody who writes a Buddhist year, or points, puts the month first.
  const orders =
    isBuddhist(third) || /\d\.\d/.test(text) ? ['day first'] : dateOrders;
  return orders.flatMap(order =>
    order === 'day first'
      ? calendarDay(third, second, first)
      : calendarDay(third, first, second),
  );
}

/** A date cell that has lost its format shows as a count of days. */
const spelledOut = (text: string) =>
  /^\d{5}([.,]\d+)?$/.test(text)
    ? dateCellText(
        new Date(SPREADSHEET_EPOCH + Number(text.replace(',', '.')) * DAY_MS),
      )
    : plainly(text).replace(/\s+/g, ' ');

/** As `YYYY-MM-DD`. */
export function date(text: string, habits: Habits): string {
  const dayOnly = spelledOut(text).replace(/[t ]0?0:00(:00)?$/, '');
  const [day, other] = uniq(possibleDays(dayOnly, habits));
  if (other) {
    refuse(text, `could be ${day} or ${other}. Write it as one of those.`);
  }
  return (
    day ??
    refuse(
      text,
      'is not a date with a four-digit year, such as 2027-03-06 or 6/3/2570.',
    )
  );
}

/** As `HH:mm:ss`. */
export function clock(text: string): string {
  const [, hours, minute = '00', second = '00', half] =
    CLOCK.exec(plainly(text)) ?? [];
  const hour = half
    ? (Number(hours) % 12) + (half === 'p' ? 12 : 0)
    : Number(hours);
  const time = `${String(hour).padStart(2, '0')}:${minute}:${second}`;
  return Number.isNaN(eventInstant('2000-01-01', time)) ||
    (half === 'a' && Number(hours) > 12)
    ? refuse(text, 'is not a time, such as 10:00, 18.30 or 6:30 PM.')
    : time;
}

/** In Bangkok, unless it names its zone. */
export function instant(text: string, habits: Habits): number {
  const [, day, time, zone] = DATE_AND_CLOCK.exec(spelledOut(text)) ?? [];
  if (!day || !time) {
    refuse(text, 'is not a date and time, such as 2027-03-06 14:00.');
  }
  const at = zone
    ? Date.parse(`${date(day, habits)}T${clock(time)}${zone.toUpperCase()}`)
    : eventInstant(date(day, habits), clock(time));
  return Number.isNaN(at) ? refuse(text, 'names no real time zone.') : at;
}

/** What an .xlsx date cell shows. It has no zone, and a time alone falls on the calendar's first day. */
export function dateCellText(cell: Date): string {
  const shown = toIso(Math.round(cell.getTime() / 1000) * 1000);
  const [day, time] = [shown.slice(0, 10), shown.slice(11, 19)];
  return day < '1905' ? time : `${day} ${time}`.replace(' 00:00:00', '');
}
