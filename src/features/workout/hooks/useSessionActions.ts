import { useNavigation } from '@react-navigation/native';
import { requestConfirmation } from '../../../components/overlays/requestConfirmation';
import { useDatabaseMutation } from '../../../hooks/useDatabaseMutation';
import { useServices } from '../../../hooks/useServices';
import { requestWorkoutPermissions } from '../service/requestWorkoutPermissions';
import type { SessionOptions } from '../types';
import { getActiveSeconds } from '../utils/workoutSession';
import { useWorkoutRecorder } from './useWorkoutRecorder';

const SHORT_WORKOUT_LIMIT_SECONDS = 60;

/** Wraps the recorder's commands in their permission prompts, questions and navigation. */
export function useSessionActions() {
  const services = useServices();
  const recorder = useWorkoutRecorder();
  const navigation = useNavigation();

  function openWorkoutTab() {
    navigation.navigate('Tabs', { screen: 'Workout' }, { pop: true });
  }

  const { runMutation: saveWorkout } = useDatabaseMutation(recorder.saveWorkout, {
    successMessage: 'Workout saved',
    onSuccess: openWorkoutTab,
  });
  const { runMutation: runDiscard } = useDatabaseMutation(recorder.discardWorkout, {
    getErrorMessage: () => "Couldn't discard. Please try again.",
    onSuccess: openWorkoutTab,
  });

  async function confirmDiscard(message: string) {
    const labels = { title: 'Discard?', confirmLabel: 'Discard', cancelLabel: 'Keep' };
    if (await requestConfirmation({ ...labels, message })) runDiscard();
  }

  async function startWorkout(options: SessionOptions) {
    await requestWorkoutPermissions(services, options.mode);
    recorder.startWorkout(options);
    navigation.navigate('LiveWorkout');
  }

  async function resumeWorkout() {
    const { session } = recorder.getState();
    // A permission that was allowed "only this time" expires with the process.
    if (session) await requestWorkoutPermissions(services, session.mode);
    recorder.resumeWorkout();
  }

  async function finishWorkout() {
    recorder.finishWorkout();
    const { session } = recorder.getState();
    if (session && getActiveSeconds(session) < SHORT_WORKOUT_LIMIT_SECONDS) {
      await confirmDiscard('This workout is shorter than a minute.');
    }
  }

  return {
    startWorkout,
    pauseWorkout: recorder.pauseWorkout,
    resumeWorkout,
    finishWorkout,
    saveWorkout,
    discardWorkout: () => confirmDiscard("This workout won't be saved, and you can't get it back."),
  };
}
