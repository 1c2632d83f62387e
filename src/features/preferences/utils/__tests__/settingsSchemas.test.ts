import {
  currencySchema,
  optionalWeightSchema,
  strideSchema,
  weightSchema,
} from '../settingsSchemas';

describe('weightSchema', () => {
  it.each([
    ['20', 20],
    ['62,5', 62.5],
    ['300', 300],
  ])('parses %p as %p', (text, expectedWeightKg) => {
    expect(weightSchema.parse(text)).toBe(expectedWeightKg);
  });

  it.each([
    ['', 'Enter 20 to 300 kg'],
    ['19.9', 'Enter 20 to 300 kg'],
    ['300.1', 'Enter 20 to 300 kg'],
    ['62.55', 'Max 1 decimal'],
  ])('rejects %p with %p', (text, expectedMessage) => {
    expect(() => weightSchema.parse(text)).toThrow(expectedMessage);
  });
});

describe('optionalWeightSchema', () => {
  it('parses blank text as null', () => {
    expect(optionalWeightSchema.parse(' ')).toBeNull();
  });
});

describe('strideSchema', () => {
  it.each([
    ['30', 30],
    ['200', 200],
  ])('parses %p as %p', (text, expectedStrideCm) => {
    expect(strideSchema.parse(text)).toBe(expectedStrideCm);
  });

  it.each([
    ['29', 'Enter 30 to 200 cm'],
    ['201', 'Enter 30 to 200 cm'],
    ['70.5', 'Enter a whole number'],
  ])('rejects %p with %p', (text, expectedMessage) => {
    expect(() => strideSchema.parse(text)).toThrow(expectedMessage);
  });
});

describe('currencySchema', () => {
  it('trims the symbol', () => {
    expect(currencySchema.parse(' zł ')).toBe('zł');
  });

  it.each([
    [' ', 'Enter a symbol'],
    ['dollar', 'Max 5 characters'],
  ])('rejects %p with %p', (text, expectedMessage) => {
    expect(() => currencySchema.parse(text)).toThrow(expectedMessage);
  });
});
