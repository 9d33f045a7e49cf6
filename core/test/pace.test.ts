import {expect, test} from 'vitest';
import {
  MINUTE_MS,
  NO_PACE,
  paceAfterCall,
  paceAfterSkip,
  queueDayStart,
  serviceMinutes,
} from '../src';

/** The pace after calls that come these many minutes apart, with everyone in line from the start. */
function paceOf(gaps) {
  let now = 0;
  return [0, ...gaps].reduce(
    (pace, minutes) => paceAfterCall(pace, (now += minutes * MINUTE_MS), 0),
    NO_PACE,
  );
}
const repeat = (gaps, count) => Array(count).fill(gaps).flat();

test.each([
  ["is the organiser's figure until a turn has ended", [], 2],
  ['is not swayed far by one quick sale', [0.4], 1.2],
  ["drops the organiser's figure after five turns", repeat([9], 5), 9],
  ['leaves out a break', [3, 3, 40, 3, 3], 3],
  ['leaves out a break that comes first', [40], 2],
  ['follows a change of pace', [...repeat([5], 30), ...repeat([3], 24)], 3],
  [
    'shares a turn among guests who were called together',
    repeat([0.01, 0.01, 9], 5),
    3,
  ],
])('with a planned 2 minutes, the average %s', (_what, gaps, expected) => {
  expect(serviceMinutes(paceOf(gaps), 2)).toBe(expected);
});

test('time with nobody in line, or spent waiting for a no-show, is not a turn', () => {
  const pace = paceOf([]);
  expect(paceAfterCall(pace, 5 * MINUTE_MS, 0).turns).toEqual([5]);
  expect(paceAfterCall(pace, 5 * MINUTE_MS, 4 * MINUTE_MS).turns).toEqual([]);
  expect(paceAfterCall(paceAfterSkip(pace), 5 * MINUTE_MS, 0).turns).toEqual(
    [],
  );
});

test("a queue's day turns at 04:00 in Bangkok", () => {
  const turn = Date.parse('2027-03-07T04:00+07:00');
  expect(queueDayStart(turn)).toBe(turn);
  expect(queueDayStart(turn - 1)).toBe(Date.parse('2027-03-06T04:00+07:00'));
});
