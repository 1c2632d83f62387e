import { createRandomSource } from '../../../../dev/sampleData/createRandomSource';
import { createTestServices } from '../../../../dev/testing/createTestServices';
import { createRuntime } from '../../createRuntime';
import { FEATURE_LIFECYCLES } from '../../featureLifecycles';
import { flushPromises } from './appProcess';
import { createDataModel, summarizeModel } from './model/appModel';
import { OPERATION_KINDS } from './operations';
import { readAppSummary, type AppSummary } from './readAppSummary';
import { runOperation } from './runOperation';
import type { Simulation } from './types';

const OPERATION_INTERVAL_MS = 60_000;

const WEIGHTED_KINDS = Object.entries(OPERATION_KINDS).flatMap(([kindName, kind]) =>
  Array.from({ length: kind.weight }, () => ({ kindName, kind })),
);

interface OperationResult {
  kindName: string;
  /** `failed` means that an injected write failure occurred. */
  outcome: 'succeeded' | 'failed';
  previousSummary: AppSummary;
  summary: AppSummary;
  expectedSummary: ReturnType<typeof summarizeModel>;
}

async function startSimulation(seed: number): Promise<Simulation> {
  const services = await createTestServices();
  const runtime = createRuntime(services, FEATURE_LIFECYCLES);
  await runtime.startApp();
  await flushPromises();
  return {
    random: createRandomSource(seed),
    model: { data: createDataModel(), isHealthConnected: true, liveSteps: 0, session: null },
    services,
    runtime,
    operationIndex: 0,
    undoOperation: null,
    backups: [],
  };
}

async function pickOperation(simulation: Simulation) {
  for (;;) {
    const { kindName, kind } = simulation.random.pickElement(WEIGHTED_KINDS);
    const operation = await kind.createOperation(simulation);
    if (operation) return { kindName, operation };
  }
}

/** Runs random operations on the real runtime, and calls `checkResult` after each one. */
export async function runSimulation(
  { seed, operationCount }: { seed: number; operationCount: number },
  checkResult: (result: OperationResult) => void,
): Promise<void> {
  const simulation = await startSimulation(seed);
  const history: string[] = [];
  let previousSummary = await readAppSummary(simulation.services);

  try {
    while (simulation.operationIndex < operationCount) {
      jest.setSystemTime(Date.now() + OPERATION_INTERVAL_MS);
      const { kindName, operation } = await pickOperation(simulation);
      history.push(kindName);
      const outcome = await runOperation(simulation, operation);
      const summary = await readAppSummary(simulation.services);
      const expectedSummary = summarizeModel(simulation.model);
      checkResult({ kindName, outcome, previousSummary, summary, expectedSummary });
      previousSummary = summary;
      simulation.operationIndex += 1;
    }
  } catch (error) {
    const recentKindNames = history.slice(-8).join(', ');
    throw new Error(
      `seed ${seed} failed at operationIndex ${simulation.operationIndex}, after: ${recentKindNames}`,
      { cause: error },
    );
  }
}
