import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo, Platform, View, type ViewProps } from 'react-native';
import { useIsScreenFocused } from '../hooks/useIsScreenFocused';

interface LiveRegionProps extends ViewProps {
  /** Spoken on iOS, which ignores `aria-live`. */
  spokenText: string;
}

/** Content that a screen reader speaks when it appears or changes, without interrupting speech. */
export function LiveRegion({ spokenText, ...viewProps }: LiveRegionProps) {
  const isScreenFocused = useIsScreenFocused();
  const announceText = useEffectEvent((text: string) => {
    if (Platform.OS !== 'ios' || !isScreenFocused) return;
    AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  });

  useEffect(() => announceText(spokenText), [spokenText]);

  return <View {...viewProps} aria-live="polite" />;
}
