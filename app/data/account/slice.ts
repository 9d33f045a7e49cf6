import type {User} from '@companion/core';
import {createSlice, isAnyOf} from '@reduxjs/toolkit';
import type {RootState} from '../../store';
import {signedOut} from '../../store/actions';
import {accountApi} from './api';

interface Account {
  user: User | null;
  /** The session ended by itself, and Sign In has yet to be shown. */
  expired: boolean;
  /** This phone has asked for the account to be deleted, whether or not it heard back. */
  deletionAsked?: boolean;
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
      .addMatcher(userArrived, (state, {payload}) => {
        state.user = payload;
      }),
});

export const {expiryShown} = accountSlice.actions;

export const selectUser = (state: RootState): User | null =>
  state.personal.account.user;
export const selectUserId = (state: RootState): string | undefined =>
  selectUser(state)?.id;
