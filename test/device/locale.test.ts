import { RealLocale } from '../../src/device/real/locale';
import { fail } from './fake-android-phone';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'es-419', regionCode: '419' }],
}));

test("the SIM's country is given in capitals", () => {
  expect(new RealLocale(() => 'gb').simCountry()).toBe('GB');
});

test('a phone with no SIM has no SIM country', () => {
  expect(new RealLocale(() => '').simCountry()).toBeNull();
});

test('a device that refuses the question has no SIM country', () => {
  expect(new RealLocale(fail).simCountry()).toBeNull();
});

test('Latin America is not a country', () => {
  expect(new RealLocale(() => null).region()).toBeNull();
});
