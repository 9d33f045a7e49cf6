import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {raiseBrightness} from '../device/brightness';

/** Full brightness for a scanner, while this screen is in front and shows a code. */
export function useBrightScreen(showsCode = true) {
  const wanted = useIsFocused() && showsCode;
  useEffect(() => (wanted ? raiseBrightness() : undefined), [wanted]);
}
