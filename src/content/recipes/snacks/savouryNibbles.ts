import type { Recipe } from '@/domain/recipe/recipe';

export const savouryNibbles: Recipe[] = [
  {
    id: 'apricot-falafel-poppers',
    title: 'Apricot falafel poppers',
    description:
      'Small, green-flecked falafel of seeds, parsley and apricot, moist enough to need no sauce.',
    category: 'snack',
    slots: ['snack'],
    prepMinutes: 15,
    servings: 3,
    equipmentIds: ['knife', 'grater', 'blender'],
    tags: ['savoury', 'middle eastern', 'make-ahead'],
    ingredients: [
      { ingredientId: 'sunflower-seed', amount: 0.5, unit: 'cup' },
      { ingredientId: 'pumpkin-seed', amount: 1 / 3, unit: 'cup' },
      { ingredientId: 'cumin', amount: 1, unit: 'tsp' },
      { ingredientId: 'ground-coriander', amount: 1, unit: 'tsp' },
      { ingredientId: 'salt', amount: 0.25, unit: 'tsp' },
      { ingredientId: 'carrot', amount: 2, unit: 'piece' },
      { ingredientId: 'garlic-clove', amount: 0.5, unit: 'piece' },
      { ingredientId: 'parsley', amount: 0.5, unit: 'cup' },
      { ingredientId: 'dried-apricot', amount: 1 / 3, unit: 'cup', preparation: 'soft' },
      { ingredientId: 'lemon', amount: 0.5, unit: 'piece', preparation: 'juiced' },
    ],
    advancePreparations: [],
    steps: [
      {
        text: 'Grind the sunflower seeds and pumpkin seeds with the cumin, ground coriander and salt in a dry blender to a coarse meal. Put a spoonful on a plate.',
        ingredientIds: ['sunflower-seed', 'pumpkin-seed', 'cumin', 'ground-coriander', 'salt'],
      },
      {
        text: 'Finely grate the carrots and garlic. Chop the parsley and dried apricots as small as you can.',
        ingredientIds: ['carrot', 'garlic-clove', 'parsley', 'dried-apricot'],
      },
      {
        text: 'Knead the vegetables and fruit into the meal, adding the lemon juice a little at a time until a squeezed handful holds together.',
        ingredientIds: ['lemon'],
      },
      {
        text: 'Shape into bite-sized balls and roll them in the reserved meal.',
        ingredientIds: [],
      },
    ],
    storageNote: 'Keeps for 2 days in a sealed tub in the fridge.',
    illustration: {
      form: 'balls',
      baseIngredientIds: ['sunflower-seed', 'parsley'],
      toppingIngredientIds: ['parsley', 'dried-apricot', 'lemon'],
    },
  },
  {
    id: 'smoky-tomato-seed-mix',
    title: 'Smoky tomato seed mix',
    description:
      'Barbecue-spiced seeds with chewy strips of tomato and apricot, for when you want something salty.',
    category: 'snack',
    slots: ['snack'],
    prepMinutes: 5,
    servings: 4,
    equipmentIds: ['knife'],
    tags: ['savoury', 'smoky', 'portable'],
    ingredients: [
      { ingredientId: 'olive-oil', amount: 1, unit: 'tsp' },
      { ingredientId: 'maple-syrup', amount: 1, unit: 'tsp' },
      { ingredientId: 'smoked-paprika', amount: 1.5, unit: 'tsp' },
      { ingredientId: 'cumin', amount: 0.5, unit: 'tsp' },
      { ingredientId: 'cayenne', amount: 1, unit: 'pinch' },
      { ingredientId: 'salt', amount: 0.25, unit: 'tsp' },
      { ingredientId: 'pumpkin-seed', amount: 0.5, unit: 'cup' },
      { ingredientId: 'sunflower-seed', amount: 0.5, unit: 'cup' },
      {
        ingredientId: 'sun-dried-tomato',
        amount: 0.5,
        unit: 'cup',
        preparation: 'soft, dry-packed',
      },
      { ingredientId: 'dried-apricot', amount: 0.5, unit: 'cup' },
    ],
    advancePreparations: [],
    steps: [
      {
        text: 'Stir the olive oil, maple syrup, smoked paprika, cumin, cayenne and salt to a paste in a large bowl.',
        ingredientIds: ['olive-oil', 'maple-syrup', 'smoked-paprika', 'cumin', 'cayenne', 'salt'],
      },
      {
        text: 'Add the pumpkin seeds and sunflower seeds and rub with your fingers until every seed is rust red.',
        ingredientIds: ['pumpkin-seed', 'sunflower-seed'],
      },
      {
        text: 'Cut the sun-dried tomatoes and dried apricots into thin strips and toss them through, pulling apart any that stick together.',
        ingredientIds: ['sun-dried-tomato', 'dried-apricot'],
      },
    ],
    storageNote: 'Keeps for 14 days in a jar in the fridge.',
    illustration: {
      form: 'mix',
      baseIngredientIds: ['pumpkin-seed', 'sunflower-seed'],
      toppingIngredientIds: ['sun-dried-tomato', 'dried-apricot'],
    },
  },
  {
    id: 'cauliflower-chaat',
    title: 'Cauliflower chaat',
    description:
      'A hot, sour and sweet street-stall mix of tiny florets, pomegranate and cashews, eaten with a spoon.',
    category: 'snack',
    slots: ['snack'],
    prepMinutes: 10,
    servings: 1,
    equipmentIds: ['knife'],
    tags: ['savoury', 'indian', 'tangy'],
    ingredients: [
      { ingredientId: 'cauliflower', amount: 0.25, unit: 'piece' },
      { ingredientId: 'lime', amount: 0.5, unit: 'piece', preparation: 'juiced' },
      { ingredientId: 'curry-powder', amount: 0.5, unit: 'tsp', preparation: 'mild' },
      { ingredientId: 'cayenne', amount: 1, unit: 'pinch' },
      { ingredientId: 'salt', amount: 0.125, unit: 'tsp' },
      { ingredientId: 'date', amount: 1, unit: 'piece', preparation: 'pitted' },
      { ingredientId: 'shallot', amount: 0.5, unit: 'piece' },
      { ingredientId: 'cashew', amount: 3, unit: 'tbsp' },
      { ingredientId: 'pomegranate', amount: 0.25, unit: 'piece', preparation: 'seeds only' },
      { ingredientId: 'mint', amount: 2, unit: 'tbsp', preparation: 'shredded' },
    ],
    advancePreparations: [],
    steps: [
      {
        text: 'Break the cauliflower into florets no bigger than a fingertip and dice the shallot finely.',
        ingredientIds: ['cauliflower', 'shallot'],
      },
      {
        text: 'Chop the date and mash it with the lime juice, curry powder, cayenne and salt to a loose chutney.',
        ingredientIds: ['date', 'lime', 'curry-powder', 'cayenne', 'salt'],
      },
      {
        text: 'Rub the chutney into the vegetables and leave for 5 minutes, until the florets are golden and have lost their squeak.',
        ingredientIds: [],
      },
      {
        text: 'Break in the cashews, add the pomegranate and mint, and toss once more.',
        ingredientIds: ['cashew', 'pomegranate', 'mint'],
      },
    ],
    storageNote: 'Keeps for 24 hours in the fridge; add the cashews as you serve.',
    illustration: {
      form: 'mix',
      baseIngredientIds: ['cauliflower'],
      toppingIngredientIds: ['pomegranate', 'cashew', 'mint'],
    },
  },
];
