import Plus from 'lucide-react-native/icons/plus';
import { RADIUS, SPACING } from '../constants/spacing';
import { createStylesHook } from '../hooks/createStylesHook';
import { useBottomClearance } from '../hooks/useBottomClearance';
import { useTheme } from '../hooks/useTheme';
import { Touchable } from './Touchable';

const BUTTON_SIZE = 56;

/** The height that the button covers above the tab bar. */
export const FLOATING_BUTTON_CLEARANCE = BUTTON_SIZE + SPACING.md;

interface FloatingAddButtonProps {
  label: string;
  onPress: () => void;
}

export function FloatingAddButton({ label, onPress }: FloatingAddButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const bottom = useBottomClearance() + SPACING.md;
  return (
    <Touchable label={label} onPress={onPress} style={[styles.button, { bottom }]}>
      <Plus size={26} color={colors.onAction} />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  button: {
    position: 'absolute',
    right: SPACING.lg + SPACING.xs,
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.action,
    boxShadow: `0 6px 16px ${colors.shadow}`,
  },
}));
