import { drawCoatedSlices } from './coatedSlices';
import { drawCones } from './cones';
import { drawLasagne } from './lasagne';
import { drawMezze } from './mezze';
import { drawParcels } from './parcels';
import { drawPatties } from './patties';
import { drawTartlets } from './tartlets';

/** Compositions for recipes that the usual drawing of their form would misrepresent. */
export const VARIANTS = {
  coatedSlices: drawCoatedSlices,
  cones: drawCones,
  lasagne: drawLasagne,
  mezze: drawMezze,
  parcels: drawParcels,
  patties: drawPatties,
  tartlets: drawTartlets,
};

export type VariantName = keyof typeof VARIANTS;
