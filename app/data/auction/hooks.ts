import {lotStatusAt, type Artwork, type AuctionLot} from '@companion/core';
import keyBy from 'lodash/keyBy';
import sortBy from 'lodash/sortBy';
import {useMemo} from 'react';
import {allOf} from '../../store/allOf';
import {useAppSelector} from '../../store/hooks';
import {itemsOf} from '../../store/ledger';
import {useNow} from '../connection/hooks';
import {useArtworks} from '../gallery/api';
import {useLotQuery, useLotsQuery} from './api';
import {selectLots, selectMissesBids} from './slice';

const MISSED_BIDS_MS = 2000;

export interface Lot extends AuctionLot {
  artwork: Artwork;
}

/** Each lot with its artwork, kept live. `lots` is nullish until both have arrived. */
export function useLots() {
  const gallery = useArtworks();
  const source = allOf(useLotsQuery(), gallery);
  const listed = useAppSelector(selectLots);
  const lots = useMemo(() => {
    const artworks = keyBy(gallery.data, 'id');
    return (
      gallery.data &&
      listed?.flatMap((lot): Lot | [] => {
        const artwork = artworks[lot.artworkId];
        return artwork ? {...lot, artwork} : [];
      })
    );
  }, [listed, gallery.data]);
  return {lots, source};
}

/** Follows the server's clock, without waiting to be told. */
export function useLotStatus(lot: AuctionLot): AuctionLot['status'] {
  const over = lot.status === 'closed';
  const now = useNow(over ? null : 1000);
  return over ? 'closed' : lotStatusAt(lot, now);
}

/** A lot's bids, highest first. `bids` is null until they have been fetched once. */
export function useBids(id: string) {
  const missesBids = useAppSelector(state => selectMissesBids(state, id));
  const history = useAppSelector(state => state.auction.histories[id]);
  return {
    source: useLotQuery(
      {id},
      {pollingInterval: missesBids ? MISSED_BIDS_MS : 0},
    ),
    bids:
      history && history.wholeTo !== null
        ? sortBy(itemsOf(history.bids), bid => -Number(bid.amount))
        : null,
  };
}
