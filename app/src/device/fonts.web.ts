import type {Locale} from '@companion/core';
import {Asset} from 'expo-asset';
import memoize from 'lodash/memoize';
import {FONT_FAMILIES, FONT_WEIGHTS, type FontWeight} from './fontFamilies';
import type * as Phone from './fonts';

const ICONS: string = require('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');

const FILES: Record<Locale, Record<FontWeight, string>> = {
  th: {
    regular: require('../../assets/fonts/NotoSansThai.ttf'),
    bold: require('../../assets/fonts/NotoSansThai_bold.ttf'),
  },
  en: {
    regular: require('../../assets/fonts/NotoSans.ttf'),
    bold: require('../../assets/fonts/NotoSans_bold.ttf'),
  },
  ja: {
    regular: require('../../assets/fonts/NotoSansJP.ttf'),
    bold: require('../../assets/fonts/NotoSansJP_bold.ttf'),
  },
  'zh-Hans': {
    regular: require('../../assets/fonts/NotoSansSC.ttf'),
    bold: require('../../assets/fonts/NotoSansSC_bold.ttf'),
  },
  'zh-Hant': {
    regular: require('../../assets/fonts/NotoSansTC.ttf'),
    bold: require('../../assets/fonts/NotoSansTC_bold.ttf'),
  },
};

const load = memoize((file: string, family: string, weight: FontWeight) => {
  const face = new FontFace(family, `url("${Asset.fromModule(file).uri}")`, {
    weight: FONT_WEIGHTS[weight],
    display: 'swap',
  });
  (document.fonts as FontFaceSet & Set<FontFace>).add(face);
  return face.load();
});

export const loadFonts: typeof Phone.loadFonts = async locale => {
  await Promise.allSettled([
    load(ICONS, 'MaterialDesignIcons', 'regular'),
    load(FILES[locale].regular, FONT_FAMILIES[locale], 'regular'),
    load(FILES[locale].bold, FONT_FAMILIES[locale], 'bold'),
  ]);
};

export const fontFor: typeof Phone.fontFor = (locale, weight) => ({
  fontFamily: `"${FONT_FAMILIES[locale]}", system-ui, sans-serif`,
  fontWeight: FONT_WEIGHTS[weight],
});
