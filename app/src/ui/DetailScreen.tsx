import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {space} from '../theme';
import {BackButton} from './BackButton';
import type {Source} from './EmptyState';
import {Scroll} from './List';
import {Picture} from './Picture';
import {Row} from './Row';
import {Screen} from './Screen';
import {StaleNotice} from './StaleNotice';
import {Text} from './Text';

const BANNER_HEIGHT = 300;

interface Props {
  banner: string | null | undefined;
  title: string;
  source: Source;
  /** Floats over the banner, across from the back button. */
  action?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

export function DetailScreen({
  banner,
  title,
  source,
  action,
  footer,
  children,
}: Props) {
  const height = Math.min(BANNER_HEIGHT, useWindowDimensions().height / 3);
  return (
    <Screen footer={footer}>
      <Row style={styles.controls}>
        <BackButton />
        {action}
      </Row>
      <Scroll source={source} contentContainerStyle={styles.content}>
        <Picture path={banner} style={[styles.banner, {height}]} />
        <Text variant="title" role="heading">
          {title}
        </Text>
        <StaleNotice />
        {children}
      </Scroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {paddingTop: 0},
  banner: {marginHorizontal: -space.margin, marginBottom: space.sm},
  controls: {
    position: 'absolute',
    zIndex: 1,
    top: space.lg,
    left: space.margin,
    right: space.margin,
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
});
