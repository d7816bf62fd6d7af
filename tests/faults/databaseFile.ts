import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createSeededDriver } from '@tests/support/testDatabase';

/** Call at the top level of a test file. The returned function writes a migrated, seeded file. */
export function setUpDatabaseFiles(): () => Promise<string> {
  const directory = mkdtempSync(join(tmpdir(), 'upbeet-'));
  let fileCount = 0;
  afterAll(() => rmSync(directory, { recursive: true }));

  return async () => {
    const databasePath = join(directory, `${(fileCount += 1)}.db`);
    const driver = await createSeededDriver();
    await driver.runStatement('VACUUM INTO ?', [databasePath]);
    return databasePath;
  };
}
