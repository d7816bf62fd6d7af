export interface EquipmentItem {
  id: string;
  name: string;
  purpose: string;
  category: string;
  isEssential: boolean;
}
