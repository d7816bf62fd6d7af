import { act, screen } from '@testing-library/react-native';
import {
  addGroceryItem,
  getGroceryRowLabels,
  renderGroceryList,
} from '@tests/support/groceryActions';
import { pressButton, settleApp } from '@tests/support/userActions';
import { router } from 'expo-router';

import { ROUTES } from '@/constants/routes';

async function addRecipeToList(recipeId: string): Promise<void> {
  act(() => router.push(ROUTES.recipe(recipeId)));
  await settleApp();
  await pressButton(/^Add to grocery list/);
  await pressButton('Back');
}

describe('a recipe on the grocery list', () => {
  test('merges into a typed plural', async () => {
    await renderGroceryList();
    await addGroceryItem('Bananas', '3');
    await addRecipeToList('kiwi-greens-smoothie');
    expect(screen.getByRole('checkbox', { name: /^Banana/ })).toHaveAccessibleName(
      'Banana, 4, Kiwi greens smoothie',
    );
  });

  test('adds no water', async () => {
    await renderGroceryList();
    await addRecipeToList('kiwi-greens-smoothie');
    expect(screen.getByText('7 of 7 left')).toBeOnTheScreen();
    expect(screen.queryByText('Water')).toBeNull();
  });

  test('is removed on undo', async () => {
    await renderGroceryList([{ quantity: '3' }]);
    await addRecipeToList('kiwi-greens-smoothie');
    await pressButton('Undo');
    expect(getGroceryRowLabels()).toEqual(['Banana, 3']);
  });
});
