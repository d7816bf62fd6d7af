import type { IngredientsById } from '@/domain/ingredient';
import type { StoredRecipe } from '@/domain/recipeSummary';

export interface RecipeSectionProps {
  recipe: StoredRecipe;
  ingredientsById: IngredientsById;
}
