import { recipes } from '@/content';
import type { Transaction } from '@/database/database';
import {
  addGroceryItems,
  deleteAllGroceryItems,
  deleteCheckedGroceryItems,
  deleteGroceryItem,
  editGroceryItem,
  revertGroceryAddition,
  setGroceryItemChecked,
  upsertGroceryItems,
} from '@/database/repositories/groceryRepository';
import type { GroceryAddition, GroceryInput, GroceryItem } from '@/domain/grocery/grocery';
import {
  createManualGroceryAddition,
  createRecipeGroceryAdditions,
} from '@/domain/grocery/groceryAdditions';
import type { GroceryReceipt } from '@/domain/grocery/groceryMerge';

import {
  addToGroceryItems,
  getGroceryFields,
  removeStepTerms,
  sortOldestFirst,
  type ModelGroceryItem,
} from '../groceryModel';
import { upsertElement, type Model } from '../model';
import { INGREDIENTS_BY_ID } from '../planModel';
import type { Random } from '../random';
import type { ActionContext, ActionTable, Step } from '../step';

const TYPED_NAMES = [
  { typedName: ' BANANAS ', name: 'Banana', aisle: 'produce', isValid: true },
  { typedName: 'lemon', name: 'Lemon', aisle: 'produce', isValid: true },
  { typedName: 'Bin  bags', name: 'Bin bags', aisle: 'other', isValid: true },
  { typedName: 'BIN BAGS', name: 'BIN BAGS', aisle: 'other', isValid: true },
  { typedName: '🥑'.repeat(60), name: '🥑'.repeat(60), aisle: 'other', isValid: true },
  { typedName: '   ', name: '', aisle: 'other', isValid: false },
  { typedName: 'a'.repeat(61), name: '', aisle: 'other', isValid: false },
] as const;

interface TypedItem {
  input: GroceryInput;
  expectedAddition: GroceryAddition;
  isValid: boolean;
}

function pickTypedItem(random: Random): TypedItem {
  const { typedName, name, aisle, isValid } = random.pickElement(TYPED_NAMES);
  const quantity = random.pickElement([null, '1 box', '2 boxes']);
  return {
    input: { name: typedName, quantity: ` ${quantity ?? ''} ` },
    expectedAddition: { name, aisle, quantity, sourceRecipeIds: [] },
    isValid,
  };
}

function createAddRecipeStep(context: ActionContext): Step<GroceryReceipt> {
  const { model, random, stepIndex } = context;
  const recipe = random.pickElement(recipes);
  const servings = random.pickInteger(1, 4);
  const additions = createRecipeGroceryAdditions(recipe, servings, 'metric', INGREDIENTS_BY_ID);
  return {
    input: { recipeId: recipe.id, servings },
    write: (transaction, writeContext) => addGroceryItems(transaction, additions, writeContext),
    changes: { groceryItems: addToGroceryItems(model.groceryItems, additions, context) },
    createUndo: (receipt) => (undoContext) => ({
      write: (transaction) => revertGroceryAddition(transaction, receipt),
      changes: { groceryItems: removeStepTerms(undoContext.model.groceryItems, stepIndex) },
    }),
  };
}

function createAddManualStep(context: ActionContext): Step {
  const { input, expectedAddition, isValid } = pickTypedItem(context.random);
  return {
    input,
    isValid,
    write: (transaction, writeContext) => {
      const addition = createManualGroceryAddition(input, INGREDIENTS_BY_ID);
      return addGroceryItems(transaction, [addition], writeContext);
    },
    changes: {
      groceryItems: addToGroceryItems(context.model.groceryItems, [expectedAddition], context),
    },
  };
}

function createEditStep({ model, random, stepIndex }: ActionContext): Step | null {
  if (model.groceryItems.length === 0) return null;
  const item = random.pickElement(model.groceryItems);
  const { input, expectedAddition, isValid } = pickTypedItem(random);
  const { name, aisle, quantity } = expectedAddition;
  const terms = [{ stepIndex, quantity, sourceRecipeIds: getGroceryFields(item).sourceRecipeIds }];
  const edit = { ...input, id: item.id };
  return {
    input: edit,
    isValid,
    write: (transaction) => editGroceryItem(transaction, edit, INGREDIENTS_BY_ID),
    changes: {
      groceryItems: upsertElement(model.groceryItems, { ...item, name, aisle, terms }, 'id'),
    },
  };
}

function createToggleStep({ model, random }: ActionContext): Step | null {
  if (model.groceryItems.length === 0) return null;
  const item = random.pickElement(model.groceryItems);
  const check = { id: item.id, checked: !item.checked };
  return {
    input: check,
    write: (transaction) => setGroceryItemChecked(transaction, check),
    changes: { groceryItems: upsertElement(model.groceryItems, { ...item, ...check }, 'id') },
  };
}

function createRemovalStep(
  model: Model,
  isRemoved: (item: ModelGroceryItem) => boolean,
  write: (transaction: Transaction) => Promise<GroceryItem[]>,
): Step<GroceryItem[]> {
  const removedItems = model.groceryItems.filter(isRemoved);
  return {
    input: removedItems.map(({ id }) => id),
    write,
    changes: { groceryItems: model.groceryItems.filter((item) => !isRemoved(item)) },
    createUndo: (deletedItems) => (undoContext) => ({
      write: (transaction) => upsertGroceryItems(transaction, deletedItems),
      changes: {
        groceryItems: sortOldestFirst([...undoContext.model.groceryItems, ...removedItems]),
      },
    }),
  };
}

function createDeleteStep({ model, random }: ActionContext): Step | null {
  if (model.groceryItems.length === 0) return null;
  const { id } = random.pickElement(model.groceryItems);
  return createRemovalStep(
    model,
    (item) => item.id === id,
    (transaction) => deleteGroceryItem(transaction, id),
  );
}

export const GROCERY_ACTIONS: ActionTable = {
  addRecipeToGroceries: [createAddRecipeStep, 6],
  addManualGroceryItem: [createAddManualStep, 8],
  editGroceryItem: [createEditStep, 4],
  toggleGroceryItem: [createToggleStep, 10],
  deleteGroceryItem: [createDeleteStep, 3],
  clearCheckedGroceries: [
    ({ model }) => createRemovalStep(model, (item) => item.checked, deleteCheckedGroceryItems),
    2,
  ],
  clearAllGroceries: [
    ({ model }) => createRemovalStep(model, () => true, deleteAllGroceryItems),
    3,
  ],
};
