import type * as Phone from './network';

/** In Chromium NetInfo watches only the connection's type, which can stay the same when it drops. */
export const onConnectivity: typeof Phone.onConnectivity = handler => {
  const report = () => handler(navigator.onLine);
  window.addEventListener('online', report);
  window.addEventListener('offline', report);
  report();
  return () => {
    window.removeEventListener('online', report);
    window.removeEventListener('offline', report);
  };
};
