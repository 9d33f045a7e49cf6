import {Screen} from '../../ui';

// Not built yet.
export function LotScreen() {
  return <Screen title="Lot">{null}</Screen>;
}
