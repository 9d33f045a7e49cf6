import {eachInSlices, type Sliced} from '../warming';
import type {Cell, Spot} from './cells';
import {boxAround, type Box, type Point} from './geometry';
import {elbowRoom, look, walkStraight} from './sight';

/** A corner that juts into the open floor. Its box spans from it to `wide`. */
export interface Corner extends Spot, Box {
  id: number;
  /** The cell under it; `cell` is the one over it. */
  lower: Cell;
  /** The diagonal that leads away from the obstacle: each is 1 or -1. */
  outX: number;
  outY: number;
  /** Where someone with room to spare would pass it. */
  wide: Point;
  neighbours: Corner[] | undefined;
  /** Two cells share a corner; this lists it once, more cheaply than a set. */
  lastSighting: number;
}

const STEPS_PER_SLICE = 2500;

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
  /** By cell id: the corners along its top and bottom. */
  private readonly byCell: Corner[][] = [];
  private steps = 0;
  private sightings = 0;

  /** A corner stands wherever a cell's side is out of line with its neighbour's. */
  *findCorners(cells: Cell[]): Sliced<void> {
    yield* eachInSlices(cells, 100, lower => {
      this.byCell[lower.id] = [];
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
    corner.neighbours ??= this.seenFrom(
      corner,
      corner.lower,
      corner.outX * corner.outY,
    );
    return corner.neighbours;
  }

  /**
   * The corners in sight that a line from here would pass, and not run into.
   * From a corner, its `slant` (outX times outY) asks the same at this end.
   */
  seenFrom(eye: Spot, lower = eye.cell, slant = 0): Corner[] {
    const {x, y} = eye;
    const seen: Corner[] = [];
    const views = look(eye, eye.cell, 'above').concat(
      look(eye, lower, 'below'),
    );
    const sighting = ++this.sightings;
    for (let view = 0; view < views.length; view++) {
      const {cell, low, high} = views[view]!;
      const corners = this.byCell[cell.id]!;
      this.steps += corners.length + 1;
      for (let at = 0; at < corners.length; at++) {
        const corner = corners[at]!;
        const dx = corner.x - x;
        const dy = corner.y - y;
        const slope = dx && dx / (dy < 0 ? -dy : dy);
        if (
          slope >= low &&
          slope <= high &&
          dx * dy * slant <= 0 &&
          dx * dy * corner.outX * corner.outY <= 0 &&
          corner.lastSighting !== sighting
        ) {
          corner.lastSighting = sighting;
          seen.push(corner);
        }
      }
    }
    return seen;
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
      outX,
      outY,
      wide,
      neighbours: undefined,
      lastSighting: 0,
    };
    this.corners.push(corner);
    this.byCell[upper.id]!.push(corner);
    this.byCell[lower.id]!.push(corner);
  }
}
