import {ActivityIndicator, StyleSheet} from 'react-native';
import {radius, space, surface, useColors, type Tone} from '../theme';
import {Icon, type IconName} from './Icon';
import {Text, useInk} from './Text';
import {Touchable, type TouchableProps} from './Touchable';

interface Props extends TouchableProps {
  label: string;
  icon?: IconName;
  kind?: 'filled' | 'outlined' | 'plain';
  tone?: Tone;
  /** Shows a spinner, and takes no taps. */
  busy?: boolean;
}

export function Button({
  label,
  icon,
  kind = 'filled',
  tone,
  busy = false,
  onPress,
  style,
  ...rest
}: Props) {
  const colors = useColors();
  const ink =
    kind === 'filled'
      ? 'onFill'
      : (tone ?? (kind === 'plain' ? 'accent' : 'text'));
  const color = useInk(ink);
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      style={[
        styles.button,
        kind === 'filled' && {backgroundColor: colors[tone ?? 'accent'].fill},
        kind === 'outlined' && surface(colors, tone),
        style,
      ]}
      {...rest}>
      {busy ? (
        <ActivityIndicator color={color} aria-hidden />
      ) : (
        icon && <Icon name={icon} ink={ink} />
      )}
      <Text variant="strong" ink={ink} centred style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.button,
  },
  label: {flexShrink: 1},
});
