import type {Locale} from '@companion/core';
import {Platform, type TextStyle} from 'react-native';

/** Each font's ascent and descent together, in ems. */
const FONT_HEIGHTS: Record<Locale, number> = {
  th: 1.511,
  en: 1.362,
  ja: 1.448,
  'zh-Hans': 1.448,
  'zh-Hant': 1.448,
};

/**
 * iOS shortens a line by cutting off its top, glyphs and all. There a line
 * keeps its font's height, and margins give the room back.
 */
export function linesOf(
  locale: Locale,
  fontSize: number,
  lineHeight: number,
): TextStyle {
  const whole = Math.round(fontSize * FONT_HEIGHTS[locale]);
  return Platform.OS === 'ios' && lineHeight < whole
    ? {lineHeight: whole, marginVertical: (lineHeight - whole) / 2}
    : {lineHeight};
}
