import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {selectAmenityKinds} from '../../../../data/floor/spots';
import {useAppSelector} from '../../../../store/hooks';
import {useText} from '../../../hooks/useText';
import {radius} from '../../../theme';
import {useMapColors} from '../../../theme/map';
import {Fill, Row, Sheet, Text} from '../../../ui';
import {STATUS_LOOKS} from '../../queue/parts/statusLooks';
import {Badge, HereDot, Pin} from '../floor/Badges';
import {PLACE_ICONS} from './spotNames';

interface EntryProps {
  meaning: string;
  /** Two to a line, unless the text is large. */
  short?: boolean;
  children: ReactNode;
}

function Entry({meaning, short, children}: EntryProps) {
  const paired = useWindowDimensions().fontScale <= 1 && short;
  return (
    <Row gap="xs" style={[styles.entry, paired && styles.short]}>
      <View aria-hidden style={styles.mark}>
        {children}
      </View>
      <Fill>
        <Text variant="small">{meaning}</Text>
      </Fill>
    </Row>
  );
}

export function Legend({onClose}: {onClose(): void}) {
  const {t} = useText();
  const {route} = useMapColors();
  const kinds = useAppSelector(selectAmenityKinds);
  return (
    <Sheet title={t('map.legend')} onClose={onClose}>
      <Row wrap gap="xs">
        <Entry short meaning={t('map.start')}>
          <HereDot />
        </Entry>
        <Entry short meaning={t('map.selected')}>
          <Pin />
        </Entry>
        <Entry short meaning={t('map.route')}>
          <View style={[styles.route, {backgroundColor: route}]} />
        </Entry>
        <Entry short meaning={t('circles.favourite')}>
          <Badge tone="gold" icon="star" />
        </Entry>
        <Entry meaning={t('map.yourCard')}>
          <Badge
            {...STATUS_LOOKS.waiting}
            text={t('queue.number', {number: 12})}
          />
        </Entry>
        <Entry meaning={t('map.queueWait')}>
          <Badge tone="go" text={t('common.minutes', {minutes: 5})} />
        </Entry>
        <Entry meaning={t('map.grouped')}>
          <Badge grouped tone="go" text="3" />
        </Entry>
        {kinds.map(kind => (
          <Entry short key={kind} meaning={t(`map.${kind}`)}>
            <Badge icon={PLACE_ICONS[kind]} />
          </Entry>
        ))}
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  entry: {width: '100%', minHeight: 42},
  short: {width: '49%'},
  mark: {width: 60, alignItems: 'center'},
  route: {width: 40, height: 8, borderRadius: radius.round},
});
