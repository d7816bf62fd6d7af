import type { Ingredient } from '@/domain/food/ingredient';
import type { UnitSystem } from '@/domain/settings';

import {
  formatKitchenFraction,
  roundToKitchenFraction,
  roundToStep,
  type Rounding,
} from './kitchenFractions';
import {
  formatCupsOrSpoons,
  formatFluidOunces,
  formatOuncesOrPounds,
  formatPinches,
  formatRoundedMetricAmount,
  formatSpoons,
  MILLILITRES_PER_TEASPOON,
  MIN_CUP_TEASPOONS,
} from './measureFormat';
import { convertAmount, getIngredientGrams, getUnitFamily, type Unit } from './quantity';

/** Kitchen scales are unreliable below this, so lighter amounts of herbs stay in spoons. */
const MIN_WEIGHED_GRAMS = 5;
const MAX_PINCH_COUNT = 3;

/** Formats an amount by weight or liquid volume, or by the spoon when it is too small for that. */
function formatBulkQuantity(
  ingredient: Ingredient,
  amount: number,
  unit: Unit,
  unitSystem: UnitSystem,
  rounding: Rounding,
): string {
  const grams = getIngredientGrams(ingredient, amount, unit);
  if (getUnitFamily(unit) === 'volume') {
    const teaspoons = convertAmount(amount, unit, 'tsp');
    if (unit === 'pinch' && amount <= MAX_PINCH_COUNT) return formatPinches(teaspoons, rounding);
    if (teaspoons < MIN_CUP_TEASPOONS || grams < MIN_WEIGHED_GRAMS) {
      return formatSpoons(teaspoons, rounding);
    }
    if (ingredient.isLiquid) {
      return unitSystem === 'metric'
        ? formatRoundedMetricAmount(teaspoons * MILLILITRES_PER_TEASPOON, 'ml', rounding)
        : formatFluidOunces(teaspoons, rounding);
    }
  }
  return unitSystem === 'metric'
    ? formatRoundedMetricAmount(grams, 'g', rounding)
    : formatOuncesOrPounds(grams, rounding);
}

/** Returns the quantity without the name: "1½", "2 tbsp", "150 g". */
export function formatIngredientQuantity(
  ingredient: Ingredient,
  amount: number,
  unit: Unit,
  unitSystem: UnitSystem,
): string {
  if (unit === 'piece') return formatKitchenFraction(amount);
  if (unitSystem === 'standard' && unit !== 'g' && unit !== 'pinch') {
    return formatCupsOrSpoons(convertAmount(amount, unit, 'tsp'), 'nearest');
  }
  return formatBulkQuantity(ingredient, amount, unit, unitSystem, 'nearest');
}

/** Returns whole pieces, a weight or a liquid volume that is never less than `amount`. */
export function formatShoppingQuantity(
  ingredient: Ingredient,
  amount: number,
  unit: Unit,
  unitSystem: UnitSystem,
): string {
  if (unit === 'piece') return String(roundToStep(amount, 1, 'up'));
  return formatBulkQuantity(ingredient, amount, unit, unitSystem, 'up');
}

/** Returns the name in the grammatical number of the displayed quantity. */
export function getIngredientDisplayName(
  ingredient: Ingredient,
  amount: number,
  unit: Unit,
): string {
  const isSingular = unit === 'piece' && roundToKitchenFraction(amount, 'nearest') <= 1;
  return isSingular ? ingredient.name : ingredient.pluralName;
}

/** Returns the quantity and the name: "½ cup chia seeds", "2 garlic cloves". */
export function formatIngredientPhrase(
  ingredient: Ingredient,
  amount: number,
  unit: Unit,
  unitSystem: UnitSystem,
): string {
  const quantity = formatIngredientQuantity(ingredient, amount, unit, unitSystem);
  return `${quantity} ${getIngredientDisplayName(ingredient, amount, unit)}`;
}
