import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import {useEffect, useMemo, type RefObject} from 'react';
import {StyleSheet, View} from 'react-native';
import type {SharedValue} from 'react-native-reanimated';
import {isBooth, type Spot} from '../../../../data/floor/spots';
import {useSize} from '../../../hooks/useSize';
import {radius, space, useColors} from '../../../theme';
import {useMapColors} from '../../../theme/map';
import {TextSize} from '../../../ui';
import {JoinButton} from '../../queue/parts/JoinButton';
import {QueueFacts} from '../../queue/parts/QueueFacts';
import type {Journey} from '../parts/useJourney';
import {SheetHead} from './SheetHead';
import {Tenants} from './Tenants';
import {WalkActions} from './WalkActions';

/** Until they have been measured. */
const GUESS = {head: 84, body: 140};

/** The library's own announces itself, in English, as a slider. */
function Ground({style}: BottomSheetBackgroundProps) {
  const {card} = useColors();
  const {shadow} = useMapColors();
  return (
    <View
      style={[style, styles.ground, {backgroundColor: card, boxShadow: shadow}]}
    />
  );
}

interface Props {
  sheet: RefObject<BottomSheet | null>;
  spot: Spot;
  journey: Journey;
  tallest: number;
  bottomInset: number;
  /** Follows the sheet's top edge. */
  position: SharedValue<number>;
  /** The height that the sheet takes by itself. Dragging does not change it. */
  onHeight(height: number): void;
}

/** The selected booth or place. Dragged down, it keeps its head in view and the route on the floor. */
export function SpotSheet({
  sheet,
  spot,
  journey,
  tallest,
  bottomInset,
  position,
  onHeight,
}: Props) {
  const [head, onHeadLayout] = useSize();
  const [body, onBodyLayout] = useSize();
  const low = Math.round((head?.height ?? GUESS.head) + bottomInset);
  const room = Math.max(tallest - low, GUESS.body);
  const high = low + Math.ceil(Math.min(body?.height ?? GUESS.body, room));
  const snapPoints = useMemo(() => [low, high], [low, high]);
  const index = journey.isGuiding ? 0 : 1;
  const height = journey.isGuiding ? low : high;

  useEffect(() => onHeight(height), [onHeight, height]);
  useEffect(() => {
    if (journey.aim.on !== 'hall') {
      sheet.current?.snapToIndex(index);
    }
  }, [sheet, index, journey.aim]);

  return (
    <BottomSheet
      ref={sheet}
      index={index}
      snapPoints={snapPoints}
      enableDynamicSizing={false}
      animatedPosition={position}
      handleComponent={null}
      backgroundComponent={Ground}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}>
      <View testID="sheet" onLayout={onHeadLayout}>
        <TextSize pinned>
          <SheetHead spot={spot} journey={journey} />
        </TextSize>
      </View>
      <BottomSheetScrollView
        key={spot.id}
        contentContainerStyle={{paddingBottom: bottomInset}}>
        <View onLayout={onBodyLayout} style={styles.body}>
          {isBooth(spot) && (
            <>
              <Tenants boothId={spot.id} />
              <JoinButton boothId={spot.id} />
              <QueueFacts boothId={spot.id} />
            </>
          )}
          <WalkActions spot={spot} journey={journey} />
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  ground: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  body: {
    gap: space.md,
    paddingHorizontal: space.margin,
    paddingBottom: space.lg,
  },
});
