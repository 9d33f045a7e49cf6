import {fold, foldWords, type Booth, type Circle} from '@companion/core';
import {useDeferredValue, useMemo} from 'react';
import {
  selectBoothLookup,
  selectCircleSearch,
} from '../../../../data/catalogue/indexes';
import {selectBooth, selectCirclesAt} from '../../../../data/catalogue/slice';
import {selectFavourites} from '../../../../data/favourites/slice';
import {readCardBooths} from '../../../../data/floor/marks';
import {
  nearestFirst,
  selectAmenities,
  type Amenity,
  type Spot,
} from '../../../../data/floor/spots';
import type {RootState} from '../../../../store';
import {useAppSelector, useAppStore} from '../../../../store/hooks';
import {useText} from '../../../hooks/useText';

export interface Result {
  spot: Spot;
  circle?: Circle;
}

/** One result for each Circle there, or one for the empty booth. */
function atBooth(state: RootState, spot: Booth | undefined): Result[] {
  if (!spot) {
    return [];
  }
  const circles = selectCirclesAt(state, spot.id);
  return circles.length ? circles.map(circle => ({spot, circle})) : [{spot}];
}

/** Adds the Circles that are not listed yet, each at the booth that runs its queue. */
function withCircles(state: RootState, first: Result[], circles: Circle[]) {
  const listed = new Set(first.map(result => result.circle));
  return first.concat(
    circles.flatMap(circle => {
      const booths = circle.boothIds.map(id => selectBooth(state, id));
      const spot = booths.find(booth => booth?.queueEnabled) ?? booths[0];
      return spot && !listed.has(circle) ? {spot, circle} : [];
    }),
  );
}

/** Latin, or one Thai letter, must begin a word. The rest may be anywhere: those scripts do not mark their words. */
function answers(name: string, wanted: string): boolean {
  const words = foldWords(name);
  return /^\w|^[ก-๛]$/.test(wanted)
    ? words.some((_word, at) => words.slice(at).join('').startsWith(wanted))
    : wanted !== '' && words.join('').includes(wanted);
}

/** Best first. Before anything is typed: the booths of the user's cards and favourites. */
export function useResults(typed: string): Result[] {
  const {t} = useText();
  const store = useAppStore();
  const search = useAppSelector(selectCircleSearch);
  const favourites = useAppSelector(selectFavourites);
  const query = useDeferredValue(typed.trim());
  return useMemo(() => {
    const state = store.getState();
    const circles = search?.(query) ?? [];
    if (!query) {
      return withCircles(
        state,
        readCardBooths(state).flatMap(id =>
          atBooth(state, selectBooth(state, id)),
        ),
        circles.filter(({id}) => favourites.has(id)),
      );
    }
    const wanted = fold(query);
    const isMeant = ({name, kind}: Amenity) =>
      [
        ...Object.values(name),
        t(`map.${kind}`),
        kind === 'toilet' ? t('map.toiletWords') : '',
      ].some(words => answers(words, wanted));
    const places = nearestFirst(state, selectAmenities(state).filter(isMeant));
    return withCircles(
      state,
      [
        ...atBooth(state, selectBoothLookup(state)?.(query)),
        ...places.map(spot => ({spot})),
      ],
      circles,
    );
  }, [store, search, favourites, query, t]);
}
