import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RecipeScreen } from '@/components/recipes/detail/RecipeScreen';

export default function RecipeRoute(): ReactElement {
  const { recipeId } = useLocalSearchParams<{ recipeId: string }>();
  return <RecipeScreen key={recipeId} recipeId={recipeId} />;
}
