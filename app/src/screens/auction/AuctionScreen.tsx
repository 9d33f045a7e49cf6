import {Screen} from '../../ui';

// Not built yet.
export function AuctionScreen() {
  return <Screen title="Auction">{null}</Screen>;
}
