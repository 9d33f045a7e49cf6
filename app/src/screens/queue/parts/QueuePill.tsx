import {useQueue} from '../../../../data/queue/hooks';
import {useText} from '../../../hooks/useText';
import {Pill} from '../../../ui';

export function QueuePill({boothId}: {boothId: string}) {
  const {t} = useText();
  return useQueue(boothId)?.queueOpen ? (
    <Pill tone="go" icon="ticket-outline" label={t('queue.open')} />
  ) : (
    <Pill icon="lock-outline" label={t('queue.closed')} />
  );
}
