import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { IconButton } from '../../../../components/IconButton';
import { requestConfirmation } from '../../../../components/overlays/requestConfirmation';
import { useDatabaseMutation } from '../../../../hooks/useDatabaseMutation';
import { deleteItem } from '../../service/itemOperations';
import type { ClothingItem } from '../../types';
import { EditItemSheet } from '../form/EditItemSheet';

export function ItemHeaderActions({ item }: { item: ClothingItem }) {
  const navigation = useNavigation();
  const [isEditing, setIsEditing] = useState(false);
  const deletion = useDatabaseMutation(deleteItem, {
    successMessage: 'Item deleted',
    getErrorMessage: () => "Couldn't delete the item. Please try again.",
    onSuccess: () => navigation.goBack(),
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this item?',
      message: `“${item.name}” will be deleted, with its photo and wear history.`,
      confirmLabel: 'Delete',
    });
    if (isConfirmed) deletion.runMutation(item);
  }

  return (
    <>
      <IconButton label="Edit item" icon={Pencil} onPress={() => setIsEditing(true)} />
      <IconButton label="Delete item" icon={Trash} color="danger" onPress={confirmDeletion} />
      {isEditing && <EditItemSheet item={item} onClose={() => setIsEditing(false)} />}
    </>
  );
}
