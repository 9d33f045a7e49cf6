import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import clamp from 'lodash/clamp';
import type {RootState} from '../../store';
import {clockCompared} from '../../store/actions';
import type {Failure} from '../../store/failure';

interface Connection {
  /** `live` is a connected socket on a cache that has caught up. */
  status: 'starting' | 'live' | 'lost';
  /** Why the last catch-up failed, if it did. */
  failure: Failure | null;
  /** When the cache was last known to be current, on the server's clock. */
  syncedAt: number | null;
  /** How far the server's clock is ahead of the phone's. */
  clockOffset: number;
}

const initialState: Connection = {
  status: 'starting',
  failure: null,
  syncedAt: null,
  clockOffset: 0,
};

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    statusChanged(state, {payload}: PayloadAction<Connection['status']>) {
      state.status = payload;
    },
    /** Takes the phone's time. */
    synced(state, {payload}: PayloadAction<number>) {
      state.syncedAt = payload + state.clockOffset;
    },
    catchUpEnded(state, {payload}: PayloadAction<Failure | null>) {
      state.failure = payload;
    },
  },
  extraReducers: builder =>
    builder.addCase(clockCompared, (state, {payload}) => {
      state.clockOffset = clamp(
        state.clockOffset,
        payload.atLeast,
        payload.atMost,
      );
    }),
});

export const {statusChanged, synced, catchUpEnded} = connectionSlice.actions;

export const serverNow = (state: RootState): number =>
  Date.now() + state.connection.clockOffset;

export const selectIsLive = (state: RootState): boolean =>
  state.connection.status === 'live';

/** The time of the figures on screen, once the connection is lost. Null while they can be trusted. */
export const selectStaleSince = ({connection}: RootState): number | null =>
  connection.status === 'lost' ? connection.syncedAt : null;

/** Neither the socket nor polling gets through. */
export const selectIsCutOff = ({connection}: RootState): boolean =>
  connection.status === 'lost' && connection.failure !== null;
