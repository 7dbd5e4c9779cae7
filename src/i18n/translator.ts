// Hermes has no Intl.PluralRules. Forcing it makes the tests use the phone's plurals too.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import { createInstance, type i18n as Translator } from 'i18next';
import { isolateFrom } from '../rules/text-direction';
import { languages } from './languages';

export type { Translator };

export function createTranslator(language: string): Translator {
  const translator = createInstance();
  translator.init({
    lng: language,
    fallbackLng: false,
    initAsync: false,
    resources: { [language]: { translation: languages[language].load() } },
    interpolation: { escape: (value) => isolateFrom(translator.dir(), value) },
  });
  return translator;
}

export function switchLanguage(translator: Translator, language: string): void {
  if (language === translator.language) return;
  translator.addResourceBundle(language, 'translation', languages[language].load());
  translator.changeLanguage(language);
}
