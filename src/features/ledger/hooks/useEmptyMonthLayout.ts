import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomClearance } from '../../../hooks/useBottomClearance';
import { useResponsiveLayout } from '../../../hooks/useResponsiveLayout';
import { clampNumber } from '../../../utils/clampNumber';
import type { LedgerOverview } from '../service/readLedgerOverview';

/** The header, the toolbar, the budget card, and the empty state's text and add button. */
const BASE_CONTENT_HEIGHT = 404;
/** The budget card's bar, with three lines of figures. */
const BUDGET_PROGRESS_HEIGHT = 87;
const IMPORT_BUTTON_HEIGHT = 40;

/** The screen's margins and the text beside the illustration. */
const ROW_CONTENT_WIDTH = 230;

const SMALL_ILLUSTRATION_SIZE = 128;
const FULL_ILLUSTRATION_SIZE = 224;

/**
 * Keeps the add button above the tab bar: the illustration takes the height that is left, and
 * moves beside the text if that is too little. Large text needs the full width, so it scrolls.
 */
export function useEmptyMonthLayout({ budget, hasEverHadExpense }: LedgerOverview) {
  const { windowWidth, windowHeight, fontScale, isLargeText } = useResponsiveLayout();
  const insets = useSafeAreaInsets();
  const contentHeight =
    BASE_CONTENT_HEIGHT +
    (budget.limitCents > 0 ? BUDGET_PROGRESS_HEIGHT : 0) +
    (hasEverHadExpense ? 0 : IMPORT_BUTTON_HEIGHT);
  const freeHeight = windowHeight - insets.top - useBottomClearance() - contentHeight * fontScale;
  const isStacked = isLargeText || freeHeight >= SMALL_ILLUSTRATION_SIZE;

  return {
    isStacked,
    illustrationSize: isStacked
      ? clampNumber(freeHeight, SMALL_ILLUSTRATION_SIZE, FULL_ILLUSTRATION_SIZE)
      : Math.min(windowWidth - ROW_CONTENT_WIDTH, SMALL_ILLUSTRATION_SIZE),
  };
}
