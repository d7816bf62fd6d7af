import { foldText, getInflections, splitFoldedWords } from './textFolding';

test('foldText removes case, accents and extra whitespace', () => {
  expect(foldText('  JALAPEÑO \r\n Pepper ')).toBe('jalapeno pepper');
});

test('splitFoldedWords splits at punctuation but not at an apostrophe', () => {
  expect(splitFoldedWords('Cook’s sun-dried, 100%')).toEqual(['cooks', 'sun', 'dried', '100']);
});

describe.each([
  ['banana', 'bananas'],
  ['berry', 'berries'],
  ['smoothie', 'smoothies'],
  ['tomato', 'tomatoes'],
  ['peach', 'peaches'],
  ['chilli', 'chillies'],
  ['leaf', 'leaves'],
])('getInflections of %s and %s', (singular, plural) => {
  test('derives the plural', () => {
    expect(getInflections(singular)).toContain(plural);
  });

  test('derives the singular', () => {
    expect(getInflections(plural)).toContain(singular);
  });
});
