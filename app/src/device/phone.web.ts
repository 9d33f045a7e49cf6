import type * as Phone from './phone';

export const platformName: typeof Phone.platformName = () => 'Browser preview';

export const randomId: typeof Phone.randomId = () => window.crypto.randomUUID();

/** A page cannot open the browser's settings. */
export const openAppSettings: typeof Phone.openAppSettings = () => {};
