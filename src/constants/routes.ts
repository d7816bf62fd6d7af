/** A path with no tab group opens within the current tab, so Back returns there. */
export const ROUTES = {
  today: '/(tabs)/(today)',
  settings: '/settings',
  reminders: '/reminders',
  foodPreferences: '/food-preferences',
  plan: '/plan',
  shopping: '/shopping',
  weighIns: '/weigh-ins',
  cooking: (recipeId: string, servings: number) => `/cooking/${recipeId}?servings=${servings}`,
  planDay: (dayNumber: number) => `/plan-day/${dayNumber}`,
  recipe: (recipeId: string) => `/recipe/${recipeId}`,
  article: (articleId: string) => `/article/${articleId}`,
  summary: (cleanseId: string) => `/summary/${encodeURIComponent(cleanseId)}`,
  cleanseDay: (cleanseId: string, dayNumber: number) =>
    `/day/${encodeURIComponent(cleanseId)}/${dayNumber}`,
  /** A null `cleanseId` shows the recipes planned for the next cleanse. */
  guideline: (dayNumber: number, cleanseId: string | null) =>
    `/guideline/${dayNumber}${cleanseId ? `?cleanseId=${encodeURIComponent(cleanseId)}` : ''}`,
};
