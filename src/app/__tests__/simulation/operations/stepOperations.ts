import { changeGoal } from '../../../../features/health/service/changeGoal';
import { connectHealthData } from '../../../../features/steps/service/healthSync';
import { flushPromises } from '../appProcess';
import { raiseSteps } from '../model/activityModel';
import {
  addSessionSteps,
  canReadHealthStore,
  importHealthSteps,
  resetLiveBaseline,
} from '../model/appModel';
import { getToday } from '../model/calendar';
import type { OperationKinds, Simulation } from '../types';

/** The app saves live steps, and stops waiting for a sync, within this time. */
export const MAX_WRITE_DELAY_MS = 3_000;

async function emitStepsAndWait({ services }: Simulation, stepCount: number): Promise<void> {
  services.pedometer.emitSteps(stepCount);
  await flushPromises();
  jest.advanceTimersByTime(MAX_WRITE_DELAY_MS);
}

export const STEP_OPERATIONS: OperationKinds = {
  countLiveSteps: {
    weight: 50,
    createOperation(simulation) {
      const { model, random, services } = simulation;
      const { activity } = model.data;
      // Round counts often equal a point threshold or the goal.
      const stepCount = 100 * random.getInteger(1, 15);
      return {
        runInApp: () => emitStepsAndWait(simulation, stepCount),
        notifiesOwnCommit: true,
        recoverFromFailure: () => emitStepsAndWait(simulation, 0),
        updateModel() {
          addSessionSteps(model, stepCount);
          if (!canReadHealthStore(model, services)) return;
          model.liveSteps += stepCount;
          raiseSteps(activity, getToday(), model.liveSteps);
        },
      };
    },
  },

  changeStepGoal: {
    weight: 8,
    createOperation({ model, random, services }) {
      const target = 500 * random.getInteger(2, 30);
      return {
        runInApp: () => changeGoal(services, { kind: 'daily_steps', target, isActive: true }),
        updateModel: () => model.data.activity.stepGoals.push({ startDate: getToday(), target }),
      };
    },
  },

  connectHealthData: {
    weight: 12,
    createOperation({ model, runtime, services }) {
      if (model.isHealthConnected) return null;
      return {
        runInApp: () => connectHealthData(runtime),
        notifiesOwnCommit: true,
        recoverFromFailure: runtime.refreshData,
        updateModel() {
          model.isHealthConnected = true;
          importHealthSteps(model, services);
          resetLiveBaseline(model);
        },
      };
    },
  },
};
