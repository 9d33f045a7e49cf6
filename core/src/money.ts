import Big from 'big.js';
import {moneySchema} from './contract';

const THAI_ZERO = 0x0e50;
const TYPED_AMOUNT = /^(\d+|\d{1,3}(,\d{3})+)(\.\d{1,2})?$/;

/** Reads baht as people type them: `1,100`, `฿๑๑๐๐`, `１１００.５０`. Null for anything doubtful, such as `1,10`. */
export function parseMoney(typed: string): string | null {
  const text = typed
    .normalize('NFKC')
    .replace(/[๐-๙]/g, digit => String(digit.charCodeAt(0) - THAI_ZERO))
    .replace(/[฿\s]/g, '');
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
