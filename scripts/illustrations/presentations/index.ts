import { ENTREE_PRESENTATIONS } from './entrees';
import type { PresentationsById } from './presentation';
import { PUREE_PRESENTATIONS } from './purees';
import { SALAD_PRESENTATIONS } from './salads';
import { SNACK_PRESENTATIONS } from './snacks';

export const PRESENTATIONS: PresentationsById = {
  ...ENTREE_PRESENTATIONS,
  ...SNACK_PRESENTATIONS,
  ...SALAD_PRESENTATIONS,
  ...PUREE_PRESENTATIONS,
};
