import type {User} from '@companion/core';
import {createSlice, isAnyOf} from '@reduxjs/toolkit';
import merge from 'lodash/merge';
import type {RootState} from '../../store';
import {signedOut} from '../../store/actions';
import {timingOf, wasOvertaken} from '../../store/timing';
import {accountApi} from './api';

interface Account {
  user: User | null;
  /** The session ended by itself, and Sign In has yet to be shown. */
  expired: boolean;
  /** This phone has asked for the account to be deleted, whether or not it heard back. */
  deletionAsked?: boolean;
  /** When the server last confirmed a change, on the phone's clock. */
  changedAt?: number;
}

const initialState: Account = {user: null, expired: false};
const {me, signIn, updateMe, deleteMe} = accountApi.endpoints;

export const userArrived = isAnyOf(
  me.matchFulfilled,
  signIn.matchFulfilled,
  updateMe.matchFulfilled,
);

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    expiryShown(state) {
      state.expired = false;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(signedOut, (state, {payload}) => {
        state.expired = payload.expired;
      })
      .addMatcher(deleteMe.matchPending, state => {
        state.deletionAsked = true;
      })
      // Replies carry no version, so each counts only for what it alone can know.
      .addMatcher(updateMe.matchFulfilled, (state, action) => {
        merge(state.user, action.meta.arg.originalArgs.body);
        state.changedAt = timingOf(action).heardAt;
      })
      .addMatcher(
        isAnyOf(me.matchFulfilled, signIn.matchFulfilled),
        (state, action) => {
          if (!wasOvertaken(timingOf(action), state.changedAt)) {
            state.user = action.payload;
          }
        },
      ),
});

export const {expiryShown} = accountSlice.actions;

export const selectUser = (state: RootState): User | null =>
  state.personal.account.user;
export const selectUserId = (state: RootState): string | undefined =>
  selectUser(state)?.id;
