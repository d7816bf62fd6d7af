import type { Recipe } from '@/domain/recipe/recipe';

export const chiaAndOatRecipes: Recipe[] = [
  {
    id: 'mango-chia-pudding',
    title: 'Mango chia pudding',
    description:
      'Coconut and vanilla chia, set overnight and layered with a sharp mango and lime purée.',
    category: 'entree',
    slots: ['breakfast'],
    prepMinutes: 10,
    servings: 1,
    equipmentIds: ['knife', 'grater', 'blender'],
    tags: ['tropical', 'make-ahead', 'sweet'],
    ingredients: [
      { ingredientId: 'chia-seed', amount: 3, unit: 'tbsp' },
      { ingredientId: 'coconut-milk', amount: 3, unit: 'tbsp', preparation: 'full-fat' },
      { ingredientId: 'water', amount: 2 / 3, unit: 'cup' },
      { ingredientId: 'date', amount: 1, unit: 'piece', preparation: 'pitted' },
      { ingredientId: 'vanilla-extract', amount: 1 / 4, unit: 'tsp' },
      { ingredientId: 'salt', amount: 1, unit: 'pinch' },
      { ingredientId: 'mango', amount: 3 / 4, unit: 'piece', preparation: 'peeled and stoned' },
      { ingredientId: 'lime', amount: 1 / 2, unit: 'piece', preparation: 'zested and juiced' },
      { ingredientId: 'pumpkin-seed', amount: 2, unit: 'tbsp' },
    ],
    advancePreparations: [
      {
        ingredientId: 'chia-seed',
        method: 'soak',
        instruction:
          'Blend the coconut milk, water, date, vanilla and salt for the mango pudding, stir in the chia, then cover and soak overnight in the fridge.',
        leadMinutes: 480,
      },
    ],
    steps: [
      {
        text: 'The evening before, blend the coconut milk, water, date, vanilla and salt for 45 seconds, until only fine flecks remain.',
        ingredientIds: ['coconut-milk', 'water', 'date', 'vanilla-extract', 'salt'],
      },
      {
        text: 'Whisk in the chia, wait 5 minutes and whisk again to break up clumps. Cover and soak overnight in the fridge, until it holds on a spoon.',
        ingredientIds: ['chia-seed'],
      },
      {
        text: 'In the morning, dice half the mango. Mash the rest with the lime juice to a glossy purée.',
        ingredientIds: ['mango', 'lime'],
      },
      {
        text: 'Layer the pudding and purée in a large jar, then top with the diced mango, pumpkin seeds and lime zest.',
        ingredientIds: ['pumpkin-seed'],
      },
    ],
    storageNote: 'Keeps for 2 days in a closed jar in the fridge. Add the seeds as you serve it.',
    illustration: {
      form: 'pudding-jar',
      baseIngredientIds: ['chia-seed', 'coconut-milk'],
      toppingIngredientIds: ['mango', 'pumpkin-seed', 'lime'],
    },
  },
  {
    id: 'black-forest-chia-pot',
    title: 'Black Forest chia pot',
    description: 'A dark, banana-sweetened cacao pudding under a heap of juicy crushed cherries.',
    category: 'entree',
    slots: ['breakfast'],
    prepMinutes: 10,
    servings: 1,
    equipmentIds: ['knife', 'blender'],
    tags: ['chocolate', 'make-ahead', 'sweet'],
    ingredients: [
      { ingredientId: 'banana', amount: 1, unit: 'piece', preparation: 'very ripe' },
      { ingredientId: 'hemp-seed', amount: 3, unit: 'tbsp' },
      { ingredientId: 'cacao-powder', amount: 1.5, unit: 'tbsp' },
      { ingredientId: 'date', amount: 1, unit: 'piece', preparation: 'pitted' },
      { ingredientId: 'water', amount: 1 / 2, unit: 'cup' },
      { ingredientId: 'salt', amount: 1, unit: 'pinch' },
      { ingredientId: 'chia-seed', amount: 2, unit: 'tbsp' },
      { ingredientId: 'cherry', amount: 1, unit: 'cup', preparation: 'pitted and halved' },
      { ingredientId: 'balsamic-vinegar', amount: 1 / 2, unit: 'tsp' },
    ],
    advancePreparations: [
      {
        ingredientId: 'chia-seed',
        method: 'soak',
        instruction:
          'Blend the banana, hemp, cacao, date, water and salt for the Black Forest pot, stir in the chia, then cover and soak overnight in the fridge.',
        leadMinutes: 480,
      },
    ],
    steps: [
      {
        text: 'The evening before, blend the banana, hemp seeds, cacao, date, water and salt for 1 minute, until it looks like a milkshake.',
        ingredientIds: ['banana', 'hemp-seed', 'cacao-powder', 'date', 'water', 'salt'],
      },
      {
        text: 'Pour into a large jar and stir in the chia. Stir again after 5 minutes, then cover and soak overnight in the fridge until softly set.',
        ingredientIds: ['chia-seed'],
      },
      {
        text: 'In the morning, crush half the cherries with the balsamic vinegar until their juice runs.',
        ingredientIds: ['cherry', 'balsamic-vinegar'],
      },
      {
        text: 'Ripple the crushed fruit through the pudding and pile the remaining cherries on top.',
        ingredientIds: [],
      },
    ],
    storageNote: 'Keeps for 24 hours in a closed jar in the fridge.',
    illustration: {
      form: 'pudding-jar',
      baseIngredientIds: ['cacao-powder', 'chia-seed'],
      toppingIngredientIds: ['cherry'],
    },
  },
  {
    id: 'lemon-poppy-seed-oats',
    title: 'Lemon and poppy seed oats',
    description:
      'Overnight oats in a zesty cashew cream, with blueberries and the faint crackle of poppy seeds.',
    category: 'entree',
    slots: ['breakfast'],
    prepMinutes: 10,
    servings: 1,
    equipmentIds: ['knife', 'grater', 'blender'],
    tags: ['citrus', 'make-ahead', 'sweet'],
    ingredients: [
      { ingredientId: 'cashew', amount: 3, unit: 'tbsp' },
      { ingredientId: 'water', amount: 3 / 4, unit: 'cup' },
      { ingredientId: 'maple-syrup', amount: 1, unit: 'tbsp' },
      { ingredientId: 'vanilla-extract', amount: 1 / 4, unit: 'tsp' },
      { ingredientId: 'salt', amount: 1, unit: 'pinch' },
      { ingredientId: 'oat', amount: 2 / 3, unit: 'cup' },
      { ingredientId: 'poppy-seed', amount: 1, unit: 'tbsp' },
      { ingredientId: 'lemon', amount: 1 / 2, unit: 'piece', preparation: 'zested and juiced' },
      { ingredientId: 'blueberry', amount: 3 / 4, unit: 'cup' },
    ],
    advancePreparations: [
      {
        ingredientId: 'oat',
        method: 'soak',
        instruction:
          'Blend the cashews, water, maple syrup, vanilla and salt, stir in the oats, poppy seeds and lemon zest, then cover and soak overnight in the fridge.',
        leadMinutes: 480,
      },
    ],
    steps: [
      {
        text: 'The evening before, blend the cashews, water, maple syrup, vanilla and salt for 1 minute, until milky and free of grit.',
        ingredientIds: ['cashew', 'water', 'maple-syrup', 'vanilla-extract', 'salt'],
      },
      {
        text: 'Stir in the oats, poppy seeds and lemon zest. Cover and soak overnight in the fridge, until thick and tender.',
        ingredientIds: ['oat', 'poppy-seed', 'lemon'],
      },
      {
        text: 'In the morning, stir in the lemon juice a little at a time, stopping when it tastes as sharp as cheesecake.',
        ingredientIds: [],
      },
      {
        text: 'Burst a handful of the blueberries with a fork, swirl them through and scatter the rest on top.',
        ingredientIds: ['blueberry'],
      },
    ],
    storageNote: 'Keeps for 2 days in a closed jar in the fridge.',
    illustration: {
      form: 'pudding-jar',
      baseIngredientIds: ['oat', 'cashew'],
      toppingIngredientIds: ['blueberry', 'poppy-seed', 'lemon'],
    },
  },
  {
    id: 'carrot-cake-overnight-oats',
    title: 'Carrot cake overnight oats',
    description:
      'Spiced oats plumped in fresh orange juice, with sweet carrot, raisins and crunchy walnuts.',
    category: 'entree',
    slots: ['breakfast'],
    prepMinutes: 10,
    servings: 1,
    equipmentIds: ['knife', 'grater'],
    tags: ['spiced', 'make-ahead', 'sweet'],
    ingredients: [
      { ingredientId: 'carrot', amount: 1, unit: 'piece' },
      { ingredientId: 'orange', amount: 1, unit: 'piece', preparation: 'zested and juiced' },
      { ingredientId: 'oat', amount: 2 / 3, unit: 'cup' },
      { ingredientId: 'raisin', amount: 2, unit: 'tbsp' },
      { ingredientId: 'chia-seed', amount: 1, unit: 'tbsp' },
      { ingredientId: 'cinnamon', amount: 1 / 4, unit: 'tsp' },
      { ingredientId: 'nutmeg', amount: 1, unit: 'pinch' },
      { ingredientId: 'salt', amount: 1, unit: 'pinch' },
      { ingredientId: 'water', amount: 2 / 3, unit: 'cup' },
      { ingredientId: 'almond-butter', amount: 1, unit: 'tbsp' },
      { ingredientId: 'walnut', amount: 2, unit: 'tbsp' },
    ],
    advancePreparations: [
      {
        ingredientId: 'oat',
        method: 'soak',
        instruction:
          'Grate the carrot and stir it with the orange zest and juice, oats, raisins, chia, spices, salt and water. Cover and soak overnight in the fridge.',
        leadMinutes: 480,
      },
    ],
    steps: [
      {
        text: 'The evening before, grate the carrot on the fine side of the grater, so that it melts into the mixture. Add the orange zest and juice.',
        ingredientIds: ['carrot', 'orange'],
      },
      {
        text: 'Stir in the oats, raisins, chia, cinnamon, nutmeg, salt and water until no dry patches remain. Cover and soak overnight in the fridge.',
        ingredientIds: ['oat', 'raisin', 'chia-seed', 'cinnamon', 'nutmeg', 'salt', 'water'],
      },
      {
        text: 'In the morning, beat in the almond butter until creamy, adding a splash of water if the spoon stands upright.',
        ingredientIds: ['almond-butter'],
      },
      { text: 'Crumble the walnuts over the top just before eating.', ingredientIds: ['walnut'] },
    ],
    storageNote: 'Keeps for 2 days in a closed jar in the fridge. Add the walnuts as you serve it.',
    illustration: {
      form: 'pudding-jar',
      baseIngredientIds: ['oat', 'carrot'],
      toppingIngredientIds: ['walnut', 'raisin', 'carrot'],
    },
  },
  {
    id: 'green-apple-bircher',
    title: 'Green apple Bircher muesli',
    description:
      'The Swiss original, as much grated apple as oats, finished with hazelnuts and blackberries.',
    category: 'entree',
    slots: ['breakfast'],
    prepMinutes: 10,
    servings: 1,
    equipmentIds: ['knife', 'grater'],
    tags: ['swiss', 'make-ahead', 'classic'],
    ingredients: [
      { ingredientId: 'oat', amount: 2 / 3, unit: 'cup' },
      { ingredientId: 'flaxseed', amount: 1, unit: 'tbsp' },
      { ingredientId: 'dried-apricot', amount: 2, unit: 'tbsp', preparation: 'chopped' },
      { ingredientId: 'water', amount: 2 / 3, unit: 'cup' },
      { ingredientId: 'salt', amount: 1, unit: 'pinch' },
      { ingredientId: 'almond-butter', amount: 1, unit: 'tbsp' },
      { ingredientId: 'lemon', amount: 1 / 4, unit: 'piece', preparation: 'juiced' },
      { ingredientId: 'green-apple', amount: 1, unit: 'piece', preparation: 'cored' },
      { ingredientId: 'hazelnut', amount: 1.5, unit: 'tbsp', preparation: 'roughly chopped' },
      { ingredientId: 'blackberry', amount: 1 / 2, unit: 'cup' },
    ],
    advancePreparations: [
      {
        ingredientId: 'oat',
        method: 'soak',
        instruction:
          'Stir the oats, flaxseed, dried apricots, water and salt together for the Bircher muesli, then cover and soak overnight in the fridge.',
        leadMinutes: 480,
      },
    ],
    steps: [
      {
        text: 'The evening before, stir together the oats, flaxseed, dried apricots, water and salt. Cover and soak overnight in the fridge.',
        ingredientIds: ['oat', 'flaxseed', 'dried-apricot', 'water', 'salt'],
      },
      {
        text: 'In the morning, beat in the almond butter and lemon juice until the mixture turns pale and creamy.',
        ingredientIds: ['almond-butter', 'lemon'],
      },
      {
        text: 'Coarsely grate the green apple, skin and all, straight into the bowl, folding it in as you go so that it stays white.',
        ingredientIds: ['green-apple'],
      },
      {
        text: 'Top with the hazelnuts and blackberries.',
        ingredientIds: ['hazelnut', 'blackberry'],
      },
    ],
    storageNote: 'Best once the apple is in, but keeps for 24 hours, covered, in the fridge.',
    illustration: {
      form: 'muesli-bowl',
      baseIngredientIds: ['oat'],
      toppingIngredientIds: ['green-apple', 'blackberry', 'hazelnut'],
    },
  },
  {
    id: 'banana-halva-muesli',
    title: 'Banana halva muesli',
    description:
      'A same-morning muesli of oats and dried figs in a cardamom tahini milk that tastes like halva.',
    category: 'entree',
    slots: ['breakfast'],
    prepMinutes: 10,
    servings: 1,
    equipmentIds: ['knife'],
    tags: ['middle eastern', 'no-soak', 'sweet'],
    ingredients: [
      { ingredientId: 'banana', amount: 1, unit: 'piece', preparation: 'ripe' },
      { ingredientId: 'tahini', amount: 2, unit: 'tbsp' },
      { ingredientId: 'cardamom', amount: 2, unit: 'pinch' },
      { ingredientId: 'salt', amount: 1, unit: 'pinch' },
      { ingredientId: 'water', amount: 2 / 3, unit: 'cup' },
      { ingredientId: 'oat', amount: 2 / 3, unit: 'cup' },
      { ingredientId: 'dried-fig', amount: 2, unit: 'tbsp', preparation: 'thinly sliced' },
      { ingredientId: 'sesame-seed', amount: 1, unit: 'tsp' },
    ],
    advancePreparations: [],
    steps: [
      {
        text: 'Mash half the banana in a bowl with the tahini, cardamom and salt to a smooth paste.',
        ingredientIds: ['banana', 'tahini', 'cardamom', 'salt'],
      },
      {
        text: 'Whisk in the water a splash at a time. The paste will stiffen at first, then loosen into a milk.',
        ingredientIds: ['water'],
      },
      {
        text: 'Stir in the oats and dried figs and leave for 5 minutes, until the flakes are soft at the edges but still chewy.',
        ingredientIds: ['oat', 'dried-fig'],
      },
      {
        text: 'Slice the remaining banana over the top and sprinkle with the sesame seeds.',
        ingredientIds: ['sesame-seed'],
      },
    ],
    storageNote: 'Eat straight away, or keep without the sliced banana for 24 hours in the fridge.',
    illustration: {
      form: 'muesli-bowl',
      baseIngredientIds: ['oat', 'tahini'],
      toppingIngredientIds: ['banana', 'dried-fig', 'sesame-seed'],
    },
  },
];
