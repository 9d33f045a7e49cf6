import type {Rect} from '../contract/catalogue';

// Inside this folder lengths are whole millimetres, so that edges compare exactly.

export interface Point {
  x: number;
  y: number;
}

export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** Just under half of the narrowest gap that a route may use, 0.5 m. */
export const CLEARANCE = 249;

export const toBox = ({x, y, w, h}: Rect, mmPerPixel: number): Box => ({
  left: Math.round(x * mmPerPixel),
  top: Math.round(y * mmPerPixel),
  right: Math.round((x + w) * mmPerPixel),
  bottom: Math.round((y + h) * mmPerPixel),
});

export const grow = (box: Box, by: number): Box => ({
  left: box.left - by,
  top: box.top - by,
  right: box.right + by,
  bottom: box.bottom + by,
});

export const boxAround = (a: Point, b: Point): Box => ({
  left: Math.min(a.x, b.x),
  top: Math.min(a.y, b.y),
  right: Math.max(a.x, b.x),
  bottom: Math.max(a.y, b.y),
});

export const centreOf = (box: Box): Point => ({
  x: Math.round((box.left + box.right) / 2),
  y: Math.round((box.top + box.bottom) / 2),
});

export const nearestIn = (box: Box, {x, y}: Point): Point => ({
  x: Math.min(Math.max(x, box.left), box.right),
  y: Math.min(Math.max(y, box.top), box.bottom),
});

export const holds = (box: Box, {x, y}: Point): boolean =>
  x >= box.left && x <= box.right && y >= box.top && y <= box.bottom;

/** Touching at an edge is not enough. */
export const overlap = (a: Box, b: Box): boolean =>
  a.left < b.right && a.right > b.left && a.top < b.bottom && a.bottom > b.top;

export function distance(a: Point, b: Point): number {
  const dx = a.x - b.x;
  const dy = a.y - b.y;
  return Math.sqrt(dx * dx + dy * dy);
}

export const lengthOf = (line: Point[]): number =>
  line.reduce(
    (sum, point, at) => sum + distance(line[at - 1] ?? point, point),
    0,
  );
