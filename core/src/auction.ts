import Big from 'big.js';
import {Refusal, type AuctionLot} from './contract';
import {MINUTE_MS} from './time';

const LATE_BID_MS = MINUTE_MS;

type Timed = Pick<AuctionLot, 'startsAt' | 'endsAt'>;
type Priced = Pick<AuctionLot, 'startPrice' | 'increment' | 'currentBid'>;

export function lotStatusAt(lot: Timed, now: number): AuctionLot['status'] {
  if (now >= Date.parse(lot.endsAt)) {
    return 'closed';
  }
  return now >= Date.parse(lot.startsAt) ? 'live' : 'scheduled';
}

export const minimumBid = (lot: Priced): string =>
  lot.currentBid === null
    ? lot.startPrice
    : Big(lot.currentBid).plus(lot.increment).toFixed();

export function bidRefusal(
  lot: Timed & Priced,
  amount: string,
  now: number,
): Refusal | null {
  if (lotStatusAt(lot, now) !== 'live') {
    return new Refusal('lot_not_live');
  }
  const minimum = minimumBid(lot);
  return Big(amount).lt(minimum) ? new Refusal('bid_too_low', {minimum}) : null;
}

/** How far a bid made now moves the lot's end. */
export const extensionMs = (lot: Timed, now: number): number =>
  Date.parse(lot.endsAt) - now <= LATE_BID_MS ? LATE_BID_MS : 0;
