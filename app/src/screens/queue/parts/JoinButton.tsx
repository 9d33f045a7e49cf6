import {isFull} from '@companion/core';
import {StyleSheet} from 'react-native';
import {askForAlerts} from '../../../../data/alerts/access';
import {useJoinQueueMutation} from '../../../../data/queue/api';
import {useCardAt, useQueue} from '../../../../data/queue/hooks';
import {useAppDispatch} from '../../../../store/hooks';
import {useAction} from '../../../hooks/useAction';
import {useText} from '../../../hooks/useText';
import {rootNavigation} from '../../../navigation/routes';
import {Button, Row, Strip} from '../../../ui';

const openCard = (cardId: string) =>
  rootNavigation.navigate('QueueCard', {cardId}, {pop: true});

const openTickets = () =>
  rootNavigation.navigate('Tabs', {screen: 'Tickets'}, {pop: true});

function useJoin() {
  const {t} = useText();
  const dispatch = useAppDispatch();
  const [joinQueue] = useJoinQueueMutation();
  return useAction(joinQueue, {
    onDone(card) {
      openCard(card.id);
      void dispatch(askForAlerts());
    },
    remedy({reason, params: {cardId}}) {
      if (reason === 'too_many_cards') {
        return {label: t('queue.viewCards'), onPress: openTickets};
      }
      return cardId
        ? {label: t('queue.viewCard'), onPress: () => openCard(String(cardId))}
        : undefined;
    },
  });
}

/** Get Queue Card while the booth's queue is open, beside a holder's way to their card. */
export function JoinButton({boothId}: {boothId: string}) {
  const {t} = useText();
  const {run, busy} = useJoin();
  const queue = useQueue(boothId);
  const card = useCardAt(boothId);
  if (queue?.queueOpen && isFull(queue) && !card && !busy) {
    return (
      <Strip
        tone="neutral"
        icon="lock-outline"
        text={t('failures.queue_full')}
      />
    );
  }
  return queue?.queueOpen || card ? (
    <Row wrap gap="sm">
      {queue?.queueOpen && (
        <Button
          kind={card ? 'outlined' : 'filled'}
          icon={card ? undefined : 'ticket-outline'}
          label={t('queue.getCard')}
          busy={busy}
          onPress={() => run({id: boothId})}
          style={styles.button}
        />
      )}
      {card && (
        <Button
          icon="ticket-confirmation"
          label={t('queue.number', {number: card.number})}
          aria-label={t('queue.yourCard', {number: card.number})}
          onPress={() => openCard(card.id)}
          style={styles.button}
        />
      )}
    </Row>
  ) : null;
}

const styles = StyleSheet.create({button: {flexGrow: 1, maxWidth: '100%'}});
