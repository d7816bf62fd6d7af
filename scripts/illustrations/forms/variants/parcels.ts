import { arrangeGarnish, arrangeTopping } from '../../arrangements/garnish';
import { createCircularArea, getRadialPlacements } from '../../arrangements/patterns';
import { getContainerFood, type Dish } from '../../dish';
import { darkenColor, lightenColor } from '../../graphics/color';
import { ORIGIN } from '../../graphics/geometry';
import { createPiece, drawPieces } from '../../graphics/pieces';
import { filterByRole } from '../../ingredients/food';
import { createDollop } from '../../scene/puree';
import { drawPlate } from '../../scene/vessels';
import { createWrapBody } from '../../shapes/containers';

const PARCEL_LENGTH = 128;

/** Closed leaf parcels in a ring, around a spoonful of their filling. */
export function drawParcels(dish: Dish): string {
  const { random, glaze, toppings, pureeColor } = dish;
  const { skin } = getContainerFood(dish);
  const parcel = createWrapBody(darkenColor(skin, 0.1), lightenColor(skin, 0.5), 80, PARCEL_LENGTH);
  const garnishArea = createCircularArea(70);
  return (
    drawPlate(random, glaze) +
    drawPieces(
      getRadialPlacements(10, 238).map((placement) => createPiece(parcel, placement)),
      random,
    ) +
    drawPieces([createPiece(createDollop(pureeColor, 80), ORIGIN)], random) +
    drawPieces(
      [
        ...arrangeTopping(random, toppings, garnishArea, 0.4, 1),
        ...arrangeGarnish(random, filterByRole(toppings, 'herb'), createCircularArea(220)),
      ],
      random,
    )
  );
}
