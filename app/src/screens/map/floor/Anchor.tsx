import {createContext, useContext, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  useAnimatedStyle,
  type DerivedValue,
} from 'react-native-reanimated';
import type {Point} from '../../../ui';

const BOX = {width: 160, height: 48};

/** The floor's scale from frame to frame. */
export const ZoomContext = createContext<DerivedValue<number> | null>(null);

interface Props {
  at: Point;
  /** Screen points above that. */
  lift?: number;
  /** For screen readers. */
  label: string;
  children: ReactNode;
}

/** Holds a marker on a point of the floor, at one size however the floor is zoomed. */
export function Anchor({at, lift = 0, label, children}: Props) {
  const zoom = useContext(ZoomContext)!;
  const steady = useAnimatedStyle(() => ({
    transform: [{translateY: -lift / zoom.get()}, {scale: 1 / zoom.get()}],
  }));
  return (
    <Animated.View
      accessible
      role="img"
      aria-label={label}
      style={[
        styles.box,
        {left: at.x - BOX.width / 2, top: at.y - BOX.height / 2},
        steady,
      ]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  box: {
    ...BOX,
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
