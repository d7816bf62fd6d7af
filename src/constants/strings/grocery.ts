import type { Aisle } from '@/domain/ingredient';

import { formatCount } from './common';

export const AISLE_LABELS: Record<Aisle, string> = {
  produce: 'Produce',
  nuts_seeds: 'Nuts and seeds',
  pantry: 'Pantry',
  other: 'Other',
};

export const GROCERY_STRINGS = {
  added: (itemCount: number) => `Added ${formatCount(itemCount, 'item')} to your grocery list`,
  deleted: 'Item deleted',
  cleared: (itemCount: number) => `Cleared ${formatCount(itemCount, 'item')}`,
};
