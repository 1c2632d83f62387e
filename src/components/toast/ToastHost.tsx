import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/spacing';
import { createStylesHook } from '../../hooks/createStylesHook';
import { ThemeContext, THEMES, useTheme } from '../../hooks/useTheme';
import { ThemedText } from '../ThemedText';
import { Button } from '../Button';
import { hideToast, type ToastContent } from './showToast';

function ToastMessage({ message, type = 'success', action }: ToastContent) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View role="alert" style={[styles.toast, !action && styles.passive]}>
      <View>
        {type === 'error' ? (
          <CircleAlert size={20} color={colors.danger} />
        ) : (
          <CircleCheck size={20} color={colors.success} />
        )}
      </View>
      <ThemedText
        variant="secondary"
        weight="medium"
        maxFontSizeMultiplier={1.4}
        style={styles.message}
      >
        {message}
      </ThemedText>
      {action && (
        <Button
          label={action.label}
          variant="text"
          size="small"
          style={styles.action}
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

// The library keeps a hidden toast mounted, where a screen reader could still press its action.
const TOAST_CONFIG: ToastConfig = {
  message: ({ isVisible, props }: ToastConfigParams<ToastContent>) =>
    isVisible && <ToastMessage {...props} />,
};

/** Toasts are dark in both themes, and sit at the top, clear of the keyboard and Save. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <ThemeContext value={THEMES.dark}>
      <Toast type="message" config={TOAST_CONFIG} topOffset={insets.top + SPACING.sm} />
    </ThemeContext>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  toast: {
    maxWidth: '92%',
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: 14,
    paddingRight: 18,
    borderRadius: MIN_TOUCH_SIZE / 2,
    borderWidth: 1,
    borderColor: colors.raisedFill,
    backgroundColor: colors.fill,
    boxShadow: `0 6px 20px -4px ${colors.shadow}`,
  },
  passive: { pointerEvents: 'none' },
  message: { flexShrink: 1, paddingVertical: 10 },
  action: { marginRight: -14 },
}));
