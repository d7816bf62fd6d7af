import { BANANA_FACTS, createFakeFruitFacts } from '@dev/fakes/fakeFruitFacts';
import { createFakeClock } from '@tests/support/fakeClock';
import { createSeededDriver, openTestDatabase } from '@tests/support/testDatabase';

import { selectCachedFacts, upsertCachedFacts } from '@/database/repositories/fruitFactsRepository';
import type { FruitFacts } from '@/services/fruitFacts';

import { loadFruitFacts } from './loadFruitFacts';

const NOW = new Date('2027-03-09T12:00Z');
const CACHED_FACTS = { ...BANANA_FACTS, name: 'Cached banana' };
const FRESH_ENTRY = { facts: CACHED_FACTS, fetchedAt: new Date('2027-02-08T12:00Z') };
const STALE_ENTRY = { facts: CACHED_FACTS, fetchedAt: new Date('2027-02-07T12:00Z') };
const RESPONSE_ENTRY = { facts: BANANA_FACTS, fetchedAt: NOW };

async function createContext(provider: FruitFacts, cacheEntry?: typeof FRESH_ENTRY) {
  const driver = await createSeededDriver();
  const database = await openTestDatabase(driver);
  if (cacheEntry) {
    await database.runTransaction((transaction) =>
      upsertCachedFacts(transaction, 'banana', cacheEntry),
    );
  }
  const get = jest.fn(provider.get);
  const logError = jest.fn();
  const services = { fruitFacts: { get }, clock: createFakeClock(NOW.toISOString()), logError };
  return {
    driver,
    get,
    logError,
    loadBanana: (signal = new AbortController().signal) =>
      loadFruitFacts(database, services, 'banana', signal),
    selectEntry: () => selectCachedFacts(database, 'banana'),
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('caches a response', async () => {
  const { loadBanana, selectEntry } = await createContext(createFakeFruitFacts('fixtures'));
  await loadBanana();
  expect(await selectEntry()).toEqual(RESPONSE_ENTRY);
});

test('serves a 29-day-old entry without a request', async () => {
  const { loadBanana, get } = await createContext(createFakeFruitFacts('fixtures'), FRESH_ENTRY);
  expect(await loadBanana()).toEqual({ ...FRESH_ENTRY, isStale: false });
  expect(get).not.toHaveBeenCalled();
});

test('replaces a 30-day-old entry', async () => {
  const { loadBanana, selectEntry } = await createContext(
    createFakeFruitFacts('fixtures'),
    STALE_ENTRY,
  );
  expect(await loadBanana()).toEqual({ ...RESPONSE_ENTRY, isStale: false });
  expect(await selectEntry()).toEqual(RESPONSE_ENTRY);
});

test('makes one request when fetchedAt is in the future', async () => {
  const futureEntry = { facts: CACHED_FACTS, fetchedAt: new Date('2027-03-10T12:00Z') };
  const { loadBanana, get } = await createContext(createFakeFruitFacts('fixtures'), futureEntry);
  await loadBanana();
  await loadBanana();
  expect(get).toHaveBeenCalledTimes(1);
});

test('does not cache a failure', async () => {
  const { loadBanana, driver } = await createContext(createFakeFruitFacts('unavailable'));
  expect(await loadBanana()).toBeNull();
  expect(await driver.selectRows('SELECT * FROM fruit_facts_cache')).toEqual([]);
});

test('returns the stale entry and leaves it unchanged after a failure', async () => {
  const { loadBanana, selectEntry } = await createContext(
    createFakeFruitFacts('unavailable'),
    STALE_ENTRY,
  );
  expect(await loadBanana()).toEqual({ ...STALE_ENTRY, isStale: true });
  expect(await selectEntry()).toEqual(STALE_ENTRY);
});

test('returns the stale entry when the provider rejects', async () => {
  const provider = { get: () => Promise.reject(new Error('provider failure')) };
  const { loadBanana } = await createContext(provider, STALE_ENTRY);
  expect(await loadBanana()).toEqual({ ...STALE_ENTRY, isStale: true });
});

test('returns the stale entry at 8 s, and not before, when the provider never responds', async () => {
  const { loadBanana } = await createContext(createFakeFruitFacts('pending'), STALE_ENTRY);
  const onResult = jest.fn();
  void loadBanana().then(onResult);
  await jest.advanceTimersByTimeAsync(7999);
  expect(onResult).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onResult).toHaveBeenCalledWith({ ...STALE_ENTRY, isStale: true });
});

test('returns the response and logs the error when the cache write fails', async () => {
  const { loadBanana, driver, logError } = await createContext(createFakeFruitFacts('fixtures'));
  driver.injectFailure((sql) => sql.includes('INTO fruit_facts_cache'));
  expect(await loadBanana()).toEqual({ ...RESPONSE_ENTRY, isStale: false });
  expect(logError).toHaveBeenCalledTimes(1);
});

test('does not cache a response after signal has aborted', async () => {
  const { loadBanana, selectEntry } = await createContext(createFakeFruitFacts('fixtures'));
  await loadBanana(AbortSignal.abort());
  expect(await selectEntry()).toBeNull();
});

test('replaces a cached payload that has an invalid shape', async () => {
  const { loadBanana, driver, selectEntry } = await createContext(
    createFakeFruitFacts('fixtures'),
    FRESH_ENTRY,
  );
  await driver.runStatement(`UPDATE fruit_facts_cache SET payload = '[]'`);
  await loadBanana();
  expect(await selectEntry()).toEqual(RESPONSE_ENTRY);
});
