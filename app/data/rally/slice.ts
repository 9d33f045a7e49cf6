import type {
  Prize,
  PrizeClaim,
  RallyStamp,
  ReplyOf,
  routes,
} from '@companion/core';
import {createSelector, createSlice} from '@reduxjs/toolkit';
import type {RootState} from '../../store';
import {createLedger, type Ledger} from '../../store/ledger';
import {timingOf} from '../../store/timing';
import {rallyApi} from './api';

interface Rally {
  course: ReplyOf<typeof routes.rally> | null;
  stamps: Ledger<RallyStamp>;
  claims: Ledger<PrizeClaim>;
  progressLoaded: boolean;
}

export interface PrizeTier extends Prize {
  stage: 'locked' | 'unlocked' | 'outOfStock' | PrizeClaim['status'];
  claim?: PrizeClaim;
}

const {rally, myRally, collectStamp, claimPrize} = rallyApi.endpoints;
const stamps = createLedger<RallyStamp>(
  stamp => stamp.checkpointId,
  () => 0,
);
const claims = createLedger<PrizeClaim>(
  claim => claim.prizeId,
  claim => (claim.status === 'redeemed' ? 1 : 0),
);
const initialState: Rally = {
  course: null,
  stamps: {},
  claims: {},
  progressLoaded: false,
};

/** Kept on the phone, so that a redeem QR shows without signal. */
export const rallySlice = createSlice({
  name: 'rally',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder
      .addMatcher(rally.matchFulfilled, (state, {payload}) => {
        state.course = payload;
      })
      .addMatcher(myRally.matchFulfilled, (state, action) => {
        stamps.replace(state.stamps, action.payload.stamps, timingOf(action));
        claims.replace(state.claims, action.payload.claims, timingOf(action));
        state.progressLoaded = true;
      })
      .addMatcher(collectStamp.matchFulfilled, (state, action) =>
        stamps.put(state.stamps, action.payload, timingOf(action)),
      )
      .addMatcher(claimPrize.matchFulfilled, (state, action) =>
        claims.put(state.claims, action.payload, timingOf(action)),
      ),
});

function unclaimedStage(prize: Prize, collected: number): PrizeTier['stage'] {
  if (prize.stock === 0) {
    return 'outOfStock';
  }
  return collected >= prize.requiredCount ? 'unlocked' : 'locked';
}

/** The course, marked with the user's progress. Null until both have been fetched; a visitor has none to fetch. */
export const selectRally = createSelector(
  (state: RootState) => state.personal.rally,
  (state: RootState) => state.personal.account.user !== null,
  ({course, progressLoaded, ...mine}, signedIn) => {
    if (!course || (signedIn && !progressLoaded)) {
      return null;
    }
    const collected = Object.keys(mine.stamps).length;
    return {
      collected,
      checkpoints: course.checkpoints.map(checkpoint => ({
        ...checkpoint,
        stamped: checkpoint.id in mine.stamps,
      })),
      prizes: course.prizes.map((prize): PrizeTier => {
        const claim = mine.claims[prize.id]?.item;
        return {
          ...prize,
          claim,
          stage: claim?.status ?? unclaimedStage(prize, collected),
        };
      }),
    };
  },
);
