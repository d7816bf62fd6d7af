import type { Region } from '@/domain/regionFormat';

import type { Clock } from './clock';
import type { DateTimePicker } from './dateTimePicker';
import type { Haptics } from './haptics';
import type { SqliteDriver } from './sqliteDriver';

/** Everything outside the app. An entry point creates these and passes them to `App`. */
export interface Services {
  openSqliteDriver: () => Promise<SqliteDriver>;
  clock: Clock;
  region: Region;
  haptics: Haptics;
  dateTimePicker: DateTimePicker;
  createId: () => string;
  logError: (error: unknown) => void;
}
