import type {Booth, Hall} from '@companion/core';
import {useMemo} from 'react';
import {shallowEqual} from 'react-redux';
import {
  readCardBooths,
  readOpenBooths,
  selectFavouriteBooths,
} from '../../../../data/floor/marks';
import {isBooth, type Amenity} from '../../../../data/floor/spots';
import {useAppSelector} from '../../../../store/hooks';
import {middleOf} from '../../../ui';
import {clusterBooths} from '../layout/clusters';
import type {Sight} from '../layout/framing';
import {
  anchorOf,
  clusterMarker,
  intoAisle,
  placeMarkers,
  type BoothMarker,
  type Marker,
} from '../layout/markers';
import type {Journey} from '../parts/useJourney';

/** The start, the doors on the way and the goal, where they are in this hall. */
function journeyMarkers({start, selected, walk, step}: Journey, hall: Hall) {
  const markers: Marker[] = [];
  const legs = walk?.legs ?? [];
  const points = legs[step]?.points;
  if (start?.hall === hall.code) {
    const inAisle = isBooth(start) ? legs[0]?.points[0] : undefined;
    const at = inAisle ?? anchorOf(start);
    markers.push({key: 'here', at, kind: 'here', spot: start});
  }
  for (const next of [step - 1, step + 1]) {
    const onward = next > step;
    const at = points?.[onward ? points.length - 1 : 0];
    const beyond = legs[next];
    if (at && beyond) {
      const key = `door ${next}`;
      markers.push({
        key,
        at,
        kind: 'door',
        step: next,
        hall: beyond.hall,
        onward,
      });
    }
  }
  if (selected?.hall === hall.code && selected.id !== start?.id) {
    const at = anchorOf(selected);
    markers.push({key: 'pin', at, kind: 'pin', spot: selected});
  }
  return markers;
}

interface Scene {
  hall: Hall;
  booths: Booth[];
  /** The booths in sight, if their codes show. */
  lettered: Booth[] | undefined;
  places: Amenity[];
  sight: Sight;
  journey: Journey;
  most: number;
}

/** The markers in sight, lowest first. The user's cards and the journey's own are never grouped. */
export function useMarkers({
  hall,
  booths,
  lettered,
  places,
  sight,
  journey,
  most,
}: Scene) {
  const favouriteIds = useAppSelector(selectFavouriteBooths, shallowEqual);
  const openIds = useAppSelector(readOpenBooths, shallowEqual);
  const cardIds = useAppSelector(readCardBooths, shallowEqual);
  const selectedId = journey.selected?.id;

  const {favourite, open, held, clustersIn} = useMemo(() => {
    const sets = {favourite: new Set(favouriteIds), open: new Set(openIds)};
    const others = booths.filter(({id}) => id !== selectedId);
    const marked = others.filter(
      ({id}) =>
        (sets.favourite.has(id) || sets.open.has(id)) && !cardIds.includes(id),
    );
    return {
      ...sets,
      held: others.filter(({id}) => cardIds.includes(id)),
      clustersIn: clusterBooths(marked, hall, sight.scale),
    };
  }, [booths, hall, sight.scale, favouriteIds, openIds, cardIds, selectedId]);

  const settle = (marker: BoothMarker) =>
    lettered ? intoAisle(marker, lettered, sight.scale) : marker;
  const own = [
    ...held.map(spot =>
      settle({
        key: spot.id,
        at: middleOf(spot),
        kind: 'card',
        spot,
        starred: favourite.has(spot.id),
      }),
    ),
    ...journeyMarkers(journey, hall),
  ];
  const amenities = placeMarkers(
    places.filter(({id}) => id !== selectedId),
    sight,
    own.filter(({kind}) => kind !== 'pin'),
  );
  // While a route is being followed, nothing else may cover it.
  const clusters = journey.isGuiding
    ? []
    : clustersIn(sight.area, most - own.length - amenities.length);
  const grouped = clusters.map(cluster =>
    settle(clusterMarker(cluster, open, favourite)),
  );
  return {markers: [...amenities, ...grouped, ...own], favouriteIds, cardIds};
}
