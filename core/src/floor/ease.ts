import type {BoxIndex} from './boxIndex';
import type {Spot} from './cells';
import type {Corner} from './corners';
import {boxAround, lengthOf, type Point} from './geometry';
import type {TautLine} from './shortest';
import {walkStraight} from './sight';

/** Comfort may add this much to the shortest walk. */
const LONGEST_DETOUR = 1.03;

/** The shares of the full elbow room to try. A short walk cannot afford all of it. */
const SHARES = [1, 0.6, 0.3, 0.1];

/** A line that cuts less than this into a corner's elbow room is not worth a turn. */
const SLACK = 100;

const passingSpot = (corner: Corner, share: number): Spot =>
  walkStraight(corner, {
    x: Math.round(corner.x + (corner.wide.x - corner.x) * share),
    y: Math.round(corner.y + (corner.wide.y - corner.y) * share),
  }) ?? corner;

/** The corner whose elbow room a straight stretch cuts deepest into. */
function mostGrazed(
  cornersIn: BoxIndex<Corner>,
  from: Point,
  to: Point,
  share: number,
) {
  const dx = to.x - from.x;
  const dy = to.y - from.y;
  const squared = dx * dx + dy * dy;
  let worst: Corner | undefined;
  let deepest = SLACK * Math.sqrt(squared);
  cornersIn(boxAround(from, to)).forEach(corner => {
    const {x, y, wide} = corner;
    const side = dx * (y - from.y) - dy * (x - from.x);
    const wideSide = side + share * (dx * (wide.y - y) - dy * (wide.x - x));
    if (side * wideSide <= 0 && Math.abs(wideSide) > deepest) {
      const along = dx * (wide.x - from.x) + dy * (wide.y - from.y);
      if (along > 0 && along < squared) {
        worst = corner;
        deepest = Math.abs(wideSide);
      }
    }
  });
  return worst;
}

function widen(cornersIn: BoxIndex<Corner>, taut: TautLine, share: number) {
  const passed = new Set(taut.turns);
  const turns = taut.turns.map(corner => passingSpot(corner, share));
  const line = [taut.start, ...turns, taut.end];
  for (let at = 1; at < line.length;) {
    const grazed = mostGrazed(cornersIn, line[at - 1]!, line[at]!, share);
    if (grazed && !passed.has(grazed)) {
      passed.add(grazed);
      line.splice(at, 0, passingSpot(grazed, share));
    } else {
      at++;
    }
  }
  // Passing one corner widely often clears its neighbours too.
  for (let at = 1; at < line.length - 1;) {
    const from = line[at - 1]!;
    const to = line[at + 1]!;
    if (walkStraight(from, to) && !mostGrazed(cornersIn, from, to, share)) {
      line.splice(at, 1);
      at = Math.max(1, at - 1);
    } else {
      at++;
    }
  }
  return line;
}

const isOpen = (line: Spot[]) =>
  line.every((spot, at) => walkStraight(line[at - 1] ?? spot, spot));

/** Moves a taut line away from the tables, as far as there is room and the detour is small. */
export function ease(cornersIn: BoxIndex<Corner>, taut: TautLine): Point[] {
  for (const share of SHARES) {
    const line = widen(cornersIn, taut, share);
    if (lengthOf(line) <= taut.length * LONGEST_DETOUR && isOpen(line)) {
      return line;
    }
  }
  return [taut.start, ...taut.turns, taut.end];
}
