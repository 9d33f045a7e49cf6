import type {Locale} from '@companion/core';
import {createContext, useContext} from 'react';
import {
  Text as NativeText,
  StyleSheet,
  type TextProps,
  type TextStyle,
} from 'react-native';
import {fontFor} from '../device/fonts';
import {linesOf} from '../device/lines';
import {typeScale, useColors, type Tone, type TypeVariant} from '../theme';
import {useTextScale} from './TextSize';

const THAI = /[\u0E00-\u0E7F]/;
const THAI_LEADING = 1.5;

/** The language whose typeface is in use. */
export const TypefaceContext = createContext<Locale>('en');

export type Ink = Tone | 'text' | 'quiet' | 'onFill';

export function useInk(ink: Ink): string {
  const color = useColors()[ink];
  return typeof color === 'string' ? color : color.text;
}

interface Props extends TextProps {
  variant?: TypeVariant;
  ink?: Ink;
  centred?: boolean;
}

export function Text({
  variant = 'body',
  ink = 'text',
  centred,
  allowFontScaling = true,
  maxFontSizeMultiplier,
  style,
  ...rest
}: Props) {
  const locale = useContext(TypefaceContext);
  const {size, weight, leading, maxScale} = typeScale[variant];
  // A Thai name needs room for its marks in any language's screens.
  const isThai =
    typeof rest.children === 'object'
      ? locale === 'th'
      : THAI.test(String(rest.children));
  const look: TextStyle = StyleSheet.flatten([
    fontFor(locale, weight),
    {
      color: useInk(ink),
      lineHeight: Math.ceil(size * (isThai ? THAI_LEADING : leading)),
    },
    variant === 'overline' &&
      (locale === 'en' ? styles.capitals : styles.legible),
    centred && styles.centred,
    style,
  ]);
  const scale = useTextScale(maxFontSizeMultiplier ?? maxScale);
  const grown = (points: number) =>
    allowFontScaling ? points * scale : points;
  const fontSize = grown(look.fontSize ?? size);
  const lines = look.lineHeight
    ? linesOf(locale, fontSize, grown(look.lineHeight))
    : null;
  return (
    <NativeText
      allowFontScaling={false}
      style={{...look, fontSize, ...lines}}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  capitals: {textTransform: 'uppercase', letterSpacing: 1.2},
  legible: {fontSize: 13, lineHeight: 20},
  centred: {textAlign: 'center'},
});
