import type {Rect, Walk} from '@companion/core';
import clamp from 'lodash/clamp';
import range from 'lodash/range';
import type {Point} from '../../../ui';
import {boundsOf, gapTo, overlap, widen} from './areas';
import type {Sight} from './framing';

const ARROW_GAP = 64;
const MOST_ARROWS = 10;

export interface Stroke {
  key: string;
  /** Its middle, on the floor. */
  at: Point;
  angle: number;
  length: number;
}

/** One leg of a walk. The last goes on from the aisle to touch its goal. */
export function lineOf(
  {legs}: Walk,
  step: number,
  {x, y, w, h}: Rect,
): Point[] {
  const points = legs[step]?.points ?? [];
  const end = step === legs.length - 1 ? points.at(-1) : undefined;
  return end
    ? [...points, {x: clamp(end.x, x, x + w), y: clamp(end.y, y, y + h)}]
    : points;
}

/** A route's straight stretches, as far as a drag could uncover, and the arrows on those in sight. */
export function strokesOf(points: Point[], {area, scale}: Sight) {
  const near = widen(area, Math.max(area.w, area.h) / 2);
  const lines = points.slice(1).flatMap((to, index): Stroke[] => {
    const from = points[index]!;
    const [dx, dy] = [to.x - from.x, to.y - from.y];
    return overlap(near, boundsOf([from, to]))
      ? [
          {
            key: `${index}`,
            at: {x: from.x + dx / 2, y: from.y + dy / 2},
            angle: Math.atan2(dy, dx),
            length: Math.hypot(dx, dy),
          },
        ]
      : [];
  });
  const arrows = lines.flatMap(({key, at, angle, length}) => {
    const count = Math.round((length * scale) / ARROW_GAP);
    return range(count).map((index): Stroke => {
      const along = ((index + 0.5) / count - 0.5) * length;
      return {
        key: `${key} ${index}`,
        at: {
          x: at.x + along * Math.cos(angle),
          y: at.y + along * Math.sin(angle),
        },
        angle,
        length: 0,
      };
    });
  });
  return {
    lines,
    arrows: arrows.filter(({at}) => !gapTo(area, at)).slice(0, MOST_ARROWS),
  };
}
