import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { ThemedText } from '../../../components/ThemedText';
import { Touchable } from '../../../components/Touchable';
import { RADIUS, SPACING } from '../../../constants/spacing';
import { useServices } from '../../../hooks/useServices';
import { useTheme } from '../../../hooks/useTheme';
import type { StepDay } from '../types';
import { formatStepCount } from '../utils/stepFormats';
import { summarizeStepDays } from '../utils/summarizeStepDays';
import { StepDaysChart } from './StepDaysChart';

export function RecentDaysCard({ days }: { days: readonly StepDay[] }) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { region } = useServices();
  const totalText = formatStepCount(summarizeStepDays(days).totalSteps, region);
  return (
    <Card style={styles.card}>
      <Touchable
        label={`Step history. Last ${days.length} days: ${totalText}`}
        onPress={() => navigation.navigate('StepHistory')}
        style={styles.header}
      >
        <View style={styles.titles}>
          <ThemedText variant="headline">Last {days.length} days</ThemedText>
          <ThemedText variant="secondary" color="secondaryText" isTabular>
            {totalText}
          </ThemedText>
        </View>
        <ChevronRight size={18} color={colors.secondaryText} />
      </Touchable>
      <StepDaysChart days={days} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 0, paddingBottom: SPACING.md },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xxs,
    marginHorizontal: -SPACING.lg,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.sm,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  titles: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
