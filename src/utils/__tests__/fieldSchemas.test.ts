import { createNumberSchema, createOptionalNumberSchema, createTextSchema } from '../fieldSchemas';

const DECIMAL_RULES = {
  minimum: 34,
  maximum: 43,
  maxDecimalCount: 1,
  rangeMessage: 'Out of range',
};
const INTEGER_RULES = {
  minimum: 1,
  maximum: 50_000,
  maxDecimalCount: 0,
  rangeMessage: 'Out of range',
};

describe('createTextSchema', () => {
  it('counts code points after trimming', () => {
    expect(createTextSchema(3).parse('  🍀é茶 ')).toBe('🍀é茶');
  });

  it('removes NUL characters', () => {
    expect(createTextSchema(3).parse('a\0b')).toBe('ab');
  });

  it('rejects text longer than maxLength', () => {
    expect(() => createTextSchema(3).parse('four')).toThrow('Max 3 characters');
  });

  it('rejects whitespace when requiredMessage is given', () => {
    expect(() => createTextSchema(3, 'Enter a name').parse('  ')).toThrow('Enter a name');
  });
});

describe('createNumberSchema', () => {
  it.each([
    ['37.8', 37.8],
    ['37,8', 37.8],
    [' 34 ', 34],
    ['43.', 43],
  ])('parses "%s" as %d', (text, expectedValue) => {
    expect(createNumberSchema(DECIMAL_RULES).parse(text)).toBe(expectedValue);
  });

  it.each(['', '.', '33.9', '43.1', '-37', '3.7e1', '37.8.1'])(
    'rejects "%s" with rangeMessage',
    text => {
      expect(() => createNumberSchema(DECIMAL_RULES).parse(text)).toThrow('Out of range');
    },
  );

  it('rejects more decimals than maxDecimalCount', () => {
    expect(() => createNumberSchema(DECIMAL_RULES).parse('37.85')).toThrow('Max 1 decimal');
  });

  it.each(['10,000', '10.000', '10 000'])('parses "%s" as 10000 in an integer field', text => {
    expect(createNumberSchema(INTEGER_RULES).parse(text)).toBe(10_000);
  });

  it('rejects a fraction in an integer field', () => {
    expect(() => createNumberSchema(INTEGER_RULES).parse('2.5')).toThrow('Enter a whole number');
  });
});

it('createOptionalNumberSchema parses an empty field as null', () => {
  expect(createOptionalNumberSchema(DECIMAL_RULES).parse(' ')).toBeNull();
});
