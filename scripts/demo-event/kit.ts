import {hash} from 'node:crypto';
import {LOCALES} from '@companion/core';

/** Thai, English, Japanese, Simplified Chinese, Traditional Chinese. */
export type Five = readonly [string, string, string, string, string];

export type Sheet = Record<string, string | number | undefined>[];

/** The cells of a text column in every language. */
export const inFive = (column: string, texts: readonly string[]) =>
  Object.fromEntries(
    LOCALES.map((locale, index) => [`${column}_${locale}`, texts[index]]),
  );

/** Counts round the list. */
export const nth = <Item>(items: readonly Item[], index: number) =>
  items[index % items.length] as Item;

export type Dice = ReturnType<typeof dice>;

/** The same seed gives the same throws. */
export function dice(seed: string) {
  let throws = 0;
  const between = (from: number, to: number) =>
    from +
    (hash('sha1', `${seed} ${throws++}`, 'buffer').readUInt32BE() %
      (to - from + 1));
  return {
    between,
    pick: <Item>(items: readonly Item[]) =>
      nth(items, between(0, items.length - 1)),
  };
}

export const svg = (width: number, height: number, ...parts: string[]) =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" stroke-linejoin="round" stroke-linecap="round">${parts.join('')}</svg>`;

export const oval = (
  x: number,
  y: number,
  rx: number,
  ry: number,
  fill: string,
) => `<ellipse cx="${x}" cy="${y}" rx="${rx}" ry="${ry}" fill="${fill}"/>`;

export const dot = (x: number, y: number, radius: number, fill: string) =>
  oval(x, y, radius, radius, fill);

/** With softened corners. */
export const shape = (path: string, fill: string) =>
  `<path d="${path}Z" fill="${fill}" stroke="${fill}" stroke-width="5"/>`;

export const stroke = (path: string, colour: string, width = 3) =>
  `<path d="${path}" fill="none" stroke="${colour}" stroke-width="${width}"/>`;

export const placed = (
  x: number,
  y: number,
  scale: number,
  turn: number,
  part: string,
) =>
  `<g transform="translate(${x} ${y}) scale(${scale}) rotate(${turn})">${part}</g>`;

export const faint = (opacity: number, part: string) =>
  `<g opacity="${opacity}">${part}</g>`;
