import type { Recipe } from '@/domain/recipe/recipe';

export const bowlRecipes: Recipe[] = [
  {
    id: 'smoky-corn-burrito-bowl',
    title: 'Smoky corn burrito bowl',
    description:
      'Chilli-lime corn, chunky guacamole and fresh salsa over crisp romaine, with smoky pumpkin seeds.',
    category: 'entree',
    slots: ['lunch', 'dinner'],
    prepMinutes: 15,
    servings: 1,
    equipmentIds: ['knife'],
    tags: ['mexican', 'smoky', 'no-blender'],
    ingredients: [
      { ingredientId: 'corn-cob', amount: 2, unit: 'piece' },
      { ingredientId: 'lime', amount: 1, unit: 'piece', preparation: 'juiced' },
      { ingredientId: 'cumin', amount: 1 / 2, unit: 'tsp' },
      { ingredientId: 'salt', amount: 1 / 4, unit: 'tsp' },
      { ingredientId: 'tomato', amount: 1, unit: 'piece', preparation: 'diced' },
      { ingredientId: 'red-onion', amount: 1 / 8, unit: 'piece', preparation: 'finely chopped' },
      { ingredientId: 'jalapeno', amount: 1 / 2, unit: 'piece', preparation: 'finely chopped' },
      { ingredientId: 'cilantro', amount: 1 / 4, unit: 'cup', preparation: 'chopped' },
      { ingredientId: 'avocado', amount: 1 / 2, unit: 'piece' },
      { ingredientId: 'pumpkin-seed', amount: 1 / 4, unit: 'cup' },
      { ingredientId: 'smoked-paprika', amount: 1 / 2, unit: 'tsp' },
      { ingredientId: 'maple-syrup', amount: 1, unit: 'tsp' },
      { ingredientId: 'romaine-lettuce', amount: 1 / 8, unit: 'piece', preparation: 'shredded' },
    ],
    advancePreparations: [],
    steps: [
      {
        text: 'Stir the tomato, red onion, jalapeño and cilantro with a squeeze of the lime juice and a little of the salt. Leave until juicy, about 5 minutes.',
        ingredientIds: ['tomato', 'red-onion', 'jalapeno', 'cilantro', 'lime', 'salt'],
      },
      {
        text: 'Slice the kernels from the corn, scrape the milky pulp in after them and season with the cumin and more of the lime and salt.',
        ingredientIds: ['corn-cob', 'cumin'],
      },
      {
        text: 'Crush the avocado with the remaining lime and salt, keeping it chunky.',
        ingredientIds: ['avocado'],
      },
      {
        text: 'Toss the pumpkin seeds with the maple syrup and smoked paprika until red and sticky.',
        ingredientIds: ['pumpkin-seed', 'maple-syrup', 'smoked-paprika'],
      },
      {
        text: 'Bed the romaine in a bowl, heap the corn, salsa and guacamole on it and scatter with the seeds.',
        ingredientIds: ['romaine-lettuce'],
      },
    ],
    storageNote:
      'The corn and salsa keep for 24 hours in the fridge. Crush the avocado as you serve it.',
    illustration: {
      form: 'composed-bowl',
      baseIngredientIds: ['romaine-lettuce'],
      toppingIngredientIds: ['corn-cob', 'avocado', 'tomato', 'pumpkin-seed', 'jalapeno'],
    },
  },
  {
    id: 'buckwheat-bibimbap',
    title: 'Buckwheat bibimbap',
    description:
      'Sesame-dressed vegetables and pear on buckwheat, with a sweet, hot miso sauce to stir through.',
    category: 'entree',
    slots: ['lunch', 'dinner'],
    prepMinutes: 20,
    servings: 1,
    equipmentIds: ['knife', 'grater', 'strainer'],
    tags: ['korean', 'spicy', 'no-blender'],
    ingredients: [
      { ingredientId: 'buckwheat', amount: 1 / 2, unit: 'cup', preparation: 'raw, not toasted' },
      { ingredientId: 'carrot', amount: 1, unit: 'piece', preparation: 'coarsely grated' },
      { ingredientId: 'radish', amount: 4, unit: 'piece', preparation: 'thinly sliced' },
      { ingredientId: 'rice-vinegar', amount: 1, unit: 'tbsp' },
      { ingredientId: 'kale', amount: 2, unit: 'cup', preparation: 'stemmed and shredded' },
      { ingredientId: 'sesame-oil', amount: 2, unit: 'tsp' },
      { ingredientId: 'salt', amount: 1, unit: 'pinch' },
      { ingredientId: 'miso', amount: 2, unit: 'tsp' },
      { ingredientId: 'maple-syrup', amount: 2, unit: 'tsp' },
      { ingredientId: 'smoked-paprika', amount: 1 / 2, unit: 'tsp' },
      { ingredientId: 'cayenne', amount: 2, unit: 'pinch' },
      { ingredientId: 'garlic-clove', amount: 1 / 2, unit: 'piece', preparation: 'grated' },
      { ingredientId: 'water', amount: 1, unit: 'tbsp' },
      {
        ingredientId: 'pear',
        amount: 1 / 2,
        unit: 'piece',
        preparation: 'cored and cut into matchsticks',
      },
      { ingredientId: 'sesame-seed', amount: 1.5, unit: 'tbsp' },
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
        text: 'Sprinkle the carrot and radishes with half the rice vinegar, keeping them apart, and leave until the radishes blush.',
        ingredientIds: ['carrot', 'radish', 'rice-vinegar'],
      },
      {
        text: 'Scrunch the kale with half the sesame oil and the salt for 1 minute, until dark and tender.',
        ingredientIds: ['kale', 'sesame-oil', 'salt'],
      },
      {
        text: 'Stir the miso, maple syrup, smoked paprika, cayenne, garlic, water and the remaining vinegar and oil to a smooth red sauce.',
        ingredientIds: [
          'miso',
          'maple-syrup',
          'smoked-paprika',
          'cayenne',
          'garlic-clove',
          'water',
        ],
      },
      {
        text: 'Rinse the soaked buckwheat until the water runs clear. Drain well, tip into a bowl and arrange the vegetables and pear around the top.',
        ingredientIds: ['buckwheat', 'pear'],
      },
      {
        text: 'Spoon the sauce into the centre and crush the sesame seeds over it. Mix thoroughly before the first bite.',
        ingredientIds: ['sesame-seed'],
      },
    ],
    storageNote:
      'Keeps for 24 hours in the fridge, with the sauce separate. Cut the pear as you serve it.',
    illustration: {
      form: 'composed-bowl',
      baseIngredientIds: ['buckwheat'],
      toppingIngredientIds: ['carrot', 'kale', 'radish', 'pear', 'sesame-seed'],
    },
  },
  {
    id: 'watermelon-poke-bowl',
    title: 'Watermelon poke bowl',
    description:
      'Ginger and tamari turn watermelon savoury, over cauliflower rice with avocado and nori.',
    category: 'entree',
    slots: ['lunch', 'dinner'],
    prepMinutes: 15,
    servings: 1,
    equipmentIds: ['knife', 'grater'],
    tags: ['hawaiian', 'summer', 'no-blender'],
    ingredients: [
      { ingredientId: 'watermelon', amount: 2, unit: 'cup', preparation: 'cut into 2 cm cubes' },
      { ingredientId: 'tamari', amount: 1.5, unit: 'tsp' },
      { ingredientId: 'lime', amount: 1 / 2, unit: 'piece', preparation: 'juiced' },
      { ingredientId: 'ginger', amount: 1, unit: 'tsp', preparation: 'grated' },
      { ingredientId: 'sesame-oil', amount: 1 / 2, unit: 'tsp' },
      { ingredientId: 'cauliflower', amount: 1 / 4, unit: 'piece' },
      { ingredientId: 'corn-cob', amount: 1, unit: 'piece' },
      { ingredientId: 'hemp-seed', amount: 3, unit: 'tbsp' },
      { ingredientId: 'rice-vinegar', amount: 2, unit: 'tsp' },
      { ingredientId: 'maple-syrup', amount: 1, unit: 'tsp' },
      { ingredientId: 'avocado', amount: 1 / 3, unit: 'piece', preparation: 'sliced' },
      { ingredientId: 'spring-onion', amount: 1, unit: 'piece', preparation: 'sliced' },
      { ingredientId: 'nori-sheet', amount: 1 / 2, unit: 'piece' },
    ],
    advancePreparations: [],
    steps: [
      {
        text: 'Turn the watermelon in the tamari, lime juice, ginger and sesame oil. Chill for 10 minutes, until it deepens in colour.',
        ingredientIds: ['watermelon', 'tamari', 'lime', 'ginger', 'sesame-oil'],
      },
      {
        text: 'Coarsely grate the cauliflower and cut the kernels from the corn. Toss with the hemp seeds, rice vinegar and maple syrup until evenly damp.',
        ingredientIds: ['cauliflower', 'corn-cob', 'hemp-seed', 'rice-vinegar', 'maple-syrup'],
      },
      {
        text: 'Mound the rice in a bowl, lift the watermelon onto it and tuck in the avocado. Pour the marinade over the rice.',
        ingredientIds: ['avocado'],
      },
      {
        text: 'Scatter with the spring onion and snip the nori over at the last moment, so that it stays crisp.',
        ingredientIds: ['spring-onion', 'nori-sheet'],
      },
    ],
    storageNote: 'Eat straight away. The cauliflower rice alone keeps for 24 hours in the fridge.',
    illustration: {
      form: 'composed-bowl',
      baseIngredientIds: ['cauliflower'],
      toppingIngredientIds: ['watermelon', 'avocado', 'corn-cob', 'nori-sheet', 'spring-onion'],
    },
  },
  {
    id: 'moroccan-apricot-couscous',
    title: 'Moroccan apricot couscous',
    description:
      'Grated cauliflower and carrot steeped in spiced orange, with almonds, apricots and green olives.',
    category: 'entree',
    slots: ['lunch', 'dinner'],
    prepMinutes: 20,
    servings: 2,
    equipmentIds: ['knife', 'grater'],
    tags: ['moroccan', 'spiced', 'packed lunch'],
    ingredients: [
      { ingredientId: 'orange', amount: 2, unit: 'piece' },
      { ingredientId: 'dried-apricot', amount: 2 / 3, unit: 'cup', preparation: 'chopped' },
      { ingredientId: 'lemon', amount: 1 / 2, unit: 'piece', preparation: 'juiced' },
      { ingredientId: 'cumin', amount: 1, unit: 'tsp' },
      { ingredientId: 'ground-coriander', amount: 1, unit: 'tsp' },
      { ingredientId: 'cinnamon', amount: 1 / 4, unit: 'tsp' },
      { ingredientId: 'cayenne', amount: 2, unit: 'pinch' },
      { ingredientId: 'salt', amount: 1 / 4, unit: 'tsp' },
      { ingredientId: 'olive-oil', amount: 2, unit: 'tsp' },
      { ingredientId: 'cauliflower', amount: 1 / 2, unit: 'piece' },
      { ingredientId: 'carrot', amount: 2, unit: 'piece' },
      { ingredientId: 'almond', amount: 1 / 3, unit: 'cup', preparation: 'chopped' },
      { ingredientId: 'pumpkin-seed', amount: 1 / 3, unit: 'cup' },
      { ingredientId: 'green-olive', amount: 8, unit: 'piece', preparation: 'sliced' },
      { ingredientId: 'mint', amount: 1 / 2, unit: 'cup', preparation: 'chopped' },
    ],
    advancePreparations: [],
    steps: [
      {
        text: 'Squeeze half the oranges into a large bowl. Whisk in the lemon juice, cumin, ground coriander, cinnamon, cayenne, salt and olive oil, then add the dried apricots to plump.',
        ingredientIds: [
          'orange',
          'lemon',
          'cumin',
          'ground-coriander',
          'cinnamon',
          'cayenne',
          'salt',
          'olive-oil',
          'dried-apricot',
        ],
      },
      {
        text: 'Grate the cauliflower and carrots, then run a knife through them until they are as fine as couscous.',
        ingredientIds: ['cauliflower', 'carrot'],
      },
      {
        text: 'Toss with the dressing and leave for 10 minutes, until the grains soften and little liquid is left.',
        ingredientIds: [],
      },
      {
        text: 'Peel and slice the remaining orange. Fork the almonds, pumpkin seeds, olives and mint through the couscous and lay the slices on top.',
        ingredientIds: ['almond', 'pumpkin-seed', 'green-olive', 'mint'],
      },
    ],
    storageNote: 'Keeps for 2 days in the fridge. Add the almonds and seeds as you serve it.',
    illustration: {
      form: 'chopped-salad',
      baseIngredientIds: ['cauliflower', 'carrot'],
      toppingIngredientIds: ['orange', 'dried-apricot', 'almond', 'green-olive', 'mint'],
    },
  },
  {
    id: 'beet-dill-buckwheat-bowl',
    title: 'Beet, dill and buckwheat bowl',
    description:
      'Ruby buckwheat with apple, caraway and sauerkraut, under a cool sunflower soured cream.',
    category: 'entree',
    slots: ['lunch', 'dinner'],
    prepMinutes: 15,
    servings: 1,
    equipmentIds: ['knife', 'grater', 'strainer', 'blender'],
    tags: ['polish', 'tangy', 'winter'],
    ingredients: [
      { ingredientId: 'buckwheat', amount: 1 / 3, unit: 'cup', preparation: 'raw, not toasted' },
      { ingredientId: 'sunflower-seed', amount: 1 / 4, unit: 'cup' },
      { ingredientId: 'lemon', amount: 1 / 2, unit: 'piece', preparation: 'juiced' },
      { ingredientId: 'water', amount: 1 / 3, unit: 'cup' },
      { ingredientId: 'garlic-clove', amount: 1 / 2, unit: 'piece' },
      { ingredientId: 'salt', amount: 2, unit: 'pinch' },
      { ingredientId: 'beet', amount: 1, unit: 'piece', preparation: 'peeled' },
      { ingredientId: 'apple', amount: 1, unit: 'piece', preparation: 'cored' },
      { ingredientId: 'caraway-seed', amount: 1 / 4, unit: 'tsp', preparation: 'crushed' },
      { ingredientId: 'black-pepper', amount: 2, unit: 'pinch' },
      { ingredientId: 'sauerkraut', amount: 1 / 4, unit: 'cup', preparation: 'drained' },
      { ingredientId: 'dill', amount: 1 / 4, unit: 'cup', preparation: 'chopped' },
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
          'Cover the sunflower seeds for the soured cream with cold water in their own jar and soak overnight in the fridge.',
        leadMinutes: 480,
      },
    ],
    steps: [
      {
        text: 'Drain the soaked sunflower seeds and blend with most of the lemon juice, the fresh water, garlic and half the salt for 1 minute, scraping down once, until as thick as soured cream.',
        ingredientIds: ['sunflower-seed', 'lemon', 'water', 'garlic-clove', 'salt'],
      },
      {
        text: 'Rinse the soaked buckwheat until it no longer feels slippery and drain it well.',
        ingredientIds: ['buckwheat'],
      },
      {
        text: 'Finely grate in the beet and half the apple. Add the caraway, black pepper and the remaining lemon and salt, and stir until every grain is ruby.',
        ingredientIds: ['beet', 'apple', 'caraway-seed', 'black-pepper'],
      },
      {
        text: 'Slice the rest of the apple and arrange it on top with the sauerkraut. Add the cream and plenty of dill.',
        ingredientIds: ['sauerkraut', 'dill'],
      },
    ],
    storageNote: 'The buckwheat and cream keep separately for 2 days in the fridge.',
    illustration: {
      form: 'composed-bowl',
      baseIngredientIds: ['buckwheat'],
      toppingIngredientIds: ['beet', 'apple', 'sauerkraut', 'dill'],
    },
  },
  {
    id: 'jerk-pineapple-bowl',
    title: 'Jerk pineapple bowl',
    description:
      'Pineapple in a fiery allspice and thyme marinade, with buckwheat and limey cabbage.',
    category: 'entree',
    slots: ['lunch', 'dinner'],
    prepMinutes: 15,
    servings: 1,
    equipmentIds: ['knife', 'grater', 'strainer'],
    tags: ['caribbean', 'spicy', 'no-blender'],
    ingredients: [
      { ingredientId: 'spring-onion', amount: 2, unit: 'piece' },
      { ingredientId: 'red-chilli', amount: 1 / 2, unit: 'piece' },
      { ingredientId: 'thyme', amount: 1, unit: 'tsp', preparation: 'leaves' },
      { ingredientId: 'ginger', amount: 1, unit: 'tsp', preparation: 'grated' },
      { ingredientId: 'allspice', amount: 1 / 4, unit: 'tsp' },
      { ingredientId: 'salt', amount: 1 / 4, unit: 'tsp' },
      { ingredientId: 'olive-oil', amount: 2, unit: 'tsp' },
      {
        ingredientId: 'pineapple',
        amount: 1 / 4,
        unit: 'piece',
        preparation: 'peeled and cut into chunks',
      },
      { ingredientId: 'red-bell-pepper', amount: 1 / 2, unit: 'piece', preparation: 'diced' },
      {
        ingredientId: 'green-cabbage',
        amount: 1 / 8,
        unit: 'piece',
        preparation: 'finely shredded',
      },
      { ingredientId: 'lime', amount: 1 / 2, unit: 'piece', preparation: 'juiced' },
      { ingredientId: 'buckwheat', amount: 1 / 3, unit: 'cup', preparation: 'raw, not toasted' },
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
        text: 'Chop the spring onions, chilli, thyme, ginger, allspice and half the salt together, crushing with the flat of the knife, to a rough paste. Stir in the olive oil.',
        ingredientIds: [
          'spring-onion',
          'red-chilli',
          'thyme',
          'ginger',
          'allspice',
          'salt',
          'olive-oil',
        ],
      },
      {
        text: 'Rub the paste over the pineapple and bell pepper and leave for 5 minutes, until the juices run.',
        ingredientIds: ['pineapple', 'red-bell-pepper'],
      },
      {
        text: 'Squeeze the cabbage with the lime juice and remaining salt until it wilts by about half.',
        ingredientIds: ['green-cabbage', 'lime'],
      },
      {
        text: 'Rinse the soaked buckwheat until the water runs clear, drain and mix with the pumpkin seeds.',
        ingredientIds: ['buckwheat', 'pumpkin-seed'],
      },
      {
        text: 'Put the buckwheat and cabbage side by side in a bowl and spoon over the pineapple with all its marinade.',
        ingredientIds: [],
      },
    ],
    storageNote: 'Keeps for 24 hours in the fridge, and gets hotter as it stands.',
    illustration: {
      form: 'composed-bowl',
      baseIngredientIds: ['buckwheat', 'green-cabbage'],
      toppingIngredientIds: ['pineapple', 'red-bell-pepper', 'pumpkin-seed', 'spring-onion'],
    },
  },
  {
    id: 'asparagus-lemon-risotto',
    title: 'Asparagus and lemon risotto',
    description:
      'Buckwheat folded through a savoury green cashew cream and piled with shaved asparagus.',
    category: 'entree',
    slots: ['dinner'],
    prepMinutes: 15,
    servings: 1,
    equipmentIds: ['knife', 'grater', 'peeler', 'strainer', 'blender'],
    tags: ['italian', 'creamy', 'spring'],
    ingredients: [
      { ingredientId: 'asparagus', amount: 150, unit: 'g', preparation: 'woody ends removed' },
      { ingredientId: 'lemon', amount: 1 / 2, unit: 'piece', preparation: 'zested and juiced' },
      { ingredientId: 'olive-oil', amount: 1, unit: 'tsp' },
      { ingredientId: 'salt', amount: 1, unit: 'pinch' },
      { ingredientId: 'cashew', amount: 1 / 4, unit: 'cup' },
      { ingredientId: 'miso', amount: 2, unit: 'tsp' },
      { ingredientId: 'garlic-clove', amount: 1 / 2, unit: 'piece' },
      { ingredientId: 'basil', amount: 1 / 4, unit: 'cup' },
      { ingredientId: 'water', amount: 1 / 3, unit: 'cup' },
      { ingredientId: 'buckwheat', amount: 1 / 2, unit: 'cup', preparation: 'raw, not toasted' },
      { ingredientId: 'black-pepper', amount: 2, unit: 'pinch' },
      { ingredientId: 'arugula', amount: 1 / 2, unit: 'cup' },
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
        ingredientId: 'cashew',
        method: 'soak',
        instruction:
          'Cover the cashews for the risotto with cold water in their own jar and soak in the fridge for at least 2 hours, or overnight.',
        leadMinutes: 120,
      },
    ],
    steps: [
      {
        text: 'Shave half the asparagus into ribbons and toss with the olive oil, salt and a little of the lemon juice. Slice the rest into thin coins.',
        ingredientIds: ['asparagus', 'olive-oil', 'salt', 'lemon'],
      },
      {
        text: 'Drain the soaked cashews and blend with the miso, garlic, basil, fresh water and remaining lemon juice until silky.',
        ingredientIds: ['cashew', 'miso', 'garlic-clove', 'basil', 'water'],
      },
      {
        text: 'Rinse the soaked buckwheat well and drain. Add a third of it to the blender and pulse to thicken the cream.',
        ingredientIds: ['buckwheat'],
      },
      {
        text: 'Stir in the whole grains, asparagus coins and lemon zest. The risotto should slump slowly on the plate, so loosen it with water if it stands in a heap.',
        ingredientIds: [],
      },
      {
        text: 'Top with the ribbons, arugula and black pepper.',
        ingredientIds: ['arugula', 'black-pepper'],
      },
    ],
    storageNote:
      'Keeps for 24 hours in the fridge without its topping. Stir in a splash of water before serving.',
    illustration: {
      form: 'chopped-salad',
      baseIngredientIds: ['buckwheat'],
      toppingIngredientIds: ['asparagus', 'arugula', 'lemon', 'black-pepper'],
    },
  },
  {
    id: 'persian-jewelled-parsnip-rice',
    title: 'Persian jewelled parsnip rice',
    description:
      'Golden parsnip rice scented with cardamom and studded with pomegranate, pistachios and herbs.',
    category: 'entree',
    slots: ['lunch', 'dinner'],
    prepMinutes: 20,
    servings: 1,
    equipmentIds: ['knife', 'grater'],
    tags: ['persian', 'festive', 'no-blender'],
    ingredients: [
      { ingredientId: 'parsnip', amount: 1.5, unit: 'piece', preparation: 'peeled' },
      { ingredientId: 'carrot', amount: 1, unit: 'piece' },
      { ingredientId: 'lime', amount: 1 / 2, unit: 'piece', preparation: 'juiced' },
      { ingredientId: 'turmeric', amount: 1 / 8, unit: 'tsp' },
      { ingredientId: 'cardamom', amount: 2, unit: 'pinch' },
      { ingredientId: 'cumin', amount: 1 / 4, unit: 'tsp' },
      { ingredientId: 'salt', amount: 3, unit: 'pinch' },
      { ingredientId: 'tangerine', amount: 1, unit: 'piece' },
      { ingredientId: 'shallot', amount: 1 / 2, unit: 'piece', preparation: 'finely chopped' },
      { ingredientId: 'pomegranate', amount: 1 / 3, unit: 'piece' },
      { ingredientId: 'pistachio', amount: 1 / 4, unit: 'cup', preparation: 'chopped' },
      { ingredientId: 'pumpkin-seed', amount: 2, unit: 'tbsp' },
      { ingredientId: 'dill', amount: 1 / 4, unit: 'cup', preparation: 'chopped' },
      { ingredientId: 'parsley', amount: 1 / 4, unit: 'cup', preparation: 'chopped' },
    ],
    advancePreparations: [],
    steps: [
      {
        text: 'Squeeze the tangerine into a bowl and stir in the lime juice, turmeric, cardamom, cumin, salt and shallot. Leave while you grate, so that the shallot loses its bite.',
        ingredientIds: ['tangerine', 'lime', 'turmeric', 'cardamom', 'cumin', 'salt', 'shallot'],
      },
      {
        text: 'Coarsely grate the parsnip and carrot and chop the shreds into grains. Rub them with the dressing for 1 minute, until golden and softened.',
        ingredientIds: ['parsnip', 'carrot'],
      },
      {
        text: 'Break the pomegranate apart in a bowl of water, where the seeds sink and the pith floats, then drain.',
        ingredientIds: ['pomegranate'],
      },
      {
        text: 'Fold the dill, parsley and pumpkin seeds through the rice. Shape into a mound and cover with the pomegranate and pistachios.',
        ingredientIds: ['dill', 'parsley', 'pumpkin-seed', 'pistachio'],
      },
    ],
    storageNote: 'Keeps for 2 days in the fridge. Add the pistachios as you serve it.',
    illustration: {
      form: 'chopped-salad',
      baseIngredientIds: ['parsnip'],
      toppingIngredientIds: ['pomegranate', 'pistachio', 'carrot', 'dill'],
    },
  },
];
