import {queueLength, type BoothConsole, type EndReason} from '@companion/core';
import {useState} from 'react';
import {View} from 'react-native';
import {useEndQueueMutation} from '../../../../data/staff/api';
import {useAction} from '../../../hooks/useAction';
import {useText} from '../../../hooks/useText';
import {Chip, Row, Sheet, StatTile, StatTiles, Strip, Text} from '../../../ui';
import {SheetFailure} from './SheetFailure';

const REASONS = [
  {reason: 'sold_out', icon: 'package-variant-remove'},
  {reason: 'day_ended', icon: 'weather-night'},
] as const;

interface Props {
  queue: BoothConsole;
  onClose(): void;
}

export function EndQueueSheet({queue, onClose}: Props) {
  const {t} = useText();
  const [chosen, choose] = useState<EndReason>();
  const [endQueue] = useEndQueueMutation();
  const end = useAction(endQueue, {inline: true, onDone: onClose});
  const count = queueLength(queue);
  return (
    <Sheet
      title={t('consoleControls.endQuestion')}
      onClose={onClose}
      confirm={{
        label: t('consoleControls.end'),
        tone: 'urgent',
        busy: end.busy,
        disabled: !chosen,
        onPress: () =>
          chosen && end.run({id: queue.boothId, body: {reason: chosen}}),
      }}>
      <StatTiles>
        <StatTile label={t('queue.inLine')} value={count} />
        <StatTile label={t('console.servedToday')} value={queue.servedCount} />
      </StatTiles>
      {count > 0 ? (
        <Strip text={t('consoleControls.endWarning', {count})} />
      ) : (
        <Strip
          tone="neutral"
          icon="information-outline"
          text={t('failures.queue_empty')}
        />
      )}
      <View role="radiogroup">
        <Text variant="label" ink="quiet">
          {t('consoleControls.reason')}
        </Text>
        <Row wrap gap="sm">
          {REASONS.map(({reason, icon}) => (
            <Chip
              key={reason}
              role="radio"
              icon={icon}
              label={t(`consoleControls.${reason}`)}
              active={reason === chosen}
              onPress={() => {
                choose(reason);
                end.forgetFailure();
              }}
            />
          ))}
        </Row>
      </View>
      <SheetFailure of={end} />
    </Sheet>
  );
}
