import { StyleSheet, View } from 'react-native';
import { GroupedScreenList } from '../../../components/screen/GroupedScreenList';
import { Screen } from '../../../components/screen/Screen';
import { StackHeader } from '../../../components/screen/StackHeader';
import { SPACING } from '../../../constants/spacing';
import type { StackScreenProps } from '../../../types/routes';
import { SplitRow } from '../components/SplitRow';
import { createSplitBars } from '../utils/splitBars';

export function WorkoutSplitsScreen({ route }: StackScreenProps<'WorkoutSplits'>) {
  const bars = createSplitBars(route.params.splitSeconds);
  return (
    <Screen header={<StackHeader title="Splits" />}>
      <GroupedScreenList
        data={bars}
        renderRow={bar => (
          <View style={styles.row}>
            <SplitRow {...bar} />
          </View>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
