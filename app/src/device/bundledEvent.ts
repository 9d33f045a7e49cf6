import type {Catalogue} from '@companion/core';

/** What `npm run bundle-event` writes. */
interface BundledEvent {
  catalogue(): Catalogue;
  images: Record<string, number>;
}

function bundledEvent(): BundledEvent | null {
  // Metro takes a require inside a try as optional.
  try {
    return require('../../bundled-event');
  } catch {
    return null;
  }
}

export const bundledCatalogue = (): Catalogue | null =>
  bundledEvent()?.catalogue() ?? null;

export const bundledImage = (imageUrl: string): number | undefined =>
  bundledEvent()?.images[imageUrl];
