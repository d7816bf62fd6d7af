// Text mentions an ingredient by its name, plural or alias, with or without leading qualifiers
// ("red cabbage", "cabbage") and a trailing form word ("hemp seeds", "hemp"). Case, accents and
// plurals are ignored. The longest term matches first, so "olive oil" does not mention olives.
import { ingredients } from '@/content/ingredients';

const QUALIFIERS = new Set(
  'red green yellow black bell ground dried sun smoked shredded cherry spring napa butter romaine honeydew olive coconut sesame cider balsamic wine rice maple'.split(
    ' ',
  ),
);
const FORM_WORDS = new Set('seed powder syrup lettuce'.split(' '));
// Shortened terms that are also ordinary recipe words: "hemp milk", "a bright green paste".
const GENERIC_TERMS = new Set(['milk', 'seed', 'water', 'butter', 'green', 'round', 'paste']);
const MAX_TERM_WORD_COUNT = 4;

function splitWordStems(text: string): string[] {
  const words =
    text
      .normalize('NFD')
      .replace(/\p{M}/gu, '')
      .toLowerCase()
      .match(/[a-z]+|[.,;:]/g) ?? [];
  return words.map((word) =>
    word
      .replace(/ies$|y$/, 'i')
      .replace(/(o|ch|sh)es$/, '$1')
      .replace(/s$/, ''),
  );
}

const qualifierStems = new Set([...QUALIFIERS].flatMap(splitWordStems));

function getTermVariants(words: string[]): string[] {
  const [firstWord, lastWord] = [words[0] ?? '', words.at(-1) ?? ''];
  const shorterForms = [
    ...(words.length > 1 && qualifierStems.has(firstWord) ? [words.slice(1)] : []),
    ...(words.length > 1 && FORM_WORDS.has(lastWord) && firstWord !== 'butter'
      ? [words.slice(0, -1)]
      : []),
  ];
  return [
    words.join(' '),
    ...shorterForms.flatMap(getTermVariants).filter((term) => !GENERIC_TERMS.has(term)),
  ];
}

const ingredientIdsByTerm = new Map<string, string[]>();
for (const { id, name, pluralName, aliases } of ingredients) {
  for (const term of [name, pluralName, ...aliases].map(splitWordStems).flatMap(getTermVariants)) {
    ingredientIdsByTerm.set(term, [...new Set(ingredientIdsByTerm.get(term)).add(id)]);
  }
}

export interface IngredientMention {
  term: string;
  /** Every ingredient that `term` can refer to. */
  candidateIds: string[];
}

export function findIngredientMentions(text: string): IngredientMention[] {
  const words = splitWordStems(text);
  const mentions: IngredientMention[] = [];
  for (let index = 0; index < words.length; index += 1) {
    for (
      let wordCount = Math.min(MAX_TERM_WORD_COUNT, words.length - index);
      wordCount > 0;
      wordCount -= 1
    ) {
      const term = words.slice(index, index + wordCount).join(' ');
      const candidateIds = ingredientIdsByTerm.get(term);
      if (candidateIds) {
        mentions.push({ term, candidateIds });
        index += wordCount - 1;
        break;
      }
    }
  }
  return mentions;
}
