import {useMemo} from 'react';
import {Gesture} from 'react-native-gesture-handler';
import {
  cancelAnimation,
  Easing,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN, scheduleOnUI} from 'react-native-worklets';
import {
  confine,
  toContent,
  zoomAbout,
  type Camera,
  type Limits,
  type Point,
} from './camera';

const GLIDE = {duration: 480, easing: Easing.out(Easing.cubic)};
/** A cubic ease starts at three times its mean speed, so a fling leaves the finger at the finger's. */
const COAST_SECONDS = GLIDE.duration / 3000;
const SLOP = 10;
const DOUBLE_TAP = {withinMs: 240, reach: 40, factor: 2.5};

/** Give the same `limits` and handlers on each render, or the gestures are made anew. */
interface Options {
  limits: Limits;
  initial: Camera;
  /** Takes a point of the content. */
  onTap?(point: Point): void;
  /** Where the camera will come to rest. Fingers cause it only by lifting. */
  onHeading?(camera: Camera, byUser: boolean): void;
}

/** Pinch, pan and double tap, all on the UI thread. Show the result with `PanZoom`. */
export function usePanZoom({limits, initial, onTap, onHeading}: Options) {
  const camera = useSharedValue(initial);
  const grip = useSharedValue<'none' | 'drag' | 'pinch'>('none');

  return useMemo(() => {
    const glide = (wanted: Camera, byUser: boolean) => {
      'worklet';
      const target = confine(wanted, limits);
      camera.set(withTiming({...target}, GLIDE));
      if (onHeading) {
        scheduleOnRN(onHeading, target, byUser);
      }
    };
    const glideUnlessHeld = (wanted: Camera, byUser: boolean) => {
      'worklet';
      if (grip.get() === 'none') {
        glide(wanted, byUser);
      }
    };

    const pan = Gesture.Pan()
      .minDistance(SLOP)
      .averageTouches(true)
      .onBegin(() => {
        'worklet';
        cancelAnimation(camera);
        grip.set('drag');
      })
      .onChange(({changeX, changeY}) => {
        'worklet';
        const {x, y, scale} = camera.get();
        camera.set(confine({x: x + changeX, y: y + changeY, scale}, limits));
      })
      .onFinalize(({velocityX, velocityY}, dragged) => {
        'worklet';
        if (grip.get() !== 'none') {
          const {x, y, scale} = camera.get();
          const coast = dragged && grip.get() === 'drag' ? COAST_SECONDS : 0;
          grip.set('none');
          glide(
            coast
              ? {x: x + velocityX * coast, y: y + velocityY * coast, scale}
              : {x, y, scale},
            true,
          );
        }
      });

    const pinch = Gesture.Pinch().onChange(event => {
      'worklet';
      if (event.numberOfPointers > 1) {
        const at = {x: event.focalX, y: event.focalY};
        const zoomed = zoomAbout(camera.get(), at, event.scaleChange, limits);
        grip.set('pinch');
        camera.set(confine(zoomed, limits));
      }
    });

    const doubleTap = Gesture.Tap()
      .numberOfTaps(2)
      .maxDelay(DOUBLE_TAP.withinMs)
      .maxDistance(DOUBLE_TAP.reach)
      .onStart(({x, y}) => {
        'worklet';
        const isClosest = camera.get().scale > limits.maxScale * 0.99;
        const factor = isClosest ? 0 : DOUBLE_TAP.factor;
        grip.set('none');
        glide(zoomAbout(camera.get(), {x, y}, factor, limits), true);
      });

    const tap = Gesture.Tap()
      .maxDistance(SLOP)
      .onStart(({x, y}) => {
        'worklet';
        if (onTap) {
          scheduleOnRN(onTap, toContent(camera.get(), {x, y}));
        }
      });

    return {
      camera,
      content: limits.content,
      gesture: Gesture.Race(
        Gesture.Simultaneous(pan, pinch),
        Gesture.Exclusive(doubleTap, tap),
      ),
      /** Fingers on the content win over this. */
      moveTo: (wanted: Camera, byUser = false) =>
        scheduleOnUI(glideUnlessHeld, wanted, byUser),
    };
  }, [camera, grip, limits, onTap, onHeading]);
}
