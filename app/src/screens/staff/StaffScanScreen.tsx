import {Screen} from '../../ui';

// Not built yet.
export function StaffScanScreen() {
  return <Screen title="StaffScan">{null}</Screen>;
}
