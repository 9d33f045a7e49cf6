import {waitMinutes, type QueueState} from '@companion/core';
import {useCardAt, useQueue} from '../../../../data/queue/hooks';
import {hasRoom} from '../../../../data/queue/queuesSlice';
import {useText} from '../../../hooks/useText';
import {Pill} from '../../../ui';
import {STATUS_LOOKS} from './statusLooks';

export function OpenPill({queue}: {queue: QueueState}) {
  const {t} = useText();
  return hasRoom(queue) ? (
    <Pill tone="go" icon="ticket-outline" label={t('queue.open')} />
  ) : (
    <Pill
      icon="lock-outline"
      label={t(queue.queueOpen ? 'queue.full' : 'queue.closed')}
    />
  );
}

/** A booth's queue at a glance, or the user's card for it. Nothing until the phone has heard of the queue. */
export function QueuePill({boothId}: {boothId: string}) {
  const {t} = useText();
  const queue = useQueue(boothId);
  const card = useCardAt(boothId);
  if (card) {
    const {number, status} = card;
    return (
      <Pill
        {...STATUS_LOOKS[status]}
        label={`${t('queue.number', {number})} · ${t(`queue.${status}`)}`}
      />
    );
  }
  const minutes = queue && hasRoom(queue) ? Math.ceil(waitMinutes(queue)) : 0;
  return (
    <>
      {queue && <OpenPill queue={queue} />}
      {minutes > 0 && (
        <Pill icon="timer-sand" label={t('common.minutes', {minutes})} />
      )}
    </>
  );
}
