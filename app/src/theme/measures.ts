export const space = {xs: 4, sm: 8, md: 12, lg: 16, margin: 20, xl: 32};

export const radius = {badge: 8, button: 12, card: 16, sheet: 24, round: 999};

/** The smallest side of anything that can be tapped. */
export const TOUCH = 48;

/** `maxScale` limits the system's text size, for type that is already large. */
export const typeScale = {
  number: {size: 96, weight: 'bold', leading: 1.1, maxScale: 1},
  screenTitle: {size: 34, weight: 'bold', leading: 1.25, maxScale: 1.2},
  title: {size: 28, weight: 'bold', leading: 1.25, maxScale: 1.3},
  sheetTitle: {size: 24, weight: 'bold', leading: 1.3, maxScale: 1.5},
  heading: {size: 18, weight: 'bold', leading: 1.35, maxScale: 2},
  strong: {size: 16, weight: 'bold', leading: 1.35, maxScale: 2},
  body: {size: 16, weight: 'regular', leading: 1.5, maxScale: 2},
  label: {size: 14, weight: 'bold', leading: 1.4, maxScale: 2},
  small: {size: 14, weight: 'regular', leading: 1.45, maxScale: 2},
  caption: {size: 12, weight: 'bold', leading: 1.4, maxScale: 2},
  overline: {size: 11, weight: 'bold', leading: 1.45, maxScale: 2},
} as const;

export type TypeVariant = keyof typeof typeScale;
