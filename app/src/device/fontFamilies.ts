import type {Locale} from '@companion/core';

export const FONT_FAMILIES: Record<Locale, string> = {
  th: 'Noto Sans Thai',
  en: 'Noto Sans',
  ja: 'Noto Sans JP',
  'zh-Hans': 'Noto Sans SC',
  'zh-Hant': 'Noto Sans TC',
};

export const FONT_WEIGHTS = {regular: '400', bold: '700'} as const;
export type FontWeight = keyof typeof FONT_WEIGHTS;
