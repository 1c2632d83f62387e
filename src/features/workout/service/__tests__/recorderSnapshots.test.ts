import {
  finishRecording,
  flushPromises,
  getSession,
  restartRecorder,
  setUpWorkout,
  shiftClock,
} from './recorderSetup';

describe('after a kill', () => {
  it('restores the splits that an earlier snapshot stored', async () => {
    const { services } = await setUpWorkout('running', { locationPermission: 'denied' });
    shiftClock(420);
    services.pedometer.emitSteps(2000);
    await jest.advanceTimersByTimeAsync(30_000);
    const recorder = await restartRecorder(services);
    expect(getSession(recorder)).toMatchObject({ activeMs: 450_000, splitSeconds: [300] });
  });

  it('restores a running workout paused at its last 10 s snapshot', async () => {
    const { services } = await setUpWorkout('running');
    await jest.advanceTimersByTimeAsync(309_000);
    const recorder = await restartRecorder(services, 3600);
    expect(getSession(recorder)).toMatchObject({ state: 'paused', activeMs: 300_000 });
  });

  it('restores a workout that had only just started', async () => {
    const { services } = await setUpWorkout('cycling');
    const recorder = await restartRecorder(services);
    expect(getSession(recorder)).toMatchObject({ mode: 'cycling', activeMs: 0 });
  });

  it('restores the snapshot of a sensor event that arrived while timers stalled', async () => {
    const { services } = await setUpWorkout('walking');
    shiftClock(120);
    services.pedometer.emitSteps(200);
    const recorder = await restartRecorder(services);
    expect(getSession(recorder)).toMatchObject({ activeMs: 120_000, steps: 200 });
  });

  it('restores a finished workout with its note', async () => {
    const { services, recorder } = await setUpWorkout('running');
    recorder.finishWorkout();
    recorder.setNote('Windy');
    expect(getSession(await restartRecorder(services))).toMatchObject({
      state: 'finished',
      note: 'Windy',
    });
  });

  it('restores the snapshot that followed a failed one', async () => {
    const { services } = await setUpWorkout('running');
    services.database.failNextWrite();
    await jest.advanceTimersByTimeAsync(20_000);
    expect(getSession(await restartRecorder(services)).activeMs).toBe(20_000);
  });

  it.each(['saveWorkout', 'discardWorkout'] as const)(
    'restores nothing, although the workout changed during %s',
    async command => {
      const { services, recorder } = await setUpWorkout('running');
      await finishRecording(recorder);
      const transaction = recorder[command]();
      recorder.setNote('Late');
      await transaction;
      expect((await restartRecorder(services)).getState().session).toBeNull();
    },
  );
});

describe('the offer of missing time', () => {
  async function setUpSuspendedWalk() {
    const { services } = await setUpWorkout('walking');
    shiftClock(300);
    services.appVisibility.setForeground(false);
    await flushPromises();
    return services;
  }

  it.each([
    { downtimeSeconds: 59, missingMinutes: null },
    { downtimeSeconds: 1500, missingMinutes: 25 },
    { downtimeSeconds: 86_400, missingMinutes: 180 },
  ])(
    'is $missingMinutes minutes after $downtimeSeconds s',
    async ({ downtimeSeconds, missingMinutes }) => {
      const recorder = await restartRecorder(await setUpSuspendedWalk(), downtimeSeconds);
      expect(getSession(recorder)).toMatchObject({ activeMs: 300_000, missingMinutes });
    },
  );

  it('is absent after a kill in the foreground', async () => {
    const services = await setUpSuspendedWalk();
    services.appVisibility.setForeground(true);
    expect(getSession(await restartRecorder(services, 1500)).missingMinutes).toBeNull();
  });

  it('is absent when location updates kept the app running', async () => {
    const { services } = await setUpWorkout('running');
    services.appVisibility.setForeground(false);
    expect(getSession(await restartRecorder(services, 1500)).missingMinutes).toBeNull();
  });

  it('adds the accepted minutes and the steps of those minutes', async () => {
    const services = await setUpSuspendedWalk();
    shiftClock(600);
    services.pedometer.recordSteps(1000);
    shiftClock(900);
    services.pedometer.recordSteps(400);
    const recorder = await restartRecorder(services);

    await recorder.addMissingMinutes(10);
    expect(await finishRecording(recorder)).toMatchObject({ activeSeconds: 900, steps: 1000 });
  });

  it('does not grow with a second kill', async () => {
    const services = await setUpSuspendedWalk();
    services.pedometer.hasHistory = false;
    await restartRecorder(services, 1500);
    expect(getSession(await restartRecorder(services, 3600)).missingMinutes).toBe(25);
  });

  it('can be accepted only once', async () => {
    const recorder = await restartRecorder(await setUpSuspendedWalk(), 1500);
    await recorder.addMissingMinutes(10);
    await recorder.addMissingMinutes(10);
    expect(getSession(recorder).activeMs).toBe(900_000);
  });

  it('ends on resume', async () => {
    const recorder = await restartRecorder(await setUpSuspendedWalk(), 1500);
    recorder.resumeWorkout();
    expect(getSession(recorder).missingMinutes).toBeNull();
  });
});

describe('unloadWorkout', () => {
  it('keeps the workout, paused, for restoreWorkout', async () => {
    const { recorder } = await setUpWorkout('running');
    shiftClock(125);
    await recorder.unloadWorkout();
    await recorder.restoreWorkout();
    expect(getSession(recorder)).toMatchObject({ state: 'paused', activeMs: 125_000 });
  });

  it('writes nothing back after the snapshot is deleted', async () => {
    const { services, recorder } = await setUpWorkout('running');
    await recorder.unloadWorkout();
    await services.database.executeStatement('DELETE FROM deviceState');
    services.appVisibility.setForeground(false);
    await jest.advanceTimersByTimeAsync(20_000);
    expect(await services.database.queryRows('SELECT * FROM deviceState')).toEqual([]);
  });
});
