// eslint-disable-next-line @typescript-eslint/triple-slash-reference -- The tables are untyped, and every workspace compiles this file.
/// <reference path="./opencc.d.ts" />
import fromHongKong from 'opencc-js/dict/HKVariantsRev';
import fromJapan from 'opencc-js/dict/JPShinjitaiCharacters';
import toSimplified from 'opencc-js/dict/TSCharacters';
import fromTaiwan from 'opencc-js/dict/TWVariantsRev';

// Read in place, so that start-up parses nothing. OpenCC's converters would
// also bring its phrase tables, which convert half a name unlike the whole.
const TABLE = ['', toSimplified, fromTaiwan, fromHongKong, fromJapan].join('|');

function nextForm(character: string): string {
  const entry = `|${character} `;
  const at = TABLE.indexOf(entry);
  return at < 0
    ? character
    : String.fromCodePoint(TABLE.codePointAt(at + entry.length)!);
}

/** One character for all of its Simplified, Traditional and Japanese forms. */
export function commonHanForm(character: string): string {
  const seen: string[] = [];
  let form = character;
  while (!seen.includes(form)) {
    seen.push(form);
    form = nextForm(form);
  }
  // The tables can lead in a ring (画, 畫, 画), which any form may enter.
  return seen.slice(seen.indexOf(form)).sort()[0]!;
}
