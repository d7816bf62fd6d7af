import type { ReactElement } from 'react';

import { joinDetails, MEAL_SLOT_LABELS } from '@/constants/strings/common';
import { MEAL_STRINGS } from '@/constants/strings/meals';
import { getDefaultMealTime } from '@/domain/meal/meal';
import type { PlannedMeal } from '@/domain/plan/plannedMeal';
import { useSaveMeal } from '@/hooks/queries/useMeals';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useServices } from '@/hooks/useServices';

import { Checkbox } from '../common/Checkbox';
import { ListRow } from '../common/ListRow';
import { RecipeLinkRow } from '../common/RecipeLinkRow';
import { RecipeThumbnail } from '../common/RecipeThumbnail';
import type { DaySectionProps } from './daySectionProps';

interface SuggestedMealRowProps extends DaySectionProps {
  meal: PlannedMeal;
}

export function SuggestedMealRow({
  meal: { slot, recipe },
  cleanse,
  date,
  onOpenSheet,
}: SuggestedMealRowProps): ReactElement {
  const { clock, createId } = useServices();
  const saveMeal = useSaveMeal();
  const logAsEaten = useExclusiveAction(() =>
    saveMeal({
      id: createId(),
      cleanseId: cleanse.id,
      date,
      slot,
      recipeId: recipe?.id ?? null,
      freeText: null,
      time: getDefaultMealTime(slot, date, clock.getCurrentTime()),
      eaten: true,
    }),
  );

  if (!recipe) {
    return (
      <ListRow
        overline={MEAL_SLOT_LABELS[slot]}
        title={MEAL_STRINGS.nothingFits}
        subtitle={MEAL_STRINGS.nothingFitsHint}
        leading={<RecipeThumbnail recipeId={null} />}
        onPress={() => onOpenSheet({ kind: 'meal', options: { cleanse, date, slot } })}
      />
    );
  }

  return (
    <RecipeLinkRow
      recipe={recipe}
      overline={joinDetails(MEAL_SLOT_LABELS[slot], MEAL_STRINGS.onPlan)}
      action={
        <Checkbox
          label={MEAL_STRINGS.logAsEaten(slot, recipe.title)}
          isChecked={false}
          onChange={logAsEaten}
        />
      }
    />
  );
}
