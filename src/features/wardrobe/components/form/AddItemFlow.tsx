import { useState } from 'react';
import { useDatabaseMutation } from '../../../../hooks/useDatabaseMutation';
import { useDraftPhotos } from '../../hooks/useDraftPhotos';
import { addItem, type NewItem } from '../../service/itemOperations';
import type { ItemAttributes } from '../../types';
import { NEW_ITEM_ATTRIBUTES } from '../../utils/itemSchema';
import { PhotoChooser } from '../photos/PhotoChooser';
import { PhotoImage } from '../photos/PhotoImage';
import { AddItemActions } from './AddItemActions';
import { ItemFormSheet } from './ItemFormSheet';

const LIBRARY_SELECTION_LIMIT = 40;

interface Submission extends NewItem {
  addsAnother: boolean;
}

interface AddItemFlowProps {
  initialAttributes?: Partial<ItemAttributes>;
  onClose: () => void;
}

/** Asks for photos, then shows a form for each of them in turn. It is open while mounted. */
export function AddItemFlow({ initialAttributes, onClose }: AddItemFlowProps) {
  const { draftPaths, replaceDrafts } = useDraftPhotos();
  const [draftPath, ...queuedPaths] = draftPaths;
  const [batchSize, setBatchSize] = useState(0);
  const [finishedFormCount, setFinishedFormCount] = useState(0);
  const [presetAttributes, setPresetAttributes] = useState(initialAttributes);

  function finishForm({ addsAnother }: { addsAnother: boolean }): void {
    replaceDrafts(queuedPaths);
    setFinishedFormCount(finishedFormCount + 1);
    if (queuedPaths.length === 0 && !addsAnother) onClose();
  }

  function cancelFlow(): void {
    replaceDrafts([]);
    onClose();
  }

  const { runMutation } = useDatabaseMutation<Submission>(addItem, {
    // A toast would cover the next form's title.
    successMessage: queuedPaths.length === 0 ? 'Item saved' : undefined,
    onSuccess: (_result, { attributes: { type, seasons, formality }, addsAnother }) => {
      setPresetAttributes({ type, seasons, formality });
      finishForm({ addsAnother });
    },
  });

  if (draftPath === undefined) {
    return (
      <PhotoChooser
        title="Add clothes"
        selectionLimit={LIBRARY_SELECTION_LIMIT}
        startsWithCamera={finishedFormCount > 0}
        onChoose={chosenPaths => {
          replaceDrafts(chosenPaths);
          setBatchSize(chosenPaths.length);
        }}
        onClose={onClose}
      />
    );
  }

  const saveItem = (attributes: ItemAttributes) =>
    runMutation({ attributes, draftPath, addsAnother: false });
  const saveItemAndAddAnother = (attributes: ItemAttributes) =>
    runMutation({ attributes, draftPath, addsAnother: true });

  return (
    <ItemFormSheet
      key={finishedFormCount}
      title={
        batchSize > 1 ? `New item ${batchSize - queuedPaths.length} of ${batchSize}` : 'New item'
      }
      defaultValues={{ ...NEW_ITEM_ATTRIBUTES, ...presetAttributes }}
      photo={<PhotoImage path={draftPath} />}
      hasUnsavedPhotos
      renderFooter={handleSubmit => (
        <AddItemActions
          hasQueuedPhotos={queuedPaths.length > 0}
          onSave={handleSubmit(saveItem)}
          onSaveAndAddAnother={handleSubmit(saveItemAndAddAnother)}
          onSkip={() => finishForm({ addsAnother: false })}
        />
      )}
      onReplacePhoto={replacementPath => replaceDrafts([replacementPath, ...queuedPaths])}
      onClose={cancelFlow}
    />
  );
}
