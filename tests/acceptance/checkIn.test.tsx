import { screen } from '@testing-library/react-native';
import { renderApp, type TestApp } from '@tests/support/renderApp';
import { enterText, pressButton, pressControl } from '@tests/support/userActions';

let app: TestApp;

function selectStoredCheckIns() {
  return app.database.selectRows('SELECT date, energy_level, note FROM check_in');
}

async function saveNote(note: string): Promise<void> {
  await pressButton('Add a note');
  await enterText('Note (optional)', note);
  await pressButton('Save check-in');
}

beforeEach(async () => {
  app = await renderApp({ scenario: 'day-1' });
  await pressControl('radio', 'Good');
});

test('one tap saves the energy level', async () => {
  expect(await selectStoredCheckIns()).toEqual([
    { date: '2027-03-09', energy_level: 4, note: null },
  ]);
});

test('changing the level keeps the note', async () => {
  await saveNote('  Slept well ');
  await pressControl('radio', 'Great');
  expect(await selectStoredCheckIns()).toEqual([
    { date: '2027-03-09', energy_level: 5, note: 'Slept well' },
  ]);
});

test('a note of 500 emoji is saved', async () => {
  await saveNote('🥕'.repeat(500));
  expect(screen.getByText('🥕'.repeat(500))).toBeOnTheScreen();
});

test('a note of 501 characters is rejected', async () => {
  await saveNote('a'.repeat(501));
  expect(screen.getByText('Keep the note to 500 characters or fewer.')).toBeOnTheScreen();
  expect(await selectStoredCheckIns()).toMatchObject([{ note: null }]);
});

test('a blank note removes the stored note', async () => {
  await saveNote('Slept well');
  await pressButton('Edit note');
  await enterText('Note (optional)', '   ');
  await pressButton('Save check-in');
  expect(await selectStoredCheckIns()).toMatchObject([{ note: null }]);
});

test('a failed save keeps the sheet and its note', async () => {
  app.driver.injectFailure((sql) => sql.startsWith('INSERT INTO check_in'));
  await saveNote('Slept well');
  expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('Slept well');
});

test('Remove deletes the check-in', async () => {
  await pressButton('Remove check-in');
  expect(await selectStoredCheckIns()).toEqual([]);
});

test('undo restores a removed check-in with its note', async () => {
  await saveNote('Slept well');
  await pressButton('Remove check-in');
  await pressButton('Undo');
  expect(screen.getByText('Slept well')).toBeOnTheScreen();
});

test('the second lowest level has no care link', async () => {
  await pressControl('radio', 'Low');
  expect(screen.queryByText('When to stop and seek care')).not.toBeOnTheScreen();
});

test('the lowest level links to the article on seeking care', async () => {
  await pressControl('radio', 'Very low');
  await pressButton('When to stop and seek care');
  expect(screen.getByRole('heading', { name: 'When to stop and seek care' })).toBeOnTheScreen();
});
