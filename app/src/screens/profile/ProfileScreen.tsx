import {Screen} from '../../ui';

// Not built yet.
export function ProfileScreen() {
  return <Screen title="Profile">{null}</Screen>;
}
