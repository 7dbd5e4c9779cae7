// Hermes has neither, and the polyfill must do without them.
delete Intl.PluralRules;
delete Intl.Locale;

const { createTranslator } = jest.requireActual('../../src/i18n/translator');

test.each([
  ['en', 1, 'one'],
  ['uk', 3, 'few'],
  ['uk', 5, 'many'],
  ['ar', 2, 'two'],
  ['pt-BR', 1, 'one'],
  ['zh-Hans', 1, 'other'],
])('in %s, %i takes the plural form "%s"', (language, count, form) => {
  const details = createTranslator(language).t('settings.pages', { count, returnDetails: true });

  expect(details.exactUsedKey).toBe(`settings.pages_${form}`);
});

test.each(['Tom & <Jerry>', '{{time}}', '$t(common.cancel)', "$& $'"])(
  'the name %s stays text',
  (name) => {
    const sentence = createTranslator('en').t('sos.dialed', { name, time: '10:41' });

    expect(sentence).toBe(`You called ${name} at 10:41`);
  },
);

test.each([
  ['an Arabic name in English', 'en', 'أمي'],
  ['a Latin name in Arabic', 'ar', 'Dr Okafor (2)'],
])('%s is isolated from the sentence', (_, language, name) => {
  expect(createTranslator(language).t('call.calling', { name })).toContain(`\u2068${name}\u2069`);
});
