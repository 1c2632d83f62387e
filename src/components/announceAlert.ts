import { AccessibilityInfo } from 'react-native';

/** Speaks `message`. On a phone, `role="alert"` alone does not make a screen reader speak. */
export function announceAlert(message: string): void {
  AccessibilityInfo.announceForAccessibility(message);
}
