import type { ReactElement } from 'react';

import { MEAL_STRINGS } from '@/constants/strings/meals';
import type { MealFood } from '@/domain/meal/mealOptions';
import { useRecipeSearch } from '@/hooks/useRecipeSearch';

import { AppText } from '../common/AppText';
import { MealOptionGroup } from './MealOptionGroup';

interface MealSearchResultsProps {
  selectedFood: MealFood;
  onSelect: (food: MealFood) => void;
}

const MAX_RESULT_COUNT = 12;

/** Offers the typed text as a meal of its own, above the recipes that it finds. */
export function MealSearchResults(groupProps: MealSearchResultsProps): ReactElement {
  const { text } = groupProps.selectedFood;
  const search = useRecipeSearch(text);
  const matches = search?.recipes ?? [];
  const recipes = matches.filter(({ id }) => !search?.conflictingRecipeIds.has(id));
  const shownRecipes = recipes.slice(0, MAX_RESULT_COUNT);
  return (
    <>
      <MealOptionGroup
        title={MEAL_STRINGS.sheet.ownWords(shownRecipes.length)}
        options={[{ recipe: null, text }]}
        {...groupProps}
      />
      <MealOptionGroup
        title={MEAL_STRINGS.sheet.results}
        options={shownRecipes.map((recipe) => ({ recipe, text }))}
        {...groupProps}
      />
      {recipes.length < matches.length && (
        <AppText variant="footnote" color="textTertiary">
          {MEAL_STRINGS.sheet.hiddenRecipes(matches.length - recipes.length)}
        </AppText>
      )}
    </>
  );
}
