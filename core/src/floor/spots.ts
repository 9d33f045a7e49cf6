import type {Booth, Place} from '../contract/catalogue';
import type {Cell, Spot} from './cells';
import {
  boxAround,
  centreOf,
  distance,
  grow,
  holds,
  nearestIn,
  overlap,
  toBox,
  type Box,
  type Point,
} from './geometry';
import type {Plan} from './plan';
import {elbowRoom, walkStraight} from './sight';

/** A booth is served from open floor no further away than this. */
const REACH = 1000;

const SIDES = [
  {dx: 0, dy: 1},
  {dx: 0, dy: -1},
  {dx: 1, dy: 0},
  {dx: -1, dy: 0},
];

/** Each cell's spot nearest to a point, nearest first. */
const spotsNear = (cells: Cell[], point: Point): Spot[] =>
  cells
    .map(cell => {
      const {x, y} = nearestIn(cell, point);
      return {x, y, cell};
    })
    .sort((a, b) => distance(a, point) - distance(b, point));

/** An aisle goes on past both ends of a table; a nook between two tables does not. */
function canWalkPast(box: Box, spot: Spot, axis: 'x' | 'y'): boolean {
  const ends = axis === 'x' ? [box.left, box.right] : [box.top, box.bottom];
  return ends.every(end => walkStraight(spot, {...spot, [axis]: end}));
}

/** A spot in the aisle before each side that has one, with no wall or table between. */
function spotsAround(plan: Plan, box: Box): Spot[] {
  const centre = centreOf(box);
  const around = grow(box, REACH);
  const cells = plan.cellsIn(around);
  const obstacles = plan
    .boothsIn(around)
    .filter(booth => !holds(booth, centre))
    .concat(plan.blockedIn(around));

  const sides = SIDES.flatMap(({dx, dy}) => {
    const before = {
      left: dx > 0 ? box.right : box.left + dx * REACH,
      top: dy > 0 ? box.bottom : box.top + dy * REACH,
      right: dx < 0 ? box.left : box.right + dx * REACH,
      bottom: dy < 0 ? box.top : box.bottom + dy * REACH,
    };
    const middle = nearestIn(before, centre);
    const edge = spotsNear(
      cells.filter(cell => overlap(cell, before)),
      middle,
    ).find(spot => {
      const between = boxAround(spot, nearestIn(box, spot));
      return !obstacles.some(obstacle => overlap(obstacle, between));
    });
    if (!edge) {
      return [];
    }
    const back = elbowRoom(edge, dx, dy);
    const spot =
      walkStraight(edge, {x: edge.x + dx * back, y: edge.y + dy * back}) ??
      edge;
    return {spot, onAisle: canWalkPast(box, spot, dx ? 'y' : 'x')};
  });
  const aisles = sides
    .filter(side => side.onAisle)
    .map(side => side.spot.cell.region);
  return sides
    .filter(({spot, onAisle}) => onAisle || !aisles.includes(spot.cell.region))
    .map(side => side.spot);
}

/** Where a walk to or from a booth or place may end. */
export function spotsAt(plan: Plan, stop: Booth | Place): Spot[] {
  const box = toBox(stop, plan.mmPerPixel);
  const around = spotsAround(plan, box);
  if (!('kind' in stop) || stop.kind === 'blocked') {
    return around;
  }
  // A door drawn across a wall has floor on both sides, and only one is the hall.
  const regions = new Set<number>();
  return spotsNear(plan.cellsIn(box), centreOf(box))
    .concat(around)
    .filter(({cell}) => !regions.has(cell.region) && regions.add(cell.region));
}
