import { useKeepAwake } from 'expo-keep-awake';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ROUTES } from '@/constants/routes';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { COOKING_STRINGS as STRINGS, RECIPE_STRINGS } from '@/constants/strings/recipes';
import { SPACING } from '@/constants/tokens';
import { createCookingSteps } from '@/domain/recipe/cookingSteps';
import { useIngredientsById, useRecipe } from '@/hooks/queries/useRecipes';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { AppText } from '../../common/AppText';
import { Button } from '../../common/Button';
import { IconButton } from '../../common/IconButton';
import { Notice } from '../../common/Notice';
import { RecipeThumbnail } from '../../common/RecipeThumbnail';
import { NotFoundScreen } from '../../layout/NotFoundScreen';
import { pageStyles } from '../../layout/pageStyles';
import { Screen } from '../../layout/Screen';
import { CookingStepView } from './CookingStepView';
import { StepTrack } from './StepTrack';

interface CookingScreenProps {
  recipeId: string;
  /** Null makes the recipe's own number of servings. */
  servings: number | null;
}

export function CookingScreen({ recipeId, servings }: CookingScreenProps): ReactElement {
  // Without this option, releasing a wake lock that was refused is an unhandled rejection.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const recipe = useRecipe(recipeId);
  const ingredientsById = useIngredientsById();
  const isLargeText = useIsLargeText();
  const [stepIndex, setStepIndex] = useState(0);

  if (recipe === null) return <NotFoundScreen />;
  if (!recipe || !ingredientsById) return <Screen />;

  const servingCount = servings ?? recipe.servings;
  const steps = createCookingSteps(recipe, servingCount);
  const step = steps[stepIndex];
  const isLastStep = stepIndex === steps.length - 1;

  function returnToRecipe(): void {
    if (router.canGoBack()) router.back();
    else router.replace(`/(recipes)${ROUTES.recipe(recipeId)}`, { withAnchor: true });
  }

  const header = (
    <>
      <View style={styles.header}>
        {!isLargeText && <RecipeThumbnail recipeId={recipeId} size={44} />}
        <View style={styles.titles}>
          <AppText role="heading" variant="label">
            {recipe.title}
          </AppText>
          <AppText variant="footnote" color="textSecondary">
            {RECIPE_STRINGS.servings(servingCount)}
          </AppText>
        </View>
        <IconButton icon="close" label={COMMON_STRINGS.close} onPress={returnToRecipe} />
      </View>
      <StepTrack stepIndex={stepIndex} stepCount={steps.length} />
    </>
  );
  const footer = (
    <View style={pageStyles.wrappingRow}>
      <Button
        variant="secondary"
        label={STRINGS.previous}
        accessibilityLabel={STRINGS.previousName}
        isDisabled={stepIndex === 0}
        onPress={() => setStepIndex(stepIndex - 1)}
        style={styles.previousButton}
      />
      <Button
        label={isLastStep ? STRINGS.finish : STRINGS.next}
        accessibilityLabel={isLastStep ? STRINGS.finish : STRINGS.nextName}
        onPress={isLastStep ? returnToRecipe : () => setStepIndex(stepIndex + 1)}
        style={styles.nextButton}
      />
    </View>
  );

  return (
    <Screen hasBottomInset header={header} footer={footer}>
      {step && (
        // The key resets the scroll offset for each step.
        <CookingStepView
          key={stepIndex}
          step={step}
          methodStepCount={recipe.steps.length}
          ingredientsById={ingredientsById}
        >
          {isLastStep && (
            <Notice icon="file-tray" title={RECIPE_STRINGS.storage} message={recipe.storageNote} />
          )}
        </CookingStepView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titles: { flex: 1 },
  previousButton: { flexGrow: 1 },
  nextButton: { flexGrow: 3 },
});
