import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/spacing';
import { useResponsiveLayout } from '../hooks/useResponsiveLayout';
import type { IconComponent } from '../types/icon';
import { ThemedText } from './ThemedText';
import { Card } from './Card';
import { FittedText } from './FittedText';
import { IconCircle } from './IconCircle';

interface FigureTileProps {
  label: string;
  /** `label` fits beside the icon on a narrow screen. Give all tiles of a grid the same value. */
  hasShortLabel?: boolean;
  value: string;
  unit?: string;
  icon: IconComponent;
  iconColor: string;
  size?: 'regular' | 'large';
}

export function FigureTile({
  label,
  hasShortLabel = false,
  value,
  unit,
  icon,
  iconColor,
  size = 'regular',
}: FigureTileProps) {
  const { isLargeText, isNarrow } = useResponsiveLayout();
  const isStacked = isLargeText || (isNarrow && !hasShortLabel);
  return (
    <Card
      accessible
      role="group"
      aria-label={`${label}: ${value}${unit ? ` ${unit}` : ''}`}
      style={styles.card}
    >
      <View style={isStacked ? styles.stackedHeader : styles.inlineHeader}>
        <IconCircle icon={icon} color={iconColor} size={30} />
        <ThemedText
          variant="secondary"
          color="secondaryText"
          maxFontSizeMultiplier={1.3}
          style={styles.label}
        >
          {label}
        </ThemedText>
      </View>
      <FittedText
        text={value}
        unit={unit}
        variant={size === 'large' ? 'title' : 'heading'}
        isTabular
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'space-between', gap: SPACING.sm, padding: 14 },
  stackedHeader: { gap: SPACING.xs },
  inlineHeader: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { flexShrink: 1 },
});
