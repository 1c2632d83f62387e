const message = 'Hermes lacks this API, although Node and browsers have it.';

/** Forbids JavaScript APIs that pass in Jest and the preview but fail on a phone. */
exports.HERMES_RULES = {
  'no-restricted-properties': [
    'error',
    { property: 'toSorted', message },
    { property: 'formatToParts', message },
    { property: 'groupBy', message },
    { object: 'Array', property: 'fromAsync', message },
    { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'], message },
  ],
  'no-restricted-globals': ['error', { name: 'crypto', message }],
};
