import 'intl-pluralrules';
import {
  FALLBACK_LOCALES,
  LOCALES,
  type Locale,
  type LocalText,
} from '@companion/core';
import {createInstance} from 'i18next';
import mapValues from 'lodash/mapValues';
import {initReactI18next} from 'react-i18next';
import * as groups from './groups';

type Groups = typeof groups;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {
      translation: {
        [Group in keyof Groups]: {
          [Key in keyof Groups[Group]]: Groups[Group][Key] extends {
            en: infer English;
          }
            ? English
            : never;
        };
      };
    };
  }
}

export const LANGUAGE_NAMES: Record<Locale, string> = {
  th: 'ไทย',
  en: 'English',
  ja: '日本語',
  'zh-Hans': '简体中文',
  'zh-Hant': '繁體中文',
};

const textsIn = (locale: Locale) =>
  mapValues(groups as Record<string, Record<string, LocalText>>, texts =>
    mapValues(texts, text => text[locale]),
  );

export const i18n = createInstance().use(initReactI18next);

void i18n.init({
  resources: Object.fromEntries(
    LOCALES.map(locale => [locale, {translation: textsIn(locale)}]),
  ),
  lng: 'en',
  fallbackLng: FALLBACK_LOCALES,
  // Otherwise zh-Hant would be looked up as zh too.
  load: 'currentOnly',
  returnEmptyString: false,
  initAsync: false,
  interpolation: {escapeValue: false},
});
