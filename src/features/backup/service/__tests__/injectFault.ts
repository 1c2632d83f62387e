import type { SqlExecutor } from '../../../../services/Database';
import type { FileSystem } from '../../../../services/FileSystem';
import type { Services } from '../../../../services/Services';

/** A `failure` rejects one step. A `kill` also rejects every later one, error handling included. */
export type FaultKind = 'failure' | 'kill';

const FILE_STEP_NAMES = [
  'createDirectory',
  'listDirectory',
  'movePath',
  'removePath',
  'removeTemporaryFiles',
] as const;

/** Wraps `services` with a fault at `faultIndex`. Each statement, commit and file call is a step. */
export function injectFault(services: Services, kind: FaultKind, faultIndex: number) {
  let stepCount = 0;

  async function runStep<Result>(step: () => Promise<Result>): Promise<Result> {
    const stepIndex = stepCount;
    stepCount += 1;
    if (kind === 'kill' ? stepIndex >= faultIndex : stepIndex === faultIndex) {
      throw new Error(`Injected ${kind} at stepIndex ${stepIndex}`);
    }
    return step();
  }

  function wrapExecutor(executor: SqlExecutor): SqlExecutor {
    return {
      queryRows: (sql, values) => runStep(() => executor.queryRows(sql, values)),
      executeStatement: (sql, values) => runStep(() => executor.executeStatement(sql, values)),
    };
  }

  const fileSteps = FILE_STEP_NAMES.map(name => [
    name,
    (path: string, targetPath: string) =>
      runStep<unknown>(() => services.fileSystem[name](path, targetPath)),
  ]);

  const faultyServices: Services = {
    ...services,
    fileSystem: { ...services.fileSystem, ...Object.fromEntries(fileSteps) } as FileSystem,
    database: {
      ...wrapExecutor(services.database),
      openConnection: () => services.database.openConnection(),
      runTransaction: operation =>
        services.database.runTransaction(async transaction => {
          const result = await operation(wrapExecutor(transaction));
          return runStep(async () => result);
        }),
    },
  };
  return { faultyServices, getStepCount: () => stepCount };
}
