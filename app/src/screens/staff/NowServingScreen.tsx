import {Screen} from '../../ui';

// Not built yet.
export function NowServingScreen() {
  return <Screen title="NowServing">{null}</Screen>;
}
