import type {Term, TermIndex} from './terms';

/** Below this, one wrong letter leaves too little to go by, unless it is a whole word. */
export const SHORTEST_PART_WITH_TYPO = 4;

/** Whether the text goes on from `start` as typed, but for one wrong, extra, missing or swapped letter. */
function continuesNearly(text: string, start: number, typed: string): boolean {
  let same = 0;
  while (same < typed.length && typed[same] === text[start + same]) {
    same++;
  }
  const at = start + same;
  const rest = typed.slice(same + 1);
  return (
    text.startsWith(rest, at + 1) ||
    text.startsWith(rest, at) ||
    (typed[same] === text[at + 1] &&
      (text.startsWith(rest, at + 2) ||
        (rest[0] === text[at] && text.startsWith(rest.slice(1), at + 2))))
  );
}

export const isNearly = (text: string, typed: string): boolean =>
  Math.abs(text.length - typed.length) <= 1 &&
  continuesNearly(text, 0, typed) &&
  continuesNearly(typed, 0, text);

function hasNearly({words, folded}: Term, typed: string): boolean {
  if (typed.length < SHORTEST_PART_WITH_TYPO) {
    return words.some(word => word.length > 2 && isNearly(word, typed));
  }
  for (let word = 0, start = 0; word < words.length; word++) {
    if (continuesNearly(folded, start, typed)) {
      return true;
    }
    start += words[word]!.length;
  }
  return false;
}

/** The terms that hold the typed text from the start of a word, with one typo at most. */
export function termsWithTypo(index: TermIndex, typed: string): Term[] {
  // One typo, even a swap, spares the letters on one side of the middle one.
  const middle = typed.length >> 1;
  return [typed.slice(0, middle), typed.slice(middle + 1)].flatMap(side =>
    index
      .candidates(side)
      .filter(term => term.folded.includes(side) && hasNearly(term, typed)),
  );
}
