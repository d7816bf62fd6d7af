import type { Article } from '@/domain/article';
import { DAILY_VALUES, type DailyValue, type DailyValueKey } from '@/domain/food/dailyValues';
import type { IngredientsById } from '@/domain/food/ingredient';
import { getRecipeNutrition } from '@/domain/food/nutrition';
import type { Recipe } from '@/domain/recipe/recipe';

import { createArticles, formatBulletList, type ArticleDraft } from './createArticles';

export interface NutrientDraft extends Omit<ArticleDraft, 'body'> {
  role: string;
  dailyValueText: string;
  foodSources: string;
  /** Absent when the food data has no values, or only traces, for the nutrient. */
  rankingKey?: DailyValueKey;
}

type RankableRecipe = Pick<Recipe, 'id' | 'title' | 'category' | 'ingredients' | 'servings'>;

const RICHEST_RECIPE_COUNT = 3;
const estimateFormat = new Intl.NumberFormat('en-GB', { maximumSignificantDigits: 2 });

export function describeDailyValue({ amount, unit }: DailyValue): string {
  return `**${amount.toLocaleString('en-GB')} ${unit}.** This is the reference on US food labels, rather than a personal target.`;
}

/** Juices are excluded because their values are before straining. */
export function formatRichestRecipes(
  key: DailyValueKey,
  recipes: readonly RankableRecipe[],
  ingredientsById: IngredientsById,
): string {
  const { unit } = DAILY_VALUES[key];
  const links = recipes
    .filter((recipe) => recipe.category !== 'juice')
    .map((recipe) => ({ recipe, amount: getRecipeNutrition(recipe, ingredientsById)[key] }))
    .sort((first, second) => second.amount - first.amount)
    .slice(0, RICHEST_RECIPE_COUNT)
    .map(
      ({ recipe, amount }) =>
        `[${recipe.title}](recipe:${recipe.id}): about ${estimateFormat.format(amount)} ${unit} a serving`,
    );
  return formatBulletList(links);
}

export function createNutrientArticles(
  drafts: NutrientDraft[],
  recipes: readonly RankableRecipe[],
  ingredientsById: IngredientsById,
): Article[] {
  return createArticles(
    'nutrients',
    drafts.map(({ role, dailyValueText, foodSources, rankingKey, ...fields }) => {
      const blocks = [
        '### What it does',
        role,
        '### Daily value',
        dailyValueText,
        '### Best raw sources',
        foodSources,
      ];
      if (rankingKey) {
        blocks.push(
          '### Richest recipes',
          formatRichestRecipes(rankingKey, recipes, ingredientsById),
        );
      }
      return { ...fields, body: blocks.join('\n\n') };
    }),
  );
}
