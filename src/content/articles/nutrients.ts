import { ingredientsById } from '@/content/ingredients';
import { recipes } from '@/content/recipes';
import { DAILY_VALUES, IODINE_DAILY_VALUE } from '@/domain/food/dailyValues';

import {
  createNutrientArticles,
  describeDailyValue,
  type NutrientDraft,
} from './createNutrientArticles';

const nutrientDrafts: NutrientDraft[] = [
  {
    id: 'vitamin-b12',
    title: 'Vitamin B12',
    summary: 'This food supplies none, so take a supplement or a fortified food.',
    role: 'Your body uses vitamin B12 to make red blood cells and to keep nerves working.',
    dailyValueText: describeDailyValue(DAILY_VALUES.vitaminB12Ug),
    foodSources: `**There are none. The food in this plan supplies no vitamin B12.** Unfortified plants are not a source. The form in spirulina is mostly inactive, and nori did not correct a deficiency in children.

Use a supplement or fortified foods, and ask a pharmacist about the dose. In a study of strict raw food eaters, levels were much lower in those who took no supplement.`,
    sourceIds: ['dailyValues', 'b12Facts', 'b12Vegans', 'b12Algae', 'rawDietNutrients'],
  },
  {
    id: 'vitamin-d',
    title: 'Vitamin D',
    summary: 'There is almost none in raw plants.',
    role: 'Vitamin D helps you absorb calcium, and so helps to maintain bones and muscles.',
    dailyValueText: describeDailyValue(DAILY_VALUES.vitaminDUg),
    foodSources: `**The food in this plan supplies almost no vitamin D.** None of its unfortified ingredients has more than a trace, and strict raw food eaters have been found to have low blood levels.

Fortified plant milk or a supplement can fill the gap. Ask a pharmacist what suits you, particularly if you get little sun.`,
    sourceIds: ['dailyValues', 'usda', 'rawDietNutrients'],
  },
  {
    id: 'protein',
    title: 'Protein',
    summary: 'Seeds and nuts supply most of it, a few spoonfuls at a time.',
    role: 'Protein is the material your body uses to build and repair muscle, skin and other tissue.',
    dailyValueText: describeDailyValue(DAILY_VALUES.proteinG),
    foodSources: `Hemp seeds, pumpkin seeds, almonds and sunflower seeds lead the way. Fruit and leaves add only a little, so include seeds or nuts in every meal.

Women need about 46 g a day and men about 56 g. Beans and lentils are [not safe raw](article:food-safety).`,
    rankingKey: 'proteinG',
    sourceIds: ['dailyValues', 'usda', 'dailyNeeds'],
  },
  {
    id: 'calcium',
    title: 'Calcium',
    summary: 'One of the harder ones to get, so choose your seeds well.',
    role: 'Calcium builds bones and teeth, and is needed for muscles and nerves to work.',
    dailyValueText: describeDailyValue(DAILY_VALUES.calciumMg),
    foodSources: `Whole sesame seeds, chia, tahini, almonds, collard greens and kale. Hulled sesame seeds have only a small fraction of the calcium in whole ones.

Younger adults need about 1,000 mg a day. The menus give at least 500 mg, so they can fall well short. A fortified plant milk helps to close the gap.`,
    rankingKey: 'calciumMg',
    sourceIds: ['dailyValues', 'usda', 'dailyNeeds', 'rawDietNutrients'],
  },
  {
    id: 'iron',
    title: 'Iron',
    summary: 'Seeds and cashews give far more than a handful of leaves.',
    role: 'Iron is part of haemoglobin, which carries oxygen in your blood.',
    dailyValueText: describeDailyValue(DAILY_VALUES.ironMg),
    foodSources: `Sesame, pumpkin and hemp seeds, cashews, sun-dried tomatoes and parsley.

Younger women need about 18 mg a day and men 8 mg. The menus give at least 14 mg, and people on plant-based diets often have lower iron levels. If you are unusually tired or have been anaemic, ask a clinician before reaching for a supplement.`,
    rankingKey: 'ironMg',
    sourceIds: ['dailyValues', 'usda', 'dailyNeeds', 'plantDiets'],
  },
  {
    id: 'iodine',
    title: 'Iodine',
    summary: 'Iodised salt is the dependable source; kelp has far too much.',
    role: 'Your thyroid uses iodine to make the hormones that regulate your metabolism.',
    dailyValueText: describeDailyValue(IODINE_DAILY_VALUE),
    foodSources: `Use iodised salt in place of your usual salt, without adding more. Strict raw food eaters tend to get little iodine.

Seaweed varies enormously. Nori is at the low end, and this plan allows two sheets a serving. Avoid kelp and kombu: a small pinch can pass the upper limit of 1,100 µg a day.

Our food data has no iodine figures, so recipes cannot be ranked for it.`,
    sourceIds: ['dailyValues', 'iodineReview', 'iodineSeaweed', 'rawDietNutrients'],
  },
  {
    id: 'zinc',
    title: 'Zinc',
    summary: 'Hemp and pumpkin seeds are the ones to remember.',
    role: 'Zinc is needed for growth, for healing wounds and for your sense of taste.',
    dailyValueText: describeDailyValue(DAILY_VALUES.zincMg),
    foodSources: `Hemp seeds, pumpkin seeds, sesame, pine nuts and cashews. Fruit has very little.

Women need about 8 mg a day and men 11 mg. Strict raw food eaters have been found to have lower blood levels, so make seeds a daily habit.`,
    rankingKey: 'zincMg',
    sourceIds: ['dailyValues', 'usda', 'dailyNeeds', 'rawDietNutrients'],
  },
  {
    id: 'omega-3',
    title: 'Omega-3 fats',
    summary: 'Small seeds are the usual plant source.',
    role: 'Omega-3 fats form part of the membranes of your cells. The kind found in plants is called ALA.',
    dailyValueText:
      'Food labels give no Daily Value. Women need about **1.1 g** of ALA a day and men **1.6 g**.',
    foodSources: `Flax, chia, hemp and walnuts are the usual suggestions. Our food data has no omega-3 figures, so we cannot confirm the amounts or rank recipes.

Soak chia first. Keep ground flax to a tablespoon a serving and two a day, and follow the label if it says to cook it.

Plant-based diets are lower in two other omega-3 fats, EPA and DHA. A dietitian can advise you if you plan to stay vegan.`,
    sourceIds: ['dailyNeeds', 'plantDiets', 'flax', 'chia'],
  },
  {
    id: 'fibre',
    title: 'Fibre',
    summary: 'The easy one: nearly everything you eat this month has some.',
    role: 'Fibre is the part of a plant that you do not digest. It adds bulk and keeps your bowels moving.',
    dailyValueText: describeDailyValue(DAILY_VALUES.fiberG),
    foodSources: `Soaked chia, ground flax, almonds, raspberries, avocados and pears. A smoothie keeps its fibre, while a strained juice loses much of it.

The menus give about twice the Daily Value. If that is new to you, [build up gently](article:build-up-fibre).`,
    rankingKey: 'fiberG',
    sourceIds: ['dailyValues', 'usda'],
  },
  {
    id: 'magnesium',
    title: 'Magnesium',
    summary: 'Plentiful wherever there are seeds and nuts.',
    role: 'Magnesium helps muscles and nerves to work, and helps release energy from food.',
    dailyValueText: describeDailyValue(DAILY_VALUES.magnesiumMg),
    foodSources: `Hemp and pumpkin seeds are far ahead, followed by flax, sesame, chia, cashews and almonds. Three tablespoons of hemp seeds give half the Daily Value.`,
    rankingKey: 'magnesiumMg',
    sourceIds: ['dailyValues', 'usda'],
  },
  {
    id: 'potassium',
    title: 'Potassium',
    summary: 'Abundant in this food, which does not suit everyone.',
    role: 'Potassium helps to balance your body’s fluids and to keep your heartbeat steady.',
    dailyValueText: describeDailyValue(DAILY_VALUES.potassiumMg),
    foodSources: `Avocados, bananas, dried apricots, sun-dried tomatoes and dark leaves.

In severe kidney disease it can build up and disturb the heartbeat. ACE inhibitors and angiotensin receptor blockers raise it too. If either applies to you, read [who should not start](article:who-should-not-start).`,
    rankingKey: 'potassiumMg',
    sourceIds: ['dailyValues', 'usda', 'kidneyPotassium', 'potassiumMedicines'],
  },
  {
    id: 'selenium',
    title: 'Selenium',
    summary: 'One Brazil nut can cover a day, and a handful is too much.',
    role: 'Selenium is used by your thyroid, and helps protect cells from damage.',
    dailyValueText: describeDailyValue(DAILY_VALUES.seleniumUg),
    foodSources: `One Brazil nut has about 96 µg, though they vary a great deal. Sunflower seeds, chia and sesame give smaller amounts.

The upper limit is 400 µg a day in the US and 255 µg in the EU, and hair loss is an early sign of excess. Have one Brazil nut in a serving, and no more than two a day.`,
    rankingKey: 'seleniumUg',
    sourceIds: ['dailyValues', 'usda', 'brazilNuts', 'seleniumLimit'],
  },
  {
    id: 'vitamin-a',
    title: 'Vitamin A',
    summary: 'Look for deep orange and dark green.',
    role: 'Vitamin A is needed for seeing in dim light and for healthy skin. Your body makes it from the carotenes in plants.',
    dailyValueText: describeDailyValue(DAILY_VALUES.vitaminARaeUg),
    foodSources: `Carrots, kale, spinach, romaine lettuce, cantaloupe and red peppers. One large carrot gives about two thirds of the Daily Value.`,
    rankingKey: 'vitaminARaeUg',
    sourceIds: ['dailyValues', 'usda'],
  },
  {
    id: 'vitamin-c',
    title: 'Vitamin C',
    summary: 'Peppers have more of it than oranges.',
    role: 'Vitamin C is used to make collagen, which holds skin, gums and blood vessels together.',
    dailyValueText: describeDailyValue(DAILY_VALUES.vitaminCMg),
    foodSources: `Yellow and red peppers, kiwi fruit, kale, broccoli, strawberries and oranges. One red pepper gives more than the Daily Value.

With so many choices there is no need to lean on citrus, which is [hard on teeth](article:look-after-your-teeth) when eaten all day.`,
    rankingKey: 'vitaminCMg',
    sourceIds: ['dailyValues', 'usda', 'teeth'],
  },
  {
    id: 'folate',
    title: 'Folate',
    summary: 'A good reason to fill half the bowl with leaves.',
    role: 'Folate is a B vitamin that your body uses to make DNA and new cells, including red blood cells.',
    dailyValueText: describeDailyValue(DAILY_VALUES.folateUg),
    foodSources: `Sunflower seeds, spinach, parsley, kale, romaine lettuce and avocados.

This plan is not for pregnancy. If you are hoping to become pregnant, ask a clinician about your diet and about folic acid.`,
    rankingKey: 'folateUg',
    sourceIds: ['dailyValues', 'usda'],
  },
  {
    id: 'vitamin-k',
    title: 'Vitamin K',
    summary: 'Greens are so rich in it that it matters if you take warfarin.',
    role: 'Vitamin K lets your blood clot, and plays a part in building bone.',
    dailyValueText: describeDailyValue(DAILY_VALUES.vitaminKUg),
    foodSources: `Parsley, chard, kale, spinach and watercress. A single handful of spinach can pass the Daily Value.

**Vitamin K weakens warfarin.** Changing how many dark greens you eat can change the dose you need, so ask your prescriber before starting this plan and before stopping it.`,
    rankingKey: 'vitaminKUg',
    sourceIds: ['dailyValues', 'usda', 'warfarin'],
  },
];

export const nutrientArticles = createNutrientArticles(nutrientDrafts, recipes, ingredientsById);
