import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {radius, space, surface, useColors} from '../theme';
import {Text, type Ink} from './Text';

/** Three fit across a card on the smallest phone. */
const NARROWEST = 72;

interface Props {
  label: string;
  value: string | number;
  /** Set small, after the figure. */
  unit?: string;
  ink?: Ink;
}

export function StatTile({label, value, unit, ink}: Props) {
  const colors = useColors();
  const flexBasis = NARROWEST * useWindowDimensions().fontScale;
  return (
    <View
      accessible
      style={[
        styles.tile,
        surface(colors),
        {backgroundColor: colors.raised, flexBasis},
      ]}>
      <Text variant="caption" ink="quiet" centred>
        {label}
      </Text>
      <Text variant="title" ink={ink} centred>
        {value}
        {unit ? (
          <Text
            variant="label"
            ink="quiet"
            style={styles.unit}>{` ${unit}`}</Text>
        ) : null}
      </Text>
    </View>
  );
}

/** Tiles side by side, as many to a line as fit. */
export function StatTiles({children}: {children: ReactNode}) {
  return <View style={styles.tiles}>{children}</View>;
}

const styles = StyleSheet.create({
  tiles: {flexDirection: 'row', flexWrap: 'wrap', gap: space.sm},
  // Android would give the whole line this smaller text's height.
  unit: {lineHeight: undefined},
  tile: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: 2,
    paddingVertical: space.md,
    paddingHorizontal: space.xs,
    borderRadius: radius.card,
  },
});
