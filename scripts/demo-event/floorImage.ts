import type {PlaceKind, Rect} from '@companion/core';
import {range} from 'lodash-es';
import {MARGIN, type Floor, type Spot} from './floor';
import {dot, faint, nth, stroke, svg} from './kit';

const WALL = '#5E6678';
const ISLANDS = ['#FBEFDC', '#E3F2EA', '#ECE8F8', '#FBE7E6', '#E2EEFA'];

const TINTS: Record<
  Exclude<PlaceKind, 'blocked'>,
  [fill: string, edge: string]
> = {
  entrance: ['#B5DCC0', '#6FA883'],
  exit: ['#B5DCC0', '#6FA883'],
  toilet: ['#BBD4EA', '#7FA3C4'],
  desk: ['#EBDDB0', '#BBA45E'],
  'first-aid': ['#EFC6C4', '#C78985'],
  food: ['#F0D3B6', '#C99F76'],
  stage: ['#CBBFE3', '#9485BA'],
};

const box = ({x, y, w, h}: Rect, fill: string, edge = 'none', width = 2) =>
  `<rect x="${x}" y="${y}" width="${w}" height="${h}" rx="5" fill="${fill}" stroke="${edge}" stroke-width="${width}"/>`;

function furniture({kind, x, y, w, h}: Spot, colour: string) {
  if (kind === 'food') {
    return range(x + 45, x + w - 30, 67).map(
      at =>
        dot(at, y + h / 2, 15, colour) +
        [-26, 26].map(off => dot(at, y + h / 2 + off, 6, colour)).join(''),
    );
  }
  if (kind === 'toilet') {
    return range(x + 10, x + w - 30, 34).map(at =>
      box({x: at, y: y + 12, w: 28, h: 26}, colour),
    );
  }
  return kind === 'stage'
    ? range(x + 20, x + w, 20).map(at =>
        stroke(`M${at} ${y + 8}v${h - 16}`, colour, 2),
      )
    : [];
}

function drawPlace(place: Spot) {
  if (place.kind === 'blocked') {
    return '';
  }
  const [fill, edge] = TINTS[place.kind];
  return box(place, fill, edge) + faint(0.45, furniture(place, edge).join(''));
}

/** A doorway cuts the wall that it stands against. */
const doorway = ({x, y, w, h}: Rect) =>
  box(
    w > h
      ? {x, y, w, h: h + 12}
      : {x: x === MARGIN ? x - 12 : x, y, w: w + 12, h},
    ...TINTS.exit,
  );

/** The app draws codes and icons, so the plan has neither. */
export function floorImage({width, height, booths, places, carpet}: Floor) {
  const hall = {
    x: MARGIN,
    y: MARGIN,
    w: width - 2 * MARGIN,
    h: height - 2 * MARGIN,
  };
  const tiles = [
    ...range(MARGIN, width - MARGIN, 51).map(x => `M${x} ${MARGIN}v${hall.h}`),
    ...range(MARGIN, height - MARGIN, 51).map(y => `M${MARGIN} ${y}h${hall.w}`),
  ];
  const isDoor = ({kind}: Spot) => kind === 'entrance' || kind === 'exit';
  const letters = [...new Set(booths.map(({code}) => code[0]))];
  return svg(
    width,
    height,
    '<rect width="100%" height="100%" fill="#B4BAC6"/>',
    box(hall, '#D6DAE2'),
    stroke(tiles.join(''), '#CFD3DC', 1),
    stroke(carpet, '#C5CBD8', 52),
    ...places
      .filter(({kind}) => kind === 'blocked')
      .map(place => box(place, '#B4BAC6')),
    ...places.filter(place => !isDoor(place)).map(drawPlace),
    box(hall, 'none', WALL, 10),
    ...places.filter(isDoor).map(doorway),
    ...booths.map(booth =>
      box(
        booth,
        nth(ISLANDS, Math.floor(letters.indexOf(booth.code[0]) / 2)),
        '#8C94A6',
      ),
    ),
  );
}
