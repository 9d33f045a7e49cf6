import type {Checkpoint} from '@companion/core';
import {StyleSheet} from 'react-native';
import {useHall} from '../../../../data/catalogue/hooks';
import {useGrid} from '../../../hooks/useGrid';
import {useText} from '../../../hooks/useText';
import {space} from '../../../theme';
import {Card, Icon, Row, Text} from '../../../ui';

const NARROWEST_TILE = 100;

type Stop = Checkpoint & {stamped: boolean};

function Stamp({checkpoint, width}: {checkpoint: Stop; width: number}) {
  const {t, local} = useText();
  const {stamped} = checkpoint;
  const name = local(checkpoint.name);
  const hall = local(useHall(checkpoint.hall)?.name ?? {});
  const state = t(stamped ? 'rally.collected' : 'rally.notCollected');
  const ink = stamped ? 'go' : 'quiet';
  return (
    <Card
      accessible
      role="listitem"
      aria-label={[name, hall, state].join(', ')}
      tone={stamped ? 'go' : undefined}
      style={[styles.stamp, {width}]}>
      <Icon name={stamped ? 'paw' : 'circle-outline'} size={36} ink={ink} />
      <Text variant="label" centred>
        {name}
      </Text>
      <Text variant="caption" ink={ink} centred>
        {stamped ? state : hall}
      </Text>
    </Card>
  );
}

export function StampGrid({checkpoints}: {checkpoints: Stop[]}) {
  const {width} = useGrid(NARROWEST_TILE);
  return (
    <Row wrap role="list" style={styles.grid}>
      {checkpoints.map(checkpoint => (
        <Stamp key={checkpoint.id} checkpoint={checkpoint} width={width} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: {alignItems: 'stretch'},
  stamp: {
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
    paddingVertical: space.md,
  },
});
