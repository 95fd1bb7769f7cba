// Removes what Node has and Hermes lacks, so that code which needs it fails in tests too.
Reflect.deleteProperty(globalThis, 'crypto');
Reflect.deleteProperty(Intl.NumberFormat.prototype, 'formatToParts');

for (const name of [
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
]) {
    Reflect.deleteProperty(Intl, name);
}
