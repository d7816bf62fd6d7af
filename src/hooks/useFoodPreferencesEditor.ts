import { useState } from 'react';

import type { FoodPreferences } from '@/domain/food/foodPreferences';

import { useFoodPreferences, useSaveFoodPreferences } from './queries/useFoodPreferences';

interface FoodPreferencesEditor {
  preferences: FoodPreferences;
  changePreferences: (changes: Partial<FoodPreferences>) => void;
}

/**
 * Saves each change at once. The change is shown while the plan is rebuilt, so that a quick second
 * tap builds on it; a failed save shows the stored value again. Undefined while loading.
 */
export function useFoodPreferencesEditor(): FoodPreferencesEditor | undefined {
  const storedPreferences = useFoodPreferences();
  const savePreferences = useSaveFoodPreferences();
  const [pendingPreferences, setPendingPreferences] = useState<FoodPreferences | null>(null);
  const preferences = pendingPreferences ?? storedPreferences;
  if (!preferences) return undefined;

  async function applyPreferences(nextPreferences: FoodPreferences): Promise<void> {
    setPendingPreferences(nextPreferences);
    await savePreferences(nextPreferences);
    setPendingPreferences((pending) => (pending === nextPreferences ? null : pending));
  }

  return {
    preferences,
    changePreferences: (changes) => void applyPreferences({ ...preferences, ...changes }),
  };
}
