import Play from 'lucide-react-native/icons/play';
import { useRef } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { Button } from '../../../components/Button';
import { DoubleTapGuard } from '../../../components/DoubleTapGuard';
import { TextField } from '../../../components/forms/TextField';
import { Screen } from '../../../components/screen/Screen';
import { ScreenScrollView } from '../../../components/screen/ScreenScrollView';
import { RADIUS, SPACING } from '../../../constants/spacing';
import { useSessionActions } from '../hooks/useSessionActions';
import { usePersonalBests } from '../hooks/useWorkoutQueries';
import { useWorkoutRecorder } from '../hooks/useWorkoutRecorder';
import type { WorkoutSession } from '../types';
import { noteSchema } from '../utils/workoutForm';
import { MODE_NOUNS } from '../utils/workoutModes';
import { createRecordedWorkout } from '../utils/workoutRecords';
import { MissingTimeNotice } from './MissingTimeNotice';
import { SessionHeader } from './SessionHeader';
import { SplitsCard } from './SplitsCard';
import { WorkoutHeading } from './WorkoutHeading';
import { WorkoutStats } from './WorkoutStats';

/** The note is part of `session`, so it survives Back and a kill with the rest of the workout. */
export function WorkoutSummaryView({ session }: { session: WorkoutSession }) {
  const { setNote } = useWorkoutRecorder();
  const { resumeWorkout, saveWorkout, discardWorkout } = useSessionActions();
  const noteInputRef = useRef<TextInput>(null);
  const workout = createRecordedWorkout(session);
  const personalBests = usePersonalBests(workout);
  const noteError = noteSchema.safeParse(session.note).error?.issues[0]?.message;

  function submitWorkout() {
    if (noteError) noteInputRef.current?.focus();
    else saveWorkout();
  }

  return (
    <Screen
      header={
        <SessionHeader
          title="Summary"
          actions={
            <Button
              label="Resume"
              icon={Play}
              variant="tinted"
              size="small"
              onPress={resumeWorkout}
              style={styles.resumeButton}
            />
          }
        />
      }
      footer={
        <View style={styles.buttons}>
          <Button
            label="Discard"
            variant="dangerText"
            onPress={discardWorkout}
            style={styles.discardButton}
          />
          <Button label="Save" onPress={submitWorkout} style={styles.saveButton} />
          {/* Discard appears at the position of Finish. */}
          <DoubleTapGuard />
        </View>
      }
    >
      <ScreenScrollView>
        <MissingTimeNotice />
        <WorkoutHeading
          workout={workout}
          title={`Nice ${MODE_NOUNS[workout.mode]}`}
          personalBests={personalBests}
        />
        <WorkoutStats workout={workout} />
        <TextField
          ref={noteInputRef}
          label="Note"
          isLabelHidden
          placeholder="How did it go? (optional)"
          multiline
          returnKeyType="done"
          value={session.note}
          onChangeText={setNote}
          errorMessage={noteError}
        />
        <SplitsCard workout={workout} />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  resumeButton: { borderRadius: RADIUS.pill },
  buttons: { flexDirection: 'row', gap: SPACING.sm },
  discardButton: { minWidth: '30%' },
  saveButton: { flex: 1 },
});
