import { GERMAN_REGION, US_REGION } from '../../../../../dev/testing/regions';
import { createReading } from '../../__tests__/createReading';
import {
  adjustTemperatureText,
  createReadingSchema,
  getReadingFormValues,
  type ReadingFormValues,
} from '../readingForm';

const readingSchema = createReadingSchema({ getCurrentTime: () => new Date('2027-01-21T09:41') });

function parseForm(values: Partial<ReadingFormValues>) {
  return readingSchema.safeParse({ ...getReadingFormValues(undefined, US_REGION), ...values });
}

function getErrorMessage(values: Partial<ReadingFormValues>) {
  return parseForm(values).error?.issues[0]?.message;
}

describe('createReadingSchema', () => {
  it.each([
    ['34.0', 34],
    ['43', 43],
    ['37,8', 37.8],
    [' 36.6 ', 36.6],
  ])('parses the temperature %p as %p', (text, expectedTempC) => {
    expect(parseForm({ tempC: text }).data?.tempC).toBe(expectedTempC);
  });

  it.each([
    ['33.9', 'Enter 34 to 43 °C'],
    ['43.1', 'Enter 34 to 43 °C'],
    ['98.6', 'Enter 34 to 43 °C'],
    ['3.7e1', 'Enter 34 to 43 °C'],
    ['37.25', 'Max 1 decimal'],
  ])('rejects the temperature %p with %p', (text, expectedMessage) => {
    expect(getErrorMessage({ tempC: text, feeling: 'ok' })).toBe(expectedMessage);
  });

  it('requires a temperature or a feeling', () => {
    expect(getErrorMessage({ note: 'Headache' })).toBe('Add a temperature or a feeling');
  });

  it('returns no temperature for a feeling alone', () => {
    expect(parseForm({ feeling: 'tired' }).data).toMatchObject({ tempC: null, feeling: 'tired' });
  });

  it('accepts a note of 200 emoji', () => {
    expect(parseForm({ feeling: 'ok', note: '🤒'.repeat(200) }).success).toBe(true);
  });

  it('rejects a note of 201 characters', () => {
    expect(getErrorMessage({ feeling: 'ok', note: 'a'.repeat(201) })).toBe('Max 200 characters');
  });

  it('rejects a time in the future', () => {
    expect(getErrorMessage({ feeling: 'ok', selectedTime: new Date('2027-01-21T09:42') })).toBe(
      "Choose a time that isn't in the future",
    );
  });
});

describe('getReadingFormValues', () => {
  it.each([US_REGION, GERMAN_REGION])(
    'round-trips every valid temperature in $countryCode',
    region => {
      const temperatures = Array.from({ length: 91 }, (_, index) => (340 + index) / 10);

      const parsedTemperatures = temperatures.map(tempC => {
        const values = getReadingFormValues(createReading('2027-01-21T08:00', { tempC }), region);
        return parseForm(values).data?.tempC;
      });

      expect(parsedTemperatures).toEqual(temperatures);
    },
  );
});

describe('adjustTemperatureText', () => {
  it.each([
    ['', 0.1, '36.6'],
    ['', -0.1, '36.6'],
    ['378', 0.1, '36.6'],
    ['37.2', 0.1, '37.3'],
    ['43.0', 0.1, '43.0'],
    ['34', -0.1, '34.0'],
  ])('changes %p by %p to %p', (text, offsetC, expectedText) => {
    expect(adjustTemperatureText(text, offsetC, US_REGION)).toBe(expectedText);
  });

  it("uses the region's decimal separator", () => {
    expect(adjustTemperatureText('36,9', 0.1, GERMAN_REGION)).toBe('37,0');
  });
});
