import clamp from 'lodash/clamp';
import {useEffect} from 'react';
import {useWindowDimensions} from 'react-native';
import {selectUserId} from '../../../data/account/slice';
import {useCatchUp} from '../../../data/connection/hooks';
import {selectTickets} from '../../../data/tickets/slice';
import {useAppSelector} from '../../../store/hooks';
import {keepAwake} from '../../device/awake';
import {useText} from '../../hooks/useText';
import type {ScreenProps} from '../../navigation/routes';
import {space} from '../../theme';
import {
  MissingScreen,
  Screen,
  Scroll,
  StaleNotice,
  VisitorScreen,
} from '../../ui';
import {TicketPass} from './parts/TicketPass';

/** The status bar, the header and the top of the pass. */
const ABOVE_THE_QR = 300;
const SMALLEST_QR = 200;

/** For holding up at the gate: the largest QR that fits, on a screen that stays on. */
export function TicketScreen({route}: ScreenProps<'Ticket'>) {
  const {t} = useText();
  const {width, height} = useWindowDimensions();
  const source = useCatchUp();
  const userId = useAppSelector(selectUserId);
  const tickets = useAppSelector(selectTickets);
  const ticket = tickets?.find(({id}) => id === route.params.ticketId);
  useEffect(keepAwake, []);
  if (!userId) {
    return <VisitorScreen of="tickets" />;
  }
  if (!ticket) {
    return <MissingScreen loaded={tickets !== null} source={source} />;
  }
  const widest = width - 2 * (space.margin + space.lg);
  return (
    <Screen title={t('tickets.entry')}>
      <Scroll source={source}>
        <TicketPass
          ticket={ticket}
          qrSize={clamp(height - ABOVE_THE_QR, SMALLEST_QR, widest)}
        />
        <StaleNotice />
      </Scroll>
    </Screen>
  );
}
