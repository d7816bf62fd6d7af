const COMBINING_MARKS_AND_APOSTROPHES = /[\u0300-\u036f'‘’]/g;
const WORD_SEPARATORS = /[\s!-/:-@[-`{-~\u2010-\u2027]+/;

/** Suffix replacements that give a word's other grammatical number. Every match applies. */
const INFLECTION_RULES: readonly (readonly [RegExp, string])[] = [
  [/([^s])$/, '$1s'],
  [/([^aeiou])y$/, '$1ies'],
  [/(o|i|ch|sh|ss|x)$/, '$1es'],
  [/([al])f$/, '$1ves'],
  [/([^s])s$/, '$1'],
  [/ies$/, 'y'],
  [/(o|i|ch|sh|ss|x)es$/, '$1'],
  [/([al])ves$/, '$1f'],
];

export function collapseWhitespace(text: string): string {
  return text.trim().replace(/\s+/g, ' ');
}

/** Removes differences of case, accents, apostrophes and spacing. */
export function foldText(text: string): string {
  return collapseWhitespace(
    text.toLowerCase().normalize('NFD').replace(COMBINING_MARKS_AND_APOSTROPHES, ''),
  );
}

export function splitFoldedWords(text: string): string[] {
  return foldText(text).split(WORD_SEPARATORS).filter(Boolean);
}

/**
 * Returns `foldedText` and the candidate singular or plural forms of its last word. Some candidates
 * are not English words ("tomatos"), so they serve matching only, never display.
 */
export function getInflections(foldedText: string): string[] {
  const matchingRules = INFLECTION_RULES.filter(([suffix]) => suffix.test(foldedText));
  return [
    foldedText,
    ...matchingRules.map(([suffix, replacement]) => foldedText.replace(suffix, replacement)),
  ];
}
