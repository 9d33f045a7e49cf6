import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import {useText} from '../../../hooks/useText';
import {space, useColors} from '../../../theme';
import {useMapColors} from '../../../theme/map';
import {RoundButton} from '../../../ui';

const ZOOM_STEP = 1.8;

interface Props {
  floorBottom: number;
  /** While there is a sheet, the buttons ride on it. */
  sheetTop?: SharedValue<number>;
  onHere(): void;
  onWholeHall(): void;
  onZoom(factor: number): void;
}

export function MapControls({
  floorBottom,
  sheetTop,
  onHere,
  onWholeHall,
  onZoom,
}: Props) {
  const {t} = useText();
  const floating = {boxShadow: useMapColors().shadow};
  const riding = useAnimatedStyle(() => ({
    transform: [
      {translateY: sheetTop ? Math.min(0, sheetTop.get() - floorBottom) : 0},
    ],
  }));
  return (
    <Animated.View
      style={[styles.layer, {height: floorBottom}, riding]}
      pointerEvents="box-none">
      <RoundButton
        icon="crosshairs-gps"
        label={t('map.whereAreYou')}
        color={useColors().accent.text}
        onPress={onHere}
        style={floating}
      />
      <View style={styles.column}>
        {!sheetTop && (
          <RoundButton
            icon="fit-to-screen-outline"
            label={t('map.wholeHall')}
            onPress={onWholeHall}
            style={floating}
          />
        )}
        <RoundButton
          icon="plus"
          label={t('map.zoomIn')}
          onPress={() => onZoom(ZOOM_STEP)}
          style={floating}
        />
        <RoundButton
          icon="minus"
          label={t('map.zoomOut')}
          onPress={() => onZoom(1 / ZOOM_STEP)}
          style={floating}
        />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    width: '100%',
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    padding: space.md,
  },
  column: {gap: space.sm},
});
