import { StyleSheet, View } from 'react-native';
import { ListGroupItem } from '../../../components/lists/ListGroupItem';
import { Screen } from '../../../components/screen/Screen';
import { ScreenList } from '../../../components/screen/ScreenList';
import { StackHeader } from '../../../components/screen/StackHeader';
import { SPACING } from '../../../constants/spacing';
import type { StackScreenProps } from '../../../types/routes';
import { SplitRow } from '../components/SplitRow';
import { createSplitBars } from '../utils/splitBars';

export function WorkoutSplitsScreen({ route }: StackScreenProps<'WorkoutSplits'>) {
  const bars = createSplitBars(route.params.splitSeconds);
  return (
    <Screen header={<StackHeader title="Splits" />}>
      <ScreenList
        data={bars}
        renderItem={({ item: bar, index }) => (
          <ListGroupItem isFirst={index === 0} isLast={index === bars.length - 1}>
            <View style={styles.row}>
              <SplitRow {...bar} />
            </View>
          </ListGroupItem>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
