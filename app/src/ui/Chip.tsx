import type {ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {radius, space, surface, TOUCH, useColors} from '../theme';
import {Icon, type IconName} from './Icon';
import {Row} from './Row';
import {Text} from './Text';
import {TextSize} from './TextSize';
import {Touchable} from './Touchable';

interface Props {
  label: string;
  icon?: IconName;
  active: boolean;
  onPress(): void;
  /** `radio` where only one can be active. */
  role?: 'checkbox' | 'radio';
}

export function Chip({label, icon, active, onPress, role = 'checkbox'}: Props) {
  const ink = active ? 'accent' : 'quiet';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={active}
      onPress={onPress}
      style={styles.target}>
      <Row
        gap="xs"
        style={[
          styles.chip,
          surface(useColors(), active ? 'accent' : undefined),
        ]}>
        {(active || icon) && (
          <Icon name={active || !icon ? 'check' : icon} size={16} ink={ink} />
        )}
        <Text variant="label" ink={ink} style={styles.label}>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

export function ChipRow({children}: {children: ReactNode}) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.row}>
      <TextSize pinned>{children}</TextSize>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: {minHeight: TOUCH, justifyContent: 'center'},
  chip: {minHeight: 38, paddingHorizontal: 14, borderRadius: radius.round},
  label: {flexShrink: 1},
  scroller: {flexGrow: 0, flexShrink: 0},
  row: {gap: space.sm, paddingHorizontal: space.margin},
});
