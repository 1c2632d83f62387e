import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** Android's limit for the pause between the two taps of a double tap. */
const DOUBLE_TAP_TIMEOUT_MS = 300;

/**
 * Covers its parent for a moment after mounting, so that the second tap of a double tap cannot press
 * a control that the first one revealed. It must be the last child. A new `key` restarts it.
 */
export function DoubleTapGuard() {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsActive(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return isActive && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
