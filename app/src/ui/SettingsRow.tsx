import type {ReactNode} from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {radius, space, surface, useColors, type Tone} from '../theme';
import {Icon, type IconName} from './Icon';
import {Fill} from './Row';
import {Text} from './Text';
import {Touchable, type TouchableProps} from './Touchable';

/** The screen's width, at the usual text size. */
const NARROWEST_WITH_ICON = 240;

interface RowProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  title: string;
  subtitle?: string;
  tone?: Tone;
  busy?: boolean;
}

/** Leads somewhere, or does something. */
export function SettingsRow({
  icon,
  title,
  subtitle,
  tone = 'accent',
  busy = false,
  onPress,
  trailing = <Icon name="chevron-right" ink="quiet" />,
  ...rest
}: RowProps & {trailing?: ReactNode}) {
  const colors = useColors();
  const {width, fontScale} = useWindowDimensions();
  const hasRoomForIcon = width / fontScale >= NARROWEST_WITH_ICON;
  return (
    <Touchable
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      style={[styles.row, surface(colors)]}
      {...rest}>
      {hasRoomForIcon && (
        <View style={[styles.tile, surface(colors, tone)]}>
          <Icon name={icon} size={18} ink={tone} />
        </View>
      )}
      <Fill>
        <Text variant="strong">{title}</Text>
        {subtitle ? (
          <Text variant="small" ink="quiet">
            {subtitle}
          </Text>
        ) : null}
      </Fill>
      {busy ? <ActivityIndicator color={colors.quiet} aria-hidden /> : trailing}
    </Touchable>
  );
}

interface ToggleProps extends RowProps {
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch, so that a paw can hit it. */
export function SwitchRow({value, onChange, ...rest}: ToggleProps) {
  const colors = useColors();
  const track = (
    <View
      style={[
        styles.track,
        value && styles.on,
        {backgroundColor: value ? colors.accent.fill : colors.outline},
      ]}>
      <View
        style={[
          styles.thumb,
          {backgroundColor: value ? colors.paper : colors.quiet},
        ]}
      />
    </View>
  );
  return (
    <SettingsRow
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={track}
      {...rest}
    />
  );
}

export function CheckRow({value, onChange, ...rest}: ToggleProps) {
  const box = (
    <Icon
      name={value ? 'checkbox-marked' : 'checkbox-blank-outline'}
      size={28}
      ink={value ? 'accent' : 'quiet'}
    />
  );
  return (
    <SettingsRow
      role="checkbox"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={box}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.card,
  },
  tile: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.badge,
  },
  track: {width: 48, padding: 3, borderRadius: radius.round},
  on: {alignItems: 'flex-end'},
  thumb: {width: 22, height: 22, borderRadius: radius.round},
});
