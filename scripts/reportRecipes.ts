// Prints per-serving figures. Usage: npx tsx scripts/reportRecipes.ts [category]
import { ingredientsById } from '@/content/ingredients';
import { recipes } from '@/content/recipes';
import { getRecipeAllergens } from '@/domain/food/allergens';
import { getFatEnergyShare, getRecipeNutrition } from '@/domain/food/nutrition';
import { RECIPE_CATEGORIES, type Recipe } from '@/domain/recipe/recipe';

function formatRecipeLine(recipe: Recipe): string {
  const nutrition = getRecipeNutrition(recipe, ingredientsById);
  return [
    recipe.id.padEnd(34),
    `${nutrition.energyKcal.toFixed(0)} kcal`,
    `protein ${nutrition.proteinG.toFixed(1)} g`,
    `fibre ${nutrition.fiberG.toFixed(1)} g`,
    `fat ${(getFatEnergyShare(nutrition) * 100).toFixed(0)}%`,
    `Ca ${nutrition.calciumMg.toFixed(0)} mg`,
    `Fe ${nutrition.ironMg.toFixed(1)} mg`,
    `Na ${nutrition.sodiumMg.toFixed(0)} mg`,
    `${recipe.prepMinutes} min`,
    getRecipeAllergens(recipe, ingredientsById).join(',') || '-',
  ].join(' | ');
}

const category = process.argv[2];
if (category && !RECIPE_CATEGORIES.some((knownCategory) => knownCategory === category)) {
  console.error(`category must be one of ${RECIPE_CATEGORIES.join(', ')}, received "${category}"`);
  process.exit(1);
}

for (const recipe of recipes) {
  if (!category || recipe.category === category) console.log(formatRecipeLine(recipe));
}
