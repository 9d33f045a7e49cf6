import {walkMinutes, type PlaceKind, type Walk} from '@companion/core';
import {isBooth, type Spot} from '../../../../data/floor/spots';
import {useText} from '../../../hooks/useText';
import type {IconName} from '../../../ui';

export const PLACE_ICONS: Record<PlaceKind, IconName> = {
  toilet: 'human-male-female',
  food: 'silverware-fork-knife',
  'first-aid': 'medical-bag',
  desk: 'information',
  stage: 'microphone-variant',
  exit: 'exit-run',
  entrance: 'location-enter',
  blocked: 'cancel',
};

export function iconOf(spot: Spot): IconName {
  if (isBooth(spot)) {
    return 'storefront-outline';
  }
  return spot.leadsTo ? 'door-open' : PLACE_ICONS[spot.kind];
}

/** A place that the organiser left unnamed goes by its kind. */
export function useSpotName() {
  const {t, local} = useText();
  return (spot: Spot): string => {
    if (isBooth(spot)) {
      return t('common.booth', {code: spot.code});
    }
    return (
      local(spot.name) || (spot.kind === 'blocked' ? '' : t(`map.${spot.kind}`))
    );
  };
}

export function useWalkText() {
  const {t} = useText();
  return ({metres}: Walk): string =>
    t('map.walk', {
      metres: Math.max(1, Math.round(metres)),
      minutes: walkMinutes(metres),
    });
}
