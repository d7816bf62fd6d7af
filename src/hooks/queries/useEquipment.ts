import { useQuery } from '@tanstack/react-query';

import { selectEquipmentItems } from '@/database/repositories/equipmentRepository';
import type { EquipmentItem } from '@/domain/equipment';

import { useDatabase } from '../useDatabase';
import { createQueryKey } from './queryKeys';

export function useEquipmentItems(): EquipmentItem[] | undefined {
  const database = useDatabase();
  return useQuery({
    queryKey: createQueryKey('content', 'equipment'),
    queryFn: () => selectEquipmentItems(database),
  }).data;
}
