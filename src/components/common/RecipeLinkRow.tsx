import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { ROUTES } from '@/constants/routes';
import { COMMON_STRINGS, joinDetails } from '@/constants/strings/common';
import { MEAL_STRINGS } from '@/constants/strings/meals';
import type { RecipeSummary } from '@/domain/recipe/recipeSummary';

import { ListRow } from './ListRow';
import { RecipeThumbnail } from './RecipeThumbnail';

interface RecipeLinkRowProps {
  recipe: RecipeSummary;
  overline: string;
  action?: ReactNode;
}

/** A row that opens its recipe. */
export function RecipeLinkRow({ recipe, overline, action }: RecipeLinkRowProps): ReactElement {
  return (
    <ListRow
      overline={overline}
      title={recipe.title}
      subtitle={joinDetails(
        COMMON_STRINGS.minutes(recipe.prepMinutes),
        MEAL_STRINGS.energy(recipe),
      )}
      leading={<RecipeThumbnail recipeId={recipe.id} />}
      action={action}
      onPress={() => router.navigate(ROUTES.recipe(recipe.id))}
    />
  );
}
