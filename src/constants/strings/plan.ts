import type { LimitedFoodId } from '@/domain/food/foodLimits';
import { DAY_LIMITS, type EssentialDayLimitId } from '@/domain/plan/menuRules';

type FormatInteger = (value: number) => string;

const LIMITED_FOOD_NAMES: Record<LimitedFoodId, string> = {
  brazil_nut: 'Brazil nuts',
  nori: 'nori',
  flax: 'flaxseed',
  oxalate_leaves: 'spinach and chard',
  beet: 'beet',
  cinnamon: 'cinnamon',
  nutmeg: 'nutmeg',
  mushroom: 'mushrooms',
};

const MISSED_LIMIT_NOTES: Record<EssentialDayLimitId, (formatInteger: FormatInteger) => string> = {
  minEnergyKcal: (formatInteger) =>
    `The meals come to less than ${formatInteger(DAY_LIMITS.minEnergyKcal)} kcal, not counting juice. Take seconds or add a snack.`,
  maxEnergyKcal: (formatInteger) =>
    `The meals come to more than the usual ${formatInteger(DAY_LIMITS.maxEnergyKcal)} kcal. That is fine if you are hungry for it.`,
  minProteinG: () =>
    `There is less than ${DAY_LIMITS.minProteinG} g of protein. An extra spoonful or two of seeds will help.`,
};

export const PLAN_STRINGS = {
  title: 'Your plan',
  weekSelector: 'Week',
  shop: 'Shop for my plan',
  energy: (energyText: string) => `${energyText} kcal`,
  nothingFits: 'Nothing fits',
  day: {
    previous: 'Previous day',
    next: 'Next day',
    totals: 'Estimated for one person',
    totalsWithJuice: 'Estimated for one person, juice before straining',
    energy: 'kcal',
    protein: 'protein',
    fiber: 'fibre',
    prepTime: 'hands-on',
    grams: (gramsText: string) => `${gramsText} g`,
    yourChoice: 'your choice',
    swap: (title: string) => `Swap ${title}`,
    nothingFitsHint: 'Choose another recipe, or bring a meal of your own',
    reset: 'Reset this day',
    wasReset: (dayNumber: number) => `Day ${dayNumber} is back to the suggested meals`,
    isPast: 'This day has passed, so its plan stays as it was.',
  },
  notes: {
    title: 'Worth knowing',
    missedLimit: (limitId: EssentialDayLimitId, formatInteger: FormatInteger) =>
      MISSED_LIMIT_NOTES[limitId](formatInteger),
    exceededFood: (foodId: LimitedFoodId) =>
      `This is more ${LIMITED_FOOD_NAMES[foodId]} than is advised for one day. Leave some out, or swap a meal.`,
    consecutiveOxalateDrinks:
      'Drinks with spinach, chard or beet are best not had two days running. Swap one of them if you can.',
  },
  swap: {
    title: (slotLabel: string) => `Swap ${slotLabel.toLowerCase()}`,
    replacing: (title: string) => `instead of ${title}`,
    search: 'Search recipes',
    alternatives: 'Closest fits',
    results: 'Recipes',
    needsPreparation: 'Prepare ahead',
    noAlternatives: 'Nothing else fits this meal',
    noAlternativesHint: 'Search for any other recipe, or ease your food preferences.',
    noMatch: 'No recipes match',
    noMatchHint: 'Try an ingredient, such as mango.',
    moreResults: (recipeCount: number) => `${recipeCount} more. Keep typing to narrow them down.`,
  },
  add: {
    title: 'Add to your plan',
    day: 'Day',
    replace: 'In place of',
    save: (dayNumber: number) => `Add to day ${dayNumber}`,
    conflictTitle: 'Not for your plan',
    conflictMessage: 'Your plan only holds recipes that fit your food preferences.',
    retired: 'This recipe is no longer in the collection, so it cannot be planned.',
  },
  mealChosen: (title: string, dayNumber: number) => `${title} is on day ${dayNumber}`,
};
