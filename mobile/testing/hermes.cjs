// What Node and browsers have, and the Hermes of React Native 0.86 does not. ESLint forbids it and jest removes it.
const of = (object, ...properties) => properties.map((property) => ({ object, property }));

exports.MISSING_IN_HERMES = [
  // With no object, a method of arrays.
  { property: 'toSorted' },
  ...of('Intl', 'DisplayNames', 'DurationFormat', 'ListFormat', 'Locale', 'PluralRules'),
  ...of('Intl', 'RelativeTimeFormat', 'Segmenter', 'supportedValuesOf'),
  ...of('Object', 'groupBy'),
  ...of('Map', 'groupBy'),
  ...of('Array', 'fromAsync'),
];
