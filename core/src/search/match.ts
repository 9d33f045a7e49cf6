import {toKatakana} from 'wanakana';
import {closeness, codeKey, codeParts} from './boothCodes';
import {fold, isThaiMark, literal, loosen} from './fold';
import {Rank, type Ranking} from './ranking';
import type {SearchIndex, Term, TermIndex} from './terms';
import {isNearly, SHORTEST_PART_WITH_TYPO, termsWithTypo} from './typo';

const LATIN = /^(?=.*[a-z]{3})[a-z\d]+$/;
const SEVERAL_HAN = /^[々\u3400-\u9fff\u{20000}-\u{323af}]{2,}$/u;

type Position = 'whole' | 'start' | 'word' | 'inside' | 'unfinished';

const IN_NAME: Record<Position, Rank> = {
  whole: Rank.WholeName,
  start: Rank.NameStart,
  word: Rank.WordStart,
  inside: Rank.InsideName,
  unfinished: Rank.Unfinished,
};

const IN_TAG: Record<Position, Rank> = {
  whole: Rank.WholeTag,
  start: Rank.PartOfTag,
  word: Rank.PartOfTag,
  inside: Rank.PartOfTag,
  unfinished: Rank.LooseTag,
};

function startsWord({words}: Term, at: number): boolean {
  let start = 0;
  for (let word = 0; start < at; word++) {
    start += words[word]!.length;
  }
  return start === at;
}

/** The best place where the term holds the text. Before a Thai mark, the text is unfinished. */
function positionIn(term: Term, folded: string): Position | undefined {
  const text = term.folded;
  let best: Position | undefined;
  let at = text.indexOf(folded);
  for (; at >= 0; at = text.indexOf(folded, at + 1)) {
    if (isThaiMark(text.charAt(at + folded.length))) {
      best ??= 'unfinished';
    } else if (at === 0) {
      return text === folded ? 'whole' : 'start';
    } else if (startsWord(term, at)) {
      return 'word';
    } else {
      best = 'inside';
    }
  }
  return best;
}

function wholeNameRank(name: string, typed: string): Rank {
  if (name === typed) {
    return Rank.NameAsTyped;
  }
  return literal(name) === literal(typed) ? Rank.NameAsSpelt : Rank.WholeName;
}

function matchCodes(codes: TermIndex, typed: string, ranking: Ranking) {
  const parts = codeParts(typed);
  const key = codeKey(parts);
  codes.candidates(key).forEach(term => {
    if (term.loose === key) {
      ranking.add(term, Rank.WholeCode + closeness(term.text, typed));
    }
  });
  const folded = parts.join('');
  codes.candidates(folded).forEach(term => {
    const position = positionIn(term, folded);
    if (position) {
      ranking.add(
        term,
        position === 'inside' ? Rank.InsideCode : Rank.CodeStart,
      );
    }
  });
}

function matchExactly(
  {names, tags}: SearchIndex,
  typed: string,
  folded: string,
  ranking: Ranking,
) {
  names.candidates(folded).forEach(term => {
    const position = positionIn(term, folded);
    if (position === 'whole') {
      ranking.add(term, wholeNameRank(term.text, typed));
    } else if (position) {
      ranking.add(term, IN_NAME[position]);
    }
  });
  tags.candidates(folded).forEach(term => {
    const position = positionIn(term, folded);
    if (position) {
      ranking.add(term, IN_TAG[position]);
    }
  });
}

/** One bare letter is in too many names to mean anything, unless it is all of one. */
const holdingLoosely = (index: TermIndex, loose: string): Term[] =>
  index
    .candidates(loose)
    .filter(term =>
      loose.length > 1 ? term.loose.includes(loose) : term.loose === loose,
    );

function matchLoosely(index: SearchIndex, folded: string, ranking: Ranking) {
  const loose = loosen(folded);
  holdingLoosely(index.names, loose).forEach(term => {
    const part = term.loose.startsWith(loose)
      ? Rank.LooseNameStart
      : Rank.LooseInsideName;
    ranking.add(term, term.loose === loose ? Rank.LooseWholeName : part);
  });
  ranking.addAll(holdingLoosely(index.tags, loose), Rank.LooseTag);
}

/** Chinese and Japanese shorten a name to a few of its characters. */
function matchScattered(names: TermIndex, folded: string, ranking: Ranking) {
  const characters = [...folded];
  const terms = names
    .candidates(folded)
    .filter(term => characters.every(one => term.folded.includes(one)));
  ranking.addAll(terms, Rank.ScatteredHan);
}

function matchRomaji(names: TermIndex, folded: string, ranking: Ranking) {
  // The last syllable may be half typed.
  const kana = toKatakana(folded.replace(/[^aeiou\d]{1,2}$/, ''));
  ranking.addAll(holdingLoosely(names, loosen(kana)), Rank.Romaji);
}

function matchTypos(names: TermIndex, folded: string, ranking: Ranking) {
  if (folded.length >= SHORTEST_PART_WITH_TYPO || ranking.best === Rank.None) {
    termsWithTypo(names, folded).forEach(term =>
      ranking.add(
        term,
        isNearly(term.folded, folded) ? Rank.TypoInWholeName : Rank.TypoInPart,
      ),
    );
  }
}

/** For a query with no letter or digit, such as `!!!` or an emoji. */
function matchSymbols(index: SearchIndex, typed: string, ranking: Ranking) {
  const symbols = literal(typed);
  const holding = (terms: TermIndex) =>
    terms.all().filter(term => literal(term.text).includes(symbols));
  holding(index.names).forEach(term =>
    ranking.add(
      term,
      literal(term.text) === symbols
        ? wholeNameRank(term.text, typed)
        : Rank.InsideName,
    ),
  );
  ranking.addAll(holding(index.tags), Rank.PartOfTag);
}

/** Ranks every Circle that matches the typed text, taken as one piece. */
export function match(index: SearchIndex, typed: string, ranking: Ranking) {
  const folded = fold(typed);
  if (!folded) {
    matchSymbols(index, typed, ranking);
    return;
  }
  matchCodes(index.codes, typed, ranking);
  matchExactly(index, typed, folded, ranking);
  if (LATIN.test(folded)) {
    matchRomaji(index.names, folded, ranking);
    matchTypos(index.names, folded, ranking);
  } else if (SEVERAL_HAN.test(folded)) {
    matchScattered(index.names, folded, ranking);
  } else {
    matchLoosely(index, folded, ranking);
  }
}
