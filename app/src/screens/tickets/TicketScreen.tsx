import {Screen} from '../../ui';

// Not built yet.
export function TicketScreen() {
  return <Screen title="Ticket">{null}</Screen>;
}
