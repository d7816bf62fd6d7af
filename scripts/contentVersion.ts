import { createHash } from 'node:crypto';

import { createContentRows, type Content } from '@/database/contentRows';

/** Hashes the seeded rows, so that a change to a derived column also changes the version. */
export function computeContentVersion(content: Content): string {
  const serializedRows = JSON.stringify(createContentRows(content));
  return createHash('sha256').update(serializedRows).digest('hex').slice(0, 16);
}
