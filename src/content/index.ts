import type { DayGuideline } from '@/domain/guideline';

import { guidelineTexts } from './guidelines';
import { dayMenus } from './menus';

export { articles } from './articles';
export { equipmentItems } from './equipment';
export { ingredients } from './ingredients';
export { recipes } from './recipes';
export { retiredRecipes } from './recipes/retiredRecipes';

export const dayGuidelines: DayGuideline[] = guidelineTexts.map((text, dayIndex) => {
  const meals = dayMenus[dayIndex] ?? [];
  return { ...text, meals, suggestedRecipeIds: meals.map(({ recipeId }) => recipeId) };
});
