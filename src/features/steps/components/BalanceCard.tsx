import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { ProgressBar } from '../../../components/charts/ProgressBar';
import { CloverMark } from '../../../components/CloverMark';
import { FittedText } from '../../../components/FittedText';
import { ThemedText } from '../../../components/ThemedText';
import { SPACING } from '../../../constants/spacing';
import { useServices } from '../../../hooks/useServices';
import { useTheme } from '../../../hooks/useTheme';
import { applyOpacity } from '../../../utils/colors';
import { formatNumber } from '../../../utils/numberFormats';
import { calculateLevelProgress } from '../utils/blessingLevels';

export function BalanceCard({ balance }: { balance: number }) {
  const { colors } = useTheme();
  const { region } = useServices();
  const { levelName, nextLevel, fraction } = calculateLevelProgress(balance);
  const nextLevelText = nextLevel
    ? `${formatNumber(nextLevel.remainingPoints, region)} to ${nextLevel.name}`
    : 'Highest level';

  return (
    <Card variant="feature" style={styles.card}>
      <View aria-hidden style={styles.watermark}>
        <CloverMark size={190} color={applyOpacity(colors.onFeatureCard, 0.08)} />
      </View>
      <View accessible>
        <ThemedText variant="secondary" color="onFeatureCardSecondary">
          Your balance
        </ThemedText>
        <View style={styles.balanceRow}>
          <CloverMark size={34} color={colors.goldFill} />
          <View style={styles.balance}>
            <FittedText text={formatNumber(balance, region)} color="onFeatureCard" />
          </View>
        </View>
      </View>
      <ProgressBar
        label={`Level ${levelName}`}
        fraction={fraction}
        color={colors.goldFill}
        trackColor={applyOpacity(colors.onFeatureCard, 0.16)}
      />
      <View accessible style={styles.levelRow}>
        <ThemedText variant="secondary" weight="semibold" color="onFeatureCard">
          {levelName}
        </ThemedText>
        <ThemedText variant="secondary" color="onFeatureCardSecondary">
          {nextLevelText}
        </ThemedText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: 18 },
  watermark: { position: 'absolute', top: -22, right: -30, transform: [{ rotate: '14deg' }] },
  balanceRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  balance: { flex: 1 },
  levelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
