import type { Recipe } from '@/domain/recipe/recipe';

export const greenSmoothieRecipes: Recipe[] = [
  {
    id: 'kiwi-greens-smoothie',
    title: 'Kiwi greens smoothie',
    description:
      'A gentle first green smoothie that tastes of kiwi, banana and orange rather than of leaves.',
    category: 'smoothie',
    slots: ['breakfast'],
    prepMinutes: 6,
    servings: 1,
    equipmentIds: ['knife', 'blender'],
    tags: ['green', 'everyday', 'tangy'],
    ingredients: [
      { ingredientId: 'kiwi', amount: 2, unit: 'piece', preparation: 'peeled' },
      { ingredientId: 'banana', amount: 1, unit: 'piece', preparation: 'ripe and peeled' },
      { ingredientId: 'orange', amount: 1, unit: 'piece', preparation: 'peeled' },
      { ingredientId: 'kale', amount: 1.5, unit: 'cup', preparation: 'stalks removed' },
      { ingredientId: 'hemp-seed', amount: 3, unit: 'tbsp' },
      { ingredientId: 'flaxseed', amount: 1, unit: 'tbsp' },
      { ingredientId: 'date', amount: 1, unit: 'piece', preparation: 'pitted' },
      { ingredientId: 'water', amount: 0.5, unit: 'cup', preparation: 'cold' },
    ],
    advancePreparations: [],
    steps: [
      {
        text: 'Blend the kale, orange, hemp seeds, date and water for 1 minute, until the leaves have vanished into a green milk.',
        ingredientIds: ['kale', 'orange', 'hemp-seed', 'date', 'water'],
      },
      {
        text: 'Add the banana and flaxseed and blend until creamy.',
        ingredientIds: ['banana', 'flaxseed'],
      },
      {
        text: 'Drop in the kiwis and blend for only 10 seconds, so that their seeds stay whole and do not turn it bitter.',
        ingredientIds: ['kiwi'],
      },
      { text: 'Pour into a large glass, over ice if you like it very cold.', ingredientIds: [] },
    ],
    storageNote: 'Drink straight away, as kiwi turns hemp milk bitter on standing.',
    illustration: {
      form: 'smoothie-glass',
      baseIngredientIds: ['kiwi', 'kale', 'banana'],
      toppingIngredientIds: ['kiwi', 'hemp-seed'],
    },
  },
  {
    id: 'pear-bok-choy-smoothie',
    title: 'Pear and bok choy smoothie',
    description:
      'Mild, juicy bok choy slips unnoticed behind ripe pear, figs and a warming amount of ginger.',
    category: 'smoothie',
    slots: ['breakfast'],
    prepMinutes: 7,
    servings: 1,
    equipmentIds: ['knife', 'strainer', 'blender'],
    tags: ['green', 'spicy', 'mellow'],
    ingredients: [
      { ingredientId: 'pear', amount: 1, unit: 'piece', preparation: 'ripe, cored and chopped' },
      { ingredientId: 'bok-choy', amount: 1, unit: 'cup', preparation: 'chopped' },
      { ingredientId: 'buckwheat', amount: 0.25, unit: 'cup', preparation: 'raw, not toasted' },
      { ingredientId: 'pumpkin-seed', amount: 3, unit: 'tbsp' },
      { ingredientId: 'dried-fig', amount: 0.25, unit: 'cup', preparation: 'stalks removed' },
      { ingredientId: 'ginger', amount: 2, unit: 'tsp', preparation: 'sliced' },
      { ingredientId: 'lemon', amount: 0.25, unit: 'piece', preparation: 'juiced' },
      { ingredientId: 'water', amount: 0.75, unit: 'cup', preparation: 'cold' },
    ],
    advancePreparations: [
      {
        ingredientId: 'buckwheat',
        method: 'soak',
        instruction:
          'Cover the buckwheat with plenty of cold water and soak it in the fridge overnight.',
        leadMinutes: 480,
      },
      {
        ingredientId: 'dried-fig',
        method: 'soak',
        instruction: 'Cover the dried figs with cold water and soak in the fridge overnight.',
        leadMinutes: 480,
      },
    ],
    steps: [
      {
        text: 'Drain the soaked figs. Rinse the soaked buckwheat until the slippery coating has gone.',
        ingredientIds: ['dried-fig', 'buckwheat'],
      },
      {
        text: 'Blend both with the pumpkin seeds, ginger and water for 1 minute, until milky.',
        ingredientIds: ['pumpkin-seed', 'ginger', 'water'],
      },
      {
        text: 'Add the bok choy, pear and lemon juice and blend until no strings from the stalks remain.',
        ingredientIds: ['bok-choy', 'pear', 'lemon'],
      },
      {
        text: 'Check that it pours easily, loosening it with a splash more water if needed.',
        ingredientIds: [],
      },
    ],
    storageNote: 'Best at once, but keeps for 24 hours in a full, sealed jar in the fridge.',
    illustration: {
      form: 'smoothie-glass',
      baseIngredientIds: ['bok-choy', 'pear'],
      toppingIngredientIds: ['pear', 'pumpkin-seed'],
    },
  },
  {
    id: 'mango-collard-smoothie',
    title: 'Mango and collard smoothie',
    description:
      'Sweet mango and lime stand up to sturdy collard greens in a thick, grass-green breakfast.',
    category: 'smoothie',
    slots: ['breakfast'],
    prepMinutes: 7,
    servings: 1,
    equipmentIds: ['knife', 'blender'],
    tags: ['green', 'tropical', 'creamy'],
    ingredients: [
      { ingredientId: 'mango', amount: 1, unit: 'piece', preparation: 'ripe' },
      { ingredientId: 'collard-leaf', amount: 1.5, unit: 'piece' },
      { ingredientId: 'pumpkin-seed', amount: 0.25, unit: 'cup' },
      { ingredientId: 'chia-seed', amount: 1, unit: 'tbsp' },
      { ingredientId: 'date', amount: 1, unit: 'piece', preparation: 'pitted' },
      { ingredientId: 'lime', amount: 0.5, unit: 'piece', preparation: 'juiced' },
      { ingredientId: 'water', amount: 2 / 3, unit: 'cup', preparation: 'cold' },
      { ingredientId: 'salt', amount: 1, unit: 'pinch' },
    ],
    advancePreparations: [
      {
        ingredientId: 'pumpkin-seed',
        method: 'soak',
        instruction: 'Cover the pumpkin seeds with cold water and soak in the fridge overnight.',
        leadMinutes: 480,
      },
      {
        ingredientId: 'chia-seed',
        method: 'soak',
        instruction:
          'Stir the chia seeds into four times their volume of water, cover and soak in the fridge overnight.',
        leadMinutes: 480,
      },
    ],
    steps: [
      {
        text: 'Strip the collard from its thick rib, roll it up and slice it into ribbons.',
        ingredientIds: ['collard-leaf'],
      },
      {
        text: 'Drain the soaked pumpkin seeds and blend with the ribbons, date, water and salt for 1 minute, until evenly green.',
        ingredientIds: ['pumpkin-seed', 'date', 'water', 'salt'],
      },
      {
        text: 'Peel the mango and cut the flesh from the stone into the jug. Add the soaked chia and lime juice.',
        ingredientIds: ['mango', 'chia-seed', 'lime'],
      },
      { text: 'Blend until silky, then pour into a large glass.', ingredientIds: [] },
    ],
    storageNote:
      'Keeps for 24 hours in a sealed jar in the fridge. It thickens, so shake it with a little water.',
    illustration: {
      form: 'smoothie-glass',
      baseIngredientIds: ['collard-leaf', 'mango'],
      toppingIngredientIds: ['mango', 'lime'],
    },
  },
  {
    id: 'pistachio-kulfi-smoothie',
    title: 'Pistachio kulfi smoothie',
    description:
      'Pistachios, cardamom and dates make a soft green shake that tastes like melted kulfi.',
    category: 'smoothie',
    slots: ['breakfast'],
    prepMinutes: 6,
    servings: 1,
    equipmentIds: ['knife', 'blender'],
    tags: ['indian-inspired', 'green', 'creamy'],
    ingredients: [
      { ingredientId: 'pistachio', amount: 0.25, unit: 'cup', preparation: 'shelled and unsalted' },
      { ingredientId: 'oat', amount: 0.5, unit: 'cup' },
      { ingredientId: 'banana', amount: 1, unit: 'piece', preparation: 'peeled' },
      { ingredientId: 'date', amount: 1, unit: 'piece', preparation: 'pitted' },
      { ingredientId: 'spinach', amount: 1, unit: 'cup' },
      { ingredientId: 'cardamom', amount: 0.25, unit: 'tsp' },
      { ingredientId: 'water', amount: 1.25, unit: 'cup', preparation: 'ice-cold' },
      { ingredientId: 'salt', amount: 1, unit: 'pinch' },
    ],
    advancePreparations: [
      {
        ingredientId: 'pistachio',
        method: 'soak',
        instruction: 'Cover the pistachios with cold water and soak in the fridge overnight.',
        leadMinutes: 480,
      },
    ],
    steps: [
      {
        text: 'Drain the soaked pistachios and rub them in a clean cloth to remove the loose skins. Chop a few for the top.',
        ingredientIds: ['pistachio'],
      },
      {
        text: 'Blend the rest with the oats, date and water for 1 minute, until a drop feels smooth between your fingers.',
        ingredientIds: ['oat', 'date', 'water'],
      },
      {
        text: 'Add the banana, spinach, cardamom and salt and blend until the colour is even.',
        ingredientIds: ['banana', 'spinach', 'cardamom', 'salt'],
      },
      { text: 'Pour over ice and sprinkle with the chopped nuts.', ingredientIds: [] },
    ],
    storageNote: 'Drink at once, or keep sealed in the fridge for up to 24 hours.',
    illustration: {
      form: 'smoothie-glass',
      baseIngredientIds: ['pistachio', 'spinach', 'banana'],
      toppingIngredientIds: ['pistachio'],
    },
  },
  {
    id: 'grape-parsley-smoothie',
    title: 'Green grape and parsley smoothie',
    description:
      'Frozen grapes and green apple give this herby, lemony smoothie the sparkle of sherbet.',
    category: 'smoothie',
    slots: ['breakfast'],
    prepMinutes: 7,
    servings: 1,
    equipmentIds: ['knife', 'blender', 'strainer'],
    tags: ['green', 'herby', 'tangy'],
    ingredients: [
      { ingredientId: 'grape', amount: 1, unit: 'cup', preparation: 'green, seedless' },
      { ingredientId: 'green-apple', amount: 0.5, unit: 'piece', preparation: 'cored and chopped' },
      { ingredientId: 'parsley', amount: 0.25, unit: 'cup', preparation: 'leaves only' },
      { ingredientId: 'buckwheat', amount: 1 / 3, unit: 'cup', preparation: 'raw, not toasted' },
      { ingredientId: 'sunflower-seed', amount: 3, unit: 'tbsp' },
      { ingredientId: 'chia-seed', amount: 1, unit: 'tbsp' },
      { ingredientId: 'lemon', amount: 0.25, unit: 'piece', preparation: 'juiced' },
      { ingredientId: 'water', amount: 0.75, unit: 'cup' },
    ],
    advancePreparations: [
      {
        ingredientId: 'grape',
        method: 'freeze',
        instruction: 'Pull the grapes from their stalks, rinse and dry them, and freeze overnight.',
        leadMinutes: 480,
      },
      {
        ingredientId: 'buckwheat',
        method: 'soak',
        instruction:
          'Cover the buckwheat with plenty of cold water and soak it in the fridge overnight.',
        leadMinutes: 480,
      },
      {
        ingredientId: 'sunflower-seed',
        method: 'soak',
        instruction: 'Cover the sunflower seeds with cold water and soak in the fridge overnight.',
        leadMinutes: 480,
      },
      {
        ingredientId: 'chia-seed',
        method: 'soak',
        instruction:
          'Stir the chia seeds into four times their volume of water, cover and soak in the fridge overnight.',
        leadMinutes: 480,
      },
    ],
    steps: [
      {
        text: 'Tip the soaked buckwheat and sunflower seeds into a strainer and rinse until the water runs clear.',
        ingredientIds: ['buckwheat', 'sunflower-seed'],
      },
      {
        text: 'Blend them with the soaked chia, parsley and water until you have a smooth, pale green milk.',
        ingredientIds: ['chia-seed', 'parsley', 'water'],
      },
      {
        text: 'Add the apple, lemon juice and frozen grapes, and blend for 45 seconds, until the skins are broken down and the jug is frosted.',
        ingredientIds: ['green-apple', 'lemon', 'grape'],
      },
    ],
    storageNote: 'Drink at once, while it is icy.',
    illustration: {
      form: 'smoothie-glass',
      baseIngredientIds: ['grape', 'parsley', 'green-apple'],
      toppingIngredientIds: ['grape', 'parsley'],
    },
  },
  {
    id: 'honeydew-basil-frappe',
    title: 'Honeydew and basil frappé',
    description:
      'An icy, pale jade glass of melon, basil and lime, smoothed with a little avocado.',
    category: 'smoothie',
    slots: ['snack'],
    prepMinutes: 6,
    servings: 1,
    equipmentIds: ['knife', 'blender'],
    tags: ['green', 'summer', 'light'],
    ingredients: [
      { ingredientId: 'honeydew-melon', amount: 0.25, unit: 'piece', preparation: 'ripe' },
      { ingredientId: 'basil', amount: 2, unit: 'tbsp', preparation: 'leaves only' },
      { ingredientId: 'avocado', amount: 0.25, unit: 'piece', preparation: 'peeled and stoned' },
      { ingredientId: 'lime', amount: 0.5, unit: 'piece', preparation: 'juiced' },
      { ingredientId: 'maple-syrup', amount: 1, unit: 'tsp' },
      { ingredientId: 'water', amount: 0.5, unit: 'cup', preparation: 'cold' },
    ],
    advancePreparations: [
      {
        ingredientId: 'honeydew-melon',
        method: 'freeze',
        instruction:
          'Scrub the melon, remove the rind and seeds, cube the flesh and freeze it overnight.',
        leadMinutes: 480,
      },
    ],
    steps: [
      {
        text: 'Blend the avocado, lime juice, maple syrup and water to a thin cream.',
        ingredientIds: ['avocado', 'lime', 'maple-syrup', 'water'],
      },
      {
        text: 'Add the frozen honeydew and pulse until it becomes a fine slush.',
        ingredientIds: ['honeydew-melon'],
      },
      {
        text: 'Add the basil and blend for 5 seconds, until flecked with green, then pour into a chilled glass.',
        ingredientIds: ['basil'],
      },
    ],
    storageNote: 'Drink at once, before it melts and separates.',
    illustration: {
      form: 'smoothie-glass',
      baseIngredientIds: ['honeydew-melon', 'avocado'],
      toppingIngredientIds: ['honeydew-melon', 'basil', 'lime'],
    },
  },
  {
    id: 'vietnamese-avocado-shake',
    title: 'Vietnamese avocado shake',
    description:
      'Sinh tố bơ treats avocado as a dessert, and this one is sweet, cold and almost too thick for a straw.',
    category: 'smoothie',
    slots: ['snack'],
    prepMinutes: 5,
    servings: 2,
    equipmentIds: ['knife', 'blender'],
    tags: ['vietnamese-inspired', 'green', 'creamy'],
    ingredients: [
      { ingredientId: 'avocado', amount: 1, unit: 'piece', preparation: 'ripe' },
      { ingredientId: 'coconut-milk', amount: 2, unit: 'tbsp', preparation: 'full-fat' },
      { ingredientId: 'coconut-water', amount: 1.5, unit: 'cup', preparation: 'chilled' },
      { ingredientId: 'maple-syrup', amount: 2, unit: 'tbsp' },
      { ingredientId: 'lime', amount: 0.5, unit: 'piece', preparation: 'juiced' },
      { ingredientId: 'salt', amount: 1, unit: 'pinch' },
    ],
    advancePreparations: [],
    steps: [
      {
        text: 'Scoop the avocado into the blender, leaving out the stone and any brown patches.',
        ingredientIds: ['avocado'],
      },
      {
        text: 'Add the coconut water, maple syrup, lime juice, salt and a large handful of ice.',
        ingredientIds: ['coconut-water', 'maple-syrup', 'lime', 'salt'],
      },
      {
        text: 'Blend for 40 seconds, until the ice is silent and the shake folds over on itself.',
        ingredientIds: [],
      },
      {
        text: 'Pour into short glasses, drizzle with the coconut milk and serve with a spoon.',
        ingredientIds: ['coconut-milk'],
      },
    ],
    storageNote: 'Best at once. A spare glass keeps for 12 hours, tightly covered, in the fridge.',
    illustration: {
      form: 'smoothie-glass',
      baseIngredientIds: ['avocado'],
      toppingIngredientIds: ['avocado', 'lime'],
    },
  },
  {
    id: 'salted-cucumber-lassi',
    title: 'Salted cucumber lassi',
    description:
      'A tangy, savoury cooler with cumin and mint, for afternoons when you have had enough sweet fruit.',
    category: 'smoothie',
    slots: ['snack'],
    prepMinutes: 6,
    servings: 1,
    equipmentIds: ['knife', 'blender', 'peeler'],
    tags: ['indian-inspired', 'savoury', 'green'],
    ingredients: [
      { ingredientId: 'cucumber', amount: 0.5, unit: 'piece', preparation: 'chilled' },
      { ingredientId: 'sunflower-seed', amount: 3, unit: 'tbsp' },
      { ingredientId: 'hemp-seed', amount: 2, unit: 'tbsp' },
      { ingredientId: 'lemon', amount: 0.5, unit: 'piece', preparation: 'juiced' },
      { ingredientId: 'mint', amount: 2, unit: 'tbsp', preparation: 'leaves only' },
      { ingredientId: 'cumin', amount: 0.25, unit: 'tsp' },
      { ingredientId: 'salt', amount: 2, unit: 'pinch' },
      { ingredientId: 'water', amount: 2 / 3, unit: 'cup', preparation: 'ice-cold' },
    ],
    advancePreparations: [
      {
        ingredientId: 'sunflower-seed',
        method: 'soak',
        instruction: 'Cover the sunflower seeds with cold water and soak in the fridge overnight.',
        leadMinutes: 480,
      },
    ],
    steps: [
      {
        text: 'Rinse the soaked sunflower seeds and blend with the hemp seeds, lemon juice and water for 1 minute, until like thin yoghurt.',
        ingredientIds: ['sunflower-seed', 'hemp-seed', 'lemon', 'water'],
      },
      {
        text: 'Peel and chop the cucumber, and add it with the mint, salt and most of the cumin.',
        ingredientIds: ['cucumber', 'mint', 'salt', 'cumin'],
      },
      {
        text: 'Blend until a good froth forms, then pour over ice and dust with the last of the cumin.',
        ingredientIds: [],
      },
    ],
    storageNote: 'Keeps for 24 hours in a sealed jar in the fridge. Shake well.',
    illustration: {
      form: 'smoothie-glass',
      baseIngredientIds: ['cucumber', 'sunflower-seed'],
      toppingIngredientIds: ['mint', 'cucumber'],
    },
  },
];
