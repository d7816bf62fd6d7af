import type { Recipe } from '@/domain/recipe/recipe';

export const gardenJuiceRecipes: Recipe[] = [
  {
    id: 'cucumber-mint-juice',
    title: 'Cucumber, apple and mint juice',
    description:
      'The mildest of green juices, cool and clean, with just enough apple to sweeten it.',
    category: 'juice',
    slots: ['snack'],
    prepMinutes: 8,
    servings: 1,
    equipmentIds: ['knife', 'blender', 'strainer'],
    tags: ['green', 'everyday', 'light'],
    ingredients: [
      { ingredientId: 'cucumber', amount: 0.75, unit: 'piece', preparation: 'chilled and chopped' },
      { ingredientId: 'apple', amount: 1, unit: 'piece', preparation: 'cored and chopped' },
      { ingredientId: 'mint', amount: 0.25, unit: 'cup', preparation: 'leaves only' },
      { ingredientId: 'lime', amount: 0.5, unit: 'piece', preparation: 'juiced' },
      { ingredientId: 'water', amount: 0.25, unit: 'cup', preparation: 'cold' },
    ],
    advancePreparations: [],
    steps: [
      {
        text: 'Blend the cucumber with the water and lime juice until it turns liquid.',
        ingredientIds: ['cucumber', 'water', 'lime'],
      },
      {
        text: 'Add the apple and blend for 40 seconds, then add the mint for the last few seconds so that it stays bright.',
        ingredientIds: ['apple', 'mint'],
      },
      {
        text: 'Pour through a fine strainer, stirring until only a firm green pulp is left, and serve over ice.',
        ingredientIds: [],
      },
    ],
    storageNote: 'Best at once, but keeps for 24 hours in a full, sealed jar in the fridge.',
    illustration: {
      form: 'juice-glass',
      baseIngredientIds: ['cucumber', 'mint'],
      toppingIngredientIds: ['cucumber', 'mint'],
    },
  },
  {
    id: 'jugo-verde',
    title: 'Jugo verde',
    description:
      'The morning juice of Mexican market stalls, with pineapple, orange, celery and a fistful of parsley.',
    category: 'juice',
    slots: ['breakfast', 'snack'],
    prepMinutes: 10,
    servings: 1,
    equipmentIds: ['knife', 'blender', 'strainer'],
    tags: ['mexican-inspired', 'green', 'morning'],
    ingredients: [
      {
        ingredientId: 'pineapple',
        amount: 0.125,
        unit: 'piece',
        preparation: 'peeled and chopped',
      },
      { ingredientId: 'orange', amount: 2, unit: 'piece', preparation: 'halved' },
      { ingredientId: 'celery-stalk', amount: 1, unit: 'piece', preparation: 'sliced' },
      { ingredientId: 'parsley', amount: 0.25, unit: 'cup' },
      { ingredientId: 'cucumber', amount: 0.25, unit: 'piece', preparation: 'chopped' },
      { ingredientId: 'water', amount: 0.25, unit: 'cup', preparation: 'cold' },
    ],
    advancePreparations: [],
    steps: [
      {
        text: 'Squeeze the oranges into the blender, catching the pips.',
        ingredientIds: ['orange'],
      },
      {
        text: 'Add the pineapple, celery, cucumber, parsley and water, and blend for 1 minute, until vivid green.',
        ingredientIds: ['pineapple', 'celery-stalk', 'cucumber', 'parsley', 'water'],
      },
      {
        text: 'Strain into a tall glass, pressing well, then stir a spoonful of the pulp back in for body, as the stallholders do.',
        ingredientIds: [],
      },
    ],
    storageNote: 'Drink at once, or keep sealed in the fridge for up to 24 hours.',
    illustration: {
      form: 'juice-glass',
      baseIngredientIds: ['parsley', 'pineapple', 'orange'],
      toppingIngredientIds: ['pineapple', 'parsley'],
    },
  },
  {
    id: 'kale-lemonade',
    title: 'Kale lemonade',
    description: 'Sharp, gingery and deep green, with grapes doing the work of the sugar.',
    category: 'juice',
    slots: ['snack'],
    prepMinutes: 10,
    servings: 1,
    equipmentIds: ['knife', 'blender', 'strainer'],
    tags: ['green', 'tart', 'spicy'],
    ingredients: [
      { ingredientId: 'kale', amount: 2, unit: 'cup', preparation: 'stalks removed' },
      { ingredientId: 'grape', amount: 1.5, unit: 'cup', preparation: 'green, seedless' },
      { ingredientId: 'lemon', amount: 0.75, unit: 'piece', preparation: 'juiced' },
      { ingredientId: 'ginger', amount: 1, unit: 'tsp', preparation: 'sliced' },
      { ingredientId: 'water', amount: 0.75, unit: 'cup', preparation: 'cold' },
    ],
    advancePreparations: [],
    steps: [
      {
        text: 'Put the grapes and water in the blender, then pack the kale and ginger on top.',
        ingredientIds: ['grape', 'water', 'kale', 'ginger'],
      },
      { text: 'Blend for 1 minute, until the leaves are as fine as dust.', ingredientIds: [] },
      {
        text: 'Strain into a jug, pressing firmly, and skim off the foam. With a juicer, feed the leaves in between the grapes and add the water afterwards.',
        ingredientIds: [],
      },
      {
        text: 'Stir in the lemon juice a little at a time, until pleasantly sharp, and pour over ice.',
        ingredientIds: ['lemon'],
      },
    ],
    storageNote:
      'Drink straight away for the best colour, or keep sealed in the fridge for up to 12 hours.',
    illustration: {
      form: 'juice-glass',
      baseIngredientIds: ['kale', 'grape'],
      toppingIngredientIds: ['lemon'],
    },
  },
  {
    id: 'fennel-pear-juice',
    title: 'Fennel and pear juice',
    description:
      'A delicate, pale green juice with a soft aniseed finish that is lovely after dinner.',
    category: 'juice',
    slots: ['snack'],
    prepMinutes: 10,
    servings: 1,
    equipmentIds: ['knife', 'blender', 'strainer'],
    tags: ['italian-inspired', 'green', 'mellow'],
    ingredients: [
      { ingredientId: 'fennel-bulb', amount: 0.5, unit: 'piece', preparation: 'with its fronds' },
      { ingredientId: 'pear', amount: 1.5, unit: 'piece', preparation: 'ripe, cored and chopped' },
      { ingredientId: 'lemon', amount: 0.25, unit: 'piece', preparation: 'juiced' },
      { ingredientId: 'water', amount: 0.5, unit: 'cup', preparation: 'cold' },
    ],
    advancePreparations: [],
    steps: [
      {
        text: 'Save a frond from the fennel, trim the base and slice the bulb thinly across its fibres.',
        ingredientIds: ['fennel-bulb'],
      },
      {
        text: 'Blend with the pears, lemon juice and water for 1 minute, until smooth.',
        ingredientIds: ['pear', 'lemon', 'water'],
      },
      {
        text: 'Let it run through a fine strainer for 2 minutes, then press lightly, so that the juice stays thin and clean.',
        ingredientIds: [],
      },
      { text: 'Pour into a small glass and float the frond on top.', ingredientIds: [] },
    ],
    storageNote: 'Drink straight away, before the pear browns.',
    illustration: {
      form: 'juice-glass',
      baseIngredientIds: ['fennel-bulb', 'pear'],
      toppingIngredientIds: ['pear'],
    },
  },
  {
    id: 'garden-mary',
    title: 'Garden Mary',
    description: 'A peppery, well-seasoned tomato juice with a celery stalk for stirring.',
    category: 'juice',
    slots: ['snack'],
    prepMinutes: 10,
    servings: 1,
    equipmentIds: ['knife', 'blender', 'strainer'],
    tags: ['savoury', 'spicy', 'brunch'],
    ingredients: [
      { ingredientId: 'tomato', amount: 3, unit: 'piece', preparation: 'very ripe, quartered' },
      {
        ingredientId: 'red-bell-pepper',
        amount: 0.5,
        unit: 'piece',
        preparation: 'deseeded and chopped',
      },
      { ingredientId: 'celery-stalk', amount: 2, unit: 'piece' },
      { ingredientId: 'radish', amount: 2, unit: 'piece', preparation: 'trimmed' },
      { ingredientId: 'lemon', amount: 0.25, unit: 'piece', preparation: 'juiced' },
      { ingredientId: 'cider-vinegar', amount: 1, unit: 'tsp' },
      { ingredientId: 'salt', amount: 2, unit: 'pinch' },
      { ingredientId: 'cayenne', amount: 1, unit: 'pinch' },
      { ingredientId: 'smoked-paprika', amount: 1, unit: 'pinch' },
    ],
    advancePreparations: [],
    steps: [
      {
        text: 'Keep the leafiest piece of celery for the glass and slice the rest.',
        ingredientIds: ['celery-stalk'],
      },
      {
        text: 'Blend the tomatoes until liquid, then add the sliced celery, red pepper and radishes and blend for 45 seconds.',
        ingredientIds: ['tomato', 'red-bell-pepper', 'radish'],
      },
      {
        text: 'Push through a strainer until only skins, seeds and strings remain.',
        ingredientIds: [],
      },
      {
        text: 'Season with the lemon juice, vinegar, salt, cayenne and smoked paprika, tasting as you go. Pour over ice and stand the celery in it.',
        ingredientIds: ['lemon', 'cider-vinegar', 'salt', 'cayenne', 'smoked-paprika'],
      },
    ],
    storageNote: 'Keeps for 24 hours in a sealed jar in the fridge. Shake before pouring.',
    illustration: {
      form: 'juice-glass',
      baseIngredientIds: ['tomato', 'red-bell-pepper'],
      toppingIngredientIds: ['celery-stalk', 'lemon'],
    },
  },
  {
    id: 'violet-cabbage-juice',
    title: 'Violet cabbage and apple juice',
    description:
      'Red cabbage, apple and blueberries give a violet juice that blushes magenta when the lemon goes in.',
    category: 'juice',
    slots: ['snack'],
    prepMinutes: 10,
    servings: 1,
    equipmentIds: ['knife', 'blender', 'strainer'],
    tags: ['tart', 'winter', 'bright'],
    ingredients: [
      { ingredientId: 'red-cabbage', amount: 0.125, unit: 'piece', preparation: 'shredded' },
      {
        ingredientId: 'apple',
        amount: 1.5,
        unit: 'piece',
        preparation: 'sweet, cored and chopped',
      },
      { ingredientId: 'blueberry', amount: 0.5, unit: 'cup' },
      { ingredientId: 'water', amount: 2 / 3, unit: 'cup', preparation: 'cold' },
      { ingredientId: 'lemon', amount: 0.5, unit: 'piece', preparation: 'juiced' },
    ],
    advancePreparations: [],
    steps: [
      {
        text: 'Blend the cabbage with the water for 30 seconds, until the water is inky.',
        ingredientIds: ['red-cabbage', 'water'],
      },
      {
        text: 'Add the apples and blueberries and blend until no chunks remain.',
        ingredientIds: ['apple', 'blueberry'],
      },
      {
        text: 'Strain into a clear glass, pressing until the pulp looks pale and dry.',
        ingredientIds: [],
      },
      {
        text: 'Pour in the lemon juice, watch the colour brighten, and stir.',
        ingredientIds: ['lemon'],
      },
    ],
    storageNote: 'Drink straight away, as the cabbage flavour strengthens with time.',
    illustration: {
      form: 'juice-glass',
      baseIngredientIds: ['red-cabbage', 'blueberry'],
      toppingIngredientIds: ['blueberry', 'lemon'],
    },
  },
  {
    id: 'yellow-pepper-tangerine-juice',
    title: 'Tangerine and sweet pepper juice',
    description:
      'Sweet yellow pepper tastes almost like fruit beside tangerines, and a sliver of chilli wakes them both up.',
    category: 'juice',
    slots: ['snack'],
    prepMinutes: 8,
    servings: 1,
    equipmentIds: ['knife', 'blender', 'strainer'],
    tags: ['citrus', 'spicy', 'bright'],
    ingredients: [
      { ingredientId: 'yellow-bell-pepper', amount: 1, unit: 'piece' },
      { ingredientId: 'tangerine', amount: 3, unit: 'piece', preparation: 'peeled' },
      { ingredientId: 'red-chilli', amount: 0.125, unit: 'piece', preparation: 'deseeded' },
      { ingredientId: 'lime', amount: 0.25, unit: 'piece', preparation: 'juiced' },
      { ingredientId: 'salt', amount: 1, unit: 'pinch' },
    ],
    advancePreparations: [],
    steps: [
      {
        text: 'Cut the stalk, seeds and pale ribs from the yellow pepper and chop the flesh.',
        ingredientIds: ['yellow-bell-pepper'],
      },
      {
        text: 'Blend the tangerines until juicy, then add the pepper and chilli and blend for 45 seconds, until sunshine yellow.',
        ingredientIds: ['tangerine', 'red-chilli'],
      },
      {
        text: 'Press through a fine strainer until only flakes of skin are left.',
        ingredientIds: [],
      },
      {
        text: 'Stir in the lime juice and salt and serve over ice.',
        ingredientIds: ['lime', 'salt'],
      },
    ],
    storageNote: 'Drink at once, or keep sealed in the fridge for up to 12 hours.',
    illustration: {
      form: 'juice-glass',
      baseIngredientIds: ['yellow-bell-pepper', 'tangerine'],
      toppingIngredientIds: ['tangerine'],
    },
  },
  {
    id: 'honeydew-watercress-juice',
    title: 'Honeydew and watercress juice',
    description:
      'Sweet melon comes first and peppery watercress follows, with kiwi to keep it lively.',
    category: 'juice',
    slots: ['snack'],
    prepMinutes: 8,
    servings: 1,
    equipmentIds: ['knife', 'blender', 'strainer'],
    tags: ['green', 'summer', 'peppery'],
    ingredients: [
      {
        ingredientId: 'honeydew-melon',
        amount: 1 / 3,
        unit: 'piece',
        preparation: 'ripe and chilled',
      },
      { ingredientId: 'watercress', amount: 0.75, unit: 'cup' },
      { ingredientId: 'kiwi', amount: 1, unit: 'piece', preparation: 'peeled' },
      { ingredientId: 'lime', amount: 0.25, unit: 'piece', preparation: 'juiced' },
    ],
    advancePreparations: [],
    steps: [
      {
        text: 'Scrub the honeydew, cut away the rind and seeds, and blend the flesh until liquid.',
        ingredientIds: ['honeydew-melon'],
      },
      {
        text: 'Add the watercress, stalks and all, and blend for 30 seconds, until emerald green.',
        ingredientIds: ['watercress'],
      },
      {
        text: 'Pulse in the kiwi and lime juice, stopping while the black seeds are still whole.',
        ingredientIds: ['kiwi', 'lime'],
      },
      { text: 'Strain into a tall glass, stirring to help it through.', ingredientIds: [] },
    ],
    storageNote: 'Drink straight away, while it is sweet and bright.',
    illustration: {
      form: 'juice-glass',
      baseIngredientIds: ['honeydew-melon', 'watercress'],
      toppingIngredientIds: ['kiwi'],
    },
  },
];
