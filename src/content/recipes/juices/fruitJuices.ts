import type { Recipe } from '@/domain/recipe/recipe';

export const fruitJuiceRecipes: Recipe[] = [
  {
    id: 'grapefruit-rosemary-juice',
    title: 'Pink grapefruit and rosemary',
    description: 'Bittersweet pink grapefruit with a hint of rosemary, as grown-up as an aperitif.',
    category: 'juice',
    slots: ['breakfast', 'snack'],
    prepMinutes: 8,
    servings: 1,
    equipmentIds: ['knife', 'blender', 'strainer'],
    tags: ['citrus', 'herby', 'morning'],
    ingredients: [
      { ingredientId: 'grapefruit', amount: 1.5, unit: 'piece', preparation: 'pink or red' },
      { ingredientId: 'rosemary', amount: 0.5, unit: 'tsp', preparation: 'leaves only' },
      { ingredientId: 'maple-syrup', amount: 2, unit: 'tsp' },
      { ingredientId: 'salt', amount: 1, unit: 'pinch' },
      { ingredientId: 'water', amount: 0.25, unit: 'cup', preparation: 'cold' },
    ],
    advancePreparations: [],
    steps: [
      {
        text: 'Bruise the rosemary in a jug with the maple syrup and salt, using the back of a spoon, until fragrant.',
        ingredientIds: ['rosemary', 'maple-syrup', 'salt'],
      },
      {
        text: 'Cut all the peel and white pith from the grapefruit and remove the pips.',
        ingredientIds: ['grapefruit'],
      },
      {
        text: 'Blend the flesh with the water for just 15 seconds, as longer makes it bitter, and stir it into the jug.',
        ingredientIds: ['water'],
      },
      {
        text: 'Leave for 2 minutes, then press through a strainer into a glass of ice.',
        ingredientIds: [],
      },
    ],
    storageNote: 'Drink at once, or keep sealed in the fridge for up to 12 hours.',
    illustration: {
      form: 'juice-glass',
      baseIngredientIds: ['grapefruit'],
      toppingIngredientIds: ['grapefruit', 'rosemary'],
    },
  },
  {
    id: 'watermelon-agua-fresca',
    title: 'Watermelon agua fresca',
    description:
      'A thirst-quenching jug of watermelon and lime, with chilli salt on the rim of the glass.',
    category: 'juice',
    slots: ['snack'],
    prepMinutes: 8,
    servings: 2,
    equipmentIds: ['knife', 'blender', 'strainer'],
    tags: ['mexican-inspired', 'summer', 'light'],
    ingredients: [
      { ingredientId: 'watermelon', amount: 5, unit: 'cup', preparation: 'cubed and chilled' },
      { ingredientId: 'lime', amount: 1, unit: 'piece', preparation: 'halved' },
      { ingredientId: 'water', amount: 0.5, unit: 'cup', preparation: 'cold' },
      { ingredientId: 'chilli-powder', amount: 1, unit: 'pinch', preparation: 'mild' },
      { ingredientId: 'salt', amount: 2, unit: 'pinch' },
    ],
    advancePreparations: [],
    steps: [
      {
        text: 'Mix the chilli powder and salt on a saucer. Rub the cut lime along part of each rim and dip it in.',
        ingredientIds: ['chilli-powder', 'salt', 'lime'],
      },
      {
        text: 'Blend the watermelon and water on a low speed for 20 seconds, until liquid but with any seeds still whole.',
        ingredientIds: ['watermelon', 'water'],
      },
      { text: 'Strain into a jug and squeeze in the lime.', ingredientIds: [] },
      {
        text: 'Fill the glasses with ice and pour carefully, keeping clear of the rims.',
        ingredientIds: [],
      },
    ],
    storageNote: 'Keeps for 24 hours in a covered jug in the fridge. Stir well, as it separates.',
    illustration: {
      form: 'juice-glass',
      baseIngredientIds: ['watermelon'],
      toppingIngredientIds: ['lime', 'watermelon'],
    },
  },
  {
    id: 'pomegranate-orange-juice',
    title: 'Istanbul pomegranate juice',
    description:
      'Garnet pomegranate softened with orange, as it is pressed on street corners in Istanbul.',
    category: 'juice',
    slots: ['breakfast', 'snack'],
    prepMinutes: 10,
    servings: 1,
    equipmentIds: ['knife', 'blender', 'strainer'],
    tags: ['turkish-inspired', 'winter', 'tart'],
    ingredients: [
      { ingredientId: 'pomegranate', amount: 1, unit: 'piece', preparation: 'heavy for its size' },
      { ingredientId: 'orange', amount: 1, unit: 'piece', preparation: 'halved' },
      { ingredientId: 'water', amount: 0.25, unit: 'cup', preparation: 'cold' },
    ],
    advancePreparations: [],
    steps: [
      {
        text: 'Score the pomegranate into quarters and break it apart in a bowl of water. The seeds sink, so skim off the bitter pith and drain.',
        ingredientIds: ['pomegranate'],
      },
      {
        text: 'Pulse the seeds in the blender with the measured water for 10 seconds, until they burst but their white centres are whole.',
        ingredientIds: ['water'],
      },
      {
        text: 'Strain into a jug, pressing until the last red drops are through.',
        ingredientIds: [],
      },
      {
        text: 'Squeeze in the orange, stir and serve in a small glass.',
        ingredientIds: ['orange'],
      },
    ],
    storageNote: 'Keeps for 24 hours in a sealed jar in the fridge.',
    illustration: {
      form: 'juice-glass',
      baseIngredientIds: ['pomegranate'],
      toppingIngredientIds: ['orange', 'pomegranate'],
    },
  },
  {
    id: 'cantaloupe-lemongrass-juice',
    title: 'Cantaloupe and lemongrass juice',
    description: 'Ripe melon perfumed with lemongrass and lengthened with coconut water.',
    category: 'juice',
    slots: ['snack'],
    prepMinutes: 10,
    servings: 1,
    equipmentIds: ['knife', 'blender', 'strainer'],
    tags: ['thai-inspired', 'fragrant', 'summer'],
    ingredients: [
      { ingredientId: 'cantaloupe', amount: 0.5, unit: 'piece', preparation: 'ripe and chilled' },
      {
        ingredientId: 'lemongrass',
        amount: 1,
        unit: 'tbsp',
        preparation: 'tender centre, thinly sliced',
      },
      { ingredientId: 'coconut-water', amount: 0.5, unit: 'cup', preparation: 'chilled' },
      { ingredientId: 'lime', amount: 0.25, unit: 'piece', preparation: 'juiced' },
    ],
    advancePreparations: [],
    steps: [
      {
        text: 'Blend the lemongrass with the coconut water for 30 seconds, and leave it in the jug to infuse.',
        ingredientIds: ['lemongrass', 'coconut-water'],
      },
      {
        text: 'Scrub the cantaloupe, remove the rind and seeds, and chop the flesh.',
        ingredientIds: ['cantaloupe'],
      },
      {
        text: 'Add it with the lime juice and blend until completely liquid.',
        ingredientIds: ['lime'],
      },
      {
        text: 'Pour through a fine strainer to catch every woody thread, and serve over ice.',
        ingredientIds: [],
      },
    ],
    storageNote: 'Drink at once, or keep sealed in the fridge for up to 24 hours.',
    illustration: {
      form: 'juice-glass',
      baseIngredientIds: ['cantaloupe'],
      toppingIngredientIds: ['lime'],
    },
  },
  {
    id: 'strawberry-basil-juice',
    title: 'Strawberry and basil juice',
    description:
      'Strawberries at their ripest, with basil and a few drops of balsamic to deepen the flavour.',
    category: 'juice',
    slots: ['snack'],
    prepMinutes: 8,
    servings: 1,
    equipmentIds: ['knife', 'blender', 'strainer'],
    tags: ['italian-inspired', 'berry', 'summer'],
    ingredients: [
      { ingredientId: 'strawberry', amount: 2, unit: 'cup', preparation: 'hulled and halved' },
      { ingredientId: 'basil', amount: 2, unit: 'tbsp', preparation: 'leaves only' },
      { ingredientId: 'maple-syrup', amount: 2, unit: 'tsp' },
      { ingredientId: 'balsamic-vinegar', amount: 0.5, unit: 'tsp' },
      { ingredientId: 'water', amount: 0.5, unit: 'cup', preparation: 'cold' },
    ],
    advancePreparations: [],
    steps: [
      {
        text: 'Toss the strawberries with the maple syrup and balsamic vinegar. Leave for 3 minutes, until they glisten.',
        ingredientIds: ['strawberry', 'maple-syrup', 'balsamic-vinegar'],
      },
      { text: 'Blend them with the water for 20 seconds, until smooth.', ingredientIds: ['water'] },
      {
        text: 'Clap the basil between your hands, tear it and stir it in, rather than blending it, so that the juice stays red.',
        ingredientIds: ['basil'],
      },
      {
        text: 'Press through a fine strainer, crushing the leaves as you go, and pour over ice.',
        ingredientIds: [],
      },
    ],
    storageNote: 'Drink at once, or keep sealed in the fridge for up to 24 hours.',
    illustration: {
      form: 'juice-glass',
      baseIngredientIds: ['strawberry'],
      toppingIngredientIds: ['strawberry', 'basil'],
    },
  },
  {
    id: 'pineapple-passion-juice',
    title: 'Pineapple passion fruit juice',
    description:
      'Frothy pineapple and mint, a Brazilian juice-bar favourite, with passion fruit for perfume.',
    category: 'juice',
    slots: ['breakfast', 'snack'],
    prepMinutes: 10,
    servings: 1,
    equipmentIds: ['knife', 'blender', 'strainer'],
    tags: ['brazilian-inspired', 'tropical', 'tart'],
    ingredients: [
      {
        ingredientId: 'pineapple',
        amount: 1 / 3,
        unit: 'piece',
        preparation: 'ripe, peeled and chopped',
      },
      { ingredientId: 'passion-fruit', amount: 2, unit: 'piece', preparation: 'wrinkled' },
      { ingredientId: 'mint', amount: 1, unit: 'tbsp', preparation: 'leaves only' },
      { ingredientId: 'water', amount: 0.5, unit: 'cup', preparation: 'cold' },
    ],
    advancePreparations: [],
    steps: [
      {
        text: 'Blend the pineapple, core included, with the water for 1 minute, until pale and foamy.',
        ingredientIds: ['pineapple', 'water'],
      },
      {
        text: 'Scoop in the passion fruit, add the mint and pulse for 3 seconds, just to loosen the pulp from the seeds.',
        ingredientIds: ['passion-fruit', 'mint'],
      },
      { text: 'Strain into a jug, pressing until the fibres are dry.', ingredientIds: [] },
      { text: 'Pour over ice and spoon the foam on top.', ingredientIds: [] },
    ],
    storageNote: 'Keeps for 24 hours in a sealed jar in the fridge. Shake to bring back the froth.',
    illustration: {
      form: 'juice-glass',
      baseIngredientIds: ['pineapple', 'passion-fruit'],
      toppingIngredientIds: ['pineapple', 'mint'],
    },
  },
  {
    id: 'spiced-cloudy-apple-juice',
    title: 'Spiced cloudy apple juice',
    description:
      'Farm-shop apple juice from your own blender, with the spices of mulled cider served cold.',
    category: 'juice',
    slots: ['snack'],
    prepMinutes: 10,
    servings: 1,
    equipmentIds: ['knife', 'blender', 'strainer'],
    tags: ['autumn', 'spiced', 'everyday'],
    ingredients: [
      { ingredientId: 'apple', amount: 2, unit: 'piece', preparation: 'sweet, chilled' },
      { ingredientId: 'green-apple', amount: 0.5, unit: 'piece', preparation: 'chilled' },
      { ingredientId: 'lemon', amount: 0.25, unit: 'piece', preparation: 'juiced' },
      { ingredientId: 'water', amount: 0.5, unit: 'cup', preparation: 'cold' },
      { ingredientId: 'cinnamon', amount: 2, unit: 'pinch' },
      { ingredientId: 'allspice', amount: 1, unit: 'pinch' },
    ],
    advancePreparations: [],
    steps: [
      {
        text: 'Quarter and core the apples and the green apple, leaving the skins on, and chop them small.',
        ingredientIds: ['apple', 'green-apple'],
      },
      {
        text: 'Blend with the water, lemon juice, cinnamon and allspice for 1 minute, until like a loose sauce.',
        ingredientIds: ['water', 'lemon', 'cinnamon', 'allspice'],
      },
      {
        text: 'Line a strainer with a clean cloth, pour in the pulp and twist the cloth until no more juice runs. A juicer also works, with the spices stirred in afterwards.',
        ingredientIds: [],
      },
      {
        text: 'Stir and serve cold. It turns amber within minutes, as pressed juice should.',
        ingredientIds: [],
      },
    ],
    storageNote: 'Keeps for 24 hours in a sealed jar in the fridge.',
    illustration: {
      form: 'juice-glass',
      baseIngredientIds: ['apple'],
      toppingIngredientIds: ['apple'],
    },
  },
];
