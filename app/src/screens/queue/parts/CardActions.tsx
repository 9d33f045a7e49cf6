import {isActive, isInLine, type QueueCard} from '@companion/core';
import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {useBooth} from '../../../../data/catalogue/hooks';
import {useText} from '../../../hooks/useText';
import {Button, Row} from '../../../ui';
import {CancelButton} from './CancelButton';
import {JoinButton} from './JoinButton';

export function CardActions({card}: {card: QueueCard}) {
  const {t} = useText();
  const navigation = useNavigation();
  const booth = useBooth(card.boothId);
  return isActive(card.status) ? (
    <Row wrap gap="sm">
      {isInLine(card.status) && (
        <CancelButton card={card} style={styles.lesser} />
      )}
      {booth && (
        <Button
          icon="map-marker-path"
          label={t('common.showOnMap')}
          onPress={() => navigation.navigate('BoothMap', {code: booth.code})}
          style={styles.greater}
        />
      )}
    </Row>
  ) : (
    <>
      {card.status !== 'served' && <JoinButton boothId={card.boothId} />}
      <Button
        kind={card.status === 'served' ? 'filled' : 'outlined'}
        icon="store-search-outline"
        label={t('card.findAnother')}
        onPress={() =>
          navigation.navigate(
            'Tabs',
            {screen: 'Circles', params: {queueOpen: true}},
            {pop: true},
          )
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  lesser: {flexGrow: 1, maxWidth: '100%'},
  greater: {flexGrow: 4, maxWidth: '100%'},
});
