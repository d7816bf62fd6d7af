import { recipes } from '@/content/recipes';

import { guidelineTexts } from './index';

function countProseWords(markdown: string): number {
  const prose = markdown.replace(/^### .*$/gm, '');
  return prose.split(/\s+/).filter((token) => /\w/.test(token)).length;
}

function findRecipeTitles(text: string): string[] {
  return recipes
    .map((recipe) => recipe.title)
    .filter((title) => text.toLowerCase().includes(title.toLowerCase()));
}

describe('guidelineTexts', () => {
  test('has dayNumber 1 to 28 in order', () => {
    expect(guidelineTexts.map((guideline) => guideline.dayNumber)).toEqual(
      Array.from({ length: 28 }, (_, index) => index + 1),
    );
  });

  test.each(['title', 'summary', 'body'] as const)('has 28 distinct values of %s', (field) => {
    expect(new Set(guidelineTexts.map((guideline) => guideline[field])).size).toBe(28);
  });

  test.each(guidelineTexts.slice(25))('covers cooked food on day $dayNumber', ({ body }) => {
    expect(body).toMatch(/cooked (meal|dinner)/);
  });
});

describe.each(guidelineTexts)('guideline of day $dayNumber', ({ title, summary, body }) => {
  test('has a title of at most 26 characters', () => {
    expect(title.length).toBeLessThanOrEqual(26);
  });

  test('has a summary of at most 110 characters', () => {
    expect(summary.length).toBeLessThanOrEqual(110);
  });

  test('has 150 to 250 words, excluding headings', () => {
    expect(countProseWords(body)).toBeGreaterThanOrEqual(150);
    expect(countProseWords(body)).toBeLessThanOrEqual(250);
  });

  test('has the four sections in order', () => {
    expect(body.match(/^### .*$/gm)).toEqual([
      '### What to eat',
      '### How it may feel',
      '### For tomorrow',
      '### One small thing',
    ]);
  });

  test('names no recipe', () => {
    expect(findRecipeTitles(`${title}\n${summary}\n${body}`)).toEqual([]);
  });
});
