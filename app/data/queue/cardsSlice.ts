import type {QueueCard} from '@companion/core';
import {createSlice, isAnyOf} from '@reduxjs/toolkit';
import {heard} from '../../store/actions';
import {createLedger, type Ledger} from '../../store/ledger';
import {timingOf} from '../../store/timing';
import {queueApi} from './api';

const {myCards, joinQueue, cancelCard} = queueApi.endpoints;
const ledger = createLedger<QueueCard>(
  card => card.id,
  card => card.version,
);
const initialState: {byId: Ledger<QueueCard>; loaded: boolean} = {
  byId: {},
  loaded: false,
};

export const cardArrived = isAnyOf(
  heard['card:update'],
  joinQueue.matchFulfilled,
  cancelCard.matchFulfilled,
);

export const cardsSlice = createSlice({
  name: 'cards',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder
      .addMatcher(cardArrived, ({byId}, action) =>
        ledger.put(byId, action.payload, timingOf(action)),
      )
      .addMatcher(myCards.matchFulfilled, (state, action) => {
        ledger.replace(state.byId, action.payload, timingOf(action));
        state.loaded = true;
      }),
});
