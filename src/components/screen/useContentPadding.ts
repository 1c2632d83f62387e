import { SPACING } from '../../constants/spacing';
import { useBottomClearance } from '../../hooks/useBottomClearance';
import { FLOATING_BUTTON_CLEARANCE } from '../FloatingAddButton';

/** Returns the padding that lets a screen's last row scroll clear of every bar and button. */
export function useContentPadding(hasFloatingButton: boolean) {
  const buttonClearance = hasFloatingButton ? FLOATING_BUTTON_CLEARANCE : 0;
  return {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: useBottomClearance() + buttonClearance + SPACING.lg,
  };
}
