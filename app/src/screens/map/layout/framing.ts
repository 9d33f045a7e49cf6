import type {Booth, Hall, Rect} from '@companion/core';
import clamp from 'lodash/clamp';
import {
  confine,
  middleOf,
  pin,
  rectOf,
  scaleToFit,
  toContent,
  type Camera,
  type Limits,
  type Size,
} from '../../../ui';
import {widen} from './areas';
import {legibleScale} from './labels';

/** Enough for any booth, even one in a corner, to be centred above the sheet. */
const SLACK = {x: 0.5, y: 0.8};
const CLOSE_UP_POINTS_PER_METRE = 22;
/** Drawn beyond each edge of the screen, for a drag to uncover. */
const OVERSCAN = 72;

export interface HallLimits extends Limits {
  /** From here on, booth codes can be read. */
  legible: number;
  /** For showing one booth among its neighbours. */
  closeUp: number;
}

export function limitsOf(hall: Hall, booths: Booth[], frame: Size): HallLimits {
  const whole = scaleToFit(rectOf(hall), rectOf(frame));
  const legible = legibleScale(booths);
  const closeUp = Math.max(
    whole,
    legible * 1.15,
    hall.metresPerPixel * CLOSE_UP_POINTS_PER_METRE,
  );
  return {
    frame,
    content: {width: hall.width, height: hall.height},
    minScale: whole / 2,
    maxScale: closeUp * 2.5,
    slack: SLACK,
    legible,
    closeUp,
  };
}

/** Centres an area of the floor in the uncovered part of the screen, as large as fits, up to `most`. */
export const cameraOn = (
  area: Rect,
  clear: Rect,
  limits: HallLimits,
  most = limits.closeUp,
): Camera =>
  pin(
    middleOf(area),
    middleOf(clear),
    clamp(scaleToFit(area, clear), limits.minScale, most),
  );

/** Slides the floor up or down, to show more of it in place of the blank beyond its edge. */
export function filling(camera: Camera, clear: Rect, limits: Limits): Camera {
  const {y} = confine(
    {...camera, y: camera.y - clear.y},
    {
      ...limits,
      frame: {width: clear.w, height: clear.h},
      slack: {x: 0, y: 0.1},
    },
  );
  return {...camera, y: y + clear.y};
}

/** The part of the floor that is drawn, and the scale that it is drawn for. */
export interface Sight {
  area: Rect;
  scale: number;
}

export const sightOf = (camera: Camera, frame: Size): Sight => ({
  scale: camera.scale,
  area: widen(
    {
      ...toContent(camera, {x: 0, y: 0}),
      w: frame.width / camera.scale,
      h: frame.height / camera.scale,
    },
    OVERSCAN / camera.scale,
  ),
});
