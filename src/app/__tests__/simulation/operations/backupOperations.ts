import { recordBackup } from '../../../../features/backup/service/backupHistory';
import { createBackupFile } from '../../../../features/backup/service/exportFiles';
import { prepareRestore } from '../../../../features/backup/service/prepareRestore';
import { deleteAllData, restoreData } from '../../../../features/backup/service/replaceUserData';
import { flushPromises, restartProcess } from '../appProcess';
import {
  addSessionSteps,
  createDataModel,
  refreshModel,
  resetLiveBaseline,
  stopSession,
} from '../model/appModel';
import type { OperationKinds, Simulation } from '../types';
import { pickOptionalElement } from './randomInputs';
import { MAX_WRITE_DELAY_MS } from './stepOperations';

function ignoreProgress(): void {}

/** Runs `replaceData` during a slow sync and with one unsaved step. Neither may be stored. */
async function runWithPendingWrites(simulation: Simulation, replaceData: () => Promise<unknown>) {
  const { model, runtime, services } = simulation;
  let sendHealthReply = () => {};
  services.healthStore.waitBeforeReply = () => new Promise(resolve => (sendHealthReply = resolve));
  void runtime.refreshData();
  await flushPromises();
  services.healthStore.waitBeforeReply = () => Promise.resolve();
  services.pedometer.emitSteps(1);
  addSessionSteps(model, 1);

  // Even a failed replacement stops the workout, resets the live count and dismisses Undo.
  stopSession(model);
  resetLiveBaseline(model);
  simulation.undoOperation = null;
  try {
    await replaceData();
  } finally {
    sendHealthReply();
    await flushPromises();
    jest.advanceTimersByTime(MAX_WRITE_DELAY_MS);
  }
}

export const BACKUP_OPERATIONS: OperationKinds = {
  createBackup: {
    weight: 4,
    createOperation: ({ backups, model, services }) => ({
      async runInApp() {
        const path = await createBackupFile(services, ignoreProgress);
        const bytes = services.fileSystem.readBytes(path);
        backups.push({ bytes, data: structuredClone(model.data) });
        await recordBackup(services);
      },
      updateModel() {},
    }),
  },

  restoreBackup: {
    weight: 3,
    async createOperation(simulation) {
      const { backups, model, random, runtime, services } = simulation;
      const backup = pickOptionalElement(random, backups.slice(-3));
      if (!backup) return null;
      const file = {
        name: 'backup.zip',
        sizeBytes: backup.bytes.length,
        copyToCache: async () => services.fileSystem.writeTemporaryFile('backup.zip', backup.bytes),
      };
      const plan = await prepareRestore(services, file, ignoreProgress);
      return {
        runInApp: () =>
          runWithPendingWrites(simulation, () => restoreData(runtime, plan, ignoreProgress)),
        notifiesOwnCommit: true,
        recoverFromFailure: () => restartProcess(simulation),
        updateModel() {
          model.data = structuredClone(backup.data);
          refreshModel(model, services);
          resetLiveBaseline(model);
        },
      };
    },
  },

  deleteAllData: {
    weight: 2,
    createOperation(simulation) {
      const { model, runtime } = simulation;
      return {
        runInApp: () => runWithPendingWrites(simulation, () => deleteAllData(runtime)),
        notifiesOwnCommit: true,
        recoverFromFailure: () => restartProcess(simulation),
        updateModel() {
          model.data = createDataModel();
          model.isHealthConnected = false;
          model.session = null;
        },
      };
    },
  },
};
