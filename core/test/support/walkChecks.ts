import type {Catalogue, Rect, Walk} from '../../src';

export type Point = {x: number; y: number};
type Floors = Pick<Catalogue, 'halls' | 'booths' | 'places'>;

export const obstaclesIn = (floors: Floors, hall: string): Rect[] =>
  [
    ...floors.booths,
    ...floors.places.filter(({kind}) => kind === 'blocked'),
  ].filter(rect => rect.hall === hall);

/** Whether a straight line enters a rectangle that has been grown by a margin. */
export function enters(a: Point, b: Point, rect: Rect, margin: number) {
  let from = 0;
  let to = 1;
  for (const [axis, size] of [
    ['x', rect.w],
    ['y', rect.h],
  ] as const) {
    const low = rect[axis] - margin - a[axis];
    const high = low + size + 2 * margin;
    const run = b[axis] - a[axis];
    if (run) {
      from = Math.max(from, Math.min(low / run, high / run));
      to = Math.min(to, Math.max(low / run, high / run));
    } else if (low >= 0 || high <= 0) {
      return false;
    }
  }
  return from < to;
}

/** Whether a walk stays on the floor and keeps a quarter metre, less rounding, from every obstacle. */
export const keepsClear = (floors: Floors, walk: Walk): boolean =>
  walk.legs.every(({hall, points}) => {
    const {width, height, metresPerPixel} = floors.halls.find(
      ({code}) => code === hall,
    )!;
    const obstacles = obstaclesIn(floors, hall);
    return points.every(
      (point, at) =>
        enters(point, point, {x: 0, y: 0, w: width, h: height}, 0) &&
        !obstacles.some(rect =>
          enters(points[at - 1] ?? point, point, rect, 0.248 / metresPerPixel),
        ),
    );
  });
