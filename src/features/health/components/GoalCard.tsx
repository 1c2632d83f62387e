import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { ProgressBar } from '../../../components/charts/ProgressBar';
import { IconCircle } from '../../../components/IconCircle';
import { ThemedText } from '../../../components/ThemedText';
import { Touchable } from '../../../components/Touchable';
import { ACCENT_COLORS } from '../../../constants/colors';
import { RADIUS, SPACING } from '../../../constants/spacing';
import { useResponsiveLayout } from '../../../hooks/useResponsiveLayout';
import { useServices } from '../../../hooks/useServices';
import { useTheme } from '../../../hooks/useTheme';
import { formatNumber } from '../../../utils/numberFormats';
import type { GoalProgress } from '../types';
import { GOAL_PRESENTATIONS } from './goalPresentation';

interface GoalCardProps {
  progress: GoalProgress;
  onPress: () => void;
}

export function GoalCard({ progress: { goal, currentValue }, onPress }: GoalCardProps) {
  const { region } = useServices();
  const { colors } = useTheme();
  const { fontScale, isLargeText } = useResponsiveLayout();
  const { cardTitle, icon, color } = GOAL_PRESENTATIONS[goal.kind];

  const isGoalMet = goal.isActive && currentValue >= goal.target;
  const valueText = formatNumber(currentValue, region);
  const targetText = formatNumber(goal.target, region);
  const label = goal.isActive
    ? `${cardTitle}: ${valueText} of ${targetText}${isGoalMet ? ', goal met' : ''}`
    : `${cardTitle}: ${valueText}, goal off`;

  return (
    <Touchable
      label={label}
      accessibilityHint="Edits the goal"
      onPress={onPress}
      style={styles.touchTarget}
    >
      <Card style={styles.card}>
        {!isLargeText && (
          <IconCircle icon={icon} color={goal.isActive ? color : ACCENT_COLORS.slate} />
        )}
        <View style={[styles.content, goal.isActive && styles.activeContent]}>
          <View style={isLargeText ? undefined : styles.titleRow}>
            <ThemedText weight="medium">{cardTitle}</ThemedText>
            <View style={styles.figures}>
              {isGoalMet && <Check size={16 * fontScale} strokeWidth={3} color={colors.success} />}
              <ThemedText variant="secondary" color="secondaryText" isTabular>
                <ThemedText variant="secondary" weight="semibold" isTabular>
                  {valueText}
                </ThemedText>
                {goal.isActive && ` / ${targetText}`}
              </ThemedText>
            </View>
          </View>
          {goal.isActive ? (
            // TalkBack would stop on the bar after the card, whose label already states the progress.
            <View aria-hidden>
              <ProgressBar label={cardTitle} fraction={currentValue / goal.target} color={color} />
            </View>
          ) : (
            <ThemedText variant="secondary" color="secondaryText">
              Goal off · Tap to set one
            </ThemedText>
          )}
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { borderRadius: RADIUS.card },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  content: { flex: 1 },
  activeContent: { gap: SPACING.sm },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  figures: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
