import {useEffect, useRef} from 'react';
import type {ViewProps} from 'react-native';
import {AccessibilityInfo, Platform, View} from 'react-native';

/**
 * A view whose changes a screen reader speaks. iOS has no live regions, and Android's say nothing
 * when they first appear, so `speech` is announced in those cases.
 */
export function Live({speech, ...props}: ViewProps & {speech: string | undefined}) {
  const isNew = useRef(true);
  useEffect(() => {
    if (speech && (isNew.current || Platform.OS === 'ios')) {
      // In a queue, so that a result does not cut off an error. A browser has no such call.
      AccessibilityInfo.announceForAccessibilityWithOptions?.(speech, {queue: true});
    }
    isNew.current = false;
  }, [speech]);
  return <View aria-live="polite" collapsable={false} {...props} />;
}
