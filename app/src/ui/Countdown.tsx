import type {Instant} from '@companion/core';
import {useEffect, useReducer, type ComponentProps} from 'react';
import {StyleSheet} from 'react-native';
import {useNow} from '../../data/connection/hooks';
import {Text} from './Text';

const twoDigits = (count: number) => String(count).padStart(2, '0');

function onTheClock(seconds: number): string {
  const hours = Math.floor(seconds / 3600);
  const minutes = Math.floor(seconds / 60) % 60;
  const head = hours > 0 ? `${hours}:${twoDigits(minutes)}` : minutes;
  return `${head}:${twoDigits(seconds % 60)}`;
}

interface Props extends Omit<ComponentProps<typeof Text>, 'children'> {
  /** On the server's clock. */
  until: Instant;
}

/** The time left, as m:ss or h:mm:ss. It rests at 0:00, and its ticks render nothing else. */
export function Countdown({until, style, ...rest}: Props) {
  const leftMs = Math.max(0, new Date(until).getTime() - useNow(null));
  const [, tick] = useReducer((ticks: number) => ticks + 1, 0);

  useEffect(() => {
    const timer =
      leftMs > 0 ? setTimeout(tick, leftMs % 1000 || 1000) : undefined;
    return () => clearTimeout(timer);
  });

  return (
    <Text role="timer" style={[styles.steady, style]} {...rest}>
      {onTheClock(Math.ceil(leftMs / 1000))}
    </Text>
  );
}

const styles = StyleSheet.create({steady: {fontVariant: ['tabular-nums']}});
