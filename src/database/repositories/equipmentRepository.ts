import type { EquipmentItem } from '@/domain/equipment';

import type { SqlReader } from '../database';

interface EquipmentItemRow extends Omit<EquipmentItem, 'isEssential'> {
  isEssential: number;
}

export async function selectEquipmentItems(reader: SqlReader): Promise<EquipmentItem[]> {
  const rows = await reader.selectRows<EquipmentItemRow>(
    `SELECT id, name, purpose, category, is_essential AS isEssential
     FROM equipment_item ORDER BY position`,
  );
  return rows.map((row) => ({ ...row, isEssential: row.isEssential === 1 }));
}
