import Big from 'big.js';
import {moneySchema} from './contract';
import {plainDigits} from './digits';

const TYPED_AMOUNT = /^(\d+|\d{1,3}(,\d{3})+)(\.\d{1,2})?$/;

/** Reads baht as people type them: `1,100`, `฿๑๑๐๐`, `１１００.５０`. Null for anything doubtful, such as `1,10`. */
export function parseMoney(typed: string): string | null {
  const text = plainDigits(typed).replace(/[฿\s]/g, '');
  if (!TYPED_AMOUNT.test(text)) {
    return null;
  }
  return (
    moneySchema.safeParse(Big(text.replace(/,/g, '')).toFixed()).data ?? null
  );
}

/** `1,100`, or `1,100.50` when there are satang. */
export const formatMoney = (amount: string): string =>
  Big(amount)
    .toFixed(2)
    .replace(/\B(?=(\d{3})+\.)/g, ',')
    .replace(/\.00$/, '');
