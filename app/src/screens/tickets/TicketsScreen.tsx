import {Screen} from '../../ui';

// Not built yet.
export function TicketsScreen() {
  return <Screen title="Tickets">{null}</Screen>;
}
