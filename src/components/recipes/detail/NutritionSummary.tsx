import type { ReactElement } from 'react';

import { RECIPE_STRINGS as STRINGS } from '@/constants/strings/recipes';
import type { RecipeSummary } from '@/domain/recipe/recipeSummary';

import { FigureCard } from '../../common/FigureCard';

interface NutritionSummaryProps {
  recipe: RecipeSummary;
}

const SHOWN_NUTRIENT_KEYS = ['energyKcal', 'proteinG', 'fiberG', 'fatG'] as const;

export function NutritionSummary({ recipe }: NutritionSummaryProps): ReactElement {
  const figures = SHOWN_NUTRIENT_KEYS.map((key) => {
    const amount = recipe.nutrition[key];
    const value = key === 'energyKcal' ? String(Math.round(amount)) : STRINGS.grams(amount);
    return { value, label: STRINGS.nutrients[key] };
  });
  const caption = recipe.category === 'juice' ? STRINGS.juiceEstimate : STRINGS.estimate;
  return <FigureCard figures={figures} caption={caption} />;
}
