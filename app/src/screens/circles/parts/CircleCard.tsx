import type {Circle} from '@companion/core';
import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useBoothsOf, useHall} from '../../../../data/catalogue/hooks';
import {useText} from '../../../hooks/useText';
import {space, TOUCH} from '../../../theme';
import {Card, Fill, Pill, Row, Text, Thumbnail} from '../../../ui';
import {QueuePill} from '../../queue/parts/QueuePill';
import {FavouriteStar} from './FavouriteStar';

export const CircleCard = memo(function Listed({circle}: {circle: Circle}) {
  const {t, local, nameOf} = useText();
  const navigation = useNavigation();
  const booths = useBoothsOf(circle);
  const queued = booths.filter(booth => booth.queueEnabled);
  const hall = useHall(booths[0]?.hall);
  const name = nameOf(circle);
  const details = [
    ...(name === circle.name ? [] : [circle.name]),
    ...circle.tags,
  ];
  return (
    <View>
      <Card
        onPress={() => navigation.navigate('Circle', {circleId: circle.id})}>
        {hall && (
          <Row style={styles.top}>
            <Pill
              icon="map-marker"
              tone="accent"
              label={booths.map(booth => booth.code).join(', ')}
            />
            <Text
              variant="caption"
              ink="quiet"
              numberOfLines={1}
              style={styles.hall}>
              {local(hall.name)}
            </Text>
          </Row>
        )}
        <Row>
          <Thumbnail path={circle.thumbnailUrl} />
          <Fill style={styles.words}>
            <Text variant="strong" numberOfLines={2}>
              {name}
            </Text>
            <Row wrap gap="xs" style={styles.footer}>
              <Text
                variant="small"
                ink="quiet"
                numberOfLines={1}
                style={styles.line}>
                {details.join(' · ')}
              </Text>
              {queued.map(({id, code}) => (
                <Row key={id} wrap gap="xs" style={styles.line}>
                  {queued.length > 1 && <Text variant="caption">{code}</Text>}
                  <QueuePill boothId={id} />
                </Row>
              ))}
            </Row>
          </Fill>
        </Row>
      </Card>
      <FavouriteStar
        circleId={circle.id}
        label={t('circles.favouriteNamed', {name})}
        style={styles.star}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  words: {gap: space.xs},
  top: {justifyContent: 'space-between'},
  hall: {flexShrink: 1},
  line: {width: '100%'},
  footer: {minHeight: 32, paddingRight: TOUCH - space.md},
  star: {
    position: 'absolute',
    right: space.sm,
    bottom: space.sm,
    borderWidth: 0,
  },
});
