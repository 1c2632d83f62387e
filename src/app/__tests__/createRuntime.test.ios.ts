import Toast from 'react-native-toast-message';
import { createTestServices } from '../../../dev/testing/createTestServices';
import type { FeatureLifecycle } from '../../types/runtime';
import { createRuntime } from '../createRuntime';

async function startRuntime(lifecycles: FeatureLifecycle[]) {
  const runtime = createRuntime(await createTestServices(), lifecycles);
  await runtime.startApp();
  return runtime;
}

it('starts each feature once when startApp is called twice', async () => {
  const startFeature = jest.fn();
  const runtime = await startRuntime([{ startFeature }]);

  await runtime.startApp();

  expect(startFeature).toHaveBeenCalledTimes(1);
});

it('updates later features after an earlier one has failed', async () => {
  const updateDerivedData = jest.fn();
  const runtime = await startRuntime([
    { updateDerivedData: () => Promise.reject(new Error('disk I/O error')) },
    { updateDerivedData },
  ]);

  await runtime.notifyCommit();

  expect(updateDerivedData).toHaveBeenCalledTimes(1);
});

describe('replaceData', () => {
  it('runs operation between stopFeature and startFeature', async () => {
    const callNames: string[] = [];
    const recordCall = (name: string) => async () => void callNames.push(name);
    const runtime = await startRuntime([
      { startFeature: recordCall('start'), stopFeature: recordCall('stop') },
    ]);

    await runtime.replaceData(recordCall('operation'));

    expect(callNames).toEqual(['start', 'stop', 'operation', 'start']);
  });

  it('hides an Undo toast before operation runs', async () => {
    const runtime = await startRuntime([]);
    const hideToast = jest.spyOn(Toast, 'hide').mockClear();

    await runtime.replaceData(async () => expect(hideToast).toHaveBeenCalledTimes(1));
  });

  it('starts the features again when operation rejects', async () => {
    const startFeature = jest.fn();
    const runtime = await startRuntime([{ startFeature }]);

    await expect(runtime.replaceData(() => Promise.reject(new Error('disk full')))).rejects.toThrow(
      'disk full',
    );

    expect(startFeature).toHaveBeenCalledTimes(2);
  });

  it('reloads the queries when a feature fails to start again', async () => {
    const startFeature = jest.fn();
    const runtime = await startRuntime([{ startFeature }]);
    const invalidateQueries = jest.spyOn(runtime.queryClient, 'invalidateQueries');
    startFeature.mockRejectedValueOnce(new Error('disk full'));

    await expect(runtime.replaceData(async () => {})).rejects.toThrow('disk full');

    expect(invalidateQueries).toHaveBeenCalledTimes(1);
  });

  it('ignores refreshData while operation runs', async () => {
    const refreshData = jest.fn();
    const runtime = await startRuntime([{ refreshData }]);
    refreshData.mockClear();

    await runtime.replaceData(async () => {
      await runtime.refreshData();
      expect(refreshData).not.toHaveBeenCalled();
    });
  });
});
