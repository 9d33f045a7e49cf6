import {parseMoney} from '@companion/core';
import {uniq} from 'lodash-es';
import {refuse} from '../findings';
import type {DecimalMark, Habits} from './habits';
import {plainly} from './text';

const WRITTEN: Record<DecimalMark, RegExp> = {
  '.': /^([+-]?(?:\d*|[1-9]\d{0,2}(?:[, ]\d{3})+))(?:\.(\d+))?(e[+-]?\d+)?$/,
  ',': /^([+-]?(?:\d*|[1-9]\d{0,2}(?:[. ]\d{3})+))(?:,(\d+))?(e[+-]?\d+)?$/,
};

interface Quantity {
  /** Completes "is not …". */
  meaning: string;
  min: number;
  max: number;
  /** What people type beside the figure. */
  unit?: RegExp;
  /** Nobody writes it with three decimals, so `1,500` can only be thousands. */
  coarse?: boolean;
}

const quantity =
  ({meaning, min, max, unit, coarse}: Quantity) =>
  (text: string, {decimalMarks}: Habits): number => {
    const figure = plainly(text)
      .replace(unit ?? '', '')
      .trim();
    const [value, other] = uniq(
      decimalMarks.flatMap(mark => {
        const [, whole = '', decimals = '', exponent = ''] =
          WRITTEN[mark].exec(figure) ?? [];
        return !/\d/.test(whole + decimals) ||
          (coarse && decimals.length === 3 && !exponent)
          ? []
          : Number(`${whole.replace(/[., ]/g, '')}.${decimals}0${exponent}`);
      }),
    );
    if (other !== undefined) {
      refuse(
        text,
        `could be ${value} or ${other}. Leave out the thousands mark, or add a 0 after the decimals.`,
      );
    }
    return value !== undefined && value >= min && value <= max
      ? value
      : refuse(text, `is not ${meaning}.`);
  };

const PIXELS = {max: 100_000, unit: /(px|pixels?)$/};

export const coordinate = quantity({
  ...PIXELS,
  meaning: 'a number of pixels, such as 120 or 120.5',
  min: -PIXELS.max,
});

export const extent = quantity({
  ...PIXELS,
  meaning: 'a number of pixels above 0, such as 40 or 40.5',
  min: 0.01,
});

export const scale = quantity({
  meaning: 'the metres that one pixel covers, from 0.001 to 2, such as 0.05',
  min: 0.001,
  max: 2,
  unit: /(m|m\/px|metres?|meters?|เมตร|ม\.)$/,
});

export const minutes = quantity({
  meaning: 'a number of minutes from 0.05 to 240, such as 2 or 1.5',
  min: 0.05,
  max: 240,
  unit: /(mins?\.?|minutes?|นาที|分)$/,
});

const pieces = quantity({
  meaning: 'a whole number from 0 to 1,000,000',
  min: 0,
  max: 1_000_000,
  unit: /(pcs\.?|ชิ้น)$/,
  coarse: true,
});

export function count(text: string, habits: Habits) {
  const value = pieces(text, habits);
  return Number.isInteger(value)
    ? value
    : refuse(text, 'is not a whole number.');
}

const amount = quantity({
  meaning: 'an amount of baht above 0, such as 1,500 or 99.50',
  min: 0.01,
  max: 1e11,
  unit: /^(฿|thb)|(฿|thb|baht|บาท|\.-)$/,
  coarse: true,
});

/** A double holds fifteen digits exactly, and these have at most fourteen. */
export const baht = (text: string, habits: Habits) =>
  parseMoney(String(amount(text, habits))) ??
  refuse(text, 'has more than two decimals.');
