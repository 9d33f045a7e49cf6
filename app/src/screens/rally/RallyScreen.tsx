import {Screen} from '../../ui';

// Not built yet.
export function RallyScreen() {
  return <Screen title="Rally">{null}</Screen>;
}
