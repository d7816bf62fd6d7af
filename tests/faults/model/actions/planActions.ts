import { recipes } from '@/content';
import {
  choosePlanMeal,
  replanUpcomingDays,
  resetPlanDay,
  restorePlanDay,
  type PlanDaySnapshot,
} from '@/database/planning';
import { upsertFoodPreferences } from '@/database/repositories/foodPreferencesRepository';
import { ALLERGENS } from '@/domain/food/ingredient';

import { getOpenCleanse } from '../cleanseModel';
import {
  getDayMeals,
  isRecipeAllowed,
  isUpcomingDay,
  OWNABLE_EQUIPMENT,
  replaceDayMeals,
  type ModelPlanMeal,
} from '../planModel';
import type { Action, ActionContext, ActionTable, Step } from '../step';

/** Replanning keeps a user's choice for as long as it fits the preferences. */
function createReplanPredicate({ model, today }: ActionContext): (meal: ModelPlanMeal) => boolean {
  return (meal) =>
    isUpcomingDay(meal, model, today) &&
    !(meal.isUserChoice && isRecipeAllowed(meal.recipeId ?? '', model.preferences));
}

function pickDayMeals({ model, random }: ActionContext): ModelPlanMeal[] {
  const dayNumber = random.pickElement([1, 2, 10, 27, 28]);
  return getDayMeals(model, getOpenCleanse(model)?.id ?? null, dayNumber);
}

function createRestoreAction(snapshot: PlanDaySnapshot, meals: ModelPlanMeal[]): Action {
  return (context) => ({
    write: (transaction, { currentDate }) => restorePlanDay(transaction, snapshot, currentDate),
    changes: { planMeals: replaceDayMeals(context.model, meals) },
    isReplanned: createReplanPredicate(context),
  });
}

function createSwapStep(context: ActionContext): Step<PlanDaySnapshot> {
  const { model, random, today } = context;
  const meals = pickDayMeals(context);
  const swappedMeal = random.pickElement(meals);
  const recipeId = random.pickElement(recipes).id;
  const choice = { dayNumber: swappedMeal.dayNumber, position: swappedMeal.position, recipeId };
  const changedMeals = meals.map((meal) =>
    meal === swappedMeal ? { ...meal, recipeId, isUserChoice: true } : meal,
  );
  return {
    input: choice,
    isValid:
      isUpcomingDay(swappedMeal, model, today) && isRecipeAllowed(recipeId, model.preferences),
    write: (transaction, { currentDate }) => choosePlanMeal(transaction, choice, currentDate),
    changes: { planMeals: replaceDayMeals(model, changedMeals) },
    createUndo: (snapshot) => createRestoreAction(snapshot, meals),
  };
}

function createResetStep(context: ActionContext): Step<PlanDaySnapshot> {
  const { model, random, today } = context;
  const meals = pickDayMeals(context);
  const day = random.pickElement(meals);
  const resetMeals = meals.map((meal) => ({ ...meal, isUserChoice: false }));
  return {
    input: day.dayNumber,
    isValid: isUpcomingDay(day, model, today),
    write: (transaction, { currentDate }) => resetPlanDay(transaction, day.dayNumber, currentDate),
    changes: { planMeals: replaceDayMeals(model, resetMeals) },
    isReplanned: createReplanPredicate(context),
    createUndo: (snapshot) => createRestoreAction(snapshot, meals),
  };
}

function createPreferencesStep(context: ActionContext): Step {
  const { model, random } = context;
  const preferences = {
    allergens: random.pickSubset(ALLERGENS, 0.1),
    dislikedIngredientIds: random.pickSubset(['banana', 'cucumber', 'avocado'], 0.15),
    equipmentIds: random.pickSubset(OWNABLE_EQUIPMENT, 0.9),
    householdSize: random.pickInteger(1, 7),
  };
  return {
    input: preferences,
    isValid: preferences.householdSize <= 6,
    async write(transaction, { currentDate }) {
      await upsertFoodPreferences(transaction, preferences);
      await replanUpcomingDays(transaction, currentDate);
    },
    changes: { preferences },
    isReplanned: createReplanPredicate({ ...context, model: { ...model, preferences } }),
  };
}

export const PLAN_ACTIONS: ActionTable = {
  swapPlanMeal: [createSwapStep, 3],
  resetPlanDay: [createResetStep, 1],
  savePreferences: [createPreferencesStep, 1],
};
