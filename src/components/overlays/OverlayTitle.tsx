import { useEffect, useRef } from 'react';
import { AccessibilityInfo, type Text } from 'react-native';
import { ThemedText, type ThemedTextProps } from '../ThemedText';
import { OVERLAY_TRANSITION_MS } from './useOverlayProgress';

/** Takes the screen reader's focus, which would otherwise stay on the screen behind the overlay. */
export function OverlayTitle(textProps: ThemedTextProps) {
  const titleRef = useRef<Text>(null);

  useEffect(() => {
    // A screen reader cannot focus a view that is still outside the window or transparent.
    const timeoutId = setTimeout(() => {
      if (titleRef.current) AccessibilityInfo.sendAccessibilityEvent(titleRef.current, 'focus');
    }, OVERLAY_TRANSITION_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return <ThemedText {...textProps} ref={titleRef} role="heading" variant="heading" />;
}
