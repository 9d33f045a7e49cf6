import {randomInt} from 'node:crypto';

/** No 0, 1, I or O: staff sometimes type a code from a cracked screen. */
const ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';
const LENGTH = 12;
const GROUP = 4;

/** Sixty random bits, as `Q-7KQ4-M2XD-9HBT`. Q marks a queue card, P a prize claim. */
export function newCode(prefix: 'Q' | 'P'): string {
  let code: string = prefix;
  for (let index = 0; index < LENGTH; index++) {
    code +=
      (index % GROUP === 0 ? '-' : '') + ALPHABET[randomInt(ALPHABET.length)];
  }
  return code;
}
