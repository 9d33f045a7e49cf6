import fc from 'fast-check';
import {expect, test} from 'vitest';
import {formatMoney, parseMoney} from '../src';

test.each([
  ['1,100', '1100'],
  [' ฿1 100 ', '1100'],
  ['๑,๑๐๐', '1100'],
  ['１，１００．５０', '1100.5'],
  ['0100.00', '100'],
])('%j is %s baht', (typed, amount) => {
  expect(parseMoney(typed)).toBe(amount);
});

test.each(['', '1,10', '1.100', '-5', '1e3', 'ten', '1'.repeat(13)])(
  '%j is not guessed at',
  typed => {
    expect(parseMoney(typed)).toBeNull();
  },
);

test('an amount is shown with separators, and reads back the same', () => {
  expect(['100', '1100', '1234567.5'].map(formatMoney)).toEqual([
    '100',
    '1,100',
    '1,234,567.50',
  ]);
  fc.assert(
    fc.property(fc.stringMatching(/^[1-9]\d{0,11}(\.\d?[1-9])?$/), amount => {
      expect(parseMoney(formatMoney(amount))).toBe(amount);
    }),
    {seed: 20270306},
  );
});
