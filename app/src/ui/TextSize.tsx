import {createContext, useContext, type ReactNode} from 'react';
import {useWindowDimensions} from 'react-native';

const MOST_WHEN_PINNED = 1.3;

const ScaleContext = createContext(1);

export const useTextScale = (most: number): number =>
  Math.min(useContext(ScaleContext), most);

interface Props {
  /** What does not scroll grows less, so that it leaves room for what does. */
  pinned?: boolean;
  children: ReactNode;
}

/**
 * Applies the system's text size to the text inside. Left to Android, lines
 * would outgrow a capped font, and from Android 14 grow less than a free one.
 */
export function TextSize({pinned, children}: Props) {
  const {fontScale} = useWindowDimensions();
  return (
    <ScaleContext
      value={pinned ? Math.min(fontScale, MOST_WHEN_PINNED) : fontScale}>
      {children}
    </ScaleContext>
  );
}
