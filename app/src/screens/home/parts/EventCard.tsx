import {eventTime, MINUTE_MS, type Catalogue} from '@companion/core';
import {StyleSheet, View} from 'react-native';
import {useNow} from '../../../../data/connection/hooks';
import {useText} from '../../../hooks/useText';
import {Card, Pill, Row, Text} from '../../../ui';

export function EventCard({
  catalogue: {eventName, days},
}: {
  catalogue: Catalogue;
}) {
  const {t, local, day} = useText();
  const now = useNow(MINUTE_MS);
  const isOpen = days.some(
    ({opensAt, closesAt}) =>
      Date.parse(opensAt) <= now && now < Date.parse(closesAt),
  );
  return days.length === 0 ? null : (
    <Card>
      <Text variant="heading" role="heading">
        {local(eventName)}
      </Text>
      <View>
        {days.map(({date, opensAt, closesAt}) => (
          <Row key={date} wrap gap="xs" accessible style={styles.spread}>
            <Text>{day(opensAt)}</Text>
            <Text variant="strong">{`${eventTime(opensAt)}–${eventTime(closesAt)}`}</Text>
          </Row>
        ))}
      </View>
      <Row wrap gap="sm">
        {isOpen && (
          <Pill tone="go" icon="door-open" label={t('home.openNow')} />
        )}
        <Pill icon="clock-outline" label={t('home.bangkokTime')} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({spread: {justifyContent: 'space-between'}});
