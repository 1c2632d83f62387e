import type { FakeServices } from '../../../../../dev/fakes/createFakeServices';
import { addJitter, createFix, createStraightTrack } from '../../utils/__tests__/syntheticTracks';
import { finishRecording, flushPromises, setUpWorkout, shiftClock } from './recorderSetup';

const BLOCKED_SKY_ACCURACY_M = 200;

/** Runs at 2.1 m/s, which is 3 steps of 70 cm each second. */
function emitRun(services: FakeServices, durationS: number, accuracyM = 5): void {
  for (let second = 0; second < durationS; second += 1) {
    shiftClock(1);
    services.pedometer.emitSteps(3);
    services.locationSource.moveNorth(2.1, { speedMps: 2.1, accuracyM });
  }
}

describe('route distance', () => {
  it('stays under 10 m for ten minutes of 3 m jitter while standing', async () => {
    const { services, recorder } = await setUpWorkout('running');
    const fixes = createStraightTrack({ lengthM: 0, durationS: 600 });
    services.locationSource.replayTrack(addJitter(fixes, 3, 7));
    expect((await finishRecording(recorder)).routeDistanceM).toBeLessThan(10);
  });

  it('is 1 km for a 1 km track with a fix at 0,0 and a 500 m spike', async () => {
    const { services, recorder } = await setUpWorkout('running');
    const fixes = createStraightTrack({ lengthM: 1000, durationS: 250 });
    fixes[50] = createFix(50, 0, { lat: 0, lon: 0 });
    fixes[100] = createFix(100, 400 + 500);
    services.locationSource.replayTrack(fixes);
    expect((await finishRecording(recorder)).distanceM).toBe(1000);
  });

  it('is 200 m for 100 m, a pause of 150 m, and 100 m', async () => {
    const { services, recorder } = await setUpWorkout('running');
    const { locationSource } = services;
    locationSource.replayTrack(createStraightTrack({ lengthM: 100, durationS: 40 }));
    recorder.pauseWorkout();
    locationSource.replayTrack(
      createStraightTrack({ startNorthM: 100, lengthM: 150, durationS: 60 }),
    );
    recorder.resumeWorkout();
    await flushPromises();
    locationSource.replayTrack(
      createStraightTrack({ startNorthM: 250, lengthM: 100, durationS: 40 }),
    );
    expect((await finishRecording(recorder)).distanceM).toBe(200);
  });

  it('ignores a cached fix from before the segment', async () => {
    const { services, recorder } = await setUpWorkout('running');
    services.locationSource.emitFix(createFix(0, -150, { t: Date.now() - 60_000 }));
    services.locationSource.replayTrack(createStraightTrack({ lengthM: 100, durationS: 40 }));
    expect((await finishRecording(recorder)).distanceM).toBe(100);
  });

  it('continues after the clock is set back to before the segment', async () => {
    const { services, recorder } = await setUpWorkout('cycling');
    const { locationSource } = services;
    locationSource.replayTrack(createStraightTrack({ lengthM: 300, durationS: 60 }));
    shiftClock(-3600);
    locationSource.replayTrack(
      createStraightTrack({ startNorthM: 300, lengthM: 300, durationS: 60 }),
    );
    expect((await finishRecording(recorder)).distanceM).toBe(600);
  });

  it('bridges a tunnel on a ride with a straight line', async () => {
    const { services, recorder } = await setUpWorkout('cycling');
    const fixes = createStraightTrack({ lengthM: 900, durationS: 180 });
    services.locationSource.replayTrack([...fixes.slice(0, 60), ...fixes.slice(120)]);
    expect((await finishRecording(recorder)).distanceM).toBe(900);
  });

  it('leaves no coordinate in the snapshot', async () => {
    const { services, recorder } = await setUpWorkout('running');
    services.locationSource.moveNorth(0, { lat: 48.123456, lon: 9.654321 });
    await finishRecording(recorder);
    const storedText = JSON.stringify(
      await services.database.queryRows('SELECT * FROM deviceState'),
    );
    expect(storedText).toContain('routeDistanceM');
    expect(storedText).not.toMatch(/48\.12|9\.65/);
  });
});

describe('the fallback to steps × stride', () => {
  it('measures a run without location permission', async () => {
    const { services, recorder } = await setUpWorkout('running', { locationPermission: 'denied' });
    emitRun(services, 100);
    expect(await finishRecording(recorder)).toMatchObject({ distanceM: 210, routeDistanceM: null });
  });

  it('does not apply to a ride', async () => {
    const { services, recorder } = await setUpWorkout('cycling', { locationPermission: 'denied' });
    emitRun(services, 100);
    expect((await finishRecording(recorder)).distanceM).toBeNull();
  });

  it.each([
    { gapS: 10, distanceM: 441, routeDistanceM: 441 },
    { gapS: 100, distanceM: 630, routeDistanceM: 418 },
  ])('counts a GPS gap of $gapS s once', async ({ gapS, ...expectedDistances }) => {
    const { services, recorder } = await setUpWorkout('running');
    services.locationSource.moveNorth(0);
    emitRun(services, 100);
    emitRun(services, gapS, BLOCKED_SKY_ACCURACY_M);
    emitRun(services, 100);
    expect(await finishRecording(recorder)).toMatchObject(expectedDistances);
  });

  it('counts the steps before the first fix that arrive after it', async () => {
    const { services, recorder } = await setUpWorkout('running');
    shiftClock(8);
    services.locationSource.moveNorth(0, { speedMps: 2 });
    shiftClock(1);
    services.locationSource.moveNorth(2, { speedMps: 2 });
    services.pedometer.emitSteps(27);
    shiftClock(1);
    services.locationSource.moveNorth(2, { speedMps: 2 });
    expect(await finishRecording(recorder)).toMatchObject({ distanceM: 21, routeDistanceM: 4 });
  });

  it('measures a suspension whose steps arrive after the next fix', async () => {
    const { services, recorder } = await setUpWorkout('running');
    services.locationSource.moveNorth(0);
    shiftClock(840);
    services.locationSource.moveNorth(140);
    services.pedometer.emitSteps(3000);
    expect((await finishRecording(recorder)).distanceM).toBe(2100);
  });

  it('ignores steps that GPS covered but that arrive in one event after the signal is lost', async () => {
    const { services, recorder } = await setUpWorkout('running');
    services.locationSource.moveNorth(0);
    for (let second = 0; second < 100; second += 1) {
      shiftClock(1);
      services.pedometer.recordSteps(3);
      services.locationSource.moveNorth(3, { speedMps: 3 });
      await flushPromises();
    }
    await jest.advanceTimersByTimeAsync(60_000);
    services.pedometer.listeners.emitEvent(300);
    expect(await finishRecording(recorder)).toMatchObject({ steps: 300, distanceM: 300 });
  });
});

describe('splits', () => {
  it('hold the time of each completed kilometre', async () => {
    const { services, recorder } = await setUpWorkout('running');
    services.locationSource.replayTrack([
      ...createStraightTrack({ lengthM: 1000, durationS: 400 }),
      ...createStraightTrack({ startNorthM: 1000, startTimeS: 400, lengthM: 1500, durationS: 375 }),
    ]);
    expect((await finishRecording(recorder)).splitSeconds).toEqual([400, 250]);
  });

  it('are interpolated when one event completes several kilometres', async () => {
    const { services, recorder } = await setUpWorkout('running', { locationPermission: 'denied' });
    shiftClock(840);
    services.pedometer.emitSteps(3000);
    expect((await finishRecording(recorder)).splitSeconds).toEqual([400, 400]);
  });

  it('are interpolated over a suspension whose steps arrive after the next fix', async () => {
    const { services, recorder } = await setUpWorkout('running');
    shiftClock(840);
    services.locationSource.moveNorth(0);
    services.pedometer.emitSteps(3000);
    expect((await finishRecording(recorder)).splitSeconds).toEqual([400, 400]);
  });

  it('each give one haptic', async () => {
    const { services } = await setUpWorkout('cycling');
    const playSuccess = jest.spyOn(services.haptics, 'playSuccess');
    services.locationSource.replayTrack(createStraightTrack({ lengthM: 3500, durationS: 500 }));
    expect(playSuccess).toHaveBeenCalledTimes(3);
  });
});
