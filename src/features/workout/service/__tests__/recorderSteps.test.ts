import { finishRecording, flushPromises, setUpWorkout, shiftClock } from './recorderSetup';

describe('workout steps', () => {
  it('give a walk a distance of steps × stride', async () => {
    const { services, recorder } = await setUpWorkout('walking');
    shiftClock(600);
    services.pedometer.emitSteps(1000);
    expect(await finishRecording(recorder)).toMatchObject({ steps: 1000, distanceM: 700 });
  });

  it.each([true, false])('exclude a pause when hasHistory is %s', async hasHistory => {
    const { services, recorder } = await setUpWorkout('walking');
    services.pedometer.hasHistory = hasHistory;
    shiftClock(60);
    services.pedometer.emitSteps(100);
    recorder.pauseWorkout();
    shiftClock(60);
    services.pedometer.emitSteps(150);
    recorder.resumeWorkout();
    await flushPromises();
    shiftClock(60);
    services.pedometer.emitSteps(100);
    expect((await finishRecording(recorder)).steps).toBe(200);
  });

  it('include those that only the history saw while the app was suspended', async () => {
    const { services, recorder } = await setUpWorkout('walking');
    shiftClock(1800);
    services.pedometer.recordSteps(3000);
    expect(await finishRecording(recorder)).toMatchObject({ steps: 3000, distanceM: 2100 });
  });

  it('count once when a live event repeats what the history reported', async () => {
    const { services, recorder } = await setUpWorkout('walking');
    shiftClock(600);
    services.pedometer.recordSteps(1000);
    await jest.advanceTimersByTimeAsync(1000);
    services.pedometer.listeners.emitEvent(1000);
    expect((await finishRecording(recorder)).steps).toBe(1000);
  });

  it('keep the live count when the history fails', async () => {
    const { services, recorder } = await setUpWorkout('walking');
    jest
      .spyOn(services.pedometer, 'getStepCount')
      .mockRejectedValue(new Error('CMErrorDomain 104'));
    shiftClock(60);
    services.pedometer.emitSteps(100);
    expect((await finishRecording(recorder)).steps).toBe(100);
  });

  it('are null while cycling', async () => {
    const { services, recorder } = await setUpWorkout('cycling');
    shiftClock(60);
    services.pedometer.emitSteps(100);
    expect((await finishRecording(recorder)).steps).toBeNull();
  });

  it('are null without motion permission, as is the distance of a walk', async () => {
    const { recorder } = await setUpWorkout('walking', { motionPermission: 'denied' });
    expect(await finishRecording(recorder)).toMatchObject({ steps: null, distanceM: null });
  });
});
