import {createContext, useContext} from 'react';
import {dark, type Palette, type Tone} from './palette';

export * from './measures';
export * from './palette';

export const PaletteContext = createContext(dark);

export const useColors = (): Palette => useContext(PaletteContext);

/** The ground and outline of a card: plain, or tinted for a state. */
export const surface = (colors: Palette, tone?: Tone) => ({
  borderWidth: 1,
  backgroundColor: tone ? colors[tone].tint : colors.card,
  borderColor: tone ? colors[tone].outline : colors.outline,
});
