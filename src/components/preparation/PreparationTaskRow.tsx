import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ROUTES } from '@/constants/routes';
import { PREPARATION_STRINGS } from '@/constants/strings/preparation';
import { SPACING } from '@/constants/tokens';
import type { PreparationTask } from '@/domain/plan/preparation';
import { formatIngredientPhrase } from '@/domain/quantity/quantityFormat';
import { useSavePreparationCompletion } from '@/hooks/queries/usePreparation';
import { useUnitSystem } from '@/hooks/queries/useSettings';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { AppText } from '../common/AppText';
import { Checkbox } from '../common/Checkbox';
import { ListRow } from '../common/ListRow';
import { RecipeThumbnail } from '../common/RecipeThumbnail';

interface PreparationTaskRowProps {
  task: PreparationTask;
  householdSize: number;
}

export function PreparationTaskRow({ task, householdSize }: PreparationTaskRowProps): ReactElement {
  const unitSystem = useUnitSystem();
  const isLargeText = useIsLargeText();
  const saveCompletion = useSavePreparationCompletion();
  const amount = task.amountPerPerson * householdSize;
  const title = PREPARATION_STRINGS.task(
    task.method,
    formatIngredientPhrase(task.ingredient, amount, task.unit, unitSystem),
  );
  return (
    <View>
      <ListRow
        overline={PREPARATION_STRINGS.recipe(task.recipeTitle)}
        title={title}
        titleColor={task.isCompleted ? 'textTertiary' : 'text'}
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
      <AppText
        variant="footnote"
        color={task.isCompleted ? 'textTertiary' : 'textSecondary'}
        style={styles.instruction}
      >
        {task.instruction}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  instruction: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
