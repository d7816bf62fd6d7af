import { PLAN_STRINGS } from '@/constants/strings/plan';
import {
  choosePlanMeal,
  resetPlanDay,
  restorePlanDay,
  type PlanDaySnapshot,
} from '@/database/planning';
import type { MealChoice } from '@/domain/plan/planMeal';
import { showSnackbar } from '@/store/snackbarStore';

import { useWrite, type Write } from './useWrite';

const CHANGED_ROOTS = ['plan'] as const;

interface TitledMealChoice extends MealChoice {
  recipeTitle: string;
}

function useRestorePlanDay(): Write<PlanDaySnapshot> {
  return useWrite({
    write: (transaction, snapshot: PlanDaySnapshot, { currentDate }) =>
      restorePlanDay(transaction, snapshot, currentDate),
    changedRoots: CHANGED_ROOTS,
  });
}

export function useChoosePlanMeal(): Write<TitledMealChoice> {
  const restoreDay = useRestorePlanDay();
  return useWrite({
    write: (transaction, choice: TitledMealChoice, { currentDate }) =>
      choosePlanMeal(transaction, choice, currentDate),
    changedRoots: CHANGED_ROOTS,
    onCommit: (snapshot, { recipeTitle, dayNumber }) =>
      showSnackbar({
        text: PLAN_STRINGS.mealChosen(recipeTitle, dayNumber),
        undo: () => restoreDay(snapshot),
      }),
  });
}

export function useResetPlanDay(): Write<number> {
  const restoreDay = useRestorePlanDay();
  return useWrite({
    write: (transaction, dayNumber: number, { currentDate }) =>
      resetPlanDay(transaction, dayNumber, currentDate),
    changedRoots: CHANGED_ROOTS,
    onCommit: (snapshot, dayNumber) =>
      showSnackbar({
        text: PLAN_STRINGS.day.wasReset(dayNumber),
        undo: () => restoreDay(snapshot),
      }),
  });
}
