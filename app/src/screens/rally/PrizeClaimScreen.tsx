import {Screen} from '../../ui';

// Not built yet.
export function PrizeClaimScreen() {
  return <Screen title="PrizeClaim">{null}</Screen>;
}
