import {queueLength, waitMinutes} from '@companion/core';
import {useQueue} from '../../../../data/queue/hooks';
import {useText} from '../../../hooks/useText';
import {StatTile, StatTiles} from '../../../ui';

/** What someone would be joining. Nothing for a booth without a queue. */
export function QueueFacts({boothId}: {boothId: string}) {
  const {t} = useText();
  const queue = useQueue(boothId);
  return queue ? (
    <StatTiles>
      <StatTile label={t('queue.nowServing')} value={queue.nowServing} />
      <StatTile label={t('queue.inLine')} value={queueLength(queue)} />
      <StatTile
        label={t('queue.wait')}
        value={Math.ceil(waitMinutes(queue))}
        unit={t('queue.minutesUnit')}
      />
    </StatTiles>
  ) : null;
}
