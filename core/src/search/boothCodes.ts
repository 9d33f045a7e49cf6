import type {Booth, Catalogue} from '../contract/catalogue';
import {eachInSlices, prepare, type Sliced, type Warmable} from '../warming';
import {fold, foldWords} from './fold';
import {addTo} from './lists';

/** A Japanese keyboard types ー for a hyphen. */
export const codeParts = (code: string): string[] =>
  foldWords(code.replace(/[ーｰ]/g, '-'));

/** Drops leading zeros, and every separator but one between numbers: 1-11 is not 11-1. */
export const codeKey = (parts: string[]): string =>
  parts
    .join('-')
    .replace(/(^|\D)0+(?=\d)/g, '$1')
    .replace(/(\D)-|-(?=\D)/g, '$1');

const lettersOf = (code: string) =>
  code.normalize('NFKC').replace(/\P{L}|ー/gu, '');

/** From 0 to 4. Tells apart codes with one key, such as あ-01 and ア-01, or a-1 and A-01. */
export function closeness(code: string, typed: string): number {
  if (code === typed.trim()) {
    return 4;
  }
  return (
    (lettersOf(code) === lettersOf(typed) ? 2 : 0) +
    (fold(code) === fold(typed) ? 1 : 0)
  );
}

function* groupByKey(booths: Booth[]): Sliced<Map<string, Booth[]>> {
  const byKey = new Map<string, Booth[]>();
  yield* eachInSlices(booths, 200, booth =>
    addTo(byKey, codeKey(codeParts(booth.code)), booth),
  );
  return byKey;
}

export interface BoothLookup extends Warmable {
  (typed: string): Booth | undefined;
}

/** Finds the booth whose whole code was typed, in any spelling. */
export function createBoothLookup({
  booths,
}: Pick<Catalogue, 'booths'>): BoothLookup {
  const byKey = prepare(groupByKey(booths));
  const closest = (typed: string) =>
    byKey
      .get()
      .get(codeKey(codeParts(typed)))
      ?.reduce((best, booth) =>
        closeness(booth.code, typed) > closeness(best.code, typed)
          ? booth
          : best,
      );
  const lookUp = (typed: string) =>
    booths.find(booth => booth.code === typed) ?? closest(typed);
  return Object.assign(lookUp, {warm: byKey.warm});
}
