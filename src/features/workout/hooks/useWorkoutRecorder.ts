import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useServices } from '../../../hooks/useServices';
import { getWorkoutRecorder } from '../service/workoutRecorder';
import type { RecorderState, SensorStatus, WorkoutSession } from '../types';

export function useWorkoutRecorder() {
  return getWorkoutRecorder(useServices());
}

/** Renders again only when the selected value, or a field of a selected object, changes. */
export function useRecorderValue<Value>(selectValue: (state: RecorderState) => Value): Value {
  return useStore(useWorkoutRecorder(), useShallow(selectValue));
}

/** Like `useRecorderValue`, for a component that is mounted only while a session is open. */
export function useSessionValue<Value>(
  selectValue: (session: WorkoutSession, sensorStatus: SensorStatus) => Value,
): Value {
  return useRecorderValue(({ session, sensorStatus }) => {
    if (!session) throw new Error('useSessionValue requires an open session, received null');
    return selectValue(session, sensorStatus);
  });
}
