import type { IngredientsById } from '@/domain/food/ingredient';
import type { StoredRecipe } from '@/domain/recipe/recipeSummary';

export interface RecipeSectionProps {
  recipe: StoredRecipe;
  ingredientsById: IngredientsById;
}
