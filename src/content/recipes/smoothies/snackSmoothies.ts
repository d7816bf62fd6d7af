import type { Recipe } from '@/domain/recipe/recipe';

export const snackSmoothieRecipes: Recipe[] = [
  {
    id: 'watermelon-strawberry-slush',
    title: 'Watermelon strawberry slush',
    description: 'A scarlet slush with lime and a pinch of salt, for the hottest part of the day.',
    category: 'smoothie',
    slots: ['snack'],
    prepMinutes: 5,
    servings: 1,
    equipmentIds: ['knife', 'blender'],
    tags: ['summer', 'berry', 'light'],
    ingredients: [
      { ingredientId: 'watermelon', amount: 2, unit: 'cup', preparation: 'cubed and deseeded' },
      { ingredientId: 'strawberry', amount: 1, unit: 'cup', preparation: 'hulled' },
      { ingredientId: 'lime', amount: 0.5, unit: 'piece', preparation: 'juiced' },
      { ingredientId: 'maple-syrup', amount: 1, unit: 'tsp' },
      { ingredientId: 'salt', amount: 1, unit: 'pinch' },
    ],
    advancePreparations: [
      {
        ingredientId: 'strawberry',
        method: 'freeze',
        instruction:
          'Hull and halve the strawberries, then freeze them in a single layer overnight.',
        leadMinutes: 480,
      },
    ],
    steps: [
      {
        text: 'Blend the watermelon by itself for 10 seconds, until it collapses into juice.',
        ingredientIds: ['watermelon'],
      },
      {
        text: 'Add the frozen strawberries, lime juice and salt and pulse until fine ice crystals are all that is left.',
        ingredientIds: ['strawberry', 'lime', 'salt'],
      },
      {
        text: 'Taste, stir in as much of the maple syrup as it needs and serve with a wide straw.',
        ingredientIds: ['maple-syrup'],
      },
    ],
    storageNote: 'Drink at once, or freeze in lolly moulds for up to 1 month.',
    illustration: {
      form: 'smoothie-glass',
      baseIngredientIds: ['watermelon', 'strawberry'],
      toppingIngredientIds: ['strawberry', 'lime'],
    },
  },
  {
    id: 'pina-colada-smoothie',
    title: 'Piña colada smoothie',
    description:
      'Frozen pineapple and coconut milk, sharpened with lime, need no rum to feel like a holiday.',
    category: 'smoothie',
    slots: ['snack'],
    prepMinutes: 6,
    servings: 2,
    equipmentIds: ['knife', 'blender'],
    tags: ['caribbean', 'tropical', 'creamy'],
    ingredients: [
      { ingredientId: 'pineapple', amount: 0.5, unit: 'piece', preparation: 'ripe' },
      { ingredientId: 'coconut-milk', amount: 1 / 3, unit: 'cup', preparation: 'full-fat' },
      { ingredientId: 'coconut-water', amount: 1, unit: 'cup', preparation: 'chilled' },
      { ingredientId: 'lime', amount: 0.5, unit: 'piece', preparation: 'juiced' },
      { ingredientId: 'nutmeg', amount: 1, unit: 'pinch' },
    ],
    advancePreparations: [
      {
        ingredientId: 'pineapple',
        method: 'freeze',
        instruction:
          'Cut the skin and core from the pineapple, chop the flesh and freeze it overnight.',
        leadMinutes: 480,
      },
    ],
    steps: [
      {
        text: 'Stir the coconut milk until even, then pour it into the blender with the coconut water and lime juice.',
        ingredientIds: ['coconut-milk', 'coconut-water', 'lime'],
      },
      {
        text: 'Add the frozen pineapple and blend for 1 minute, until pale, fluffy and free of fibres.',
        ingredientIds: ['pineapple'],
      },
      { text: 'Divide between tall glasses and dust with the nutmeg.', ingredientIds: ['nutmeg'] },
    ],
    storageNote:
      'Best at once. A spare glass keeps for 24 hours, covered, in the fridge, and needs a good shake.',
    illustration: {
      form: 'smoothie-glass',
      baseIngredientIds: ['pineapple', 'coconut-milk'],
      toppingIngredientIds: ['pineapple', 'lime'],
    },
  },
  {
    id: 'cantaloupe-cream-smoothie',
    title: 'Cantaloupe cream smoothie',
    description:
      'A soft, peach-coloured take on horchata de melón, with sunflower seeds for the milk.',
    category: 'smoothie',
    slots: ['snack'],
    prepMinutes: 6,
    servings: 1,
    equipmentIds: ['knife', 'blender'],
    tags: ['mexican-inspired', 'summer', 'mellow'],
    ingredients: [
      { ingredientId: 'cantaloupe', amount: 0.5, unit: 'piece', preparation: 'ripe and chilled' },
      { ingredientId: 'sunflower-seed', amount: 3, unit: 'tbsp' },
      { ingredientId: 'date', amount: 1, unit: 'piece', preparation: 'pitted' },
      { ingredientId: 'lime', amount: 0.25, unit: 'piece', preparation: 'juiced' },
      { ingredientId: 'cinnamon', amount: 1, unit: 'pinch' },
      { ingredientId: 'water', amount: 1 / 3, unit: 'cup', preparation: 'cold' },
    ],
    advancePreparations: [
      {
        ingredientId: 'sunflower-seed',
        method: 'soak',
        instruction: 'Cover the sunflower seeds with cold water and soak in the fridge overnight.',
        leadMinutes: 480,
      },
    ],
    steps: [
      {
        text: 'Rinse the soaked sunflower seeds and blend with the date and water for 1 minute, to a smooth cream.',
        ingredientIds: ['sunflower-seed', 'date', 'water'],
      },
      {
        text: 'Scrub the cantaloupe before cutting it, discard the seeds and scoop the flesh into the jug.',
        ingredientIds: ['cantaloupe'],
      },
      {
        text: 'Add the lime juice and blend until frothy, then pour over ice and sprinkle with the cinnamon.',
        ingredientIds: ['lime', 'cinnamon'],
      },
    ],
    storageNote: 'Drink at once, or keep sealed in the fridge for up to 12 hours.',
    illustration: {
      form: 'smoothie-glass',
      baseIngredientIds: ['cantaloupe'],
      toppingIngredientIds: ['cantaloupe', 'lime'],
    },
  },
  {
    id: 'orange-vanilla-cream',
    title: 'Orange and vanilla cream',
    description:
      'Cold orange blended into sweet vanilla milk, after the Dominican drink morir soñando.',
    category: 'smoothie',
    slots: ['snack'],
    prepMinutes: 5,
    servings: 1,
    equipmentIds: ['knife', 'blender', 'grater'],
    tags: ['dominican-inspired', 'citrus', 'creamy'],
    ingredients: [
      { ingredientId: 'orange', amount: 2, unit: 'piece', preparation: 'chilled' },
      { ingredientId: 'hemp-seed', amount: 2.5, unit: 'tbsp' },
      { ingredientId: 'maple-syrup', amount: 2, unit: 'tsp' },
      { ingredientId: 'vanilla-extract', amount: 0.5, unit: 'tsp' },
      { ingredientId: 'water', amount: 0.5, unit: 'cup', preparation: 'ice-cold' },
    ],
    advancePreparations: [],
    steps: [
      {
        text: 'Blend the hemp seeds, maple syrup, vanilla and water for 40 seconds, until white and frothy.',
        ingredientIds: ['hemp-seed', 'maple-syrup', 'vanilla-extract', 'water'],
      },
      {
        text: 'Grate in a little zest from the oranges, then cut away all their peel and pith and remove the pips.',
        ingredientIds: ['orange'],
      },
      {
        text: 'Add the flesh with a handful of ice and blend until the colour of a melted ice lolly, with a thick foam on top.',
        ingredientIds: [],
      },
    ],
    storageNote: 'Drink straight away, as blended orange grows bitter on standing.',
    illustration: {
      form: 'smoothie-glass',
      baseIngredientIds: ['orange', 'hemp-seed'],
      toppingIngredientIds: ['orange'],
    },
  },
  {
    id: 'blackberry-grape-smoothie',
    title: 'Blackberry and grape smoothie',
    description:
      'A midnight-purple smoothie of sweet grapes and sharp blackberries, with sunflower butter to keep you going.',
    category: 'smoothie',
    slots: ['snack'],
    prepMinutes: 5,
    servings: 1,
    equipmentIds: ['knife', 'blender'],
    tags: ['berry', 'autumn', 'everyday'],
    ingredients: [
      { ingredientId: 'grape', amount: 1, unit: 'cup', preparation: 'black, seedless' },
      { ingredientId: 'blackberry', amount: 1, unit: 'cup', preparation: 'chilled' },
      { ingredientId: 'sunflower-seed-butter', amount: 1.5, unit: 'tbsp' },
      { ingredientId: 'flaxseed', amount: 1, unit: 'tbsp' },
      { ingredientId: 'water', amount: 0.5, unit: 'cup', preparation: 'cold' },
    ],
    advancePreparations: [],
    steps: [
      {
        text: 'Blend the grapes, sunflower seed butter, flaxseed and water for 45 seconds, until the skins have disappeared.',
        ingredientIds: ['grape', 'sunflower-seed-butter', 'flaxseed', 'water'],
      },
      {
        text: 'Add the blackberries and a few ice cubes, and blend just until the colour is even.',
        ingredientIds: ['blackberry'],
      },
      {
        text: 'Leave for 1 minute to thicken slightly, then pour into a glass.',
        ingredientIds: [],
      },
    ],
    storageNote:
      'Keeps for 24 hours in a sealed jar in the fridge. Loosen it with a splash of water.',
    illustration: {
      form: 'smoothie-glass',
      baseIngredientIds: ['blackberry', 'grape'],
      toppingIngredientIds: ['blackberry'],
    },
  },
  {
    id: 'golden-banana-shake',
    title: 'Golden banana shake',
    description:
      'Turmeric milk served cold, with banana for body and ginger and pepper for warmth.',
    category: 'smoothie',
    slots: ['snack'],
    prepMinutes: 5,
    servings: 1,
    equipmentIds: ['knife', 'blender'],
    tags: ['indian-inspired', 'spiced', 'everyday'],
    ingredients: [
      { ingredientId: 'banana', amount: 1.5, unit: 'piece', preparation: 'ripe and peeled' },
      { ingredientId: 'hemp-seed', amount: 2, unit: 'tbsp' },
      { ingredientId: 'ginger', amount: 1, unit: 'tsp', preparation: 'sliced' },
      { ingredientId: 'turmeric', amount: 0.25, unit: 'tsp' },
      { ingredientId: 'cardamom', amount: 1, unit: 'pinch' },
      { ingredientId: 'black-pepper', amount: 1, unit: 'pinch' },
      { ingredientId: 'water', amount: 0.75, unit: 'cup', preparation: 'cold' },
    ],
    advancePreparations: [],
    steps: [
      {
        text: 'Blend the hemp seeds, ginger, turmeric and water for 40 seconds, until the ginger leaves no threads.',
        ingredientIds: ['hemp-seed', 'ginger', 'turmeric', 'water'],
      },
      {
        text: 'Break in the bananas, add the cardamom and blend until thick and primrose yellow.',
        ingredientIds: ['banana', 'cardamom'],
      },
      {
        text: 'Pour over ice and finish with the black pepper. Rinse the jug promptly, as turmeric stains.',
        ingredientIds: ['black-pepper'],
      },
    ],
    storageNote: 'Drink straight away, before the banana browns.',
    illustration: {
      form: 'smoothie-glass',
      baseIngredientIds: ['banana', 'turmeric'],
      toppingIngredientIds: ['banana'],
    },
  },
  {
    id: 'pear-gianduja-shake',
    title: 'Pear gianduja shake',
    description:
      'Hazelnut and cacao, the great pairing of Turin, made light and drinkable with a ripe pear.',
    category: 'smoothie',
    slots: ['snack'],
    prepMinutes: 6,
    servings: 1,
    equipmentIds: ['knife', 'blender'],
    tags: ['italian-inspired', 'chocolate', 'creamy'],
    ingredients: [
      {
        ingredientId: 'pear',
        amount: 1,
        unit: 'piece',
        preparation: 'very ripe, cored and chopped',
      },
      { ingredientId: 'hazelnut', amount: 3, unit: 'tbsp' },
      { ingredientId: 'cacao-powder', amount: 1, unit: 'tbsp' },
      { ingredientId: 'date', amount: 1, unit: 'piece', preparation: 'pitted' },
      { ingredientId: 'salt', amount: 1, unit: 'pinch' },
      { ingredientId: 'water', amount: 0.75, unit: 'cup', preparation: 'ice-cold' },
    ],
    advancePreparations: [
      {
        ingredientId: 'hazelnut',
        method: 'soak',
        instruction: 'Cover the hazelnuts with cold water and soak in the fridge overnight.',
        leadMinutes: 480,
      },
    ],
    steps: [
      {
        text: 'Drain the soaked hazelnuts and blend with the date and half the water for 1 minute, to a smooth paste.',
        ingredientIds: ['hazelnut', 'date', 'water'],
      },
      {
        text: 'Add the cacao, salt and the rest of the water, and blend until it looks like chocolate milk.',
        ingredientIds: ['cacao-powder', 'salt'],
      },
      {
        text: 'Add the pear and blend for 30 seconds, until thick enough to coat the glass.',
        ingredientIds: ['pear'],
      },
    ],
    storageNote: 'Keeps for 24 hours in a sealed jar in the fridge.',
    illustration: {
      form: 'smoothie-glass',
      baseIngredientIds: ['cacao-powder', 'pear', 'hazelnut'],
      toppingIngredientIds: ['hazelnut', 'pear'],
    },
  },
];
