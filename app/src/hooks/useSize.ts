import {useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';

/** A view's size once it is known, and its `onLayout`. A hidden screen keeps the size that it had. */
export function useSize() {
  const [size, setSize] = useState<{width: number; height: number}>();
  function onLayout({nativeEvent}: LayoutChangeEvent) {
    const {width, height} = nativeEvent.layout;
    if (width && height && (width !== size?.width || height !== size.height)) {
      setSize({width, height});
    }
  }
  return [size, onLayout] as const;
}
