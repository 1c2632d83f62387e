import { StyleSheet, View } from 'react-native';
import { Card } from '../../../../components/Card';
import { IconCircle } from '../../../../components/IconCircle';
import { ThemedText } from '../../../../components/ThemedText';
import { SPACING } from '../../../../constants/spacing';
import { useCurrentDate } from '../../../../hooks/useCurrentDate';
import { useResponsiveLayout } from '../../../../hooks/useResponsiveLayout';
import type { ClothingItem, SuggestionRequest } from '../../types';
import { explainOutfit } from '../../utils/explainOutfit';
import { SEASON_ICONS } from '../seasonIcons';

interface ExplanationCardProps {
  items: readonly ClothingItem[];
  request: SuggestionRequest;
}

export function ExplanationCard({ items, request }: ExplanationCardProps) {
  const { isLargeText } = useResponsiveLayout();
  const today = useCurrentDate();
  const { title, sentence } = explainOutfit(items, { ...request, today });
  return (
    <Card accessible style={styles.card}>
      {!isLargeText && <IconCircle {...SEASON_ICONS[request.season]} />}
      <View style={styles.texts}>
        <ThemedText variant="secondary" weight="semibold">
          {title}
        </ThemedText>
        <ThemedText variant="secondary" color="secondaryText">
          {sentence}
        </ThemedText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1 },
});
