import type {Rect} from '@companion/core';
import minBy from 'lodash/minBy';
import type {Point} from '../../../ui';

export const widen = ({x, y, w, h}: Rect, by: number): Rect => ({
  x: x - by,
  y: y - by,
  w: w + 2 * by,
  h: h + 2 * by,
});

export const overlap = (a: Rect, b: Rect): boolean =>
  a.x < b.x + b.w && b.x < a.x + a.w && a.y < b.y + b.h && b.y < a.y + a.h;

export const sharedArea = (a: Rect, b: Rect): number =>
  Math.max(0, Math.min(a.x + a.w, b.x + b.w) - Math.max(a.x, b.x)) *
  Math.max(0, Math.min(a.y + a.h, b.y + b.h) - Math.max(a.y, b.y));

export const rectAbout = ({x, y}: Point, w: number, h: number): Rect => ({
  x: x - w / 2,
  y: y - h / 2,
  w,
  h,
});

export const topOf = ({x, y, w}: Rect): Point => ({x: x + w / 2, y});

export function boundsOf(shapes: (Point & Partial<Rect>)[]): Rect {
  const x = Math.min(...shapes.map(shape => shape.x));
  const y = Math.min(...shapes.map(shape => shape.y));
  return {
    x,
    y,
    w: Math.max(...shapes.map(shape => shape.x + (shape.w ?? 0))) - x,
    h: Math.max(...shapes.map(shape => shape.y + (shape.h ?? 0))) - y,
  };
}

/** Zero inside the rectangle. */
export const gapTo = ({x, y, w, h}: Rect, point: Point): number =>
  Math.hypot(
    Math.max(x - point.x, 0, point.x - x - w),
    Math.max(y - point.y, 0, point.y - y - h),
  );

export function closestTo<Shape extends Rect>(
  point: Point,
  shapes: Shape[],
  reach = Infinity,
): Shape | undefined {
  const closest = minBy(shapes, shape => gapTo(shape, point));
  return closest && gapTo(closest, point) <= reach ? closest : undefined;
}

/** Leaves out whatever would lie on something earlier in the list. */
export function withoutClashes<Item>(
  items: Item[],
  areaOf: (item: Item) => Rect,
): Item[] {
  const taken: Rect[] = [];
  return items.filter(item => {
    const area = areaOf(item);
    return !taken.some(other => overlap(area, other)) && taken.push(area);
  });
}
