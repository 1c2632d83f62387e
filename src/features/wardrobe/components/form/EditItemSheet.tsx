import { StyleSheet } from 'react-native';
import { Button } from '../../../../components/Button';
import { useDatabaseMutation } from '../../../../hooks/useDatabaseMutation';
import { useDraftPhotos } from '../../hooks/useDraftPhotos';
import { updateItem } from '../../service/itemOperations';
import type { ClothingItem, ItemAttributes } from '../../types';
import { getDefaultItemName } from '../../utils/itemLabels';
import { ItemPhoto } from '../photos/ItemPhoto';
import { PhotoImage } from '../photos/PhotoImage';
import { ItemFormSheet } from './ItemFormSheet';

export function EditItemSheet({ item, onClose }: { item: ClothingItem; onClose: () => void }) {
  const { draftPaths, replaceDrafts } = useDraftPhotos();
  const [draftPath = null] = draftPaths;
  const hasDefaultName = item.name === getDefaultItemName(item.color, item.type);
  const { runMutation } = useDatabaseMutation(updateItem, {
    successMessage: 'Item saved',
    onSuccess: onClose,
  });

  function saveItem(attributes: ItemAttributes): void {
    runMutation({ item: { ...item, ...attributes }, draftPath });
  }

  function cancelEdit(): void {
    replaceDrafts([]);
    onClose();
  }

  return (
    <ItemFormSheet
      title="Edit item"
      // An empty name follows a corrected color or type.
      defaultValues={hasDefaultName ? { ...item, name: '' } : item}
      photo={
        draftPath ? (
          <PhotoImage path={draftPath} />
        ) : (
          <ItemPhoto photoName={item.photoPath} style={StyleSheet.absoluteFill} />
        )
      }
      hasUnsavedPhotos={draftPath !== null}
      renderFooter={handleSubmit => <Button label="Save" onPress={handleSubmit(saveItem)} />}
      onReplacePhoto={replacementPath => replaceDrafts([replacementPath])}
      onClose={cancelEdit}
    />
  );
}
