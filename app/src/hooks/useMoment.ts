import type {Instant} from '@companion/core';
import {useNow} from '../../data/connection/hooks';
import {formatMoment} from '../locales/dates';
import {useText} from './useText';

/** Words a time, with its day unless that is today by the server's clock. */
export function useMoment() {
  const {locale} = useText();
  const now = useNow(null);
  return (at: Instant) => formatMoment(at, locale, now);
}
