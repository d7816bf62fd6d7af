import type { Recipe } from '@/domain/recipe/recipe';

export const leafSaladRecipes: Recipe[] = [
  {
    id: 'kale-caesar-salad',
    title: 'Kale Caesar salad',
    description:
      'Kale and romaine in a garlicky caper dressing, with buckwheat for bite and a savoury seed crumb.',
    category: 'salad',
    slots: ['lunch', 'dinner'],
    prepMinutes: 15,
    servings: 1,
    equipmentIds: ['knife', 'grater', 'strainer'],
    tags: ['classic', 'savoury', 'creamy'],
    ingredients: [
      { ingredientId: 'buckwheat', amount: 1 / 3, unit: 'cup', preparation: 'raw, not toasted' },
      { ingredientId: 'caper', amount: 2, unit: 'tsp', preparation: 'rinsed and chopped' },
      { ingredientId: 'garlic-clove', amount: 0.5, unit: 'piece', preparation: 'finely grated' },
      { ingredientId: 'tahini', amount: 2, unit: 'tbsp' },
      { ingredientId: 'dijon-mustard', amount: 1, unit: 'tsp' },
      { ingredientId: 'lemon', amount: 0.5, unit: 'piece', preparation: 'juiced' },
      { ingredientId: 'water', amount: 2, unit: 'tbsp' },
      { ingredientId: 'kale', amount: 3, unit: 'cup', preparation: 'stems removed, torn' },
      { ingredientId: 'romaine-lettuce', amount: 0.125, unit: 'piece', preparation: 'chopped' },
      { ingredientId: 'cherry-tomato', amount: 0.5, unit: 'cup', preparation: 'halved' },
      { ingredientId: 'pumpkin-seed', amount: 2, unit: 'tbsp' },
      { ingredientId: 'salt', amount: 1, unit: 'pinch' },
      { ingredientId: 'black-pepper', amount: 3, unit: 'pinch' },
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
        text: 'Rinse the soaked buckwheat in a sieve until the water runs clear, then pat it dry in a tea towel.',
        ingredientIds: ['buckwheat'],
      },
      {
        text: 'Mash the capers and garlic to a paste in a large bowl. Whisk in the tahini, mustard and lemon juice, then the water, until it coats the back of a spoon.',
        ingredientIds: ['caper', 'garlic-clove', 'tahini', 'dijon-mustard', 'lemon', 'water'],
      },
      {
        text: 'Rub the dressing into the kale for 2 minutes, until the leaves are dark and silky.',
        ingredientIds: ['kale'],
      },
      {
        text: 'Toss in the romaine, cherry tomatoes and buckwheat.',
        ingredientIds: ['romaine-lettuce', 'cherry-tomato'],
      },
      {
        text: 'Chop the pumpkin seeds with the salt and black pepper to coarse crumbs, and scatter them thickly over the top.',
        ingredientIds: ['pumpkin-seed', 'salt', 'black-pepper'],
      },
    ],
    storageNote:
      'The dressed kale keeps for 24 hours in the fridge. Add the romaine and the crumb as you serve.',
    illustration: {
      form: 'leaf-salad',
      baseIngredientIds: ['kale', 'romaine-lettuce'],
      toppingIngredientIds: ['cherry-tomato', 'buckwheat', 'pumpkin-seed', 'caper'],
    },
  },
  {
    id: 'persimmon-kale-salad',
    title: 'Persimmon and kale salad',
    description:
      'Kale rubbed soft with avocado and lemon, then piled with sweet persimmon and pomegranate.',
    category: 'salad',
    slots: ['lunch', 'dinner'],
    prepMinutes: 12,
    servings: 1,
    equipmentIds: ['knife'],
    tags: ['autumn', 'fruity', 'festive'],
    ingredients: [
      { ingredientId: 'kale', amount: 4, unit: 'cup', preparation: 'stems removed, torn' },
      { ingredientId: 'avocado', amount: 0.25, unit: 'piece', preparation: 'very ripe' },
      { ingredientId: 'lemon', amount: 0.5, unit: 'piece', preparation: 'juiced' },
      { ingredientId: 'salt', amount: 0.125, unit: 'tsp' },
      { ingredientId: 'shallot', amount: 0.5, unit: 'piece', preparation: 'very thinly sliced' },
      { ingredientId: 'ground-coriander', amount: 0.25, unit: 'tsp' },
      { ingredientId: 'hemp-seed', amount: 1, unit: 'tbsp' },
      {
        ingredientId: 'persimmon',
        amount: 1,
        unit: 'piece',
        preparation: 'a firm, sweet kind such as Sharon fruit',
      },
      { ingredientId: 'pomegranate', amount: 0.5, unit: 'piece' },
      { ingredientId: 'pumpkin-seed', amount: 3, unit: 'tbsp' },
    ],
    advancePreparations: [],
    steps: [
      {
        text: 'Put the kale in a large bowl with the avocado, lemon juice and salt. Squeeze it all together for 2 minutes, until the avocado has become a dressing and the leaves have halved in bulk.',
        ingredientIds: ['kale', 'avocado', 'lemon', 'salt'],
      },
      {
        text: 'Toss in the shallot, ground coriander and hemp seeds, which will cling to the leaves.',
        ingredientIds: ['shallot', 'ground-coriander', 'hemp-seed'],
      },
      {
        text: 'Cut the persimmon into thin wedges and tuck them in. Taste one first: it should be sweet and leave no dry feeling in the mouth.',
        ingredientIds: ['persimmon'],
      },
      {
        text: 'Hold the pomegranate cut side down over the bowl and tap it with a spoon until the seeds fall out. Finish with the pumpkin seeds.',
        ingredientIds: ['pomegranate', 'pumpkin-seed'],
      },
    ],
    storageNote: 'Keeps for 24 hours in the fridge, tightly covered.',
    illustration: {
      form: 'leaf-salad',
      baseIngredientIds: ['kale'],
      toppingIngredientIds: ['persimmon', 'pomegranate', 'pumpkin-seed', 'hemp-seed'],
    },
  },
  {
    id: 'watercress-waldorf-salad',
    title: 'Watercress Waldorf salad',
    description:
      'Apple, celery, grapes and walnuts in a lemony seed cream, on a bed of peppery watercress.',
    category: 'salad',
    slots: ['lunch', 'dinner'],
    prepMinutes: 12,
    servings: 1,
    equipmentIds: ['knife'],
    tags: ['classic', 'crunchy', 'autumn'],
    ingredients: [
      { ingredientId: 'sunflower-seed-butter', amount: 1, unit: 'tbsp' },
      { ingredientId: 'lemon', amount: 0.5, unit: 'piece', preparation: 'juiced' },
      { ingredientId: 'dijon-mustard', amount: 1, unit: 'tsp' },
      { ingredientId: 'salt', amount: 1, unit: 'pinch' },
      { ingredientId: 'water', amount: 1.5, unit: 'tbsp' },
      { ingredientId: 'apple', amount: 1, unit: 'piece', preparation: 'cored and diced' },
      { ingredientId: 'celery-stalk', amount: 2, unit: 'piece', preparation: 'thinly sliced' },
      { ingredientId: 'grape', amount: 0.75, unit: 'cup', preparation: 'halved' },
      { ingredientId: 'hemp-seed', amount: 2, unit: 'tbsp' },
      { ingredientId: 'watercress', amount: 2, unit: 'cup', preparation: 'thick stalks removed' },
      { ingredientId: 'walnut', amount: 2, unit: 'tbsp' },
      { ingredientId: 'black-pepper', amount: 2, unit: 'pinch' },
    ],
    advancePreparations: [],
    steps: [
      {
        text: 'Beat the sunflower seed butter with the lemon juice, mustard and salt. It will stiffen at first; add the water slowly and keep beating until it is smooth and spoonable.',
        ingredientIds: ['sunflower-seed-butter', 'lemon', 'dijon-mustard', 'salt', 'water'],
      },
      {
        text: 'Stir in the apple straight after cutting so that it stays white, then add the celery, grapes and hemp seeds.',
        ingredientIds: ['apple', 'celery-stalk', 'grape', 'hemp-seed'],
      },
      {
        text: 'Spread the watercress over a plate and spoon the creamy mixture into the middle.',
        ingredientIds: ['watercress'],
      },
      {
        text: 'Break the walnuts over the top and season with the black pepper.',
        ingredientIds: ['walnut', 'black-pepper'],
      },
    ],
    storageNote:
      'The apple mixture keeps for 24 hours in the fridge. Keep the watercress apart until you eat.',
    illustration: {
      form: 'leaf-salad',
      baseIngredientIds: ['watercress'],
      toppingIngredientIds: ['apple', 'grape', 'walnut', 'celery-stalk'],
    },
  },
  {
    id: 'strawberry-poppy-seed-salad',
    title: 'Strawberry poppy seed salad',
    description:
      'Spinach, strawberries and almonds in a pink poppy seed dressing, with buckwheat to make it a meal.',
    category: 'salad',
    slots: ['lunch', 'dinner'],
    prepMinutes: 10,
    servings: 1,
    equipmentIds: ['knife', 'strainer'],
    tags: ['summer', 'fruity', 'picnic'],
    ingredients: [
      { ingredientId: 'strawberry', amount: 1.5, unit: 'cup', preparation: 'hulled' },
      { ingredientId: 'balsamic-vinegar', amount: 1, unit: 'tbsp' },
      { ingredientId: 'olive-oil', amount: 1, unit: 'tsp' },
      { ingredientId: 'poppy-seed', amount: 2, unit: 'tsp' },
      { ingredientId: 'salt', amount: 0.125, unit: 'tsp' },
      { ingredientId: 'black-pepper', amount: 2, unit: 'pinch' },
      {
        ingredientId: 'red-onion',
        amount: 0.125,
        unit: 'piece',
        preparation: 'very thinly sliced',
      },
      { ingredientId: 'buckwheat', amount: 1 / 3, unit: 'cup', preparation: 'raw, not toasted' },
      { ingredientId: 'spinach', amount: 1, unit: 'cup', preparation: 'baby leaves' },
      { ingredientId: 'butter-lettuce', amount: 0.5, unit: 'piece', preparation: 'torn' },
      { ingredientId: 'almond', amount: 3, unit: 'tbsp', preparation: 'sliced' },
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
        text: 'Crush a few of the ripest strawberries to a pulp with a fork, and slice the rest.',
        ingredientIds: ['strawberry'],
      },
      {
        text: 'Stir the balsamic vinegar, olive oil, poppy seeds, salt and black pepper into the pulp. Add the onion and leave for 5 minutes, until it loses its sting.',
        ingredientIds: [
          'balsamic-vinegar',
          'olive-oil',
          'poppy-seed',
          'salt',
          'black-pepper',
          'red-onion',
        ],
      },
      {
        text: 'Rinse the soaked buckwheat until it no longer feels slippery, drain it well and stir it into the dressing.',
        ingredientIds: ['buckwheat'],
      },
      {
        text: 'Lift the spinach, lettuce and sliced strawberries through it until the leaves just shine, then top with the almonds.',
        ingredientIds: ['spinach', 'butter-lettuce', 'almond'],
      },
    ],
    storageNote:
      'Eat at once after tossing. The dressed buckwheat keeps for 24 hours in the fridge.',
    illustration: {
      form: 'leaf-salad',
      baseIngredientIds: ['spinach', 'butter-lettuce'],
      toppingIngredientIds: ['strawberry', 'almond', 'red-onion', 'poppy-seed'],
    },
  },
  {
    id: 'green-goddess-salad',
    title: 'Green goddess salad',
    description:
      'Soft lettuce, asparagus and radishes with buckwheat and a thick, bright green herb dressing.',
    category: 'salad',
    slots: ['lunch', 'dinner'],
    prepMinutes: 15,
    servings: 2,
    equipmentIds: ['knife', 'strainer', 'blender'],
    tags: ['californian', 'herby', 'spring'],
    ingredients: [
      { ingredientId: 'avocado', amount: 0.5, unit: 'piece' },
      { ingredientId: 'hemp-seed', amount: 0.25, unit: 'cup' },
      { ingredientId: 'basil', amount: 1, unit: 'cup' },
      { ingredientId: 'chive', amount: 0.25, unit: 'cup', preparation: 'snipped' },
      { ingredientId: 'lemon', amount: 1, unit: 'piece', preparation: 'juiced' },
      { ingredientId: 'garlic-clove', amount: 0.5, unit: 'piece' },
      { ingredientId: 'salt', amount: 1 / 3, unit: 'tsp' },
      { ingredientId: 'water', amount: 0.5, unit: 'cup' },
      { ingredientId: 'buckwheat', amount: 2 / 3, unit: 'cup', preparation: 'raw, not toasted' },
      {
        ingredientId: 'asparagus',
        amount: 150,
        unit: 'g',
        preparation: 'trimmed and thinly sliced on the slant',
      },
      { ingredientId: 'butter-lettuce', amount: 1, unit: 'piece', preparation: 'leaves separated' },
      {
        ingredientId: 'green-apple',
        amount: 1,
        unit: 'piece',
        preparation: 'cored and thinly sliced',
      },
      { ingredientId: 'radish', amount: 6, unit: 'piece', preparation: 'thinly sliced' },
      { ingredientId: 'pumpkin-seed', amount: 3, unit: 'tbsp' },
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
        text: 'Blend the avocado, hemp seeds, basil, most of the chives, the lemon juice, garlic, salt and water for 1 minute, until thick and evenly green.',
        ingredientIds: [
          'avocado',
          'hemp-seed',
          'basil',
          'chive',
          'lemon',
          'garlic-clove',
          'salt',
          'water',
        ],
      },
      {
        text: 'Rinse the soaked buckwheat until the water runs clear and shake it dry. Mix it with the asparagus and half the dressing.',
        ingredientIds: ['buckwheat', 'asparagus'],
      },
      {
        text: 'Line wide bowls with the lettuce and spoon the buckwheat into the hollows of the leaves.',
        ingredientIds: ['butter-lettuce'],
      },
      {
        text: 'Tuck in the apple and radishes, drizzle with the rest of the dressing, and finish with the pumpkin seeds and remaining chives.',
        ingredientIds: ['green-apple', 'radish', 'pumpkin-seed'],
      },
    ],
    storageNote:
      'Keeps for 24 hours in the fridge, with the leaves apart and the dressing in a closed jar.',
    illustration: {
      form: 'leaf-salad',
      baseIngredientIds: ['butter-lettuce'],
      toppingIngredientIds: ['radish', 'asparagus', 'green-apple', 'buckwheat', 'pumpkin-seed'],
    },
  },
  {
    id: 'bitter-leaf-plum-salad',
    title: 'Bitter leaves with plums',
    description:
      'Radicchio, endive and arugula sweetened with balsamic plums and pecans, to eat beside a main dish.',
    category: 'salad',
    slots: ['lunch', 'dinner', 'snack'],
    prepMinutes: 10,
    servings: 2,
    equipmentIds: ['knife'],
    tags: ['italian', 'autumn', 'side'],
    ingredients: [
      {
        ingredientId: 'plum',
        amount: 4,
        unit: 'piece',
        preparation: 'ripe, stoned and cut into wedges',
      },
      { ingredientId: 'balsamic-vinegar', amount: 1, unit: 'tbsp' },
      { ingredientId: 'maple-syrup', amount: 1, unit: 'tsp' },
      { ingredientId: 'salt', amount: 0.125, unit: 'tsp' },
      { ingredientId: 'radicchio', amount: 2, unit: 'cup', preparation: 'torn' },
      { ingredientId: 'endive', amount: 1, unit: 'piece', preparation: 'leaves separated' },
      { ingredientId: 'olive-oil', amount: 2, unit: 'tsp' },
      { ingredientId: 'arugula', amount: 2, unit: 'cup' },
      { ingredientId: 'pecan', amount: 0.25, unit: 'cup' },
    ],
    advancePreparations: [],
    steps: [
      {
        text: 'Stir the plums with the balsamic vinegar, maple syrup and salt. Leave for 5 minutes, until their juice makes a thin syrup.',
        ingredientIds: ['plum', 'balsamic-vinegar', 'maple-syrup', 'salt'],
      },
      {
        text: 'Meanwhile crisp the radicchio and endive in iced water, which also softens their bitterness, then dry them well.',
        ingredientIds: ['radicchio', 'endive'],
      },
      {
        text: 'Lift out the plums and whisk the olive oil into the syrup. Toss it with the crisped leaves and the arugula until they glisten.',
        ingredientIds: ['olive-oil', 'arugula'],
      },
      { text: 'Lay the plums on top and crumble over the pecans.', ingredientIds: ['pecan'] },
    ],
    storageNote: 'Eat at once, as the leaves wilt quickly when dressed.',
    illustration: {
      form: 'leaf-salad',
      baseIngredientIds: ['radicchio', 'arugula', 'endive'],
      toppingIngredientIds: ['plum', 'pecan'],
    },
  },
];
