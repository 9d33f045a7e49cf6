import FlatQueue from 'flatqueue';
import type {Warmable} from '../warming';
import {ease} from './ease';
import {lengthOf} from './geometry';
import type {Floors, Plan} from './plan';
import type {TautLine} from './shortest';
import type {Stop} from './stop';
import {openVenue, type Venue} from './venue';

export interface WalkLeg {
  hall: string;
  /** At least two, in floor-image pixels. */
  points: {x: number; y: number}[];
}

export interface Walk {
  metres: number;
  legs: WalkLeg[];
}

export interface RouteFinder extends Warmable {
  (fromId: string, toId: string): Walk | null;
}

/** A crowded hall allows about two thirds of a street pace. */
const METRES_PER_MINUTE = 50;

/** Whole minutes, rounded up, and never less than one. */
export const walkMinutes = (metres: number): number =>
  Math.max(1, Math.ceil(metres / METRES_PER_MINUTE));

/** In choosing a way, a door counts as this many millimetres, so none is taken for a trifle. */
const DOOR_EFFORT = 1000;

interface Crossing {
  plan: Plan;
  line: TautLine;
}

function cross(from: Stop, to: Stop): Crossing | undefined {
  const line = from.lineTo(to);
  return line && {plan: from.plan, line};
}

/** Dijkstra from door to door. */
function crossHalls(
  venue: Venue,
  from: Stop,
  to: Stop,
): Crossing[] | undefined {
  const queue = new FlatQueue<{at: Stop; way: Crossing[]}>();
  const visited = new Set<Stop>();
  let best: Crossing[] | undefined;
  let least = Infinity;
  queue.push({at: from, way: []}, 0);
  while ((queue.peekValue() ?? Infinity) < least) {
    const effort = queue.peekValue()!;
    const {at, way} = queue.pop()!;
    if (visited.has(at)) {
      continue;
    }
    visited.add(at);
    const last = cross(at, to);
    if (last) {
      if (effort + last.line.length < least) {
        least = effort + last.line.length;
        best = [...way, last];
      }
      // Nobody leaves a hall in which they can walk to their goal.
      continue;
    }
    for (const {door, beyond} of venue.waysOut(at)) {
      const next = !visited.has(beyond) && cross(at, door);
      if (next) {
        queue.push(
          {at: beyond, way: [...way, next]},
          effort + next.line.length + DOOR_EFFORT,
        );
      }
    }
  }
  return best;
}

function toWalk(way: Crossing[]): Walk {
  let millimetres = 0;
  const legs = way.map(({plan: {hall, cornersIn, mmPerPixel}, line}) => {
    const points = ease(cornersIn, line);
    millimetres += lengthOf(points);
    return {
      hall,
      points: points.map(({x, y}) => ({x: x / mmPerPixel, y: y / mmPerPixel})),
    };
  });
  return {metres: millimetres / 1000, legs};
}

/** Finds the walk between two booths or places, or null if there is none or an id is unknown. */
export function createRouteFinder(catalogue: Floors): RouteFinder {
  const venue = openVenue(catalogue);
  const findRoute = (fromId: string, toId: string) => {
    const from = venue.stop(fromId);
    const to = venue.stop(toId);
    const way = from && to && crossHalls(venue, from, to);
    return way ? toWalk(way) : null;
  };
  return Object.assign(findRoute, {warm: venue.warm});
}
