import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { CookingScreen } from '@/components/recipes/cooking/CookingScreen';
import { parseServings } from '@/domain/recipe/servings';

export default function CookingRoute(): ReactElement {
  const { recipeId, servings } = useLocalSearchParams<{ recipeId: string; servings?: string }>();
  return <CookingScreen key={recipeId} recipeId={recipeId} servings={parseServings(servings)} />;
}
