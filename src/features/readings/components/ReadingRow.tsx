import { Touchable } from '../../../components/Touchable';
import { useCurrentDate } from '../../../hooks/useCurrentDate';
import { useServices } from '../../../hooks/useServices';
import type { Reading } from '../types';
import { describeReading } from '../utils/readingFormats';
import { ReadingSummary } from './ReadingSummary';
import { SwipeToDelete } from './SwipeToDelete';

const DELETE_ACTION = { name: 'delete', label: 'Delete' };

interface ReadingRowProps {
  reading: Reading;
  onEdit: (reading: Reading) => void;
  onDelete: (reading: Reading) => void;
}

export function ReadingRow({ reading, onEdit, onDelete }: ReadingRowProps) {
  const { region } = useServices();
  const today = useCurrentDate();
  return (
    <SwipeToDelete onDelete={() => onDelete(reading)}>
      <Touchable
        label={describeReading(reading, today, region)}
        accessibilityActions={[DELETE_ACTION]}
        onAccessibilityAction={({ nativeEvent }) => {
          if (nativeEvent.actionName === DELETE_ACTION.name) onDelete(reading);
        }}
        onPress={() => onEdit(reading)}
      >
        <ReadingSummary reading={reading} hasChevron />
      </Touchable>
    </SwipeToDelete>
  );
}
