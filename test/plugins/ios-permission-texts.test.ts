import { iosLocales } from '../../plugins/ios-permission-texts';
import { languages } from '../../src/i18n/languages';

test("each of the app's languages becomes an iOS locale", () => {
  expect(Object.keys(iosLocales(languages) ?? {})).toEqual(Object.keys(languages));
});

test('a quote in a translation cannot end its text early', () => {
  const english = languages.en.load();
  const iosPermissions = { ...english.iosPermissions, microphone: 'Sag "Oma".' };

  const locales = iosLocales({ de: { load: () => ({ ...english, iosPermissions }) } });

  expect(locales).toHaveProperty('de.ios.NSMicrophoneUsageDescription', 'Sag \\"Oma\\".');
});
