import type { SqlReader } from '@/database/database';

/** The tables that grow with every day or cleanse. */
const LOG_TABLE_NAMES = [
  'check_in',
  'cleanse',
  'completed_preparation',
  'meal_entry',
  'planned_meal',
  'shopped_day',
  'water_log',
  'weight_entry',
  'workout_entry',
];

const LOG_TABLE_ACCESS_PATTERN = new RegExp(`^(SCAN|SEARCH) (${LOG_TABLE_NAMES.join('|')})\\b`);
const LOG_TABLE_PATTERN = new RegExp(`\\b(${LOG_TABLE_NAMES.join('|')})\\b`);

export interface UnindexedAccess {
  sql: string;
  planStep: string;
}

function isIndexedAccess(planStep: string, sql: string): boolean {
  // MAX() without an index is a SEARCH with no USING, and an AUTOMATIC index reads the whole table.
  if (planStep.startsWith('SEARCH')) return / USING (?!AUTOMATIC)/.test(planStep);
  // A scan in index order stops at the first row when there is no filter.
  return planStep.includes(' USING ') && /LIMIT 1$/.test(sql) && !sql.includes('WHERE');
}

/** The plan of a write includes the lookups that enforce its foreign keys. */
export async function findUnindexedAccesses(
  reader: SqlReader,
  statements: readonly string[],
): Promise<UnindexedAccess[]> {
  const logStatements = new Set(statements.filter((sql) => LOG_TABLE_PATTERN.test(sql)));
  if (logStatements.size === 0) throw new Error('statements must include one on a log table');
  const accesses: UnindexedAccess[] = [];
  for (const sql of logStatements) {
    // The app never runs ANALYZE, so a plan does not depend on the bound values.
    const parameters = Array.from(sql.matchAll(/\?/g), () => null);
    const plan = await reader.selectRows<{ detail: string }>(
      `EXPLAIN QUERY PLAN ${sql}`,
      parameters,
    );
    for (const { detail: planStep } of plan) {
      const isUnindexed =
        LOG_TABLE_ACCESS_PATTERN.test(planStep) && !isIndexedAccess(planStep, sql);
      if (isUnindexed) accesses.push({ sql, planStep });
    }
  }
  return accesses;
}
