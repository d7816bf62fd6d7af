import type { Recipe } from '@/domain/recipe/recipe';

export const sharingDishRecipes: Recipe[] = [
  {
    id: 'tomato-basil-lasagne',
    title: 'Tomato and basil lasagne',
    description:
      'Zucchini sheets layered with lemony cashew ricotta, rich tomato sauce and fresh basil.',
    category: 'entree',
    slots: ['dinner'],
    prepMinutes: 30,
    servings: 2,
    equipmentIds: ['knife', 'peeler', 'blender'],
    tags: ['italian', 'weekend', 'guests'],
    ingredients: [
      { ingredientId: 'zucchini', amount: 2, unit: 'piece' },
      { ingredientId: 'salt', amount: 1 / 3, unit: 'tsp' },
      { ingredientId: 'cashew', amount: 2 / 3, unit: 'cup' },
      { ingredientId: 'hemp-seed', amount: 2, unit: 'tbsp' },
      { ingredientId: 'lemon', amount: 1, unit: 'piece', preparation: 'juiced' },
      { ingredientId: 'water', amount: 1 / 4, unit: 'cup' },
      { ingredientId: 'nutmeg', amount: 1, unit: 'pinch' },
      { ingredientId: 'sun-dried-tomato', amount: 3 / 4, unit: 'cup', preparation: 'dry-packed' },
      { ingredientId: 'tomato', amount: 3, unit: 'piece' },
      { ingredientId: 'date', amount: 3, unit: 'piece', preparation: 'pitted' },
      { ingredientId: 'garlic-clove', amount: 1, unit: 'piece' },
      { ingredientId: 'oregano', amount: 1, unit: 'tsp' },
      { ingredientId: 'spinach', amount: 1, unit: 'cup' },
      { ingredientId: 'basil', amount: 1 / 2, unit: 'cup' },
      { ingredientId: 'black-pepper', amount: 2, unit: 'pinch' },
    ],
    advancePreparations: [
      {
        ingredientId: 'cashew',
        method: 'soak',
        instruction:
          'Cover the cashews for the lasagne with cold water and soak in the fridge for at least 2 hours, or overnight.',
        leadMinutes: 120,
      },
      {
        ingredientId: 'sun-dried-tomato',
        method: 'soak',
        instruction:
          'Cover the sun-dried tomatoes for the lasagne with cold water in their own bowl and soak in the fridge for at least 1 hour, or overnight.',
        leadMinutes: 60,
      },
    ],
    steps: [
      {
        text: 'Halve the zucchini crossways and peel into wide sheets. Sprinkle with a little of the salt and leave on a towel for 10 minutes, until limp.',
        ingredientIds: ['zucchini', 'salt'],
      },
      {
        text: 'Drain the soaked cashews and blend with the hemp seeds, lemon juice, fresh water, nutmeg and half the remaining salt until thick and slightly grainy, like ricotta. Scrape into a bowl.',
        ingredientIds: ['cashew', 'hemp-seed', 'lemon', 'water', 'nutmeg'],
      },
      {
        text: 'Squeeze the soaked sun-dried tomatoes dry. Blend with a third of the fresh tomatoes, the dates, garlic, oregano and the last of the salt, to a sauce that holds its shape.',
        ingredientIds: ['sun-dried-tomato', 'tomato', 'date', 'garlic-clove', 'oregano'],
      },
      { text: 'Thinly slice the remaining tomatoes and blot the zucchini dry.', ingredientIds: [] },
      {
        text: 'On each plate, layer overlapping zucchini, ricotta, spinach, sauce, tomato and basil, repeating until all is used and pressing lightly to level.',
        ingredientIds: ['spinach', 'basil'],
      },
      {
        text: 'Finish with black pepper and a few basil leaves, and cut with a serrated knife so that the layers stay put.',
        ingredientIds: ['black-pepper'],
      },
    ],
    storageNote:
      'Eat straight away once layered. The ricotta and sauce keep separately for 2 days in the fridge.',
    illustration: {
      form: 'stack',
      baseIngredientIds: ['zucchini', 'cashew', 'sun-dried-tomato'],
      toppingIngredientIds: ['tomato', 'basil'],
    },
  },
  {
    id: 'corn-ceviche-avocado-stack',
    title: 'Corn ceviche and avocado stack',
    description:
      'A tower of avocado, lime-steeped corn and mushroom, and papaya, in a pool of chilli marinade.',
    category: 'entree',
    slots: ['lunch', 'dinner'],
    prepMinutes: 20,
    servings: 1,
    equipmentIds: ['knife'],
    tags: ['peruvian', 'citrus', 'guests'],
    ingredients: [
      { ingredientId: 'corn-cob', amount: 2, unit: 'piece' },
      { ingredientId: 'mushroom', amount: 60, unit: 'g', preparation: 'finely diced' },
      { ingredientId: 'red-onion', amount: 1 / 8, unit: 'piece', preparation: 'thinly sliced' },
      { ingredientId: 'red-chilli', amount: 1 / 2, unit: 'piece', preparation: 'finely chopped' },
      { ingredientId: 'lime', amount: 1, unit: 'piece', preparation: 'juiced' },
      { ingredientId: 'salt', amount: 1 / 4, unit: 'tsp' },
      { ingredientId: 'avocado', amount: 1 / 2, unit: 'piece' },
      { ingredientId: 'hemp-seed', amount: 2, unit: 'tbsp' },
      { ingredientId: 'papaya', amount: 1 / 4, unit: 'piece', preparation: 'peeled and deseeded' },
      { ingredientId: 'cilantro', amount: 1 / 4, unit: 'cup', preparation: 'chopped' },
      { ingredientId: 'pumpkin-seed', amount: 1, unit: 'tbsp' },
    ],
    advancePreparations: [],
    steps: [
      {
        text: 'Cut the kernels from the corn. Toss with the mushrooms, red onion, chilli, lime juice and most of the salt, and leave for 10 minutes, until the onion is limp and pink.',
        ingredientIds: ['corn-cob', 'mushroom', 'red-onion', 'red-chilli', 'lime', 'salt'],
      },
      {
        text: 'Crush the avocado with the hemp seeds, the remaining salt and a spoonful of the marinade. Cut the papaya into 1 cm dice.',
        ingredientIds: ['avocado', 'hemp-seed', 'papaya'],
      },
      {
        text: 'Drain the ceviche, saving its marinade, and stir in the cilantro. Fold half into the avocado to make a mixture that holds its shape.',
        ingredientIds: ['cilantro'],
      },
      {
        text: 'Pack the avocado mixture into a wet, straight-sided bowl, turn it onto a plate and tap until it drops.',
        ingredientIds: [],
      },
      {
        text: 'Press the papaya on top and crown with the pumpkin seeds. Spoon the remaining ceviche and its marinade around the base.',
        ingredientIds: ['pumpkin-seed'],
      },
    ],
    storageNote:
      'Eat straight away once stacked. The ceviche alone keeps for 24 hours in the fridge.',
    illustration: {
      form: 'stack',
      baseIngredientIds: ['avocado', 'corn-cob', 'papaya'],
      toppingIngredientIds: ['papaya', 'red-onion', 'cilantro', 'red-chilli'],
    },
  },
  {
    id: 'fig-fennel-tart',
    title: 'Fig and fennel tart',
    description:
      'A savoury oat and walnut crust with thyme cream, shaved fennel and balsamic figs.',
    category: 'entree',
    slots: ['dinner'],
    prepMinutes: 35,
    servings: 2,
    equipmentIds: ['knife', 'food-processor', 'blender'],
    tags: ['french', 'weekend', 'guests'],
    ingredients: [
      { ingredientId: 'oat', amount: 1, unit: 'cup' },
      { ingredientId: 'walnut', amount: 1 / 3, unit: 'cup' },
      { ingredientId: 'flaxseed', amount: 2, unit: 'tbsp' },
      { ingredientId: 'date', amount: 1, unit: 'piece', preparation: 'pitted' },
      { ingredientId: 'salt', amount: 1 / 3, unit: 'tsp' },
      { ingredientId: 'water', amount: 0.5, unit: 'cup' },
      { ingredientId: 'cashew', amount: 1 / 2, unit: 'cup' },
      { ingredientId: 'lemon', amount: 1 / 2, unit: 'piece', preparation: 'juiced' },
      { ingredientId: 'garlic-clove', amount: 1 / 2, unit: 'piece' },
      { ingredientId: 'thyme', amount: 1, unit: 'tsp', preparation: 'leaves' },
      { ingredientId: 'fennel-bulb', amount: 1 / 2, unit: 'piece' },
      { ingredientId: 'fig', amount: 4, unit: 'piece', preparation: 'quartered' },
      { ingredientId: 'balsamic-vinegar', amount: 1, unit: 'tbsp' },
      { ingredientId: 'arugula', amount: 2, unit: 'cup' },
      { ingredientId: 'black-pepper', amount: 2, unit: 'pinch' },
    ],
    advancePreparations: [
      {
        ingredientId: 'cashew',
        method: 'soak',
        instruction:
          'Cover the cashews for the fig tart with cold water and soak in the fridge for at least 2 hours, or overnight.',
        leadMinutes: 120,
      },
    ],
    steps: [
      {
        text: 'Grind the oats, walnuts, flaxseed, date and half the salt to fine crumbs in a food processor. Trickle in about a third of the water, until a pinch holds together.',
        ingredientIds: ['oat', 'walnut', 'flaxseed', 'date', 'salt', 'water'],
      },
      {
        text: 'Press into a small lined tart tin, about 5 mm thick and up the sides. Chill for 15 minutes, until firm.',
        ingredientIds: [],
      },
      {
        text: 'Slice the fennel paper-thin and rub it with half the lemon juice and a little salt until it softens.',
        ingredientIds: ['fennel-bulb', 'lemon'],
      },
      {
        text: 'Drain the soaked cashews and blend with the garlic and the remaining water, lemon and salt to a thick cream. Stir in the thyme.',
        ingredientIds: ['cashew', 'garlic-clove', 'thyme'],
      },
      {
        text: 'Lift out the crust, spread it with the cream and add the drained fennel. Turn the figs in the balsamic vinegar and arrange them cut side up.',
        ingredientIds: ['fig', 'balsamic-vinegar'],
      },
      {
        text: 'Toss the arugula in the vinegar left behind, pile it alongside and finish with black pepper.',
        ingredientIds: ['arugula', 'black-pepper'],
      },
    ],
    storageNote:
      'The crust and cream keep separately for 2 days in the fridge. Add the topping as you serve it.',
    illustration: {
      form: 'tart',
      baseIngredientIds: ['oat', 'walnut', 'date'],
      toppingIngredientIds: ['fig', 'fennel-bulb', 'arugula', 'thyme'],
    },
  },
  {
    id: 'muhammara-mezze-platter',
    title: 'Muhammara mezze platter',
    description:
      'A smoky red pepper and walnut dip with crisp vegetables, tahini-filled dates and pomegranate.',
    category: 'entree',
    slots: ['lunch', 'dinner'],
    prepMinutes: 20,
    servings: 2,
    equipmentIds: ['knife', 'blender'],
    tags: ['syrian', 'sharing', 'guests'],
    ingredients: [
      { ingredientId: 'oat', amount: 2 / 3, unit: 'cup' },
      { ingredientId: 'walnut', amount: 1 / 3, unit: 'cup' },
      { ingredientId: 'pumpkin-seed', amount: 1 / 4, unit: 'cup' },
      {
        ingredientId: 'red-bell-pepper',
        amount: 2,
        unit: 'piece',
        preparation: 'deseeded and chopped',
      },
      { ingredientId: 'garlic-clove', amount: 1, unit: 'piece' },
      { ingredientId: 'lemon', amount: 1 / 2, unit: 'piece', preparation: 'juiced' },
      { ingredientId: 'balsamic-vinegar', amount: 2, unit: 'tsp' },
      { ingredientId: 'cumin', amount: 1, unit: 'tsp' },
      { ingredientId: 'smoked-paprika', amount: 1, unit: 'tsp' },
      { ingredientId: 'cayenne', amount: 2, unit: 'pinch' },
      { ingredientId: 'salt', amount: 1 / 3, unit: 'tsp' },
      { ingredientId: 'date', amount: 4, unit: 'piece', preparation: 'pitted' },
      { ingredientId: 'tahini', amount: 1, unit: 'tbsp' },
      { ingredientId: 'cucumber', amount: 1 / 2, unit: 'piece' },
      { ingredientId: 'carrot', amount: 3, unit: 'piece' },
      { ingredientId: 'radish', amount: 6, unit: 'piece' },
      { ingredientId: 'pomegranate', amount: 1 / 4, unit: 'piece', preparation: 'seeds only' },
      { ingredientId: 'mint', amount: 2, unit: 'tbsp' },
    ],
    advancePreparations: [],
    steps: [
      {
        text: 'Pulse the oats, pumpkin seeds and most of the walnuts to fine crumbs in a blender, then tip into a bowl.',
        ingredientIds: ['oat', 'pumpkin-seed', 'walnut'],
      },
      {
        text: 'Pulse the bell peppers, garlic, lemon juice, balsamic vinegar, cumin, smoked paprika, cayenne and salt, pushing them down between bursts, to a rough purée.',
        ingredientIds: [
          'red-bell-pepper',
          'garlic-clove',
          'lemon',
          'balsamic-vinegar',
          'cumin',
          'smoked-paprika',
          'cayenne',
          'salt',
        ],
      },
      {
        text: 'Stir the purée into the crumbs and leave for 10 minutes, until thick enough to hold the mark of a spoon.',
        ingredientIds: [],
      },
      {
        text: 'Open out the dates and fill each with a little tahini and a piece of the remaining walnuts. Cut the cucumber, carrots and radishes into pieces for scooping.',
        ingredientIds: ['date', 'tahini', 'cucumber', 'carrot', 'radish'],
      },
      {
        text: 'Swirl the dip onto a platter, scatter with the pomegranate and mint, and arrange everything else around it.',
        ingredientIds: ['pomegranate', 'mint'],
      },
    ],
    storageNote: 'The dip and cut vegetables keep separately for 2 days in the fridge.',
    illustration: {
      form: 'platter',
      baseIngredientIds: ['red-bell-pepper', 'walnut'],
      toppingIngredientIds: ['cucumber', 'carrot', 'radish', 'date', 'pomegranate'],
    },
  },
  {
    id: 'turkish-kofte-platter',
    title: 'Turkish çiğ köfte platter',
    description:
      'Hand-squeezed patties of buckwheat, tomato and warm spice, eaten in lettuce with mint and lemon.',
    category: 'entree',
    slots: ['lunch', 'dinner'],
    prepMinutes: 25,
    servings: 2,
    equipmentIds: ['knife', 'strainer', 'blender'],
    tags: ['turkish', 'spicy', 'sharing'],
    ingredients: [
      { ingredientId: 'buckwheat', amount: 3 / 4, unit: 'cup', preparation: 'raw, not toasted' },
      { ingredientId: 'sun-dried-tomato', amount: 1 / 2, unit: 'cup', preparation: 'dry-packed' },
      { ingredientId: 'pumpkin-seed', amount: 1 / 3, unit: 'cup' },
      { ingredientId: 'date', amount: 1, unit: 'piece', preparation: 'pitted' },
      { ingredientId: 'garlic-clove', amount: 1, unit: 'piece' },
      { ingredientId: 'cumin', amount: 1, unit: 'tsp' },
      { ingredientId: 'chilli-powder', amount: 2, unit: 'tsp', preparation: 'mild' },
      { ingredientId: 'allspice', amount: 1 / 4, unit: 'tsp' },
      { ingredientId: 'salt', amount: 1 / 3, unit: 'tsp' },
      { ingredientId: 'olive-oil', amount: 1.5, unit: 'tbsp' },
      { ingredientId: 'lemon', amount: 1, unit: 'piece' },
      { ingredientId: 'spring-onion', amount: 2, unit: 'piece', preparation: 'finely chopped' },
      { ingredientId: 'parsley', amount: 1 / 4, unit: 'cup', preparation: 'finely chopped' },
      { ingredientId: 'butter-lettuce', amount: 1, unit: 'piece' },
      { ingredientId: 'cherry-tomato', amount: 1, unit: 'cup', preparation: 'halved' },
      { ingredientId: 'mint', amount: 1 / 4, unit: 'cup' },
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
        ingredientId: 'sun-dried-tomato',
        method: 'soak',
        instruction:
          'Cover the sun-dried tomatoes for the köfte with cold water in their own bowl and soak in the fridge for at least 1 hour, or overnight.',
        leadMinutes: 60,
      },
    ],
    steps: [
      {
        text: 'Grind the pumpkin seeds to a meal in a blender and tip into a large bowl.',
        ingredientIds: ['pumpkin-seed'],
      },
      {
        text: 'Rinse the soaked buckwheat well and dry it thoroughly on a towel. Pulse in batches until cracked but not creamy, and add to the bowl.',
        ingredientIds: ['buckwheat'],
      },
      {
        text: 'Drain the soaked sun-dried tomatoes, saving their water. Blend with the date, garlic, cumin, chilli powder, allspice, salt, olive oil and the juice of half the lemon, to a coarse paste. Scrape down often, and add the saved water by the spoonful if the blades stall.',
        ingredientIds: [
          'sun-dried-tomato',
          'date',
          'garlic-clove',
          'cumin',
          'chilli-powder',
          'allspice',
          'salt',
          'olive-oil',
          'lemon',
        ],
      },
      {
        text: 'Knead the paste, spring onions and parsley into the buckwheat for 3 minutes, until evenly red and stiff enough to shape.',
        ingredientIds: ['spring-onion', 'parsley'],
      },
      {
        text: 'Squeeze small handfuls in your fist so that your fingers leave ridges. Lay them on the lettuce leaves with the cherry tomatoes, mint and the remaining lemon in wedges.',
        ingredientIds: ['butter-lettuce', 'cherry-tomato', 'mint'],
      },
    ],
    storageNote: 'The köfte keep for 2 days, covered, in the fridge.',
    illustration: {
      form: 'platter',
      baseIngredientIds: ['butter-lettuce'],
      toppingIngredientIds: ['cherry-tomato', 'lemon', 'mint', 'parsley'],
    },
  },
];
