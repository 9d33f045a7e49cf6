import {
  getBrightnessAsync,
  restoreSystemBrightnessAsync,
  setBrightnessAsync,
} from 'expo-brightness';
import {AppState, Platform} from 'react-native';
import {oneAtATime} from './oneAtATime';

const inTurn = oneAtATime();
const holders = new Set<unknown>();
let levelBefore: number | null = null;

async function reconcile() {
  // iOS would keep the level after the user has left the app.
  if (holders.size > 0 && AppState.currentState === 'active') {
    levelBefore ??= await getBrightnessAsync();
    await setBrightnessAsync(1);
  } else if (levelBefore !== null) {
    await (Platform.OS === 'android'
      ? restoreSystemBrightnessAsync()
      : setBrightnessAsync(levelBefore));
    levelBefore = null;
  }
}

function adjust() {
  // The code is still worth showing on a screen that will not brighten.
  inTurn(reconcile).catch(() => {});
}

/** Full brightness, until every caller has called the function that it got back. */
export function raiseBrightness(): () => void {
  const holder = AppState.addEventListener('change', adjust);
  holders.add(holder);
  adjust();
  return () => {
    holder.remove();
    holders.delete(holder);
    adjust();
  };
}
