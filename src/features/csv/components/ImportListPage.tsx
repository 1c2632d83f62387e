import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GroupedScreenList } from '../../../components/screen/GroupedScreenList';
import { Screen } from '../../../components/screen/Screen';
import { StackHeader } from '../../../components/screen/StackHeader';
import { ThemedText } from '../../../components/ThemedText';
import { SPACING } from '../../../constants/spacing';

interface ImportListPageProps<Item> {
  title: string;
  description: string;
  items: readonly Item[];
  renderRow: (item: Item) => ReactNode;
}

/** A screen with a description above one virtualized group of rows. */
export function ImportListPage<Item>({
  title,
  description,
  items,
  renderRow,
}: ImportListPageProps<Item>) {
  return (
    <Screen header={<StackHeader title={title} />}>
      <GroupedScreenList
        data={items}
        ListHeaderComponent={
          <ThemedText variant="secondary" color="secondaryText" style={styles.description}>
            {description}
          </ThemedText>
        }
        renderRow={renderRow}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  description: { paddingHorizontal: SPACING.xxs, paddingBottom: SPACING.md },
});
