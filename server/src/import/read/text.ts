import {plainDigits} from '@companion/core';
import {uniq} from 'lodash-es';
import {z} from 'zod';
import {refuse} from '../findings';
import {LIMITS} from '../limits';

const SPREADSHEET_ERROR =
  /^#(N\/A|REF!|VALUE!|DIV\/0!|NAME\?|NUM!|NULL!|ERROR!|SPILL!)$/;
/** `1.2E+15`, `100234.0` or `100,234`. */
const REFORMATTED = /^(\d([.,]\d+)?E\+\d+|\d{3,}\.0+|[1-9]\d{0,2}(,\d{3})+)$/i;

/** Without the spaces and zero-width marks that copying leaves round a value. */
export const trimmed = (text: string) =>
  text.replace(/^[\s\u200b]+|(?<![\s\u200b])[\s\u200b]+$/g, '');

/** With Thai and full-width digits and signs as ASCII, in lower case. */
export const plainly = (text: string) => plainDigits(text).toLowerCase();

/** For comparing headers and fixed words: `First Aid` is `first-aid`. */
export const letters = (text: string) =>
  plainly(text).replace(/[\s\u200b_.:*?()-]/g, '');

function intact(text: string, maxLength: number) {
  if (text.length > maxLength) {
    refuse(text, `is longer than ${maxLength} characters.`);
  }
  if (SPREADSHEET_ERROR.test(text)) {
    refuse(text, "is a spreadsheet's error. Mend the formula.");
  }
  if (/[^\P{Cc}\s]|\ufffd/u.test(text)) {
    refuse(text, 'holds a control character or a damaged letter. Retype it.');
  }
  return text.normalize('NFC');
}

const lineOf = (maxLength: number) => (text: string) =>
  intact(text, maxLength).replace(/[^\S\u3000]+/g, ' ');

export const line = lineOf(LIMITS.lineLength);

export const paragraph = (text: string) =>
  intact(text, LIMITS.paragraphLength)
    .replace(/\r\n?/g, '\n')
    .replace(/[^\S\n\u3000]+/g, ' ');

export const TURNED_INTO_NUMBER =
  'is a code that a spreadsheet turned into a number. Format the column as Text, then paste the codes again from their source.';

export const codeOf = (maxLength: number) => (text: string) =>
  REFORMATTED.test(text)
    ? refuse(text, TURNED_INTO_NUMBER)
    : lineOf(maxLength)(text);

export const key = codeOf(LIMITS.keyLength);

export const listOf =
  <Item>(readItem: (text: string) => Item, maxLength = LIMITS.listLength) =>
  (text: string) => {
    const items = text
      .split(/[|｜\r\n]/)
      .map(trimmed)
      .filter(Boolean);
    return items.length > maxLength
      ? refuse(text, `lists more than ${maxLength} items.`)
      : uniq(items.map(item => readItem(item)));
  };

const webAddress = z.url({protocol: /^https?$/}).max(2048);

export const link = (text: string) =>
  /^https?:\/\/[^\s\p{Cc}]+$/iu.test(text) && webAddress.safeParse(text).success
    ? text
    : refuse(text, 'is not an http:// or https:// link. Put | between links.');

export const email = (text: string) =>
  /^[^\s@<>,;:|]+@[^\s@<>,;|]+$/.test(text)
    ? intact(text, 320).toLowerCase()
    : refuse(text, 'is not an email address.');

/** One of a few fixed words, some of which have other spellings. */
export function oneOf<Word extends string>(
  words: readonly Word[],
  spellings: Partial<Record<Word, string>> = {},
) {
  const meanings = new Map(
    words.flatMap(word =>
      [word, ...(spellings[word]?.split(' ') ?? [])].map(
        spelling => [letters(spelling) || spelling, word] as const,
      ),
    ),
  );
  return (text: string): Word =>
    meanings.get(letters(text) || text) ??
    refuse(text, `is not one of: ${words.join(', ')}.`);
}

const yesOrNo = oneOf(['yes', 'no'], {
  yes: 'y true t 1 on ✓ ✔ ✔️ ✅ ☑ ○ 〇 ใช่ มี จริง はい あり 是 有',
  no: 'n false f 0 off - ☐ ไม่ ไม่ใช่ ไม่มี เท็จ いいえ なし 否 无 無',
});

export const flag = (text: string) => yesOrNo(text) === 'yes';
