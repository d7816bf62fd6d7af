import { createContext, use } from 'react';

import type { RegionFormat } from '@/domain/regionFormat';

export const RegionFormatContext = createContext<RegionFormat | null>(null);

export function useRegionFormat(): RegionFormat {
  const format = use(RegionFormatContext);
  if (!format) throw new Error('useRegionFormat must be called inside AppProviders');
  return format;
}
