import {Screen} from '../../ui';

// Not built yet.
export function BoothMapScreen() {
  return <Screen title="BoothMap">{null}</Screen>;
}
