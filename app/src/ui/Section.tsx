import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {space, useColors} from '../theme';
import {Icon, type IconName} from './Icon';
import {Row} from './Row';
import {Text} from './Text';

/** Divides a list. */
export function Divider({label}: {label: string}) {
  const line = (
    <View style={[styles.line, {backgroundColor: useColors().outline}]} />
  );
  return (
    <Row gap="lg" style={styles.divider}>
      {line}
      <Text
        variant="overline"
        ink="quiet"
        role="heading"
        centred
        style={styles.label}>
        {label}
      </Text>
      {line}
    </Row>
  );
}

interface Props {
  icon: IconName;
  title: string;
  children: ReactNode;
}

/** One part of a detail screen. */
export function Section({icon, title, children}: Props) {
  return (
    <View style={styles.section}>
      <Row gap="sm">
        <Icon name={icon} ink="accent" />
        <Text variant="heading" role="heading" style={styles.label}>
          {title}
        </Text>
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  divider: {marginTop: space.sm},
  line: {flex: 1, height: 1},
  label: {flexShrink: 1},
  section: {gap: space.md, marginTop: space.md},
});
