import { flushPromises, restartProcess } from '../appProcess';
import { refreshModel, resetLiveBaseline, stopSession } from '../model/appModel';
import { addDays, getToday } from '../model/calendar';
import type { Operation, OperationKinds, Simulation } from '../types';

/** Gives one recent date a new total, which may be lower than before or implausible. */
function changeHealthStore({ random, services: { healthStore } }: Simulation): void {
  const date = addDays(getToday(), -random.pickElement([0, 0, 0, 1, 2, 29]));
  const isImplausible = random.getFraction() < 0.05;
  healthStore.stepsByDate[date] = isImplausible
    ? random.pickElement([-500, 250_000])
    : 500 * random.getInteger(0, 48);

  // Every sync reads at least 30 days, so the model can import all that remains.
  const startDate = addDays(getToday(), -29);
  healthStore.stepsByDate = Object.fromEntries(
    Object.entries(healthStore.stepsByDate).filter(([storedDate]) => storedDate >= startDate),
  );
}

/** Creates an operation whose `runInApp` ends in `runtime.refreshData`. */
function createRefresh(
  simulation: Simulation,
  runInApp: Operation['runInApp'],
  { keepsLiveBaseline = false } = {},
): Operation {
  changeHealthStore(simulation);
  return {
    runInApp,
    notifiesOwnCommit: true,
    recoverFromFailure: () => simulation.runtime.refreshData(),
    updateModel() {
      refreshModel(simulation.model, simulation.services);
      if (!keepsLiveBaseline) resetLiveBaseline(simulation.model);
    },
  };
}

async function enterBackground({ services }: Simulation): Promise<void> {
  services.appVisibility.setForeground(false);
  await flushPromises();
}

function setClockToMidnight(dayOffset: number): void {
  jest.setSystemTime(new Date(`${addDays(getToday(), dayOffset)}T00:00`));
}

export const LIFECYCLE_OPERATIONS: OperationKinds = {
  syncSteps: {
    weight: 15,
    createOperation: simulation =>
      createRefresh(simulation, simulation.runtime.refreshData, { keepsLiveBaseline: true }),
  },

  passMidnight: {
    weight: 15,
    createOperation(simulation) {
      setClockToMidnight(1);
      return createRefresh(simulation, simulation.runtime.refreshData);
    },
  },

  enterForeground: {
    weight: 12,
    async createOperation(simulation) {
      const { random, runtime, services } = simulation;
      await enterBackground(simulation);
      // The user can change the health permission in the system settings meanwhile.
      services.healthStore.permissionStatus = random.getFraction() < 0.25 ? 'denied' : 'granted';
      return createRefresh(simulation, () => {
        services.appVisibility.setForeground(true);
        return runtime.refreshData();
      });
    },
  },

  restartApp: {
    weight: 12,
    async createOperation(simulation) {
      await enterBackground(simulation);
      stopSession(simulation.model);
      const downtimeDayCount = simulation.random.pickElement([0, 0, 0, 0, 1, 9]);
      if (downtimeDayCount > 0) setClockToMidnight(downtimeDayCount);
      return createRefresh(simulation, () => restartProcess(simulation));
    },
  },
};
