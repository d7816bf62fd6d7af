import type { Recipe } from '@/domain/recipe/recipe';

export const fruitSoups: Recipe[] = [
  {
    id: 'hungarian-cherry-soup',
    title: 'Hungarian cherry soup',
    description:
      'Cold, creamy cherries with cinnamon and lemon, pleasantly tart and filling enough for breakfast.',
    category: 'soup',
    slots: ['breakfast'],
    prepMinutes: 15,
    servings: 1,
    equipmentIds: ['knife', 'grater', 'blender'],
    tags: ['hungarian', 'fruity', 'summer'],
    ingredients: [
      { ingredientId: 'cherry', amount: 2, unit: 'cup' },
      { ingredientId: 'almond-butter', amount: 2, unit: 'tbsp' },
      { ingredientId: 'oat', amount: 1 / 3, unit: 'cup' },
      { ingredientId: 'water', amount: 2 / 3, unit: 'cup', preparation: 'very cold' },
      { ingredientId: 'lemon', amount: 0.5, unit: 'piece', preparation: 'zested and juiced' },
      { ingredientId: 'cinnamon', amount: 0.125, unit: 'tsp' },
      { ingredientId: 'allspice', amount: 1, unit: 'pinch' },
      { ingredientId: 'salt', amount: 1, unit: 'pinch' },
      { ingredientId: 'almond', amount: 1, unit: 'tbsp', preparation: 'sliced' },
    ],
    advancePreparations: [],
    steps: [
      {
        text: 'Halve the cherries and remove every stone. Toss a handful with the lemon zest and keep them for the top.',
        ingredientIds: ['cherry', 'lemon'],
      },
      {
        text: 'Blend the almond butter, oats, water and salt for 45 seconds, until creamy, and save a spoonful.',
        ingredientIds: ['almond-butter', 'oat', 'water', 'salt'],
      },
      {
        text: 'Add the remaining cherries and the lemon juice with the cinnamon and allspice. Blend for 1 minute, until the skins vanish.',
        ingredientIds: ['cinnamon', 'allspice'],
      },
      {
        text: 'Pour into a bowl, swirl in the saved cream and top with the reserved fruit and sliced almonds.',
        ingredientIds: ['almond'],
      },
    ],
    storageNote: 'Keeps for 24 hours in the fridge.',
    illustration: {
      form: 'soup',
      baseIngredientIds: ['cherry', 'almond-butter'],
      toppingIngredientIds: ['cherry', 'almond'],
    },
  },
  {
    id: 'swedish-blueberry-soup',
    title: 'Swedish blueberry soup',
    description:
      'The inky, cardamom-scented soup handed out at Swedish ski races, served here over buckwheat with a swirl of seed cream.',
    category: 'soup',
    slots: ['breakfast'],
    prepMinutes: 8,
    servings: 1,
    equipmentIds: ['knife', 'strainer', 'blender'],
    tags: ['swedish', 'fruity', 'breakfast'],
    ingredients: [
      { ingredientId: 'buckwheat', amount: 0.25, unit: 'cup', preparation: 'raw, not toasted' },
      { ingredientId: 'hemp-seed', amount: 3, unit: 'tbsp' },
      { ingredientId: 'water', amount: 2 / 3, unit: 'cup' },
      { ingredientId: 'vanilla-extract', amount: 0.25, unit: 'tsp' },
      { ingredientId: 'blueberry', amount: 1.5, unit: 'cup' },
      { ingredientId: 'date', amount: 1, unit: 'piece', preparation: 'pitted' },
      { ingredientId: 'lemon', amount: 0.25, unit: 'piece', preparation: 'juiced' },
      { ingredientId: 'cardamom', amount: 0.125, unit: 'tsp' },
      { ingredientId: 'salt', amount: 1, unit: 'pinch' },
    ],
    advancePreparations: [
      {
        ingredientId: 'buckwheat',
        method: 'soak',
        instruction:
          'Cover the buckwheat with plenty of cold water and soak it in the fridge overnight.',
        leadMinutes: 480,
      },
    ],
    steps: [
      {
        text: 'Rinse the soaked buckwheat in a sieve until it no longer feels slippery, and spoon it into a bowl.',
        ingredientIds: ['buckwheat'],
      },
      {
        text: 'Blend the hemp seeds, vanilla and water for 45 seconds, until white and creamy. Save a few spoonfuls in a small jug.',
        ingredientIds: ['hemp-seed', 'vanilla-extract', 'water'],
      },
      {
        text: 'Add most of the blueberries to the blender with the date, lemon juice, cardamom and salt. Blend for 1 minute, until smooth.',
        ingredientIds: ['blueberry', 'date', 'lemon', 'cardamom', 'salt'],
      },
      {
        text: 'Pour over the buckwheat before the fruit starts to set, swirl in the saved cream and add the remaining berries.',
        ingredientIds: [],
      },
    ],
    storageNote: 'Best eaten at once, as it sets to a soft jelly on standing.',
    illustration: {
      form: 'soup',
      baseIngredientIds: ['blueberry'],
      toppingIngredientIds: ['blueberry', 'buckwheat'],
    },
  },
  {
    id: 'cantaloupe-and-mint-soup',
    title: 'Cantaloupe and mint soup',
    description:
      'Perfumed melon with lime and ginger, poured around raspberries for an afternoon cooler.',
    category: 'soup',
    slots: ['snack'],
    prepMinutes: 8,
    servings: 2,
    equipmentIds: ['knife', 'grater', 'blender'],
    tags: ['fruity', 'summer', 'light'],
    ingredients: [
      { ingredientId: 'cantaloupe', amount: 1, unit: 'piece', preparation: 'ripe and cold' },
      { ingredientId: 'lime', amount: 1, unit: 'piece', preparation: 'zested and juiced' },
      { ingredientId: 'ginger', amount: 1, unit: 'tsp', preparation: 'grated' },
      { ingredientId: 'coconut-milk', amount: 0.25, unit: 'cup', preparation: 'full-fat' },
      { ingredientId: 'salt', amount: 1, unit: 'pinch' },
      { ingredientId: 'mint', amount: 2, unit: 'tbsp' },
      { ingredientId: 'raspberry', amount: 1, unit: 'cup' },
      { ingredientId: 'pumpkin-seed', amount: 2, unit: 'tbsp' },
    ],
    advancePreparations: [],
    steps: [
      {
        text: 'Scrub the cantaloupe under running water, then halve it, scrape out the seeds and scoop the flesh into the blender.',
        ingredientIds: ['cantaloupe'],
      },
      {
        text: 'Add the lime juice, ginger, salt and most of the coconut milk. Blend for 40 seconds, until smooth.',
        ingredientIds: ['lime', 'ginger', 'salt', 'coconut-milk'],
      },
      {
        text: 'Drop in half the mint and pulse just until speckled, so that the colour stays bright.',
        ingredientIds: ['mint'],
      },
      {
        text: 'Pile the raspberries into bowls and pour the soup around them. Finish with the remaining coconut milk and mint, the zest and the pumpkin seeds.',
        ingredientIds: ['raspberry', 'pumpkin-seed'],
      },
    ],
    storageNote: 'Keeps for 24 hours in the fridge; stir before serving.',
    illustration: {
      form: 'soup',
      baseIngredientIds: ['cantaloupe'],
      toppingIngredientIds: ['raspberry', 'mint', 'pumpkin-seed'],
    },
  },
];
