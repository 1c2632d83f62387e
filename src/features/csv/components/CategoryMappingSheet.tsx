import { ChoiceList } from '../../../components/lists/ChoiceList';
import { Sheet } from '../../../components/overlays/Sheet';
import { ThemedText } from '../../../components/ThemedText';
import { CategoryBadge } from '../../ledger/components/CategoryBadge';
import type { Category, CategoryDraft } from '../../ledger/types';
import { createCategoryDraft, findCategoryByName } from '../../ledger/utils/categoryRules';
import { useImportPlan } from '../hooks/useImportPlan';
import type { CategoryMapping } from '../types';
import { formatExcerpt } from '../utils/formatFields';
import { toCategoryName } from '../utils/mapCategories';

interface CategoryMappingSheetProps {
  mapping: CategoryMapping;
  categories: readonly Category[];
  onClose: () => void;
}

function createChoice({ name, icon, color }: CategoryDraft) {
  return {
    value: name,
    label: name,
    leading: <CategoryBadge icon={icon} color={color} size={32} />,
  };
}

/** Lists the active `categories`, after the file's own category if it is new or archived. */
function listCategoryChoices(mapping: CategoryMapping, categories: readonly Category[]) {
  const choices = categories.filter(category => !category.archived).map(createChoice);
  const name = toCategoryName(mapping.sourceName);
  const existingCategory = findCategoryByName(categories, name);
  if (existingCategory?.archived === 0) return choices;

  const category =
    existingCategory ?? (mapping.isNew ? mapping.category : createCategoryDraft(name, categories));
  const detail = existingCategory ? 'A category you deleted' : 'New category';
  return [{ ...createChoice(category), detail }, ...choices];
}

export function CategoryMappingSheet({ mapping, categories, onClose }: CategoryMappingSheetProps) {
  const { options, changeOptions } = useImportPlan();
  const { sourceName } = mapping;

  function selectCategory(name: string) {
    onClose();
    const categoryOverrides = new Map(options.categoryOverrides).set(sourceName, name);
    void changeOptions({ categoryOverrides });
  }

  return (
    <Sheet title="Choose a category" onClose={onClose}>
      <ThemedText variant="secondary" color="secondaryText">
        For rows {sourceName ? `marked “${formatExcerpt([sourceName])}”` : 'without a category'}
      </ThemedText>
      <ChoiceList
        label="Category"
        choices={listCategoryChoices(mapping, categories)}
        selectedValue={mapping.category.name}
        onSelect={selectCategory}
      />
    </Sheet>
  );
}
