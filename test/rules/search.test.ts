import { foldForSearch } from '../../src/rules/search';

test.each([
  ['ANNA', 'anna'],
  ['Élodie', 'elodie'],
  ['Łukasz', 'lukasz'],
  ['Søren', 'soren'],
  ['Strauß', 'strauss'],
  ['Işık İnan', 'isik inan'],
  ['Đặng', 'dang'],
  ['O’Brien', "o'brien"],
  ['ΝΊΚΟΣ', 'νικοσ'],
  ['Ａｎｎａ', 'anna'],
  ['ヤマダ', 'やまだ'],
  ['ﾔﾏﾀﾞ', 'やまだ'],
  ['مُحَمَّد', 'محمد'],
  ['أحمد', 'احمد'],
])('%s is the same as %s', (name, typed) => {
  expect(foldForSearch(name)).toBe(foldForSearch(typed));
});

test.each([
  ['Hindi vowel signs', 'दादी माँ कृष्णा'],
  ['Korean syllables', '김민수'],
  ['voiced kana', 'ばあば'],
])('%s stay as they are', (_, name) => {
  expect(foldForSearch(name)).toBe(name);
});
