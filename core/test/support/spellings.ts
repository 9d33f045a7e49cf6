import {Converter} from 'opencc-js';

const shift = (text: string, range: RegExp, by: number) =>
  text.replace(range, one => String.fromCharCode(one.charCodeAt(0) + by));

const HALF_WIDTH = new Map(
  Array.from({length: 58}, (_, at) => String.fromCharCode(0xff66 + at)).map(
    half => [half.normalize('NFKD'), half],
  ),
);
const toSimplified = Converter({from: 'tw', to: 'cn'});
const toTraditional = Converter({from: 'cn', to: 'tw'});
const fullWidth = (text: string) => shift(text, /[!-~]/g, 0xfee0);

/** The ways in which people type one name. */
export function spellingsOfName(name: string): string[] {
  const katakana = shift(name, /[ぁ-ゖ]/g, 0x60);
  const spellings = [
    name,
    name.toUpperCase(),
    name
      .normalize('NFD')
      .replace(/[\u0300-\u036f]/g, '')
      .toLowerCase(),
    name.replace(/ /g, ''),
    [...name].join('\u200b'),
    fullWidth(name),
    katakana,
    shift(name, /[ァ-ヶ]/g, -0x60),
    katakana.normalize('NFD').replace(/./gu, one => HALF_WIDTH.get(one) ?? one),
    toSimplified(name),
    toTraditional(name),
    name.replace(/แ/g, 'เเ').replace(/([\u0e48-\u0e4b]?)ำ/g, '\u0e4d$1า'),
  ];
  return [...new Set(spellings)];
}

export const spellingsOfCode = (code: string): string[] => [
  code,
  code.toLowerCase().replace(/-0*/, ''),
  fullWidth(code.replace('-', '')),
];
