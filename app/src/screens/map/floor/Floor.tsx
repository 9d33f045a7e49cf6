import type {Hall, Rect} from '@companion/core';
import {
  useCallback,
  useImperativeHandle,
  useLayoutEffect,
  useMemo,
  useRef,
  type Ref,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDerivedValue} from 'react-native-reanimated';
import {selectSpotsIn} from '../../../../data/floor/spots';
import {useAppSelector} from '../../../../store/hooks';
import {PanZoom, type Point, type Size} from '../../../ui';
import {boundsOf, overlap} from '../layout/areas';
import {limitsOf} from '../layout/framing';
import {tapped} from '../layout/markers';
import {lineOf, strokesOf} from '../layout/strokes';
import type {Journey} from '../parts/useJourney';
import {ZoomContext} from './Anchor';
import {BoothShapes} from './BoothShapes';
import {FloorImage} from './FloorImage';
import {Labels} from './Labels';
import {FloorMarker} from './Markers';
import {RouteLine} from './RouteLine';
import {useFloorCamera} from './useFloorCamera';
import {useLabels} from './useLabels';
import {useMarkers} from './useMarkers';

/** Labels, the route and markers share this many views, however large the hall. */
const MOST_VIEWS = 285;
const VIEWS_PER_MARKER = 5;

export interface FloorHandle {
  zoomBy(factor: number): void;
}

interface Props {
  hall: Hall;
  frame: Size;
  clear: Rect;
  journey: Journey;
  onTapNothing(): void;
  ref: Ref<FloorHandle>;
}

/** One hall. Fingers only move what is drawn; it is drawn anew for where they leave it. */
export function Floor({hall, frame, clear, journey, onTapNothing, ref}: Props) {
  const {booths, places} = useAppSelector(state =>
    selectSpotsIn(state, hall.code),
  );
  const limits = useMemo(
    () => limitsOf(hall, booths, frame),
    [hall, booths, frame],
  );
  const latestTap = useRef(tap);
  useLayoutEffect(() => {
    latestTap.current = tap;
  });
  const onTap = useCallback((point: Point) => latestTap.current(point), []);
  const {control, sight, zoomBy, zoomInto} = useFloorCamera({
    hall,
    limits,
    clear,
    journey,
    onTap,
  });
  useImperativeHandle(ref, () => ({zoomBy}));
  const {camera} = control;
  const zoom = useDerivedValue(() => camera.get().scale);

  const {scale} = sight;
  const {selected, walk, step} = journey;
  const selectedId = selected?.id;
  const route = useMemo(
    () =>
      strokesOf(walk && selected ? lineOf(walk, step, selected) : [], sight),
    [walk, step, selected, sight],
  );
  const inSight = useMemo(
    () => booths.filter(booth => overlap(booth, sight.area)),
    [booths, sight],
  );
  const labels = useLabels(booths, inSight, sight);
  const showsCodes = labels.some(({kind}) => kind === 'code');
  const spare =
    MOST_VIEWS - labels.length - route.lines.length - route.arrows.length;
  const {markers, favouriteIds, cardIds} = useMarkers({
    hall,
    booths,
    lettered: showsCodes ? inSight : undefined,
    places,
    sight,
    journey,
    most: Math.floor(spare / VIEWS_PER_MARKER),
  });

  function tap(point: Point) {
    const target = tapped(point, scale, markers, [...inSight, ...places]);
    if (!target) {
      onTapNothing();
    } else if (target.kind === 'cluster') {
      zoomInto(boundsOf(target.booths));
    } else if (target.kind === 'door') {
      journey.follow(target.step);
    } else {
      journey.look(target.spot, scale < limits.legible ? undefined : scale);
    }
  }

  // Laid out at its size on screen and then shrunk to the floor's, so that the zoom leaves it sharp.
  const sharp = {
    width: hall.width * scale,
    height: hall.height * scale,
    transform: [{scale: 1 / scale}],
  };
  return (
    <PanZoom control={control} testID="floor">
      <FloorImage key={hall.imageUrl} url={hall.imageUrl} />
      <View aria-hidden style={[styles.sharp, sharp]}>
        <BoothShapes
          booths={inSight}
          sight={sight}
          favouriteIds={favouriteIds}
          cardIds={cardIds}
          selectedId={selectedId}
        />
        <RouteLine {...route} scale={scale} />
        <Labels labels={labels} scale={scale} selectedId={selectedId} />
      </View>
      <ZoomContext value={zoom}>
        {markers.map(marker => (
          <FloorMarker key={marker.key} marker={marker} />
        ))}
      </ZoomContext>
    </PanZoom>
  );
}

const styles = StyleSheet.create({
  sharp: {position: 'absolute', transformOrigin: 'left top'},
});
