import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm, type UseFormHandleSubmit } from 'react-hook-form';
import { Sheet } from '../../../../components/overlays/Sheet';
import type { ItemAttributes } from '../../types';
import { itemSchema } from '../../utils/itemSchema';
import { ReplacementPhotoChooser } from '../photos/ReplacementPhotoChooser';
import { ColorField } from './ColorField';
import { FormalityField } from './FormalityField';
import { PhotoAndTextFields } from './PhotoAndTextFields';
import { SeasonsField } from './SeasonsField';
import { TypeField } from './TypeField';
import { WarmthField } from './WarmthField';

interface ItemFormSheetProps {
  title: string;
  defaultValues: ItemAttributes;
  /** Fills the thumbnail. */
  photo: ReactNode;
  /** Makes closing ask first even if no field has changed. */
  hasUnsavedPhotos: boolean;
  renderFooter: (handleSubmit: UseFormHandleSubmit<ItemAttributes>) => ReactNode;
  onReplacePhoto: (draftPath: string) => void;
  onClose: () => void;
}

export function ItemFormSheet({
  title,
  defaultValues,
  photo,
  hasUnsavedPhotos,
  renderFooter,
  onReplacePhoto,
  onClose,
}: ItemFormSheetProps) {
  const [isChoosingPhoto, setIsChoosingPhoto] = useState(false);
  const { control, formState, handleSubmit } = useForm({
    defaultValues,
    resolver: zodResolver(itemSchema),
  });

  return (
    <>
      <Sheet
        title={title}
        hasUnsavedChanges={formState.isDirty || hasUnsavedPhotos}
        footer={renderFooter(handleSubmit)}
        onClose={onClose}
      >
        <PhotoAndTextFields
          control={control}
          photo={photo}
          onPhotoPress={() => setIsChoosingPhoto(true)}
        />
        <TypeField control={control} />
        <SeasonsField control={control} />
        <ColorField control={control} />
        <WarmthField control={control} />
        <FormalityField control={control} />
      </Sheet>
      {isChoosingPhoto && (
        <ReplacementPhotoChooser
          onChoose={onReplacePhoto}
          onClose={() => setIsChoosingPhoto(false)}
        />
      )}
    </>
  );
}
