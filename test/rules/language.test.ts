import { chooseLanguage, localeFor } from '../../src/rules/language';

const available = ['en', 'de', 'pt-BR', 'zh-Hans'];

test.each([
  ['the first of the phone’s languages that the app has', null, ['sv-SE', 'de-CH', 'en'], 'de'],
  ['a close relative', null, ['pt-PT'], 'pt-BR'],
  ['a tag with a script and a region', null, ['zh-Hans-CN'], 'zh-Hans'],
  ['English when nothing matches', null, ['sv-SE'], 'en'],
  ['the caretaker’s choice', 'de', ['en-US'], 'de'],
  ['the phone’s, when a newer app chose one that this lacks', 'sv', ['de-DE'], 'de'],
])('the language is %s', (_, chosen, phoneTags, expected) => {
  expect(chooseLanguage(chosen, phoneTags, available)).toBe(expected);
});

test('dates keep the phone’s own variety of the language', () => {
  expect(localeFor('en', ['de-DE', 'en-GB'])).toBe('en-GB');
});
