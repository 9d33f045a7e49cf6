import {Screen} from '../../ui';

// Not built yet.
export function MapScreen() {
  return <Screen title="Map">{null}</Screen>;
}
