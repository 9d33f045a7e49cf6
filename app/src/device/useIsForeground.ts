import {useSyncExternalStore} from 'react';
import {AppState} from 'react-native';

function onAppState(notify: () => void) {
  const subscription = AppState.addEventListener('change', notify);
  return () => subscription.remove();
}

export const useIsForeground = (): boolean =>
  useSyncExternalStore(onAppState, () => AppState.currentState === 'active');
