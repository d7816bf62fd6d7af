import {
  formatKitchenFraction,
  roundToKitchenFraction,
  roundToStep,
  type Rounding,
} from './kitchenFractions';
import { convertAmount } from './quantity';

/** Nutrition-label measures: a cup is 240 ml and 8 fl oz. */
export const MILLILITRES_PER_TEASPOON = 5;
export const TEASPOONS_PER_FLUID_OUNCE = 6;
export const GRAMS_PER_OUNCE = 28.349523125;
export const OUNCES_PER_POUND = 16;
export const METRIC_UNIT_RATIO = 1000;

/** A quarter cup: the smallest volume that is not measured by the spoon. */
export const MIN_CUP_TEASPOONS = convertAmount(1 / 4, 'cup', 'tsp');

/** A larger unit is used only when rounding in it changes the amount by at most this ratio. */
const MAX_PROMOTION_ERROR = 0.05;

const LARGE_METRIC_UNITS = { g: 'kg', ml: 'l' } as const;
type MetricUnit = keyof typeof LARGE_METRIC_UNITS;

function isWithinPromotionError(roundedValue: number, value: number): boolean {
  return Math.abs(roundedValue - value) <= value * MAX_PROMOTION_ERROR;
}

export function formatMeasure(value: number, singular: string, plural = singular): string {
  return `${formatKitchenFraction(value)} ${value > 1 ? plural : singular}`;
}

export function formatPinches(teaspoons: number, rounding: Rounding): string {
  const pinchCount = roundToStep(convertAmount(teaspoons, 'tsp', 'pinch'), 1, rounding);
  return formatMeasure(pinchCount, 'pinch', 'pinches');
}

export function formatSpoons(teaspoons: number, rounding: Rounding): string {
  if (teaspoons < 1 / 8) return formatPinches(teaspoons, rounding);
  const tablespoons = convertAmount(teaspoons, 'tsp', 'tbsp');
  const roundedTablespoons = roundToStep(tablespoons, 1 / 2, rounding);
  const isTablespoonMeasure =
    teaspoons >= MIN_CUP_TEASPOONS ||
    (roundedTablespoons >= 1 && isWithinPromotionError(roundedTablespoons, tablespoons));
  return isTablespoonMeasure
    ? formatMeasure(roundedTablespoons, 'tbsp')
    : formatMeasure(roundToKitchenFraction(teaspoons, rounding), 'tsp');
}

export function formatCupsOrSpoons(teaspoons: number, rounding: Rounding): string {
  const cups = convertAmount(teaspoons, 'tsp', 'cup');
  const roundedCups = roundToKitchenFraction(cups, rounding);
  const isCupMeasure =
    cups >= 1 || (roundedCups >= 1 / 4 && isWithinPromotionError(roundedCups, cups));
  return isCupMeasure
    ? formatMeasure(roundedCups, 'cup', 'cups')
    : formatSpoons(teaspoons, rounding);
}

export function formatFluidOunces(teaspoons: number, rounding: Rounding): string {
  return formatMeasure(
    roundToStep(teaspoons / TEASPOONS_PER_FLUID_OUNCE, 1 / 2, rounding),
    'fl oz',
  );
}

export function formatOuncesOrPounds(grams: number, rounding: Rounding): string {
  const ounces = grams / GRAMS_PER_OUNCE;
  const pounds = ounces / OUNCES_PER_POUND;
  const roundedPounds = roundToStep(pounds, 1 / 4, rounding);
  if (pounds >= 2 || (roundedPounds >= 1 && isWithinPromotionError(roundedPounds, pounds))) {
    return formatMeasure(roundedPounds, 'lb');
  }
  return formatMeasure(roundToStep(ounces, ounces < 4 ? 1 / 4 : 1 / 2, rounding), 'oz');
}

/** `wholeAmount` is an integer count of `unit`. */
export function formatMetricAmount(wholeAmount: number, unit: MetricUnit): string {
  return wholeAmount < METRIC_UNIT_RATIO
    ? `${wholeAmount} ${unit}`
    : `${wholeAmount / METRIC_UNIT_RATIO} ${LARGE_METRIC_UNITS[unit]}`;
}

function getMetricStep(amount: number): number {
  if (amount < 25) return 1;
  return amount < METRIC_UNIT_RATIO ? 5 : 50;
}

export function formatRoundedMetricAmount(
  amount: number,
  unit: MetricUnit,
  rounding: Rounding,
): string {
  return formatMetricAmount(roundToStep(amount, getMetricStep(amount), rounding), unit);
}
