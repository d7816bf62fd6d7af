import { recipes } from '@/content/recipes';
import { LINKED_ARTICLE_IDS, type Article, type ArticleSection } from '@/domain/article';

import { articles } from './index';

const articleIds = articles.map((article) => article.id);
const validLinkTargets = new Set([
  ...articleIds.map((id) => `article:${id}`),
  ...recipes.map((recipe) => `recipe:${recipe.id}`),
]);

function getSectionArticles(section: ArticleSection): Article[] {
  return articles.filter((article) => article.section === section);
}

function getArticleBody(id: string): string | undefined {
  return articles.find((article) => article.id === id)?.body;
}

function getLinkTargets(body: string): string[] {
  return body.match(/(?<=\]\()[^)]*/g) ?? [];
}

describe('articles', () => {
  test('has unique ids', () => {
    expect(articleIds).toEqual([...new Set(articleIds)]);
  });

  test('has the seven essential topics in order', () => {
    expect(getSectionArticles('essential').map((article) => article.id)).toEqual([
      'what-the-cleanse-is',
      'who-should-not-start',
      'when-to-stop',
      'food-safety',
      'the-week-before',
      'a-slip-resets-nothing',
      'coming-off-the-cleanse',
    ]);
  });

  test.each(['living', 'detox', 'nutrients'] as const)(
    'has at least 12 in section %s',
    (section) => {
      expect(getSectionArticles(section).length).toBeGreaterThanOrEqual(12);
    },
  );

  test.each(Object.values(LINKED_ARTICLE_IDS))('includes the linked article %s', (id) => {
    expect(articleIds).toContain(id);
  });

  test.each([
    ['what-the-cleanse-is', 'most demanding cleanse length'],
    ['vitamin-b12', 'supplies no vitamin B12'],
    ['vitamin-d', 'supplies almost no vitamin D'],
    ['when-to-stop', 'swollen throat is an emergency'],
  ])('states in %s: %s', (id, expectedText) => {
    expect(getArticleBody(id)).toContain(expectedText);
  });

  test.each([
    'Pregnant or breastfeeding',
    'Under 18',
    'Underweight',
    'eating disorder',
    'Immunocompromised',
    'kidney disease',
    '65 or older',
    'diabetes',
    'kidney stones',
    'osteoporosis',
    'thyroid, heart, liver or bowel disease',
    'any regular medicine',
  ])('lists "%s" in the suitability article', (condition) => {
    expect(getArticleBody('who-should-not-start')).toMatch(new RegExp(`^- .*${condition}`, 'm'));
  });
});

describe.each(articles)('article $id', ({ summary, body }) => {
  test('has a one-sentence summary', () => {
    expect(summary).toMatch(/^[^.?!]+\.$/);
  });

  test('ends with a Sources list', () => {
    expect(body).toMatch(/\n### Sources\n(\n- .+)+$/);
  });

  test('links only to existing articles and recipes', () => {
    expect(getLinkTargets(body).filter((target) => !validLinkTargets.has(target))).toEqual([]);
  });
});

describe.each(getSectionArticles('nutrients'))('nutrient article $id', ({ body }) => {
  test('gives the role, daily value and best raw sources', () => {
    expect(body).toMatch(/^### What it does\n.+### Daily value\n.+\d.+### Best raw sources\n/s);
  });
});

describe('richest recipes', () => {
  test.each([
    'protein',
    'calcium',
    'iron',
    'zinc',
    'fibre',
    'magnesium',
    'potassium',
    'selenium',
    'vitamin-a',
    'vitamin-c',
    'folate',
    'vitamin-k',
  ])('links three recipes from %s', (id) => {
    expect(getArticleBody(id)?.match(/\(recipe:/g)).toHaveLength(3);
  });

  test.each(['vitamin-b12', 'vitamin-d', 'iodine', 'omega-3'])('links no recipe from %s', (id) => {
    expect(getArticleBody(id)).not.toContain('(recipe:');
  });
});
