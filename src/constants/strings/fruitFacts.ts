import type { FruitNutrientKey } from '@/domain/food/fruitFacts';

export const FRUIT_NUTRIENT_LABELS: Record<FruitNutrientKey, string> = {
  calories: 'Calories',
  fat: 'Fat',
  sugar: 'Sugar',
  carbohydrates: 'Carbohydrates',
  protein: 'Protein',
};

export const FRUIT_FACTS_STRINGS = {
  chip: 'Nutrition',
  chipName: (fruitName: string) => `Nutrition: ${fruitName}`,
  subtitle: 'Nutrition per 100 g',
  amount: (key: FruitNutrientKey, amount: number) =>
    key === 'calories' ? `${Math.round(amount)} kcal` : `${Math.round(amount * 10) / 10} g`,
  family: 'Family',
  genus: 'Genus',
  loading: 'Looking up the facts…',
  unavailable: 'Nutrition facts unavailable',
  unavailableHint: 'You may be offline, or Fruityvice may not list this fruit.',
  staleTitle: (date: string) => `Saved on ${date}`,
  staleMessage: 'These facts could not be refreshed just now.',
  nutritionCredits: {
    provider: 'Source: Fruityvice.',
    usda: 'Figures from the USDA National Nutrient Database, because Fruityvice has this fruit wrong.',
  },
  taxonomyCredit: 'Family and genus from Fruityvice.',
  taxonomyCorrected: 'Family and genus corrected by Upbeet.',
};
