import { useState } from 'react';
import { Screen } from '../../../components/screen/Screen';
import type { StackScreenProps } from '../../../types/routes';
import { LiveWorkoutView } from '../components/LiveWorkoutView';
import { WorkoutEmptyState } from '../components/WorkoutEmptyState';
import { WorkoutSummaryView } from '../components/WorkoutSummaryView';
import { useRecorderValue } from '../hooks/useWorkoutRecorder';

/** Shows the open workout: live until Finish, and then its summary. */
export function LiveWorkoutScreen({ navigation }: StackScreenProps<'LiveWorkout'>) {
  const isLive = useRecorderValue(
    ({ session }) => session !== null && session.state !== 'finished',
  );
  const finishedSession = useRecorderValue(({ session }) =>
    session?.state === 'finished' ? session : null,
  );
  // The summary stays visible while the screen slides away after Save or Discard.
  const [summarySession, setSummarySession] = useState(finishedSession);
  if (finishedSession && finishedSession !== summarySession) setSummarySession(finishedSession);

  if (isLive) return <LiveWorkoutView />;
  if (summarySession) return <WorkoutSummaryView session={summarySession} />;
  return (
    <Screen>
      <WorkoutEmptyState
        title="No workout running"
        message="Saved workouts are in your history."
        action={{ label: 'Back to workouts', onPress: navigation.goBack }}
      />
    </Screen>
  );
}
