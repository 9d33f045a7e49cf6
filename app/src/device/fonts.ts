import type {Locale} from '@companion/core';
import {Platform, type TextStyle} from 'react-native';
import {FONT_FAMILIES, FONT_WEIGHTS, type FontWeight} from './fontFamilies';

/** Phones have the fonts linked in. Never rejects: the system's fonts can stand in. */
export async function loadFonts(_locale: Locale): Promise<void> {}

export function fontFor(locale: Locale, weight: FontWeight): TextStyle {
  const family = FONT_FAMILIES[locale];
  return {
    // Android goes by the file's name, adding "_bold"; iOS by the name inside the file.
    fontFamily: Platform.OS === 'android' ? family.replaceAll(' ', '') : family,
    fontWeight: FONT_WEIGHTS[weight],
  };
}
