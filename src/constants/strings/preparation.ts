import type { AdvancePreparation } from '@/domain/recipe/recipe';

const METHOD_VERBS: Record<AdvancePreparation['method'], string> = {
  soak: 'Soak',
  freeze: 'Freeze',
};

export const PREPARATION_STRINGS = {
  title: 'Prepare tonight',
  progress: (completedCount: number, taskCount: number) =>
    completedCount === taskCount ? 'Ready for tomorrow' : `${completedCount} of ${taskCount} done`,
  task: (method: AdvancePreparation['method'], ingredientPhrase: string) =>
    `${METHOD_VERBS[method]} ${ingredientPhrase}`,
  recipe: (recipeTitle: string) => `For ${recipeTitle}`,
  done: (task: string, recipeTitle: string) => `Done: ${task} for ${recipeTitle}`,
};
