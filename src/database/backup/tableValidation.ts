import type { BackupRefusal, RowRefusalCause, UserTableName } from '@/domain/backup';

import type { TableRow } from '../insertRows';
import { TABLE_RULES, type ReferencedTableName, type TableRules } from './tableRules';

export type KnownIds = Record<ReferencedTableName, ReadonlySet<unknown>>;

type TableResult = { isValid: true; rows: TableRow[] } | { isValid: false; refusal: BackupRefusal };

const UNKNOWN_ID_CAUSES: Record<ReferencedTableName, RowRefusalCause> = {
  cleanse: 'unknownCleanse',
  recipe: 'unknownRecipe',
  ingredient: 'unknownIngredient',
};

function getReferencedIds(row: TableRow, column: string): unknown[] {
  const value = row[column];
  if (typeof value !== 'string') return [];
  if (!column.endsWith('_json')) return [value];
  const collection = JSON.parse(value) as object;
  return Array.isArray(collection) ? collection : Object.keys(collection);
}

function findUnknownReference(
  row: TableRow,
  { references = {} }: TableRules,
  knownIds: KnownIds,
): ReferencedTableName | undefined {
  const reference = Object.entries(references).find(([column, tableName]) =>
    getReferencedIds(row, column).some((id) => !knownIds[tableName].has(id)),
  );
  return reference?.[1];
}

/** Returns one string per unique key, equal for two rows exactly when they collide on that key. */
function serializeUniqueKeys(row: TableRow, { uniqueKeys }: TableRules): string[] {
  return uniqueKeys.map((columns, keyIndex) =>
    JSON.stringify([keyIndex, ...columns.map((column) => row[column])]),
  );
}

/** Stops at the first bad row: parsing the array as a whole would collect an issue for each. */
export function validateTable(
  tableName: UserTableName,
  values: unknown,
  knownIds: KnownIds,
): TableResult {
  const rules = TABLE_RULES[tableName];
  if (!Array.isArray(values) || (rules.isRowRequired && values.length === 0)) {
    return { isValid: false, refusal: { cause: 'missingTable', tableName } };
  }

  const rows: TableRow[] = [];
  const seenKeys = new Set<string>();
  const refuseRow = (cause: RowRefusalCause): TableResult => ({
    isValid: false,
    refusal: { cause, tableName, rowNumber: rows.length + 1 },
  });

  for (const value of values) {
    const { data: row } = rules.rowSchema.safeParse(value);
    if (!row || rules.isRowConsistent?.(row) === false) return refuseRow('invalidValue');

    const keys = serializeUniqueKeys(row, rules);
    if (keys.some((key) => seenKeys.has(key))) return refuseRow('duplicate');
    for (const key of keys) seenKeys.add(key);

    const referencedTableName = findUnknownReference(row, rules, knownIds);
    if (referencedTableName) return refuseRow(UNKNOWN_ID_CAUSES[referencedTableName]);
    rows.push(row);
  }
  return { isValid: true, rows };
}
