import type { ReactElement } from 'react';

import { COMMON_STRINGS, joinDetails } from '@/constants/strings/common';
import { MEAL_STRINGS } from '@/constants/strings/meals';
import { PLAN_STRINGS } from '@/constants/strings/plan';
import type { StoredRecipe } from '@/domain/recipe/recipeSummary';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';

import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { RecipeThumbnail } from '../common/RecipeThumbnail';

interface SwapOptionRowProps {
  recipe: StoredRecipe;
  onChoose: (recipe: StoredRecipe) => Promise<void>;
}

export function SwapOptionRow({ recipe, onChoose }: SwapOptionRowProps): ReactElement {
  const chooseRecipe = useExclusiveAction(() => onChoose(recipe));
  return (
    <ListRow
      isInset={false}
      overline={
        recipe.advancePreparations.length > 0 ? PLAN_STRINGS.swap.needsPreparation : undefined
      }
      title={recipe.title}
      subtitle={joinDetails(
        COMMON_STRINGS.minutes(recipe.prepMinutes),
        MEAL_STRINGS.energy(recipe),
        MEAL_STRINGS.protein(recipe),
      )}
      leading={<RecipeThumbnail recipeId={recipe.id} />}
      trailing={<Icon name="swap-horizontal" color="accent" />}
      onPress={chooseRecipe}
    />
  );
}
