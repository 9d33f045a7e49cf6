import {StyleSheet} from 'react-native';
import type {Spot} from '../../../../data/floor/spots';
import {useText} from '../../../hooks/useText';
import {TOUCH} from '../../../theme';
import {Button, Row, Text} from '../../../ui';
import {useSpotName} from '../parts/spotNames';
import type {Journey} from '../parts/useJourney';

export function WalkActions({spot, journey}: {spot: Spot; journey: Journey}) {
  const {t} = useText();
  const nameOf = useSpotName();
  const {start, standAt} = journey;
  return start?.id === spot.id ? null : (
    <Row wrap>
      <Text variant="small" ink="quiet" style={styles.from}>
        {start && t('map.startsFrom', {name: nameOf(start)})}
      </Text>
      <Button
        kind="outlined"
        icon="crosshairs-gps"
        label={t('map.imHere')}
        onPress={() => standAt(spot.id)}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  from: {flexGrow: 1, flexBasis: 100},
  button: {minHeight: TOUCH, maxWidth: '100%'},
});
