import {eachInSlices, type Sliced} from '../warming';
import type {Cell, Spot} from './cells';
import {boxAround, type Box, type Point} from './geometry';
import {elbowRoom, look, walkStraight} from './sight';

/** A corner that juts into the open floor. Its box spans from it to `wide`. */
export interface Corner extends Spot, Box {
  id: number;
  /** The cell under it; `cell` is the one over it. */
  lower: Cell;
  /** 1 if it points up and left or down and right, otherwise -1. */
  slant: number;
  /** Where someone with room to spare would pass it. */
  wide: Point;
  neighbours: Corner[] | undefined;
}

const STEPS_PER_SLICE = 2500;

/** `outX` and `outY` are each 1 or -1, and lead away from the obstacle. */
function widePoint(
  corner: Spot,
  beside: Cell,
  outX: number,
  outY: number,
): Point {
  const {x, y} = corner;
  const dx = outX * elbowRoom({x, y, cell: beside}, outX, 0);
  const dy = outY * elbowRoom({x: x - outX, y, cell: corner.cell}, 0, outY);
  for (let share = 1; share > 0.1; share /= 2) {
    const far = {x: x + 2 * dx * share, y: y + 2 * dy * share};
    if (walkStraight(corner, far)) {
      return {x: x + Math.trunc(dx * share), y: y + Math.trunc(dy * share)};
    }
  }
  return {x, y};
}

/** The only places where a shortest walk turns, and the straight lines between them. */
export class CornerGraph {
  readonly corners: Corner[] = [];
  private readonly byCell = new Map<Cell, Corner[]>();
  private steps = 0;

  /** A corner stands wherever a cell's side is out of line with its neighbour's. */
  *findCorners(cells: Cell[]): Sliced<void> {
    yield* eachInSlices(cells, 100, lower => {
      this.byCell.set(lower, []);
      lower.above.forEach(upper => {
        if (upper.left !== lower.left) {
          this.add(upper, lower, 1, upper.left > lower.left ? 1 : -1);
        }
        if (upper.right !== lower.right) {
          this.add(upper, lower, -1, upper.right < lower.right ? 1 : -1);
        }
      });
    });
  }

  /** Works out ahead of time what `neighboursOf` would on demand. */
  *link(): Sliced<void> {
    for (const corner of this.corners) {
      this.neighboursOf(corner);
      if (this.steps > STEPS_PER_SLICE) {
        this.steps = 0;
        yield;
      }
    }
  }

  neighboursOf(corner: Corner): Corner[] {
    corner.neighbours ??= this.seenFrom(corner, corner.lower, corner.slant);
    return corner.neighbours;
  }

  /** The corners in sight that a line from here would pass, and not run into. */
  seenFrom(eye: Spot, lower = eye.cell, slant = 0): Corner[] {
    const seen = new Set<Corner>();
    const views = look(eye, eye.cell, 'above').concat(
      look(eye, lower, 'below'),
    );
    views.forEach(({cell, low, high}) => {
      const corners = this.byCell.get(cell)!;
      this.steps += corners.length + 1;
      for (let at = 0; at < corners.length; at++) {
        const corner = corners[at]!;
        const dx = corner.x - eye.x;
        const dy = corner.y - eye.y;
        if (dx * dy * corner.slant <= 0 && dx * dy * slant <= 0) {
          const slope = dx && dx / Math.abs(dy);
          if (slope >= low && slope <= high) {
            seen.add(corner);
          }
        }
      }
    });
    return [...seen];
  }

  private add(upper: Cell, lower: Cell, outX: number, outY: number): void {
    const beside = outY > 0 ? upper : lower;
    const ahead = outY > 0 ? lower : upper;
    const x = outX > 0 ? beside.left : beside.right;
    const y = lower.top;
    const wide = widePoint({x, y, cell: ahead}, beside, outX, outY);
    const {left, top, right, bottom} = boxAround({x, y}, wide);
    const corner: Corner = {
      left,
      top,
      right,
      bottom,
      x,
      y,
      id: this.corners.length,
      cell: upper,
      lower,
      slant: outX * outY,
      wide,
      neighbours: undefined,
    };
    this.corners.push(corner);
    this.byCell.get(upper)!.push(corner);
    this.byCell.get(lower)!.push(corner);
  }
}
