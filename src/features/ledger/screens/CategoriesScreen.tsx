import { useState } from 'react';
import { FloatingAddButton } from '../../../components/FloatingAddButton';
import { ListRow } from '../../../components/lists/ListRow';
import { GroupedScreenList } from '../../../components/screen/GroupedScreenList';
import { Screen } from '../../../components/screen/Screen';
import { StackHeader } from '../../../components/screen/StackHeader';
import { QueryContent } from '../../../components/states/QueryContent';
import { CategoryBadge } from '../components/CategoryBadge';
import { CategorySheet } from '../components/CategorySheet';
import { useExpenseCategories } from '../hooks/useExpenseCategories';
import type { Category } from '../types';

export function CategoriesScreen() {
  const query = useExpenseCategories();
  const [sheet, setSheet] = useState<{ category?: Category } | null>(null);

  return (
    <Screen header={<StackHeader title="Categories" />}>
      <QueryContent query={query} skeletonHeights={[54, 54, 54, 54, 54, 54]}>
        {categories => (
          <>
            <GroupedScreenList
              data={categories.filter(category => !category.archived)}
              keyExtractor={category => category.id}
              hasFloatingButton
              renderRow={category => (
                <ListRow
                  title={category.name}
                  leading={<CategoryBadge icon={category.icon} color={category.color} />}
                  hasChevron
                  onPress={() => setSheet({ category })}
                />
              )}
            />
            <FloatingAddButton label="Add category" onPress={() => setSheet({})} />
          </>
        )}
      </QueryContent>
      {sheet && query.data && (
        <CategorySheet {...sheet} categories={query.data} onClose={() => setSheet(null)} />
      )}
    </Screen>
  );
}
