import { CLEANSE_DAY_COUNT, getCleanseDayDate } from '@/domain/cleanse';
import { createIntegerSequence } from '@/domain/numbers';

import type { ScenarioContext } from './scenarioContext';
import { writeLoggedCleanse, writeWeight } from './writeCleanse';
import { writeLargeGroceryList } from './writeGroceries';

const CLEANSE_COUNT = 40;
const CLEANSE_INTERVAL_DAYS = 94;
const CURRENT_DAY_NUMBER = 9;

/** Forty cleanses, the newest on day 9, with a weight for every day between them. */
export async function writeTenYears(context: ScenarioContext): Promise<void> {
  for (const cleansesAgo of createIntegerSequence(1, CLEANSE_COUNT - 1).reverse()) {
    const dayNumberToday = CURRENT_DAY_NUMBER + cleansesAgo * CLEANSE_INTERVAL_DAYS;
    const { startDate } = await writeLoggedCleanse(context, dayNumberToday, CLEANSE_DAY_COUNT);
    for (const dayNumber of createIntegerSequence(CLEANSE_DAY_COUNT + 1, CLEANSE_INTERVAL_DAYS)) {
      const weightKg = 66.8 + 0.04 * dayNumber + 0.4 * Math.sin(dayNumber + cleansesAgo);
      await writeWeight(context, getCleanseDayDate(startDate, dayNumber), weightKg);
    }
  }
  await writeLoggedCleanse(context, CURRENT_DAY_NUMBER, CURRENT_DAY_NUMBER);
  await writeLargeGroceryList(context);
}
