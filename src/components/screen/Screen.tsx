import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook } from '../../hooks/createStylesHook';
import { BottomClearanceContext, useBottomClearance } from '../../hooks/useBottomClearance';
import { KeyboardFooter } from './KeyboardFooter';

interface ScreenProps {
  /** A `TabHeader` or a `StackHeader`. */
  header?: ReactNode;
  /** Buttons that stay above the home bar and the keyboard. A screen with an input needs one. */
  footer?: ReactNode;
  /** Usually a `ScreenScrollView` or a `ScreenList`. */
  children: ReactNode;
}

/** The root of every route. It owns the background and the safe area. */
export function Screen({ header, footer, children }: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomClearance = useBottomClearance();
  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {header}
      <View style={styles.content}>
        <BottomClearanceContext value={footer ? 0 : bottomClearance}>
          {children}
        </BottomClearanceContext>
      </View>
      {footer && <KeyboardFooter>{footer}</KeyboardFooter>}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
}));
