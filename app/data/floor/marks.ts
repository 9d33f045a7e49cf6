import {isActive} from '@companion/core';
import {createSelector} from '@reduxjs/toolkit';
import type {RootState} from '../../store';
import {selectCatalogue} from '../catalogue/slice';
import {selectFavourites} from '../favourites/slice';
import {readCards} from '../queue/liveCards';
import {hasRoom, selectQueue} from '../queue/queuesSlice';

/** The ids of the booths of favourite Circles. */
export const selectFavouriteBooths = createSelector(
  selectCatalogue,
  selectFavourites,
  (catalogue, favourites) =>
    catalogue?.circles.flatMap(({id, boothIds}) =>
      favourites.has(id) ? boothIds : [],
    ) ?? [],
);

/** The ids of the booths whose queue can be joined. */
export const readOpenBooths = (state: RootState): string[] =>
  Object.keys(state.queues.byBooth).filter(id =>
    hasRoom(selectQueue(state, id)),
  );

/** The ids of the booths where the user holds a card, in an order that queues do not change. */
export const readCardBooths = (state: RootState): string[] =>
  readCards(state)
    .filter(card => isActive(card.status))
    .map(card => card.boothId)
    .sort();
