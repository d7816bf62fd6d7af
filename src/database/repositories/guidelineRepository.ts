import { CLEANSE_DAY_COUNT } from '@/domain/cleanse';
import type { GuidelineHeading, GuidelineText } from '@/domain/guideline';

import { selectFirstRow, type SqlReader } from '../database';

/** Sorted by day number. */
export function selectGuidelineHeadings(reader: SqlReader): Promise<GuidelineHeading[]> {
  return reader.selectRows(
    'SELECT day_number AS dayNumber, title, summary FROM day_guideline ORDER BY day_number',
  );
}

export async function selectGuideline(
  reader: SqlReader,
  dayNumber: number,
): Promise<GuidelineText> {
  const guideline = await selectFirstRow<GuidelineText>(
    reader,
    'SELECT day_number AS dayNumber, title, summary, body FROM day_guideline WHERE day_number = ?',
    [dayNumber],
  );
  if (!guideline) {
    throw new Error(`dayNumber must be in 1..${CLEANSE_DAY_COUNT}, received ${dayNumber}`);
  }
  return guideline;
}
