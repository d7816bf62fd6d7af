import type { Recipe } from '@/domain/recipe/recipe';

export const boatAndStuffedRecipes: Recipe[] = [
  {
    id: 'sunflower-taco-boats',
    title: 'Sunflower taco boats',
    description: 'Romaine leaves loaded with a chewy, spiced seed mince and a bright mango salsa.',
    category: 'entree',
    slots: ['lunch', 'dinner'],
    prepMinutes: 15,
    servings: 1,
    equipmentIds: ['knife', 'blender'],
    tags: ['mexican', 'smoky', 'hand-held'],
    ingredients: [
      { ingredientId: 'sun-dried-tomato', amount: 1 / 4, unit: 'cup', preparation: 'dry-packed' },
      { ingredientId: 'sunflower-seed', amount: 1 / 4, unit: 'cup' },
      { ingredientId: 'pumpkin-seed', amount: 2, unit: 'tbsp' },
      { ingredientId: 'chilli-powder', amount: 1, unit: 'tsp', preparation: 'mild' },
      { ingredientId: 'cumin', amount: 1 / 2, unit: 'tsp' },
      { ingredientId: 'salt', amount: 2, unit: 'pinch' },
      { ingredientId: 'carrot', amount: 1, unit: 'piece', preparation: 'chopped' },
      { ingredientId: 'mango', amount: 3 / 4, unit: 'piece', preparation: 'peeled and diced' },
      { ingredientId: 'red-onion', amount: 1 / 8, unit: 'piece', preparation: 'finely chopped' },
      { ingredientId: 'lime', amount: 1 / 2, unit: 'piece', preparation: 'juiced' },
      { ingredientId: 'cilantro', amount: 1 / 4, unit: 'cup', preparation: 'chopped' },
      {
        ingredientId: 'romaine-lettuce',
        amount: 1 / 4,
        unit: 'piece',
        preparation: 'inner leaves',
      },
      { ingredientId: 'radish', amount: 2, unit: 'piece', preparation: 'thinly sliced' },
    ],
    advancePreparations: [
      {
        ingredientId: 'sun-dried-tomato',
        method: 'soak',
        instruction:
          'Cover the sun-dried tomatoes for the taco boats with cold water and soak in the fridge for at least 1 hour, or overnight.',
        leadMinutes: 60,
      },
    ],
    steps: [
      {
        text: 'Stir the mango, red onion, lime juice and cilantro together and leave until the onion turns pink.',
        ingredientIds: ['mango', 'red-onion', 'lime', 'cilantro'],
      },
      {
        text: 'Drain and roughly chop the soaked sun-dried tomatoes, saving a little of their water.',
        ingredientIds: ['sun-dried-tomato'],
      },
      {
        text: 'Pulse them in a blender with the sunflower seeds, pumpkin seeds, carrot, chilli powder, cumin and salt, scraping down often, until it looks like mince. Moisten with the saved water if it will not clump.',
        ingredientIds: [
          'sunflower-seed',
          'pumpkin-seed',
          'carrot',
          'chilli-powder',
          'cumin',
          'salt',
        ],
      },
      {
        text: 'Nest the romaine leaves in pairs for strength, fill with the mince and top with the salsa and radishes.',
        ingredientIds: ['romaine-lettuce', 'radish'],
      },
    ],
    storageNote:
      'The mince and salsa keep separately for 2 days in the fridge. Fill the leaves as you eat.',
    illustration: {
      form: 'boats',
      baseIngredientIds: ['romaine-lettuce'],
      toppingIngredientIds: ['mango', 'radish', 'cilantro', 'red-onion'],
    },
  },
  {
    id: 'bhel-puri-lettuce-boats',
    title: 'Bhel puri lettuce boats',
    description:
      'A Mumbai-style jumble of buckwheat, tomato and seeds, with sweet date chutney and fresh green chilli.',
    category: 'entree',
    slots: ['lunch', 'dinner'],
    prepMinutes: 15,
    servings: 1,
    equipmentIds: ['knife', 'strainer', 'blender'],
    tags: ['indian', 'tangy', 'street food'],
    ingredients: [
      { ingredientId: 'date', amount: 2, unit: 'piece', preparation: 'pitted' },
      { ingredientId: 'lime', amount: 1, unit: 'piece', preparation: 'juiced' },
      { ingredientId: 'cumin', amount: 1 / 2, unit: 'tsp' },
      { ingredientId: 'ground-ginger', amount: 2, unit: 'pinch' },
      { ingredientId: 'water', amount: 1 / 4, unit: 'cup' },
      { ingredientId: 'buckwheat', amount: 1 / 3, unit: 'cup', preparation: 'raw, not toasted' },
      { ingredientId: 'tomato', amount: 1, unit: 'piece', preparation: 'deseeded and diced' },
      { ingredientId: 'cucumber', amount: 1 / 4, unit: 'piece', preparation: 'diced' },
      { ingredientId: 'red-onion', amount: 1 / 8, unit: 'piece', preparation: 'finely chopped' },
      { ingredientId: 'jalapeno', amount: 1 / 2, unit: 'piece', preparation: 'finely chopped' },
      { ingredientId: 'salt', amount: 1 / 4, unit: 'tsp' },
      { ingredientId: 'mint', amount: 2, unit: 'tbsp', preparation: 'chopped' },
      { ingredientId: 'cilantro', amount: 1 / 4, unit: 'cup', preparation: 'chopped' },
      { ingredientId: 'pumpkin-seed', amount: 1 / 4, unit: 'cup' },
      { ingredientId: 'butter-lettuce', amount: 1 / 2, unit: 'piece' },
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
        text: 'Chop the dates finely so that the blades can catch them. Blend with most of the lime juice, the cumin, ground ginger and water to a sweet and sour chutney, scraping down the jug as needed.',
        ingredientIds: ['date', 'lime', 'cumin', 'ground-ginger', 'water'],
      },
      {
        text: 'Rinse the soaked buckwheat until the water runs clear, then rub it in a clean towel until the grains roll apart.',
        ingredientIds: ['buckwheat'],
      },
      {
        text: 'Toss with the tomato, cucumber, red onion, jalapeño, salt, mint, cilantro and remaining lime juice.',
        ingredientIds: ['tomato', 'cucumber', 'red-onion', 'jalapeno', 'salt', 'mint', 'cilantro'],
      },
      {
        text: 'At the last moment, stir in the pumpkin seeds and half the chutney. Spoon into the lettuce leaves and drizzle with the rest.',
        ingredientIds: ['pumpkin-seed', 'butter-lettuce'],
      },
    ],
    storageNote: 'Eat straight away once mixed. The chutney keeps for 2 days in the fridge.',
    illustration: {
      form: 'boats',
      baseIngredientIds: ['butter-lettuce'],
      toppingIngredientIds: ['buckwheat', 'tomato', 'cucumber', 'pumpkin-seed', 'cilantro'],
    },
  },
  {
    id: 'paella-stuffed-peppers',
    title: 'Paella-stuffed peppers',
    description: 'Sweet pepper halves packed with smoky golden buckwheat, corn and green olives.',
    category: 'entree',
    slots: ['lunch', 'dinner'],
    prepMinutes: 15,
    servings: 1,
    equipmentIds: ['knife', 'grater', 'strainer'],
    tags: ['spanish', 'smoky', 'no-blender'],
    ingredients: [
      { ingredientId: 'tomato', amount: 1, unit: 'piece' },
      { ingredientId: 'garlic-clove', amount: 1 / 2, unit: 'piece' },
      { ingredientId: 'smoked-paprika', amount: 1, unit: 'tsp' },
      { ingredientId: 'turmeric', amount: 1 / 8, unit: 'tsp' },
      { ingredientId: 'olive-oil', amount: 2, unit: 'tsp' },
      { ingredientId: 'salt', amount: 2, unit: 'pinch' },
      { ingredientId: 'buckwheat', amount: 1 / 3, unit: 'cup', preparation: 'raw, not toasted' },
      { ingredientId: 'corn-cob', amount: 1, unit: 'piece' },
      { ingredientId: 'green-olive', amount: 5, unit: 'piece', preparation: 'sliced' },
      { ingredientId: 'sunflower-seed', amount: 2, unit: 'tbsp' },
      { ingredientId: 'parsley', amount: 2, unit: 'tbsp', preparation: 'chopped' },
      { ingredientId: 'red-bell-pepper', amount: 2, unit: 'piece' },
      { ingredientId: 'lemon', amount: 1 / 4, unit: 'piece' },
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
        text: 'Grate the tomato and garlic to a pulp, discarding the skin. Stir in the smoked paprika, turmeric, olive oil and salt.',
        ingredientIds: [
          'tomato',
          'garlic-clove',
          'smoked-paprika',
          'turmeric',
          'olive-oil',
          'salt',
        ],
      },
      {
        text: 'Rinse the soaked buckwheat until it no longer feels slippery and pat it dry. Stir into the pulp and leave for 5 minutes, until stained gold.',
        ingredientIds: ['buckwheat'],
      },
      {
        text: 'Cut the kernels from the corn and fold them in with the olives, sunflower seeds and most of the parsley.',
        ingredientIds: ['corn-cob', 'green-olive', 'sunflower-seed', 'parsley'],
      },
      {
        text: 'Halve the bell peppers through their stalks and pull out the seeds and ribs. Pack in the filling with a slotted spoon, mounding it high.',
        ingredientIds: ['red-bell-pepper'],
      },
      {
        text: 'Squeeze the lemon over the top and scatter with the remaining parsley.',
        ingredientIds: ['lemon'],
      },
    ],
    storageNote: 'Keeps for 24 hours, covered, in the fridge.',
    illustration: {
      form: 'stuffed',
      baseIngredientIds: ['red-bell-pepper'],
      toppingIngredientIds: ['corn-cob', 'green-olive', 'parsley', 'lemon'],
    },
  },
  {
    id: 'nicoise-stuffed-tomatoes',
    title: 'Niçoise stuffed tomatoes',
    description: 'Ripe tomatoes filled with a flaky, briny seed salad of capers, celery and nori.',
    category: 'entree',
    slots: ['lunch', 'dinner'],
    prepMinutes: 20,
    servings: 1,
    equipmentIds: ['knife', 'strainer', 'blender'],
    tags: ['french', 'summer', 'savoury'],
    ingredients: [
      { ingredientId: 'tomato', amount: 3, unit: 'piece', preparation: 'large and firm' },
      { ingredientId: 'sunflower-seed', amount: 1 / 4, unit: 'cup' },
      { ingredientId: 'buckwheat', amount: 1 / 4, unit: 'cup', preparation: 'raw, not toasted' },
      { ingredientId: 'nori-sheet', amount: 1 / 2, unit: 'piece', preparation: 'torn' },
      { ingredientId: 'lemon', amount: 1 / 2, unit: 'piece', preparation: 'juiced' },
      { ingredientId: 'dijon-mustard', amount: 1, unit: 'tsp' },
      { ingredientId: 'salt', amount: 1, unit: 'pinch' },
      { ingredientId: 'celery-stalk', amount: 1, unit: 'piece', preparation: 'finely diced' },
      { ingredientId: 'shallot', amount: 1 / 2, unit: 'piece', preparation: 'finely chopped' },
      { ingredientId: 'caper', amount: 2, unit: 'tsp', preparation: 'rinsed' },
      { ingredientId: 'black-pepper', amount: 2, unit: 'pinch' },
      { ingredientId: 'black-olive', amount: 2, unit: 'tbsp', preparation: 'sliced' },
      { ingredientId: 'arugula', amount: 1, unit: 'cup' },
    ],
    advancePreparations: [
      {
        ingredientId: 'sunflower-seed',
        method: 'soak',
        instruction:
          'Put the sunflower seeds and buckwheat for the stuffed tomatoes in one bowl, cover with plenty of cold water and soak overnight in the fridge.',
        leadMinutes: 480,
      },
    ],
    steps: [
      {
        text: 'Slice the tops off the tomatoes and scoop the flesh into a bowl. Stand the shells upside down to drain.',
        ingredientIds: ['tomato'],
      },
      {
        text: 'Rinse the soaked sunflower seeds and buckwheat well. Pulse in a blender with the nori, lemon juice, mustard, salt and a spoonful of the tomato flesh until flaky, stopping well short of a paste.',
        ingredientIds: [
          'sunflower-seed',
          'buckwheat',
          'nori-sheet',
          'lemon',
          'dijon-mustard',
          'salt',
        ],
      },
      {
        text: 'Stir in the celery, shallot, capers and black pepper, then pack the mixture into the shells until it domes.',
        ingredientIds: ['celery-stalk', 'shallot', 'caper', 'black-pepper'],
      },
      {
        text: 'Chop the remaining tomato flesh and toss it with the arugula and olives. Serve the stuffed tomatoes on top.',
        ingredientIds: ['arugula', 'black-olive'],
      },
    ],
    storageNote: 'The filling keeps for 2 days in the fridge. Stuff the tomatoes on the day.',
    illustration: {
      form: 'stuffed',
      baseIngredientIds: ['tomato'],
      toppingIngredientIds: ['black-olive', 'celery-stalk', 'caper', 'arugula'],
    },
  },
];
