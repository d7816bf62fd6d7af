import type { Recipe } from '@/domain/recipe/recipe';

export const rootJuiceRecipes: Recipe[] = [
  {
    id: 'carrot-orange-sunrise',
    title: 'Carrot orange sunrise',
    description:
      'Sweet carrot and orange with a nip of ginger, glowing red at the bottom where the raspberries settle.',
    category: 'juice',
    slots: ['breakfast', 'snack'],
    prepMinutes: 10,
    servings: 1,
    equipmentIds: ['knife', 'blender', 'strainer'],
    tags: ['citrus', 'morning', 'layered'],
    ingredients: [
      {
        ingredientId: 'carrot',
        amount: 2,
        unit: 'piece',
        preparation: 'scrubbed and thinly sliced',
      },
      { ingredientId: 'orange', amount: 2, unit: 'piece', preparation: 'peeled' },
      { ingredientId: 'ginger', amount: 1, unit: 'tsp', preparation: 'chopped' },
      { ingredientId: 'water', amount: 0.5, unit: 'cup', preparation: 'cold' },
      { ingredientId: 'raspberry', amount: 0.25, unit: 'cup' },
      { ingredientId: 'maple-syrup', amount: 1, unit: 'tsp' },
    ],
    advancePreparations: [],
    steps: [
      {
        text: 'Press the raspberries through a fine strainer with a spoon, stir in the maple syrup and pour into a tall glass. Rinse the strainer.',
        ingredientIds: ['raspberry', 'maple-syrup'],
      },
      {
        text: 'Blend the oranges and water until liquid, then add the carrots and ginger and blend for 1 minute, to a fine pulp.',
        ingredientIds: ['orange', 'water', 'carrot', 'ginger'],
      },
      {
        text: 'Strain into a jug, pressing until the pulp is almost dry. A juicer also works, without the water.',
        ingredientIds: [],
      },
      {
        text: 'Fill the glass with ice and pour the juice in slowly over the back of a spoon, so that the red layer stays at the bottom.',
        ingredientIds: [],
      },
    ],
    storageNote:
      'Drink at once to enjoy the layers, or stir and keep covered in the fridge for up to 24 hours.',
    illustration: {
      form: 'juice-glass',
      baseIngredientIds: ['carrot', 'orange'],
      toppingIngredientIds: ['orange', 'raspberry'],
    },
  },
  {
    id: 'beet-apple-ginger-juice',
    title: 'Beet, apple and ginger juice',
    description:
      'The ruby juice-bar classic, with enough apple and lemon to keep the beet from tasting of the garden.',
    category: 'juice',
    slots: ['snack'],
    prepMinutes: 10,
    servings: 1,
    equipmentIds: ['knife', 'blender', 'strainer', 'peeler'],
    tags: ['earthy', 'spicy', 'everyday'],
    ingredients: [
      { ingredientId: 'beet', amount: 0.5, unit: 'piece', preparation: 'peeled and diced small' },
      { ingredientId: 'apple', amount: 2, unit: 'piece', preparation: 'cored and chopped' },
      { ingredientId: 'ginger', amount: 2, unit: 'tsp', preparation: 'sliced' },
      { ingredientId: 'water', amount: 0.5, unit: 'cup', preparation: 'cold' },
      { ingredientId: 'lemon', amount: 0.5, unit: 'piece', preparation: 'juiced' },
    ],
    advancePreparations: [],
    steps: [
      {
        text: 'Blend the beet, ginger and water first, for 30 seconds, until the hard pieces stop rattling.',
        ingredientIds: ['beet', 'ginger', 'water'],
      },
      {
        text: 'Add the apples a handful at a time and blend until the mixture is evenly crimson.',
        ingredientIds: ['apple'],
      },
      {
        text: 'Pour into a fine strainer over a jug and press with a ladle until the dripping stops.',
        ingredientIds: [],
      },
      {
        text: 'Stir in the lemon juice and serve over ice. Rinse the board promptly, as beet stains.',
        ingredientIds: ['lemon'],
      },
    ],
    storageNote: 'Drink at once, or keep in a sealed jar in the fridge for up to 24 hours.',
    illustration: {
      form: 'juice-glass',
      baseIngredientIds: ['beet', 'apple'],
      toppingIngredientIds: ['apple'],
    },
  },
  {
    id: 'golden-jamu-juice',
    title: 'Golden carrot jamu',
    description:
      'Turmeric, ginger and lime in the manner of a Javanese market drink, rounded out with pineapple and carrot.',
    category: 'juice',
    slots: ['snack'],
    prepMinutes: 10,
    servings: 1,
    equipmentIds: ['knife', 'blender', 'strainer'],
    tags: ['indonesian-inspired', 'spicy', 'tropical'],
    ingredients: [
      { ingredientId: 'pineapple', amount: 0.25, unit: 'piece', preparation: 'peeled and chopped' },
      { ingredientId: 'carrot', amount: 1, unit: 'piece', preparation: 'thinly sliced' },
      { ingredientId: 'ginger', amount: 2, unit: 'tsp', preparation: 'sliced' },
      { ingredientId: 'coconut-water', amount: 0.75, unit: 'cup', preparation: 'chilled' },
      { ingredientId: 'turmeric', amount: 0.25, unit: 'tsp' },
      { ingredientId: 'black-pepper', amount: 1, unit: 'pinch' },
      { ingredientId: 'lime', amount: 0.5, unit: 'piece', preparation: 'juiced' },
    ],
    advancePreparations: [],
    steps: [
      {
        text: 'Blend the pineapple, carrot and ginger with the coconut water for 1 minute, until frothy and fine.',
        ingredientIds: ['pineapple', 'carrot', 'ginger', 'coconut-water'],
      },
      {
        text: 'Strain into a jug, stirring the pulp to help it through and then pressing it dry.',
        ingredientIds: [],
      },
      {
        text: 'Stir the turmeric and black pepper into the lime juice until no lumps remain.',
        ingredientIds: ['turmeric', 'black-pepper', 'lime'],
      },
      {
        text: 'Whisk this into the jug and pour over ice before the spices settle.',
        ingredientIds: [],
      },
    ],
    storageNote: 'Keeps for 24 hours in a sealed glass jar in the fridge. Shake before drinking.',
    illustration: {
      form: 'juice-glass',
      baseIngredientIds: ['pineapple', 'carrot', 'turmeric'],
      toppingIngredientIds: ['lime'],
    },
  },
  {
    id: 'parsnip-pear-juice',
    title: 'Parsnip and pear juice',
    description:
      'Raw parsnip gives a surprisingly creamy, ivory juice that suits ripe pear and a breath of nutmeg.',
    category: 'juice',
    slots: ['snack'],
    prepMinutes: 10,
    servings: 1,
    equipmentIds: ['knife', 'blender', 'strainer', 'peeler'],
    tags: ['winter', 'mellow'],
    ingredients: [
      { ingredientId: 'parsnip', amount: 1, unit: 'piece', preparation: 'young, peeled' },
      { ingredientId: 'pear', amount: 2, unit: 'piece', preparation: 'ripe, cored and chopped' },
      { ingredientId: 'lemon', amount: 0.5, unit: 'piece', preparation: 'juiced' },
      { ingredientId: 'water', amount: 0.5, unit: 'cup', preparation: 'cold' },
      { ingredientId: 'nutmeg', amount: 1, unit: 'pinch' },
    ],
    advancePreparations: [],
    steps: [
      {
        text: 'Quarter the parsnip lengthways, cut out any woody centre and slice the rest thinly.',
        ingredientIds: ['parsnip'],
      },
      {
        text: 'Put the lemon juice and water in the blender first, so that the pears stay pale as you add them.',
        ingredientIds: ['lemon', 'water', 'pear'],
      },
      {
        text: 'Add the parsnip and blend for 1 minute, until it looks like a loose purée.',
        ingredientIds: [],
      },
      {
        text: 'Strain, pressing gently until only fibres remain, then pour into a glass and dust with the nutmeg.',
        ingredientIds: ['nutmeg'],
      },
    ],
    storageNote: 'Drink straight away, as it browns quickly.',
    illustration: {
      form: 'juice-glass',
      baseIngredientIds: ['parsnip', 'pear'],
      toppingIngredientIds: ['lemon', 'nutmeg'],
    },
  },
  {
    id: 'bramble-beet-juice',
    title: 'Bramble and beet juice',
    description:
      'Blackberries, grapes and a little beet make a dark, wine-like glass scented with thyme.',
    category: 'juice',
    slots: ['snack'],
    prepMinutes: 10,
    servings: 1,
    equipmentIds: ['knife', 'blender', 'strainer', 'grater'],
    tags: ['berry', 'autumn', 'herby'],
    ingredients: [
      { ingredientId: 'blackberry', amount: 1, unit: 'cup' },
      { ingredientId: 'grape', amount: 1.25, unit: 'cup', preparation: 'red or black, seedless' },
      { ingredientId: 'beet', amount: 0.25, unit: 'piece', preparation: 'scrubbed' },
      { ingredientId: 'thyme', amount: 0.5, unit: 'tsp', preparation: 'leaves only' },
      { ingredientId: 'water', amount: 1 / 3, unit: 'cup', preparation: 'cold' },
    ],
    advancePreparations: [],
    steps: [
      {
        text: 'Grate the beet and blend it with the grapes, thyme and water for 40 seconds, until smooth.',
        ingredientIds: ['beet', 'grape', 'thyme', 'water'],
      },
      {
        text: 'Add the blackberries and pulse just until they collapse, leaving their pips whole so that the juice is not bitter.',
        ingredientIds: ['blackberry'],
      },
      {
        text: 'Rub through a fine strainer with the back of a spoon until only pips and skins remain.',
        ingredientIds: [],
      },
      {
        text: 'Scrape the underside of the strainer into the jug, stir and serve cold.',
        ingredientIds: [],
      },
    ],
    storageNote: 'Keeps for 24 hours in a sealed jar in the fridge.',
    illustration: {
      form: 'juice-glass',
      baseIngredientIds: ['blackberry', 'beet', 'grape'],
      toppingIngredientIds: ['blackberry', 'thyme'],
    },
  },
  {
    id: 'kohlrabi-lime-cooler',
    title: 'Kohlrabi and lime cooler',
    description:
      'Kohlrabi is as juicy as an apple and faintly peppery, and makes a clean, pale drink with lime.',
    category: 'juice',
    slots: ['snack'],
    prepMinutes: 10,
    servings: 1,
    equipmentIds: ['knife', 'blender', 'strainer'],
    tags: ['crisp', 'tart', 'light'],
    ingredients: [
      { ingredientId: 'kohlrabi', amount: 150, unit: 'g' },
      { ingredientId: 'green-apple', amount: 1.5, unit: 'piece', preparation: 'cored and chopped' },
      { ingredientId: 'lime', amount: 0.5, unit: 'piece', preparation: 'juiced' },
      { ingredientId: 'water', amount: 0.5, unit: 'cup', preparation: 'cold' },
      { ingredientId: 'maple-syrup', amount: 1, unit: 'tsp' },
      { ingredientId: 'salt', amount: 1, unit: 'pinch' },
    ],
    advancePreparations: [],
    steps: [
      {
        text: 'Cut the skin and the fibrous layer beneath it from the kohlrabi, and dice the white flesh.',
        ingredientIds: ['kohlrabi'],
      },
      {
        text: 'Blend with the apples, lime juice and water for 1 minute, until it resembles wet snow.',
        ingredientIds: ['green-apple', 'lime', 'water'],
      },
      {
        text: 'Strain into a jug, pressing hard until the pulp holds together.',
        ingredientIds: [],
      },
      {
        text: 'Stir in the maple syrup and salt, and pour over plenty of ice.',
        ingredientIds: ['maple-syrup', 'salt'],
      },
    ],
    storageNote: 'Drink straight away, as the flavour grows stronger and less sweet on standing.',
    illustration: {
      form: 'juice-glass',
      baseIngredientIds: ['kohlrabi', 'green-apple'],
      toppingIngredientIds: ['green-apple', 'lime'],
    },
  },
  {
    id: 'carrot-apricot-juice',
    title: 'Carrot and apricot nectar',
    description:
      'A silky amber nectar of carrot, ripe apricots and tangerines, warmed with cinnamon.',
    category: 'juice',
    slots: ['breakfast', 'snack'],
    prepMinutes: 10,
    servings: 1,
    equipmentIds: ['knife', 'blender', 'strainer'],
    tags: ['moroccan-inspired', 'spiced', 'summer'],
    ingredients: [
      {
        ingredientId: 'carrot',
        amount: 2,
        unit: 'piece',
        preparation: 'scrubbed and thinly sliced',
      },
      { ingredientId: 'apricot', amount: 3, unit: 'piece', preparation: 'ripe' },
      { ingredientId: 'tangerine', amount: 2, unit: 'piece', preparation: 'peeled' },
      { ingredientId: 'water', amount: 2 / 3, unit: 'cup', preparation: 'cold' },
      { ingredientId: 'cinnamon', amount: 1, unit: 'pinch' },
    ],
    advancePreparations: [],
    steps: [
      {
        text: 'Blend the carrots and tangerines with the water for 1 minute, until finely ground.',
        ingredientIds: ['carrot', 'tangerine', 'water'],
      },
      {
        text: 'Strain into a jug and press the pulp dry, then rinse the blender.',
        ingredientIds: [],
      },
      {
        text: 'Halve the apricots and discard the stones. Blend the fruit with the strained juice until velvety.',
        ingredientIds: ['apricot'],
      },
      { text: 'Pour into a glass and dust with the cinnamon.', ingredientIds: ['cinnamon'] },
    ],
    storageNote: 'Drink at once, or keep covered in the fridge for up to 24 hours and stir well.',
    illustration: {
      form: 'juice-glass',
      baseIngredientIds: ['carrot', 'apricot'],
      toppingIngredientIds: ['apricot'],
    },
  },
];
