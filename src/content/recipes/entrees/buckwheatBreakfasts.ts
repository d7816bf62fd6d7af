import type { Recipe } from '@/domain/recipe/recipe';

export const buckwheatBreakfastRecipes: Recipe[] = [
  {
    id: 'raspberry-buckwheat-porridge',
    title: 'Raspberry buckwheat porridge',
    description:
      'Soaked buckwheat blended with banana and raspberries into a cool, creamy pink porridge.',
    category: 'entree',
    slots: ['breakfast'],
    prepMinutes: 10,
    servings: 1,
    equipmentIds: ['strainer', 'blender'],
    tags: ['berry', 'creamy', 'make-ahead'],
    ingredients: [
      { ingredientId: 'buckwheat', amount: 1 / 3, unit: 'cup', preparation: 'raw, not toasted' },
      { ingredientId: 'banana', amount: 1, unit: 'piece', preparation: 'ripe' },
      { ingredientId: 'raspberry', amount: 1, unit: 'cup' },
      { ingredientId: 'sunflower-seed-butter', amount: 1, unit: 'tbsp' },
      { ingredientId: 'vanilla-extract', amount: 1 / 4, unit: 'tsp' },
      { ingredientId: 'salt', amount: 1, unit: 'pinch' },
      { ingredientId: 'water', amount: 3, unit: 'tbsp' },
      { ingredientId: 'pumpkin-seed', amount: 2, unit: 'tbsp' },
      { ingredientId: 'maple-syrup', amount: 1, unit: 'tsp' },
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
        text: 'Rinse the soaked buckwheat in a strainer until it no longer feels slippery. Set a spoonful aside.',
        ingredientIds: ['buckwheat'],
      },
      {
        text: 'Blend the rest with the banana, half the raspberries, the sunflower seed butter, vanilla, salt and water for 1 minute, until as thick and smooth as yoghurt.',
        ingredientIds: [
          'banana',
          'raspberry',
          'sunflower-seed-butter',
          'vanilla-extract',
          'salt',
          'water',
        ],
      },
      {
        text: 'Scrape into a bowl and top with the reserved buckwheat, the remaining raspberries, the pumpkin seeds and a thread of maple syrup.',
        ingredientIds: ['pumpkin-seed', 'maple-syrup'],
      },
    ],
    storageNote: 'Keeps for 24 hours, covered, in the fridge. Stir before adding the toppings.',
    illustration: {
      form: 'smoothie-bowl',
      baseIngredientIds: ['raspberry', 'buckwheat', 'banana'],
      toppingIngredientIds: ['raspberry', 'pumpkin-seed', 'buckwheat'],
    },
  },
  {
    id: 'apple-crumble-buckwheat-bowl',
    title: 'Apple crumble buckwheat bowl',
    description: 'Cinnamon apple and tender buckwheat under a sticky crumble of dates and seeds.',
    category: 'entree',
    slots: ['breakfast'],
    prepMinutes: 10,
    servings: 1,
    equipmentIds: ['knife', 'grater', 'strainer'],
    tags: ['spiced', 'autumn', 'no-blender'],
    ingredients: [
      { ingredientId: 'buckwheat', amount: 1 / 3, unit: 'cup', preparation: 'raw, not toasted' },
      { ingredientId: 'apple', amount: 1, unit: 'piece', preparation: 'cored' },
      { ingredientId: 'lemon', amount: 1 / 4, unit: 'piece', preparation: 'juiced' },
      { ingredientId: 'cinnamon', amount: 1 / 4, unit: 'tsp' },
      { ingredientId: 'flaxseed', amount: 1, unit: 'tbsp' },
      { ingredientId: 'date', amount: 2, unit: 'piece', preparation: 'pitted' },
      { ingredientId: 'pumpkin-seed', amount: 2, unit: 'tbsp' },
      { ingredientId: 'sunflower-seed', amount: 2, unit: 'tbsp' },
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
        text: 'Rinse the soaked buckwheat until the water runs clear, shake it dry and tip it into a bowl.',
        ingredientIds: ['buckwheat'],
      },
      {
        text: 'Grate in half the apple and dice the rest. Stir it all with the lemon juice, cinnamon and flaxseed, and leave for 3 minutes to turn saucy.',
        ingredientIds: ['apple', 'lemon', 'cinnamon', 'flaxseed'],
      },
      {
        text: 'Pile the dates, pumpkin seeds, sunflower seeds and salt on a board and chop them together until they clump into coarse crumbs.',
        ingredientIds: ['date', 'pumpkin-seed', 'sunflower-seed', 'salt'],
      },
      {
        text: 'Rub the crumble between your fingers as you scatter it over the bowl.',
        ingredientIds: [],
      },
    ],
    storageNote: 'Keeps for 24 hours in the fridge, with the crumble in a separate tub.',
    illustration: {
      form: 'muesli-bowl',
      baseIngredientIds: ['buckwheat'],
      toppingIngredientIds: ['apple', 'date', 'pumpkin-seed', 'sunflower-seed'],
    },
  },
  {
    id: 'kiwi-lime-buckwheat-parfait',
    title: 'Kiwi and lime buckwheat parfait',
    description:
      'Layers of tangy lime cream, nutty buckwheat and kiwi, with passion fruit spooned on top.',
    category: 'entree',
    slots: ['breakfast'],
    prepMinutes: 10,
    servings: 1,
    equipmentIds: ['knife', 'grater', 'strainer', 'blender'],
    tags: ['tropical', 'tangy', 'layered'],
    ingredients: [
      { ingredientId: 'buckwheat', amount: 1 / 3, unit: 'cup', preparation: 'raw, not toasted' },
      { ingredientId: 'maple-syrup', amount: 2, unit: 'tsp' },
      { ingredientId: 'hemp-seed', amount: 3, unit: 'tbsp' },
      { ingredientId: 'banana', amount: 1, unit: 'piece', preparation: 'ripe' },
      { ingredientId: 'lime', amount: 1 / 2, unit: 'piece', preparation: 'zested and juiced' },
      { ingredientId: 'water', amount: 2, unit: 'tbsp' },
      { ingredientId: 'salt', amount: 1, unit: 'pinch' },
      { ingredientId: 'kiwi', amount: 2, unit: 'piece', preparation: 'peeled and sliced' },
      { ingredientId: 'passion-fruit', amount: 1, unit: 'piece' },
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
        text: 'Rinse the soaked buckwheat well, pat it dry on a clean towel and toss with the maple syrup until shiny.',
        ingredientIds: ['buckwheat', 'maple-syrup'],
      },
      {
        text: 'Blend the hemp seeds, banana, lime zest and juice, water and salt for 1 minute, scraping down once, to a thick cream.',
        ingredientIds: ['hemp-seed', 'banana', 'lime', 'water', 'salt'],
      },
      {
        text: 'Press a few kiwi slices against the inside of a tall glass, then fill it with alternate layers of buckwheat, cream and the remaining kiwi.',
        ingredientIds: ['kiwi'],
      },
      {
        text: 'Halve the passion fruit and spoon its pulp over the top.',
        ingredientIds: ['passion-fruit'],
      },
    ],
    storageNote: 'Eat straight away, while the buckwheat still has some bite.',
    illustration: {
      form: 'pudding-jar',
      baseIngredientIds: ['hemp-seed', 'banana', 'buckwheat'],
      toppingIngredientIds: ['kiwi', 'passion-fruit', 'buckwheat'],
    },
  },
  {
    id: 'peach-ginger-buckwheat-cereal',
    title: 'Peach and ginger cereal bowl',
    description: 'Buckwheat, ripe peaches and goji berries in a cold, gingery sunflower milk.',
    category: 'entree',
    slots: ['breakfast'],
    prepMinutes: 10,
    servings: 1,
    equipmentIds: ['knife', 'grater', 'strainer', 'blender'],
    tags: ['summer', 'fruity', 'cereal'],
    ingredients: [
      { ingredientId: 'buckwheat', amount: 1 / 3, unit: 'cup', preparation: 'raw, not toasted' },
      { ingredientId: 'sunflower-seed', amount: 1 / 4, unit: 'cup' },
      { ingredientId: 'water', amount: 2 / 3, unit: 'cup' },
      { ingredientId: 'date', amount: 1, unit: 'piece', preparation: 'pitted' },
      { ingredientId: 'ginger', amount: 1, unit: 'tsp', preparation: 'grated' },
      { ingredientId: 'salt', amount: 1, unit: 'pinch' },
      { ingredientId: 'goji-berry', amount: 2, unit: 'tbsp' },
      { ingredientId: 'peach', amount: 2, unit: 'piece', preparation: 'ripe, stoned' },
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
        ingredientId: 'sunflower-seed',
        method: 'soak',
        instruction:
          'Cover the sunflower seeds for the cereal milk with cold water in their own jar and soak overnight in the fridge.',
        leadMinutes: 480,
      },
    ],
    steps: [
      {
        text: 'Drain and rinse the soaked sunflower seeds. Blend with the fresh water, date, ginger and salt for 1 minute, until white and frothy.',
        ingredientIds: ['sunflower-seed', 'water', 'date', 'ginger', 'salt'],
      },
      {
        text: 'Rinse the soaked buckwheat until it no longer feels slippery and put it in a deep bowl with the goji berries.',
        ingredientIds: ['buckwheat', 'goji-berry'],
      },
      {
        text: 'Pour on the milk and leave for 3 minutes, until the berries begin to plump.',
        ingredientIds: [],
      },
      {
        text: 'Cut the peaches into thin wedges over the bowl, to catch their juice, and fold half of them in. Fan the rest on top.',
        ingredientIds: ['peach'],
      },
    ],
    storageNote: 'Eat straight away. The milk alone keeps for 2 days in the fridge.',
    illustration: {
      form: 'muesli-bowl',
      baseIngredientIds: ['buckwheat', 'sunflower-seed'],
      toppingIngredientIds: ['peach', 'goji-berry'],
    },
  },
  {
    id: 'pear-cacao-buckwheat',
    title: 'Pear and cacao buckwheat',
    description:
      'Buckwheat stirred through a fudgy cacao and almond sauce, with ripe pear and soft prunes.',
    category: 'entree',
    slots: ['breakfast'],
    prepMinutes: 10,
    servings: 1,
    equipmentIds: ['knife', 'strainer'],
    tags: ['chocolate', 'autumn', 'no-blender'],
    ingredients: [
      { ingredientId: 'buckwheat', amount: 1 / 3, unit: 'cup', preparation: 'raw, not toasted' },
      { ingredientId: 'prune', amount: 3, unit: 'piece', preparation: 'pitted' },
      { ingredientId: 'almond-butter', amount: 1.5, unit: 'tbsp' },
      { ingredientId: 'cacao-powder', amount: 1, unit: 'tbsp' },
      { ingredientId: 'maple-syrup', amount: 2, unit: 'tsp' },
      { ingredientId: 'salt', amount: 1, unit: 'pinch' },
      { ingredientId: 'water', amount: 3, unit: 'tbsp' },
      { ingredientId: 'pear', amount: 1, unit: 'piece', preparation: 'ripe, cored' },
      { ingredientId: 'almond', amount: 1, unit: 'tbsp', preparation: 'chopped' },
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
        text: 'Stir the almond butter, cacao, maple syrup and salt to a stiff paste, then work in the water a little at a time until it is a glossy sauce.',
        ingredientIds: ['almond-butter', 'cacao-powder', 'maple-syrup', 'salt', 'water'],
      },
      {
        text: 'Rinse the soaked buckwheat until the water runs clear and drain it well. Chop the prunes, and fold both into the sauce until every grain is coated.',
        ingredientIds: ['buckwheat', 'prune'],
      },
      {
        text: 'Dice half the pear and stir it in. Slice the rest thinly, lay it on top and scatter with the almonds.',
        ingredientIds: ['pear', 'almond'],
      },
    ],
    storageNote: 'Keeps for 2 days, covered, in the fridge. Cut the pear as you serve it.',
    illustration: {
      form: 'muesli-bowl',
      baseIngredientIds: ['cacao-powder', 'buckwheat'],
      toppingIngredientIds: ['pear', 'prune', 'almond'],
    },
  },
];
