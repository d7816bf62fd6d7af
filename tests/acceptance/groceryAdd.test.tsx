import { fireEvent, screen } from '@testing-library/react-native';
import {
  addGroceryItem,
  getGroceryRowLabels,
  renderGroceryList,
} from '@tests/support/groceryActions';
import { enterText, settleApp } from '@tests/support/userActions';

describe('adding a typed grocery item', () => {
  test('gives a known plural its canonical name and aisle', async () => {
    await renderGroceryList();
    await addGroceryItem('  BANANAS ', '3');
    expect(getGroceryRowLabels()).toEqual(['Banana, 3']);
    expect(screen.getByText('Added Banana to Produce')).toBeOnTheScreen();
  });

  test('puts an unknown name in Other', async () => {
    await renderGroceryList();
    await addGroceryItem('Baking paper');
    expect(screen.getByRole('heading', { name: 'Other' })).toBeOnTheScreen();
  });

  test('accepts typed water', async () => {
    await renderGroceryList();
    await addGroceryItem('water', '2 l');
    expect(getGroceryRowLabels()).toEqual(['Water, 2 l']);
  });

  test('shows the total and the terms of a merged quantity', async () => {
    await renderGroceryList([{ quantity: '3' }]);
    await addGroceryItem('banana', '2');
    expect(screen.getByText('5')).toBeOnTheScreen();
    expect(screen.getByText('3 + 2')).toBeOnTheScreen();
    expect(screen.getByText('Merged with Banana: now 5')).toBeOnTheScreen();
  });

  test('shows no total when the units cannot be added', async () => {
    await renderGroceryList([{ quantity: '1' }]);
    await addGroceryItem('banana', '300 g');
    expect(getGroceryRowLabels()).toEqual(['Banana, 1 + 300 g']);
  });

  test('merges into the oldest unchecked match', async () => {
    await renderGroceryList([{ quantity: '2' }, { quantity: '1' }]);
    await addGroceryItem('banana', '3');
    expect(getGroceryRowLabels()).toEqual(['Banana, 5', 'Banana, 1']);
  });

  test('adds a new item beside a checked match', async () => {
    await renderGroceryList([{ quantity: '2', checked: true }]);
    await addGroceryItem('banana', '3');
    expect(getGroceryRowLabels()).toEqual(['Banana, 2', 'Banana, 3']);
  });

  test('omits an empty quantity from a merge', async () => {
    await renderGroceryList([{ quantity: '2' }]);
    await addGroceryItem('banana');
    expect(getGroceryRowLabels()).toEqual(['Banana, 2']);
    expect(screen.getByText('Banana is already on your list')).toBeOnTheScreen();
  });

  test('empties both fields for the next item', async () => {
    await renderGroceryList();
    await addGroceryItem('Lemon', '4');
    expect(screen.getByLabelText('Add an item')).toHaveDisplayValue('');
    await enterText('Add an item', 'L');
    expect(screen.getByLabelText('Quantity (optional)')).toHaveDisplayValue('');
  });

  test('writes once for a double submit', async () => {
    await renderGroceryList();
    await enterText('Add an item', 'Lemon');
    await enterText('Quantity (optional)', '4');
    fireEvent(screen.getByLabelText('Add an item'), 'submitEditing');
    fireEvent(screen.getByLabelText('Add an item'), 'submitEditing');
    await settleApp();
    expect(getGroceryRowLabels()).toEqual(['Lemon, 4']);
  });

  test('accepts a name of 60 code points', async () => {
    await renderGroceryList();
    await addGroceryItem('🍋'.repeat(59) + 'x');
    expect(getGroceryRowLabels()).toEqual(['🍋'.repeat(59) + 'x']);
  });

  test.each([
    ['a blank name', '   ', '', 'Enter a name of 1 to 60 characters.'],
    ['a name of 61 characters', 'a'.repeat(61), '', 'Enter a name of 1 to 60 characters.'],
    [
      'a quantity of 41 characters',
      'Lemon',
      '1'.repeat(41),
      'Keep the quantity to 40 characters or fewer.',
    ],
  ])('rejects %s', async (_description, name, quantity, expectedError) => {
    await renderGroceryList();
    await addGroceryItem(name, quantity);
    expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
    expect(getGroceryRowLabels()).toEqual([]);
  });

  test('clears the error when the name changes', async () => {
    await renderGroceryList();
    await addGroceryItem('   ');
    await enterText('Add an item', 'Lemon');
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('keeps the input when the write fails', async () => {
    const { driver } = await renderGroceryList();
    driver.injectFailure((sql) => sql.includes('INTO grocery_item'));
    await addGroceryItem('Lemon', '4');
    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Add an item')).toHaveDisplayValue('Lemon');
    expect(screen.getByLabelText('Quantity (optional)')).toHaveDisplayValue('4');
  });
});
