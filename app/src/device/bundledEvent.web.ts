import type * as Phone from './bundledEvent';

/** One build of the preview serves any event. */
export const bundledCatalogue: typeof Phone.bundledCatalogue = () => null;
