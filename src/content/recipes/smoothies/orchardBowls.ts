import type { Recipe } from '@/domain/recipe/recipe';

export const orchardBowlRecipes: Recipe[] = [
  {
    id: 'berry-breakfast-bowl',
    title: 'Berry breakfast bowl',
    description:
      'A thick violet bowl of blueberries and banana under strawberries, chewy fig and seeds, with nothing to prepare the night before.',
    category: 'smoothie',
    slots: ['breakfast'],
    prepMinutes: 8,
    servings: 1,
    equipmentIds: ['knife', 'blender'],
    tags: ['berry', 'bowl', 'everyday'],
    ingredients: [
      { ingredientId: 'banana', amount: 1.5, unit: 'piece', preparation: 'ripe and peeled' },
      { ingredientId: 'blueberry', amount: 1, unit: 'cup', preparation: 'chilled' },
      { ingredientId: 'hemp-seed', amount: 3, unit: 'tbsp' },
      { ingredientId: 'flaxseed', amount: 1, unit: 'tbsp' },
      { ingredientId: 'lemon', amount: 0.25, unit: 'piece', preparation: 'juiced' },
      { ingredientId: 'water', amount: 2, unit: 'tbsp' },
      { ingredientId: 'strawberry', amount: 0.5, unit: 'cup', preparation: 'hulled and sliced' },
      { ingredientId: 'dried-fig', amount: 2, unit: 'tbsp', preparation: 'chopped' },
      { ingredientId: 'pumpkin-seed', amount: 1, unit: 'tbsp' },
    ],
    advancePreparations: [],
    steps: [
      {
        text: 'Slice a few rounds from the banana and set them aside with a small handful of the blueberries.',
        ingredientIds: ['banana', 'blueberry'],
      },
      {
        text: 'Blend the rest of the banana and blueberries with the hemp seeds, flaxseed, lemon juice and water for about 45 seconds, until the skins are only tiny specks.',
        ingredientIds: ['hemp-seed', 'flaxseed', 'lemon', 'water'],
      },
      {
        text: 'Scrape into a bowl and leave for 3 minutes, until thick enough for a berry to sit on top.',
        ingredientIds: [],
      },
      {
        text: 'Arrange the strawberries and the reserved fruit in rows, then scatter with the dried fig and pumpkin seeds.',
        ingredientIds: ['strawberry', 'dried-fig', 'pumpkin-seed'],
      },
    ],
    storageNote: 'Eat straight away, as the base darkens and sets when it stands.',
    illustration: {
      form: 'smoothie-bowl',
      baseIngredientIds: ['blueberry', 'banana'],
      toppingIngredientIds: ['strawberry', 'banana', 'blueberry', 'pumpkin-seed', 'dried-fig'],
    },
  },
  {
    id: 'black-forest-bowl',
    title: 'Black Forest bowl',
    description:
      'Frozen cherries and dark cacao, whipped as thick as mousse and finished with more cherries and crisp almonds.',
    category: 'smoothie',
    slots: ['breakfast'],
    prepMinutes: 10,
    servings: 1,
    equipmentIds: ['knife', 'strainer', 'blender'],
    tags: ['chocolate', 'bowl', 'german-inspired'],
    ingredients: [
      { ingredientId: 'cherry', amount: 1.25, unit: 'cup', preparation: 'pitted' },
      { ingredientId: 'buckwheat', amount: 0.25, unit: 'cup', preparation: 'raw, not toasted' },
      { ingredientId: 'chia-seed', amount: 1, unit: 'tbsp' },
      { ingredientId: 'cacao-powder', amount: 2, unit: 'tbsp' },
      { ingredientId: 'date', amount: 1, unit: 'piece', preparation: 'pitted' },
      { ingredientId: 'almond-butter', amount: 1, unit: 'tbsp' },
      { ingredientId: 'water', amount: 1 / 3, unit: 'cup' },
      { ingredientId: 'vanilla-extract', amount: 0.5, unit: 'tsp' },
      { ingredientId: 'salt', amount: 1, unit: 'pinch' },
      { ingredientId: 'almond', amount: 1, unit: 'tbsp', preparation: 'chopped' },
    ],
    advancePreparations: [
      {
        ingredientId: 'cherry',
        method: 'freeze',
        instruction:
          'Stone the cherries and freeze them in a single layer overnight, keeping a handful in the fridge for the top.',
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
        ingredientId: 'chia-seed',
        method: 'soak',
        instruction:
          'Stir the chia seeds into four times their volume of water, cover and soak in the fridge overnight.',
        leadMinutes: 480,
      },
    ],
    steps: [
      {
        text: 'Rinse the soaked buckwheat until it no longer feels slippery, and drain well.',
        ingredientIds: ['buckwheat'],
      },
      {
        text: 'Blend it with the soaked chia, cacao, date, almond butter, water, vanilla and salt for 1 minute, until glossy.',
        ingredientIds: [
          'chia-seed',
          'cacao-powder',
          'date',
          'almond-butter',
          'water',
          'vanilla-extract',
          'salt',
        ],
      },
      {
        text: 'Add the frozen cherries and pulse, stopping to scrape down the jug, until the mixture holds a soft peak.',
        ingredientIds: ['cherry'],
      },
      {
        text: 'Spoon into a bowl, halve the cherries from the fridge and pile them on with the almonds.',
        ingredientIds: ['almond'],
      },
    ],
    storageNote: 'Eat at once, while it is still frosty.',
    illustration: {
      form: 'smoothie-bowl',
      baseIngredientIds: ['cacao-powder', 'cherry'],
      toppingIngredientIds: ['cherry', 'almond', 'buckwheat'],
    },
  },
  {
    id: 'peach-melba-bowl',
    title: 'Peach Melba bowl',
    description:
      'Vanilla peach cream with a sharp ripple of crushed raspberries, after the classic dessert.',
    category: 'smoothie',
    slots: ['breakfast'],
    prepMinutes: 10,
    servings: 1,
    equipmentIds: ['knife', 'blender'],
    tags: ['summer', 'bowl', 'french-inspired'],
    ingredients: [
      { ingredientId: 'peach', amount: 2, unit: 'piece', preparation: 'ripe' },
      { ingredientId: 'oat', amount: 0.5, unit: 'cup' },
      { ingredientId: 'almond', amount: 3, unit: 'tbsp' },
      { ingredientId: 'vanilla-extract', amount: 0.5, unit: 'tsp' },
      { ingredientId: 'water', amount: 0.5, unit: 'cup' },
      { ingredientId: 'raspberry', amount: 0.75, unit: 'cup' },
      { ingredientId: 'maple-syrup', amount: 2, unit: 'tsp' },
      { ingredientId: 'chia-seed', amount: 2, unit: 'tsp' },
    ],
    advancePreparations: [
      {
        ingredientId: 'peach',
        method: 'freeze',
        instruction:
          'Stone and slice the peaches and freeze them overnight, keeping a few slices covered in the fridge for the top.',
        leadMinutes: 480,
      },
      {
        ingredientId: 'almond',
        method: 'soak',
        instruction: 'Cover the almonds with cold water and soak in the fridge overnight.',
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
        text: 'Crush half the raspberries with the maple syrup and soaked chia until they look like runny jam.',
        ingredientIds: ['raspberry', 'maple-syrup', 'chia-seed'],
      },
      {
        text: 'Drain the soaked almonds and blend with the oats, vanilla and water for 1 minute, to a thick, smooth cream.',
        ingredientIds: ['almond', 'oat', 'vanilla-extract', 'water'],
      },
      {
        text: 'Add the frozen peaches and blend in short bursts until no icy lumps remain.',
        ingredientIds: ['peach'],
      },
      {
        text: 'Spoon into a bowl, drag the crushed berries through it and top with the whole raspberries and the reserved peach.',
        ingredientIds: [],
      },
    ],
    storageNote: 'Eat at once, before the ripple melts in.',
    illustration: {
      form: 'smoothie-bowl',
      baseIngredientIds: ['peach', 'oat'],
      toppingIngredientIds: ['raspberry', 'peach', 'almond'],
    },
  },
  {
    id: 'blackberry-crumble-bowl',
    title: 'Blackberry apple crumble bowl',
    description:
      'Inky blackberry and apple under a cinnamon crumble that you rub together with your fingers.',
    category: 'smoothie',
    slots: ['breakfast'],
    prepMinutes: 10,
    servings: 1,
    equipmentIds: ['knife', 'blender'],
    tags: ['autumn', 'bowl', 'british'],
    ingredients: [
      { ingredientId: 'blackberry', amount: 1.25, unit: 'cup' },
      { ingredientId: 'apple', amount: 1, unit: 'piece', preparation: 'cored and chopped' },
      { ingredientId: 'oat', amount: 0.5, unit: 'cup' },
      { ingredientId: 'pumpkin-seed', amount: 2, unit: 'tbsp' },
      { ingredientId: 'date', amount: 1, unit: 'piece', preparation: 'soft, pitted' },
      { ingredientId: 'sunflower-seed-butter', amount: 2, unit: 'tsp' },
      { ingredientId: 'flaxseed', amount: 1, unit: 'tbsp' },
      { ingredientId: 'water', amount: 1 / 3, unit: 'cup' },
      { ingredientId: 'cinnamon', amount: 0.25, unit: 'tsp' },
      { ingredientId: 'salt', amount: 1, unit: 'pinch' },
    ],
    advancePreparations: [],
    steps: [
      {
        text: 'Pulse half the oats with the pumpkin seeds, date, cinnamon and salt in a dry blender until coarse. Tip out and rub with your fingers until it clumps.',
        ingredientIds: ['oat', 'pumpkin-seed', 'date', 'cinnamon', 'salt'],
      },
      {
        text: 'Set aside a few blackberries and a little of the apple.',
        ingredientIds: ['blackberry', 'apple'],
      },
      {
        text: 'Blend the remaining fruit and oats with the sunflower seed butter, flaxseed and water for 1 minute, until deep purple and as thick as porridge.',
        ingredientIds: ['sunflower-seed-butter', 'flaxseed', 'water'],
      },
      {
        text: 'Pour into a bowl, cover half with the crumble and finish with the reserved fruit.',
        ingredientIds: [],
      },
    ],
    storageNote:
      'The base keeps for 24 hours, covered, in the fridge. Store the crumble separately so that it stays crisp.',
    illustration: {
      form: 'smoothie-bowl',
      baseIngredientIds: ['blackberry', 'apple'],
      toppingIngredientIds: ['oat', 'blackberry', 'apple', 'pumpkin-seed'],
    },
  },
  {
    id: 'beet-raspberry-bowl',
    title: 'Beet and raspberry bowl',
    description:
      'A shocking pink bowl in which raspberries and orange do the talking and beet adds a quiet sweetness.',
    category: 'smoothie',
    slots: ['breakfast'],
    prepMinutes: 10,
    servings: 1,
    equipmentIds: ['knife', 'grater', 'peeler', 'strainer', 'blender'],
    tags: ['berry', 'bowl', 'bright'],
    ingredients: [
      { ingredientId: 'beet', amount: 0.5, unit: 'piece', preparation: 'peeled' },
      { ingredientId: 'raspberry', amount: 1, unit: 'cup' },
      { ingredientId: 'orange', amount: 1, unit: 'piece' },
      { ingredientId: 'buckwheat', amount: 0.25, unit: 'cup', preparation: 'raw, not toasted' },
      { ingredientId: 'chia-seed', amount: 1, unit: 'tbsp' },
      { ingredientId: 'hemp-seed', amount: 2.5, unit: 'tbsp' },
      { ingredientId: 'date', amount: 1, unit: 'piece', preparation: 'pitted' },
      { ingredientId: 'water', amount: 3, unit: 'tbsp' },
      { ingredientId: 'salt', amount: 1, unit: 'pinch' },
    ],
    advancePreparations: [
      {
        ingredientId: 'raspberry',
        method: 'freeze',
        instruction:
          'Freeze the raspberries in a single layer overnight, keeping a few in the fridge for the top.',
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
        ingredientId: 'chia-seed',
        method: 'soak',
        instruction:
          'Stir the chia seeds into four times their volume of water, cover and soak in the fridge overnight.',
        leadMinutes: 480,
      },
    ],
    steps: [
      {
        text: 'Grate a little zest from the orange, then peel it and remove any pips. Grate the beet finely. Rinse and drain the soaked buckwheat.',
        ingredientIds: ['orange', 'beet', 'buckwheat'],
      },
      {
        text: 'Blend the zest, half the orange, the beet and buckwheat with the soaked chia, date, water, salt and most of the hemp seeds for 1 minute, until no shreds remain.',
        ingredientIds: ['chia-seed', 'date', 'water', 'salt', 'hemp-seed'],
      },
      {
        text: 'Add the frozen raspberries and pulse until the mixture is as thick as a soft sorbet.',
        ingredientIds: ['raspberry'],
      },
      {
        text: 'Scrape into a bowl. Slice the rest of the orange and lay it on top with the fresh raspberries and remaining hemp seeds.',
        ingredientIds: [],
      },
    ],
    storageNote: 'Eat at once, while it is cold and thick.',
    illustration: {
      form: 'smoothie-bowl',
      baseIngredientIds: ['raspberry', 'beet'],
      toppingIngredientIds: ['orange', 'raspberry', 'hemp-seed'],
    },
  },
  {
    id: 'fig-halva-bowl',
    title: 'Fig and halva bowl',
    description:
      'Frozen banana and tahini taste just like halva ice cream, here with ripe figs and pistachios.',
    category: 'smoothie',
    slots: ['breakfast'],
    prepMinutes: 8,
    servings: 1,
    equipmentIds: ['knife', 'blender'],
    tags: ['middle eastern', 'bowl', 'creamy'],
    ingredients: [
      { ingredientId: 'banana', amount: 1.5, unit: 'piece' },
      { ingredientId: 'oat', amount: 0.5, unit: 'cup' },
      { ingredientId: 'tahini', amount: 1.5, unit: 'tbsp' },
      { ingredientId: 'water', amount: 0.5, unit: 'cup' },
      { ingredientId: 'cardamom', amount: 2, unit: 'pinch' },
      { ingredientId: 'salt', amount: 1, unit: 'pinch' },
      { ingredientId: 'fig', amount: 2, unit: 'piece', preparation: 'quartered' },
      { ingredientId: 'pistachio', amount: 1.5, unit: 'tbsp', preparation: 'chopped' },
    ],
    advancePreparations: [
      {
        ingredientId: 'banana',
        method: 'freeze',
        instruction:
          'Peel and slice the banana, then freeze the slices in a single layer overnight.',
        leadMinutes: 480,
      },
    ],
    steps: [
      {
        text: 'Grind the oats in a dry blender for 20 seconds, until powdery.',
        ingredientIds: ['oat'],
      },
      {
        text: 'Add the water, cardamom, salt and most of the tahini, and blend to a smooth batter.',
        ingredientIds: ['water', 'cardamom', 'salt', 'tahini'],
      },
      {
        text: 'Drop in the frozen banana and pulse, scraping down the jug, until it turns from crumbly to creamy.',
        ingredientIds: ['banana'],
      },
      {
        text: 'Swirl into a bowl, press in the figs cut side up, and finish with the pistachios and the last of the tahini.',
        ingredientIds: ['fig', 'pistachio'],
      },
    ],
    storageNote: 'Eat at once, as it melts quickly.',
    illustration: {
      form: 'smoothie-bowl',
      baseIngredientIds: ['banana', 'tahini'],
      toppingIngredientIds: ['fig', 'pistachio', 'banana', 'tahini'],
    },
  },
];
