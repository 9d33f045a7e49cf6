import type {Locale} from '@companion/core';

/** Of the five languages, only English has a singular. */
type Complete<Texts> = {
  [Key in keyof Texts]: Key extends `${string}_one`
    ? {en: string}
    : Record<Locale, string>;
};

/** One feature's texts. The type checker refuses any that lacks a language. */
export const defineTexts = <const Texts extends Complete<Texts>>(
  texts: Texts,
): Texts => texts;
