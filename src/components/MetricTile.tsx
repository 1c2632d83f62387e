import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/spacing';
import type { IconComponent } from '../types/icon';
import { ThemedText } from './ThemedText';
import { Card } from './Card';
import { FittedText } from './FittedText';
import { IconCircle } from './IconCircle';

interface MetricTileProps {
  label: string;
  value: string;
  unit?: string;
  icon: IconComponent;
  iconColor: string;
  size?: 'regular' | 'large';
}

export function MetricTile({
  label,
  value,
  unit,
  icon,
  iconColor,
  size = 'regular',
}: MetricTileProps) {
  return (
    <Card
      accessible
      role="group"
      aria-label={`${label}: ${value}${unit ? ` ${unit}` : ''}`}
      style={styles.card}
    >
      <View style={styles.header}>
        <IconCircle icon={icon} color={iconColor} size={30} />
        <ThemedText variant="secondary" color="secondaryText" style={styles.label}>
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
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  label: { flexShrink: 1 },
});
