import {renderHook} from '@testing-library/react-native';
import {usePanZoom} from '../zoom/usePanZoom';

/** Jest gets the libraries' browser versions of these. */
const WORKLETS_ON_PHONES = ['scheduleOnRN', 'cancelAnimation'];

/** The names of the functions that a worklet can reach and the UI thread cannot run. */
const strandedIn = (name, value) => {
  if (typeof value !== 'function') {
    return [];
  }
  return value.__workletHash
    ? Object.entries(value.__closure).flatMap(entry => strandedIn(...entry))
    : [name];
};

// The preview has one thread, so only a phone would crash on these.
test('all that a gesture calls is a worklet, or is handed back to React', () => {
  const size = {width: 100, height: 100};
  const {result} = renderHook(() =>
    usePanZoom({
      limits: {
        frame: size,
        content: size,
        minScale: 1,
        maxScale: 4,
        slack: {x: 0, y: 0},
      },
      initial: {x: 0, y: 0, scale: 1},
      onTap() {},
      onHeading() {},
    }),
  );
  const stranded = result.current.gesture
    .toGestureArray()
    .flatMap(({handlers}) => Object.entries(handlers))
    .flatMap(entry => strandedIn(...entry))
    .filter(name => !WORKLETS_ON_PHONES.includes(name));
  expect(new Set(stranded)).toEqual(new Set(['onTap', 'onHeading']));
});
