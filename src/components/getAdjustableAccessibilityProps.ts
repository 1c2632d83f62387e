import type { ViewProps } from 'react-native';

/** Lets a screen reader step a value up or down, in place of a drag. */
export function getAdjustableAccessibilityProps(onAdjust: (offset: 1 | -1) => void): ViewProps {
  return {
    accessible: true,
    // role="slider" sets no trait on iOS.
    accessibilityRole: 'adjustable',
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }) =>
      onAdjust(nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}
