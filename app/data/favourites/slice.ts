import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type {AppThunk, RootState} from '../../store';
import {oneAtATime} from '../../src/device/oneAtATime';
import {timingOf, wasOvertaken} from '../../store/timing';
import {favouritesApi} from './api';

interface Change {
  id: string;
  on: boolean;
  key: string;
}

interface Favourites {
  confirmed: string[];
  confirmedAt: number;
}

const initialState: Favourites = {confirmed: [], confirmedAt: 0};
const {favourites, setFavourite} = favouritesApi.endpoints;

const withChange = (ids: string[], {id, on}: Change) => [
  ...ids.filter(other => other !== id),
  ...(on ? [id] : []),
];

export const favouritesSlice = createSlice({
  name: 'favourites',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder
      .addMatcher(favourites.matchFulfilled, (state, action) => {
        if (!wasOvertaken(timingOf(action), state.confirmedAt)) {
          state.confirmed = action.payload;
        }
      })
      .addMatcher(setFavourite.matchFulfilled, (state, action) => {
        state.confirmed = withChange(
          state.confirmed,
          action.meta.arg.originalArgs,
        );
        state.confirmedAt = timingOf(action).heardAt;
      }),
});

/** Taps that the server has yet to answer. They show at once, and are never stored. */
export const favouriteTapsSlice = createSlice({
  name: 'favouriteTaps',
  initialState: [] as Change[],
  reducers: {
    made: (taps, {payload}: PayloadAction<Change>) => [...taps, payload],
    settled: taps => taps.slice(1),
  },
});

const inTurn = oneAtATime();

/** Taps reach the server in order, so that the last one wins. */
export const changeFavourite =
  (change: Change): AppThunk<Promise<void>> =>
  dispatch => {
    const {made, settled} = favouriteTapsSlice.actions;
    dispatch(made(change));
    return inTurn(async () => {
      await dispatch(setFavourite.initiate(change, {track: false}))
        .unwrap()
        .finally(() => dispatch(settled()));
    });
  };

/** The ids of the favourite Circles. */
export const selectFavourites = createSelector(
  (state: RootState) => state.personal.favourites.confirmed,
  (state: RootState) => state.favouriteTaps,
  (confirmed, taps): ReadonlySet<string> =>
    new Set(taps.reduce(withChange, confirmed)),
);
