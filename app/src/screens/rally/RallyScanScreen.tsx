import {Screen} from '../../ui';

// Not built yet.
export function RallyScanScreen() {
  return <Screen title="RallyScan">{null}</Screen>;
}
