import { View, type ViewProps } from 'react-native';
import { RADIUS, SPACING } from '../constants/spacing';
import { createStylesHook } from '../hooks/createStylesHook';

interface CardProps extends ViewProps {
  /** `feature` is dark in both themes; its text uses the `onFeatureCard` colors. */
  variant?: 'regular' | 'feature';
}

export function Card({ variant = 'regular', style, ...viewProps }: CardProps) {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, styles[variant], style]} />;
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { padding: SPACING.lg, borderRadius: RADIUS.card },
  regular: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
  feature: { backgroundColor: colors.featureCard, overflow: 'hidden' },
}));
