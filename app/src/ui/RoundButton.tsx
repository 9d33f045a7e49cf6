import {StyleSheet} from 'react-native';
import {radius, surface, TOUCH, useColors} from '../theme';
import {Icon, type IconName} from './Icon';
import {Touchable, type TouchableProps} from './Touchable';

interface Props extends TouchableProps {
  icon: IconName;
  /** For screen readers. */
  label: string;
  color?: string;
}

/** Opaque, so that it can float over a banner or the map. */
export function RoundButton({icon, label, color, style, ...rest}: Props) {
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, surface(useColors()), style]}
      {...rest}>
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH,
    height: TOUCH,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
