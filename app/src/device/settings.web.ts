import type {Settings} from './types';

/** The demo server writes these into the page. */
const page = globalThis as unknown as {
  companionSettings: Omit<Settings, 'apiUrl'>;
};

export const settings: Settings = {
  ...page.companionSettings,
  apiUrl: window.location.origin,
};
