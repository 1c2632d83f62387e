import { useState } from 'react';
import { ListRow } from '../../../components/lists/ListRow';
import { useServices } from '../../../hooks/useServices';
import { CategoryBadge } from '../../ledger/components/CategoryBadge';
import { formatExpenseCount } from '../../ledger/utils/spendingFormats';
import { CategoryMappingSheet } from '../components/CategoryMappingSheet';
import { ImportListPage } from '../components/ImportListPage';
import { useImportPlan } from '../hooks/useImportPlan';
import type { CategoryMapping } from '../types';
import { formatExcerpt } from '../utils/formatFields';

export function CsvCategoriesScreen() {
  const { region } = useServices();
  const { plan } = useImportPlan();
  const [editedMapping, setEditedMapping] = useState<CategoryMapping | null>(null);

  function renderMapping(mapping: CategoryMapping) {
    const { sourceName, expenseCount, category, isNew } = mapping;
    return (
      <ListRow
        title={formatExcerpt([sourceName]) || 'No category'}
        subtitle={`${formatExpenseCount(expenseCount, region)} to ${category.name}${isNew ? ' (new)' : ''}`}
        leading={<CategoryBadge icon={category.icon} color={category.color} />}
        hasChevron
        onPress={() => setEditedMapping(mapping)}
      />
    );
  }

  return (
    <>
      <ImportListPage
        title="Categories"
        description="These are the categories in your file. Tap one to choose where its expenses go."
        items={plan?.categoryMappings ?? []}
        renderRow={renderMapping}
      />
      {plan && editedMapping && (
        <CategoryMappingSheet
          mapping={editedMapping}
          categories={plan.categories}
          onClose={() => setEditedMapping(null)}
        />
      )}
    </>
  );
}
