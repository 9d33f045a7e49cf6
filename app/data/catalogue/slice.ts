import type {Booth, Catalogue, Circle} from '@companion/core';
import {createSelector, createSlice} from '@reduxjs/toolkit';
import once from 'lodash/once';
import {bundledCatalogue} from '../../src/device/bundledEvent';
import type {RootState} from '../../store';
import {catalogueApi} from './api';

const initialState: {saved: Catalogue | null} = {saved: null};

export const catalogueSlice = createSlice({
  name: 'catalogue',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder.addMatcher(
      catalogueApi.endpoints.catalogue.matchFulfilled,
      (state, {payload}) => {
        if (payload) {
          state.saved = payload;
        }
      },
    ),
});

const bundled = once(bundledCatalogue);

/** Null only on a first launch that has neither signal nor a bundled event. */
export const selectCatalogue = (state: RootState): Catalogue | null =>
  state.catalogue.saved ?? bundled();

const selectBooths = createSelector(
  selectCatalogue,
  catalogue => new Map(catalogue?.booths.map(booth => [booth.id, booth])),
);

const selectCircles = createSelector(
  selectCatalogue,
  catalogue => new Map(catalogue?.circles.map(circle => [circle.id, circle])),
);

const selectTenants = createSelector(selectCatalogue, catalogue => {
  const tenants = new Map<string, Circle[]>();
  for (const circle of catalogue?.circles ?? []) {
    circle.boothIds.forEach(id =>
      tenants.set(id, [...(tenants.get(id) ?? []), circle]),
    );
  }
  return tenants;
});

const NOBODY: Circle[] = [];

export const selectBooth = (state: RootState, id = ''): Booth | undefined =>
  selectBooths(state).get(id);

export const selectCircle = (state: RootState, id = ''): Circle | undefined =>
  selectCircles(state).get(id);

export const selectCirclesAt = (state: RootState, boothId = ''): Circle[] =>
  selectTenants(state).get(boothId) ?? NOBODY;
