import type {Sliced} from '../warming';
import type {Spot} from './cells';
import type {Corner, CornerGraph} from './corners';
import {Frontier, type Step, type Terminus} from './frontier';
import {distance} from './geometry';
import {walkStraight} from './sight';

/** A line pulled tight round the corners in its way. */
export interface TautLine {
  start: Spot;
  turns: Corner[];
  end: Spot;
  length: number;
}

/** The shortest way from one place to every corner, by corner id. */
export type WayTree = (Step | undefined)[];

const CORNERS_PER_SLICE = 150;

function lineThrough(last: Step, end: Spot): TautLine {
  const turns: Corner[] = [];
  for (let step: Step | undefined = last; step; step = step.before) {
    turns.push(step.corner);
  }
  const length = last.walked + distance(last.corner, end);
  return {start: last.start, turns: turns.reverse(), end, length};
}

const shorterOf = (
  best: TautLine | undefined,
  last: Step | undefined,
  end: Spot,
) =>
  last && last.walked + distance(last.corner, end) < (best?.length ?? Infinity)
    ? lineThrough(last, end)
    : best;

function straightLine(starts: Terminus[], ends: Terminus[]) {
  let best: TautLine | undefined;
  for (const {spot: start} of starts) {
    for (const {spot: end} of ends) {
      const length = distance(start, end);
      if (length < (best?.length ?? Infinity) && walkStraight(start, end)) {
        best = {start, turns: [], end, length};
      }
    }
  }
  return best;
}

/** The shortest line from any of the starts to any of the ends, of which there is at least one. */
export function searchLine(
  graph: CornerGraph,
  starts: Terminus[],
  ends: Terminus[],
): TautLine | undefined {
  const goal = ends[0]!.spot;
  const spread = Math.max(...ends.map(({spot}) => distance(goal, spot)));
  const lastTurns = ends.map(({sees}) => new Set(sees));
  const frontier = new Frontier(graph, starts, goal);
  let best = straightLine(starts, ends);
  while (frontier.bound - spread < (best?.length ?? Infinity)) {
    const step = frontier.advance();
    for (let at = 0; step && at < ends.length; at++) {
      if (lastTurns[at]!.has(step.corner)) {
        best = shorterOf(best, step, ends[at]!.spot);
      }
    }
  }
  return best;
}

export function* growTree(
  graph: CornerGraph,
  starts: Terminus[],
): Sliced<WayTree> {
  const frontier = new Frontier(graph, starts);
  for (let reached = 0; frontier.advance(); reached++) {
    if (reached % CORNERS_PER_SLICE === 0) {
      yield;
    }
  }
  return frontier.steps;
}

/** As `searchLine`, without searching, given the tree grown from the starts. */
export function readLine(
  tree: WayTree,
  starts: Terminus[],
  ends: Terminus[],
): TautLine | undefined {
  let best = straightLine(starts, ends);
  ends.forEach(({spot, sees}) =>
    sees.forEach(corner => (best = shorterOf(best, tree[corner.id], spot))),
  );
  return best;
}

export const reversed = ({start, turns, end, length}: TautLine): TautLine => ({
  start: end,
  turns: [...turns].reverse(),
  end: start,
  length,
});
