import type {Rect} from '@companion/core';
import {clamp} from 'react-native-reanimated';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** The content's top left corner is at x, y in the frame. */
export interface Camera extends Point {
  scale: number;
}

export interface Limits {
  frame: Size;
  content: Size;
  minScale: number;
  maxScale: number;
  /** How far into the frame the content's edges may come, as a share of it. */
  slack: Point;
}

export const rectOf = ({width, height}: Size): Rect => ({
  x: 0,
  y: 0,
  w: width,
  h: height,
});

export const middleOf = ({x, y, w, h}: Rect): Point => ({
  x: x + w / 2,
  y: y + h / 2,
});

export const scaleToFit = (area: Rect, within: Rect): number =>
  Math.min(within.w / area.w, within.h / area.h);

/** Puts a point of the content at a point of the frame. */
export function pin(point: Point, at: Point, scale: number): Camera {
  'worklet';
  return {x: at.x - point.x * scale, y: at.y - point.y * scale, scale};
}

export function toContent({x, y, scale}: Camera, at: Point): Point {
  'worklet';
  return {x: (at.x - x) / scale, y: (at.y - y) / scale};
}

export function zoomAbout(
  camera: Camera,
  at: Point,
  factor: number,
  {minScale, maxScale}: Limits,
): Camera {
  'worklet';
  const scale = clamp(camera.scale * factor, minScale, maxScale);
  return pin(toContent(camera, at), at, scale);
}

function confineEdge(
  edge: number,
  length: number,
  room: number,
  slack: number,
) {
  'worklet';
  const most = room * slack;
  const least = room - most - length;
  return least > most ? (room - length) / 2 : clamp(edge, least, most);
}

export function confine(
  {x, y, scale}: Camera,
  {frame, content, slack}: Limits,
): Camera {
  'worklet';
  return {
    x: confineEdge(x, content.width * scale, frame.width, slack.x),
    y: confineEdge(y, content.height * scale, frame.height, slack.y),
    scale,
  };
}
