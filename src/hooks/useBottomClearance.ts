import { createContext, use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The tab navigator provides its bar's measured height, and a screen with a footer provides 0. */
export const BottomClearanceContext = createContext<number | null>(null);

/** Returns the height of the bars that cover the bottom of the current screen's content. */
export function useBottomClearance(): number {
  const insets = useSafeAreaInsets();
  return use(BottomClearanceContext) ?? insets.bottom;
}
