import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { announceAlert } from '../../../components/announceAlert';
import { BackButton } from '../../../components/BackButton';
import { Button } from '../../../components/Button';
import { DoubleTapGuard } from '../../../components/DoubleTapGuard';
import { Screen } from '../../../components/screen/Screen';
import { ScreenScrollView } from '../../../components/screen/ScreenScrollView';
import {
  OrbitIllustration,
  type OrbitIllustrationProps,
} from '../../../components/states/OrbitIllustration';
import { ThemedText } from '../../../components/ThemedText';
import { SPACING } from '../../../constants/spacing';
import { useResponsiveLayout } from '../../../hooks/useResponsiveLayout';
import type { LabeledAction } from '../../../types/action';
import { usePageTransition } from '../hooks/usePageTransition';
import type { PageNavigation } from '../types';
import { PageIndicator } from './PageIndicator';

interface OnboardingPageProps extends Omit<OrbitIllustrationProps, 'size'> {
  pageNavigation: PageNavigation;
  /** Leaves room for a form: shrinks the illustration, or omits it where height is scarce. */
  isCompact?: boolean;
  title: string;
  message: string;
  primaryAction: LabeledAction & { isBusy?: boolean };
  /** Defaults to skipping the page. `null` omits the button. */
  secondaryAction?: LabeledAction | null;
  children: ReactNode;
}

export function OnboardingPage({
  pageNavigation: { pageIndex, pageCount, direction, goBack, goForward },
  isCompact = false,
  title,
  message,
  primaryAction,
  secondaryAction = { label: 'Skip for now', onPress: goForward },
  children,
  ...illustrationProps
}: OnboardingPageProps) {
  const { isLargeText, isNarrow, isShort } = useResponsiveLayout();
  const { fadeStyle, slideStyle } = usePageTransition(direction);
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const hasIllustration = !(isCompact && (isShort || isLargeText || isKeyboardVisible));
  const isTitleBesideBackButton = !hasIllustration && !isLargeText;
  const illustrationSize = isCompact || isLargeText ? 124 : 236;

  // Pages share one route, so the navigator announces no change.
  useEffect(() => announceAlert(title), [title]);

  return (
    <View style={styles.page}>
      <Screen
        footer={
          <>
            <PageIndicator pageIndex={pageIndex} pageCount={pageCount} />
            <Animated.View style={[styles.buttons, fadeStyle]}>
              <Button {...primaryAction} />
              {secondaryAction && <Button {...secondaryAction} variant="text" size="small" />}
            </Animated.View>
          </>
        }
      >
        <Animated.View style={[styles.body, fadeStyle, slideStyle]}>
          <ScreenScrollView contentContainerStyle={styles.content}>
            {pageIndex > 0 && (
              <View
                style={(hasIllustration || isTitleBesideBackButton) && styles.floatingBackButton}
              >
                <BackButton onPress={goBack} />
              </View>
            )}
            {hasIllustration && (
              <OrbitIllustration {...illustrationProps} size={isShort ? 104 : illustrationSize} />
            )}
            <View style={[styles.texts, isTitleBesideBackButton && styles.textsBesideBackButton]}>
              <ThemedText role="heading" variant={isNarrow ? 'heading' : 'title'} align="center">
                {title}
              </ThemedText>
              <ThemedText color="secondaryText" align="center" style={styles.message}>
                {message}
              </ThemedText>
            </View>
            {children}
          </ScreenScrollView>
        </Animated.View>
      </Screen>
      {direction !== 0 && <DoubleTapGuard />}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, overflow: 'hidden' },
  body: { flex: 1 },
  buttons: { gap: SPACING.sm },
  content: { justifyContent: 'center' },
  floatingBackButton: { position: 'absolute', top: SPACING.sm, left: 14, zIndex: 1 },
  texts: { gap: SPACING.sm, marginBottom: SPACING.sm },
  textsBesideBackButton: { marginTop: SPACING.md },
  message: { maxWidth: 320, alignSelf: 'center' },
});
