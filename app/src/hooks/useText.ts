import {
  circleName,
  formatMoney,
  localize,
  type Circle,
  type Instant,
  type Locale,
  type LocalText,
} from '@companion/core';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import type {Failure} from '../../store/failure';
import {formatDay} from '../locales/dates';

/** Everything that a screen says, in the chosen language. */
export function useText() {
  const {t, i18n} = useTranslation();
  const locale = i18n.language as Locale;
  return useMemo(
    () => ({
      t,
      locale,
      /** The organiser's text. */
      local: (text: LocalText) => localize(text, locale),
      nameOf: (circle: Circle) => circleName(circle, locale),
      day: (at: Instant) => formatDay(at, locale),
      explain: ({reason, params}: Failure): string =>
        t(`failures.${reason}`, {
          defaultValue: reason,
          replace: {
            ...params,
            minimum: params.minimum && formatMoney(String(params.minimum)),
          },
        }),
    }),
    [t, locale],
  );
}
