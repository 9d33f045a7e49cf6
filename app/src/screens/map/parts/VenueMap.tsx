import type {Hall} from '@companion/core';
import type BottomSheet from '@gorhom/bottom-sheet';
import {useIsFocused} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSharedValue} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useHardwareBack} from '../../../hooks/useHardwareBack';
import {useSize} from '../../../hooks/useSize';
import {space} from '../../../theme';
import {useMapColors} from '../../../theme/map';
import {Fill, TextSize} from '../../../ui';
import {Floor, type FloorHandle} from '../floor/Floor';
import {MapSearch} from '../search/MapSearch';
import {SpotSheet} from '../sheet/SpotSheet';
import {HereSheet} from './HereSheet';
import {Legend} from './Legend';
import {MapControls} from './MapControls';
import {Notices} from './Notices';
import {RouteBanner} from './RouteBanner';
import {TopBar} from './TopBar';
import {useJourney, type BoothLink} from './useJourney';

/** The sheet leaves at least this share of the screen to the floor. */
const FLOOR_SHARE = 0.26;

interface Props {
  halls: Hall[];
  /** Given when the map is a screen of its own, opened for one booth. */
  link?: BoothLink;
}

export function VenueMap({halls, link}: Props) {
  const insets = useSafeAreaInsets();
  const journey = useJourney(link);
  const [frame, onLayout] = useSize();
  const [top, onTopLayout] = useSize();
  const [overlay, setOverlay] = useState<'search' | 'here' | 'legend'>();
  const [sheetHeight, setSheetHeight] = useState(0);
  const sheetTop = useSharedValue(Number.MAX_SAFE_INTEGER);
  const floor = useRef<FloorHandle>(null);
  const sheet = useRef<BottomSheet>(null);

  const {selected, isGuiding} = journey;
  const hall = halls.find(({code}) => code === journey.hall) ?? halls[0]!;
  const bottomInset = link ? insets.bottom : 0;
  const closeOverlay = () => setOverlay(undefined);

  const back = overlay ? closeOverlay : selected ? journey.stepBack : null;
  useHardwareBack(useIsFocused() ? back : null);

  return (
    <Fill
      onLayout={onLayout}
      style={[styles.screen, {backgroundColor: useMapColors().ground}]}>
      <Fill collapsable={false} aria-hidden={overlay === 'search'}>
        {frame && top && (
          <Floor
            key={hall.code}
            ref={floor}
            hall={hall}
            frame={frame}
            clear={{
              x: 0,
              y: top.height,
              w: frame.width,
              h:
                frame.height -
                top.height -
                (selected ? sheetHeight : bottomInset),
            }}
            journey={journey}
            onTapNothing={() => sheet.current?.collapse()}
          />
        )}
        <View
          onLayout={onTopLayout}
          style={[styles.top, {paddingTop: insets.top + space.md}]}>
          <TextSize pinned>
            {isGuiding ? (
              <RouteBanner journey={journey} />
            ) : (
              <TopBar
                halls={halls}
                shown={hall}
                canGoBack={!!link}
                onHall={journey.showHall}
                onSearch={() => setOverlay('search')}
                onLegend={() => setOverlay('legend')}
              />
            )}
            <Notices unknownCode={journey.unknownCode} />
          </TextSize>
        </View>
        {frame && (
          <MapControls
            floorBottom={frame.height - bottomInset}
            sheetTop={selected && sheetTop}
            onHere={() => setOverlay('here')}
            onWholeHall={() => journey.showHall(hall.code)}
            onZoom={factor => floor.current?.zoomBy(factor)}
          />
        )}
        {frame && top && selected && (
          <SpotSheet
            sheet={sheet}
            spot={selected}
            journey={journey}
            tallest={frame.height * (1 - FLOOR_SHARE) - top.height}
            bottomInset={bottomInset}
            position={sheetTop}
            onHeight={setSheetHeight}
          />
        )}
      </Fill>
      {overlay === 'search' && (
        <MapSearch onPick={journey.goTo} onClose={closeOverlay} />
      )}
      {overlay === 'here' && (
        <HereSheet journey={journey} onClose={closeOverlay} />
      )}
      {overlay === 'legend' && <Legend onClose={closeOverlay} />}
    </Fill>
  );
}

const styles = StyleSheet.create({
  screen: {overflow: 'hidden'},
  top: {gap: space.xs, pointerEvents: 'box-none'},
});
