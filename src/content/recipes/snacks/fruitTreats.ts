import type { Recipe } from '@/domain/recipe/recipe';

export const fruitTreats: Recipe[] = [
  {
    id: 'apple-rounds-with-seed-butter',
    title: 'Apple rounds with seed butter',
    description:
      'Crisp apple slices spread with cinnamon sunflower butter and loaded like little open sandwiches.',
    category: 'snack',
    slots: ['snack'],
    prepMinutes: 5,
    servings: 1,
    equipmentIds: ['knife'],
    tags: ['sweet', 'crunchy', 'quick'],
    ingredients: [
      { ingredientId: 'apple', amount: 1, unit: 'piece' },
      { ingredientId: 'sunflower-seed-butter', amount: 1.5, unit: 'tbsp' },
      { ingredientId: 'cinnamon', amount: 0.125, unit: 'tsp' },
      { ingredientId: 'salt', amount: 1, unit: 'pinch' },
      { ingredientId: 'pumpkin-seed', amount: 1, unit: 'tbsp' },
      { ingredientId: 'goji-berry', amount: 1, unit: 'tbsp' },
    ],
    advancePreparations: [],
    steps: [
      {
        text: 'Slice the apple crossways into rounds 1 cm thick, cut out the core from each and pat dry so that the topping grips.',
        ingredientIds: ['apple'],
      },
      {
        text: 'Beat the sunflower seed butter with the cinnamon and salt until soft, and spread it over the rounds.',
        ingredientIds: ['sunflower-seed-butter', 'cinnamon', 'salt'],
      },
      {
        text: 'Press on the pumpkin seeds and goji berries until they stick.',
        ingredientIds: ['pumpkin-seed', 'goji-berry'],
      },
    ],
    storageNote: 'Best eaten straight away, before the apple browns.',
    illustration: {
      form: 'rounds',
      baseIngredientIds: ['apple'],
      toppingIngredientIds: ['goji-berry', 'pumpkin-seed'],
    },
  },
  {
    id: 'halva-stuffed-dates',
    title: 'Halva-stuffed dates',
    description:
      'Soft dates filled with an orange-scented sesame paste and dipped in green pistachio.',
    category: 'snack',
    slots: ['snack'],
    prepMinutes: 5,
    servings: 1,
    equipmentIds: ['knife', 'grater'],
    tags: ['sweet', 'middle eastern', 'quick'],
    ingredients: [
      { ingredientId: 'date', amount: 2, unit: 'piece' },
      { ingredientId: 'tahini', amount: 1, unit: 'tbsp' },
      { ingredientId: 'sesame-seed', amount: 2, unit: 'tsp' },
      { ingredientId: 'orange', amount: 0.5, unit: 'piece' },
      { ingredientId: 'cardamom', amount: 1, unit: 'pinch' },
      { ingredientId: 'salt', amount: 1, unit: 'pinch' },
      { ingredientId: 'pistachio', amount: 1, unit: 'tbsp' },
    ],
    advancePreparations: [],
    steps: [
      {
        text: 'Slit each date along one side, lift out the stone and open it like a book.',
        ingredientIds: ['date'],
      },
      {
        text: 'Grate a little zest from the orange into the tahini. Stir in the sesame seeds, cardamom, salt and a few drops of the juice, until the paste stiffens.',
        ingredientIds: ['orange', 'tahini', 'sesame-seed', 'cardamom', 'salt'],
      },
      {
        text: 'Fill the dates generously. Chop the pistachios and dip each filled side into them until covered.',
        ingredientIds: ['pistachio'],
      },
      { text: 'Cut the rest of the orange into wedges to eat between bites.', ingredientIds: [] },
    ],
    storageNote: 'Keeps for 3 days in a sealed tub in the fridge.',
    illustration: {
      form: 'stuffed',
      baseIngredientIds: ['date'],
      toppingIngredientIds: ['pistachio', 'sesame-seed'],
    },
  },
  {
    id: 'banana-sushi',
    title: 'Banana sushi',
    description:
      'A banana rolled in chocolatey seed butter and hemp, then sliced and topped with raspberries.',
    category: 'snack',
    slots: ['snack'],
    prepMinutes: 5,
    servings: 1,
    equipmentIds: ['knife'],
    tags: ['sweet', 'playful', 'quick'],
    ingredients: [
      { ingredientId: 'banana', amount: 1, unit: 'piece', preparation: 'ripe but firm' },
      { ingredientId: 'sunflower-seed-butter', amount: 1, unit: 'tbsp' },
      { ingredientId: 'cacao-powder', amount: 1, unit: 'tsp' },
      { ingredientId: 'maple-syrup', amount: 1, unit: 'tsp' },
      { ingredientId: 'hemp-seed', amount: 1.5, unit: 'tbsp' },
      { ingredientId: 'raspberry', amount: 0.25, unit: 'cup' },
    ],
    advancePreparations: [],
    steps: [
      {
        text: 'Stir the sunflower seed butter, cacao and maple syrup to a spreadable paste, loosening it with a few drops of water if it is stiff.',
        ingredientIds: ['sunflower-seed-butter', 'cacao-powder', 'maple-syrup'],
      },
      {
        text: 'Peel the banana and spread the paste thinly all over it.',
        ingredientIds: ['banana'],
      },
      {
        text: 'Roll it through the hemp seeds on a plate, pressing gently until coated.',
        ingredientIds: ['hemp-seed'],
      },
      {
        text: 'Cut into pieces 2 cm thick, stand them on end and crown each with a raspberry.',
        ingredientIds: ['raspberry'],
      },
    ],
    storageNote: 'Best eaten straight away.',
    illustration: {
      form: 'rolls',
      baseIngredientIds: ['banana'],
      toppingIngredientIds: ['hemp-seed', 'raspberry'],
    },
  },
  {
    id: 'fruit-skewers-with-lime-cream',
    title: 'Fruit skewers with lime cream',
    description:
      'Pineapple, strawberry and kiwi on sticks, with a dip that tastes of key lime pie.',
    category: 'snack',
    slots: ['snack'],
    prepMinutes: 10,
    servings: 2,
    equipmentIds: ['knife', 'grater', 'blender'],
    tags: ['sweet', 'tropical', 'sharing'],
    ingredients: [
      { ingredientId: 'cashew', amount: 0.5, unit: 'cup' },
      { ingredientId: 'lime', amount: 1, unit: 'piece', preparation: 'zested and juiced' },
      { ingredientId: 'maple-syrup', amount: 1, unit: 'tbsp' },
      { ingredientId: 'water', amount: 0.25, unit: 'cup' },
      { ingredientId: 'salt', amount: 1, unit: 'pinch' },
      { ingredientId: 'pineapple', amount: 0.25, unit: 'piece', preparation: 'peeled and cored' },
      { ingredientId: 'strawberry', amount: 1, unit: 'cup', preparation: 'hulled' },
      { ingredientId: 'kiwi', amount: 2, unit: 'piece', preparation: 'peeled' },
    ],
    advancePreparations: [],
    steps: [
      {
        text: 'Grind the cashews in a dry blender for 20 seconds, until fine.',
        ingredientIds: ['cashew'],
      },
      {
        text: 'Add the lime juice, maple syrup, water and salt, and blend for 1 minute, scraping down once, until thick and glossy.',
        ingredientIds: ['lime', 'maple-syrup', 'water', 'salt'],
      },
      {
        text: 'Cut the pineapple and kiwis into chunks the size of the strawberries and thread them in turn onto skewers.',
        ingredientIds: ['pineapple', 'kiwi', 'strawberry'],
      },
      {
        text: 'Scrape the cream into a small bowl, scatter with the zest and serve for dipping.',
        ingredientIds: [],
      },
    ],
    storageNote: 'Keeps for 2 days in the fridge, with the cream in its own jar.',
    illustration: {
      form: 'skewers',
      baseIngredientIds: ['pineapple'],
      toppingIngredientIds: ['strawberry', 'kiwi', 'pineapple'],
    },
  },
  {
    id: 'raspberry-and-almond-tartlets',
    title: 'Raspberry and almond tartlets',
    description:
      'Little Bakewell-style tarts with a press-in almond crust and a filling of crushed berries.',
    category: 'snack',
    slots: ['snack'],
    prepMinutes: 20,
    servings: 2,
    equipmentIds: ['knife', 'food-processor'],
    tags: ['sweet', 'british', 'weekend'],
    ingredients: [
      { ingredientId: 'almond', amount: 1 / 3, unit: 'cup' },
      { ingredientId: 'oat', amount: 1 / 3, unit: 'cup' },
      { ingredientId: 'date', amount: 3, unit: 'piece', preparation: 'soft, pitted' },
      { ingredientId: 'salt', amount: 1, unit: 'pinch' },
      { ingredientId: 'raspberry', amount: 1, unit: 'cup' },
      { ingredientId: 'flaxseed', amount: 2, unit: 'tsp' },
      { ingredientId: 'maple-syrup', amount: 1, unit: 'tsp' },
      { ingredientId: 'vanilla-extract', amount: 0.5, unit: 'tsp' },
    ],
    advancePreparations: [],
    steps: [
      {
        text: 'Crush half the raspberries with the flaxseed, maple syrup and vanilla, and leave for 10 minutes, until jammy.',
        ingredientIds: ['raspberry', 'flaxseed', 'maple-syrup', 'vanilla-extract'],
      },
      {
        text: 'Slice a few almonds for the top. Grind the rest with the oats and salt in a food processor, then add the dates and process until a pinch holds together.',
        ingredientIds: ['almond', 'oat', 'salt', 'date'],
      },
      {
        text: 'Press the dough into lined ramekins, pushing it up the sides to make shells about 5 mm thick.',
        ingredientIds: [],
      },
      {
        text: 'Lift out the shells, fill with the jam and cover with the whole berries and sliced almonds.',
        ingredientIds: [],
      },
    ],
    storageNote: 'Keeps for 24 hours in the fridge; unfilled shells keep for 3 days.',
    illustration: {
      form: 'tart',
      baseIngredientIds: ['almond', 'oat', 'date'],
      toppingIngredientIds: ['raspberry', 'almond'],
    },
  },
  {
    id: 'cacao-and-goji-trail-mix',
    title: 'Cacao and goji trail mix',
    description:
      'Seeds dusted in salty cacao and tossed with chewy fruit, for days spent away from the kitchen.',
    category: 'snack',
    slots: ['snack'],
    prepMinutes: 5,
    servings: 4,
    equipmentIds: ['knife'],
    tags: ['sweet', 'portable', 'make-ahead'],
    ingredients: [
      { ingredientId: 'pumpkin-seed', amount: 0.5, unit: 'cup' },
      { ingredientId: 'sunflower-seed', amount: 1 / 3, unit: 'cup' },
      { ingredientId: 'maple-syrup', amount: 2, unit: 'tsp' },
      { ingredientId: 'cacao-powder', amount: 1, unit: 'tbsp' },
      { ingredientId: 'salt', amount: 2, unit: 'pinch' },
      { ingredientId: 'dried-fig', amount: 0.5, unit: 'cup', preparation: 'stalks removed' },
      { ingredientId: 'goji-berry', amount: 0.5, unit: 'cup' },
      { ingredientId: 'raisin', amount: 1 / 3, unit: 'cup' },
    ],
    advancePreparations: [],
    steps: [
      {
        text: 'Stir the pumpkin seeds and sunflower seeds with the maple syrup until barely tacky.',
        ingredientIds: ['pumpkin-seed', 'sunflower-seed', 'maple-syrup'],
      },
      {
        text: 'Sprinkle over the cacao and salt and toss until the seeds are dusty and separate again.',
        ingredientIds: ['cacao-powder', 'salt'],
      },
      {
        text: 'Cut the dried figs into small pieces and mix them in with the goji berries and raisins, breaking up any clumps.',
        ingredientIds: ['dried-fig', 'goji-berry', 'raisin'],
      },
    ],
    storageNote: 'Keeps for 14 days in a jar in the fridge; pack a portion on the day you need it.',
    illustration: {
      form: 'mix',
      baseIngredientIds: ['pumpkin-seed', 'sunflower-seed'],
      toppingIngredientIds: ['goji-berry', 'dried-fig', 'raisin', 'cacao-powder'],
    },
  },
];
