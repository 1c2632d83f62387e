import Archive from 'lucide-react-native/icons/archive';
import FileText from 'lucide-react-native/icons/file-text';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { ThemedText } from '../../../components/ThemedText';
import { SPACING } from '../../../constants/spacing';
import { useServices } from '../../../hooks/useServices';
import { useTheme } from '../../../hooks/useTheme';
import { formatDate, formatTimeOfDay } from '../../../utils/dateFormats';
import { toLocalDate } from '../../../utils/dates';
import { preventLineBreaks } from '../../../utils/text';
import type { RestorePlan } from '../types';

export function RestoreFileCard({ plan }: { plan: RestorePlan }) {
  const { colors } = useTheme();
  const { region } = useServices();
  const exportTime = new Date(plan.exportedAt);
  const timeText = preventLineBreaks(formatTimeOfDay(exportTime, region));
  const Watermark = plan.extractedPhotos ? Archive : FileText;

  return (
    <Card variant="feature" accessible style={styles.card}>
      <View aria-hidden style={styles.watermark}>
        <Watermark size={132} color={colors.onFeatureCard} strokeWidth={1.5} />
      </View>
      <ThemedText variant="secondary" color="onFeatureCardSecondary">
        {plan.extractedPhotos ? 'Backup with photos' : 'Export without photos'}
      </ThemedText>
      <ThemedText variant="heading" color="onFeatureCard">
        {formatDate(toLocalDate(exportTime), 'd MMM yyyy')}, {timeText}
      </ThemedText>
      <ThemedText variant="caption" color="onFeatureCardSecondary" numberOfLines={2}>
        {plan.fileName}
      </ThemedText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
  watermark: {
    position: 'absolute',
    top: -SPACING.xs,
    right: -SPACING.lg,
    opacity: 0.08,
    transform: [{ rotate: '12deg' }],
  },
});
