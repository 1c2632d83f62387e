import {
  finishRecording,
  flushPromises,
  getSession,
  setUpWorkout,
  shiftClock,
} from './recorderSetup';

describe('active time', () => {
  it('is 30:00 and 294 kcal after 30 minutes of running without a timer callback', async () => {
    const { recorder } = await setUpWorkout('running');
    shiftClock(1800);
    expect(await finishRecording(recorder)).toMatchObject({ activeSeconds: 1800, kcal: 294 });
  });

  it('advances with the timer', async () => {
    const { recorder } = await setUpWorkout('aerobic');
    await jest.advanceTimersByTimeAsync(3500);
    expect(getSession(recorder).activeMs).toBe(3000);
  });

  it('ticks on whole active seconds after a pause in the middle of a second', async () => {
    const { recorder } = await setUpWorkout('aerobic');
    shiftClock(0.7);
    recorder.pauseWorkout();
    recorder.resumeWorkout();
    await jest.advanceTimersByTimeAsync(300);
    expect(getSession(recorder).activeMs).toBe(1000);
  });

  it.each(['pauseWorkout', 'finishWorkout'] as const)(
    'excludes the time between %s and resumeWorkout',
    async command => {
      const { recorder } = await setUpWorkout('walking');
      shiftClock(100);
      recorder[command]();
      shiftClock(500);
      recorder.resumeWorkout();
      shiftClock(20);
      expect((await finishRecording(recorder)).activeSeconds).toBe(120);
    },
  );

  it('does not fall when the clock is set back', async () => {
    const { recorder } = await setUpWorkout('running');
    await jest.advanceTimersByTimeAsync(60_000);
    shiftClock(-3600);
    expect(await finishRecording(recorder)).toMatchObject({
      activeSeconds: 60,
      endedAt: '2027-01-21T09:42:00.000Z',
    });
  });

  it('is not restarted by a second startWorkout', async () => {
    const { recorder } = await setUpWorkout('running');
    shiftClock(90);
    recorder.startWorkout({ mode: 'cycling', weightKg: 80, strideCm: 70 });
    expect(await finishRecording(recorder)).toMatchObject({ mode: 'running', activeSeconds: 90 });
  });
});

describe('sensors and the foreground service', () => {
  it.each(['pauseWorkout', 'finishWorkout', 'discardWorkout', 'unloadWorkout'] as const)(
    'are released by %s',
    async command => {
      const { services, recorder } = await setUpWorkout('running');
      await recorder[command]();
      await flushPromises();

      expect(services.locationSource.listener).toBeNull();
      expect(services.pedometer.listeners.listenerCount).toBe(0);
      expect(services.appVisibility.listeners.listenerCount).toBe(0);
      expect(services.workoutForegroundService.notificationContent).toBeNull();
      expect(jest.getTimerCount()).toBe(0);
    },
  );

  it('do not start when a pause overtakes the permission check', async () => {
    const { services, recorder } = await setUpWorkout('running');
    recorder.pauseWorkout();
    recorder.resumeWorkout();
    recorder.pauseWorkout();
    await flushPromises();
    expect(services.locationSource.listener).toBeNull();
    expect(services.workoutForegroundService.notificationContent).toBeNull();
  });

  it.each(['aerobic', 'walking'] as const)('exclude location for %s', async mode => {
    const { services } = await setUpWorkout(mode);
    expect(services.locationSource.listener).toBeNull();
  });

  it('include location once it is granted in the system settings', async () => {
    const { services } = await setUpWorkout('cycling', { locationPermission: 'denied' });
    services.appVisibility.setForeground(false);
    services.locationSource.permissionStatus = 'granted';
    services.appVisibility.setForeground(true);
    await flushPromises();
    expect(services.locationSource.listener).not.toBeNull();
  });

  it('show the elapsed time and the distance in the notification', async () => {
    const { services } = await setUpWorkout('walking');
    shiftClock(720);
    services.pedometer.emitSteps(1200);
    expect(services.workoutForegroundService.notificationContent).toEqual({
      title: 'Recording your walk',
      body: '12 min · 0.84 km',
    });
  });
});
