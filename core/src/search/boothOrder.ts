import type {Booth, Circle} from '../contract/catalogue';
import {eachInSlices, type Sliced} from '../warming';

const DIGITS = 8;
const NO_BOOTH = '\uffff';

const padded = (number: string) => number.padStart(DIGITS, '0');

const sortKey = (code: string) =>
  code
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\d+/g, padded)
    .replace(/[\s_./-]/g, '');

/** By each Circle's lowest booth code, A-2 before A-10. Circles without a booth come last. */
export function* inBoothOrder(
  circles: Circle[],
  booths: Booth[],
): Sliced<Circle[]> {
  const boothKeys = new Map<string, string>();
  yield* eachInSlices(booths, 400, ({id, code}) => {
    boothKeys.set(id, sortKey(code));
  });
  // Each key ends in its Circle's position, so the engine sorts without calling back.
  const keys: string[] = [];
  yield* eachInSlices(circles, 800, ({boothIds}, position) => {
    const lowest = boothIds.map(id => boothKeys.get(id)).sort()[0];
    keys.push(`${lowest ?? NO_BOOTH} ${padded(`${position}`)}`);
  });
  keys.sort();
  yield;
  return keys.map(key => circles[Number(key.slice(-DIGITS))]!);
}
