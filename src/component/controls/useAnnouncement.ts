import {useEffect} from 'react';
import {AccessibilityInfo, Platform} from 'react-native';

/** Speaks `text` when it changes. Only iOS needs this; elsewhere an `aria-live` region does it. */
export function useAnnouncement(text: string | undefined) {
  useEffect(() => {
    if (text && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
