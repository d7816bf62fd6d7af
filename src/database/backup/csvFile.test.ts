import {
  editSampleRow,
  restoreBackupText,
  SAMPLE_BACKUP_TEXT,
} from '@tests/support/backupFixtures';
import { createTestDatabase } from '@tests/support/testDatabase';
import { parse } from 'papaparse';

import { parseLocalDate } from '@/domain/localDate';

import { createCsvFile, type CsvOptions } from './csvFile';

const OPTIONS: CsvOptions = {
  currentDate: parseLocalDate('2027-03-05'),
  unitSystem: 'metric',
  localeTag: 'en-GB',
};

async function exportCsv(backupText: string, options: Partial<CsvOptions> = {}) {
  const database = await createTestDatabase();
  await restoreBackupText(database, backupText, new Date('2027-03-05T12:00'));
  const file = await database.runTransaction((transaction) =>
    createCsvFile(transaction, { ...OPTIONS, ...options }),
  );
  return file?.text ?? '';
}

function getDayRow(csv: string, date: string) {
  return parse<Record<string, string>>(csv, { header: true }).data.find((row) => row.Date === date);
}

test('writes a byte order mark, a header and one row per cleanse day', async () => {
  const csv = await exportCsv(editSampleRow('meal_entry', { recipe_id: null, free_text: 'Kiwi' }));

  expect(csv.split('\r\n')).toEqual([
    '\uFEFFDate,Cleanse day,Breakfast,Lunch,Dinner,Snack,Water (glasses),Water (ml),Workout minutes,Workouts,Weight (kg),Weight note,Energy (1 to 5),Check-in note',
    '2027-01-04,1,,,,,,,,,,,,',
    '2027-01-05,2,,,,,,,,,,,,',
    '2027-03-04,1,Kiwi (08:00),,"Jalapeño salad 🥑 (19:00, not eaten)",,6,1500,30,Walk 30 min (By the river),70.0,Before breakfast,4,Slept well',
    '2027-03-05,2,,,,,,,,,,,,',
  ]);
});

test('lists the meals of one slot in one cell, by time', async () => {
  const csv = await exportCsv(editSampleRow('meal_entry', { slot: 'dinner', time: '20:00' }));

  expect(getDayRow(csv, '2027-03-04')?.Dinner).toMatch(
    /^Jalapeño salad 🥑 \(19:00, not eaten\) \| Kiwi.* \(20:00\)$/,
  );
});

test('uses pounds and fluid ounces in standard units', async () => {
  const csv = await exportCsv(SAMPLE_BACKUP_TEXT, { unitSystem: 'standard' });

  expect(getDayRow(csv, '2027-03-04')).toMatchObject({
    'Weight (lb)': '154.3',
    'Water (fl oz)': '48',
  });
});

test('includes a weight that is outside every cleanse', async () => {
  const csv = await exportCsv(editSampleRow('weight_entry', { date: '2027-02-14' }));

  expect(getDayRow(csv, '2027-02-14')).toMatchObject({ 'Cleanse day': '', 'Weight (kg)': '70.0' });
});

test('numbers a date in two cleanses by the newer one', async () => {
  const csv = await exportCsv(
    editSampleRow('cleanse', { start_date: '2027-03-01', abandoned_date: '2027-03-04' }),
  );

  expect(getDayRow(csv, '2027-03-04')?.['Cleanse day']).toBe('1');
});

test('uses semicolons in a region with a decimal comma', async () => {
  const csv = await exportCsv(SAMPLE_BACKUP_TEXT, { localeTag: 'en-DE' });

  expect(csv).toContain(';70,0;Before breakfast;');
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', '=1+1\nsecond line'])(
  'prefixes the formula %j with an apostrophe',
  async (note) => {
    const csv = await exportCsv(editSampleRow('check_in', { note }));

    expect(getDayRow(csv, '2027-03-04')?.['Check-in note']).toBe(`'${note}`);
  },
);

test('keeps quotes, commas and line breaks within one cell', async () => {
  const csv = await exportCsv(editSampleRow('check_in', { note: 'Tired, "foggy"\nbut fine' }));

  expect(getDayRow(csv, '2027-03-04')?.['Check-in note']).toBe('Tired, "foggy"\nbut fine');
});

test('returns null when there is no day to export', async () => {
  const database = await createTestDatabase();

  const file = await database.runTransaction((transaction) => createCsvFile(transaction, OPTIONS));

  expect(file).toBeNull();
});
