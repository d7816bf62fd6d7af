import type { Recipe } from '@/domain/recipe/recipe';

export const puddings: Recipe[] = [
  {
    id: 'blackberry-and-pear-chia-pots',
    title: 'Blackberry and pear chia pots',
    description:
      'A purple hedgerow pudding that sets overnight, topped with ripe pear and whole berries.',
    category: 'snack',
    slots: ['snack'],
    prepMinutes: 8,
    servings: 2,
    equipmentIds: ['knife', 'blender'],
    tags: ['sweet', 'autumn', 'make-ahead'],
    ingredients: [
      { ingredientId: 'blackberry', amount: 1.5, unit: 'cup' },
      { ingredientId: 'date', amount: 1, unit: 'piece', preparation: 'pitted' },
      { ingredientId: 'hemp-seed', amount: 3, unit: 'tbsp' },
      { ingredientId: 'water', amount: 1, unit: 'cup' },
      { ingredientId: 'vanilla-extract', amount: 0.5, unit: 'tsp' },
      { ingredientId: 'salt', amount: 1, unit: 'pinch' },
      { ingredientId: 'chia-seed', amount: 0.25, unit: 'cup' },
      { ingredientId: 'pear', amount: 1, unit: 'piece', preparation: 'ripe, cored' },
    ],
    advancePreparations: [
      {
        ingredientId: 'chia-seed',
        method: 'soak',
        instruction:
          'Blend half the blackberries with the date, hemp seeds, water, vanilla and salt, stir in the chia and leave it to soak in the fridge overnight, or for at least 4 hours.',
        leadMinutes: 240,
      },
    ],
    steps: [
      {
        text: 'Ahead of time, blend half the blackberries with the date, hemp seeds, water, vanilla and salt for 1 minute, until smooth.',
        ingredientIds: ['blackberry', 'date', 'hemp-seed', 'water', 'vanilla-extract', 'salt'],
      },
      {
        text: 'Stir in the chia, stir again after 5 minutes and spoon into jars. Leave to soak in the fridge for at least 4 hours, until softly set.',
        ingredientIds: ['chia-seed'],
      },
      {
        text: 'Just before eating, dice the pear and pile it on the puddings with the remaining berries.',
        ingredientIds: ['pear'],
      },
    ],
    storageNote: 'Keeps for 2 days in lidded jars in the fridge; cut the pear fresh.',
    illustration: {
      form: 'pudding-jar',
      baseIngredientIds: ['blackberry', 'chia-seed'],
      toppingIngredientIds: ['pear', 'blackberry'],
    },
  },
  {
    id: 'chocolate-mousse-with-cherries',
    title: 'Chocolate mousse with cherries',
    description: 'A dark, silky Black Forest mousse that gives no hint of the avocado inside.',
    category: 'snack',
    slots: ['snack'],
    prepMinutes: 8,
    servings: 2,
    equipmentIds: ['knife', 'blender'],
    tags: ['sweet', 'chocolate', 'dessert'],
    ingredients: [
      { ingredientId: 'date', amount: 3, unit: 'piece', preparation: 'soft, pitted' },
      { ingredientId: 'hemp-seed', amount: 2, unit: 'tbsp' },
      { ingredientId: 'water', amount: 0.5, unit: 'cup' },
      { ingredientId: 'avocado', amount: 0.75, unit: 'piece', preparation: 'ripe' },
      { ingredientId: 'cacao-powder', amount: 4, unit: 'tbsp' },
      { ingredientId: 'vanilla-extract', amount: 0.5, unit: 'tsp' },
      { ingredientId: 'salt', amount: 1, unit: 'pinch' },
      { ingredientId: 'cherry', amount: 1, unit: 'cup' },
    ],
    advancePreparations: [],
    steps: [
      {
        text: 'Tear the dates into the blender and blend with the hemp seeds and water for 1 minute, until no flecks remain.',
        ingredientIds: ['date', 'hemp-seed', 'water'],
      },
      {
        text: 'Add the avocado, cacao, vanilla and salt. Blend, scraping down the sides, until glossy and thick enough to hold a peak.',
        ingredientIds: ['avocado', 'cacao-powder', 'vanilla-extract', 'salt'],
      },
      {
        text: 'Halve and stone the cherries, and bruise half of them with a fork until juicy.',
        ingredientIds: ['cherry'],
      },
      {
        text: 'Layer the bruised fruit and mousse in small jars and top with the remaining cherries.',
        ingredientIds: [],
      },
    ],
    storageNote: 'Keeps for 2 days in lidded jars in the fridge.',
    illustration: {
      form: 'pudding-jar',
      baseIngredientIds: ['cacao-powder', 'avocado'],
      toppingIngredientIds: ['cherry'],
    },
  },
  {
    id: 'strawberry-cheesecake-jars',
    title: 'Strawberry cheesecake jars',
    description: 'Biscuity crumbs, a tangy cashew cream and syrupy strawberries, layered in a jar.',
    category: 'snack',
    slots: ['snack'],
    prepMinutes: 10,
    servings: 2,
    equipmentIds: ['knife', 'grater', 'blender'],
    tags: ['sweet', 'creamy', 'dessert'],
    ingredients: [
      { ingredientId: 'cashew', amount: 0.5, unit: 'cup' },
      { ingredientId: 'strawberry', amount: 1.5, unit: 'cup', preparation: 'hulled' },
      { ingredientId: 'maple-syrup', amount: 1, unit: 'tbsp' },
      { ingredientId: 'oat', amount: 0.25, unit: 'cup' },
      { ingredientId: 'date', amount: 1, unit: 'piece', preparation: 'pitted' },
      { ingredientId: 'salt', amount: 1, unit: 'pinch' },
      { ingredientId: 'lemon', amount: 0.5, unit: 'piece', preparation: 'zested and juiced' },
      { ingredientId: 'vanilla-extract', amount: 0.5, unit: 'tsp' },
      { ingredientId: 'water', amount: 0.25, unit: 'cup' },
    ],
    advancePreparations: [
      {
        ingredientId: 'cashew',
        method: 'soak',
        instruction:
          'Cover the cashews with cold water and soak them in the fridge overnight, or for at least 4 hours.',
        leadMinutes: 240,
      },
    ],
    steps: [
      {
        text: 'Slice the strawberries, toss with a little of the maple syrup and leave until shiny and juicy.',
        ingredientIds: ['strawberry', 'maple-syrup'],
      },
      {
        text: 'Pulse the oats, date and salt in the blender to sticky crumbs, and press them lightly into jars.',
        ingredientIds: ['oat', 'date', 'salt'],
      },
      {
        text: 'Drain the soaked cashews and blend them with the lemon zest and juice, vanilla, water and remaining syrup for 2 minutes, scraping down the jug, until perfectly smooth.',
        ingredientIds: ['cashew', 'lemon', 'vanilla-extract', 'water'],
      },
      {
        text: 'Spoon the cream over the crumbs and top with the berries and their juices.',
        ingredientIds: [],
      },
    ],
    storageNote: 'Keeps for 2 days in lidded jars in the fridge.',
    illustration: {
      form: 'pudding-jar',
      baseIngredientIds: ['cashew', 'oat'],
      toppingIngredientIds: ['strawberry'],
    },
  },
  {
    id: 'tahini-banana-soft-serve',
    title: 'Tahini banana soft serve',
    description: 'Frozen bananas whipped into ice cream with a ripple of salted sesame caramel.',
    category: 'snack',
    slots: ['snack'],
    prepMinutes: 7,
    servings: 2,
    equipmentIds: ['knife', 'blender'],
    tags: ['sweet', 'frozen', 'dessert'],
    ingredients: [
      { ingredientId: 'banana', amount: 3, unit: 'piece', preparation: 'very ripe' },
      { ingredientId: 'tahini', amount: 3, unit: 'tbsp' },
      { ingredientId: 'maple-syrup', amount: 2, unit: 'tsp' },
      { ingredientId: 'salt', amount: 1, unit: 'pinch' },
      { ingredientId: 'vanilla-extract', amount: 0.5, unit: 'tsp' },
      { ingredientId: 'water', amount: 1 / 3, unit: 'cup' },
      { ingredientId: 'sesame-seed', amount: 2, unit: 'tsp' },
    ],
    advancePreparations: [
      {
        ingredientId: 'banana',
        method: 'freeze',
        instruction:
          'Peel and slice the bananas and freeze them in a single layer overnight, or for at least 6 hours.',
        leadMinutes: 360,
      },
    ],
    steps: [
      {
        text: 'Let the frozen bananas stand for 3 minutes, until the edges just give.',
        ingredientIds: ['banana'],
      },
      {
        text: 'Stir half the tahini with the maple syrup, salt and a little of the water, until it drizzles like caramel.',
        ingredientIds: ['tahini', 'maple-syrup', 'salt', 'water'],
      },
      {
        text: 'Pulse the bananas in a blender until crumbly, then blend with the vanilla and the remaining tahini and water, scraping down often, until smooth and billowy.',
        ingredientIds: ['vanilla-extract'],
      },
      {
        text: 'Spoon into glasses, rippling in the caramel as you go, and sprinkle with the sesame seeds.',
        ingredientIds: ['sesame-seed'],
      },
    ],
    storageNote: 'Best eaten at once, or keep in the freezer for up to a week.',
    illustration: {
      form: 'pudding-jar',
      baseIngredientIds: ['banana', 'tahini'],
      toppingIngredientIds: ['banana', 'sesame-seed', 'maple-syrup'],
    },
  },
];
