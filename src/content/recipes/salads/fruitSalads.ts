import type { Recipe } from '@/domain/recipe/recipe';

export const fruitSaladRecipes: Recipe[] = [
  {
    id: 'passion-fruit-papaya-salad',
    title: 'Passion fruit and papaya salad',
    description:
      'Papaya, banana and kiwi in a sharp passion fruit and lime dressing, with coconut and cashews.',
    category: 'salad',
    slots: ['breakfast', 'snack'],
    prepMinutes: 10,
    servings: 1,
    equipmentIds: ['knife', 'grater'],
    tags: ['tropical', 'sweet', 'fresh'],
    ingredients: [
      { ingredientId: 'passion-fruit', amount: 2, unit: 'piece', preparation: 'halved' },
      { ingredientId: 'lime', amount: 0.5, unit: 'piece', preparation: 'zested and juiced' },
      {
        ingredientId: 'papaya',
        amount: 0.25,
        unit: 'piece',
        preparation: 'peeled, deseeded and cubed',
      },
      { ingredientId: 'banana', amount: 1, unit: 'piece', preparation: 'thickly sliced' },
      { ingredientId: 'kiwi', amount: 1, unit: 'piece', preparation: 'peeled and sliced' },
      { ingredientId: 'shredded-coconut', amount: 1, unit: 'tbsp', preparation: 'unsweetened' },
      { ingredientId: 'cashew', amount: 3, unit: 'tbsp', preparation: 'chopped' },
      { ingredientId: 'salt', amount: 1, unit: 'pinch' },
    ],
    advancePreparations: [],
    steps: [
      {
        text: 'Scoop the passion fruit pulp into a bowl and beat it with the lime zest and juice until the seeds separate.',
        ingredientIds: ['passion-fruit', 'lime'],
      },
      {
        text: 'Add the papaya, banana and kiwi, and turn gently until every piece is glossy.',
        ingredientIds: ['papaya', 'banana', 'kiwi'],
      },
      {
        text: 'Rub the coconut with the cashews and salt, and scatter it over just before eating.',
        ingredientIds: ['shredded-coconut', 'cashew', 'salt'],
      },
    ],
    storageNote:
      'Best eaten at once. Without the banana and topping, it keeps for 24 hours in the fridge.',
    illustration: {
      form: 'chopped-salad',
      baseIngredientIds: ['papaya'],
      toppingIngredientIds: ['kiwi', 'banana', 'passion-fruit', 'shredded-coconut', 'cashew'],
    },
  },
  {
    id: 'cinnamon-citrus-salad',
    title: 'Cinnamon citrus salad',
    description:
      'Slices of orange and tangerine with dried figs, almonds and a cinnamon tahini drizzle.',
    category: 'salad',
    slots: ['breakfast', 'snack'],
    prepMinutes: 10,
    servings: 1,
    equipmentIds: ['knife'],
    tags: ['moroccan', 'winter', 'sweet'],
    ingredients: [
      { ingredientId: 'orange', amount: 2, unit: 'piece' },
      { ingredientId: 'tangerine', amount: 1, unit: 'piece' },
      { ingredientId: 'tahini', amount: 1, unit: 'tbsp' },
      { ingredientId: 'cinnamon', amount: 0.125, unit: 'tsp' },
      { ingredientId: 'dried-fig', amount: 3, unit: 'tbsp', preparation: 'thinly sliced' },
      { ingredientId: 'almond', amount: 2, unit: 'tbsp', preparation: 'sliced' },
      { ingredientId: 'mint', amount: 1, unit: 'tbsp', preparation: 'small leaves' },
    ],
    advancePreparations: [],
    steps: [
      {
        text: 'Cut the peel and pith from the oranges and peel the tangerine. Slice them into thin rounds and overlap them on a plate, saving the juice.',
        ingredientIds: ['orange', 'tangerine'],
      },
      {
        text: 'Stir the tahini and cinnamon with the saved juice, adding cold water by the drop if needed, until it runs from the spoon in a thread.',
        ingredientIds: ['tahini', 'cinnamon'],
      },
      {
        text: 'Tuck the dried figs between the slices and zigzag the dressing over the top.',
        ingredientIds: ['dried-fig'],
      },
      { text: 'Finish with the almonds and mint.', ingredientIds: ['almond', 'mint'] },
    ],
    storageNote: 'The sliced fruit keeps for 2 days in the fridge. Dress it as you serve.',
    illustration: {
      form: 'platter',
      baseIngredientIds: ['orange', 'tangerine'],
      toppingIngredientIds: ['dried-fig', 'almond', 'tahini', 'cinnamon', 'mint'],
    },
  },
  {
    id: 'chilli-lime-melon-salad',
    title: 'Chilli-lime melon salad',
    description:
      'Cold watermelon, cantaloupe and cucumber with chilli-lime salt and pumpkin seeds, as sold from fruit carts.',
    category: 'salad',
    slots: ['snack'],
    prepMinutes: 10,
    servings: 2,
    equipmentIds: ['knife', 'grater'],
    tags: ['mexican', 'summer', 'refreshing'],
    ingredients: [
      { ingredientId: 'lime', amount: 1, unit: 'piece', preparation: 'zested and juiced' },
      { ingredientId: 'salt', amount: 0.125, unit: 'tsp' },
      { ingredientId: 'chilli-powder', amount: 0.5, unit: 'tsp', preparation: 'mild' },
      { ingredientId: 'watermelon', amount: 3, unit: 'cup', preparation: 'chilled and cubed' },
      {
        ingredientId: 'cantaloupe',
        amount: 0.5,
        unit: 'piece',
        preparation: 'scrubbed, peeled, deseeded and cubed',
      },
      { ingredientId: 'cucumber', amount: 0.5, unit: 'piece', preparation: 'cut into chunks' },
      { ingredientId: 'pumpkin-seed', amount: 1 / 3, unit: 'cup' },
      { ingredientId: 'mint', amount: 2, unit: 'tbsp', preparation: 'torn' },
    ],
    advancePreparations: [],
    steps: [
      {
        text: 'Rub the lime zest into the salt and chilli powder with your fingertips until it feels like damp sand.',
        ingredientIds: ['lime', 'salt', 'chilli-powder'],
      },
      {
        text: 'Toss the watermelon, cantaloupe and cucumber with the lime juice, and divide between bowls.',
        ingredientIds: ['watermelon', 'cantaloupe', 'cucumber'],
      },
      {
        text: 'Scatter with the pumpkin seeds and mint, and sprinkle on the chilli salt last, before it can draw out the juice.',
        ingredientIds: ['pumpkin-seed', 'mint'],
      },
    ],
    storageNote: 'Eat at once when salted. The cut melon keeps for 2 days in the fridge.',
    illustration: {
      form: 'chopped-salad',
      baseIngredientIds: ['watermelon'],
      toppingIngredientIds: [
        'cantaloupe',
        'cucumber',
        'pumpkin-seed',
        'mint',
        'chilli-powder',
        'lime',
      ],
    },
  },
  {
    id: 'vanilla-berry-breakfast-salad',
    title: 'Vanilla berry breakfast salad',
    description:
      'Blueberries, peach and banana in a crushed raspberry sauce, with a generous maple seed crunch.',
    category: 'salad',
    slots: ['breakfast'],
    prepMinutes: 8,
    servings: 1,
    equipmentIds: ['knife'],
    tags: ['summer', 'sweet', 'no fuss'],
    ingredients: [
      { ingredientId: 'raspberry', amount: 1, unit: 'cup' },
      { ingredientId: 'vanilla-extract', amount: 0.25, unit: 'tsp' },
      { ingredientId: 'maple-syrup', amount: 2, unit: 'tsp' },
      { ingredientId: 'blueberry', amount: 0.5, unit: 'cup' },
      { ingredientId: 'peach', amount: 1, unit: 'piece', preparation: 'stoned and sliced' },
      { ingredientId: 'banana', amount: 0.5, unit: 'piece', preparation: 'sliced' },
      { ingredientId: 'pumpkin-seed', amount: 3, unit: 'tbsp', preparation: 'roughly chopped' },
      { ingredientId: 'hemp-seed', amount: 2, unit: 'tbsp' },
      { ingredientId: 'salt', amount: 1, unit: 'pinch' },
    ],
    advancePreparations: [],
    steps: [
      {
        text: 'Crush half the raspberries with the vanilla and half the maple syrup until they make a runny sauce.',
        ingredientIds: ['raspberry', 'vanilla-extract', 'maple-syrup'],
      },
      {
        text: 'Fold in the blueberries, peach and banana until they are streaked pink, then add the whole raspberries.',
        ingredientIds: ['blueberry', 'peach', 'banana'],
      },
      {
        text: 'Stir the pumpkin seeds and hemp seeds with the salt and the rest of the maple syrup until they clump, and spoon them over the fruit.',
        ingredientIds: ['pumpkin-seed', 'hemp-seed', 'salt'],
      },
    ],
    storageNote:
      'Best eaten at once. Without the banana and seeds, it keeps for 24 hours in the fridge.',
    illustration: {
      form: 'chopped-salad',
      baseIngredientIds: ['peach', 'banana'],
      toppingIngredientIds: ['raspberry', 'blueberry', 'pumpkin-seed', 'hemp-seed'],
    },
  },
];
