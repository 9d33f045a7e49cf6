import type {Booth, Circle} from '../contract/catalogue';
import {eachInSlices, type Sliced} from '../warming';
import {codeKey, codeParts} from './boothCodes';
import {foldWords, loosen} from './fold';
import {addTo} from './lists';

/** One searchable text, kept once however many Circles share it. */
export interface Term {
  text: string;
  words: string[];
  folded: string;
  /** A form that forgives more than `folded` does. */
  loose: string;
  /** Positions in booth order. */
  owners: number[];
}

/** The terms of one field, filed under each character that they hold. */
export class TermIndex {
  private readonly byText = new Map<string, Term>();
  private readonly byCharacter = new Map<number, Term[]>();

  constructor(
    private readonly split: (text: string) => string[],
    private readonly looseForm: (words: string[]) => string,
  ) {}

  add(text: string, owner: number): void {
    const known = this.byText.get(text);
    if (known) {
      known.owners.push(owner);
      return;
    }
    const words = this.split(text);
    const folded = words.join('');
    const loose = this.looseForm(words);
    const term = {text, words, folded, loose, owners: [owner]};
    this.byText.set(text, term);
    const characters = loose === folded ? folded : folded + loose;
    for (let at = 0; at < characters.length; at++) {
      addTo(this.byCharacter, characters.charCodeAt(at), term);
    }
  }

  all(): Term[] {
    return [...this.byText.values()];
  }

  /** A short list with every term that holds all of these characters, and some that don't. */
  candidates(characters: string): Term[] {
    let shortest: Term[] | undefined;
    for (let at = 0; at < characters.length; at++) {
      const terms = this.byCharacter.get(characters.charCodeAt(at)) ?? [];
      if (!shortest || terms.length < shortest.length) {
        shortest = terms;
      }
    }
    return shortest ?? [];
  }
}

export interface SearchIndex {
  circles: Circle[];
  names: TermIndex;
  codes: TermIndex;
  tags: TermIndex;
}

const looseText = (words: string[]) => loosen(words.join(''));

export function* indexCircles(
  circles: Circle[],
  booths: Booth[],
): Sliced<SearchIndex> {
  const codeOf = new Map<string, string>();
  yield* eachInSlices(booths, 2000, ({id, code}) => codeOf.set(id, code));
  const names = new TermIndex(foldWords, looseText);
  const tags = new TermIndex(foldWords, looseText);
  const codes = new TermIndex(codeParts, codeKey);
  yield* eachInSlices(circles, 40, (circle, owner) => {
    [circle.name, circle.reading, ...Object.values(circle.names ?? {})].forEach(
      name => name && names.add(name, owner),
    );
    circle.tags.forEach(tag => tags.add(tag, owner));
    circle.boothIds.forEach(id => codes.add(codeOf.get(id) ?? '', owner));
  });
  return {circles, names, codes, tags};
}
