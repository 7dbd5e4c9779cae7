import { languages } from '../../src/i18n/languages';
import { regions } from '../../src/rules/regions';

const PLURAL_ENDING = /_(zero|one|two|few|many|other)$/;

/** Such as `{ 'call.calling': 'Calling {{name}}' }`. */
function flatten(texts, prefix = '') {
  const flat = {};
  for (const [key, value] of Object.entries(texts)) {
    if (typeof value === 'string') flat[prefix + key] = value;
    else Object.assign(flat, flatten(value, `${prefix}${key}.`));
  }
  return flat;
}

function textsOf(language) {
  const { countries, ...ownTexts } = languages[language].load();
  return { countries, texts: flatten(ownTexts) };
}

function placeholdersOf(key, text) {
  const placeholders = text.match(/{{\w+}}/g) ?? [];
  // "Two pages" can be one word, with no digit in it.
  const maySpellCount = /_(zero|one|two)$/.test(key);
  return placeholders.filter((name) => !(maySpellCount && name === '{{count}}')).sort();
}

const english = textsOf('en').texts;

describe.each(Object.keys(languages))('%s', (language) => {
  const { countries, texts } = textsOf(language);

  test('has every key, in each plural form of the language', () => {
    const forms = new Intl.PluralRules(language).resolvedOptions().pluralCategories;
    const wanted = Object.keys(english).flatMap((key) =>
      forms.map((form) => key.replace(PLURAL_ENDING, `_${form}`)),
    );

    expect(Object.keys(texts).sort()).toEqual([...new Set(wanted)].sort());
  });

  test('has every placeholder', () => {
    for (const [key, text] of Object.entries(texts)) {
      const original = english[key.replace(PLURAL_ENDING, '_other')];

      expect([key, placeholdersOf(key, text)]).toEqual([key, placeholdersOf(key, original)]);
    }
  });

  test('names every country', () => {
    expect(regions().filter(({ code }) => !countries[code])).toEqual([]);
  });
});
