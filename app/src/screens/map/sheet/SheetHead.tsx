import {useEffect, useRef} from 'react';
import {AccessibilityInfo, Platform, StyleSheet, View} from 'react-native';
import {useHall} from '../../../../data/catalogue/hooks';
import {isBooth, type Spot} from '../../../../data/floor/spots';
import {useText} from '../../../hooks/useText';
import {radius, space, surface, useColors} from '../../../theme';
import {Fill, RoundButton, Row, Text} from '../../../ui';
import {useSpotName, useWalkText} from '../parts/spotNames';
import type {Journey} from '../parts/useJourney';

/** What stays in view when the sheet is down. */
export function SheetHead({spot, journey}: {spot: Spot; journey: Journey}) {
  const {t, local} = useText();
  const colors = useColors();
  const name = useSpotName()(spot);
  const describe = useWalkText();
  const hall = useHall(spot.hall);
  const title = useRef<View>(null);
  const {start, walk} = journey;
  const isHere = start?.id === spot.id;
  const noWalk = isHere
    ? 'map.youAreHere'
    : start
      ? 'map.noRoute'
      : 'map.noStart';

  // A screen reader goes from a search result straight to the sheet, past the floor.
  useEffect(() => {
    if (title.current && Platform.OS !== 'web') {
      AccessibilityInfo.sendAccessibilityEvent(title.current, 'focus');
    }
  }, [spot.id]);

  return (
    <>
      <View
        style={[styles.handle, {backgroundColor: colors.neutral.outline}]}
      />
      <Row gap="sm" style={styles.head}>
        <Fill>
          <View ref={title} accessible>
            <Row wrap style={styles.title}>
              <Text variant="sheetTitle" role="heading" aria-label={name}>
                {isBooth(spot) ? spot.code : name}
              </Text>
              <Text variant="small" ink="quiet">
                {local(hall?.name ?? {})}
              </Text>
            </Row>
            <Text variant="label" ink={walk || isHere ? 'accent' : 'quiet'}>
              {walk ? describe(walk) : t(noWalk)}
            </Text>
          </View>
        </Fill>
        {walk && !journey.isGuiding && (
          <RoundButton
            icon="directions"
            label={t('map.route')}
            color={colors.accent.text}
            onPress={() => journey.follow(0)}
            style={surface(colors, 'accent')}
          />
        )}
        {journey.isGuiding && (
          <RoundButton
            icon="chevron-up"
            label={t('map.details')}
            onPress={journey.stepBack}
          />
        )}
        <RoundButton
          icon="close"
          label={t('common.close')}
          onPress={journey.deselect}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: space.sm,
    borderRadius: radius.round,
  },
  head: {paddingHorizontal: space.margin, paddingBottom: space.md},
  title: {alignItems: 'baseline', columnGap: space.sm, rowGap: 0},
});
