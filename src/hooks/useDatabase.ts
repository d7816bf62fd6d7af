import { createContext, use } from 'react';

import type { Database } from '@/database/database';

export const DatabaseContext = createContext<Database | null>(null);

export function useDatabase(): Database {
  const database = use(DatabaseContext);
  if (!database) throw new Error('useDatabase must be called inside LaunchGate');
  return database;
}
