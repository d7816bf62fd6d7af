import type { Region } from '@/domain/regionFormat';

import type { Clock } from './clock';
import type { DateTimePicker } from './dateTimePicker';
import type { FileTransfer } from './fileTransfer';
import type { FruitFacts } from './fruitFacts';
import type { Haptics } from './haptics';
import type { JsRuntime } from './jsRuntime';
import type { ReminderScheduler } from './reminderScheduler';
import type { SqliteDriver } from './sqliteDriver';

/** Everything outside the app. An entry point creates these and passes them to `App`. */
export interface Services {
  openSqliteDriver: () => Promise<SqliteDriver>;
  clock: Clock;
  jsRuntime: JsRuntime;
  region: Region;
  haptics: Haptics;
  dateTimePicker: DateTimePicker;
  fruitFacts: FruitFacts;
  fileTransfer: FileTransfer;
  reminderScheduler: ReminderScheduler;
  /** Opens the system share sheet with plain text. */
  shareText: (text: string) => Promise<void>;
  createId: () => string;
  logError: (error: unknown) => void;
}
