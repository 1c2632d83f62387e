import History from 'lucide-react-native/icons/history';
import { useState } from 'react';
import { Notice } from '../../../components/Notice';
import { useDatabaseMutation } from '../../../hooks/useDatabaseMutation';
import { formatShortDuration } from '../../../utils/durationFormats';
import { useRecorderValue, useWorkoutRecorder } from '../hooks/useWorkoutRecorder';
import { MissingTimeSheet } from './MissingTimeSheet';

/** Offers the time between the last snapshot and the restart, if the workout may have gone on. */
export function MissingTimeNotice() {
  const recorder = useWorkoutRecorder();
  const { runMutation: addMissingMinutes } = useDatabaseMutation((_services, minutes: number) =>
    recorder.addMissingMinutes(minutes),
  );
  const missingMinutes = useRecorderValue(({ session }) => session?.missingMinutes);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!missingMinutes) return null;

  return (
    <>
      <Notice
        tone="action"
        icon={History}
        title="The app was closed"
        message={`If you kept going, add up to ${formatShortDuration(missingMinutes * 60)}.`}
        action={{ label: 'Add missing time', onPress: () => setIsSheetOpen(true) }}
        onDismiss={() => addMissingMinutes(0)}
      />
      {isSheetOpen && (
        <MissingTimeSheet
          maxMinutes={missingMinutes}
          onSubmit={addMissingMinutes}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
