import {comingNumbers, type QueueState} from '@companion/core';
import clamp from 'lodash/clamp';
import {useState, type ReactNode} from 'react';
import {ActivityIndicator, StyleSheet, useWindowDimensions} from 'react-native';
import {
  useCallNextMutation,
  useCallNumberMutation,
} from '../../../../data/staff/api';
import {buzz} from '../../../device/buzz';
import {useAction} from '../../../hooks/useAction';
import {useText} from '../../../hooks/useText';
import {radius, space, useColors} from '../../../theme';
import {Button, Row, Text, Touchable} from '../../../ui';
import {useSteady} from './useSteady';

interface Call {
  from: number;
  to: number;
  key: string;
}

function useCalling({boothId: id, nowServing}: QueueState) {
  const [callNext] = useCallNextMutation();
  const [callNumber] = useCallNumberMutation();
  const [asked, setAsked] = useState(0);
  // Once the broadcast has shown the move, a lost reply holds nothing up.
  const arrived = asked <= nowServing;
  const {run, busy} = useAction(
    ({from: expectedNowServing, to: number, key}: Call) =>
      number === expectedNowServing + 1
        ? callNext({id, key, body: {expectedNowServing}})
        : callNumber({id, key, body: {expectedNowServing, number}}),
    {overlapping: true, onDone: () => buzz('success')},
  );
  const calling = busy && !arrived ? asked : null;
  function call(to: number) {
    if (calling === null) {
      setAsked(to);
      void run({from: nowServing, to});
    }
  }
  return {call, calling};
}

interface Props {
  queue: QueueState;
  /** A sheet's own buttons lie over these. */
  covered?: boolean;
  /** Leaves the room to what is above. */
  low?: boolean;
  /** Goes beside Next. */
  children?: ReactNode;
}

/** For a screen's footer. Next comes last and has one size, so that nothing moves it. */
export function CallButtons({queue, covered, low, children}: Props) {
  const {t} = useText();
  const colors = useColors();
  const screen = useWindowDimensions();
  const height = low ? 84 : clamp(screen.height / 6, 104, 150);
  const {call, calling} = useCalling(queue);
  const steady = useSteady(`${queue.nowServing} ${covered}`);
  const next = queue.nowServing + 1;
  const [coming] = comingNumbers(queue, 1);
  const outcome =
    coming === undefined
      ? t('failures.queue_empty')
      : t(coming === next ? 'console.nextCalls' : 'console.nextCancelled', {
          number: next,
        });

  return (
    <>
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
        {children}
        <Touchable
          aria-label={t('console.next')}
          aria-busy={calling === next}
          accessibilityHint={outcome}
          disabled={!steady || coming === undefined || calling !== null}
          onPress={() => call(next)}
          style={[styles.next, {backgroundColor: colors.accent.fill}]}>
          <Row>
            {calling === next && (
              <ActivityIndicator color={colors.onFill} aria-hidden />
            )}
            <Text variant="screenTitle" ink="onFill">
              {t('console.next')}
            </Text>
          </Row>
          <Text
            variant="strong"
            ink="onFill"
            centred
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={1.3}>
            {outcome}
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
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.card,
  },
});
