import type {ReactNode} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {radius, space, surface, useColors, type Tone} from '../theme';
import {Icon, type IconName} from './Icon';
import {Fill, Row} from './Row';
import {Text} from './Text';

interface Props extends ViewProps {
  text: string;
  icon?: IconName;
  tone?: Tone;
  /** Goes under the text: a button, say. */
  children?: ReactNode;
}

/** A tinted warning or note. */
export function Strip({
  text,
  icon = 'alert-circle-outline',
  tone = 'urgent',
  children,
  style,
  ...rest
}: Props) {
  const isAlert = rest.role === 'alert';
  useAnnouncement(isAlert ? text : null);
  return (
    <View
      style={[styles.strip, surface(useColors(), tone), style]}
      aria-live={isAlert ? undefined : 'polite'}
      {...rest}>
      <Row gap="sm">
        <Icon name={icon} ink={tone} />
        <Fill>
          <Text variant="small" ink={tone}>
            {text}
          </Text>
        </Fill>
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    paddingHorizontal: space.md,
    paddingVertical: 10,
    gap: space.sm,
    borderRadius: radius.button,
  },
});
