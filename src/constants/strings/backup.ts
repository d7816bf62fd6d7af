import {
  MAX_BACKUP_MEGABYTES,
  type BackupRefusal,
  type FileRefusalCause,
  type RowRefusalCause,
  type UserTableName,
} from '@/domain/backup';

export const BACKUP_STRINGS = {
  exportBackup: 'Export backup',
  neverExported: 'No backup yet',
  lastExported: (dateTime: string) => `Last exported ${dateTime}`,
  dateTime: (date: string, time: string) => `${date} at ${time}`,
  exportFailed:
    'The file could not be exported. Check that your phone has some free space, then try again.',
  exportCsv: 'Export spreadsheet',
  exportCsvHint: 'A CSV file with one row for each day',
  nothingToExport: 'There are no days to export yet. Start a cleanse or log a weight first.',
  restore: {
    action: 'Restore backup',
    hint: 'Bring your data back from a file',
    checking: 'Checking the file…',
    title: 'Restore this backup?',
    exportedAt: (dateTime: string) => `Exported ${dateTime}`,
    storedColumn: { title: 'Phone', spokenCount: (count: string) => `${count} on this phone` },
    backupColumn: { title: 'Backup', spokenCount: (count: string) => `${count} in the backup` },
    alsoRestored: 'Your settings, meal plan, food preferences and reminders come back too.',
    replaces:
      'The backup replaces everything on this phone, including your settings, meal plan and reminders. This cannot be undone.',
    confirm: 'Restore',
    confirmReplace: 'Replace and restore',
    done: 'Backup restored',
    refusedTitle: 'Not restored',
    unchanged: 'Nothing on this phone has changed',
    chooseAnother: 'Choose another file',
  },
  erase: {
    action: 'Erase all data',
    title: 'Erase all data?',
    subtitle: 'This cannot be undone',
    message:
      'Every cleanse, log, list and setting will be deleted from this phone, and Upbeet will start afresh. The recipes and guides stay.',
    exportFirst: 'Export a backup first',
    confirm: 'Erase everything',
    cacheNotCleared:
      'Your data is erased, but copies of your exported files could not be deleted. Removing the app deletes them.',
  },
};

export const USER_TABLE_LABELS: Record<UserTableName, string> = {
  settings: 'Settings',
  cleanse: 'Cleanses',
  meal_entry: 'Meals',
  workout_entry: 'Workouts',
  water_log: 'Water days',
  weight_entry: 'Weights',
  check_in: 'Check-ins',
  favourite: 'Favourites',
  fruit_facts_cache: 'Saved fruit facts',
  grocery_item: 'Grocery items',
  planned_meal: 'Planned meals',
  food_preferences: 'Food preferences',
  shopped_day: 'Shopping days',
  completed_preparation: 'Prep tasks',
  reminder: 'Reminders',
};

const FILE_HINT = 'Look for a file whose name starts with “upbeet-backup”.';
const OTHER_COPY_HINT = 'Try another copy, or export it again from your other phone.';
const UPDATE_HINT = 'Update the app, then try again.';

const FILE_REFUSAL_MESSAGES: Record<FileRefusalCause, string> = {
  tooLarge: `This file is over ${MAX_BACKUP_MEGABYTES} MB, too large to be an Upbeet backup. ${FILE_HINT}`,
  unreadable: `This file could not be opened. If it is in cloud storage, download it first. ${FILE_HINT}`,
  empty: `This file is empty. ${OTHER_COPY_HINT}`,
  unrelated: `This file is not an Upbeet backup. ${FILE_HINT}`,
  damaged: `This file is cut short or damaged. ${OTHER_COPY_HINT}`,
  newerVersion: `This backup was made by a newer version of Upbeet. ${UPDATE_HINT}`,
  openCleanseNotNewest: `This backup has a cleanse that never ended before the next one began. ${OTHER_COPY_HINT}`,
};

const ROW_REFUSAL_MESSAGES: Record<RowRefusalCause, string> = {
  invalidValue: `has a missing or impossible value. ${OTHER_COPY_HINT}`,
  duplicate: `repeats an earlier entry. ${OTHER_COPY_HINT}`,
  unknownCleanse: `belongs to a cleanse that is not in the file. ${OTHER_COPY_HINT}`,
  unknownRecipe: `names a recipe that this version of Upbeet does not have. ${UPDATE_HINT}`,
  unknownIngredient: `names an ingredient that this version of Upbeet does not have. ${UPDATE_HINT}`,
};

export function formatBackupRefusal(refusal: BackupRefusal): string {
  if (!('tableName' in refusal)) return FILE_REFUSAL_MESSAGES[refusal.cause];
  const tableLabel = USER_TABLE_LABELS[refusal.tableName].toLowerCase();
  if (refusal.cause === 'missingTable') {
    return `This backup is missing its ${tableLabel}. ${OTHER_COPY_HINT}`;
  }
  return `Entry ${refusal.rowNumber} of this backup’s ${tableLabel} ${ROW_REFUSAL_MESSAGES[refusal.cause]}`;
}

export const CSV_STRINGS = {
  date: 'Date',
  cleanseDay: 'Cleanse day',
  waterGlasses: 'Water (glasses)',
  waterVolume: (unit: string) => `Water (${unit})`,
  workoutMinutes: 'Workout minutes',
  workouts: 'Workouts',
  weight: (unit: string) => `Weight (${unit})`,
  weightNote: 'Weight note',
  energy: 'Energy (1 to 5)',
  checkInNote: 'Check-in note',
  meal: (title: string, time: string, isEaten: boolean) =>
    `${title} (${time}${isEaten ? '' : ', not eaten'})`,
  workout: (type: string, minutes: number, note: string | null) =>
    `${type} ${minutes} min${note === null ? '' : ` (${note})`}`,
};
