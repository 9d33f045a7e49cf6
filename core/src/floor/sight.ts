import type {Cell, Spot} from './cells';
import {holds, type Point} from './geometry';

function cellAt(x: number, row: Cell[]): Cell | undefined {
  for (let at = 0; at < row.length; at++) {
    const cell = row[at]!;
    if (x >= cell.left && x <= cell.right) {
      return cell;
    }
  }
  return undefined;
}

/** Follows a straight line as far as the floor is open, and gives the last cell on it. */
function follow(from: Spot, to: Point): Cell {
  let {cell} = from;
  while (to.y < cell.top || to.y > cell.bottom) {
    const down = to.y > cell.bottom;
    const y = down ? cell.bottom : cell.top;
    const x = from.x + ((to.x - from.x) * (y - from.y)) / (to.y - from.y);
    const next =
      x >= cell.left &&
      x <= cell.right &&
      cellAt(x, down ? cell.below : cell.above);
    if (!next) {
      break;
    }
    cell = next;
  }
  return cell;
}

/** The spot at the end of a straight walk, unless something is in the way. */
export function walkStraight(from: Spot, to: Point): Spot | undefined {
  const cell = follow(from, to);
  return holds(cell, to) ? {x: to.x, y: to.y, cell} : undefined;
}

/** What a walker likes to have beyond the clearance. */
export const ELBOW_ROOM = 400;

/** Under a half, so that the two sides of a narrow aisle leave a straight lane between them. */
const SHARE_OF_AISLE = 0.4;

/** How far to step away from an obstacle in a direction along one axis, given the room there. */
export function elbowRoom(from: Spot, dx: number, dy: number): number {
  const enough = ELBOW_ROOM / SHARE_OF_AISLE;
  const {left, top, right, bottom} = follow(from, {
    x: from.x,
    y: from.y + dy * enough,
  });
  const room = dx
    ? Math.abs((dx > 0 ? right : left) - from.x)
    : Math.abs((dy > 0 ? bottom : top) - from.y);
  return Math.floor(Math.min(room, enough) * SHARE_OF_AISLE);
}

/** The part of a cell that is in sight, between two slopes (sideways per unit up or down). */
export interface View {
  cell: Cell;
  low: number;
  high: number;
}

/** All that can be seen from a point in a cell, looking up or down. */
export function look(eye: Point, cell: Cell, way: 'above' | 'below'): View[] {
  const views = [{cell, low: -Infinity, high: Infinity}];
  for (let at = 0; at < views.length; at++) {
    const view = views[at]!;
    const near = view.cell;
    const depth = way === 'above' ? eye.y - near.top : near.bottom - eye.y;
    const beyond = way === 'above' ? near.above : near.below;
    for (let next = 0; next < beyond.length; next++) {
      const far = beyond[next]!;
      const left = Math.max(near.left, far.left) - eye.x;
      const right = Math.min(near.right, far.right) - eye.x;
      if (depth > 0) {
        const low = Math.max(view.low, left / depth);
        const high = Math.min(view.high, right / depth);
        if (low <= high) {
          views.push({cell: far, low, high});
        }
      } else if (left <= 0 && right >= 0) {
        views.push({cell: far, low: view.low, high: view.high});
      }
    }
  }
  return views;
}
