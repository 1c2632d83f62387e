import { zodResolver } from '@hookform/resolvers/zod';
import Trash from 'lucide-react-native/icons/trash';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { FormTextField } from '../../../components/forms/FormTextField';
import { requestConfirmation } from '../../../components/overlays/requestConfirmation';
import { Sheet } from '../../../components/overlays/Sheet';
import { SPACING } from '../../../constants/spacing';
import { useDatabaseMutation } from '../../../hooks/useDatabaseMutation';
import { removeCategory, saveCategory } from '../service/categoryOperations';
import type { Category } from '../types';
import { createCategoryDraft } from '../utils/categoryRules';
import { createCategorySchema } from '../utils/formSchemas';
import { CategoryAppearanceFields } from './CategoryAppearanceFields';
import { CategoryBadge } from './CategoryBadge';
import { FormHint } from './FormHint';

interface CategorySheetProps {
  /** Omitted for a new category. */
  category?: Category;
  categories: readonly Category[];
  onClose: () => void;
}

export function CategorySheet({ category, categories, onClose }: CategorySheetProps) {
  const otherCategories = categories.filter(({ id }) => id !== category?.id);
  const isLastActive = otherCategories.every(({ archived }) => archived);
  const { name, color, icon } = category ?? createCategoryDraft('', categories);

  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(createCategorySchema(otherCategories)),
    defaultValues: { name, color, icon },
  });
  const { field: colorField } = useController({ control, name: 'color' });
  const { field: iconField } = useController({ control, name: 'icon' });

  const saveMutation = useDatabaseMutation(saveCategory, {
    successMessage: 'Category saved',
    onSuccess: onClose,
  });
  // A success toast would replace the Undo of an expense that was deleted just before.
  const removeMutation = useDatabaseMutation(removeCategory, {
    getErrorMessage: () => "Couldn't delete. Please try again.",
    onSuccess: onClose,
  });

  async function confirmRemoval(removedCategory: Category) {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${removedCategory.name}?`,
      message: "You won't be able to choose it any more. Expenses that use it will keep it.",
      confirmLabel: 'Delete',
    });
    if (isConfirmed) removeMutation.runMutation(removedCategory);
  }

  return (
    <Sheet
      title={category ? 'Edit category' : 'New category'}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
      footer={
        <ButtonRow>
          {category && (
            <Button
              label="Delete"
              icon={Trash}
              variant="dangerText"
              isDisabled={isLastActive}
              onPress={() => confirmRemoval(category)}
            />
          )}
          <Button
            label="Save"
            onPress={handleSubmit(draft =>
              saveMutation.runMutation({ ...draft, id: category?.id }),
            )}
          />
        </ButtonRow>
      }
    >
      <View style={styles.nameRow}>
        <CategoryBadge icon={iconField.value} color={colorField.value} size={48} />
        <View style={styles.nameField}>
          <FormTextField
            control={control}
            name="name"
            label="Name"
            isLabelHidden
            placeholder="Category name"
            autoFocus
            returnKeyType="done"
          />
        </View>
      </View>
      {isLastActive && <FormHint text="Your last category can't be deleted." />}
      <CategoryAppearanceFields
        color={colorField.value}
        icon={iconField.value}
        onColorChange={colorField.onChange}
        onIconChange={iconField.onChange}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  nameRow: { flexDirection: 'row', gap: SPACING.md },
  nameField: { flex: 1 },
});
