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

/** In screen points: the round buttons' height, and the room for a marker beside what is shown. */
const BUTTONS = 100;
const MARGIN = {marker: 48, door: 84};

const padded = (clear: Rect, side = MARGIN.marker) =>
  rectAbout(
    middleOf(clear),
    clear.w - 2 * side,
    Math.max(clear.h - 2 * MARGIN.marker, clear.h / 2),
  );

function cameraFor(
  {aim, selected, walk, step}: Journey,
  hall: Hall,
  clear: Rect,
  limits: HallLimits,
): Camera {
  const leg = walk?.legs[step];
  if (aim.on === 'spot') {
    return cameraOn(aim.spot, clear, limits, aim.scale);
  }
  if (aim.on !== 'step' || !leg) {
    return cameraOn(rectOf(hall), clear, limits);
  }
  const goal = selected?.hall === hall.code ? [selected] : [];
  const room = {...clear, h: Math.max(clear.h - BUTTONS, clear.h / 2)};
  const side = walk.legs.length > 1 ? MARGIN.door : MARGIN.marker;
  const area = boundsOf([...leg.points, ...goal]);
  return filling(cameraOn(area, padded(room, side), limits), room, limits);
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
