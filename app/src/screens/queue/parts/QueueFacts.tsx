import {isInLine} from '@companion/core';
import {StyleSheet, View} from 'react-native';
import {useCardAt, useQueue} from '../../../../data/queue/hooks';
import {useText} from '../../../hooks/useText';
import {space} from '../../../theme';
import {Fill, Pill, Row} from '../../../ui';
import {Figures} from './Figures';
import {Freshness} from './Freshness';
import {OpenPill} from './QueuePill';

/** What someone would be joining, or a holder's own place. Nothing for a booth without a queue. */
export function QueueFacts({boothId}: {boothId: string}) {
  const {t} = useText();
  const queue = useQueue(boothId);
  const card = useCardAt(boothId);
  if (!queue) {
    return null;
  }
  const left = (queue.lastNumber ?? 0) - queue.lastIssued;
  return (
    <View style={styles.facts}>
      <Row wrap gap="xs">
        <OpenPill queue={queue} />
        {queue.queueOpen && left > 0 && (
          <Pill tone="urgent" label={t('queue.left', {left})} />
        )}
        <Fill />
        <Freshness />
      </Row>
      <Figures
        queue={queue}
        number={card && isInLine(card.status) ? card.number : undefined}
      />
    </View>
  );
}

const styles = StyleSheet.create({facts: {gap: space.sm}});
