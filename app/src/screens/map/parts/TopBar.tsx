import type {Hall} from '@companion/core';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useText} from '../../../hooks/useText';
import {radius, space, surface, TOUCH, useColors} from '../../../theme';
import {useMapColors} from '../../../theme/map';
import {BackButton, Icon, RoundButton, Row, Text, Touchable} from '../../../ui';

interface HallProps {
  halls: Hall[];
  shown: Hall;
  onHall(code: string): void;
}

/** Opaque, unlike a filter's chips, since the floor runs under it. */
function HallSelector({halls, shown, onHall}: HallProps) {
  const {t, local} = useText();
  const colors = useColors();
  const {chipShadow} = useMapColors();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('map.halls')}
      showsHorizontalScrollIndicator={false}
      style={styles.halls}
      contentContainerStyle={styles.line}>
      {halls.map(hall => (
        <Touchable
          key={hall.code}
          role="radio"
          aria-checked={hall === shown}
          onPress={() => onHall(hall.code)}
          style={styles.target}>
          <View
            style={[
              styles.hall,
              surface(colors),
              {boxShadow: chipShadow},
              hall === shown && {backgroundColor: colors.accent.fill},
            ]}>
            <Text
              variant="label"
              ink={hall === shown ? 'onFill' : 'text'}
              centred>
              {local(hall.name) || hall.code}
            </Text>
          </View>
        </Touchable>
      ))}
    </ScrollView>
  );
}

interface Props extends HallProps {
  canGoBack: boolean;
  onSearch(): void;
  onLegend(): void;
}

export function TopBar({canGoBack, onSearch, onLegend, ...selector}: Props) {
  const {t} = useText();
  const floating = {boxShadow: useMapColors().shadow};
  return (
    <>
      <Row style={styles.line}>
        {canGoBack && <BackButton />}
        <Touchable
          aria-label={t('map.search')}
          onPress={onSearch}
          style={[styles.search, surface(useColors()), floating]}>
          <Icon name="magnify" size={22} ink="quiet" />
          <Text ink="quiet" numberOfLines={1} style={styles.prompt}>
            {t('map.search')}
          </Text>
        </Touchable>
        <RoundButton
          icon="map-legend"
          label={t('map.legend')}
          onPress={onLegend}
          style={floating}
        />
      </Row>
      {selector.halls.length > 1 && <HallSelector {...selector} />}
    </>
  );
}

const styles = StyleSheet.create({
  line: {gap: space.sm, paddingHorizontal: space.md},
  search: {
    flex: 1,
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: 14,
    borderRadius: radius.round,
  },
  prompt: {flexShrink: 1},
  halls: {flexGrow: 0, alignSelf: 'flex-start', maxWidth: '100%'},
  target: {minHeight: TOUCH, minWidth: TOUCH, justifyContent: 'center'},
  hall: {
    minHeight: 38,
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: radius.round,
  },
});
