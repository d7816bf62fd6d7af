import { useState } from 'react';

import type { Cleanse } from '@/domain/cleanse';
import {
  getDefaultDayNumbers,
  getShoppingDays,
  sumServings,
  type ShoppingDay,
} from '@/domain/grocery/shoppingDays';
import { createShoppingList, type ShoppingItem } from '@/domain/grocery/shoppingList';
import { getFirstUpcomingDayNumber } from '@/domain/plan/planMeal';
import { useUnitSystem } from '@/hooks/queries/useSettings';
import { useCurrentDate } from '@/store/calendarStore';

import { useFoodPreferences } from './queries/useFoodPreferences';
import { useIngredientsById } from './queries/useRecipes';
import { useShoppingPlan } from './queries/useShopping';

export interface ShoppingPreview {
  householdSize: number;
  days: ShoppingDay[];
  /** In day order. */
  selectedDays: ShoppingDay[];
  selectDays: (dayNumbers: number[]) => void;
  items: ShoppingItem[];
}

/** The chosen days and their summed list. Undefined while loading. */
export function useShoppingPreview(
  cleanse: Cleanse | null,
  weekNumber: number | null,
): ShoppingPreview | undefined {
  const plan = useShoppingPlan(cleanse?.id ?? null);
  const preferences = useFoodPreferences();
  const ingredientsById = useIngredientsById();
  const unitSystem = useUnitSystem();
  const firstDayNumber = getFirstUpcomingDayNumber(cleanse, useCurrentDate());
  const [chosenDayNumbers, selectDays] = useState<number[] | null>(null);
  if (!plan || !preferences || !ingredientsById) return undefined;

  const { householdSize, dislikedIngredientIds } = preferences;
  const days = getShoppingDays(plan, householdSize, firstDayNumber);
  const dayNumbers = chosenDayNumbers ?? getDefaultDayNumbers(days, weekNumber);
  const selectedDays = days.filter(
    ({ dayNumber, status }) => status !== 'past' && dayNumbers.includes(dayNumber),
  );
  const items = createShoppingList(sumServings(selectedDays.map((day) => day.servingsToAdd)), {
    servingIngredients: plan.servingIngredients,
    ingredientsById,
    dislikedIngredientIds,
    unitSystem,
  });
  return { householdSize, days, selectedDays, selectDays, items };
}
