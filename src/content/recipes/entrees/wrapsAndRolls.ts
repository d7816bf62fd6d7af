import type { Recipe } from '@/domain/recipe/recipe';

export const wrapAndRollRecipes: Recipe[] = [
  {
    id: 'falafel-collard-wraps',
    title: 'Herby falafel collard wraps',
    description:
      'Cumin-scented seed falafel rolled in collard leaves with tomato, cucumber and tahini sauce.',
    category: 'entree',
    slots: ['lunch', 'dinner'],
    prepMinutes: 25,
    servings: 2,
    equipmentIds: ['knife', 'strainer', 'food-processor'],
    tags: ['middle eastern', 'herby', 'packed lunch'],
    ingredients: [
      { ingredientId: 'buckwheat', amount: 1 / 2, unit: 'cup', preparation: 'raw, not toasted' },
      { ingredientId: 'pumpkin-seed', amount: 1 / 3, unit: 'cup' },
      { ingredientId: 'carrot', amount: 2, unit: 'piece', preparation: 'chopped' },
      { ingredientId: 'parsley', amount: 1 / 2, unit: 'cup' },
      { ingredientId: 'garlic-clove', amount: 1, unit: 'piece' },
      { ingredientId: 'date', amount: 2, unit: 'piece', preparation: 'pitted' },
      { ingredientId: 'cumin', amount: 1.5, unit: 'tsp' },
      { ingredientId: 'ground-coriander', amount: 1, unit: 'tsp' },
      { ingredientId: 'salt', amount: 1 / 2, unit: 'tsp' },
      { ingredientId: 'tahini', amount: 3, unit: 'tbsp' },
      { ingredientId: 'lemon', amount: 1, unit: 'piece', preparation: 'juiced' },
      { ingredientId: 'water', amount: 3, unit: 'tbsp' },
      { ingredientId: 'collard-leaf', amount: 4, unit: 'piece' },
      { ingredientId: 'tomato', amount: 2, unit: 'piece', preparation: 'sliced' },
      { ingredientId: 'cucumber', amount: 1 / 2, unit: 'piece', preparation: 'cut into sticks' },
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
        text: 'Rinse the soaked buckwheat until the water runs clear, then dry it well on a clean towel.',
        ingredientIds: ['buckwheat'],
      },
      {
        text: 'Grind the pumpkin seeds, garlic, cumin, ground coriander and most of the salt in a food processor. Add the carrots, parsley, dates and buckwheat, and pulse until a squeezed handful holds together.',
        ingredientIds: [
          'pumpkin-seed',
          'garlic-clove',
          'cumin',
          'ground-coriander',
          'salt',
          'carrot',
          'parsley',
          'date',
        ],
      },
      {
        text: 'Whisk the tahini, lemon juice, water and remaining salt until pale and pourable. Work a spoonful into the falafel mixture and shape it into small patties.',
        ingredientIds: ['tahini', 'lemon', 'water'],
      },
      {
        text: 'Shave the thick rib of each collard leaf level with the rest, so that it rolls without cracking.',
        ingredientIds: ['collard-leaf'],
      },
      {
        text: 'Fill the leaves with falafel, tomato, cucumber and sauce. Fold in the sides, roll up firmly and cut in half.',
        ingredientIds: ['tomato', 'cucumber'],
      },
    ],
    storageNote:
      'Wrapped tightly, these keep for 24 hours in the fridge. The falafel alone keep for 2 days.',
    illustration: {
      form: 'wraps',
      baseIngredientIds: ['collard-leaf'],
      toppingIngredientIds: ['tomato', 'cucumber', 'tahini'],
    },
  },
  {
    id: 'coronation-cauliflower-wraps',
    title: 'Coronation cauliflower wraps',
    description:
      'Cauliflower, apple and raisins in a mild curried cashew cream, rolled up to carry.',
    category: 'entree',
    slots: ['lunch', 'dinner'],
    prepMinutes: 15,
    servings: 1,
    equipmentIds: ['knife', 'blender'],
    tags: ['british', 'mild curry', 'packed lunch'],
    ingredients: [
      { ingredientId: 'cashew', amount: 1 / 4, unit: 'cup' },
      { ingredientId: 'dried-apricot', amount: 2, unit: 'tbsp', preparation: 'chopped' },
      { ingredientId: 'curry-powder', amount: 1, unit: 'tsp', preparation: 'mild' },
      { ingredientId: 'lemon', amount: 1 / 2, unit: 'piece', preparation: 'juiced' },
      { ingredientId: 'water', amount: 1 / 3, unit: 'cup' },
      { ingredientId: 'salt', amount: 3, unit: 'pinch' },
      { ingredientId: 'cauliflower', amount: 1 / 4, unit: 'piece' },
      { ingredientId: 'apple', amount: 1 / 2, unit: 'piece', preparation: 'cored' },
      { ingredientId: 'celery-stalk', amount: 1, unit: 'piece' },
      { ingredientId: 'raisin', amount: 2, unit: 'tbsp' },
      { ingredientId: 'almond', amount: 2, unit: 'tbsp', preparation: 'chopped' },
      { ingredientId: 'collard-leaf', amount: 3, unit: 'piece' },
    ],
    advancePreparations: [
      {
        ingredientId: 'cashew',
        method: 'soak',
        instruction:
          'Cover the cashews and dried apricots for the coronation wraps with cold water and soak in the fridge for at least 2 hours, or overnight.',
        leadMinutes: 120,
      },
    ],
    steps: [
      {
        text: 'Drain the soaked cashews and dried apricots. Blend with the curry powder, lemon juice, fresh water and salt until as smooth as mayonnaise.',
        ingredientIds: ['cashew', 'dried-apricot', 'curry-powder', 'lemon', 'water', 'salt'],
      },
      {
        text: 'Chop the cauliflower, apple and celery into 5 mm pieces. Fold into the cream with the raisins and almonds until everything is golden.',
        ingredientIds: ['cauliflower', 'apple', 'celery-stalk', 'raisin', 'almond'],
      },
      {
        text: 'Trim the stalks from the collard leaves and pare the ribs flat, until each leaf bends easily.',
        ingredientIds: ['collard-leaf'],
      },
      {
        text: 'Spoon the filling across the leaves, tuck in the sides and roll tightly. Halve on the slant.',
        ingredientIds: [],
      },
    ],
    storageNote: 'The filling keeps for 2 days in the fridge, and the rolled wraps for 24 hours.',
    illustration: {
      form: 'wraps',
      baseIngredientIds: ['collard-leaf'],
      toppingIngredientIds: ['cauliflower', 'apple', 'raisin', 'almond'],
    },
  },
  {
    id: 'mushroom-larb-lettuce-wraps',
    title: 'Mushroom larb lettuce wraps',
    description:
      'A hot, sour mince of mushroom, buckwheat and mint to fold into cool lettuce leaves.',
    category: 'entree',
    slots: ['lunch', 'dinner'],
    prepMinutes: 15,
    servings: 1,
    equipmentIds: ['knife', 'strainer'],
    tags: ['lao', 'spicy', 'herby'],
    ingredients: [
      { ingredientId: 'mushroom', amount: 70, unit: 'g', preparation: 'finely chopped' },
      { ingredientId: 'shallot', amount: 1 / 2, unit: 'piece', preparation: 'thinly sliced' },
      { ingredientId: 'lime', amount: 1, unit: 'piece', preparation: 'juiced' },
      { ingredientId: 'tamari', amount: 2, unit: 'tsp' },
      { ingredientId: 'maple-syrup', amount: 2, unit: 'tsp' },
      { ingredientId: 'red-chilli', amount: 1 / 2, unit: 'piece', preparation: 'finely chopped' },
      { ingredientId: 'buckwheat', amount: 1 / 3, unit: 'cup', preparation: 'raw, not toasted' },
      { ingredientId: 'cashew', amount: 1 / 4, unit: 'cup' },
      { ingredientId: 'mint', amount: 1 / 4, unit: 'cup' },
      { ingredientId: 'cilantro', amount: 1 / 4, unit: 'cup' },
      { ingredientId: 'butter-lettuce', amount: 1 / 2, unit: 'piece' },
      { ingredientId: 'cucumber', amount: 1 / 3, unit: 'piece', preparation: 'cut into sticks' },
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
        text: 'Stir the mushrooms and shallot with the lime juice, tamari, maple syrup and chilli. Leave for 8 minutes, until the mushrooms darken and shrink.',
        ingredientIds: ['mushroom', 'shallot', 'lime', 'tamari', 'maple-syrup', 'red-chilli'],
      },
      {
        text: 'Rinse the soaked buckwheat until it no longer feels slippery and pat it dry. Chop the cashews to coarse crumbs.',
        ingredientIds: ['buckwheat', 'cashew'],
      },
      {
        text: 'Stir both into the mushrooms, then tear in the mint and cilantro. It should taste sour first, then hot and salty.',
        ingredientIds: ['mint', 'cilantro'],
      },
      {
        text: 'Separate the lettuce leaves. Fold each around a spoonful of larb and a stick of cucumber as you eat.',
        ingredientIds: ['butter-lettuce', 'cucumber'],
      },
    ],
    storageNote: 'The filling, without its herbs, keeps for 24 hours in the fridge.',
    illustration: {
      form: 'boats',
      baseIngredientIds: ['butter-lettuce'],
      toppingIngredientIds: ['mushroom', 'buckwheat', 'mint', 'red-chilli', 'cucumber'],
    },
  },
  {
    id: 'parsnip-rice-nori-rolls',
    title: 'Parsnip rice nori rolls',
    description:
      'Sushi rolls of sweet, vinegared parsnip rice around avocado and crisp vegetables.',
    category: 'entree',
    slots: ['lunch', 'dinner'],
    prepMinutes: 25,
    servings: 1,
    equipmentIds: ['knife', 'grater'],
    tags: ['japanese', 'savoury', 'weekend'],
    ingredients: [
      { ingredientId: 'parsnip', amount: 1.5, unit: 'piece', preparation: 'peeled' },
      { ingredientId: 'hemp-seed', amount: 3, unit: 'tbsp' },
      { ingredientId: 'rice-vinegar', amount: 1, unit: 'tbsp' },
      { ingredientId: 'maple-syrup', amount: 1, unit: 'tsp' },
      { ingredientId: 'miso', amount: 1, unit: 'tsp' },
      { ingredientId: 'avocado', amount: 1 / 2, unit: 'piece' },
      { ingredientId: 'nori-sheet', amount: 2, unit: 'piece' },
      {
        ingredientId: 'cucumber',
        amount: 1 / 4,
        unit: 'piece',
        preparation: 'cut into thin sticks',
      },
      { ingredientId: 'carrot', amount: 1, unit: 'piece', preparation: 'cut into thin sticks' },
      { ingredientId: 'sesame-seed', amount: 2, unit: 'tsp' },
      { ingredientId: 'tamari', amount: 1, unit: 'tsp' },
      { ingredientId: 'ginger', amount: 1, unit: 'tsp', preparation: 'grated' },
    ],
    advancePreparations: [],
    steps: [
      {
        text: 'Coarsely grate the parsnip, leaving out any woody core, then chop the shreds to the size of rice grains.',
        ingredientIds: ['parsnip'],
      },
      {
        text: 'Mash a slice of the avocado with the miso, maple syrup and most of the rice vinegar. Mix in the parsnip and hemp seeds until the rice clings when pressed.',
        ingredientIds: ['avocado', 'miso', 'maple-syrup', 'rice-vinegar', 'hemp-seed'],
      },
      {
        text: 'Lay the nori shiny side down and press the rice over it, leaving a 3 cm strip bare at the far edge.',
        ingredientIds: ['nori-sheet'],
      },
      {
        text: 'Line up the cucumber, carrot and remaining avocado near the front. Roll tightly, dampen the bare edge and rest seam down for 1 minute to seal.',
        ingredientIds: ['cucumber', 'carrot'],
      },
      {
        text: 'Slice with a wet, sharp knife and sprinkle with the sesame seeds. Stir the tamari, ginger and remaining vinegar together for dipping.',
        ingredientIds: ['sesame-seed', 'tamari', 'ginger'],
      },
    ],
    storageNote:
      'Eat straight away, before the nori softens. The rice alone keeps for 24 hours in the fridge.',
    illustration: {
      form: 'rolls',
      baseIngredientIds: ['nori-sheet', 'parsnip'],
      toppingIngredientIds: ['avocado', 'carrot', 'cucumber', 'sesame-seed'],
    },
  },
  {
    id: 'mango-mint-summer-rolls',
    title: 'Mango and mint summer rolls',
    description:
      'Soft napa leaves rolled around mango, carrot and herbs, with a thick ginger and seed dip.',
    category: 'entree',
    slots: ['lunch', 'dinner'],
    prepMinutes: 20,
    servings: 1,
    equipmentIds: ['knife', 'grater'],
    tags: ['vietnamese', 'fresh', 'no-blender'],
    ingredients: [
      { ingredientId: 'napa-cabbage', amount: 2, unit: 'cup', preparation: 'large whole leaves' },
      { ingredientId: 'mango', amount: 3 / 4, unit: 'piece', preparation: 'peeled and stoned' },
      { ingredientId: 'carrot', amount: 1, unit: 'piece' },
      { ingredientId: 'red-bell-pepper', amount: 1 / 2, unit: 'piece' },
      { ingredientId: 'sunflower-seed-butter', amount: 2, unit: 'tbsp' },
      { ingredientId: 'lime', amount: 1 / 2, unit: 'piece', preparation: 'juiced' },
      { ingredientId: 'ginger', amount: 1, unit: 'tsp', preparation: 'grated' },
      { ingredientId: 'maple-syrup', amount: 1, unit: 'tsp' },
      { ingredientId: 'salt', amount: 2, unit: 'pinch' },
      { ingredientId: 'cayenne', amount: 1, unit: 'pinch' },
      { ingredientId: 'water', amount: 2, unit: 'tbsp' },
      { ingredientId: 'hemp-seed', amount: 2, unit: 'tbsp' },
      { ingredientId: 'mint', amount: 1 / 4, unit: 'cup' },
      { ingredientId: 'basil', amount: 1 / 4, unit: 'cup' },
    ],
    advancePreparations: [],
    steps: [
      {
        text: 'Cut the stiff white base out of each napa cabbage leaf and shred it for the filling. Press the leafy tops flat with your palm.',
        ingredientIds: ['napa-cabbage'],
      },
      {
        text: 'Cut the mango, carrot and bell pepper into finger-length matchsticks.',
        ingredientIds: ['mango', 'carrot', 'red-bell-pepper'],
      },
      {
        text: 'Stir the sunflower seed butter, lime juice, ginger, maple syrup, salt and cayenne together, then add the water gradually until the dip just drops from the spoon.',
        ingredientIds: [
          'sunflower-seed-butter',
          'lime',
          'ginger',
          'maple-syrup',
          'salt',
          'cayenne',
          'water',
        ],
      },
      {
        text: 'Smear a little dip on each leaf and sprinkle with the hemp seeds. Add the mint, basil and a bundle of the matchsticks and shreds.',
        ingredientIds: ['hemp-seed', 'mint', 'basil'],
      },
      {
        text: 'Roll up snugly, set seam down so that they stay closed, and serve with the rest of the dip.',
        ingredientIds: [],
      },
    ],
    storageNote: 'The rolls and dip keep separately for 24 hours in the fridge.',
    illustration: {
      form: 'wraps',
      baseIngredientIds: ['napa-cabbage'],
      toppingIngredientIds: ['mango', 'carrot', 'red-bell-pepper', 'mint'],
    },
  },
  {
    id: 'dill-and-raisin-dolmades',
    title: 'Dill and raisin dolmades',
    description: 'Lemon-rubbed collard leaves rolled around buckwheat, dill and plump raisins.',
    category: 'entree',
    slots: ['lunch', 'dinner'],
    prepMinutes: 20,
    servings: 1,
    equipmentIds: ['knife', 'grater', 'strainer'],
    tags: ['greek', 'herby', 'packed lunch'],
    ingredients: [
      { ingredientId: 'collard-leaf', amount: 3, unit: 'piece' },
      { ingredientId: 'lemon', amount: 1 / 2, unit: 'piece', preparation: 'zested and juiced' },
      { ingredientId: 'olive-oil', amount: 2, unit: 'tsp' },
      { ingredientId: 'salt', amount: 3, unit: 'pinch' },
      { ingredientId: 'buckwheat', amount: 1 / 3, unit: 'cup', preparation: 'raw, not toasted' },
      { ingredientId: 'tomato', amount: 1, unit: 'piece' },
      { ingredientId: 'sunflower-seed', amount: 3, unit: 'tbsp', preparation: 'chopped' },
      { ingredientId: 'raisin', amount: 3, unit: 'tbsp' },
      { ingredientId: 'dill', amount: 1 / 4, unit: 'cup', preparation: 'chopped' },
      { ingredientId: 'spring-onion', amount: 1, unit: 'piece', preparation: 'finely sliced' },
      { ingredientId: 'allspice', amount: 2, unit: 'pinch' },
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
        text: 'Halve the collard leaves lengthways, cutting out the ribs. Rub with half the lemon juice, half the olive oil and a little of the salt for 2 minutes, until dark and floppy.',
        ingredientIds: ['collard-leaf', 'lemon', 'olive-oil', 'salt'],
      },
      {
        text: 'Rinse the soaked buckwheat until the water runs clear, pat it dry and crush about half with a fork so that the filling will bind.',
        ingredientIds: ['buckwheat'],
      },
      {
        text: 'Grate in the tomato, holding back its skin and any thin juice. Add the sunflower seeds, raisins, dill, spring onion, allspice, lemon zest and the remaining juice and salt, and stir until it clumps.',
        ingredientIds: ['tomato', 'sunflower-seed', 'raisin', 'dill', 'spring-onion', 'allspice'],
      },
      {
        text: 'Put a heaped spoonful at one end of each leaf, fold in the edges and roll into a tight parcel. Set seam down and gloss with the remaining oil.',
        ingredientIds: [],
      },
    ],
    storageNote:
      'Keeps for 2 days, covered, in the fridge. The leaves are more tender the next day.',
    illustration: {
      form: 'rolls',
      baseIngredientIds: ['collard-leaf'],
      toppingIngredientIds: ['buckwheat', 'raisin', 'dill', 'lemon'],
    },
  },
];
