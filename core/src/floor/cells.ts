import {eachInSlices, type Sliced} from '../warming';
import {CLEARANCE, grow, type Box, type Point} from './geometry';

/** A rectangle of open floor. Its sides are solid; its top and bottom open onto its neighbours. */
export interface Cell extends Box {
  id: number;
  above: Cell[];
  below: Cell[];
  /** Cells that can be walked between share a number. */
  region: number;
}

/** A point on open floor. */
export interface Spot extends Point {
  cell: Cell;
}

const STEPS_PER_SLICE = 6000;
const STEPS_PER_CELL = 8;
const UNNUMBERED = 0;

/** The obstacles across the line at `y`, from left to right. */
function crossing(before: Box[], starting: Box[], y: number): Box[] {
  starting.sort((a, b) => a.left - b.left);
  const across: Box[] = [];
  let next = 0;
  for (let at = 0; at < before.length; at++) {
    const box = before[at]!;
    while (next < starting.length && starting[next]!.left < box.left) {
      across.push(starting[next++]!);
    }
    if (box.bottom > y) {
      across.push(box);
    }
  }
  return across.concat(starting.slice(next));
}

/** The cells between those obstacles. A gap that has not changed keeps its cell. */
function nextRow(row: Cell[], across: Box[], band: Box, cells: Cell[]): Cell[] {
  const next: Cell[] = [];
  const {top, bottom} = band;
  let first = 0;
  const addGap = (left: number, right: number) => {
    while (first < row.length && row[first]!.right <= left) {
      first++;
    }
    let cell = row[first];
    if (cell?.left === left && cell.right === right) {
      cell.bottom = bottom;
    } else {
      cell = {
        left,
        top,
        right,
        bottom,
        id: cells.length,
        above: [],
        below: [],
        region: UNNUMBERED,
      };
      for (let at = first; at < row.length && row[at]!.left < right; at++) {
        cell.above.push(row[at]!);
        row[at]!.below.push(cell);
      }
      cells.push(cell);
    }
    next.push(cell);
  };
  let x = band.left;
  for (let at = 0; at < across.length; at++) {
    const {left, right} = across[at]!;
    if (left > x) {
      addGap(x, left);
    }
    if (right > x) {
      x = right;
    }
  }
  if (x < band.right) {
    addGap(x, band.right);
  }
  return next;
}

function* numberRegions(cells: Cell[]): Sliced<void> {
  let region = UNNUMBERED;
  let numbered = 0;
  for (const seed of cells) {
    if (seed.region !== UNNUMBERED) {
      continue;
    }
    region++;
    const pending = [seed];
    for (let cell = pending.pop(); cell; cell = pending.pop()) {
      if (cell.region === UNNUMBERED) {
        cell.region = region;
        pending.push(...cell.above, ...cell.below);
        if (++numbered % 1000 === 0) {
          yield;
        }
      }
    }
  }
}

/** Sweeps down the floor, and cuts all of it that is clear of the obstacles into cells. */
export function* cutIntoCells(floor: Box, obstacles: Box[]): Sliced<Cell[]> {
  const bounds = grow(floor, -CLEARANCE);
  const startingAt = new Map<number, Box[]>();
  const line = (y: number) =>
    startingAt.get(y) ?? startingAt.set(y, []).get(y)!;
  line(bounds.top);
  line(Math.max(bounds.top, bounds.bottom));
  yield* eachInSlices(obstacles, 800, obstacle => {
    const box = grow(obstacle, CLEARANCE);
    const top = Math.max(box.top, bounds.top);
    const bottom = Math.min(box.bottom, bounds.bottom);
    if (top < bottom && box.left < bounds.right) {
      line(top).push(box);
      line(bottom);
    }
  });

  const lines = Float64Array.from(startingAt.keys()).sort();
  const cells: Cell[] = [];
  let across: Box[] = [];
  let row: Cell[] = [];
  let steps = 0;
  for (let at = 1; at < lines.length; at++) {
    const top = lines[at - 1]!;
    across = crossing(across, line(top), top);
    row = nextRow(row, across, {...bounds, top, bottom: lines[at]!}, cells);
    steps += across.length + row.length * STEPS_PER_CELL;
    if (steps > STEPS_PER_SLICE) {
      steps = 0;
      yield;
    }
  }
  yield* numberRegions(cells);
  return cells;
}
