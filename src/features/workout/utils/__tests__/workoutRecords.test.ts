import { setTimeZone } from '../../../../../dev/testing/setTimeZone';
import { applyCorrection } from '../workoutRecords';
import { createInput, createWorkout } from './workoutFactories';

describe('applyCorrection', () => {
  it('moves the end by the change in time, which keeps the paused minute', () => {
    const { endedAt } = applyCorrection(createWorkout(), createInput({ activeSeconds: 1200 }));
    expect(endedAt).toBe('2027-01-20T07:26:00.000Z');
  });

  it.each([
    [{ activeSeconds: 715 }, [364, 351]],
    [{ distanceM: 3999 }, [364, 351, 344]],
    [{ distanceM: null }, []],
  ])('keeps the splits that fit %j', (changes, expectedSplits) => {
    expect(applyCorrection(createWorkout(), createInput(changes)).splitSeconds).toEqual(
      expectedSplits,
    );
  });

  it.each([
    [4000, 4000],
    [6000, 5003],
    [null, null],
  ])('limits a route of 5,003 m to a distanceM of %s', (distanceM, expectedRouteM) => {
    expect(applyCorrection(createWorkout(), createInput({ distanceM })).routeDistanceM).toBe(
      expectedRouteM,
    );
  });

  it('keeps the date in a time zone where the start falls on the day before', () => {
    setTimeZone('America/Los_Angeles');
    expect(applyCorrection(createWorkout(), createInput()).date).toBe('2027-01-20');
  });
});
