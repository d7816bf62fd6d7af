import { minutesInHour } from 'date-fns/constants';

import type { SafetyNoteId } from '@/domain/food/safetyNotes';
import type { RecipeCategory } from '@/domain/recipe/recipe';

import { formatCount } from './common';
import { MEAL_STRINGS } from './meals';

function formatLeadTime(leadMinutes: number): string {
  return formatCount(Math.ceil(leadMinutes / minutesInHour), 'hour');
}

/** "a", "a and b", "a, b and c". Hermes has no `Intl.ListFormat`. */
function joinNames(names: string[]): string {
  return [names.slice(0, -1).join(', '), names.at(-1)].filter(Boolean).join(' and ');
}

function joinLabels(labels: string[]): string {
  return joinNames(labels).toLowerCase();
}

export const RECIPE_CATEGORY_PLURALS: Record<RecipeCategory, string> = {
  soup: 'Soups',
  entree: 'Entrees',
  snack: 'Snacks',
  salad: 'Salads',
  smoothie: 'Smoothies',
  juice: 'Juices',
};

export const RECIPE_LIST_STRINGS = {
  loadingCount: 'Raw recipes',
  recipeCount: (count: number) => formatCount(count, 'raw recipe'),
  favouriteCount: (count: number) => formatCount(count, 'favourite'),
  search: 'Search a dish or an ingredient',
  categories: 'Category',
  allCategories: 'All',
  favouritesOnly: 'Favourites only',
  foodPreferences: 'Food preferences',
  favourite: (title: string) => `Favourite: ${title}`,
  favouriteRemoved: 'Removed from your favourites',
  conflict: 'Conflicts with your preferences',
  hiddenCount: MEAL_STRINGS.sheet.hiddenRecipes,
  conflictCount: (count: number) =>
    `${formatCount(count, 'recipe conflicts', 'recipes conflict')} with your food preferences`,
  show: 'Show',
  showName: 'Show hidden recipes',
  hide: 'Hide',
  hideName: 'Hide conflicting recipes',
  noMatch: {
    title: 'No recipes match',
    message: 'Try another word or category.',
  },
  noFavourites: {
    title: 'No favourites yet',
    message: 'Tap a recipe’s heart to keep it here.',
  },
  clearFilters: 'See all recipes',
};

export const RECIPE_STRINGS = {
  leadTime: (leadMinutes: number) => `${formatLeadTime(leadMinutes)} ahead`,
  startAhead: (leadMinutes: number) => `Start ${formatLeadTime(leadMinutes)} ahead`,
  nutrients: { energyKcal: 'kcal', proteinG: 'protein', fiberG: 'fibre', fatG: 'fat' },
  grams: (grams: number) => `${Math.round(grams)} g`,
  estimate: 'Estimate per serving, from USDA data',
  juiceEstimate: 'Estimate per serving before straining, from USDA data',
  nutritionCredit:
    'Nutrition is estimated from the USDA National Nutrient Database for Standard Reference, Release 28, and leaves out optional ingredients.',
  ingredients: 'Ingredients',
  servings: (servings: number) => formatCount(servings, 'serving'),
  fewerServings: 'Fewer servings',
  moreServings: 'More servings',
  optional: 'optional',
  beforeYouStart: 'Before you start',
  method: 'Method',
  startCooking: 'Cooking mode',
  goodToKnow: 'Good to know',
  equipment: 'Equipment',
  noEquipment: 'Just a bowl and a spoon.',
  storage: 'Storage',
  allergens: 'Allergens',
  containsAllergens: (labels: string[]) => `Contains ${joinLabels(labels)}.`,
  noListedAllergens: 'The ingredient list has none of the allergens that Upbeet tracks.',
  checkLabels: 'Always check the labels: packaged foods can carry traces of others.',
  takeCare: 'Take care',
  conflict: {
    title: 'Conflicts with your preferences',
    allergens: (labels: string[]) => `Contains ${joinLabels(labels)}, which you avoid.`,
    dislikes: (names: string[]) => `Uses ${joinNames(names)}, which you dislike.`,
    equipment: (labels: string[]) =>
      `Needs ${joinLabels(labels.map((label) => `a ${label}`))}, which you do not have.`,
  },
  addToPlan: 'Add to plan',
  addToGroceries: 'Add to grocery list',
  logAsMeal: 'Log as meal',
  mealLogged: 'Meal logged',
  cleanseSaved: 'Your cleanse is set up',
  noCleanse: {
    title: 'Start a cleanse to log meals',
    message: 'Each meal is logged on a day of your cleanse, and none is under way.',
    confirmLabel: 'Start a cleanse',
    cancelLabel: 'Not now',
  },
  plannedCleanse: (startDate: string) => ({
    title: 'Meal logging opens on day\u00a01',
    message: `Your cleanse starts on ${startDate}. Until then, you can put this recipe on your plan.`,
    confirmLabel: 'Plan this recipe',
    cancelLabel: 'Not now',
  }),
};

export const COOKING_STRINGS = {
  step: (stepNumber: number, stepCount: number) => `Step ${stepNumber} of ${stepCount}`,
  stepIngredients: 'For this step',
  previous: 'Previous',
  previousName: 'Previous step',
  next: 'Next',
  nextName: 'Next step',
  finish: 'Finish',
};

const HIGHER_RISK_GROUPS = 'pregnant, are an older adult or have weak immunity';

export const SAFETY_NOTES: Record<SafetyNoteId, { title: string; message: string }> = {
  sprouts: {
    title: 'Raw sprouts',
    message: `Sprouts can carry bacteria that washing does not remove. Leave them out for young children, or if you are ${HIGHER_RISK_GROUPS}.`,
  },
  unpasteurised_juice: {
    title: 'Unpasteurised juice',
    message: `Bacteria on produce can pass into its juice, so wash everything well. Do not give it to young children, and skip it if you are ${HIGHER_RISK_GROUPS}, diabetes or kidney disease.`,
  },
  grapefruit: {
    title: 'Grapefruit and medicines',
    message:
      'Grapefruit changes how some medicines work, including some statins and blood pressure tablets, even hours apart. If you take any medicine, use ordinary orange instead (not Seville orange or pomelo), or ask your pharmacist.',
  },
  vitamin_k: {
    title: 'Rich in vitamin K',
    message:
      'Vitamin K weakens warfarin. If you take it, talk to your prescriber before you change how many greens you eat.',
  },
  oxalate: {
    title: 'High in oxalate',
    message:
      'Spinach, chard and beets are high in oxalate, so avoid having them in drinks two days running. If you have had kidney stones, ask a clinician first.',
  },
  chia: {
    title: 'Always soak chia',
    message: 'Dry chia seeds swell quickly and can stick in the throat. Never eat them dry.',
  },
  flax: {
    title: 'Ground flax',
    message:
      'Raw flax releases a little cyanide, so keep to one tablespoon a serving and two a day. Do not use a pack that is labelled for cooking only.',
  },
  brazil_nut: {
    title: 'Brazil nuts',
    message: 'They are very high in selenium, and too much is harmful. Keep to two nuts a day.',
  },
  raw_mushroom: {
    title: 'Raw mushrooms',
    message:
      'Use only shop-bought button, chestnut or portobello mushrooms, and only now and then. Never eat shiitake, enoki or wild mushrooms raw.',
  },
  refrigerated_soaking: {
    title: 'Soak in the fridge',
    message:
      'Bacteria can multiply on food that soaks at room temperature, so keep the bowl chilled.',
  },
};
