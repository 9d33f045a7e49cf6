import {INBOX_LIMIT} from '@companion/core';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

interface Alerts {
  /** When this account came to this phone, on the server's clock. What is older is history. */
  since: number | null;
  /** The notifications that have had their one alert, newest last. */
  raisedIds: string[];
  /** The push handle that the server has for this phone. */
  sentHandle: string | null;
}

const initialState: Alerts = {since: null, raisedIds: [], sentHandle: null};

export const alertsSlice = createSlice({
  name: 'alerts',
  initialState,
  reducers: {
    listeningBegan(state, {payload}: PayloadAction<number>) {
      state.since ??= payload;
    },
    alertRaised(state, {payload}: PayloadAction<string>) {
      state.raisedIds = [...state.raisedIds, payload].slice(-INBOX_LIMIT);
    },
    handleSent(state, {payload}: PayloadAction<string>) {
      state.sentHandle = payload;
    },
  },
});

export const {listeningBegan, alertRaised, handleSent} = alertsSlice.actions;
