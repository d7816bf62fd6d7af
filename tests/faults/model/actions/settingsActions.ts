import { createBackupFile, restoreBackup } from '@/database/backup/backupFile';
import { updateReminder } from '@/database/repositories/reminderRepository';
import { updateSettings } from '@/database/repositories/settingsRepository';
import { eraseUserTables } from '@/database/userTables';
import { REMINDER_KINDS } from '@/domain/reminder';
import { THEME_PREFERENCES, UNIT_SYSTEMS, type Settings } from '@/domain/settings';
import { parseValidBackup } from '@tests/support/backupFixtures';

import { updateNewestStatus } from '../cleanseModel';
import { createEmptyModel, upsertElement } from '../model';
import type { ActionContext, ActionTable, Step } from '../step';

export const DEFAULT_SETTINGS: Settings = {
  unitSystem: 'metric',
  waterGoalGlasses: 8,
  onboarded: false,
  theme: 'system',
  lastBackupAt: null,
};

const DEFAULT_REMINDER_TIMES = { guideline: '08:00', water: '15:00', preparation: '20:00' };

function createSettingsStep({ model, random }: ActionContext): Step {
  // With no stored settings the app shows Welcome, where the only change is "Skip".
  const input = model.settings
    ? random.pickElement<Partial<Settings>>([
        { unitSystem: random.pickElement(UNIT_SYSTEMS) },
        { theme: random.pickElement(THEME_PREFERENCES) },
        { waterGoalGlasses: random.pickElement([0, 1, 20, 21]) },
      ])
    : { onboarded: true };
  const settings = { ...(model.settings ?? DEFAULT_SETTINGS), ...input };
  return {
    input,
    isValid: settings.waterGoalGlasses >= 1 && settings.waterGoalGlasses <= 20,
    write: (transaction) => updateSettings(transaction, input, DEFAULT_SETTINGS),
    changes: { settings },
  };
}

function createReminderStep({ model, random }: ActionContext): Step {
  const kind = random.pickElement(REMINDER_KINDS);
  const change = random.pickBoolean()
    ? { kind, isEnabled: random.pickBoolean() }
    : { kind, time: random.pickElement(['00:00', '07:45', '23:59']) };
  const reminder = {
    isEnabled: false,
    time: DEFAULT_REMINDER_TIMES[kind],
    ...model.reminders.find((other) => other.kind === kind),
    ...change,
  };
  return {
    input: change,
    write: (transaction) => updateReminder(transaction, change),
    changes: { reminders: upsertElement(model.reminders, reminder, 'kind') },
  };
}

function createEraseStep(): Step {
  return { write: eraseUserTables, changes: createEmptyModel(), clearsUndo: true };
}

function createExportStep({ model, now, backups }: ActionContext): Step | null {
  if (!model.settings) return null;
  const lastBackupAt = now.toISOString();
  const settings = { ...model.settings, lastBackupAt };
  return {
    async write(transaction) {
      const { text } = await createBackupFile(transaction, now);
      backups.push({ text, model: { ...model, settings } });
      await updateSettings(transaction, { lastBackupAt }, DEFAULT_SETTINGS);
    },
    changes: { settings },
  };
}

function createRestoreStep(context: ActionContext): Step | null {
  const { random, backups } = context;
  if (backups.length === 0) return null;
  const { text, model } = random.pickElement(backups);
  const isTruncated = random.pickBoolean(0.2);
  const fileText = isTruncated ? text.slice(0, random.pickInteger(0, text.length - 1)) : text;
  return {
    input: { exportedAt: model.settings?.lastBackupAt, isTruncated },
    isValid: !isTruncated,
    write: async (transaction, { now }) =>
      restoreBackup(transaction, await parseValidBackup(transaction, fileText), now),
    changes: { ...model, cleanses: updateNewestStatus(model.cleanses, context) },
    clearsUndo: true,
  };
}

export const SETTINGS_ACTIONS: ActionTable = {
  changeSettings: [createSettingsStep, 4],
  changeReminder: [createReminderStep, 2],
  eraseAllData: [createEraseStep, 1],
  exportBackup: [createExportStep, 3],
  restoreBackup: [createRestoreStep, 4],
};
