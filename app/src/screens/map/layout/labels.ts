import type {Booth, Rect} from '@companion/core';
import groupBy from 'lodash/groupBy';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import {middleOf, type Point} from '../../../ui';
import {boundsOf, gapTo, rectAbout, withoutClashes} from './areas';

const SMALLEST_TYPE = 10;
const LARGEST_TYPE = 15;
const ROW_TYPE = 11;
const ROW_REPEAT = 240;
const NAME_TYPE = 11;
const PADDING = 5;
/** The share of its booth that a code takes when there is room to spare. */
const AIRY = 0.76;
/** A booth this large on screen has room for its Circle's name. */
const ROOMY = {w: 76, h: 48};
const ROW_OF_CODE = /^(.{1,3}?)[-\s]?\d+\D?$/u;

export interface Label {
  key: string;
  kind: 'code' | 'name' | 'row';
  boothId?: string;
  text: string;
  /** Its middle, on the floor. */
  at: Point;
  /** These two are in screen points. */
  size: number;
  width: number;
  upright?: boolean;
}

function emsOf(character: string) {
  if (character >= '\u2E80' || /[MW]/.test(character)) {
    return 1;
  }
  return /\d/.test(character) ? 0.58 : character < '0' ? 0.34 : 0.72;
}

const widthOf = (text: string) => sumBy([...text], emsOf);

/** A code runs along a tall, narrow booth. */
const roomIn = ({w, h}: Rect) =>
  h > 1.5 * w
    ? {along: h, across: w, upright: true}
    : {along: w, across: h, upright: false};

/** The scale from which most of these booths' codes can be read. */
export function legibleScale(booths: Booth[]): number {
  const stride = Math.ceil(booths.length / 100);
  const scales = booths
    .filter((_booth, index) => index % stride === 0)
    .map(booth => {
      const {along, across} = roomIn(booth);
      return Math.max(
        (widthOf(booth.code) * SMALLEST_TYPE + PADDING) / along,
        (SMALLEST_TYPE + PADDING) / across,
      );
    });
  return sortBy(scales)[Math.floor(scales.length * 0.9)] ?? 0;
}

/** A booth's code if it can be read at this scale, and its name if that fits too. */
export function boothLabels(
  booth: Booth,
  scale: number,
  nameAt: (booth: Booth) => string,
): Label[] {
  const {along, across, upright} = roomIn(booth);
  const width = along * scale;
  const size = Math.floor(
    Math.min(
      LARGEST_TYPE,
      (width - PADDING) / widthOf(booth.code),
      Math.max(SMALLEST_TYPE, (width * AIRY) / widthOf(booth.code)),
      across * scale - PADDING,
    ),
  );
  if (size < SMALLEST_TYPE) {
    return [];
  }
  const {x, y} = middleOf(booth);
  const code: Label = {
    key: booth.id,
    kind: 'code',
    boothId: booth.id,
    text: booth.code,
    at: {x, y},
    size,
    width: width + 2 * PADDING,
    upright,
  };
  const isRoomy = booth.w * scale >= ROOMY.w && booth.h * scale >= ROOMY.h;
  const name = isRoomy && nameAt(booth);
  return name
    ? [
        {...code, at: {x, y: y - 9 / scale}, upright: false},
        {
          key: `${booth.id} name`,
          kind: 'name',
          boothId: booth.id,
          text: name,
          at: {x, y: y + 10 / scale},
          size: NAME_TYPE,
          width: booth.w * scale - 2 * PADDING,
        },
      ]
    : [code];
}

export type BoothRow = Rect & {name: string; legible: number};

/** Booths whose codes begin alike, where they stand in a line. */
export const rowsOf = (booths: Booth[]): BoothRow[] =>
  Object.entries(groupBy(booths, ({code}) => ROW_OF_CODE.exec(code)?.[1] ?? ''))
    .filter(([name, members]) => /\D/.test(name) && members.length > 2)
    .map(([name, members]) => ({
      name,
      legible: legibleScale(members),
      ...boundsOf(members),
    }))
    .filter(({w, h}) => w > 3 * h || h > 3 * w);

function lettersAlong({name, x, y, w, h}: BoothRow, scale: number): Label[] {
  const width = widthOf(name) * ROW_TYPE + 2 * PADDING;
  const length = Math.max(w, h);
  const count = Math.max(1, Math.floor((length * scale) / ROW_REPEAT));
  return range(count).map(index => {
    const along = index ? (length * index) / count : -width / 2 / scale;
    return {
      key: `${name} ${index}`,
      kind: 'row',
      text: name,
      at: w > h ? {x: x + along, y: y + h / 2} : {x: x + w / 2, y: y + along},
      size: ROW_TYPE,
      width,
    };
  });
}

/** Until its codes can be read, a row has its letter at its head and now and then along it. */
export const rowLabels = (
  rows: BoothRow[],
  area: Rect,
  scale: number,
): Label[] =>
  withoutClashes(
    rows
      .filter(row => scale < row.legible)
      .flatMap(row => lettersAlong(row, scale))
      .filter(({at}) => !gapTo(area, at)),
    ({at, width, size}) =>
      rectAbout(at, (width - PADDING) / scale, (size + 2) / scale),
  );
