import { clear } from 'idb-keyval';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { applyDeviceOptions, DEFAULT_STEP_COUNT } from '../fakes/deviceOptions';
import { loadScenario } from '../sampleData/loadScenario';
import { BrowserDatePicker } from './BrowserDatePicker';
import { BrowserFileSharing } from './BrowserFileSharing';
import { BrowserFileSystem, clearStoredFiles } from './BrowserFileSystem';
import { BrowserImageProcessor } from './BrowserImageProcessor';
import { BrowserPhotoPicker } from './BrowserPhotoPicker';
import { createBrowserCameraView } from './createBrowserCameraView';
import { openStoredDatabase } from './databaseStorage';
import { restoreDeviceState, saveDeviceState } from './deviceStorage';
import { getBrowserRegion } from './getBrowserRegion';
import { measureStorageTime } from './measureStorageTime';
import type { UrlParameters } from './urlParameters';

function recordLaunchEnd(): void {
  if (window.previewLaunchTimes) window.previewLaunchTimes.endMs ??= performance.now();
}

/** Creates the fakes on the browser's storage, after resetting it if `parameters` has a scenario. */
export async function createBrowserServices(parameters: UrlParameters): Promise<FakeServices> {
  if (parameters.scenario) {
    localStorage.clear();
    await Promise.all([clear(), clearStoredFiles()]);
  }

  const fileSystem = new BrowserFileSystem();
  const [storedDatabase] = await Promise.all([openStoredDatabase(), fileSystem.loadStoredFiles()]);
  const services: FakeServices = {
    ...createFakeServices({
      CameraView: createBrowserCameraView(fileSystem),
      DatePicker: BrowserDatePicker,
      connection: storedDatabase.connection,
      fileSystem,
      generateId: () => crypto.randomUUID(),
      imageProcessor: new BrowserImageProcessor(fileSystem),
      region: getBrowserRegion(),
    }),
    fileSharing: new BrowserFileSharing(fileSystem),
    photoPicker: new BrowserPhotoPicker(fileSystem),
    splashScreen: { hideSplash: recordLaunchEnd },
  };

  if (storedDatabase.isNew) services.healthStore.setTodaySteps(DEFAULT_STEP_COUNT);
  else restoreDeviceState(services);
  applyDeviceOptions(services, parameters);
  if (parameters.scenario) await loadScenario(services, parameters.scenario);

  saveDeviceState(services);
  if (storedDatabase.isNew)
    await Promise.all([storedDatabase.saveSnapshot(), fileSystem.saveChanges()]);
  services.database.onCommit = statements =>
    measureStorageTime(async () => {
      // Files go first, so that no stored row refers to a photo that a reload has lost.
      await fileSystem.saveChanges();
      await storedDatabase.saveCommit(statements);
    });
  window.addEventListener('pagehide', () => saveDeviceState(services));
  // The timeout keeps a reload, which stands for a kill, from reaching the app as a background event.
  document.addEventListener('visibilitychange', () =>
    setTimeout(() => services.appVisibility.setForeground(!document.hidden)),
  );
  return services;
}
