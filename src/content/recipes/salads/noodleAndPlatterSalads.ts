import type { Recipe } from '@/domain/recipe/recipe';

export const noodleAndPlatterSaladRecipes: Recipe[] = [
  {
    id: 'kohlrabi-som-tam',
    title: 'Kohlrabi som tam',
    description:
      'The hot and sour pounded salad of Thailand, made with crisp kohlrabi, firm mango and plenty of cashews.',
    category: 'salad',
    slots: ['lunch', 'dinner'],
    prepMinutes: 20,
    servings: 1,
    equipmentIds: ['knife', 'grater', 'peeler'],
    tags: ['thai', 'spicy', 'crunchy'],
    ingredients: [
      { ingredientId: 'garlic-clove', amount: 0.5, unit: 'piece' },
      { ingredientId: 'red-chilli', amount: 0.5, unit: 'piece', preparation: 'sliced' },
      { ingredientId: 'date', amount: 1, unit: 'piece', preparation: 'soft, pitted' },
      { ingredientId: 'lime', amount: 1, unit: 'piece', preparation: 'juiced' },
      { ingredientId: 'tamari', amount: 1.5, unit: 'tsp' },
      { ingredientId: 'cherry-tomato', amount: 0.5, unit: 'cup', preparation: 'halved' },
      { ingredientId: 'kohlrabi', amount: 175, unit: 'g', preparation: 'thickly peeled' },
      { ingredientId: 'carrot', amount: 1, unit: 'piece' },
      {
        ingredientId: 'mango',
        amount: 1 / 3,
        unit: 'piece',
        preparation: 'firm, peeled and cut into thin strips',
      },
      { ingredientId: 'cilantro', amount: 0.25, unit: 'cup' },
      { ingredientId: 'cashew', amount: 1 / 3, unit: 'cup', preparation: 'roughly crushed' },
    ],
    advancePreparations: [],
    steps: [
      {
        text: 'Pound the garlic, chilli and date in a sturdy bowl with the end of a rolling pin until they form a rough paste.',
        ingredientIds: ['garlic-clove', 'red-chilli', 'date'],
      },
      {
        text: 'Stir in the lime juice and tamari until the paste dissolves, then add the cherry tomatoes and crush them just enough to burst.',
        ingredientIds: ['lime', 'tamari', 'cherry-tomato'],
      },
      {
        text: 'Grate the kohlrabi and carrot in long strokes to make coarse strands. Add them and pound lightly, turning with a spoon, for 1 minute, until bruised but still crisp.',
        ingredientIds: ['kohlrabi', 'carrot'],
      },
      {
        text: 'Toss in the mango and cilantro, pile onto a plate with all the juices and cover with the cashews.',
        ingredientIds: ['mango', 'cilantro', 'cashew'],
      },
    ],
    storageNote:
      'Best eaten at once. Undressed, the grated vegetables keep for 2 days in the fridge.',
    illustration: {
      form: 'noodles',
      baseIngredientIds: ['kohlrabi', 'carrot'],
      toppingIngredientIds: ['cherry-tomato', 'mango', 'cashew', 'red-chilli', 'cilantro'],
    },
  },
  {
    id: 'miso-cucumber-ribbon-salad',
    title: 'Miso cucumber ribbon salad',
    description:
      'Cold ribbons of cucumber and carrot with sweetcorn and a creamy miso, almond and orange dressing.',
    category: 'salad',
    slots: ['lunch', 'dinner'],
    prepMinutes: 15,
    servings: 1,
    equipmentIds: ['knife', 'peeler', 'grater'],
    tags: ['japanese-inspired', 'cooling', 'summer'],
    ingredients: [
      { ingredientId: 'cucumber', amount: 0.5, unit: 'piece' },
      { ingredientId: 'carrot', amount: 2, unit: 'piece' },
      { ingredientId: 'almond-butter', amount: 2, unit: 'tbsp' },
      { ingredientId: 'miso', amount: 2, unit: 'tsp' },
      { ingredientId: 'ginger', amount: 1, unit: 'tsp', preparation: 'finely grated' },
      { ingredientId: 'rice-vinegar', amount: 2, unit: 'tsp' },
      { ingredientId: 'orange', amount: 1, unit: 'piece' },
      { ingredientId: 'corn-cob', amount: 1, unit: 'piece', preparation: 'kernels cut off' },
      { ingredientId: 'radish', amount: 3, unit: 'piece', preparation: 'thinly sliced' },
      { ingredientId: 'sesame-seed', amount: 1, unit: 'tbsp' },
    ],
    advancePreparations: [],
    steps: [
      {
        text: 'Shave the cucumber and carrot into long ribbons with a peeler, stopping at the watery core of the cucumber. Roll them in a tea towel to dry.',
        ingredientIds: ['cucumber', 'carrot'],
      },
      {
        text: 'Mash the almond butter, miso, ginger and rice vinegar together. Squeeze in the juice of half the orange, stirring until the dressing pours like cream.',
        ingredientIds: ['almond-butter', 'miso', 'ginger', 'rice-vinegar', 'orange'],
      },
      {
        text: 'Twist the ribbons into a nest in a cold bowl. Peel and chop the rest of the orange and arrange it on top with the corn and radishes.',
        ingredientIds: ['corn-cob', 'radish'],
      },
      {
        text: 'Pour on the dressing and sprinkle with the sesame seeds. Toss only when you are ready to eat.',
        ingredientIds: ['sesame-seed'],
      },
    ],
    storageNote:
      'Eat at once, before the cucumber weeps. The dressing keeps for 2 days in the fridge.',
    illustration: {
      form: 'noodles',
      baseIngredientIds: ['cucumber', 'carrot'],
      toppingIngredientIds: ['corn-cob', 'radish', 'orange', 'sesame-seed'],
    },
  },
  {
    id: 'garden-nicoise-platter',
    title: 'Garden Niçoise platter',
    description:
      'Tomato, shaved asparagus and olives in a mustard vinaigrette, around a briny mound of sunflower seeds.',
    category: 'salad',
    slots: ['lunch', 'dinner'],
    prepMinutes: 20,
    servings: 1,
    equipmentIds: ['knife', 'peeler'],
    tags: ['french', 'savoury', 'summer'],
    ingredients: [
      { ingredientId: 'dijon-mustard', amount: 1, unit: 'tsp' },
      { ingredientId: 'maple-syrup', amount: 2, unit: 'tsp' },
      { ingredientId: 'lemon', amount: 0.5, unit: 'piece', preparation: 'juiced' },
      { ingredientId: 'olive-oil', amount: 1, unit: 'tsp' },
      { ingredientId: 'sunflower-seed', amount: 1 / 3, unit: 'cup' },
      { ingredientId: 'caper', amount: 2, unit: 'tsp', preparation: 'rinsed' },
      { ingredientId: 'nori-sheet', amount: 0.5, unit: 'piece', preparation: 'crumbled' },
      { ingredientId: 'shallot', amount: 0.5, unit: 'piece' },
      { ingredientId: 'asparagus', amount: 120, unit: 'g', preparation: 'thick spears, trimmed' },
      { ingredientId: 'salt', amount: 1, unit: 'pinch' },
      {
        ingredientId: 'butter-lettuce',
        amount: 0.5,
        unit: 'piece',
        preparation: 'leaves separated',
      },
      { ingredientId: 'tomato', amount: 1, unit: 'piece', preparation: 'cut into wedges' },
      {
        ingredientId: 'yellow-bell-pepper',
        amount: 0.5,
        unit: 'piece',
        preparation: 'thinly sliced',
      },
      { ingredientId: 'black-olive', amount: 1, unit: 'tbsp', preparation: 'pitted' },
    ],
    advancePreparations: [
      {
        ingredientId: 'sunflower-seed',
        method: 'soak',
        instruction:
          'Cover the sunflower seeds with cold water and leave them to soak in the fridge overnight.',
        leadMinutes: 480,
      },
    ],
    steps: [
      {
        text: 'Whisk the mustard, maple syrup and lemon juice with the olive oil until thick.',
        ingredientIds: ['dijon-mustard', 'maple-syrup', 'lemon', 'olive-oil'],
      },
      {
        text: 'Drain the soaked sunflower seeds and chop them with the capers, nori and shallot until flaky. Mash in half the dressing so that the mixture holds on a fork.',
        ingredientIds: ['sunflower-seed', 'caper', 'nori-sheet', 'shallot'],
      },
      {
        text: 'Shave the asparagus into ribbons with a peeler and turn them in the rest of the dressing with the salt, until they curl.',
        ingredientIds: ['asparagus', 'salt'],
      },
      {
        text: 'Spread the lettuce on a large plate and mound the seed mixture in the centre.',
        ingredientIds: ['butter-lettuce'],
      },
      {
        text: 'Arrange the asparagus, tomato, bell pepper and olives around it in groups, and spoon over any dressing left in the bowl.',
        ingredientIds: ['tomato', 'yellow-bell-pepper', 'black-olive'],
      },
    ],
    storageNote: 'Eat the platter at once. The seed mixture keeps for 2 days in the fridge.',
    illustration: {
      form: 'platter',
      baseIngredientIds: ['butter-lettuce'],
      toppingIngredientIds: ['tomato', 'asparagus', 'yellow-bell-pepper', 'black-olive', 'caper'],
    },
  },
  {
    id: 'fig-zucchini-carpaccio',
    title: 'Fig and zucchini carpaccio',
    description:
      'Lemony zucchini shavings and ripe figs under arugula and a minty pistachio crumb.',
    category: 'salad',
    slots: ['lunch', 'dinner'],
    prepMinutes: 15,
    servings: 1,
    equipmentIds: ['knife', 'peeler', 'grater'],
    tags: ['italian', 'late summer', 'for guests'],
    ingredients: [
      { ingredientId: 'zucchini', amount: 1, unit: 'piece' },
      { ingredientId: 'lemon', amount: 0.5, unit: 'piece' },
      { ingredientId: 'olive-oil', amount: 1, unit: 'tsp' },
      { ingredientId: 'salt', amount: 0.125, unit: 'tsp' },
      { ingredientId: 'pistachio', amount: 0.25, unit: 'cup' },
      { ingredientId: 'mint', amount: 0.25, unit: 'cup' },
      { ingredientId: 'hemp-seed', amount: 1, unit: 'tbsp' },
      { ingredientId: 'fig', amount: 5, unit: 'piece', preparation: 'ripe, stalks removed' },
      { ingredientId: 'arugula', amount: 1.5, unit: 'cup' },
      { ingredientId: 'balsamic-vinegar', amount: 2, unit: 'tsp' },
    ],
    advancePreparations: [],
    steps: [
      {
        text: 'Shave the zucchini thinly with a peeler and overlap the slices on a large plate.',
        ingredientIds: ['zucchini'],
      },
      {
        text: 'Grate the lemon zest onto a board. Sprinkle the zucchini with the lemon juice, olive oil and salt, and leave for 5 minutes, until translucent at the edges.',
        ingredientIds: ['lemon', 'olive-oil', 'salt'],
      },
      {
        text: 'Chop the pistachios and mint into the zest until you have a coarse, damp crumb, then mix in the hemp seeds.',
        ingredientIds: ['pistachio', 'mint', 'hemp-seed'],
      },
      {
        text: 'Tear the figs open over the zucchini and pile the arugula in the middle.',
        ingredientIds: ['fig', 'arugula'],
      },
      {
        text: 'Dot the figs with the balsamic vinegar and scatter the crumb over everything.',
        ingredientIds: ['balsamic-vinegar'],
      },
    ],
    storageNote: 'Eat at once, while the zucchini still has some bite.',
    illustration: {
      form: 'platter',
      baseIngredientIds: ['zucchini'],
      toppingIngredientIds: ['fig', 'arugula', 'pistachio', 'mint'],
    },
  },
  {
    id: 'fennel-orange-olive-salad',
    title: 'Fennel, orange and olive salad',
    description:
      'Icy shaved fennel over orange slices, with green olives and plenty of black pepper.',
    category: 'salad',
    slots: ['lunch', 'dinner', 'snack'],
    prepMinutes: 10,
    servings: 2,
    equipmentIds: ['knife'],
    tags: ['sicilian', 'winter', 'side'],
    ingredients: [
      { ingredientId: 'fennel-bulb', amount: 1, unit: 'piece' },
      { ingredientId: 'orange', amount: 2, unit: 'piece' },
      { ingredientId: 'olive-oil', amount: 1, unit: 'tbsp' },
      { ingredientId: 'red-wine-vinegar', amount: 1, unit: 'tsp' },
      { ingredientId: 'salt', amount: 1, unit: 'pinch' },
      { ingredientId: 'green-olive', amount: 8, unit: 'piece', preparation: 'pitted and torn' },
      { ingredientId: 'black-pepper', amount: 3, unit: 'pinch' },
    ],
    advancePreparations: [],
    steps: [
      {
        text: 'Slice the fennel as thinly as you can, saving the fronds, and drop it into iced water for 5 minutes, until it curls.',
        ingredientIds: ['fennel-bulb'],
      },
      {
        text: 'Cut the peel and pith from the oranges, slice them into rounds and lay them on a plate. Tip the juice from the board into a bowl.',
        ingredientIds: ['orange'],
      },
      {
        text: 'Whisk the olive oil, red wine vinegar and salt into the juice. Dry the fennel and toss it in this dressing.',
        ingredientIds: ['olive-oil', 'red-wine-vinegar', 'salt'],
      },
      {
        text: 'Heap the fennel on the oranges and finish with the olives, the fronds and the black pepper.',
        ingredientIds: ['green-olive', 'black-pepper'],
      },
    ],
    storageNote: 'Keeps for 24 hours in the fridge, though the fennel loses its curl.',
    illustration: {
      form: 'platter',
      baseIngredientIds: ['orange'],
      toppingIngredientIds: ['fennel-bulb', 'green-olive', 'black-pepper'],
    },
  },
];
