import { articles } from './articles';
import { equipmentItems } from './equipment';
import { guidelineTexts } from './guidelines';

const BANNED_CLAIM =
  /detoxif|alkali[sz]|alkaline|\bcur(e[sd]?|ing)\b|boost|enzyme|flush|toxins? leav|healing crisis|burns? fat|(will|you’ll) lose|allergen-free/i;
const UNSUPPORTED_MARKDOWN = /^(#{1,2}|#{4,}) |^>|^ +[-\d]|[|`<]|!\[|https?:|www\./m;

const documents = [
  ...guidelineTexts.map(({ dayNumber, title, summary, body }) => ({
    id: `day-${dayNumber}`,
    text: `${title}\n${summary}\n${body}`,
  })),
  ...articles.map(({ id, title, summary, body }) => ({
    id,
    text: `${title}\n${summary}\n${body}`,
  })),
  ...equipmentItems.map(({ id, name, purpose }) => ({ id, text: `${name}\n${purpose}` })),
];

function findSentences(pattern: RegExp): string[] {
  return documents
    .flatMap(({ text }) => text.split(/(?<=[.?!])\s+|\n+/))
    .filter((sentence) => pattern.test(sentence));
}

describe.each(documents)('text of $id', ({ text }) => {
  test('makes no banned health claim', () => {
    expect(text).not.toMatch(BANNED_CLAIM);
  });

  test('uses only the supported Markdown subset', () => {
    expect(text).not.toMatch(UNSUPPORTED_MARKDOWN);
  });
});

describe('all prose', () => {
  test('mentions toxins only to state the evidence', () => {
    expect(findSentences(/toxin/i)).toEqual([
      'The US National Institutes of Health finds no convincing evidence that cleanses remove toxins or improve health.',
    ]);
  });

  test('mentions fasting only as "no fasting"', () => {
    expect(findSentences(/(?<!no )\bfasting\b/i)).toEqual([]);
  });

  test('mentions laxatives and enemas only in the article that warns against them', () => {
    const matches = documents.filter(({ text }) => /laxative|enema|colonic/i.test(text));

    expect(matches.map(({ id }) => id)).toEqual(['skip-laxatives']);
  });
});
