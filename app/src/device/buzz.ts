import {Platform, Vibration} from 'react-native';

/** Milliseconds on, off, on… */
const PATTERNS = {
  alert: [400, 200, 400, 200, 400],
  success: [80],
  failure: [200, 120, 200],
};
/** An iPhone's buzz has one length, so its pattern lists only when each buzz starts. */
const IOS_BEAT_MS = 600;

export function buzz(kind: keyof typeof PATTERNS): void {
  const pattern = PATTERNS[kind];
  const gaps = pattern.filter((_, index) => index % 2 === 1);
  Vibration.vibrate(
    Platform.select({
      android: [0, ...pattern],
      ios: [0, ...gaps.map(() => IOS_BEAT_MS)],
      default: pattern,
    }),
  );
}
