import type { Settings } from '@/domain/settings';

import { selectFirstRow, type SqlReader, type Transaction } from '../database';
import { insertRows } from '../insertRows';

/** Returns null until settings are first saved. */
export async function selectSettings(reader: SqlReader): Promise<Settings | null> {
  const row = await selectFirstRow<Omit<Settings, 'onboarded'> & { onboarded: number }>(
    reader,
    `SELECT unit_system AS unitSystem, water_goal_glasses AS waterGoalGlasses, onboarded, theme,
       last_backup_at AS lastBackupAt
     FROM settings`,
  );
  return row && { ...row, onboarded: row.onboarded === 1 };
}

/** Applies `changes` to the stored settings, or to `defaults` when none are stored. */
export async function updateSettings(
  transaction: Transaction,
  changes: Partial<Settings>,
  defaults: Settings,
): Promise<Settings> {
  const settings = { ...((await selectSettings(transaction)) ?? defaults), ...changes };
  const row = {
    id: 1,
    unit_system: settings.unitSystem,
    water_goal_glasses: settings.waterGoalGlasses,
    onboarded: Number(settings.onboarded),
    theme: settings.theme,
    last_backup_at: settings.lastBackupAt,
  };
  await insertRows(transaction, 'settings', [row], 'id');
  return settings;
}
