import type {Circle} from '@companion/core';
import {useDeferredValue, useMemo} from 'react';
import {shallowEqual} from 'react-redux';
import {selectCircleSearch} from '../../../../data/catalogue/indexes';
import {selectFavourites} from '../../../../data/favourites/slice';
import {hasRoom, selectQueue} from '../../../../data/queue/queuesSlice';
import {useAppSelector} from '../../../../store/hooks';

export interface Filters {
  favouritesOnly?: boolean;
  queueOpen?: boolean;
  tag?: string;
}

/** Best first. Undefined until there is a catalogue. */
export function useFoundCircles(
  typed: string,
  {favouritesOnly, queueOpen, tag}: Filters = {},
): Circle[] | undefined {
  const search = useAppSelector(selectCircleSearch);
  const query = useDeferredValue(typed);
  const found = useMemo(
    () => search?.(query).filter(circle => !tag || circle.tags.includes(tag)),
    [search, query, tag],
  );
  return useAppSelector(
    state =>
      favouritesOnly || queueOpen
        ? found?.filter(
            ({id, boothIds}) =>
              (!favouritesOnly || selectFavourites(state).has(id)) &&
              (!queueOpen ||
                boothIds.some(boothId => hasRoom(selectQueue(state, boothId)))),
          )
        : found,
    shallowEqual,
  );
}
