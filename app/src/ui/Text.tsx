import type {Locale} from '@companion/core';
import {createContext, useContext} from 'react';
import {Text as NativeText, StyleSheet, type TextProps} from 'react-native';
import {fontFor} from '../device/fonts';
import {typeScale, useColors, type Tone, type TypeVariant} from '../theme';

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
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      style={[
        fontFor(locale, weight),
        {
          color: useInk(ink),
          fontSize: size,
          lineHeight: Math.ceil(size * (isThai ? THAI_LEADING : leading)),
        },
        variant === 'overline' &&
          (locale === 'en' ? styles.capitals : styles.legible),
        centred && styles.centred,
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  capitals: {textTransform: 'uppercase', letterSpacing: 1.2},
  legible: {fontSize: 13, lineHeight: 20},
  centred: {textAlign: 'center'},
});
