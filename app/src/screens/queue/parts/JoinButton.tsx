import {useJoinQueueMutation} from '../../../../data/queue/api';
import {useQueue} from '../../../../data/queue/hooks';
import {useAction} from '../../../hooks/useAction';
import {useText} from '../../../hooks/useText';
import {rootNavigation} from '../../../navigation/routes';
import {Button} from '../../../ui';

const openCard = (cardId: string) =>
  rootNavigation.navigate('QueueCard', {cardId});

/** Nothing, unless the booth's queue is open. */
export function JoinButton({boothId}: {boothId: string}) {
  const {t} = useText();
  const [joinQueue] = useJoinQueueMutation();
  const {run, busy} = useAction(joinQueue, {
    onDone: card => openCard(card.id),
    remedy: ({params: {cardId}}) =>
      cardId
        ? {label: t('queue.viewCard'), onPress: () => openCard(String(cardId))}
        : undefined,
  });
  return useQueue(boothId)?.queueOpen ? (
    <Button
      icon="ticket-outline"
      label={t('queue.getCard')}
      busy={busy}
      onPress={() => run({id: boothId})}
    />
  ) : null;
}
