import {mainEntrance} from '@companion/core';
import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type {RootState} from '../../store';
import {selectRouteFinder} from '../catalogue/indexes';
import {selectCatalogue} from '../catalogue/slice';

const initialState: {hereId: string | null} = {hereId: null};

/** Where the user last said that they were: a booth or a place. */
export const positionSlice = createSlice({
  name: 'position',
  initialState,
  reducers: {
    positionSet(state, {payload}: PayloadAction<string | null>) {
      state.hereId = payload;
    },
  },
});

export const {positionSet} = positionSlice.actions;

const selectHereId = (state: RootState) => state.personal.position.hereId;

/** Where routes begin: "I'm here", or else the entrance. */
export const selectStart = createSelector(
  selectCatalogue,
  selectHereId,
  (catalogue, hereId) =>
    catalogue
      ? ([...catalogue.places, ...catalogue.booths].find(
          spot => spot.id === hereId,
        ) ?? mainEntrance(catalogue))
      : undefined,
);

/** The walk from the start to a booth or place, or null if there is no way. */
export const selectWalk = createSelector(
  selectRouteFinder,
  selectStart,
  (_state: RootState, toId: string | undefined) => toId,
  (findRoute, start, toId) =>
    findRoute && start && toId ? findRoute(start.id, toId) : null,
);
