import {activateKeepAwakeAsync, deactivateKeepAwake} from 'expo-keep-awake';
import uniqueId from 'lodash/uniqueId';

/** Keeps the screen on, where the system allows it, until the returned function is called. */
export function keepAwake(): () => void {
  const tag = uniqueId('awake');
  const activated = activateKeepAwakeAsync(tag).catch(() => {});
  return () => {
    activated.then(() => deactivateKeepAwake(tag)).catch(() => {});
  };
}
