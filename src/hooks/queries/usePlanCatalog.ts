import { useMemo } from 'react';

import { createPlanCatalog, type PlanCatalog } from '@/domain/plan/planCatalog';

import { useFoodPreferences } from './useFoodPreferences';
import { useIngredientsById, useRecipes } from './useRecipes';

export function usePlanCatalog(): PlanCatalog | undefined {
  const recipes = useRecipes();
  const ingredientsById = useIngredientsById();
  const preferences = useFoodPreferences();
  return useMemo(() => {
    if (!recipes || !ingredientsById || !preferences) return undefined;
    return createPlanCatalog(recipes, ingredientsById, preferences);
  }, [recipes, ingredientsById, preferences]);
}
