import type {Hall, Rect} from '@companion/core';
import isEqual from 'lodash/isEqual';
import {useCallback, useEffect, useMemo, useRef, useState} from 'react';
import {
  middleOf,
  rectOf,
  usePanZoom,
  zoomAbout,
  type Camera,
  type Point,
} from '../../../ui';
import {boundsOf, rectAbout} from '../layout/areas';
import {cameraOn, filling, sightOf, type HallLimits} from '../layout/framing';
import type {Journey} from '../parts/useJourney';

/** Leaves room for the markers at the ends of what is shown. */
const padded = (clear: Rect) =>
  rectAbout(middleOf(clear), clear.w * 0.62, clear.h * 0.66);

function cameraFor(
  {aim, selected, walk, step}: Journey,
  hall: Hall,
  clear: Rect,
  limits: HallLimits,
): Camera {
  const goal = selected?.hall === hall.code ? [selected] : [];
  const leg = walk?.legs[step];
  if (aim.on === 'spot') {
    return cameraOn(aim.spot, clear, limits, aim.scale);
  }
  return aim.on === 'step' && leg
    ? filling(
        cameraOn(boundsOf([...leg.points, ...goal]), padded(clear), limits),
        clear,
        limits,
      )
    : cameraOn(rectOf(hall), clear, limits);
}

interface Options {
  hall: Hall;
  limits: HallLimits;
  /** The part of the screen that nothing covers. */
  clear: Rect;
  journey: Journey;
  onTap(point: Point): void;
}

/** Keeps what the journey aims at in the clear, until the user moves the map. */
export function useFloorCamera({hall, limits, clear, journey, onTap}: Options) {
  const wanted = cameraFor(journey, hall, clear, limits);
  const [heading, setHeading] = useState(wanted);
  const following = useRef(true);

  const onHeading = useCallback((camera: Camera, byUser: boolean) => {
    following.current &&= !byUser;
    setHeading(last => (isEqual(last, camera) ? last : camera));
  }, []);
  const control = usePanZoom({limits, initial: wanted, onTap, onHeading});

  const {x, y, scale} = wanted;
  useEffect(() => {
    following.current = journey.aim.on !== 'nothing';
  }, [journey.aim]);
  useEffect(() => {
    if (following.current) {
      control.moveTo({x, y, scale});
    }
  }, [control, journey.aim, x, y, scale]);

  return {
    control,
    sight: useMemo(() => sightOf(heading, limits.frame), [heading, limits]),
    zoomBy: (factor: number) =>
      control.moveTo(zoomAbout(heading, middleOf(clear), factor, limits), true),
    /** Always closer than now, so that a group of markers comes apart. */
    zoomInto(area: Rect) {
      const minScale = Math.min(heading.scale * 1.6, limits.maxScale);
      const most = Math.max(minScale, limits.closeUp);
      control.moveTo(
        cameraOn(area, padded(clear), {...limits, minScale}, most),
        true,
      );
    },
  };
}
