import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp, type TestApp } from '@tests/support/renderApp';
import {
  advanceTime,
  enterText,
  pickDateTime,
  pressButton,
  pressControl,
  settleApp,
  swipeRow,
  swipeToDelete,
} from '@tests/support/userActions';

const SEARCH_FIELD = 'Search recipes or type your own';

async function typeMeal(text: string) {
  await pressButton('Log something else');
  await enterText(SEARCH_FIELD, text);
}

async function logMeal(text: string) {
  await typeMeal(text);
  await pressButton('Save meal');
}

function selectMeals({ database }: TestApp) {
  return database.selectRows('SELECT * FROM meal_entry ORDER BY free_text');
}

let app: TestApp;

beforeEach(async () => {
  app = await renderApp({ scenario: 'day-1', time: '2027-03-01T08:00' });
});

describe('logging', () => {
  test('logs the suggested breakfast with one tap', async () => {
    await pressControl('checkbox', /^Log breakfast as eaten/);

    expect(await selectMeals(app)).toMatchObject([{ slot: 'breakfast', time: '08:00', eaten: 1 }]);
  });

  test('logs a recipe that is found by search', async () => {
    await typeMeal('gazpacho garden');
    await pressControl('radio', /^Garden gazpacho/);

    await pressButton('Save meal');

    expect(await selectMeals(app)).toMatchObject([
      { recipe_id: 'garden-gazpacho', free_text: null },
    ]);
  });

  test('trims free text', async () => {
    await logMeal('  Two pears ');

    expect(await selectMeals(app)).toMatchObject([{ recipe_id: null, free_text: 'Two pears' }]);
  });

  test('counts an emoji as one character', async () => {
    await logMeal('🍐'.repeat(41));

    expect(await selectMeals(app)).toHaveLength(1);
  });

  test.each([
    ['three spaces', '   '],
    ['81 characters', 'a'.repeat(81)],
  ])('rejects %s with the valid range', async (_description, text) => {
    await logMeal(text);

    expect(screen.getByRole('alert')).toHaveTextContent(/1 (to|and) 80 characters/);
  });

  test('saves a dinner for later today as not eaten', async () => {
    await typeMeal('Salad');
    await pressControl('radio', 'Dinner');
    await pickDateTime(/Time$/, '19:00');
    await pressControl('checkbox', 'Eaten');

    await pressButton('Save meal');

    expect(await selectMeals(app)).toMatchObject([{ slot: 'dinner', time: '19:00', eaten: 0 }]);
  });

  test('allows two deliberate identical entries', async () => {
    await logMeal('Pear');
    await logMeal('Pear');

    expect(await selectMeals(app)).toHaveLength(2);
  });

  test('writes once on a double tap', async () => {
    await typeMeal('Pear');
    const saveButton = screen.getByRole('button', { name: 'Save meal' });

    fireEvent.press(saveButton);
    await advanceTime(50);
    fireEvent.press(saveButton);
    await settleApp();

    expect(await selectMeals(app)).toHaveLength(1);
  });

  test('keeps the sheet and its input when the write fails', async () => {
    app.driver.injectFailure((sql) => sql.includes('INSERT INTO meal_entry'));

    await logMeal('Pear');

    expect(screen.getByLabelText(SEARCH_FIELD)).toHaveDisplayValue('Pear');
    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
    expect(await selectMeals(app)).toEqual([]);
  });

  test('keeps typed text when a dismissal is cancelled', async () => {
    await typeMeal('Pear');
    await pressButton('Close');

    await pressButton('Keep editing');

    expect(screen.getByLabelText(SEARCH_FIELD)).toHaveDisplayValue('Pear');
  });
});

describe('a logged meal', () => {
  beforeEach(() => logMeal('Pear'));

  test('acceptance check 12: undo restores a meal that was swiped away', async () => {
    const expectedMeals = await selectMeals(app);
    await swipeToDelete('Pear');
    expect(screen.queryByText('Pear')).not.toBeOnTheScreen();

    await pressButton('Undo');

    expect(screen.getByText('Pear')).toBeOnTheScreen();
    expect(await selectMeals(app)).toEqual(expectedMeals);
  });

  test('is deleted from the database before the undo expires', async () => {
    await swipeToDelete('Pear');

    expect(await selectMeals(app)).toEqual([]);
  });

  test('is kept after a short swipe', async () => {
    await swipeRow('Pear', 40);

    expect(await selectMeals(app)).toHaveLength(1);
  });

  test('can no longer be restored after 8 seconds', async () => {
    await swipeToDelete('Pear');

    await advanceTime(8000);

    expect(screen.queryByRole('button', { name: 'Undo' })).not.toBeOnTheScreen();
  });

  test('is restored by the second undo after two deletes', async () => {
    await logMeal('Plum');
    await swipeToDelete('Pear');
    await swipeToDelete('Plum');

    await pressButton('Undo');
    await pressButton('Undo');

    expect(await selectMeals(app)).toMatchObject([{ free_text: 'Pear' }, { free_text: 'Plum' }]);
  });

  test('is deleted from its sheet', async () => {
    await pressButton(/^Pear/);

    await pressButton('Delete meal');

    expect(await selectMeals(app)).toEqual([]);
  });

  test('is deleted by the screen-reader action', async () => {
    fireEvent(screen.getByRole('button', { name: /^Pear/ }), 'accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    });
    await settleApp();

    expect(await selectMeals(app)).toEqual([]);
  });

  test('is edited in place', async () => {
    await pressButton(/^Pear/);
    await enterText(SEARCH_FIELD, 'Plum');

    await pressButton('Save meal');

    expect(await selectMeals(app)).toMatchObject([{ free_text: 'Plum' }]);
  });

  test('is marked as not eaten by its checkbox', async () => {
    await pressControl('checkbox', 'Eaten: Pear');

    expect(await selectMeals(app)).toMatchObject([{ eaten: 0 }]);
  });

  test('is reported as not counted in "Eaten so far"', () => {
    expect(screen.getByText('1 meal in your own words is not counted.')).toBeOnTheScreen();
  });
});
