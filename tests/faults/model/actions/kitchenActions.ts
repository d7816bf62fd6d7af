import { ingredients, recipes } from '@/content';
import { setFavourite } from '@/database/repositories/favouriteRepository';
import { upsertCachedFacts } from '@/database/repositories/fruitFactsRepository';
import { savePreparationCompletion } from '@/database/repositories/preparationRepository';
import {
  addPlanToGroceryList,
  revertPlanAddition,
  type PlanAdditionReceipt,
} from '@/database/repositories/shoppingRepository';
import { createRecipeGroceryAdditions } from '@/domain/grocery/groceryAdditions';
import type { PreparationTask } from '@/domain/plan/preparation';

import { getOpenCleanse } from '../cleanseModel';
import { addToGroceryItems, removeStepTerms } from '../groceryModel';
import { upsertElement } from '../model';
import { addDays } from '../modelDates';
import { INGREDIENTS_BY_ID } from '../planModel';
import type { ActionContext, ActionTable, Step } from '../step';

/** Few enough that changes to the same recipe repeat. */
const SAMPLE_RECIPES = recipes.slice(0, 2);

function createShoppingStep(context: ActionContext): Step<PlanAdditionReceipt> {
  const { model, random, stepIndex } = context;
  const cleanseId = getOpenCleanse(model)?.id ?? null;
  const recipe = random.pickElement(recipes);
  const servingCount = random.pickInteger(1, 6);
  const day = {
    dayNumber: random.pickElement([1, 2, 28]),
    servings: { [recipe.id]: servingCount },
  };
  const items = createRecipeGroceryAdditions(recipe, servingCount, 'standard', INGREDIENTS_BY_ID);
  const otherDays = model.shoppedDays.filter(
    (other) => other.cleanseId !== cleanseId || other.dayNumber !== day.dayNumber,
  );
  return {
    input: day,
    write: (transaction, writeContext) =>
      addPlanToGroceryList(transaction, { cleanseId, days: [day], items }, writeContext),
    changes: {
      shoppedDays: [...otherDays, { ...day, cleanseId }],
      groceryItems: addToGroceryItems(model.groceryItems, items, context),
    },
    createUndo: (receipt) => (undoContext) => ({
      write: (transaction) => revertPlanAddition(transaction, receipt),
      changes: {
        shoppedDays: model.shoppedDays,
        groceryItems: removeStepTerms(undoContext.model.groceryItems, stepIndex),
      },
    }),
  };
}

function createPreparationStep({ model, random, today }: ActionContext): Step {
  const recipe = random.pickElement(SAMPLE_RECIPES);
  const task: PreparationTask = {
    mealDate: addDays(today, 1),
    recipeId: recipe.id,
    recipeTitle: recipe.title,
    ingredient: random.pickElement(ingredients.slice(0, 2)),
    method: 'soak',
    instruction: 'Soak overnight.',
    amountPerPerson: 1,
    unit: 'cup',
    isCompleted: random.pickBoolean(),
  };
  const key = { date: task.mealDate, recipeId: recipe.id, ingredientId: task.ingredient.id };
  const otherKeys = model.preparations.filter(
    (other) => JSON.stringify(other) !== JSON.stringify(key),
  );
  return {
    input: { ...key, isCompleted: task.isCompleted },
    write: (transaction) => savePreparationCompletion(transaction, task),
    changes: { preparations: task.isCompleted ? [...otherKeys, key] : otherKeys },
  };
}

function createFavouriteStep({ model, random, now }: ActionContext): Step {
  const recipeId = random.pickElement(SAMPLE_RECIPES).id;
  const isFavourite = random.pickBoolean();
  const favourite = model.favourites.find((other) => other.recipeId === recipeId) ?? {
    recipeId,
    createdAt: now.toISOString(),
  };
  const otherFavourites = model.favourites.filter((other) => other !== favourite);
  return {
    input: { recipeId, isFavourite },
    write: (transaction) => setFavourite(transaction, { recipeId, isFavourite }, now),
    changes: { favourites: isFavourite ? [...otherFavourites, favourite] : otherFavourites },
  };
}

function createFruitFactsStep({ model, random, now }: ActionContext): Step {
  const fruitKey = random.pickElement(['banana', 'mango']);
  const nutritions = { calories: 96, fat: 0, sugar: 17.2, carbohydrates: 22, protein: 1 };
  const facts = { name: fruitKey, family: 'Musaceae', genus: 'Musa', nutritions };
  const entry = { fruitKey, payload: JSON.stringify(facts), fetchedAt: now.toISOString() };
  return {
    input: fruitKey,
    write: (transaction) => upsertCachedFacts(transaction, fruitKey, { facts, fetchedAt: now }),
    changes: { cachedFacts: upsertElement(model.cachedFacts, entry, 'fruitKey') },
  };
}

export const KITCHEN_ACTIONS: ActionTable = {
  shopForPlan: [createShoppingStep, 3],
  setPreparation: [createPreparationStep, 3],
  setFavourite: [createFavouriteStep, 3],
  cacheFruitFacts: [createFruitFactsStep, 2],
};
