import {Screen} from '../../ui';

// Not built yet.
export function QueueCardScreen() {
  return <Screen title="QueueCard">{null}</Screen>;
}
