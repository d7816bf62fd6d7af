import type { ReactElement } from 'react';

import { joinDetails, MEAL_SLOT_LABELS } from '@/constants/strings/common';
import { MEAL_STRINGS } from '@/constants/strings/meals';
import { PLAN_STRINGS } from '@/constants/strings/plan';
import type { PlanMeal } from '@/domain/plan/planMeal';
import type { RecipeSummary } from '@/domain/recipe/recipeSummary';

import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';
import { RecipeLinkRow } from '../common/RecipeLinkRow';
import { RecipeThumbnail } from '../common/RecipeThumbnail';

interface PlanMealRowProps {
  meal: PlanMeal;
  recipe: RecipeSummary | null;
  isEditable: boolean;
  onSwap: () => void;
}

const STRINGS = PLAN_STRINGS.day;

export function PlanMealRow({
  meal: { slot, isUserChoice },
  recipe,
  isEditable,
  onSwap,
}: PlanMealRowProps): ReactElement {
  if (!recipe) {
    return (
      <ListRow
        overline={MEAL_SLOT_LABELS[slot]}
        title={MEAL_STRINGS.nothingFits}
        subtitle={isEditable ? STRINGS.nothingFitsHint : undefined}
        leading={<RecipeThumbnail recipeId={null} />}
        trailing={isEditable ? undefined : null}
        disabled={!isEditable}
        onPress={onSwap}
      />
    );
  }
  return (
    <RecipeLinkRow
      recipe={recipe}
      overline={joinDetails(MEAL_SLOT_LABELS[slot], isUserChoice && STRINGS.yourChoice)}
      action={
        isEditable && (
          <IconButton icon="swap-horizontal" label={STRINGS.swap(recipe.title)} onPress={onSwap} />
        )
      }
    />
  );
}
