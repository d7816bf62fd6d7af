import { z } from 'zod/v3';

import { USER_TABLE_NAMES, type BackupRefusal, type FileRefusalCause } from '@/domain/backup';

import type { SqlReader } from '../database';
import type { TableRow } from '../insertRows';
import type { UserTables } from '../userTables';
import { BACKUP_FORMAT, BACKUP_VERSION, type Backup } from './backupFile';
import { parseJsonText, timestampSchema } from './columnSchemas';
import { validateTable, type KnownIds } from './tableValidation';

type ContentIds = Omit<KnownIds, 'cleanse'>;

type BackupParseResult =
  { isValid: true; backup: Backup } | { isValid: false; refusal: BackupRefusal };

const formatSchema = z.object({ format: z.literal(BACKUP_FORMAT) });
const newerVersionSchema = z.object({ version: z.number().int().safe().gt(BACKUP_VERSION) });
const envelopeSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.literal(BACKUP_VERSION),
  exportedAt: timestampSchema,
  contentVersion: z.string(),
  tables: z.record(z.enum(USER_TABLE_NAMES), z.unknown()),
});

/** Includes retired recipes, to which user rows may still refer. */
export async function selectContentIds(reader: SqlReader): Promise<ContentIds> {
  const recipes = await reader.selectRows<{ id: string }>('SELECT id FROM recipe');
  const ingredients = await reader.selectRows<{ id: string }>('SELECT id FROM ingredient');
  return {
    recipe: new Set(recipes.map(({ id }) => id)),
    ingredient: new Set(ingredients.map(({ id }) => id)),
  };
}

function refuseFile(cause: FileRefusalCause): BackupParseResult {
  return { isValid: false, refusal: { cause } };
}

/** Two open cleanses also match, since one of them is the older. */
function hasOlderOpenCleanse(cleanses: readonly TableRow[]): boolean {
  const newestSequenceNumber = cleanses.reduce(
    (maximum, cleanse) => Math.max(maximum, Number(cleanse.sequence_number)),
    0,
  );
  return cleanses.some(
    (cleanse) => cleanse.ended_at === null && cleanse.sequence_number !== newestSequenceNumber,
  );
}

/** Validates the whole file, in time linear in its size, without touching the database. */
export function parseBackup(fileText: string, contentIds: ContentIds): BackupParseResult {
  // trim() also removes a byte order mark, which JSON.parse rejects.
  const text = fileText.trim();
  if (text === '') return refuseFile('empty');
  if (!text.startsWith('{')) return refuseFile('unrelated');

  const json = parseJsonText(text);
  if (json === undefined) return refuseFile('damaged');
  if (!formatSchema.safeParse(json).success) return refuseFile('unrelated');
  if (newerVersionSchema.safeParse(json).success) return refuseFile('newerVersion');
  const { data: envelope } = envelopeSchema.safeParse(json);
  if (!envelope) return refuseFile('damaged');

  const tables = {} as UserTables;
  const knownIds: KnownIds = { ...contentIds, cleanse: new Set() };
  for (const tableName of USER_TABLE_NAMES) {
    const result = validateTable(tableName, envelope.tables[tableName], knownIds);
    if (!result.isValid) return result;
    tables[tableName] = result.rows;
    if (tableName === 'cleanse') knownIds.cleanse = new Set(result.rows.map(({ id }) => id));
  }
  if (hasOlderOpenCleanse(tables.cleanse)) return refuseFile('openCleanseNotNewest');
  return { isValid: true, backup: { ...envelope, tables } };
}
