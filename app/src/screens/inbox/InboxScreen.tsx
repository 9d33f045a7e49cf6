import {Screen} from '../../ui';

// Not built yet.
export function InboxScreen() {
  return <Screen title="Inbox">{null}</Screen>;
}
