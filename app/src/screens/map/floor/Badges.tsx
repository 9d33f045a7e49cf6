import {StyleSheet, View} from 'react-native';
import {radius, useColors, type Tone} from '../../../theme';
import {useMapColors} from '../../../theme/map';
import {Icon, Text, type IconName} from '../../../ui';

interface BadgeProps {
  /** Without one, it has the colours of a card. */
  tone?: Tone;
  icon?: IconName;
  text?: string;
  /** Adds a favourite's star to a badge that says something else. */
  starred?: boolean;
  /** Larger, for several booths at once. */
  grouped?: boolean;
}

/** What a marker looks like, on the floor and in the legend. */
export function Badge({tone, icon, text, starred, grouped}: BadgeProps) {
  const colors = useColors();
  const {rim} = useMapColors();
  const ink = tone ? 'onFill' : 'text';
  return (
    <View
      style={[
        styles.badge,
        text !== undefined && styles.worded,
        grouped && styles.grouped,
        {
          backgroundColor: tone ? colors[tone].fill : colors.card,
          borderColor: tone ? rim : colors.neutral.outline,
        },
      ]}>
      {icon && <Icon name={icon} size={text ? 13 : 15} ink={ink} />}
      {text !== undefined && (
        <Text
          variant={grouped ? 'label' : 'caption'}
          ink={ink}
          allowFontScaling={false}
          numberOfLines={1}
          style={!grouped && styles.text}>
          {text}
        </Text>
      )}
      {starred && (
        <View
          style={[
            styles.star,
            {backgroundColor: colors.gold.fill, borderColor: rim},
          ]}>
          <Icon name="star" size={12} ink="onFill" />
        </View>
      )}
    </View>
  );
}

export function HereDot() {
  const {paper, accent} = useColors();
  return (
    <View style={[styles.halo, {backgroundColor: useMapColors().halo}]}>
      <View
        style={[styles.dot, {backgroundColor: accent.fill, borderColor: paper}]}
      />
    </View>
  );
}

/** How far a pin's point is below its middle. */
export const PIN_DROP = 20;

export function Pin() {
  const {route, onRoute, rim} = useMapColors();
  return (
    <View style={[styles.pin, {backgroundColor: route, borderColor: rim}]}>
      <View style={[styles.eye, {backgroundColor: onRoute}]} />
    </View>
  );
}

const centred = {alignItems: 'center', justifyContent: 'center'} as const;
const disc = (size: number) => ({
  ...centred,
  width: size,
  height: size,
  borderRadius: size / 2,
});

const styles = StyleSheet.create({
  badge: {
    ...centred,
    flexDirection: 'row',
    gap: 3,
    minWidth: 24,
    maxWidth: '100%',
    height: 24,
    borderWidth: 1.5,
    borderRadius: radius.round,
  },
  worded: {paddingHorizontal: 6},
  grouped: {minWidth: 32, height: 32, borderWidth: 2},
  text: {flexShrink: 1, fontSize: 11},
  star: {
    ...disc(18),
    position: 'absolute',
    top: -10,
    right: -8,
    borderWidth: 1.5,
  },
  halo: disc(40),
  dot: {...disc(20), borderWidth: 3},
  pin: {
    ...disc(30),
    borderWidth: 2,
    borderBottomRightRadius: 2,
    transform: [{rotate: '45deg'}],
  },
  eye: disc(10),
});
