export type Tone = 'accent' | 'urgent' | 'go' | 'gold' | 'neutral';

interface ToneColors {
  fill: string;
  /** Keeps 4.5:1 on the page, on cards and on its own tint. */
  text: string;
  tint: string;
  outline: string;
}

const toneWith =
  (tintAlpha: string, outlineAlpha: string) =>
  (fill: string, text: string): ToneColors => ({
    fill,
    text,
    tint: fill + tintAlpha,
    outline: fill + outlineAlpha,
  });

const darkTone = toneWith('22', '45');
const lightTone = toneWith('14', '2E');

/** The same in both themes. */
const fixed = {paper: '#FFFFFF', ink: '#000000', scrim: '#000000A6'};

export const dark = {
  ...fixed,
  isDark: true,
  page: '#0B0E14',
  bar: '#13161E',
  card: '#1A1D23',
  raised: '#21252E',
  text: '#F0F2F5',
  quiet: '#9CA3AF',
  outline: '#FFFFFF1F',
  onFill: '#0B0E14',
  accent: darkTone('#4F7EE8', '#7FA3F0'),
  urgent: darkTone('#C96040', '#E08868'),
  go: darkTone('#4CAF50', '#66BB6A'),
  gold: darkTone('#D4AF37', '#D4AF37'),
  neutral: darkTone('#9CA3AF', '#B4BAC4'),
};

export type Palette = typeof dark;

export const light: Palette = {
  ...fixed,
  isDark: false,
  page: '#EDEEF2',
  bar: '#F4F5F8',
  card: '#FFFFFF',
  raised: '#F8F9FB',
  text: '#111827',
  quiet: '#5B6270',
  outline: '#0000001C',
  onFill: '#FFFFFF',
  accent: lightTone('#2F5FCC', '#2851B0'),
  urgent: lightTone('#A84020', '#9A381A'),
  go: lightTone('#2E7D32', '#226326'),
  gold: lightTone('#A77C0A', '#755606'),
  neutral: lightTone('#5B6270', '#4B5260'),
};
