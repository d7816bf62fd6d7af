import type { Recipe } from '@/domain/recipe/recipe';

export const tropicalAndDessertBowlRecipes: Recipe[] = [
  {
    id: 'mango-passion-bowl',
    title: 'Mango and passion fruit bowl',
    description:
      'Golden mango whipped to soft serve, with sharp passion fruit spooned over like a sauce.',
    category: 'smoothie',
    slots: ['breakfast'],
    prepMinutes: 10,
    servings: 1,
    equipmentIds: ['knife', 'strainer', 'blender'],
    tags: ['tropical', 'bowl', 'bright'],
    ingredients: [
      { ingredientId: 'mango', amount: 0.75, unit: 'piece', preparation: 'ripe' },
      { ingredientId: 'buckwheat', amount: 0.25, unit: 'cup', preparation: 'raw, not toasted' },
      { ingredientId: 'chia-seed', amount: 1, unit: 'tbsp' },
      { ingredientId: 'hemp-seed', amount: 2, unit: 'tbsp' },
      { ingredientId: 'tangerine', amount: 1, unit: 'piece', preparation: 'peeled' },
      { ingredientId: 'water', amount: 1 / 3, unit: 'cup' },
      { ingredientId: 'turmeric', amount: 1, unit: 'pinch' },
      { ingredientId: 'passion-fruit', amount: 2, unit: 'piece', preparation: 'halved' },
      { ingredientId: 'goji-berry', amount: 1, unit: 'tbsp' },
    ],
    advancePreparations: [
      {
        ingredientId: 'mango',
        method: 'freeze',
        instruction:
          'Peel the mango, cut the flesh into small cubes and freeze them in a single layer overnight.',
        leadMinutes: 480,
      },
      {
        ingredientId: 'buckwheat',
        method: 'soak',
        instruction:
          'Cover the buckwheat with plenty of cold water and soak it in the fridge overnight.',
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
        text: 'Rinse the soaked buckwheat until the water runs clear, and let the frozen mango stand while it drains.',
        ingredientIds: ['buckwheat', 'mango'],
      },
      {
        text: 'Blend the buckwheat, tangerine, hemp seeds, water and turmeric for 45 seconds, until creamy.',
        ingredientIds: ['tangerine', 'hemp-seed', 'water', 'turmeric'],
      },
      {
        text: 'Add the mango and pulse, scraping down the jug, until smooth and stiff enough to hold the mark of a spoon.',
        ingredientIds: [],
      },
      {
        text: 'Spread the soaked chia in a bowl and heap the mango on top. Scoop the passion fruit over it and scatter with the goji berries.',
        ingredientIds: ['chia-seed', 'passion-fruit', 'goji-berry'],
      },
    ],
    storageNote: 'Eat at once, while it is still half frozen.',
    illustration: {
      form: 'smoothie-bowl',
      baseIngredientIds: ['mango', 'tangerine'],
      toppingIngredientIds: ['passion-fruit', 'goji-berry', 'mango', 'hemp-seed'],
    },
  },
  {
    id: 'pineapple-kale-bowl',
    title: 'Pineapple, kale and lime bowl',
    description:
      'Frosty pineapple and lime turn kale and pumpkin seeds into something close to a green sorbet.',
    category: 'smoothie',
    slots: ['breakfast'],
    prepMinutes: 10,
    servings: 1,
    equipmentIds: ['knife', 'strainer', 'blender'],
    tags: ['tropical', 'bowl', 'green'],
    ingredients: [
      { ingredientId: 'pineapple', amount: 0.25, unit: 'piece', preparation: 'ripe' },
      { ingredientId: 'kale', amount: 1.5, unit: 'cup', preparation: 'stalks removed' },
      { ingredientId: 'buckwheat', amount: 0.25, unit: 'cup', preparation: 'raw, not toasted' },
      { ingredientId: 'pumpkin-seed', amount: 0.25, unit: 'cup' },
      { ingredientId: 'date', amount: 1, unit: 'piece', preparation: 'pitted' },
      { ingredientId: 'lime', amount: 0.5, unit: 'piece', preparation: 'juiced' },
      { ingredientId: 'water', amount: 0.5, unit: 'cup' },
      { ingredientId: 'kiwi', amount: 1, unit: 'piece', preparation: 'peeled and sliced' },
      { ingredientId: 'blueberry', amount: 0.25, unit: 'cup' },
    ],
    advancePreparations: [
      {
        ingredientId: 'pineapple',
        method: 'freeze',
        instruction:
          'Peel and core the pineapple, cut it into small chunks and freeze them overnight.',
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
      { text: 'Rinse the soaked buckwheat well and shake it dry.', ingredientIds: ['buckwheat'] },
      {
        text: 'Blend it with the kale, date, lime juice, water and most of the pumpkin seeds for 1 minute, until no pieces of leaf can be seen.',
        ingredientIds: ['kale', 'date', 'lime', 'water', 'pumpkin-seed'],
      },
      {
        text: 'Add the frozen pineapple in handfuls, pulsing after each, until the mixture mounds up in the jug.',
        ingredientIds: ['pineapple'],
      },
      {
        text: 'Spoon into a bowl, fan the kiwi along one side and add the blueberries and remaining pumpkin seeds.',
        ingredientIds: ['kiwi', 'blueberry'],
      },
    ],
    storageNote: 'Eat at once, as pineapple turns the blended seeds bitter on standing.',
    illustration: {
      form: 'smoothie-bowl',
      baseIngredientIds: ['kale', 'pineapple'],
      toppingIngredientIds: ['kiwi', 'blueberry', 'pumpkin-seed'],
    },
  },
  {
    id: 'papaya-coconut-bowl',
    title: 'Papaya and coconut bowl',
    description:
      'A coral cream of chilled papaya in the spirit of Brazil’s creme de papaya, with blackberries in place of the cassis.',
    category: 'smoothie',
    slots: ['breakfast'],
    prepMinutes: 8,
    servings: 1,
    equipmentIds: ['knife', 'blender'],
    tags: ['brazilian-inspired', 'bowl', 'tropical'],
    ingredients: [
      { ingredientId: 'papaya', amount: 1 / 3, unit: 'piece', preparation: 'ripe and chilled' },
      { ingredientId: 'oat', amount: 2 / 3, unit: 'cup' },
      { ingredientId: 'hemp-seed', amount: 2, unit: 'tbsp' },
      { ingredientId: 'lime', amount: 0.5, unit: 'piece', preparation: 'juiced' },
      { ingredientId: 'maple-syrup', amount: 2, unit: 'tsp' },
      { ingredientId: 'vanilla-extract', amount: 0.5, unit: 'tsp' },
      { ingredientId: 'blackberry', amount: 0.5, unit: 'cup' },
      { ingredientId: 'shredded-coconut', amount: 1, unit: 'tbsp' },
    ],
    advancePreparations: [],
    steps: [
      {
        text: 'Grind the oats and hemp seeds in a dry blender until they look like fine sand.',
        ingredientIds: ['oat', 'hemp-seed'],
      },
      {
        text: 'Discard the seeds of the papaya and scoop the flesh into the jug. Add the lime juice and vanilla and blend for 40 seconds, until as smooth as custard. Loosen with a splash of water if the blades stall.',
        ingredientIds: ['papaya', 'lime', 'vanilla-extract'],
      },
      {
        text: 'Crush half the blackberries with the maple syrup until the juice runs.',
        ingredientIds: ['blackberry', 'maple-syrup'],
      },
      {
        text: 'Pour the cream into a bowl, spoon the crushed berries into the middle and ring with the shredded coconut and whole berries.',
        ingredientIds: ['shredded-coconut'],
      },
    ],
    storageNote: 'Eat straight away, as blended papaya sets to a jelly when it stands.',
    illustration: {
      form: 'smoothie-bowl',
      baseIngredientIds: ['papaya'],
      toppingIngredientIds: ['blackberry', 'shredded-coconut', 'papaya', 'lime'],
    },
  },
  {
    id: 'carrot-cake-smoothie-bowl',
    title: 'Carrot cake smoothie bowl',
    description: 'The spice, raisins and walnuts of carrot cake in a thick, spoonable breakfast.',
    category: 'smoothie',
    slots: ['breakfast'],
    prepMinutes: 10,
    servings: 1,
    equipmentIds: ['knife', 'blender', 'grater'],
    tags: ['spiced', 'bowl', 'comforting'],
    ingredients: [
      { ingredientId: 'carrot', amount: 2, unit: 'piece', preparation: 'scrubbed' },
      { ingredientId: 'orange', amount: 1, unit: 'piece', preparation: 'peeled' },
      { ingredientId: 'oat', amount: 2 / 3, unit: 'cup' },
      { ingredientId: 'flaxseed', amount: 1, unit: 'tbsp' },
      { ingredientId: 'hemp-seed', amount: 1, unit: 'tbsp' },
      { ingredientId: 'water', amount: 1 / 3, unit: 'cup' },
      { ingredientId: 'cinnamon', amount: 0.25, unit: 'tsp' },
      { ingredientId: 'nutmeg', amount: 1, unit: 'pinch' },
      { ingredientId: 'raisin', amount: 2, unit: 'tbsp' },
      { ingredientId: 'walnut', amount: 2, unit: 'tbsp', preparation: 'broken' },
    ],
    advancePreparations: [],
    steps: [
      {
        text: 'Grate the carrots on the fine side of the grater and keep a pinch back for the top.',
        ingredientIds: ['carrot'],
      },
      {
        text: 'Blend the orange and water until liquid. Add the carrots, flaxseed, hemp seeds, cinnamon, nutmeg and half each of the oats and raisins, and blend for 1 minute, until smooth.',
        ingredientIds: [
          'orange',
          'water',
          'flaxseed',
          'hemp-seed',
          'cinnamon',
          'nutmeg',
          'oat',
          'raisin',
        ],
      },
      {
        text: 'Stir in the remaining oats and leave in the bowl for 3 minutes, until as thick as cake batter.',
        ingredientIds: [],
      },
      {
        text: 'Top with the walnuts, the rest of the raisins and the reserved carrot.',
        ingredientIds: ['walnut'],
      },
    ],
    storageNote:
      'Keeps for 24 hours, covered, in the fridge, and softens nicely overnight. Add the walnuts when serving.',
    illustration: {
      form: 'smoothie-bowl',
      baseIngredientIds: ['carrot', 'orange'],
      toppingIngredientIds: ['walnut', 'raisin', 'carrot'],
    },
  },
  {
    id: 'persimmon-ginger-bowl',
    title: 'Persimmon and ginger bowl',
    description:
      'Soft persimmons blend into a honeyed pudding, lifted by fresh ginger and bursts of pomegranate.',
    category: 'smoothie',
    slots: ['breakfast'],
    prepMinutes: 10,
    servings: 1,
    equipmentIds: ['knife', 'strainer', 'blender'],
    tags: ['winter', 'bowl', 'spiced'],
    ingredients: [
      { ingredientId: 'persimmon', amount: 1.5, unit: 'piece', preparation: 'very ripe' },
      { ingredientId: 'buckwheat', amount: 3, unit: 'tbsp', preparation: 'raw, not toasted' },
      { ingredientId: 'pumpkin-seed', amount: 3, unit: 'tbsp' },
      { ingredientId: 'chia-seed', amount: 1, unit: 'tbsp' },
      { ingredientId: 'ginger', amount: 1, unit: 'tsp', preparation: 'chopped' },
      { ingredientId: 'lemon', amount: 0.25, unit: 'piece', preparation: 'juiced' },
      { ingredientId: 'water', amount: 0.25, unit: 'cup' },
      { ingredientId: 'salt', amount: 1, unit: 'pinch' },
      { ingredientId: 'pomegranate', amount: 0.25, unit: 'piece', preparation: 'seeds only' },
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
        ingredientId: 'chia-seed',
        method: 'soak',
        instruction:
          'Stir the chia seeds into four times their volume of water, cover and soak in the fridge overnight.',
        leadMinutes: 480,
      },
    ],
    steps: [
      {
        text: 'Taste the persimmons: they should be sweet, with no drying feel on the tongue. Cut away the leafy tops and any pips, and save a few thin wedges.',
        ingredientIds: ['persimmon'],
      },
      {
        text: 'Rinse the soaked buckwheat and blend it with the rest of the fruit, the ginger, lemon juice, water and salt for 1 minute, until glossy.',
        ingredientIds: ['buckwheat', 'ginger', 'lemon', 'water', 'salt'],
      },
      {
        text: 'Fold in the soaked chia and pour into a bowl, where it will begin to set within a few minutes.',
        ingredientIds: ['chia-seed'],
      },
      {
        text: 'Lay the wedges on top and cover generously with the pomegranate and pumpkin seeds.',
        ingredientIds: ['pomegranate', 'pumpkin-seed'],
      },
    ],
    storageNote:
      'Keeps for 24 hours, covered, in the fridge, where it sets like a pudding. Add the toppings when serving.',
    illustration: {
      form: 'smoothie-bowl',
      baseIngredientIds: ['persimmon'],
      toppingIngredientIds: ['pomegranate', 'pumpkin-seed', 'persimmon'],
    },
  },
  {
    id: 'mint-choc-chip-bowl',
    title: 'Mint choc chip bowl',
    description:
      'Pale green banana ice cream with garden mint and fudgy cacao pieces, filling enough for breakfast.',
    category: 'smoothie',
    slots: ['breakfast'],
    prepMinutes: 10,
    servings: 1,
    equipmentIds: ['knife', 'blender'],
    tags: ['chocolate', 'bowl', 'green'],
    ingredients: [
      { ingredientId: 'banana', amount: 2, unit: 'piece' },
      { ingredientId: 'spinach', amount: 1, unit: 'cup' },
      { ingredientId: 'mint', amount: 0.25, unit: 'cup', preparation: 'leaves only' },
      { ingredientId: 'hemp-seed', amount: 3, unit: 'tbsp' },
      { ingredientId: 'water', amount: 1 / 3, unit: 'cup' },
      { ingredientId: 'date', amount: 1, unit: 'piece', preparation: 'soft, pitted' },
      { ingredientId: 'cacao-powder', amount: 1, unit: 'tbsp' },
      { ingredientId: 'sunflower-seed-butter', amount: 2, unit: 'tsp' },
      { ingredientId: 'salt', amount: 1, unit: 'pinch' },
    ],
    advancePreparations: [
      {
        ingredientId: 'banana',
        method: 'freeze',
        instruction:
          'Peel the bananas, slice them into coins and freeze overnight in a covered container.',
        leadMinutes: 480,
      },
    ],
    steps: [
      {
        text: 'Mash the date with the cacao, sunflower seed butter and salt to a stiff dough. Press it flat and chop into small chips.',
        ingredientIds: ['date', 'cacao-powder', 'sunflower-seed-butter', 'salt'],
      },
      {
        text: 'Blend the spinach, hemp seeds, water and most of the mint until bright green and smooth.',
        ingredientIds: ['spinach', 'hemp-seed', 'water', 'mint'],
      },
      {
        text: 'Add the frozen bananas and pulse, scraping down as needed, until the mixture looks like soft ice cream.',
        ingredientIds: ['banana'],
      },
      {
        text: 'Fold in half the chips, scoop into a bowl and top with the other half and the last mint leaves.',
        ingredientIds: [],
      },
    ],
    storageNote:
      'Eat at once. The chips can be made the evening before and kept in the fridge for 24 hours.',
    illustration: {
      form: 'smoothie-bowl',
      baseIngredientIds: ['spinach', 'banana', 'mint'],
      toppingIngredientIds: ['banana', 'date', 'hemp-seed', 'mint', 'cacao-powder'],
    },
  },
];
