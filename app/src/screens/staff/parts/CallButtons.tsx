import type {QueueState} from '@companion/core';
import clamp from 'lodash/clamp';
import {ActivityIndicator, StyleSheet, useWindowDimensions} from 'react-native';
import {useText} from '../../../hooks/useText';
import {radius, space, useColors} from '../../../theme';
import {Button, Row, Text, Touchable} from '../../../ui';
import {ScanButton} from './ScanButton';
import {useCalling} from './useCalling';

interface Props {
  queue: QueueState;
  /** A sheet's own buttons lie over these. */
  covered: boolean;
}

/** The console's footer. Next comes last and has one size, so that nothing moves it. */
export function CallButtons({queue, covered}: Props) {
  const {t} = useText();
  const colors = useColors();
  const screen = useWindowDimensions();
  const height = clamp(screen.height / 6, 104, 150);
  const {call, calling, coming, steady} = useCalling(queue, covered);
  const next = queue.nowServing + 1;
  const outcome =
    coming === undefined
      ? t('failures.queue_empty')
      : t(coming === next ? 'console.nextCalls' : 'console.nextCancelled', {
          number: next,
        });

  return (
    <>
      <Text variant="label" ink="quiet" centred maxFontSizeMultiplier={1.3}>
        {outcome}
      </Text>
      {coming !== undefined && coming > next && (
        <Button
          tone="go"
          icon="skip-forward"
          label={t('console.call', {number: coming})}
          busy={calling === coming}
          disabled={!steady}
          onPress={() => call(coming)}
          style={styles.jump}
        />
      )}
      <Row gap="sm" style={[styles.row, {height}]}>
        <ScanButton boothId={queue.boothId} />
        <Touchable
          aria-label={t('console.next')}
          aria-busy={calling === next}
          accessibilityHint={outcome}
          disabled={!steady || coming === undefined || calling !== null}
          onPress={() => call(next)}
          style={[styles.next, {backgroundColor: colors.accent.fill}]}>
          {calling === next && (
            <ActivityIndicator color={colors.onFill} aria-hidden />
          )}
          <Text variant="screenTitle" ink="onFill">
            {t('console.next')}
          </Text>
        </Touchable>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  jump: {minHeight: 64, borderRadius: radius.card},
  row: {alignItems: 'stretch'},
  next: {
    flex: 1,
    flexDirection: 'row',
    gap: space.sm,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.card,
  },
});
