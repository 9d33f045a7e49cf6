import {toKatakana} from 'wanakana';
import {commonHanForm} from './han';

const ASCII = /^[ -~]*$/;
const INVISIBLE_OR_ACCENT =
  /[\u0300-\u036f]|\p{Default_Ignorable_Code_Point}/gu;
const BETWEEN_WORDS = /[^\p{L}\p{N}\p{M}]+/u;
const HAS_OTHER_FORMS = /[ß-ς๐-๙ๅぁ-ゖ\u3400-\u9fff\u{20000}-\u{323af}]/gu;

/** Letters that Unicode does not take apart, and look-alikes. */
const forms = new Map<string, string>([
  ...Object.entries({ß: 'ss', æ: 'ae', œ: 'oe', þ: 'th', ø: 'o', ł: 'l'}),
  ...Object.entries({đ: 'd', ð: 'd', ħ: 'h', ı: 'i', ʼ: "'", ς: 'σ', ๅ: 'า'}),
  ...[...'๐๑๒๓๔๕๖๗๘๙'].map((digit, value) => [digit, `${value}`] as const),
]);

function commonForm(character: string): string {
  let form = forms.get(character);
  if (form === undefined) {
    form =
      character >= '\u3400'
        ? commonHanForm(character)
        : toKatakana(character, {passRomaji: true});
    forms.set(character, form);
  }
  return form;
}

const THAI_MARK = /[\u0e31\u0e34-\u0e3a\u0e47-\u0e4e]/;
const THAI_MARK_STACK = new RegExp(`${THAI_MARK.source}{2,}`, 'g');
const TONE_AFTER_SARA_AM = /\u0e4dา([\u0e48-\u0e4b])/g;

export const isThaiMark = (character: string): boolean =>
  THAI_MARK.test(character);

/** Thai that looks the same can be typed in several orders, and with a mark doubled. */
const orderThai = (text: string): string =>
  text
    .replace(/เเ/g, 'แ')
    .replace(TONE_AFTER_SARA_AM, '$1\u0e4dา')
    .replace(THAI_MARK_STACK, marks => [...new Set(marks)].sort().join(''));

/** The words of a text, without any of the differences that search ignores. */
export function foldWords(text: string): string[] {
  const folded = ASCII.test(text)
    ? text.toLowerCase()
    : orderThai(
        text
          .replace(/゛/g, '\u3099')
          .replace(/゜/g, '\u309a')
          .normalize('NFKD')
          .toLowerCase()
          .replace(INVISIBLE_OR_ACCENT, '')
          .replace(HAS_OTHER_FORMS, commonForm)
          .normalize('NFC'),
      );
  return folded.split(BETWEEN_WORDS).filter(Boolean);
}

export const fold = (text: string): string => foldWords(text).join('');

/** Keeps punctuation, accents and script: only case, width and spacing go. */
export const literal = (text: string): string =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s\p{Default_Ignorable_Code_Point}]/gu, '');

const KANA = /[ァ-ー]/;
const SOUND_MARKS = new RegExp(`${THAI_MARK.source}|\u3099|\u309a|ー`, 'g');
const SMALL_KANA = /[ァィゥェォッャュョヮ]/g;
const SPELT_LONG_VOWEL =
  /[アカサタナハマヤラワ]ア+|[イキシチニヒミリ]イ+|[ウクスツヌフムユル]ウ+|[エケセテネヘメレ][エイ]+|[オコソトノホモヨロ][オウ]+/g;

/** Folded text without Thai marks, kana voicing, small kana or vowel length. */
export function loosen(folded: string): string {
  if (!KANA.test(folded)) {
    return folded.replace(SOUND_MARKS, '');
  }
  return folded
    .normalize('NFD')
    .replace(SOUND_MARKS, '')
    .replace(SMALL_KANA, small => String.fromCharCode(small.charCodeAt(0) + 1))
    .replace(SPELT_LONG_VOWEL, syllable => syllable.charAt(0));
}
