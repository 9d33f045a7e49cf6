import type {AuctionLot, Bid, LotUpdate} from '@companion/core';
import {createSelector, createSlice, isAnyOf} from '@reduxjs/toolkit';
import type {RootState} from '../../store';
import {heard} from '../../store/actions';
import {createLedger, type Ledger} from '../../store/ledger';
import {timingOf} from '../../store/timing';
import {auctionApi} from './api';

/** The part of a lot that bidding changes. It can be heard of before the lot itself. */
type Standing = Pick<AuctionLot, 'id' | (keyof AuctionLot & keyof LotUpdate)>;

interface History {
  bids: Ledger<Bid>;
  /** The lot's version up to which no bid was missed. Null until it has been fetched. */
  wholeTo: number | null;
}

interface Auction {
  listed: AuctionLot[] | null;
  standings: Ledger<Standing>;
  histories: Record<string, History>;
}

const {lots, lot, placeBid} = auctionApi.endpoints;
const standings = createLedger<Standing>(
  ({id}) => id,
  ({version}) => version,
);
const bids = createLedger<Bid>(
  ({id}) => id,
  () => 0,
);
const initialState: Auction = {listed: null, standings: {}, histories: {}};

const historyOf = ({histories}: Auction, id: string) =>
  (histories[id] ??= {bids: {}, wholeTo: null});

export const auctionSlice = createSlice({
  name: 'auction',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(heard['lot:update'], (state, action) => {
        const {lotId: id, bid, ...standing} = action.payload;
        const history = historyOf(state, id);
        standings.put(state.standings, {id, ...standing}, timingOf(action));
        if (bid) {
          bids.put(history.bids, bid, timingOf(action));
        }
        if (history.wholeTo === standing.version - 1) {
          history.wholeTo = standing.version;
        }
      })
      .addMatcher(lots.matchFulfilled, (state, action) => {
        state.listed = action.payload;
        standings.replace(state.standings, action.payload, timingOf(action));
      })
      .addMatcher(
        isAnyOf(lot.matchFulfilled, placeBid.matchFulfilled),
        (state, action) => {
          const {bids: listed, ...standing} = action.payload;
          const history = historyOf(state, standing.id);
          const timing = timingOf(action);
          standings.put(state.standings, standing, timing);
          // A retried bid gets its first reply, which can be older than its request.
          if (standing.version === state.standings[standing.id]?.item.version) {
            bids.replace(history.bids, listed, timing);
            history.wholeTo = standing.version;
          } else {
            listed.forEach(bid => bids.put(history.bids, bid, timing));
            history.wholeTo = Math.max(history.wholeTo ?? 0, standing.version);
          }
        },
      ),
});

/** In the organiser's order. Null until they have been fetched once. */
export const selectLots = createSelector(
  (state: RootState) => state.auction.listed,
  (state: RootState) => state.auction.standings,
  (listed, latest): AuctionLot[] | null =>
    listed?.map(each => ({...each, ...latest[each.id]?.item})) ?? null,
);

/** A busy server sends only a lot's latest update, and a socket can lose some. */
export const selectMissesBids = ({auction}: RootState, id: string): boolean =>
  (auction.histories[id]?.wholeTo ?? Infinity) <
  (auction.standings[id]?.item.version ?? 0);
