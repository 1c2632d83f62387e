import { calculateDistanceM, interpolateCoordinates } from '../geometry';

describe('calculateDistanceM', () => {
  it.each([
    ['identical points', { lat: 48, lon: 9 }, { lat: 48, lon: 9 }, 0],
    ['1° of latitude', { lat: 48, lon: 9 }, { lat: 49, lon: 9 }, 111_195],
    ['0.01° of longitude at 60° north', { lat: 60, lon: 9 }, { lat: 60, lon: 9.01 }, 556],
    ['0.002° across the antimeridian', { lat: 0, lon: 179.999 }, { lat: 0, lon: -179.999 }, 222],
    ['antipodes', { lat: 0, lon: 0 }, { lat: 0, lon: 180 }, 20_015_114],
  ])('measures %s', (_, from, to, expectedDistanceM) => {
    expect(calculateDistanceM(from, to)).toBeCloseTo(expectedDistanceM, 0);
  });
});

describe('interpolateCoordinates', () => {
  it('moves both coordinates by the fraction', () => {
    expect(interpolateCoordinates({ lat: 48, lon: 9 }, { lat: 49, lon: 7 }, 0.25)).toEqual({
      lat: 48.25,
      lon: 8.5,
    });
  });

  it('takes the shorter direction across the antimeridian', () => {
    expect(interpolateCoordinates({ lat: 0, lon: 179 }, { lat: 0, lon: -179 }, 0.25).lon).toBe(
      179.5,
    );
  });
});
