import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { ROUTES } from '@/constants/routes';
import { RECIPE_STRINGS } from '@/constants/strings/recipes';
import { getDefaultServings } from '@/domain/recipe/servings';
import { useFoodPreferences } from '@/hooks/queries/useFoodPreferences';
import { useIngredientsById, useRecipe } from '@/hooks/queries/useRecipes';

import { IconButton } from '../../common/IconButton';
import { NotFoundScreen } from '../../layout/NotFoundScreen';
import { Screen } from '../../layout/Screen';
import { FavouriteButton } from '../FavouriteButton';
import { ConflictNotice } from './ConflictNotice';
import { HeroScrollView } from './HeroScrollView';
import { IngredientsSection } from './IngredientsSection';
import { MethodSection } from './MethodSection';
import { NutritionSummary } from './NutritionSummary';
import { RecipeFooter } from './RecipeFooter';
import { RecipeIntroduction } from './RecipeIntroduction';
import { RecipeNotes } from './RecipeNotes';
import { RecipeSheet, type RecipeSheetRequest } from './RecipeSheet';

interface RecipeScreenProps {
  recipeId: string;
}

export function RecipeScreen({ recipeId }: RecipeScreenProps): ReactElement {
  const recipe = useRecipe(recipeId);
  const ingredientsById = useIngredientsById();
  const preferences = useFoodPreferences();
  const [chosenServings, setChosenServings] = useState<number | null>(null);
  const [sheetRequest, setSheetRequest] = useState<RecipeSheetRequest | null>(null);

  if (recipe === null) return <NotFoundScreen />;
  if (!recipe || !ingredientsById || !preferences) {
    return (
      <Screen isEdgeToEdge>
        <HeroScrollView recipeId={recipeId} />
      </Screen>
    );
  }

  const servings = chosenServings ?? getDefaultServings(recipe, preferences.householdSize);
  const sectionProps = { recipe, ingredientsById };
  const actions = (
    <>
      <IconButton
        icon="calendar-outline"
        label={RECIPE_STRINGS.addToPlan}
        variant="onImage"
        onPress={() => setSheetRequest({ kind: 'plan' })}
      />
      <FavouriteButton recipe={recipe} variant="onImage" />
    </>
  );

  return (
    <Screen
      isEdgeToEdge
      footer={<RecipeFooter {...sectionProps} servings={servings} onOpenSheet={setSheetRequest} />}
    >
      <HeroScrollView recipeId={recipeId} title={recipe.title} actions={actions}>
        <RecipeIntroduction recipe={recipe} />
        <ConflictNotice {...sectionProps} preferences={preferences} />
        <NutritionSummary recipe={recipe} />
        <IngredientsSection
          {...sectionProps}
          servings={servings}
          onChangeServings={setChosenServings}
          onSelectFruit={(fruit) => setSheetRequest({ kind: 'fruitFacts', fruit })}
        />
        <MethodSection
          recipe={recipe}
          onStartCooking={() => router.navigate(ROUTES.cooking(recipeId, servings))}
        />
        <RecipeNotes {...sectionProps} />
      </HeroScrollView>
      {sheetRequest && (
        <RecipeSheet request={sheetRequest} recipe={recipe} onClose={() => setSheetRequest(null)} />
      )}
    </Screen>
  );
}
