import FlatQueue from 'flatqueue';
import type {Spot} from './cells';
import type {Corner, CornerGraph} from './corners';
import {distance, type Point} from './geometry';

/** A spot where a walk may start or end, with the corners that it could turn at first or last. */
export interface Terminus {
  spot: Spot;
  sees: Corner[];
}

/** The best way found to a corner. */
export interface Step {
  corner: Corner;
  walked: number;
  start: Spot;
  before: Step | undefined;
}

/** Keeps rounding from adding turns along a straight line. */
const SMALLEST_GAIN = 1e-6;

/** Spreads over the corners from the starts: A* if it has a goal, else Dijkstra. */
export class Frontier {
  /** By corner id. */
  readonly steps: (Step | undefined)[];
  private readonly queue = new FlatQueue<Step>();

  constructor(
    private readonly graph: CornerGraph,
    starts: Terminus[],
    private readonly goal?: Point,
  ) {
    this.steps = new Array(graph.corners.length).fill(undefined);
    starts.forEach(({spot, sees}) =>
      sees.forEach(corner =>
        this.offer(corner, distance(spot, corner), spot, undefined),
      ),
    );
  }

  /** No way to the goal that is still to be found is shorter than this. */
  get bound(): number {
    return this.queue.peekValue() ?? Infinity;
  }

  /** Goes on from the most promising corner, and gives the shortest way to it. */
  advance(): Step | undefined {
    let step = this.queue.pop();
    while (step && step !== this.steps[step.corner.id]) {
      step = this.queue.pop();
    }
    if (step) {
      this.turnAt(step);
    }
    return step;
  }

  /** A shortest line only ever bends round an obstacle, never away from it. */
  private turnAt(step: Step): void {
    const {corner, walked, start} = step;
    const {x, y} = corner;
    const from = step.before?.corner ?? start;
    const inX = x - from.x;
    const inY = y - from.y;
    const away = inX * corner.outY - inY * corner.outX;
    const neighbours = this.graph.neighboursOf(corner);
    for (let at = 0; at < neighbours.length; at++) {
      const next = neighbours[at]!;
      const dx = next.x - x;
      const dy = next.y - y;
      if (inX * dx + inY * dy >= 0 && (inX * dy - inY * dx) * away <= 0) {
        this.offer(next, walked + Math.sqrt(dx * dx + dy * dy), start, step);
      }
    }
  }

  private offer(
    corner: Corner,
    walked: number,
    start: Spot,
    before: Step | undefined,
  ): void {
    const known = this.steps[corner.id];
    if (!known || walked < known.walked - SMALLEST_GAIN) {
      const step = {corner, walked, start, before};
      this.steps[corner.id] = step;
      this.queue.push(step, walked + distance(corner, this.goal ?? corner));
    }
  }
}
