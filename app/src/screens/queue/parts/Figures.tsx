import {
  peopleAhead,
  queueLength,
  waitMinutes,
  type QueueState,
} from '@companion/core';
import {hasRoom} from '../../../../data/queue/queuesSlice';
import {useText} from '../../../hooks/useText';
import {StatTile, StatTiles} from '../../../ui';

interface Props {
  queue: QueueState;
  /** The holder's. Without it, the figures are a newcomer's. */
  number?: number;
}

export function Figures({queue, number}: Props) {
  const {t} = useText();
  const minutes = Math.ceil(waitMinutes(queue, number));
  const getsTurn = number !== undefined || hasRoom(queue);
  return (
    <StatTiles>
      <StatTile label={t('queue.nowServing')} value={queue.nowServing || '–'} />
      {number === undefined ? (
        <StatTile label={t('queue.inLine')} value={queueLength(queue)} />
      ) : (
        <StatTile label={t('queue.ahead')} value={peopleAhead(queue, number)} />
      )}
      {getsTurn && minutes > 0 ? (
        <StatTile
          label={t('queue.wait')}
          value={minutes}
          unit={t('queue.minutesUnit')}
        />
      ) : (
        <StatTile
          label={t('queue.wait')}
          value={getsTurn ? t('queue.soon') : '–'}
        />
      )}
    </StatTiles>
  );
}
