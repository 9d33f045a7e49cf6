import {useEffect} from 'react';
import {runServices} from '../../data/connection/services';
import type {AppStore} from '../../store';
import {useAppStore} from '../../store/hooks';

let running: {store: AppStore; stop(): void} | undefined;

/**
 * Starts the socket and the alerts. Unmounting leaves them running: Android
 * may close the screens while the queue's service runs on.
 */
export function useConnection() {
  const store = useAppStore();
  useEffect(() => {
    if (running?.store !== store) {
      running?.stop();
      running = {store, stop: runServices(store)};
    }
  }, [store]);
}
