import {randomInt} from 'node:crypto';

/** No 0, 1, I or O: staff sometimes type a code from a cracked screen. */
const ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';
const GROUP_VALUES = ALPHABET.length ** 4;
const TICK_MS = 100;

const group = (value: number) =>
  [15, 10, 5, 0].map(shift => ALPHABET[(value >> shift) & 31]).join('');
const randomGroup = () => group(randomInt(GROUP_VALUES));

/**
 * `Q-7KQ4-M2XD-9HBT`. Q marks a queue card, P a prize claim. The first group
 * follows the clock, which keeps a rush's codes on one index page. The other
 * two are forty random bits, and only staff can try a guess.
 */
export const newCode = (prefix: 'Q' | 'P'): string =>
  `${prefix}-${group((Date.now() / TICK_MS) % GROUP_VALUES)}-${randomGroup()}-${randomGroup()}`;

/** What typed text may stand for, likeliest first: it can come in lower case, full width, or without a card's dashes. */
export function spellings(text: string): Set<string> {
  const upper = text.normalize('NFKC').toUpperCase();
  const groups = /^([QP])(\w{4})(\w{4})(\w{4})$/.exec(
    upper.replace(/[\s\p{Pd}]/gu, ''),
  );
  return new Set([text, upper, groups?.slice(1).join('-') ?? text]);
}
