import {Screen} from '../../ui';

// Not built yet.
export function ConsoleScreen() {
  return <Screen title="Console">{null}</Screen>;
}
