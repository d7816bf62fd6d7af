import type { Facts } from '@/domain/food/fruitFacts';

export interface FruitFacts {
  /** Resolves to null when the fruit is unknown, or the provider gives no valid response. */
  get: (key: string) => Promise<Facts | null>;
}
