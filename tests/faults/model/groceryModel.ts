import type { GroceryAddition, GroceryItem } from '@/domain/grocery/grocery';

/** What one addition contributed to an item. */
interface GroceryTerm extends Pick<GroceryAddition, 'quantity' | 'sourceRecipeIds'> {
  stepIndex: number;
}

type GroceryFields = Omit<GroceryItem, 'sequenceNumber'>;

export interface ModelGroceryItem extends Omit<GroceryFields, 'quantity' | 'sourceRecipeIds'> {
  /** Of the step that created the item. */
  stepIndex: number;
  /** Index among the items of that step. */
  additionIndex: number;
  terms: GroceryTerm[];
}

interface AdditionContext {
  stepIndex: number;
  now: Date;
  createId: () => string;
}

export function getGroceryFields(item: ModelGroceryItem): GroceryFields {
  const { id, name, aisle, checked, createdAt, terms } = item;
  const quantity = terms.flatMap((term) => term.quantity ?? []).join(' + ') || null;
  const sourceRecipeIds = [...new Set(terms.flatMap((term) => term.sourceRecipeIds))];
  return { id, name, aisle, checked, createdAt, quantity, sourceRecipeIds };
}

export function sortOldestFirst(items: readonly ModelGroceryItem[]): ModelGroceryItem[] {
  return [...items].sort(
    (first, second) =>
      first.stepIndex - second.stepIndex || first.additionIndex - second.additionIndex,
  );
}

export function addToGroceryItems(
  items: readonly ModelGroceryItem[],
  additions: readonly GroceryAddition[],
  { stepIndex, now, createId }: AdditionContext,
): ModelGroceryItem[] {
  const result = [...items];
  for (const [additionIndex, { name, aisle, quantity, sourceRecipeIds }] of additions.entries()) {
    const term = { stepIndex, quantity, sourceRecipeIds };
    const match = result.find(
      (item) => !item.checked && item.name.toLowerCase() === name.toLowerCase(),
    );
    if (match) {
      result[result.indexOf(match)] = { ...match, terms: [...match.terms, term] };
    } else {
      const identity = { id: createId(), stepIndex, additionIndex, createdAt: now.toISOString() };
      result.push({ ...identity, name, aisle, checked: false, terms: [term] });
    }
  }
  return result;
}

/** Undoes the additions of `stepIndex`. An edit has replaced an item's terms, so it stays. */
export function removeStepTerms(
  items: readonly ModelGroceryItem[],
  stepIndex: number,
): ModelGroceryItem[] {
  return items.flatMap((item) => {
    const terms = item.terms.filter((term) => term.stepIndex !== stepIndex);
    if (item.checked || terms.length === item.terms.length) return item;
    const isEmpty = terms.every((term) => !term.quantity && term.sourceRecipeIds.length === 0);
    return item.stepIndex === stepIndex && isEmpty ? [] : { ...item, terms };
  });
}
