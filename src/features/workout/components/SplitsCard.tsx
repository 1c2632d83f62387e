import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ThemedText } from '../../../components/ThemedText';
import { SPACING } from '../../../constants/spacing';
import { useServices } from '../../../hooks/useServices';
import type { WorkoutWithSplits } from '../types';
import { createSplitBars } from '../utils/splitBars';
import { formatPace, joinFigure } from '../utils/workoutFormats';
import { SplitRow } from './SplitRow';

const MAX_VISIBLE_SPLIT_COUNT = 6;

/** Shows the time of each kilometre. A longer bar is a faster kilometre. */
export function SplitsCard({ workout }: { workout: WorkoutWithSplits }) {
  const { region } = useServices();
  const navigation = useNavigation();
  const { mode, activeSeconds, distanceM, splitSeconds } = workout;
  if (splitSeconds.length === 0) return null;

  const bars = createSplitBars(splitSeconds);
  const visibleBars = bars.slice(0, MAX_VISIBLE_SPLIT_COUNT);
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <ThemedText role="heading" variant="headline">
          Splits
        </ThemedText>
        <ThemedText variant="secondary" color="secondaryText">
          Average {joinFigure(formatPace(mode, activeSeconds, distanceM, region))}
        </ThemedText>
      </View>
      {visibleBars.map(bar => (
        <SplitRow key={bar.kilometre} {...bar} />
      ))}
      {visibleBars.length < bars.length && (
        <Button
          label={`Show all ${bars.length} splits`}
          variant="tinted"
          size="small"
          onPress={() => navigation.navigate('WorkoutSplits', { splitSeconds })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
