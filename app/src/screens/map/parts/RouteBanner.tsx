import {StyleSheet} from 'react-native';
import {useHall} from '../../../../data/catalogue/hooks';
import {selectAmenities} from '../../../../data/floor/spots';
import {useAppSelector} from '../../../../store/hooks';
import {useText} from '../../../hooks/useText';
import {radius, space, surface, useColors} from '../../../theme';
import {useMapColors} from '../../../theme/map';
import {Fill, RoundButton, Row, Text, type Point} from '../../../ui';
import {closestTo} from '../layout/areas';
import {useSpotName} from './spotNames';
import type {Journey} from './useJourney';

/** What to do in the hall that shows, and the way to the next. */
export function RouteBanner({journey}: {journey: Journey}) {
  const {t, local} = useText();
  const colors = useColors();
  const nameOf = useSpotName();
  const places = useAppSelector(selectAmenities);
  const {start, selected, step, hall} = journey;
  const legs = journey.walk?.legs ?? [];
  const points = legs[step]?.points ?? [];
  const nextHall = useHall(legs[step + 1]?.hall);

  const ways = places.filter(
    place =>
      place.hall === hall && (place.leadsTo || place.kind === 'entrance'),
  );
  const doorAt = (point?: Point) => point && closestTo(point, ways);
  const [from = '', to = ''] = [
    step > 0 ? doorAt(points[0]) : start,
    nextHall ? doorAt(points.at(-1)) : selected,
  ].map(spot => spot && nameOf(spot));

  return (
    <Row
      style={[
        styles.banner,
        surface(colors),
        {boxShadow: useMapColors().shadow},
      ]}>
      <RoundButton
        icon="chevron-left"
        label={t(step > 0 ? 'map.previousStep' : 'map.leaveRoute')}
        onPress={step > 0 ? () => journey.follow(step - 1) : journey.stepBack}
      />
      <Fill accessible aria-live="polite">
        {legs.length > 1 && (
          <Text variant="caption" ink="accent">
            {t('map.step', {step: step + 1, steps: legs.length})}
          </Text>
        )}
        <Text variant="strong">
          {nextHall
            ? t('map.walkThrough', {door: to, hall: local(nextHall.name)})
            : t('map.walkTo', {name: to})}
        </Text>
        <Text variant="small" ink="quiet">
          {t('map.from', {name: from})}
        </Text>
      </Fill>
      {nextHall && (
        <RoundButton
          icon="chevron-right"
          label={t('map.nextStep')}
          color={colors.onFill}
          onPress={() => journey.follow(step + 1)}
          style={{backgroundColor: colors.accent.fill}}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    marginHorizontal: space.md,
    padding: space.md,
    borderRadius: radius.sheet,
  },
});
