import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ROUTES } from '@/constants/routes';
import { PREPARATION_STRINGS } from '@/constants/strings/preparation';
import type { PreparationTask } from '@/domain/preparation';
import { formatIngredientPhrase } from '@/domain/quantityFormat';
import { useSavePreparationCompletion } from '@/hooks/queries/usePreparation';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useAppSettingsStore } from '@/store/appSettingsStore';

import { Checkbox } from '../common/Checkbox';
import { ListRow } from '../common/ListRow';
import { RecipeThumbnail } from '../common/RecipeThumbnail';

interface PreparationTaskRowProps {
  task: PreparationTask;
  householdSize: number;
}

export function PreparationTaskRow({ task, householdSize }: PreparationTaskRowProps): ReactElement {
  const unitSystem = useAppSettingsStore((settings) => settings.unitSystem);
  const isLargeText = useIsLargeText();
  const saveCompletion = useSavePreparationCompletion();
  const amount = task.amountPerPerson * householdSize;
  const title = PREPARATION_STRINGS.task(
    task.method,
    formatIngredientPhrase(task.ingredient, amount, task.unit, unitSystem),
  );
  return (
    <ListRow
      overline={PREPARATION_STRINGS.recipe(task.recipeTitle)}
      title={title}
      titleColor={task.isCompleted ? 'textTertiary' : 'text'}
      subtitle={task.instruction}
      leading={!isLargeText && <RecipeThumbnail recipeId={task.recipeId} />}
      action={
        <Checkbox
          label={PREPARATION_STRINGS.done(title, task.recipeTitle)}
          isChecked={task.isCompleted}
          onChange={(isCompleted) => void saveCompletion({ ...task, isCompleted })}
        />
      }
      onPress={() => router.navigate(ROUTES.recipe(task.recipeId))}
    />
  );
}
