import {
  createBoothLookup,
  createCircleSearch,
  createRouteFinder,
} from '@companion/core';
import {createSelector} from '@reduxjs/toolkit';
import {selectCatalogue} from './slice';

export const selectCircleSearch = createSelector(
  selectCatalogue,
  catalogue => catalogue && createCircleSearch(catalogue),
);

export const selectBoothLookup = createSelector(
  selectCatalogue,
  catalogue => catalogue && createBoothLookup(catalogue),
);

export const selectRouteFinder = createSelector(
  selectCatalogue,
  catalogue => catalogue && createRouteFinder(catalogue),
);
