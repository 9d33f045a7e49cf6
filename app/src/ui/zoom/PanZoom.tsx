import {StyleSheet, View, type ViewProps} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import type {usePanZoom} from './usePanZoom';

interface Props extends ViewProps {
  control: ReturnType<typeof usePanZoom>;
}

/** Fills its parent. Children are laid out in the content's own units, and take no touches. */
export function PanZoom({control, children, ...rest}: Props) {
  const {camera, content, gesture} = control;
  const moved = useAnimatedStyle(() => {
    const {x, y, scale} = camera.get();
    return {transform: [{translateX: x}, {translateY: y}, {scale}]};
  });
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.frame} {...rest}>
        <Animated.View
          style={[
            styles.content,
            {width: content.width, height: content.height},
            moved,
          ]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: {position: 'absolute', inset: 0, overflow: 'hidden'},
  content: {
    position: 'absolute',
    transformOrigin: 'left top',
    pointerEvents: 'none',
  },
});
