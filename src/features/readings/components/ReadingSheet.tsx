import Trash from 'lucide-react-native/icons/trash';
import { Button } from '../../../components/Button';
import { FormTextField } from '../../../components/forms/FormTextField';
import { IconButton } from '../../../components/IconButton';
import { Sheet } from '../../../components/overlays/Sheet';
import { useDeleteReading } from '../hooks/useDeleteReading';
import { useReadingForm } from '../hooks/useReadingForm';
import type { Reading } from '../types';
import { FeelingField } from './FeelingField';
import { ReadingTimeField } from './ReadingTimeField';
import { TemperatureField } from './TemperatureField';

interface ReadingSheetProps {
  /** The reading to edit or delete. Without it, the sheet adds a reading. */
  reading?: Reading;
  onClose: () => void;
}

export function ReadingSheet({ reading, onClose }: ReadingSheetProps) {
  const { control, isDirty, submitForm } = useReadingForm(reading, onClose);
  const deleteReading = useDeleteReading(onClose);

  return (
    <Sheet
      title={reading ? 'Edit reading' : 'Add reading'}
      hasUnsavedChanges={isDirty}
      onClose={onClose}
      headerActions={
        reading && (
          <IconButton
            label="Delete reading"
            icon={Trash}
            variant="filled"
            color="danger"
            onPress={() => deleteReading(reading)}
          />
        )
      }
      footer={<Button label="Save" onPress={submitForm} />}
    >
      <TemperatureField control={control} />
      <FeelingField control={control} />
      <ReadingTimeField control={control} storedTimestamp={reading?.takenAt} />
      <FormTextField
        control={control}
        name="note"
        label="Note"
        isLabelHidden
        placeholder="Add a note (optional)"
        multiline
        returnKeyType="done"
      />
    </Sheet>
  );
}
