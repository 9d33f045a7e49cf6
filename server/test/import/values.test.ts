import fc from 'fast-check';
import {expect, test} from 'vitest';
import {clock, date, instant} from '../../src/import/read/dates';
import {habitsOf} from '../../src/import/read/habits';
import {baht, coordinate, count, minutes} from '../../src/import/read/numbers';
import {flag} from '../../src/import/read/text';

const alone = (read, text, separator) =>
  read(text, habitsOf([text], separator));
const each = (read, value, ...texts) => texts.map(text => [text, value, read]);

test.each([
  ...each(flag, true, 'Yes', 'Y', '1', '✓', 'はい', '是'),
  ...each(flag, false, 'NO', 'n', '0', '-', 'ไม่ใช่', '否'),
  ...each(
    baht,
    '1500',
    '฿1,500.00',
    '1500 บาท',
    'THB 1500',
    '1,500.-',
    '１５００',
    '1.5E+03',
  ),
  ...each(count, 12, '12.0', '๑๒'),
  ...each(minutes, 0.5, '.5', '0.5 min'),
  ...each(
    clock,
    '18:30:00',
    '18.30',
    '6:30 PM',
    '6.30p.m.',
    '๑๘.๓๐ น.',
    '18:30:00',
  ),
  ...each(clock, '00:00:00', '12 AM', '0:00'),
  ...each(clock, '12:00:00', '12 pm', '12'),
  ...each(
    date,
    '2027-03-06',
    '2570-03-06',
    '2027/3/6',
    '20270306',
    '06.03.2027',
    '6-Mar-2027',
    '46452',
    'Saturday, March 6th, 2027',
    'วันเสาร์ที่ ๖ มีนาคม พ.ศ. ๒๕๗๐',
  ),
  ...each(date, '2028-02-29', '29/2/2571'),
  ...each(
    instant,
    Date.parse('2027-03-06T07:00Z'),
    '2027-03-06T14:00',
    '6/3/2570 14.00 น.',
    '6 Mar 2027, 2 PM',
    '2027-03-06T07:00:00.000Z',
    '2027-03-06 16:00 +09:00',
    '2027-03-06T02:00-0500',
    '46452.5833333333',
  ),
])('%s is %s', (text, value, read) => {
  expect(alone(read, text)).toBe(value);
});

test.each([
  ...each(flag, /not one of: yes, no/, 'maybe', 'x', '?'),
  ...each(
    baht,
    /not an amount of baht/,
    '1,10',
    '1.500',
    '$15',
    '0',
    '-5',
    'NaN',
    '฿',
  ),
  ...each(baht, /more than two decimals/, '9.9999'),
  ...each(count, /not a whole number/, '1.5', '-1'),
  ...each(clock, /not a time/, '25:00', '10:60', '10.3', 'noon', '13 AM'),
  ...each(
    date,
    /not a date/,
    '2027-02-29',
    '6/3/70',
    '6-7 March 2027',
    '1970-03-06',
  ),
  ...each(date, /could be 2027-03-06 or 2027-06-03/, '06/03/2027'),
  ...each(instant, /not a date and time/, '2027-03-06', '14:00'),
])('%s is refused: %s', (text, message, read) => {
  expect(() => alone(read, text)).toThrow(message);
});

test('between semicolons, 1.250 is refused unless the file shows its decimal mark', () => {
  expect(() => alone(coordinate, '1.250', ';')).toThrow(
    'could be 1.25 or 1250',
  );
  expect(coordinate('1.250', habitsOf(['2,5'], ';'))).toBe(1250);
  expect(coordinate('1.250', habitsOf(['2.5'], ';'))).toBe(1.25);
});

test('a date in any of these locales is read rightly or called ambiguous, never misread', () => {
  const days = fc.date({
    min: new Date('2025-01-01'),
    max: new Date('2040-01-01'),
    noInvalidDate: true,
  });
  const locales = fc.constantFrom(
    'th',
    'th-u-nu-thai',
    'en-US',
    'en-GB',
    'ja',
    'zh-CN',
    'zh-TW',
  );
  fc.assert(
    fc.property(
      days,
      locales,
      fc.constantFrom('numeric', 'short', 'long'),
      (day, locale, month) => {
        const text = day.toLocaleDateString(locale, {
          timeZone: 'UTC',
          year: 'numeric',
          month,
          day: 'numeric',
        });
        const truth = day.toISOString().slice(0, 10);
        const [dayOfMonth, monthNumber] = [
          day.getUTCDate(),
          day.getUTCMonth() + 1,
        ];
        if (
          /^en/.test(locale) &&
          month === 'numeric' &&
          dayOfMonth <= 12 &&
          dayOfMonth !== monthNumber
        ) {
          expect(() => alone(date, text)).toThrow(truth);
        } else {
          expect(alone(date, text)).toBe(truth);
        }
      },
    ),
    {seed: 2570, numRuns: 1000},
  );
});
