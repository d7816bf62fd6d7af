import { CLEANSE_DAY_COUNT, getCleanseDayDate, type Cleanse } from '@/domain/cleanse';
import { createIntegerSequence } from '@/domain/numbers';

import type { ScenarioContext } from './scenarioContext';
import {
  DAILY_WEIGHT_LOSS_KG,
  STARTING_WEIGHT_KG,
  writeLoggedCleanse,
  writeWeight,
} from './writeCleanse';
import { writeLargeGroceryList } from './writeGroceries';

const CLEANSE_COUNT = 40;
const CLEANSE_INTERVAL_DAYS = 94;
const CURRENT_DAY_NUMBER = 9;

/** A slow decline with two waves of unrelated periods, so that no two cycles are alike. */
function getStartingWeightKg(cleansesAgo: number): number {
  const waveKg = 3 * Math.sin(cleansesAgo / 3.5) + 0.9 * Math.sin(cleansesAgo * 1.3);
  return STARTING_WEIGHT_KG + 0.4 * cleansesAgo + waveKg;
}

/** Writes the days between two cleanses, from one's final weight to the next one's first. */
async function writeWeightsAfterCleanse(
  context: ScenarioContext,
  cleanse: Cleanse,
  cleansesAgo: number,
): Promise<void> {
  const finalWeightKg = getStartingWeightKg(cleansesAgo) - DAILY_WEIGHT_LOSS_KG * CLEANSE_DAY_COUNT;
  const gapDayCount = CLEANSE_INTERVAL_DAYS - CLEANSE_DAY_COUNT;
  const dailyChangeKg = (getStartingWeightKg(cleansesAgo - 1) - finalWeightKg) / gapDayCount;
  for (const gapDayNumber of createIntegerSequence(1, gapDayCount)) {
    const date = getCleanseDayDate(cleanse.startDate, CLEANSE_DAY_COUNT + gapDayNumber);
    const noiseKg = 0.3 * Math.sin(gapDayNumber + cleansesAgo);
    await writeWeight(context, date, finalWeightKg + dailyChangeKg * gapDayNumber + noiseKg);
  }
}

/** Forty cleanses, the newest on day 9, with a weight for every day between them. */
export async function writeTenYears(context: ScenarioContext): Promise<void> {
  for (const cleansesAgo of createIntegerSequence(1, CLEANSE_COUNT - 1).reverse()) {
    const dayNumberToday = CURRENT_DAY_NUMBER + cleansesAgo * CLEANSE_INTERVAL_DAYS;
    const cleanse = await writeLoggedCleanse(
      context,
      dayNumberToday,
      CLEANSE_DAY_COUNT,
      getStartingWeightKg(cleansesAgo),
    );
    await writeWeightsAfterCleanse(context, cleanse, cleansesAgo);
  }
  await writeLoggedCleanse(context, CURRENT_DAY_NUMBER, CURRENT_DAY_NUMBER);
  await writeLargeGroceryList(context);
}
