import { BANANA_FACTS, createFakeFruitFacts } from '@dev/fakes/fakeFruitFacts';
import { screen } from '@testing-library/react-native';
import { getRecipeUrl, PORRIDGE_ID } from '@tests/support/recipeFixtures';
import { renderApp } from '@tests/support/renderApp';
import { advanceTime, pressButton, settleApp } from '@tests/support/userActions';

import { upsertCachedFacts } from '@/database/repositories/fruitFactsRepository';
import { eraseUserTables } from '@/database/userTables';
import type { Facts } from '@/domain/food/fruitFacts';
import type { FruitFacts } from '@/services/fruitFacts';

const UNAVAILABLE_TEXT = 'Nutrition facts unavailable';
const RESPONSE_DELAY_MS = 5000;

function renderRecipe(fruitFacts: FruitFacts, recipeId = PORRIDGE_ID) {
  return renderApp({
    scenario: 'day-1',
    initialUrl: getRecipeUrl(recipeId),
    services: { fruitFacts },
  });
}

function getDelayedBanana(): Promise<Facts> {
  return new Promise((resolve) => setTimeout(() => resolve(BANANA_FACTS), RESPONSE_DELAY_MS));
}

test('acceptance check 9: offline with no cache shows "Nutrition facts unavailable"', async () => {
  await renderRecipe(createFakeFruitFacts('unavailable'));
  await pressButton('Nutrition: banana');
  expect(screen.getByText(UNAVAILABLE_TEXT)).toBeOnTheScreen();
  await pressButton('Close');
  expect(screen.getByRole('heading', { name: 'Raspberry buckwheat porridge' })).toBeOnTheScreen();
});

test('only fruit has a Nutrition chip', async () => {
  await renderRecipe(createFakeFruitFacts('fixtures'));
  expect(screen.getAllByRole('button', { name: /^Nutrition/ })).toHaveLength(2);
});

test('shows the five values, the taxonomy and the source', async () => {
  await renderRecipe(createFakeFruitFacts('fixtures'));
  await pressButton('Nutrition: banana');
  expect(screen.getByLabelText('Calories: 96 kcal')).toBeOnTheScreen();
  expect(screen.getByLabelText('Fat: 0.2 g')).toBeOnTheScreen();
  expect(screen.getByLabelText('Sugar: 17.2 g')).toBeOnTheScreen();
  expect(screen.getByLabelText('Carbohydrates: 22 g')).toBeOnTheScreen();
  expect(screen.getByLabelText('Protein: 1 g')).toBeOnTheScreen();
  expect(screen.getByLabelText('Family: Musaceae')).toBeOnTheScreen();
  expect(screen.getByLabelText('Genus: Musa')).toBeOnTheScreen();
  expect(screen.getByText('Source: Fruityvice.')).toBeOnTheScreen();
});

test('shows zero as a value', async () => {
  const facts = { ...BANANA_FACTS, nutritions: { ...BANANA_FACTS.nutritions, protein: 0 } };
  await renderRecipe({ get: async () => facts });
  await pressButton('Nutrition: banana');
  expect(screen.getByLabelText('Protein: 0 g')).toBeOnTheScreen();
});

test('shows labelled USDA values for the wrong blueberry row', async () => {
  await renderRecipe(createFakeFruitFacts('fixtures'), 'swedish-blueberry-soup');
  await pressButton('Nutrition: blueberry');
  expect(screen.getByLabelText('Calories: 57 kcal')).toBeOnTheScreen();
  expect(screen.getByLabelText('Genus: Vaccinium')).toBeOnTheScreen();
  expect(screen.getByText(/^Figures from the USDA/)).toBeOnTheScreen();
});

test('shows the unavailable state for grapefruit, which the provider does not list', async () => {
  await renderRecipe(createFakeFruitFacts('fixtures'), 'grapefruit-rosemary-juice');
  await pressButton('Nutrition: grapefruit');
  expect(screen.getByText(UNAVAILABLE_TEXT)).toBeOnTheScreen();
});

test('shows the loading state until the 8 s timeout', async () => {
  await renderRecipe(createFakeFruitFacts('pending'));
  await pressButton('Nutrition: banana');
  await advanceTime(7000);
  expect(screen.getByText('Looking up the facts…')).toBeOnTheScreen();
  await advanceTime(1000);
  expect(screen.getByText(UNAVAILABLE_TEXT)).toBeOnTheScreen();
});

test('shows a stale entry with its date', async () => {
  const { database } = await renderRecipe(createFakeFruitFacts('unavailable'));
  const entry = { facts: BANANA_FACTS, fetchedAt: new Date('2027-01-15T20:00Z') };
  await database.runTransaction((transaction) => upsertCachedFacts(transaction, 'banana', entry));
  await pressButton('Nutrition: banana');
  expect(screen.getByText('Saved on 15 Jan 2027')).toBeOnTheScreen();
  expect(screen.getByLabelText('Calories: 96 kcal')).toBeOnTheScreen();
});

test('"Try again" repeats the request', async () => {
  await renderRecipe({
    get: jest.fn().mockResolvedValueOnce(null).mockResolvedValue(BANANA_FACTS),
  });
  await pressButton('Nutrition: banana');
  await pressButton('Try again');
  expect(screen.getByLabelText('Calories: 96 kcal')).toBeOnTheScreen();
});

test('reopening the sheet repeats a failed request', async () => {
  await renderRecipe({
    get: jest.fn().mockResolvedValueOnce(null).mockResolvedValue(BANANA_FACTS),
  });
  await pressButton('Nutrition: banana');
  await pressButton('Close');
  await pressButton('Nutrition: banana');
  expect(screen.getByLabelText('Calories: 96 kcal')).toBeOnTheScreen();
});

test('ignores a late response for another fruit', async () => {
  const { get } = createFakeFruitFacts('fixtures');
  await renderRecipe({ get: jest.fn(get).mockImplementationOnce(getDelayedBanana) });
  await pressButton('Nutrition: banana');
  await pressButton('Close');
  await pressButton('Nutrition: raspberry');
  await advanceTime(RESPONSE_DELAY_MS);
  expect(screen.getByLabelText('Genus: Rubus')).toBeOnTheScreen();
});

test('a response that arrives after an erase leaves no cache row', async () => {
  const { database } = await renderRecipe({ get: getDelayedBanana });
  await pressButton('Nutrition: banana');
  await pressButton('Close');
  await database.runTransaction(eraseUserTables);
  await advanceTime(RESPONSE_DELAY_MS);
  await settleApp();
  expect(await database.selectRows('SELECT * FROM fruit_facts_cache')).toEqual([]);
});
