import {comingNumbers, queueLength, type BoothConsole} from '@companion/core';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useText} from '../../../hooks/useText';
import {space} from '../../../theme';
import {Card, Row, Text} from '../../../ui';
import {OpenPill} from '../../queue/parts/QueuePill';
import {fitNumber} from './fitNumber';
import {useBoothTitle} from './useBoothTitle';

const COMING_SHOWN = 4;
const NUMBER_HEIGHT = 106;
/** The margins, the card's padding and the two figures. */
const BESIDE_THE_NUMBER = 176;

function Figure({label, value}: {label: string; value: number}) {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label} ${value}`}
      style={styles.figure}>
      <Text variant="caption" ink="quiet">
        {label}
      </Text>
      <Text variant="title">{value}</Text>
    </View>
  );
}

/** Where the queue stands, and who is coming. */
export function LineCard({queue}: {queue: BoothConsole}) {
  const {t} = useText();
  const coming = comingNumbers(queue, COMING_SHOWN);
  const people = queueLength(queue);
  const digits = String(queue.nowServing || '–');
  const width = useWindowDimensions().width - BESIDE_THE_NUMBER;
  const more = people - coming.length;
  return (
    <Card>
      <Row wrap gap="sm">
        <Text variant="strong" numberOfLines={2} style={styles.title}>
          {useBoothTitle(queue.boothId)}
        </Text>
        <OpenPill queue={queue} />
      </Row>
      <Row wrap style={styles.spread}>
        <View accessible role="status">
          <Text variant="label" ink="quiet">
            {t('queue.nowServing')}
          </Text>
          <Text
            variant="number"
            style={fitNumber(digits, {width, height: NUMBER_HEIGHT})}>
            {digits}
          </Text>
        </View>
        <View style={styles.figures}>
          <Figure label={t('queue.inLine')} value={people} />
          <Figure label={t('console.servedToday')} value={queue.servedCount} />
        </View>
      </Row>
      {people > 0 && (
        <Row accessible wrap>
          <Text variant="label" ink="quiet">
            {t('console.coming')}
          </Text>
          <Text variant="heading" ink="accent">
            {coming.join(' · ') + (more > 0 ? ' …' : '')}
          </Text>
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  title: {flexGrow: 1, flexShrink: 1},
  spread: {justifyContent: 'space-between'},
  figures: {gap: space.sm},
  figure: {alignItems: 'flex-end'},
});
