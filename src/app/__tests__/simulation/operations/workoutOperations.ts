import { queryRequiredRow } from '../../../../database/queries';
import {
  addManualWorkout,
  correctWorkout,
  deleteWorkout,
} from '../../../../features/workout/service/workoutOperations';
import { getWorkoutRecorder } from '../../../../features/workout/service/workoutRecorder';
import type { Workout } from '../../../../features/workout/types';
import { flushPromises } from '../appProcess';
import { addWorkout } from '../model/activityModel';
import { getToday } from '../model/calendar';
import type { OperationKinds, Simulation } from '../types';
import { pickOptionalElement, pickRecentDate } from './randomInputs';

const STEP_MODES = ['aerobic', 'running', 'walking'] as const;

/** Returns one random typed workout, both for the model and as the form's output. */
function createRandomWorkout({ operationIndex, random }: Simulation) {
  const date = pickRecentDate(random);
  const mode = random.pickElement(STEP_MODES);
  const fields = { note: String(operationIndex), activeSeconds: 60 * random.getInteger(1, 20) };
  return {
    workout: { ...fields, date, stepsByDate: {} },
    input: { ...fields, mode, startTime: new Date(`${date}T00:00`), distanceM: 2_000 },
  };
}

async function pickWorkout({ model, random, services }: Simulation) {
  const workout = pickOptionalElement(random, model.data.activity.workouts);
  if (!workout) return null;
  const row = await queryRequiredRow<Workout>(
    services.database,
    'SELECT * FROM workouts WHERE note = ?',
    [workout.note],
  );
  return { workout, row: { ...row, splitSeconds: [] } };
}

export const WORKOUT_OPERATIONS: OperationKinds = {
  startWorkout: {
    weight: 20,
    createOperation({ model, random, services }) {
      if (model.session) return null;
      const options = { mode: random.pickElement(STEP_MODES), weightKg: 70, strideCm: 70 };
      return {
        runInApp: async () => getWorkoutRecorder(services).startWorkout(options),
        notifiesOwnCommit: true,
        updateModel() {
          model.session = {
            date: getToday(),
            startTimeMs: Date.now(),
            endTimeMs: null,
            stepsByDate: {},
          };
        },
      };
    },
  },

  saveRecordedWorkout: {
    weight: 35,
    async createOperation({ model, operationIndex, services }) {
      const { session } = model;
      if (!session) return null;
      const note = String(operationIndex);
      const recorder = getWorkoutRecorder(services);
      recorder.finishWorkout();
      recorder.setNote(note);
      await flushPromises();
      session.endTimeMs ??= Date.now();

      const { date, stepsByDate } = session;
      const activeSeconds = (session.endTimeMs - session.startTimeMs) / 1_000;
      return {
        runInApp: recorder.saveWorkout,
        updateModel() {
          addWorkout(model.data.activity, { note, date, activeSeconds, stepsByDate });
          model.session = null;
        },
      };
    },
  },

  discardWorkout: {
    weight: 8,
    createOperation({ model, services }) {
      if (!model.session) return null;
      return {
        runInApp: getWorkoutRecorder(services).discardWorkout,
        updateModel() {
          model.session = null;
        },
      };
    },
  },

  addTypedWorkout: {
    weight: 6,
    createOperation(simulation) {
      const { workout, input } = createRandomWorkout(simulation);
      return {
        runInApp: () => addManualWorkout(simulation.services, input),
        updateModel: () => addWorkout(simulation.model.data.activity, workout),
      };
    },
  },

  correctWorkout: {
    weight: 6,
    async createOperation(simulation) {
      const { activity } = simulation.model.data;
      const target = await pickWorkout(simulation);
      if (!target) return null;
      const { workout, input } = createRandomWorkout(simulation);
      return {
        runInApp: () => correctWorkout(simulation.services, { workout: target.row, input }),
        updateModel() {
          activity.workouts.splice(activity.workouts.indexOf(target.workout), 1);
          addWorkout(activity, { ...workout, stepsByDate: target.workout.stepsByDate });
        },
      };
    },
  },

  deleteWorkout: {
    weight: 8,
    async createOperation(simulation) {
      const { workouts } = simulation.model.data.activity;
      const target = await pickWorkout(simulation);
      if (!target) return null;
      return {
        runInApp: () => deleteWorkout(simulation.services, target.row),
        updateModel: () => workouts.splice(workouts.indexOf(target.workout), 1),
      };
    },
  },
};
