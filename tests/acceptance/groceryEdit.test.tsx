import { fireEvent, screen } from '@testing-library/react-native';
import { getGroceryRowLabels, renderGroceryList } from '@tests/support/groceryActions';
import { enterText, pressButton, settleApp, swipeToDelete } from '@tests/support/userActions';

const BANANA = { name: 'Banana', quantity: '2' };
const LEMON = { name: 'Lemon', quantity: '1' };
const CHECKED_ITEMS = ['Apple', 'Fig', 'Kale', 'Lime', 'Pear'].map((name) => ({
  name,
  quantity: null,
  checked: true,
}));

describe('editing a grocery item', () => {
  test('saves a new quantity', async () => {
    await renderGroceryList([BANANA]);
    await pressButton('Edit Banana');
    await enterText('Quantity (optional)', '6');
    await pressButton('Save item');
    expect(getGroceryRowLabels()).toEqual(['Banana, 6']);
  });

  test('does not merge a renamed item', async () => {
    await renderGroceryList([BANANA, LEMON]);
    await pressButton('Edit Lemon');
    await enterText('Name', 'bananas');
    await pressButton('Save item');
    expect(getGroceryRowLabels()).toEqual(['Banana, 2', 'Banana, 1']);
  });

  test('rejects an empty name', async () => {
    await renderGroceryList([BANANA]);
    await pressButton('Edit Banana');
    await enterText('Name', '');
    await pressButton('Save item');
    expect(screen.getByRole('alert')).toHaveTextContent('Enter a name of 1 to 60 characters.');
  });

  test('keeps the input when the write fails', async () => {
    const { driver } = await renderGroceryList([BANANA]);
    await pressButton('Edit Banana');
    await enterText('Quantity (optional)', '6');
    driver.injectFailure((sql) => sql.includes('INTO grocery_item'));
    await pressButton('Save item');
    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Quantity (optional)')).toHaveDisplayValue('6');
  });

  test('opens a source recipe', async () => {
    await renderGroceryList([{ sourceRecipeIds: ['kiwi-greens-smoothie'] }]);
    await pressButton('Edit Banana');
    await pressButton('Kiwi greens smoothie');
    expect(screen).toHavePathname('/recipe/kiwi-greens-smoothie');
  });

  test('asks before a source recipe discards unsaved input', async () => {
    await renderGroceryList([{ sourceRecipeIds: ['kiwi-greens-smoothie'] }]);
    await pressButton('Edit Banana');
    await enterText('Quantity (optional)', '6');
    await pressButton('Kiwi greens smoothie');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('deleting a grocery item', () => {
  test('deletes from the edit sheet', async () => {
    await renderGroceryList([BANANA, LEMON]);
    await pressButton('Edit Banana');
    await pressButton('Delete item');
    expect(getGroceryRowLabels()).toEqual(['Lemon, 1']);
  });

  test('deletes through the screen-reader action', async () => {
    await renderGroceryList([BANANA, LEMON]);
    fireEvent(screen.getByRole('checkbox', { name: 'Banana, 2' }), 'accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    });
    await settleApp();
    expect(getGroceryRowLabels()).toEqual(['Lemon, 1']);
  });

  test('restores a swiped item at its index on undo', async () => {
    await renderGroceryList([BANANA, LEMON]);
    await swipeToDelete('Banana');
    expect(getGroceryRowLabels()).toEqual(['Lemon, 1']);
    await pressButton('Undo');
    expect(getGroceryRowLabels()).toEqual(['Banana, 2', 'Lemon, 1']);
  });
});

describe('clearing the grocery list', () => {
  test('removes only the checked items', async () => {
    await renderGroceryList([BANANA, ...CHECKED_ITEMS]);
    await pressButton('List options');
    await pressButton(/^Clear checked, /);
    expect(getGroceryRowLabels()).toEqual(['Banana, 2']);
  });

  test('restores five checked items on undo', async () => {
    await renderGroceryList(CHECKED_ITEMS);
    await pressButton('Clear checked');
    await pressButton('Undo');
    expect(getGroceryRowLabels({ checked: true })).toEqual([
      'Apple',
      'Fig',
      'Kale',
      'Lime',
      'Pear',
    ]);
  });

  test('removes every item once "Clear all" is confirmed', async () => {
    await renderGroceryList([BANANA, ...CHECKED_ITEMS]);
    await pressButton('List options');
    await pressButton(/^Clear all/);
    await pressButton('Clear list');
    expect(screen.getByText('Your list is empty — add from a recipe')).toBeOnTheScreen();
  });

  test('keeps every item when "Clear all" is cancelled', async () => {
    await renderGroceryList([BANANA, LEMON]);
    await pressButton('List options');
    await pressButton(/^Clear all/);
    await pressButton('Cancel');
    await pressButton('Close');
    expect(getGroceryRowLabels()).toEqual(['Banana, 2', 'Lemon, 1']);
  });
});
