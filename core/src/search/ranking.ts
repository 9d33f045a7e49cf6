import type {Term} from './terms';

/** How well a Circle matches, from worst to best. */
export enum Rank {
  None,
  TypoInPart,
  Romaji,
  TypoInWholeName,
  ScatteredHan,
  LooseTag,
  LooseInsideName,
  LooseNameStart,
  LooseWholeName,
  Unfinished,
  InsideCode,
  PartOfTag,
  WholeTag,
  EveryWord,
  InsideName,
  CodeStart,
  WordStart,
  NameStart,
  WholeName,
  NameAsSpelt,
  NameAsTyped,
  /** Stays last, because a code's closeness is added to it. */
  WholeCode,
}

/** The best rank so far of each Circle, by its position in booth order. */
export class Ranking {
  best: number = Rank.None;
  private readonly ranks: Uint8Array;
  private readonly found: number[] = [];

  constructor(circleCount: number) {
    this.ranks = new Uint8Array(circleCount);
  }

  add({owners}: Pick<Term, 'owners'>, rank: number): void {
    const {ranks, found} = this;
    for (let at = 0; at < owners.length; at++) {
      const owner = owners[at]!;
      const before = ranks[owner]!;
      if (rank > before) {
        ranks[owner] = rank;
        if (!before) {
          found.push(owner);
        }
      }
    }
    if (rank > this.best) {
      this.best = rank;
    }
  }

  addAll(terms: Term[], rank: Rank): void {
    terms.forEach(term => this.add(term, rank));
  }

  /** Adds the Circles that every word found, each ranked by its weakest word. */
  addCommon(words: Ranking[]): void {
    words[0]?.found.forEach(owner => {
      const weakest = words.reduce<number>(
        (rank, word) => Math.min(rank, word.ranks[owner]!),
        Rank.EveryWord,
      );
      if (weakest) {
        this.add({owners: [owner]}, weakest);
      }
    });
  }

  /** Best first, and in booth order within a rank. */
  pickFrom<Item>(items: Item[]): Item[] {
    const {ranks, found, best} = this;
    const count = items.length;
    const keys = new Uint32Array(
      found.map(owner => (best - ranks[owner]!) * count + owner),
    ).sort();
    return found.map((_, place) => items[keys[place]! % count]!);
  }
}
