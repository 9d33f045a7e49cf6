import type {BoothConsole} from '@companion/core';
import {createSelector, createSlice, isAnyOf} from '@reduxjs/toolkit';
import type {RootState} from '../../store';
import {createLedger, type Ledger} from '../../store/ledger';
import {timingOf, wasOvertaken} from '../../store/timing';
import {staffApi} from './api';

const {endpoints} = staffApi;
const ledger = createLedger<BoothConsole>(
  queue => queue.boothId,
  queue => queue.version,
);
const initialState: {byBooth: Ledger<BoothConsole>} = {byBooth: {}};

const acted = isAnyOf(
  endpoints.configureQueue.matchFulfilled,
  endpoints.callNext.matchFulfilled,
  endpoints.callNumber.matchFulfilled,
  endpoints.skipNoShow.matchFulfilled,
  endpoints.serveNumber.matchFulfilled,
  endpoints.endQueue.matchFulfilled,
);

export const consolesSlice = createSlice({
  name: 'consoles',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder
      .addMatcher(acted, ({byBooth}, action) =>
        ledger.put(byBooth, action.payload, timingOf(action)),
      )
      .addMatcher(
        endpoints.boothConsole.matchFulfilled,
        ({byBooth}, action) => {
          const {boothId} = action.payload;
          const timing = timingOf(action);
          // A fresh reading outranks older news, as after a restored backup.
          if (!wasOvertaken(timing, byBooth[boothId]?.heardAt)) {
            delete byBooth[boothId];
          }
          ledger.put(byBooth, action.payload, timing);
        },
      ),
});

/** The newest reply, which alone knows of called cards. */
const selectReplied = (state: RootState, boothId: string) =>
  state.personal.consoles.byBooth[boothId]?.item;

const selectBroadcast = (state: RootState, boothId: string) =>
  state.queues.byBooth[boothId]?.item;

/** The queue has changed since its called cards were fetched. */
export const selectIsBehind = (state: RootState, boothId: string): boolean =>
  (selectBroadcast(state, boothId)?.version ?? 0) >
  (selectReplied(state, boothId)?.version ?? 0);

/** The newest reply, under the queue's public figures where those are newer still. */
export const selectConsole = createSelector(
  [selectReplied, selectBroadcast, selectIsBehind],
  (replied, broadcast, isBehind): BoothConsole | undefined =>
    replied && isBehind ? {...replied, ...broadcast} : replied,
);
