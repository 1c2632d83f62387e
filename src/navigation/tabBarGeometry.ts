import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../constants/spacing';

export const TAB_BAR_PILL_HEIGHT = 62;

/** Returns the distance from the bottom of the window to the tab bar. */
export function useTabBarBottomOffset(): number {
  const { bottom: bottomInset } = useSafeAreaInsets();
  // Android's inset can be filled with buttons. The iPhone's has free space above the home bar.
  const offset = Platform.OS === 'android' ? bottomInset + SPACING.sm : bottomInset - SPACING.sm;
  return Math.max(offset, SPACING.sm);
}
