import type {Booth, Place, PlaceKind} from '@companion/core';
import {createSelector} from '@reduxjs/toolkit';
import sortBy from 'lodash/sortBy';
import type {RootState} from '../../store';
import {selectBooth, selectCatalogue} from '../catalogue/slice';
import {selectWalk} from './slice';

/** Anywhere that someone can be, or go. */
export type Spot = Booth | Place;

/** The most sought after first. */
const AMENITY_KINDS = [
  'toilet',
  'food',
  'first-aid',
  'desk',
  'stage',
  'exit',
  'entrance',
] satisfies PlaceKind[];

export type AmenityKind = (typeof AMENITY_KINDS)[number];
export type Amenity = Place & {kind: AmenityKind};

export const isBooth = (spot: Spot): spot is Booth => 'code' in spot;

export const selectAmenities = createSelector(
  selectCatalogue,
  catalogue =>
    catalogue?.places.filter(
      (place): place is Amenity => place.kind !== 'blocked',
    ) ?? [],
);

export const selectAmenityKinds = createSelector(selectAmenities, places =>
  AMENITY_KINDS.filter(kind => places.some(place => place.kind === kind)),
);

export const selectSpot = (
  state: RootState,
  id: string | undefined,
): Spot | undefined =>
  selectBooth(state, id) ??
  selectAmenities(state).find(place => place.id === id);

export const selectSpotsIn = createSelector(
  selectCatalogue,
  selectAmenities,
  (_state: RootState, hall: string) => hall,
  (catalogue, amenities, hall) => ({
    booths: catalogue?.booths.filter(booth => booth.hall === hall) ?? [],
    places: amenities.filter(place => place.hall === hall),
  }),
);

/** By the length of the walk from the start. */
export const nearestFirst = (state: RootState, places: Amenity[]) =>
  sortBy(places, place => selectWalk(state, place.id)?.metres ?? Infinity);
