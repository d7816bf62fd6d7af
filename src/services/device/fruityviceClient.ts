import { FRUIT_FACTS_TIMEOUT_MS, parseFacts, type Facts } from '@/domain/food/fruitFacts';

import type { FruitFacts } from '../fruitFacts';

const FRUITYVICE_BASE_URL = 'https://www.fruityvice.com';
const HTTP_OK = 200;

export function createFruityviceClient(
  baseUrl = FRUITYVICE_BASE_URL,
  timeoutMs = FRUIT_FACTS_TIMEOUT_MS,
): FruitFacts {
  async function requestFacts(key: string): Promise<Facts | null> {
    const url = `${baseUrl}/api/fruit/${encodeURIComponent(key.toLowerCase())}`;
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    try {
      const response = await fetch(url, { signal: controller.signal });
      // Reading an error body too keeps it within the timeout and releases the connection.
      const body = await response.text();
      return response.status === HTTP_OK ? parseFacts(JSON.parse(body)) : null;
    } catch {
      // No connection, the timeout and a captive portal's HTML are normal states of a phone.
      return null;
    } finally {
      clearTimeout(timer);
    }
  }

  return { get: requestFacts };
}
