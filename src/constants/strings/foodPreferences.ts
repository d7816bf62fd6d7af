import {
  OWNABLE_EQUIPMENT_IDS,
  type FoodPreferences,
  type OwnableEquipmentId,
} from '@/domain/food/foodPreferences';
import type { Allergen } from '@/domain/food/ingredient';
import { capitalizeFirstLetter } from '@/domain/text';

import { ALLERGEN_LABELS, EQUIPMENT_LABELS, formatCount, joinDetails } from './common';

const MAX_NAMED_ALLERGEN_COUNT = 2;

export const ALLERGEN_HINTS: Record<Allergen, string> = {
  tree_nuts: 'Almonds, cashews',
  peanuts: 'Whole or as butter',
  soy: 'Tamari, miso',
  sesame: 'Tahini, seeds, oil',
  gluten: 'Includes oats',
  coconut: 'Milk, water, oil',
  celery: 'Includes celeriac',
  mustard: 'Dijon, curry powder',
};

export const EQUIPMENT_HINTS: Record<OwnableEquipmentId, string> = {
  blender: 'Smoothies, soups',
  'food-processor': 'Dips, bars, crusts',
  spiraliser: 'Vegetable noodles',
  mandoline: 'Very thin slices',
};

export const FOOD_PREFERENCES_STRINGS = {
  title: 'Food preferences',
  subtitle: 'Saved as you go',
  household: {
    label: 'People to cook for',
    hint: 'Scales your shopping',
    decrease: 'Fewer people',
    increase: 'More people',
  },
  allergens: {
    title: 'Allergens to leave out',
    hint: 'The days ahead are replanned. Past days and logged meals stay as they are.',
    notice:
      'Allergen labels come from each recipe’s ingredients. Always check the packs you buy, and anything already on your grocery list.',
  },
  dislikes: {
    title: 'Foods you dislike',
    hint: 'Recipes that need these foods are left out of your plan.',
    add: 'Add a food',
    remove: (name: string) => `${name}, remove`,
    search: 'Search ingredients',
    suggestions: 'Often left out',
    aliases: (aliases: readonly string[]) => `Also: ${aliases.join(', ')}`,
    chosenCount: (count: number) => `${count} chosen`,
    noMatch: 'No ingredient matches',
    noMatchHint: 'Check the spelling. If it is not listed, no recipe uses it.',
  },
  equipment: {
    title: 'Equipment you own',
    hint: 'Recipes assume a knife, grater, peeler and strainer.',
  },
  fitCount: (fitCount: number, recipeCount: number) =>
    `${fitCount} of ${recipeCount} recipes ${fitCount === 1 ? 'fits' : 'fit'}`,
  fewFit: 'With so few, your plan will repeat meals or leave gaps.',
  prompt: {
    title: 'Make the plan yours',
    message: 'Allergies, dislikes or no blender? Your plan and shopping list will follow.',
    accept: 'Set food preferences',
    dismiss: 'Not now',
    dismissed: 'Food preferences are in Settings whenever you want them',
  },
};

function formatAllergenSummary(allergens: readonly Allergen[]): string | null {
  if (allergens.length === 0) return null;
  if (allergens.length > MAX_NAMED_ALLERGEN_COUNT) return `${allergens.length} allergens left out`;
  return allergens.map((allergen) => `no ${ALLERGEN_LABELS[allergen].toLowerCase()}`).join(', ');
}

function formatEquipmentSummary(ownedIds: readonly OwnableEquipmentId[]): string | null {
  const getName = (id: OwnableEquipmentId): string => EQUIPMENT_LABELS[id].toLowerCase();
  const missingIds = OWNABLE_EQUIPMENT_IDS.filter((id) => !ownedIds.includes(id));
  if (missingIds.length === 0) return null;
  if (ownedIds.length === 0) return 'hand tools only';
  if (ownedIds.length === 1) return `${ownedIds.map(getName).join()} only`;
  return `no ${missingIds.map(getName).join(' or ')}`;
}

/** Returns one line, such as "No tree nuts · blender only · cooking for 2". */
export function formatPreferencesSummary(preferences: FoodPreferences): string {
  const dislikeCount = preferences.dislikedIngredientIds.length;
  const restrictions = joinDetails(
    formatAllergenSummary(preferences.allergens),
    dislikeCount > 0 && formatCount(dislikeCount, 'dislike'),
    formatEquipmentSummary(preferences.equipmentIds),
  );
  return capitalizeFirstLetter(
    joinDetails(restrictions || 'all recipes', `cooking for ${preferences.householdSize}`),
  );
}
