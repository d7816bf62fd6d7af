import { screen } from '@testing-library/react-native';
import { getGroceryRowLabels, renderGroceryList } from '@tests/support/groceryActions';
import { renderApp } from '@tests/support/renderApp';
import { openTab, pressButton, pressControl } from '@tests/support/userActions';

const BANANA = { name: 'Banana', quantity: '3 + 2' };
const LEMON = { name: 'Lemon', quantity: null };
const CHIA = { name: 'Chia seeds', quantity: '50 g', aisle: 'nuts_seeds' } as const;

describe('the grocery list', () => {
  test('shows the empty state', async () => {
    await renderGroceryList();
    expect(screen.getByText('Your list is empty — add from a recipe')).toBeOnTheScreen();
  });

  test('sorts items by aisle', async () => {
    await renderGroceryList([CHIA, BANANA, LEMON]);
    expect(getGroceryRowLabels()).toEqual(['Banana, 5', 'Lemon', 'Chia seeds, 50 g']);
  });

  test('shows the titles of the source recipes', async () => {
    await renderGroceryList([{ sourceRecipeIds: ['kiwi-greens-smoothie', 'apple-pie-shake'] }]);
    expect(screen.getByText('Kiwi greens smoothie, Apple pie shake')).toBeOnTheScreen();
  });

  test('counts the source recipes after the third', async () => {
    const sourceRecipeIds = [
      'kiwi-greens-smoothie',
      'apple-pie-shake',
      'sesame-horchata',
      'kale-caesar-salad',
    ];
    await renderGroceryList([{ sourceRecipeIds }]);
    expect(screen.getByText(/horchata and 1 more$/)).toBeOnTheScreen();
  });

  test.each([
    ['empty', []],
    ['non-empty', [BANANA]],
  ])('opens the shopping screen from the %s list', async (_description, items) => {
    await renderGroceryList(items);
    await pressButton('Shop for my plan');
    expect(screen).toHavePathname('/shopping');
  });
});

describe('checking a grocery item', () => {
  test('updates the counters', async () => {
    await renderGroceryList([BANANA, LEMON, CHIA]);
    await pressControl('checkbox', /^Chia/);
    expect(screen.getByText('2 of 3 left')).toBeOnTheScreen();
    expect(screen.getByText('Done')).toBeOnTheScreen();
  });

  test('keeps the row order', async () => {
    await renderGroceryList([BANANA, LEMON]);
    await pressControl('checkbox', /^Banana/);
    expect(getGroceryRowLabels()).toEqual(['Banana, 5', 'Lemon']);
  });

  test('persists across a relaunch', async () => {
    const app = await renderGroceryList([BANANA, LEMON]);
    await pressControl('checkbox', /^Banana/);
    await app.relaunch();
    await openTab('Grocery');
    expect(getGroceryRowLabels({ checked: true })).toEqual(['Banana, 5']);
  });

  test('shows the completed state after the last item', async () => {
    await renderGroceryList([BANANA]);
    await pressControl('checkbox', /^Banana/);
    expect(screen.getByText('That’s everything!')).toBeOnTheScreen();
  });

  test('does not merge an item that is unchecked again', async () => {
    await renderGroceryList([{ quantity: '2', checked: true }, { quantity: '1' }]);
    await pressControl('checkbox', 'Banana, 2');
    expect(getGroceryRowLabels({ checked: false })).toEqual(['Banana, 2', 'Banana, 1']);
  });

  test('leaves the item unchecked when the write fails', async () => {
    const { driver } = await renderGroceryList([BANANA]);
    driver.injectFailure((sql) => sql.includes('UPDATE grocery_item'));
    await pressControl('checkbox', /^Banana/);
    expect(screen.getByRole('checkbox')).not.toBeChecked();
    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  });

  test('does not re-render another row of a 500-item list', async () => {
    await renderApp({ scenario: 'ten-years', initialUrl: '/grocery' });
    const previousProps = screen.getByText('Item 2').props;
    await pressControl('checkbox', /^Item 1,/);
    expect(screen.getByText('374 of 500 left')).toBeOnTheScreen();
    expect(screen.getByText('Item 2').props).toBe(previousProps);
  });

  test('does not read the list again', async () => {
    const { driver } = await renderGroceryList([BANANA]);
    const previousStatementCount = driver.statements.length;
    await pressControl('checkbox', /^Banana/);
    expect(driver.statements.slice(previousStatementCount).join()).not.toContain('SELECT');
  });
});

describe('sharing the grocery list', () => {
  test('passes plain text to the share sheet', async () => {
    const { services } = await renderGroceryList([BANANA, { ...CHIA, checked: true }]);
    await pressButton('Share list');
    expect(services.shareText).toHaveBeenCalledWith(
      'Grocery list\n\nProduce\n☐ Banana: 5\n\nNuts and seeds\n☑ Chia seeds: 50 g',
    );
  });

  test('shows a message when sharing fails', async () => {
    await renderGroceryList([BANANA], {
      shareText: () => Promise.reject(new Error('injected failure')),
    });
    await pressButton('Share list');
    expect(screen.getByText('Your list could not be shared. Please try again.')).toBeOnTheScreen();
  });
});
