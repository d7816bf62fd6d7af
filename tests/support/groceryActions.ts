import { screen } from '@testing-library/react-native';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { upsertGroceryItems } from '@/database/repositories/groceryRepository';
import type { GroceryItem } from '@/domain/grocery/grocery';
import type { Services } from '@/services/services';

import { createGroceryItem } from './groceryFixtures';
import { renderApp, type TestApp } from './renderApp';
import { enterText, pressButton } from './userActions';

/** Opens the Grocery tab on a list of `items`, oldest first. */
export function renderGroceryList(
  items: Partial<GroceryItem>[] = [],
  services?: Partial<Services>,
): Promise<TestApp> {
  const storedItems = items.map((item, index) =>
    createGroceryItem({ id: `stored-${index}`, sequenceNumber: index, ...item }),
  );
  return renderApp({
    scenario: 'not-started',
    initialUrl: '/grocery',
    services,
    prepare: (transaction) => upsertGroceryItems(transaction, storedItems),
  });
}

export async function addGroceryItem(name: string, quantity = ''): Promise<void> {
  await enterText('Add an item', name);
  await enterText('Quantity (optional)', quantity);
  await pressButton('Add to list');
}

type Element = ReturnType<typeof screen.getByRole>;

/** FlashList positions recycled cells absolutely, so tree order is not screen order. */
function getCellTop(element: Element | null): number {
  if (!element) throw new Error('element must be inside a list cell that has a top offset');
  const { top } = StyleSheet.flatten(element.props.style as StyleProp<ViewStyle>) ?? {};
  return typeof top === 'number' ? top : getCellTop(element.parent);
}

/** The accessible name of each row, top to bottom: its name, quantity and source recipes. */
export function getGroceryRowLabels(filter: { checked?: boolean } = {}): string[] {
  return screen
    .queryAllByRole('checkbox', filter)
    .sort((first, second) => getCellTop(first) - getCellTop(second))
    .map((row) => row.props.accessibilityLabel as string);
}
