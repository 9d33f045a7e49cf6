import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Has a screen reader say each new text. On a phone, `role="alert"` alone says nothing. */
export function useAnnouncement(text: string | null | undefined) {
  useEffect(() => {
    if (text) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);
}
