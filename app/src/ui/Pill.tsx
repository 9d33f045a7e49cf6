import {StyleSheet} from 'react-native';
import {radius, space, surface, useColors, type Tone} from '../theme';
import {Icon, type IconName} from './Icon';
import {Row} from './Row';
import {Text} from './Text';

interface Props {
  label: string;
  icon?: IconName;
  tone?: Tone;
}

/** A badge or a state. */
export function Pill({label, icon, tone = 'neutral'}: Props) {
  return (
    <Row gap="xs" style={[styles.pill, surface(useColors(), tone)]}>
      {icon && <Icon name={icon} size={14} ink={tone} />}
      <Text
        variant="caption"
        ink={tone}
        maxFontSizeMultiplier={1.5}
        style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.badge,
  },
  label: {flexShrink: 1},
});
