import {z} from 'zod';

export const LOCALES = ['th', 'en', 'ja', 'zh-Hans', 'zh-Hant'] as const;
export const localeSchema = z.enum(LOCALES);
export type Locale = z.infer<typeof localeSchema>;

export const FALLBACK_LOCALES = ['en', 'th'] as const;

export const localTextSchema = z.partialRecord(localeSchema, z.string());
export type LocalText = z.infer<typeof localTextSchema>;

/** The text in the chosen language, else English, else Thai. */
export function localize(text: LocalText, locale: Locale): string {
  return (
    [locale, ...FALLBACK_LOCALES].map(key => text[key]).find(Boolean) ?? ''
  );
}

/** A Circle keeps the name it gave itself, unless it has one for this language. */
export function circleName(
  circle: {name: string; names?: LocalText},
  locale: Locale,
): string {
  return circle.names?.[locale] || circle.name;
}
