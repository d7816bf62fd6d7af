import type { ReactElement } from 'react';

import { joinDetails, MEAL_SLOT_LABELS } from '@/constants/strings/common';
import { MEAL_STRINGS } from '@/constants/strings/meals';
import { getMealTitle, type LoggedMeal } from '@/domain/meal/meal';
import { useDeleteMeal, useSaveMeal } from '@/hooks/queries/useMeals';
import { useRegionFormat } from '@/hooks/useRegionFormat';

import { Checkbox } from '../common/Checkbox';
import { ListRow } from '../common/ListRow';
import { RecipeThumbnail } from '../common/RecipeThumbnail';
import { SwipeToDelete } from '../common/SwipeToDelete';

interface LoggedMealRowProps {
  meal: LoggedMeal;
  onEdit: (meal: LoggedMeal) => void;
}

export function LoggedMealRow({ meal, onEdit }: LoggedMealRowProps): ReactElement {
  const { formatTime } = useRegionFormat();
  const saveMeal = useSaveMeal();
  const deleteMeal = useDeleteMeal();
  const title = getMealTitle(meal);
  const details = meal.recipe
    ? joinDetails(
        MEAL_STRINGS.energy(meal.recipe),
        meal.recipe.category !== 'juice' && MEAL_STRINGS.protein(meal.recipe),
      )
    : MEAL_STRINGS.ownMeal;

  return (
    <SwipeToDelete onDelete={() => deleteMeal(meal)}>
      {(deleteActionProps) => (
        <ListRow
          {...deleteActionProps}
          overline={joinDetails(
            MEAL_SLOT_LABELS[meal.slot],
            formatTime(meal.time),
            !meal.eaten && MEAL_STRINGS.notEatenYet,
          )}
          title={title}
          subtitle={details}
          leading={<RecipeThumbnail recipeId={meal.recipeId} />}
          action={
            <Checkbox
              label={MEAL_STRINGS.eatenToggle(title)}
              isChecked={meal.eaten}
              onChange={(eaten) => void saveMeal({ ...meal, eaten })}
            />
          }
          onPress={() => onEdit(meal)}
        />
      )}
    </SwipeToDelete>
  );
}
