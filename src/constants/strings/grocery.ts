import type { Aisle } from '@/domain/food/ingredient';
import { MAX_GROCERY_NAME_LENGTH } from '@/domain/grocery/grocery';

import { formatCount } from './common';

export const AISLE_LABELS: Record<Aisle, string> = {
  produce: 'Produce',
  nuts_seeds: 'Nuts and seeds',
  pantry: 'Pantry',
  other: 'Other',
};

export const GROCERY_STRINGS = {
  added: (itemCount: number) => `Added ${formatCount(itemCount, 'item')} to your grocery list`,
  deleted: 'Item deleted',
  cleared: (itemCount: number) => `Cleared ${formatCount(itemCount, 'item')}`,
  emptyOverline: 'Nothing to buy',
  allCheckedOverline: 'All done',
  remainingOverline: (remainingCount: number, itemCount: number) =>
    `${remainingCount} of ${itemCount} left`,
  remaining: (remainingCount: number) => `${remainingCount} left`,
  empty: 'Your list is empty — add from a recipe',
  browseRecipes: 'Browse recipes',
  shopForPlan: 'Shop for my plan',
  shopForPlanHint: 'Add what the next few days need',
  progressTitle: 'In your basket',
  allCheckedTitle: 'That’s everything!',
  progress: (checkedCount: number, itemCount: number) =>
    `${checkedCount} of ${formatCount(itemCount, 'item')}`,
  sources: (titles: string[], otherCount: number) =>
    otherCount > 0 ? `${titles.join(', ')} and ${otherCount} more` : titles.join(', '),
  addField: 'Add an item',
  add: 'Add',
  addButton: 'Add to list',
  name: 'Name',
  quantity: 'Quantity (optional)',
  quantityPlaceholder: 'Quantity',
  invalidName: `Enter a name of 1 to ${MAX_GROCERY_NAME_LENGTH} characters.`,
  invalidQuantity: (maxLength: number) => `Keep the quantity to ${maxLength} characters or fewer.`,
  addedToAisle: (name: string, aisle: Aisle) => `Added ${name} to ${AISLE_LABELS[aisle]}`,
  alreadyListed: (name: string) => `${name} is already on your list`,
  merged: (name: string, quantity: string) => `Merged with ${name}: now ${quantity}`,
  edit: (name: string) => `Edit ${name}`,
  editTitle: 'Edit item',
  save: 'Save item',
  delete: 'Delete item',
  neededFor: 'Needed for',
  options: 'List options',
  share: 'Share list',
  shareTitle: 'Grocery list',
  shareFailed: 'Your list could not be shared. Please try again.',
  clearChecked: 'Clear checked',
  clearCheckedHint: (checkedCount: number) =>
    checkedCount === 0
      ? 'Nothing is ticked yet'
      : `Remove ${formatCount(checkedCount, 'ticked item')}`,
  clearAll: 'Clear all',
  clearAllHint: 'Start again with an empty list',
  clearAllTitle: 'Clear your whole list?',
  clearAllMessage: (itemCount: number) =>
    `This removes ${formatCount(itemCount, 'item')}, ticked or not.`,
  clearAllConfirm: 'Clear list',
};
