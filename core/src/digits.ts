const THAI_ZERO = 0x0e50;

/** Thai digits, and full-width digits and letters, as their ASCII twins. */
export const plainDigits = (typed: string): string =>
  typed
    .normalize('NFKC')
    .replace(/[๐-๙]/g, digit => String(digit.charCodeAt(0) - THAI_ZERO));

/** Reads a card's number as people type it: `17`, `#017`, `๑๗`, `１７`. Null for anything else. */
export function parseCardNumber(typed: string): number | null {
  const [, digits] = /^#?(\d{1,9})$/.exec(plainDigits(typed).trim()) ?? [];
  return Number(digits) || null;
}
