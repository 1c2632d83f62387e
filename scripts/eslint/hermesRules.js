const message = 'Hermes lacks this API, although Node or browsers have it.';

const MISSING_GLOBALS = [
  'AsyncDisposableStack',
  'Atomics',
  'Buffer',
  'crypto',
  'DisposableStack',
  'FinalizationRegistry',
  'Float16Array',
  'Iterator',
  'SharedArrayBuffer',
  'Temporal',
  'WebAssembly',
];

const MISSING_MEMBERS_BY_OBJECT = {
  Array: ['fromAsync'],
  JSON: ['isRawJSON', 'rawJSON'],
  Map: ['groupBy'],
  Math: ['f16round', 'sumPrecise'],
  Object: ['groupBy'],
  Promise: ['try'],
  RegExp: ['escape'],
  Symbol: ['asyncDispose', 'dispose', 'species'],
  Uint8Array: ['fromBase64', 'fromHex'],
};

const MISSING_METHODS = [
  'formatRange',
  'formatRangeToParts',
  'formatToParts',
  'getOrInsert',
  'getOrInsertComputed',
  'toBase64',
  'toHex',
  'toSorted',
];

/** Options of Intl.NumberFormat and Intl.DateTimeFormat that iOS or Android does not apply. */
const MISSING_INTL_OPTIONS = [
  'compactDisplay',
  'dayPeriod',
  'formatMatcher',
  'fractionalSecondDigits',
  'notation',
  'numberingSystem',
  'roundingIncrement',
  'roundingMode',
  'roundingPriority',
  'signDisplay',
  'trailingZeroDisplay',
];

const SET_METHODS = [
  'difference',
  'intersection',
  'isDisjointFrom',
  'isSubsetOf',
  'isSupersetOf',
  'symmetricDifference',
  'union',
];

const ITERATOR_HELPER =
  'MemberExpression[property.name=/^(drop|every|filter|find|flatMap|forEach|map|reduce|some|take|toArray)$/]';

const ITERATOR_CALLS = [
  'CallExpression.object[callee.property.name=/^(entries|keys|values)$/][arguments.length=0]',
  'CallExpression.object[callee.property.name="matchAll"]',
];

/** Forbids JavaScript APIs that pass in Jest or the preview but fail on a phone. */
exports.HERMES_RULES = {
  'no-restricted-globals': [
    'error',
    { globals: MISSING_GLOBALS.map(name => ({ name, message })), checkGlobalObject: true },
  ],
  'no-restricted-properties': [
    'error',
    ...Object.entries(MISSING_MEMBERS_BY_OBJECT).flatMap(([object, properties]) =>
      properties.map(property => ({ object, property, message })),
    ),
    ...MISSING_METHODS.map(property => ({ property, message })),
    ...SET_METHODS.map(property => ({
      property,
      allowObjects: ['z'],
      message: 'Node 20, on which the tests must run, lacks this Set method.',
    })),
    { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'], message },
  ],
  'no-restricted-syntax': [
    'error',
    ...ITERATOR_CALLS.map(iteratorCall => ({
      selector: `${ITERATOR_HELPER} > ${iteratorCall}`,
      message: 'Hermes lacks iterator helpers. Convert the iterator with Array.from first.',
    })),
    {
      selector: `Property[key.name=/^(${MISSING_INTL_OPTIONS.join('|')})$/]`,
      message: 'Hermes does not support this Intl option on both platforms.',
    },
    { selector: 'Literal[regex.flags=/v/]', message: 'Hermes lacks the "v" flag. Use "u".' },
  ],
};
