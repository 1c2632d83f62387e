import { US_REGION } from '../../../../../dev/testing/regions';
import { createReading } from '../../__tests__/createReading';
import {
  createDateLabels,
  createTemperaturePoints,
  formatPointRange,
  getInitialDayCount,
} from '../temperatureChart';

const TWO_DAY_RANGE = { startDate: '2027-01-20', endDate: '2027-01-21' };

describe('createTemperaturePoints', () => {
  it('positions temperatures by time, oldest first', () => {
    const readings = [
      createReading('2027-01-21T12:00', { tempC: 37.8 }),
      createReading('2027-01-20T06:00', { tempC: 36.5 }),
    ];

    expect(createTemperaturePoints(readings, TWO_DAY_RANGE, US_REGION)).toMatchObject([
      { positionFraction: 0.125, value: 36.5, description: 'Yesterday, 06:00: 36.5\u00A0°C' },
      { positionFraction: 0.75, value: 37.8, description: 'Today, 12:00: 37.8\u00A0°C' },
    ]);
  });

  it.each([
    ['without a temperature', createReading('2027-01-21T08:00', { tempC: null, feeling: 'ok' })],
    ['before the range', createReading('2027-01-19T23:59')],
    ['after the range', createReading('2027-01-22T00:00')],
  ])('omits a reading %s', (_description, reading) => {
    expect(createTemperaturePoints([reading], TWO_DAY_RANGE, US_REGION)).toEqual([]);
  });
});

describe('createDateLabels', () => {
  it('labels the middle of each day of a short range', () => {
    expect(createDateLabels(TWO_DAY_RANGE)).toEqual([
      { text: 'Wed', positionFraction: 0.25 },
      { text: 'Thu', positionFraction: 0.75 },
    ]);
  });

  it('labels four dates of a 30-day range', () => {
    const labels = createDateLabels({ startDate: '2026-12-23', endDate: '2027-01-21' });

    expect(labels.map(label => label.text)).toEqual(['25 Dec', '3 Jan', '12 Jan', '21 Jan']);
  });
});

describe('formatPointRange', () => {
  it.each([
    [[38.2, 36, 37], '36.0–38.2\u00A0°C'],
    [[36.6, 36.6], '36.6\u00A0°C'],
  ])('formats the values %p as %p', (values, expectedText) => {
    const points = values.map(value => ({ value }));

    expect(formatPointRange(points, US_REGION)).toBe(expectedText);
  });
});

describe('getInitialDayCount', () => {
  it.each([
    ['2027-01-15T08:00', 36.6, 7],
    ['2027-01-14T08:00', 36.6, 30],
    ['2027-01-21T08:00', null, 30],
  ])('for a reading at %s with tempC %p, returns %d', (time, tempC, expectedDayCount) => {
    const readings = [createReading(time, { tempC, feeling: 'ok' })];

    expect(getInitialDayCount(readings, '2027-01-21')).toBe(expectedDayCount);
  });
});
