import type { Recipe } from '@/domain/recipe/recipe';

export const buckwheatSaladRecipes: Recipe[] = [
  {
    id: 'buckwheat-tabbouleh-salad',
    title: 'Buckwheat tabbouleh salad',
    description:
      'A heap of parsley and mint with tomato, lemon and nutty buckwheat, scooped up in romaine leaves.',
    category: 'salad',
    slots: ['lunch', 'dinner'],
    prepMinutes: 15,
    servings: 1,
    equipmentIds: ['knife', 'strainer'],
    tags: ['lebanese', 'herby', 'packed lunch'],
    ingredients: [
      { ingredientId: 'buckwheat', amount: 1 / 3, unit: 'cup', preparation: 'raw, not toasted' },
      { ingredientId: 'tomato', amount: 2, unit: 'piece', preparation: 'finely diced' },
      { ingredientId: 'lemon', amount: 0.5, unit: 'piece', preparation: 'juiced' },
      { ingredientId: 'olive-oil', amount: 2, unit: 'tsp' },
      { ingredientId: 'allspice', amount: 2, unit: 'pinch', preparation: 'ground' },
      { ingredientId: 'salt', amount: 0.125, unit: 'tsp' },
      { ingredientId: 'parsley', amount: 0.75, unit: 'cup' },
      { ingredientId: 'mint', amount: 0.25, unit: 'cup' },
      { ingredientId: 'spring-onion', amount: 2, unit: 'piece', preparation: 'thinly sliced' },
      { ingredientId: 'hemp-seed', amount: 2.5, unit: 'tbsp' },
      {
        ingredientId: 'romaine-lettuce',
        amount: 0.125,
        unit: 'piece',
        preparation: 'small inner leaves',
      },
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
        text: 'Rinse the soaked buckwheat in a sieve until the water runs clear, and shake it as dry as you can.',
        ingredientIds: ['buckwheat'],
      },
      {
        text: 'Stir it with the tomatoes and their juice, the lemon juice, olive oil, allspice and salt, and let it stand while you chop.',
        ingredientIds: ['tomato', 'lemon', 'olive-oil', 'allspice', 'salt'],
      },
      {
        text: 'Dry the parsley and mint well, bunch them tightly and slice them finely in a single pass, so that they do not bruise.',
        ingredientIds: ['parsley', 'mint'],
      },
      {
        text: 'Fold in the herbs, spring onions and hemp seeds. The salad should look more green than brown.',
        ingredientIds: ['spring-onion', 'hemp-seed'],
      },
      { text: 'Serve with the romaine leaves for scooping.', ingredientIds: ['romaine-lettuce'] },
    ],
    storageNote: 'Keeps for 2 days in the fridge, with the romaine wrapped separately.',
    illustration: {
      form: 'chopped-salad',
      baseIngredientIds: ['parsley', 'buckwheat'],
      toppingIngredientIds: ['tomato', 'mint', 'spring-onion', 'hemp-seed'],
    },
  },
  {
    id: 'persian-jewelled-salad',
    title: 'Persian jewelled salad',
    description:
      'Golden cardamom-scented buckwheat studded with dried apricots, pistachios and pomegranate.',
    category: 'salad',
    slots: ['lunch', 'dinner'],
    prepMinutes: 15,
    servings: 1,
    equipmentIds: ['knife', 'grater', 'strainer'],
    tags: ['persian', 'festive', 'fragrant'],
    ingredients: [
      { ingredientId: 'orange', amount: 0.5, unit: 'piece' },
      { ingredientId: 'cider-vinegar', amount: 2, unit: 'tsp' },
      { ingredientId: 'turmeric', amount: 0.125, unit: 'tsp' },
      { ingredientId: 'cardamom', amount: 2, unit: 'pinch', preparation: 'ground' },
      { ingredientId: 'salt', amount: 0.125, unit: 'tsp' },
      { ingredientId: 'dried-apricot', amount: 3, unit: 'tbsp', preparation: 'cut into slivers' },
      { ingredientId: 'buckwheat', amount: 1 / 3, unit: 'cup', preparation: 'raw, not toasted' },
      { ingredientId: 'carrot', amount: 1, unit: 'piece', preparation: 'coarsely grated' },
      { ingredientId: 'spring-onion', amount: 1, unit: 'piece', preparation: 'thinly sliced' },
      { ingredientId: 'dill', amount: 0.25, unit: 'cup', preparation: 'chopped' },
      { ingredientId: 'arugula', amount: 1.5, unit: 'cup' },
      { ingredientId: 'pistachio', amount: 0.25, unit: 'cup', preparation: 'roughly chopped' },
      { ingredientId: 'pomegranate', amount: 0.25, unit: 'piece', preparation: 'seeds only' },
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
        text: 'Grate a little zest from the orange into a bowl and squeeze in its juice. Whisk in the cider vinegar, turmeric, cardamom and salt.',
        ingredientIds: ['orange', 'cider-vinegar', 'turmeric', 'cardamom', 'salt'],
      },
      {
        text: 'Add the dried apricots and leave them for 5 minutes to plump up.',
        ingredientIds: ['dried-apricot'],
      },
      {
        text: 'Rinse the soaked buckwheat until it no longer feels slippery, drain it well and stir it in until every grain is golden.',
        ingredientIds: ['buckwheat'],
      },
      {
        text: 'Fold in the carrot, spring onion and dill, and mound the salad on the arugula.',
        ingredientIds: ['carrot', 'spring-onion', 'dill', 'arugula'],
      },
      {
        text: 'Cover the top with the pistachios and pomegranate seeds.',
        ingredientIds: ['pistachio', 'pomegranate'],
      },
    ],
    storageNote: 'Keeps for 2 days in the fridge. Add the arugula and pistachios as you serve.',
    illustration: {
      form: 'composed-bowl',
      baseIngredientIds: ['buckwheat', 'arugula'],
      toppingIngredientIds: ['pomegranate', 'pistachio', 'dried-apricot', 'carrot', 'dill'],
    },
  },
  {
    id: 'nordic-beet-dill-salad',
    title: 'Nordic beet and dill salad',
    description:
      'Pink buckwheat with grated beet and tart apple, topped with sweet dill-pickled cucumber.',
    category: 'salad',
    slots: ['lunch', 'dinner'],
    prepMinutes: 15,
    servings: 1,
    equipmentIds: ['knife', 'grater', 'peeler', 'strainer'],
    tags: ['nordic', 'tangy', 'packed lunch'],
    ingredients: [
      { ingredientId: 'cucumber', amount: 1 / 3, unit: 'piece', preparation: 'very thinly sliced' },
      { ingredientId: 'cider-vinegar', amount: 1.5, unit: 'tbsp' },
      { ingredientId: 'maple-syrup', amount: 1, unit: 'tsp' },
      { ingredientId: 'salt', amount: 0.125, unit: 'tsp' },
      { ingredientId: 'dill', amount: 0.5, unit: 'cup', preparation: 'chopped' },
      { ingredientId: 'buckwheat', amount: 1 / 3, unit: 'cup', preparation: 'raw, not toasted' },
      { ingredientId: 'beet', amount: 1, unit: 'piece', preparation: 'peeled and coarsely grated' },
      { ingredientId: 'green-apple', amount: 0.5, unit: 'piece', preparation: 'cored and diced' },
      { ingredientId: 'caraway-seed', amount: 0.25, unit: 'tsp', preparation: 'crushed' },
      { ingredientId: 'olive-oil', amount: 1, unit: 'tsp' },
      { ingredientId: 'watercress', amount: 1, unit: 'cup' },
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
        text: 'Scrunch the cucumber with the cider vinegar, maple syrup, salt and half the dill. Leave for 10 minutes, until the slices are floppy.',
        ingredientIds: ['cucumber', 'cider-vinegar', 'maple-syrup', 'salt', 'dill'],
      },
      {
        text: 'Meanwhile rinse the soaked buckwheat until the water runs clear. Drain it and mix it with the beet, apple and caraway seeds.',
        ingredientIds: ['buckwheat', 'beet', 'green-apple', 'caraway-seed'],
      },
      {
        text: 'Pour the pickling juice off the cucumber into the buckwheat, add the olive oil and stir until everything is pink.',
        ingredientIds: ['olive-oil'],
      },
      {
        text: 'Spoon it beside the watercress, and top with the cucumber, pumpkin seeds and the rest of the dill.',
        ingredientIds: ['watercress', 'pumpkin-seed'],
      },
    ],
    storageNote: 'Keeps for 2 days in the fridge. Store the cucumber apart so that it stays green.',
    illustration: {
      form: 'composed-bowl',
      baseIngredientIds: ['buckwheat', 'watercress'],
      toppingIngredientIds: ['beet', 'cucumber', 'green-apple', 'dill', 'pumpkin-seed'],
    },
  },
  {
    id: 'sicilian-cauliflower-salad',
    title: 'Sicilian cauliflower salad',
    description:
      'Crumbled cauliflower and buckwheat made sweet and sour with raisins, capers and pine nuts.',
    category: 'salad',
    slots: ['lunch', 'dinner'],
    prepMinutes: 15,
    servings: 1,
    equipmentIds: ['knife', 'grater', 'strainer'],
    tags: ['sicilian', 'sweet and sour', 'packed lunch'],
    ingredients: [
      { ingredientId: 'raisin', amount: 3, unit: 'tbsp' },
      { ingredientId: 'shallot', amount: 0.5, unit: 'piece', preparation: 'finely chopped' },
      { ingredientId: 'red-wine-vinegar', amount: 1, unit: 'tbsp' },
      { ingredientId: 'cauliflower', amount: 0.25, unit: 'piece' },
      { ingredientId: 'olive-oil', amount: 1, unit: 'tsp' },
      { ingredientId: 'fennel-seed', amount: 0.25, unit: 'tsp', preparation: 'crushed' },
      { ingredientId: 'salt', amount: 1, unit: 'pinch' },
      { ingredientId: 'buckwheat', amount: 0.25, unit: 'cup', preparation: 'raw, not toasted' },
      { ingredientId: 'caper', amount: 1, unit: 'tbsp', preparation: 'rinsed' },
      { ingredientId: 'parsley', amount: 1 / 3, unit: 'cup', preparation: 'chopped' },
      { ingredientId: 'pine-nut', amount: 1, unit: 'tbsp' },
      { ingredientId: 'pumpkin-seed', amount: 2, unit: 'tbsp' },
      { ingredientId: 'red-chilli', amount: 0.25, unit: 'piece', preparation: 'thinly sliced' },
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
        text: 'Stir the raisins and shallot into the red wine vinegar, and leave for 5 minutes, until the raisins begin to swell.',
        ingredientIds: ['raisin', 'shallot', 'red-wine-vinegar'],
      },
      {
        text: 'Grate the cauliflower coarsely into a large bowl. Rub in the olive oil, fennel seeds and salt until it feels moist, like couscous.',
        ingredientIds: ['cauliflower', 'olive-oil', 'fennel-seed', 'salt'],
      },
      {
        text: 'Rinse the soaked buckwheat until the water runs clear, drain it well and add it with the capers and parsley.',
        ingredientIds: ['buckwheat', 'caper', 'parsley'],
      },
      {
        text: 'Tip in the raisins with their vinegar and toss well. Finish with the pine nuts, pumpkin seeds and chilli.',
        ingredientIds: ['pine-nut', 'pumpkin-seed', 'red-chilli'],
      },
    ],
    storageNote: 'Keeps for 2 days in the fridge in a tightly closed tub.',
    illustration: {
      form: 'chopped-salad',
      baseIngredientIds: ['cauliflower', 'buckwheat'],
      toppingIngredientIds: ['raisin', 'parsley', 'pine-nut', 'caper', 'red-chilli'],
    },
  },
  {
    id: 'peach-basil-buckwheat-salad',
    title: 'Peach and basil buckwheat salad',
    description:
      'Ripe peach, cherry tomatoes and sweetcorn, dressed in their own juices with torn basil.',
    category: 'salad',
    slots: ['lunch', 'dinner'],
    prepMinutes: 10,
    servings: 1,
    equipmentIds: ['knife', 'strainer'],
    tags: ['summer', 'fruity', 'picnic'],
    ingredients: [
      { ingredientId: 'peach', amount: 1, unit: 'piece', preparation: 'ripe, stoned and sliced' },
      { ingredientId: 'cherry-tomato', amount: 0.75, unit: 'cup', preparation: 'halved' },
      { ingredientId: 'red-wine-vinegar', amount: 2, unit: 'tsp' },
      { ingredientId: 'olive-oil', amount: 1, unit: 'tsp' },
      { ingredientId: 'salt', amount: 0.125, unit: 'tsp' },
      { ingredientId: 'black-pepper', amount: 2, unit: 'pinch' },
      { ingredientId: 'buckwheat', amount: 0.25, unit: 'cup', preparation: 'raw, not toasted' },
      { ingredientId: 'corn-cob', amount: 1, unit: 'piece', preparation: 'kernels cut off' },
      { ingredientId: 'arugula', amount: 1.5, unit: 'cup' },
      { ingredientId: 'basil', amount: 0.5, unit: 'cup' },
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
        text: 'Put the peach and cherry tomatoes in a bowl with the red wine vinegar, olive oil, salt and black pepper. Press lightly with a spoon and leave for 5 minutes, until the juices run.',
        ingredientIds: [
          'peach',
          'cherry-tomato',
          'red-wine-vinegar',
          'olive-oil',
          'salt',
          'black-pepper',
        ],
      },
      {
        text: 'Rinse the soaked buckwheat until the water runs clear, shake it dry and mix it with the corn in a wide bowl.',
        ingredientIds: ['buckwheat', 'corn-cob'],
      },
      {
        text: 'Pour the fruit juices over the buckwheat and stir until they disappear, then toss in the arugula.',
        ingredientIds: ['arugula'],
      },
      {
        text: 'Lay the fruit on top, tear over the basil and finish with the pumpkin seeds.',
        ingredientIds: ['basil', 'pumpkin-seed'],
      },
    ],
    storageNote: 'Best eaten at once. Without the leaves, it keeps for 24 hours in the fridge.',
    illustration: {
      form: 'composed-bowl',
      baseIngredientIds: ['buckwheat', 'arugula'],
      toppingIngredientIds: ['peach', 'cherry-tomato', 'corn-cob', 'basil', 'pumpkin-seed'],
    },
  },
  {
    id: 'korean-pear-sesame-salad',
    title: 'Korean pear and sesame salad',
    description:
      'Chilli-rubbed daikon, cool pear and bok choy over sesame buckwheat, finished with strips of nori.',
    category: 'salad',
    slots: ['lunch', 'dinner'],
    prepMinutes: 15,
    servings: 1,
    equipmentIds: ['knife', 'grater', 'strainer'],
    tags: ['korean-inspired', 'spicy', 'crunchy'],
    ingredients: [
      { ingredientId: 'daikon', amount: 100, unit: 'g', preparation: 'cut into matchsticks' },
      { ingredientId: 'rice-vinegar', amount: 1, unit: 'tbsp' },
      { ingredientId: 'maple-syrup', amount: 1, unit: 'tsp' },
      { ingredientId: 'garlic-clove', amount: 0.5, unit: 'piece', preparation: 'finely grated' },
      { ingredientId: 'smoked-paprika', amount: 0.25, unit: 'tsp' },
      { ingredientId: 'cayenne', amount: 2, unit: 'pinch' },
      { ingredientId: 'buckwheat', amount: 1 / 3, unit: 'cup', preparation: 'raw, not toasted' },
      { ingredientId: 'tamari', amount: 1.5, unit: 'tsp' },
      { ingredientId: 'sesame-oil', amount: 1, unit: 'tsp' },
      { ingredientId: 'sesame-seed', amount: 2.5, unit: 'tbsp', preparation: 'lightly crushed' },
      {
        ingredientId: 'pear',
        amount: 1,
        unit: 'piece',
        preparation: 'firm, cored and thinly sliced',
      },
      { ingredientId: 'bok-choy', amount: 1.5, unit: 'cup', preparation: 'finely shredded' },
      { ingredientId: 'spring-onion', amount: 1, unit: 'piece', preparation: 'thinly sliced' },
      {
        ingredientId: 'nori-sheet',
        amount: 0.5,
        unit: 'piece',
        preparation: 'snipped into strips',
      },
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
        text: 'Rub the daikon with the rice vinegar, maple syrup, garlic, smoked paprika and cayenne until it is stained red and starts to droop.',
        ingredientIds: [
          'daikon',
          'rice-vinegar',
          'maple-syrup',
          'garlic-clove',
          'smoked-paprika',
          'cayenne',
        ],
      },
      {
        text: 'Rinse the soaked buckwheat until the water runs clear and drain it. Stir in the tamari, sesame oil and half the sesame seeds, and spread it in a bowl.',
        ingredientIds: ['buckwheat', 'tamari', 'sesame-oil', 'sesame-seed'],
      },
      {
        text: 'Set the daikon, pear and bok choy on top in separate heaps, and spoon over the red juices.',
        ingredientIds: ['pear', 'bok-choy'],
      },
      {
        text: 'Add the spring onion, nori and the rest of the sesame seeds, then mix it all together at the table.',
        ingredientIds: ['spring-onion', 'nori-sheet'],
      },
    ],
    storageNote:
      'The daikon and buckwheat keep for 2 days in the fridge. Cut the pear and nori as you serve.',
    illustration: {
      form: 'composed-bowl',
      baseIngredientIds: ['buckwheat'],
      toppingIngredientIds: ['pear', 'daikon', 'bok-choy', 'nori-sheet', 'sesame-seed'],
    },
  },
];
