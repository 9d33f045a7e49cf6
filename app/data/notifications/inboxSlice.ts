import {toIso, type InboxItem} from '@companion/core';
import {createSelector, createSlice} from '@reduxjs/toolkit';
import orderBy from 'lodash/orderBy';
import type {RootState} from '../../store';
import {heard} from '../../store/actions';
import {createLedger, itemsOf, type Ledger} from '../../store/ledger';
import {timingOf} from '../../store/timing';
import {notificationsApi} from './api';

const {inbox, markRead} = notificationsApi.endpoints;
const ledger = createLedger<InboxItem>(
  item => item.id,
  item => (item.readAt ? 1 : 0),
);
const initialState: {byId: Ledger<InboxItem>; loaded: boolean} = {
  byId: {},
  loaded: false,
};

export const inboxSlice = createSlice({
  name: 'inbox',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(heard['notification:new'], ({byId}, action) =>
        ledger.put(byId, action.payload, timingOf(action)),
      )
      .addMatcher(inbox.matchFulfilled, (state, action) => {
        ledger.replace(state.byId, action.payload, timingOf(action));
        state.loaded = true;
      })
      .addMatcher(markRead.matchFulfilled, ({byId}, action) => {
        const timing = timingOf(action);
        action.meta.arg.originalArgs.body.ids
          .flatMap(id => byId[id]?.item ?? [])
          .forEach(item =>
            ledger.put(byId, {...item, readAt: toIso(timing.heardAt)}, timing),
          );
      }),
});

/** Newest first. Null until it has been fetched once. */
export const selectInbox = createSelector(
  (state: RootState) => state.personal.inbox,
  ({byId, loaded}) =>
    loaded
      ? orderBy(itemsOf(byId), ['createdAt', 'id'], ['desc', 'desc'])
      : null,
);
