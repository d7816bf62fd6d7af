import { sumValues } from '@/domain/numbers';

import { formatKitchenFraction, roundToKitchenFraction, roundToStep } from './kitchenFractions';
import {
  formatCupsOrSpoons,
  formatFluidOunces,
  formatMeasure,
  formatMetricAmount,
  formatOuncesOrPounds,
  MILLILITRES_PER_TEASPOON,
} from './measureFormat';
import { PACKAGE_UNIT_PLURALS, parseQuantity, type ParsedQuantity } from './quantityParsing';

function formatTotal({ amount, family, notation }: ParsedQuantity): string {
  switch (family) {
    case 'count':
      return formatKitchenFraction(roundToKitchenFraction(amount, 'up'));
    case 'weight':
      return notation === 'metric'
        ? formatMetricAmount(roundToStep(amount, 1, 'up'), 'g')
        : formatOuncesOrPounds(amount, 'up');
    case 'volume':
      if (notation === 'neutral') return formatCupsOrSpoons(amount, 'up');
      return notation === 'metric'
        ? formatMetricAmount(roundToStep(amount * MILLILITRES_PER_TEASPOON, 1, 'up'), 'ml')
        : formatFluidOunces(amount, 'up');
    default:
      return formatMeasure(
        roundToKitchenFraction(amount, 'up'),
        family,
        PACKAGE_UNIT_PLURALS[family],
      );
  }
}

/**
 * Adds the terms of a merged quantity, "3 + 2", rounding up, in the unit system of the first term
 * that has one. Returns null for a single term, or when the terms cannot be added.
 */
export function getQuantityTotal(text: string): string | null {
  const termTexts = text.split('+');
  if (termTexts.length < 2) return null;
  const terms = termTexts.map(parseQuantity);
  const family = terms[0]?.family;
  if (!family || !terms.every((term): term is ParsedQuantity => term?.family === family)) {
    return null;
  }
  return formatTotal({
    amount: sumValues(terms.map(({ amount }) => amount)),
    family,
    notation: terms.find(({ notation }) => notation !== 'neutral')?.notation ?? 'neutral',
  });
}
