import {selectUserId} from '../../../data/account/slice';
import {useCatchUp} from '../../../data/connection/hooks';
import {selectTickets} from '../../../data/tickets/slice';
import {useAppSelector} from '../../../store/hooks';
import {useText} from '../../hooks/useText';
import {
  Card,
  EmptyState,
  Pending,
  Screen,
  Scroll,
  StaleNotice,
  VisitorScreen,
} from '../../ui';
import {EntryTickets} from './parts/EntryTickets';
import {QueueCards} from './parts/QueueCards';

export function TicketsScreen() {
  const {t} = useText();
  const source = useCatchUp();
  const userId = useAppSelector(selectUserId);
  const tickets = useAppSelector(selectTickets);
  if (!userId) {
    return <VisitorScreen of="tickets" />;
  }
  return (
    <Screen title={t('common.tickets')}>
      <Scroll source={source}>
        <StaleNotice />
        {tickets?.length ? (
          <EntryTickets tickets={tickets} />
        ) : (
          <Card>
            {tickets ? (
              <EmptyState
                icon="ticket-outline"
                title={t('tickets.none')}
                hint={t('tickets.noneHint')}
              />
            ) : (
              <Pending source={source} />
            )}
          </Card>
        )}
        <QueueCards />
      </Scroll>
    </Screen>
  );
}
