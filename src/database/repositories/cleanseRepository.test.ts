import { createTestDatabase } from '@tests/support/testDatabase';
import { setTimeZone } from '@tests/support/timeZone';
import { parseISO } from 'date-fns/parseISO';

import { parseLocalDate } from '@/domain/localDate';

import type { Database } from '../database';
import {
  abandonOpenCleanse,
  insertCleanse,
  selectCleanses,
  synchronizeCleanseStatus,
  updateCleanseStartDate,
} from './cleanseRepository';

let database: Database;

function startCleanse(id: string, startDate: string, time: string) {
  return database.runTransaction((transaction) =>
    insertCleanse(transaction, { id, startDate: parseLocalDate(startDate) }, parseISO(time)),
  );
}

function synchronizeStatus(time: string) {
  return database.runTransaction((transaction) =>
    synchronizeCleanseStatus(transaction, parseISO(time)),
  );
}

function moveStartDate(startDate: string, time: string) {
  return database.runTransaction((transaction) =>
    updateCleanseStartDate(transaction, parseLocalDate(startDate), parseISO(time)),
  );
}

async function selectStatuses() {
  return (await selectCleanses(database)).map(({ status }) => status);
}

beforeEach(async () => {
  database = await createTestDatabase();
});

test('creates one cleanse from two concurrent starts', async () => {
  await Promise.allSettled([
    startCleanse('first', '2027-03-01', '2027-03-01'),
    startCleanse('second', '2027-03-01', '2027-03-01'),
  ]);

  expect(await selectStatuses()).toEqual(['active']);
});

test('rejects a cleanse that is already over while another is open', async () => {
  await startCleanse('open', '2027-03-01', '2027-03-01');

  await expect(startCleanse('past', '2026-01-01', '2027-03-01')).rejects.toThrow('UNIQUE');
});

test('rejects a start date 15 days ahead', async () => {
  await expect(startCleanse('late', '2027-03-16', '2027-03-01')).rejects.toThrow('tooFarAhead');
});

test('sets endedAt only on the first detection of completion', async () => {
  await startCleanse('first', '2027-03-01', '2027-03-01');
  await synchronizeStatus('2027-09-01T12:00Z');

  const cleanse = await synchronizeStatus('2027-09-02T12:00Z');

  expect(cleanse?.endedAt).toBe('2027-09-01T12:00:00.000Z');
});

test('returns a cleanse completed in Tokyo to active in Los Angeles', async () => {
  setTimeZone('Asia/Tokyo');
  await startCleanse('first', '2027-03-01', '2027-03-29T00:30+09:00');
  setTimeZone('America/Los_Angeles');

  const cleanse = await synchronizeStatus('2027-03-29T00:30+09:00');

  expect(cleanse).toMatchObject({ status: 'active', endedAt: null });
});

test('keeps an older cleanse completed when the clock moves back', async () => {
  await startCleanse('first', '2027-03-01', '2027-03-01');
  await startCleanse('second', '2027-04-01', '2027-04-01');

  await synchronizeStatus('2027-03-10');

  expect(await selectStatuses()).toEqual(['planned', 'completed']);
});

test('keeps an abandoned cleanse abandoned when the clock moves back', async () => {
  await startCleanse('first', '2027-03-01', '2027-03-01');
  await database.runTransaction((transaction) =>
    abandonOpenCleanse(transaction, parseISO('2027-03-06')),
  );

  await synchronizeStatus('2027-03-03');

  expect(await selectStatuses()).toEqual(['abandoned']);
});

test('activates a planned cleanse that is moved to the current date', async () => {
  await startCleanse('first', '2027-03-05', '2027-03-01');

  await moveStartDate('2027-03-01', '2027-03-01');

  expect(await selectStatuses()).toEqual(['active']);
});

test('rejects a new start date from day 1', async () => {
  await startCleanse('first', '2027-03-01', '2027-02-27');

  await expect(moveStartDate('2027-03-05', '2027-03-01')).rejects.toThrow('must be planned');
});
