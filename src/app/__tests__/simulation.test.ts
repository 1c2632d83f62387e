import { setTimeZone } from '../../../dev/testing/setTimeZone';
import { OPERATION_KINDS } from './simulation/operations';
import type { AppSummary } from './simulation/readAppSummary';
import { runSimulation } from './simulation/runSimulation';

// The toast is the runtime's only use of React Native.
jest.mock('../../components/toast/showToast', () => ({ hideToast() {} }));

const SIMULATION_TIMEOUT_MS = 600_000;
const REPLACEMENT_KIND_NAMES = ['restoreBackup', 'deleteAllData'];

function listDatesWithFewerSteps(summary: AppSummary, previousSummary: AppSummary): string[] {
  return Object.entries(previousSummary.activity.stepsByDate)
    .filter(([date, previousSteps]) => (summary.activity.stepsByDate[date] ?? 0) < previousSteps)
    .map(([date]) => date);
}

it(
  'matches the model after each of 10,000 random operations',
  async () => {
    // Its local date differs from UTC's for half of each day, and its clocks change twice a year.
    setTimeZone('Pacific/Auckland');
    const kindNamesByOutcome = { succeeded: new Set<string>(), failed: new Set<string>() };

    await runSimulation({ seed: 1, operationCount: 10_000 }, result => {
      const { kindName, outcome, previousSummary, summary, expectedSummary } = result;
      kindNamesByOutcome[outcome].add(kindName);

      if (!REPLACEMENT_KIND_NAMES.includes(kindName)) {
        expect(listDatesWithFewerSteps(summary, previousSummary)).toEqual([]);
      }
      expect(summary).toEqual(expectedSummary);
    });

    const allKindNames = new Set(Object.keys(OPERATION_KINDS));
    expect(kindNamesByOutcome).toEqual({ succeeded: allKindNames, failed: allKindNames });
  },
  SIMULATION_TIMEOUT_MS,
);
