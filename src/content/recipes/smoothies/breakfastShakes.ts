import type { Recipe } from '@/domain/recipe/recipe';

export const breakfastShakeRecipes: Recipe[] = [
  {
    id: 'apple-pie-shake',
    title: 'Apple pie shake',
    description:
      'Apple, oats and cinnamon with almond butter for the pastry, made in minutes from the cupboard and the fruit bowl.',
    category: 'smoothie',
    slots: ['breakfast'],
    prepMinutes: 5,
    servings: 1,
    equipmentIds: ['knife', 'blender'],
    tags: ['spiced', 'everyday', 'comforting'],
    ingredients: [
      { ingredientId: 'apple', amount: 1, unit: 'piece', preparation: 'cored and chopped' },
      { ingredientId: 'oat', amount: 2 / 3, unit: 'cup' },
      { ingredientId: 'almond-butter', amount: 2, unit: 'tbsp' },
      { ingredientId: 'flaxseed', amount: 1, unit: 'tbsp' },
      { ingredientId: 'date', amount: 1, unit: 'piece', preparation: 'pitted' },
      { ingredientId: 'cinnamon', amount: 0.25, unit: 'tsp' },
      { ingredientId: 'salt', amount: 1, unit: 'pinch' },
      { ingredientId: 'water', amount: 1.25, unit: 'cup', preparation: 'cold' },
    ],
    advancePreparations: [],
    steps: [
      {
        text: 'Grind the oats and flaxseed in a dry blender until fine.',
        ingredientIds: ['oat', 'flaxseed'],
      },
      {
        text: 'Add the water, almond butter, date, salt and most of the cinnamon, and blend until creamy.',
        ingredientIds: ['water', 'almond-butter', 'date', 'salt', 'cinnamon'],
      },
      {
        text: 'Add the apple and blend for 45 seconds, until its skin is no more than freckles.',
        ingredientIds: ['apple'],
      },
      { text: 'Pour over ice and dust with the remaining cinnamon.', ingredientIds: [] },
    ],
    storageNote:
      'Keeps for 24 hours in a sealed jar in the fridge. Thin it with water, as the oats swell.',
    illustration: {
      form: 'smoothie-glass',
      baseIngredientIds: ['apple', 'oat', 'almond-butter'],
      toppingIngredientIds: ['apple'],
    },
  },
  {
    id: 'mango-cashew-lassi',
    title: 'Mango and cashew lassi',
    description: 'Soaked cashews and lemon stand in for yoghurt in a rich, saffron-yellow lassi.',
    category: 'smoothie',
    slots: ['breakfast'],
    prepMinutes: 7,
    servings: 1,
    equipmentIds: ['knife', 'blender'],
    tags: ['indian-inspired', 'tropical', 'creamy'],
    ingredients: [
      { ingredientId: 'mango', amount: 0.75, unit: 'piece', preparation: 'very ripe' },
      { ingredientId: 'cashew', amount: 0.25, unit: 'cup' },
      { ingredientId: 'oat', amount: 2 / 3, unit: 'cup' },
      { ingredientId: 'lemon', amount: 0.5, unit: 'piece', preparation: 'juiced' },
      { ingredientId: 'cardamom', amount: 2, unit: 'pinch' },
      { ingredientId: 'salt', amount: 1, unit: 'pinch' },
      { ingredientId: 'water', amount: 1, unit: 'cup', preparation: 'ice-cold' },
    ],
    advancePreparations: [
      {
        ingredientId: 'cashew',
        method: 'soak',
        instruction: 'Cover the cashews with cold water and soak in the fridge overnight.',
        leadMinutes: 480,
      },
    ],
    steps: [
      {
        text: 'Drain the soaked cashews and blend with the oats and water for 1 minute, until completely smooth.',
        ingredientIds: ['cashew', 'oat', 'water'],
      },
      {
        text: 'Blend in the salt and add the lemon juice gradually, until it tastes as tart as plain yoghurt.',
        ingredientIds: ['salt', 'lemon'],
      },
      {
        text: 'Peel the mango, cut the flesh into the jug and squeeze the last juice from the stone.',
        ingredientIds: ['mango'],
      },
      {
        text: 'Add the cardamom and blend until frothy, then serve very cold.',
        ingredientIds: ['cardamom'],
      },
    ],
    storageNote: 'Keeps for 24 hours in a sealed jar in the fridge.',
    illustration: {
      form: 'smoothie-glass',
      baseIngredientIds: ['mango', 'cashew'],
      toppingIngredientIds: ['mango'],
    },
  },
  {
    id: 'mexican-chocolate-shake',
    title: 'Mexican chocolate shake',
    description: 'Dark cacao and pumpkin seed milk with cinnamon and a slow glow of cayenne.',
    category: 'smoothie',
    slots: ['breakfast'],
    prepMinutes: 5,
    servings: 1,
    equipmentIds: ['knife', 'blender'],
    tags: ['mexican-inspired', 'chocolate', 'spicy'],
    ingredients: [
      { ingredientId: 'pumpkin-seed', amount: 0.25, unit: 'cup' },
      { ingredientId: 'chia-seed', amount: 1, unit: 'tbsp' },
      { ingredientId: 'banana', amount: 1.5, unit: 'piece', preparation: 'ripe and peeled' },
      { ingredientId: 'cacao-powder', amount: 2, unit: 'tbsp' },
      { ingredientId: 'date', amount: 2, unit: 'piece', preparation: 'pitted' },
      { ingredientId: 'cinnamon', amount: 0.25, unit: 'tsp' },
      { ingredientId: 'cayenne', amount: 1, unit: 'pinch' },
      { ingredientId: 'salt', amount: 1, unit: 'pinch' },
      { ingredientId: 'water', amount: 1, unit: 'cup', preparation: 'cold' },
    ],
    advancePreparations: [
      {
        ingredientId: 'pumpkin-seed',
        method: 'soak',
        instruction: 'Cover the pumpkin seeds with cold water and soak in the fridge overnight.',
        leadMinutes: 480,
      },
      {
        ingredientId: 'chia-seed',
        method: 'soak',
        instruction:
          'Stir the chia seeds into four times their volume of water, cover and soak in the fridge overnight.',
        leadMinutes: 480,
      },
    ],
    steps: [
      {
        text: 'Rinse the soaked pumpkin seeds and blend with the dates and water for 1 minute, until no grit remains.',
        ingredientIds: ['pumpkin-seed', 'date', 'water'],
      },
      {
        text: 'Add the soaked chia, bananas, cacao, cinnamon and salt, and blend until dark and glossy.',
        ingredientIds: ['chia-seed', 'banana', 'cacao-powder', 'cinnamon', 'salt'],
      },
      {
        text: 'Blend in the cayenne a little at a time, waiting a moment after each taste, as the heat arrives late.',
        ingredientIds: ['cayenne'],
      },
      { text: 'Pour from a height into a large glass to raise a foam.', ingredientIds: [] },
    ],
    storageNote:
      'Keeps for 24 hours in a sealed jar in the fridge, where it thickens almost to a mousse.',
    illustration: {
      form: 'smoothie-glass',
      baseIngredientIds: ['cacao-powder', 'banana'],
      toppingIngredientIds: ['pumpkin-seed', 'banana'],
    },
  },
  {
    id: 'strawberry-jam-swirl',
    title: 'Strawberry jam swirl smoothie',
    description:
      'A pink sunflower butter and oat shake striped with crushed strawberries, like a jam sandwich in a glass.',
    category: 'smoothie',
    slots: ['breakfast'],
    prepMinutes: 7,
    servings: 1,
    equipmentIds: ['knife', 'blender'],
    tags: ['berry', 'american-inspired', 'creamy'],
    ingredients: [
      { ingredientId: 'strawberry', amount: 1.75, unit: 'cup', preparation: 'hulled' },
      { ingredientId: 'chia-seed', amount: 1, unit: 'tbsp' },
      { ingredientId: 'oat', amount: 2 / 3, unit: 'cup' },
      { ingredientId: 'sunflower-seed-butter', amount: 1.5, unit: 'tbsp' },
      { ingredientId: 'maple-syrup', amount: 1, unit: 'tbsp' },
      { ingredientId: 'salt', amount: 1, unit: 'pinch' },
      { ingredientId: 'water', amount: 0.75, unit: 'cup', preparation: 'cold' },
    ],
    advancePreparations: [
      {
        ingredientId: 'chia-seed',
        method: 'soak',
        instruction:
          'Stir the chia seeds into four times their volume of water, cover and soak in the fridge overnight.',
        leadMinutes: 480,
      },
    ],
    steps: [
      {
        text: 'Mash a handful of the strawberries with the soaked chia and half the maple syrup, until jammy.',
        ingredientIds: ['strawberry', 'chia-seed', 'maple-syrup'],
      },
      {
        text: 'Blend the oats, sunflower seed butter, salt and water for 40 seconds, until smooth.',
        ingredientIds: ['oat', 'sunflower-seed-butter', 'salt', 'water'],
      },
      {
        text: 'Add the remaining strawberries and syrup and blend until evenly pink.',
        ingredientIds: [],
      },
      {
        text: 'Smear the jam up the inside of a large glass, pour in the smoothie and stir just once.',
        ingredientIds: [],
      },
    ],
    storageNote: 'Keeps for 24 hours in a sealed jar in the fridge.',
    illustration: {
      form: 'smoothie-glass',
      baseIngredientIds: ['strawberry', 'oat'],
      toppingIngredientIds: ['strawberry'],
    },
  },
  {
    id: 'blueberry-muffin-smoothie',
    title: 'Blueberry muffin smoothie',
    description:
      'Blueberries, lemon zest, vanilla and poppy seeds, with buckwheat for a cakey thickness.',
    category: 'smoothie',
    slots: ['breakfast'],
    prepMinutes: 7,
    servings: 1,
    equipmentIds: ['knife', 'grater', 'strainer', 'blender'],
    tags: ['berry', 'citrus', 'comforting'],
    ingredients: [
      { ingredientId: 'blueberry', amount: 1.25, unit: 'cup' },
      { ingredientId: 'buckwheat', amount: 1 / 3, unit: 'cup', preparation: 'raw, not toasted' },
      { ingredientId: 'hemp-seed', amount: 2, unit: 'tbsp' },
      { ingredientId: 'poppy-seed', amount: 2, unit: 'tsp' },
      { ingredientId: 'date', amount: 1, unit: 'piece', preparation: 'pitted' },
      { ingredientId: 'lemon', amount: 0.5, unit: 'piece', preparation: 'zested and juiced' },
      { ingredientId: 'vanilla-extract', amount: 0.5, unit: 'tsp' },
      { ingredientId: 'salt', amount: 1, unit: 'pinch' },
      { ingredientId: 'water', amount: 1, unit: 'cup' },
    ],
    advancePreparations: [
      {
        ingredientId: 'blueberry',
        method: 'freeze',
        instruction: 'Rinse and dry the blueberries, then freeze them in a single layer overnight.',
        leadMinutes: 480,
      },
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
        text: 'Rinse the soaked buckwheat thoroughly, then blend with the hemp seeds, date, vanilla, salt and water until it looks like thin batter.',
        ingredientIds: ['buckwheat', 'hemp-seed', 'date', 'vanilla-extract', 'salt', 'water'],
      },
      {
        text: 'Add the frozen blueberries, the lemon zest and half its juice, and blend for 45 seconds, until deep violet.',
        ingredientIds: ['blueberry', 'lemon'],
      },
      { text: 'Taste, adding more of the juice if the berries are very sweet.', ingredientIds: [] },
      {
        text: 'Pulse in the poppy seeds briefly, so that they keep their crunch, and pour.',
        ingredientIds: ['poppy-seed'],
      },
    ],
    storageNote: 'Drink straight away, as blended blueberries set when they stand.',
    illustration: {
      form: 'smoothie-glass',
      baseIngredientIds: ['blueberry'],
      toppingIngredientIds: ['blueberry', 'poppy-seed'],
    },
  },
  {
    id: 'apricot-goji-smoothie',
    title: 'Apricot and goji smoothie',
    description:
      'Plumped dried apricots, goji berries and fresh orange make a sunset-coloured breakfast for any season.',
    category: 'smoothie',
    slots: ['breakfast'],
    prepMinutes: 6,
    servings: 1,
    equipmentIds: ['knife', 'blender'],
    tags: ['citrus', 'winter', 'tangy'],
    ingredients: [
      { ingredientId: 'dried-apricot', amount: 1 / 3, unit: 'cup' },
      { ingredientId: 'goji-berry', amount: 3, unit: 'tbsp' },
      { ingredientId: 'orange', amount: 2, unit: 'piece', preparation: 'peeled' },
      { ingredientId: 'hemp-seed', amount: 3, unit: 'tbsp' },
      { ingredientId: 'flaxseed', amount: 1, unit: 'tbsp' },
      { ingredientId: 'vanilla-extract', amount: 0.25, unit: 'tsp' },
      { ingredientId: 'water', amount: 2 / 3, unit: 'cup', preparation: 'cold' },
    ],
    advancePreparations: [
      {
        ingredientId: 'dried-apricot',
        method: 'soak',
        instruction: 'Cover the dried apricots with cold water and soak in the fridge overnight.',
        leadMinutes: 480,
      },
    ],
    steps: [
      {
        text: 'Put the goji berries in the blender with the water to soften while you pull the oranges apart and pick out any pips.',
        ingredientIds: ['goji-berry', 'water', 'orange'],
      },
      {
        text: 'Drain the soaked dried apricots, add them with the hemp seeds and blend for 45 seconds, to a smooth paste.',
        ingredientIds: ['dried-apricot', 'hemp-seed'],
      },
      {
        text: 'Add the oranges, flaxseed and vanilla and blend for 1 minute, until no membrane is left.',
        ingredientIds: ['flaxseed', 'vanilla-extract'],
      },
      {
        text: 'Pour into a large glass, thinning with a little more water if you like.',
        ingredientIds: [],
      },
    ],
    storageNote: 'Best at once, but keeps for 12 hours in a sealed jar in the fridge.',
    illustration: {
      form: 'smoothie-glass',
      baseIngredientIds: ['dried-apricot', 'orange', 'goji-berry'],
      toppingIngredientIds: ['goji-berry', 'orange'],
    },
  },
  {
    id: 'sesame-horchata',
    title: 'Sesame and almond horchata',
    description:
      'An ivory, cinnamon-scented shake after horchata de ajonjolí, left unstrained so that it makes a meal.',
    category: 'smoothie',
    slots: ['breakfast'],
    prepMinutes: 6,
    servings: 1,
    equipmentIds: ['knife', 'blender', 'strainer'],
    tags: ['puerto rican-inspired', 'spiced', 'creamy'],
    ingredients: [
      { ingredientId: 'sesame-seed', amount: 2, unit: 'tbsp', preparation: 'unhulled' },
      { ingredientId: 'almond', amount: 2, unit: 'tbsp' },
      { ingredientId: 'oat', amount: 2 / 3, unit: 'cup' },
      { ingredientId: 'date', amount: 2, unit: 'piece', preparation: 'pitted' },
      { ingredientId: 'cinnamon', amount: 0.25, unit: 'tsp' },
      { ingredientId: 'vanilla-extract', amount: 0.5, unit: 'tsp' },
      { ingredientId: 'salt', amount: 1, unit: 'pinch' },
      { ingredientId: 'water', amount: 1.5, unit: 'cup', preparation: 'ice-cold' },
    ],
    advancePreparations: [
      {
        ingredientId: 'sesame-seed',
        method: 'soak',
        instruction: 'Cover the sesame seeds with cold water and soak in the fridge overnight.',
        leadMinutes: 480,
      },
      {
        ingredientId: 'almond',
        method: 'soak',
        instruction: 'Cover the almonds with cold water and soak in the fridge overnight.',
        leadMinutes: 480,
      },
    ],
    steps: [
      {
        text: 'Rinse the soaked sesame seeds and almonds in a fine strainer.',
        ingredientIds: ['sesame-seed', 'almond'],
      },
      {
        text: 'Blend them with a third of the water for 1 minute, as the small seeds grind best in very little liquid.',
        ingredientIds: ['water'],
      },
      {
        text: 'Add the oats, dates, cinnamon, vanilla, salt and remaining water, and blend for 1 minute more, until like pouring cream.',
        ingredientIds: ['oat', 'date', 'cinnamon', 'vanilla-extract', 'salt'],
      },
      { text: 'Serve over plenty of ice, stirring now and then as you drink.', ingredientIds: [] },
    ],
    storageNote: 'Keeps for 24 hours in a sealed jar in the fridge. Shake well.',
    illustration: {
      form: 'smoothie-glass',
      baseIngredientIds: ['sesame-seed', 'almond', 'oat'],
      toppingIngredientIds: ['sesame-seed'],
    },
  },
  {
    id: 'spiced-plum-smoothie',
    title: 'Spiced plum and poppy smoothie',
    description:
      'Tart plums, sticky prunes and ground poppy seeds recall the filling of a Central European pastry.',
    category: 'smoothie',
    slots: ['breakfast'],
    prepMinutes: 7,
    servings: 1,
    equipmentIds: ['knife', 'strainer', 'blender'],
    tags: ['polish-inspired', 'autumn', 'spiced'],
    ingredients: [
      { ingredientId: 'plum', amount: 3, unit: 'piece', preparation: 'ripe, dark-skinned' },
      { ingredientId: 'prune', amount: 4, unit: 'piece', preparation: 'pitted' },
      { ingredientId: 'buckwheat', amount: 0.25, unit: 'cup', preparation: 'raw, not toasted' },
      { ingredientId: 'pumpkin-seed', amount: 3, unit: 'tbsp' },
      { ingredientId: 'poppy-seed', amount: 2, unit: 'tsp' },
      { ingredientId: 'maple-syrup', amount: 2, unit: 'tsp' },
      { ingredientId: 'allspice', amount: 2, unit: 'pinch' },
      { ingredientId: 'water', amount: 0.75, unit: 'cup', preparation: 'cold' },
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
        text: 'Grind the poppy seeds and pumpkin seeds in a dry blender for 20 seconds, until they smell nutty.',
        ingredientIds: ['poppy-seed', 'pumpkin-seed'],
      },
      {
        text: 'Rinse the soaked buckwheat and add it with the prunes, allspice and water. Blend until smooth.',
        ingredientIds: ['buckwheat', 'prune', 'allspice', 'water'],
      },
      {
        text: 'Halve the plums and discard the stones, leaving the skins on for colour.',
        ingredientIds: ['plum'],
      },
      {
        text: 'Add them with the maple syrup and blend for 45 seconds, until a dusky red.',
        ingredientIds: ['maple-syrup'],
      },
    ],
    storageNote: 'Keeps for 24 hours in a sealed jar in the fridge, though the colour darkens.',
    illustration: {
      form: 'smoothie-glass',
      baseIngredientIds: ['plum', 'prune'],
      toppingIngredientIds: ['plum', 'poppy-seed'],
    },
  },
  {
    id: 'sweetcorn-peach-shake',
    title: 'Sweetcorn and peach shake',
    description:
      'Fresh corn blends into a sweet, buttery milk, which ripe peaches turn into a taste of late summer.',
    category: 'smoothie',
    slots: ['breakfast'],
    prepMinutes: 10,
    servings: 1,
    equipmentIds: ['knife', 'blender'],
    tags: ['summer', 'mellow', 'creamy'],
    ingredients: [
      { ingredientId: 'corn-cob', amount: 2, unit: 'piece', preparation: 'very fresh, husked' },
      { ingredientId: 'peach', amount: 1.5, unit: 'piece', preparation: 'stoned and chopped' },
      { ingredientId: 'hemp-seed', amount: 3, unit: 'tbsp' },
      { ingredientId: 'flaxseed', amount: 1, unit: 'tbsp' },
      { ingredientId: 'date', amount: 1, unit: 'piece', preparation: 'pitted' },
      { ingredientId: 'lime', amount: 0.25, unit: 'piece', preparation: 'juiced' },
      { ingredientId: 'salt', amount: 1, unit: 'pinch' },
      { ingredientId: 'water', amount: 0.5, unit: 'cup', preparation: 'ice-cold' },
    ],
    advancePreparations: [],
    steps: [
      {
        text: 'Stand the corn in a wide bowl and slice off the kernels, then scrape the cobs with the back of the knife to collect the milk.',
        ingredientIds: ['corn-cob'],
      },
      {
        text: 'Blend with the hemp seeds, date and water for 1 minute, until thick and yellow.',
        ingredientIds: ['hemp-seed', 'date', 'water'],
      },
      {
        text: 'Add the peaches, flaxseed, lime juice and salt, and blend for 1 minute more, until the corn skins no longer catch on the tongue.',
        ingredientIds: ['peach', 'flaxseed', 'lime', 'salt'],
      },
      { text: 'Pour over ice in a large glass.', ingredientIds: [] },
    ],
    storageNote: 'Drink straight away, while the corn is at its sweetest.',
    illustration: {
      form: 'smoothie-glass',
      baseIngredientIds: ['corn-cob', 'peach'],
      toppingIngredientIds: ['peach'],
    },
  },
];
