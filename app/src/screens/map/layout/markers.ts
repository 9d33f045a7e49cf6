import type {Booth, Rect} from '@companion/core';
import minBy from 'lodash/minBy';
import sumBy from 'lodash/sumBy';
import {isBooth, type Amenity, type Spot} from '../../../../data/floor/spots';
import {middleOf, type Point} from '../../../ui';
import {
  boundsOf,
  closestTo,
  gapTo,
  overlap,
  rectAbout,
  sharedArea,
  topOf,
  widen,
  withoutClashes,
} from './areas';
import type {Cluster} from './clusters';
import type {Sight} from './framing';

const MOST_PLACES = 10;
/** How far from a booth or marker a tap still picks it, in screen points. */
const REACH = 24;
/** A place this wide on screen has room for its name. */
const NAMED_FROM = 84;
/** How far a marker reaches over its booth's edge, to show whose it is. */
const LAP = 7;

export type Marker = {key: string; at: Point} & (
  | {kind: 'here' | 'pin'; spot: Spot}
  | {kind: 'place'; spot: Amenity; named: boolean}
  | {kind: 'favourite'; spot: Booth}
  | {kind: 'queue' | 'card'; spot: Booth; starred: boolean}
  | {kind: 'cluster'; booths: Booth[]; queues: number; favourites: number}
  /** Where the route leaves the hall for another of its steps. */
  | {kind: 'door'; step: number; hall: string; onward: boolean}
);

export type MarkerOf<Kind> = Marker & {kind: Kind};
export type BoothMarker = MarkerOf<'favourite' | 'queue' | 'card' | 'cluster'>;

export const anchorOf = (spot: Spot): Point =>
  isBooth(spot) ? topOf(spot) : middleOf(spot);

/** Roughly what a marker covers, on the floor. */
function areaOf(marker: Marker, scale: number): Rect {
  const {kind} = marker;
  const isWordy = kind === 'door' || (kind === 'place' && marker.named);
  const width = isWordy ? 100 : kind === 'queue' || kind === 'card' ? 52 : 26;
  return rectAbout(marker.at, width / scale, 24 / scale);
}

/** Up, down, right and left. */
const SIDES = [
  [0, -1],
  [0, 1],
  [1, 0],
  [-1, 0],
] as const;

/** Moves a marker out into the aisle, where it hides no code and takes no neighbour's taps. */
export function intoAisle(
  marker: BoothMarker,
  booths: Booth[],
  scale: number,
): Marker {
  const own = marker.kind === 'cluster' ? marker.booths : [marker.spot];
  const spot = boundsOf(own);
  const {x, y} = middleOf(spot);
  const {w, h} = areaOf(marker, scale);
  const around = widen(spot, 2 * w);
  const neighbours = booths.filter(
    booth => !own.includes(booth) && overlap(booth, around),
  );
  const choices = SIDES.map(([across, down]) => ({
    x: x + across * ((spot.w + w) / 2 - LAP / scale),
    y: y + down * ((spot.h + h) / 2 - LAP / scale),
  }));
  const hidden = (at: Point) =>
    sumBy(neighbours, booth =>
      sharedArea(booth, widen(rectAbout(at, w, h), h / 2)),
    );
  return {...marker, at: minBy(choices, hidden)!};
}

export function clusterMarker(
  {at, booths}: Cluster,
  open: ReadonlySet<string>,
  favourite: ReadonlySet<string>,
): BoothMarker {
  const spot = booths[0]!;
  const key = spot.id;
  const queues = booths.filter(({id}) => open.has(id)).length;
  const favourites = booths.filter(({id}) => favourite.has(id)).length;
  if (booths.length > 1) {
    return {key, at, kind: 'cluster', booths, queues, favourites};
  }
  return queues
    ? {key, at, kind: 'queue', spot, starred: favourites > 0}
    : {key, at, kind: 'favourite', spot};
}

/** Places in sight, but for those that would lie under one of the `weightier` markers. */
export function placeMarkers(
  places: Amenity[],
  {area, scale}: Sight,
  weightier: Marker[],
): Marker[] {
  const markers = places
    .map((spot): Marker => ({
      key: spot.id,
      at: middleOf(spot),
      kind: 'place',
      spot,
      named: spot.w * scale >= NAMED_FROM,
    }))
    .filter(({at}) => !gapTo(area, at));
  return withoutClashes([...weightier, ...markers], one => areaOf(one, scale))
    .filter(({kind}) => kind === 'place')
    .slice(0, MOST_PLACES);
}

/** What a tap meant: the topmost marker or the booth under it, or else the closest thing within reach. */
export function tapped(
  point: Point,
  scale: number,
  markers: Marker[],
  spots: Spot[],
): Marker | {kind: 'spot'; spot: Spot} | undefined {
  const spot = closestTo(point, spots);
  return closestTo(
    point,
    [
      ...markers
        .filter(({kind}) => kind !== 'here' && kind !== 'pin')
        .reverse()
        .map(target => ({...areaOf(target, scale), target})),
      ...(spot ? [{...spot, target: {kind: 'spot' as const, spot}}] : []),
    ],
    REACH / scale,
  )?.target;
}
