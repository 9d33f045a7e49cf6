import FlatQueue from 'flatqueue';
import type {Spot} from './cells';
import type {Corner, CornerGraph} from './corners';
import {distance} from './geometry';
import {walkStraight} from './sight';

/** A line pulled tight round the corners in its way. */
export interface TautLine {
  start: Spot;
  turns: Corner[];
  end: Spot;
  length: number;
}

interface Step {
  corner: Corner;
  walked: number;
  start: Spot;
  before: Step | undefined;
}

function lineThrough(last: Step, end: Spot): TautLine {
  const turns: Corner[] = [];
  for (let step: Step | undefined = last; step; step = step.before) {
    turns.unshift(step.corner);
  }
  const length = last.walked + distance(last.corner, end);
  return {start: last.start, turns, end, length};
}

function straightLine(starts: Spot[], ends: Spot[]): TautLine | undefined {
  let best: TautLine | undefined;
  for (const start of starts) {
    for (const end of ends) {
      const length = distance(start, end);
      if (length < (best?.length ?? Infinity) && walkStraight(start, end)) {
        best = {start, turns: [], end, length};
      }
    }
  }
  return best;
}

/** For each corner in sight of an end, the nearest such end. */
function lastTurns(graph: CornerGraph, ends: Spot[]): Map<Corner, Spot> {
  const endAfter = new Map<Corner, Spot>();
  for (const end of ends) {
    graph.seenFrom(end).forEach(corner => {
      const other = endAfter.get(corner);
      if (!other || distance(corner, end) < distance(corner, other)) {
        endAfter.set(corner, end);
      }
    });
  }
  return endAfter;
}

const joinedTo = (others: Spot[]) => (spot: Spot) =>
  others.some(other => other.cell.region === spot.cell.region);

/** The shortest line from any of the starts to any of the ends: A* over the corners. */
export function shortestLine(
  graph: CornerGraph,
  anyStarts: Spot[],
  anyEnds: Spot[],
): TautLine | undefined {
  const starts = anyStarts.filter(joinedTo(anyEnds));
  const ends = anyEnds.filter(joinedTo(starts));
  const goal = ends[0];
  if (!goal) {
    return undefined;
  }
  const spread = Math.max(...ends.map(end => distance(goal, end)));
  const endAfter = lastTurns(graph, ends);
  const least = new Float64Array(graph.corners.length).fill(Infinity);
  const queue = new FlatQueue<Step>();
  const goOn = (start: Spot, before: Step | undefined, corners: Corner[]) => {
    const from = before?.corner ?? start;
    const soFar = before?.walked ?? 0;
    for (let at = 0; at < corners.length; at++) {
      const corner = corners[at]!;
      const walked = soFar + distance(from, corner);
      // The margin keeps rounding from adding turns along a straight line.
      if (walked < least[corner.id]! - 1e-6) {
        least[corner.id] = walked;
        queue.push(
          {corner, walked, start, before},
          walked + distance(corner, goal) - spread,
        );
      }
    }
  };

  let best = straightLine(starts, ends);
  starts.forEach(start => goOn(start, undefined, graph.seenFrom(start)));
  while ((queue.peekValue() ?? Infinity) < (best?.length ?? Infinity)) {
    const step = queue.pop()!;
    if (step.walked === least[step.corner.id]) {
      const end = endAfter.get(step.corner);
      const line = end && lineThrough(step, end);
      if (line && line.length < (best?.length ?? Infinity)) {
        best = line;
      }
      goOn(step.start, step, graph.neighboursOf(step.corner));
    }
  }
  return best;
}
