import type { MenuMeal } from '@/domain/guideline';

/** Day N is at index N - 1. A day's meals are in slot order. */
export const dayMenus: MenuMeal[][] = [
  // Week 1. Settling in: short recipes and basic equipment.
  // Day 1
  [
    { slot: 'breakfast', recipeId: 'berry-breakfast-bowl' },
    { slot: 'lunch', recipeId: 'rainbow-crunch-salad' },
    { slot: 'dinner', recipeId: 'zucchini-pesto-noodles' },
    { slot: 'snack', recipeId: 'orange-vanilla-cream' },
  ],
  // Day 2
  [
    { slot: 'breakfast', recipeId: 'lemon-poppy-seed-oats' },
    { slot: 'lunch', recipeId: 'smoky-sweetcorn-chowder' },
    { slot: 'dinner', recipeId: 'nicoise-stuffed-tomatoes' },
    { slot: 'snack', recipeId: 'cauliflower-chaat' },
  ],
  // Day 3
  [
    { slot: 'breakfast', recipeId: 'blueberry-muffin-smoothie' },
    { slot: 'lunch', recipeId: 'creamy-broccoli-raisin-salad' },
    { slot: 'dinner', recipeId: 'korean-sesame-noodle-soup' },
    { slot: 'snack', recipeId: 'apricot-and-ginger-seed-bars' },
    { slot: 'snack', recipeId: 'strawberry-basil-juice' },
  ],
  // Day 4
  [
    { slot: 'breakfast', recipeId: 'banana-halva-muesli' },
    { slot: 'lunch', recipeId: 'miso-cucumber-ribbon-salad' },
    { slot: 'dinner', recipeId: 'beet-dill-buckwheat-bowl' },
    { slot: 'snack', recipeId: 'cacao-date-bites' },
  ],
  // Day 5
  [
    { slot: 'breakfast', recipeId: 'strawberry-jam-swirl' },
    { slot: 'lunch', recipeId: 'broccoli-and-almond-soup' },
    { slot: 'dinner', recipeId: 'persian-jewelled-salad' },
    { slot: 'snack', recipeId: 'watermelon-and-olive-skewers' },
    { slot: 'snack', recipeId: 'garden-mary' },
  ],
  // Day 6
  [
    { slot: 'breakfast', recipeId: 'apple-crumble-buckwheat-bowl' },
    { slot: 'lunch', recipeId: 'persimmon-kale-salad' },
    { slot: 'dinner', recipeId: 'moroccan-apricot-couscous' },
    { slot: 'snack', recipeId: 'zucchini-pizza-bites' },
  ],
  // Day 7
  [
    { slot: 'breakfast', recipeId: 'mango-cashew-lassi' },
    { slot: 'lunch', recipeId: 'cream-of-tomato-and-basil-soup' },
    { slot: 'lunch', recipeId: 'caraway-kraut-slaw' },
    { slot: 'dinner', recipeId: 'watermelon-poke-bowl' },
    { slot: 'snack', recipeId: 'celery-with-miso-almond-butter' },
  ],

  // Week 2. Building meals: bowls, wraps and the first side dishes.
  // Day 8
  [
    { slot: 'breakfast', recipeId: 'mint-choc-chip-bowl' },
    { slot: 'lunch', recipeId: 'curried-parsnip-and-apple-soup' },
    { slot: 'dinner', recipeId: 'bhel-puri-lettuce-boats' },
    { slot: 'snack', recipeId: 'fig-and-sesame-ladoos' },
    { slot: 'snack', recipeId: 'kale-lemonade' },
  ],
  // Day 9
  [
    { slot: 'breakfast', recipeId: 'mango-chia-pudding' },
    { slot: 'lunch', recipeId: 'sicilian-cauliflower-salad' },
    { slot: 'dinner', recipeId: 'smoky-corn-burrito-bowl' },
    { slot: 'snack', recipeId: 'raisin-and-cinnamon-flapjacks' },
    { slot: 'snack', recipeId: 'golden-jamu-juice' },
  ],
  // Day 10
  [
    { slot: 'breakfast', recipeId: 'mexican-chocolate-shake' },
    { slot: 'lunch', recipeId: 'spiced-spinach-shorba' },
    { slot: 'dinner', recipeId: 'sunflower-taco-boats' },
    { slot: 'snack', recipeId: 'fruit-skewers-with-lime-cream' },
    { slot: 'snack', recipeId: 'celeriac-apple-remoulade' },
  ],
  // Day 11
  [
    { slot: 'breakfast', recipeId: 'carrot-cake-smoothie-bowl' },
    { slot: 'lunch', recipeId: 'kale-caesar-salad' },
    { slot: 'dinner', recipeId: 'coronation-cauliflower-wraps' },
    { slot: 'snack', recipeId: 'cucumber-rounds-with-herb-cream' },
    { slot: 'snack', recipeId: 'parsnip-pear-juice' },
  ],
  // Day 12
  [
    { slot: 'breakfast', recipeId: 'kiwi-greens-smoothie' },
    { slot: 'lunch', recipeId: 'kohlrabi-som-tam' },
    { slot: 'dinner', recipeId: 'celeriac-and-hazelnut-soup' },
    { slot: 'snack', recipeId: 'halva-stuffed-dates' },
    { slot: 'snack', recipeId: 'spiced-cloudy-apple-juice' },
  ],
  // Day 13
  [
    { slot: 'breakfast', recipeId: 'black-forest-chia-pot' },
    { slot: 'lunch', recipeId: 'carrot-and-ginger-velvet-soup' },
    { slot: 'lunch', recipeId: 'coconut-kachumber' },
    { slot: 'dinner', recipeId: 'buckwheat-bibimbap' },
    { slot: 'snack', recipeId: 'sweetcorn-guacamole' },
  ],
  // Day 14
  [
    { slot: 'breakfast', recipeId: 'mango-collard-smoothie' },
    { slot: 'lunch', recipeId: 'strawberry-poppy-seed-salad' },
    { slot: 'dinner', recipeId: 'parsnip-rice-nori-rolls' },
    { slot: 'snack', recipeId: 'chocolate-mousse-with-cherries' },
    { slot: 'snack', recipeId: 'kohlrabi-lime-cooler' },
  ],

  // Week 3. Variety: new colours and cuts, a lunch that travels and a platter to share.
  // Day 15
  [
    { slot: 'breakfast', recipeId: 'fig-halva-bowl' },
    { slot: 'lunch', recipeId: 'chilled-beet-soup' },
    { slot: 'dinner', recipeId: 'sicilian-puttanesca-ribbons' },
    { slot: 'dinner', recipeId: 'fennel-orange-olive-salad' },
    { slot: 'snack', recipeId: 'endive-with-pear-and-walnut' },
  ],
  // Day 16
  [
    { slot: 'breakfast', recipeId: 'vanilla-berry-breakfast-salad' },
    { slot: 'lunch', recipeId: 'moroccan-carrot-date-salad' },
    { slot: 'dinner', recipeId: 'dill-and-raisin-dolmades' },
    { slot: 'snack', recipeId: 'strawberry-cheesecake-jars' },
    { slot: 'snack', recipeId: 'cucumber-mint-juice' },
  ],
  // Day 17
  [
    { slot: 'breakfast', recipeId: 'beet-raspberry-bowl' },
    { slot: 'lunch', recipeId: 'salmorejo-with-olives' },
    { slot: 'dinner', recipeId: 'carrot-ribbon-pad-thai' },
    { slot: 'snack', recipeId: 'cacao-and-goji-trail-mix' },
    { slot: 'snack', recipeId: 'vietnamese-avocado-shake' },
  ],
  // Day 18
  [
    { slot: 'breakfast', recipeId: 'green-apple-bircher' },
    { slot: 'lunch', recipeId: 'garden-gazpacho' },
    { slot: 'dinner', recipeId: 'asparagus-lemon-risotto' },
    { slot: 'snack', recipeId: 'zucchini-hummus-with-carrots' },
    { slot: 'snack', recipeId: 'fennel-pear-juice' },
  ],
  // Day 19
  [
    { slot: 'breakfast', recipeId: 'sesame-horchata' },
    { slot: 'lunch', recipeId: 'green-goddess-salad' },
    { slot: 'dinner', recipeId: 'muhammara-mezze-platter' },
    { slot: 'snack', recipeId: 'pesto-stuffed-tomatoes' },
    { slot: 'snack', recipeId: 'watermelon-agua-fresca' },
  ],
  // Day 20
  [
    { slot: 'breakfast', recipeId: 'pear-cacao-buckwheat' },
    { slot: 'lunch', recipeId: 'georgian-beet-walnut-salad' },
    { slot: 'dinner', recipeId: 'moroccan-carrot-and-apricot-soup' },
    { slot: 'snack', recipeId: 'street-corn-lettuce-cups' },
    { slot: 'snack', recipeId: 'violet-cabbage-juice' },
  ],
  // Day 21
  [
    { slot: 'breakfast', recipeId: 'blackberry-crumble-bowl' },
    { slot: 'lunch', recipeId: 'fig-zucchini-carpaccio' },
    { slot: 'dinner', recipeId: 'falafel-collard-wraps' },
    { slot: 'snack', recipeId: 'smoky-tomato-seed-mix' },
    { slot: 'snack', recipeId: 'watermelon-strawberry-slush' },
  ],

  // Week 4. Keeping what worked: a quick fallback day, and a lasagne to finish.
  // Day 22
  [
    { slot: 'breakfast', recipeId: 'carrot-cake-overnight-oats' },
    { slot: 'lunch', recipeId: 'jerk-pineapple-slaw' },
    { slot: 'dinner', recipeId: 'sesame-cucumber-noodles' },
    { slot: 'snack', recipeId: 'apple-rounds-with-seed-butter' },
    { slot: 'snack', recipeId: 'cantaloupe-lemongrass-juice' },
  ],
  // Day 23
  [
    { slot: 'breakfast', recipeId: 'apricot-goji-smoothie' },
    { slot: 'lunch', recipeId: 'buckwheat-tabbouleh-salad' },
    { slot: 'dinner', recipeId: 'ajo-blanco-with-grapes' },
    { slot: 'snack', recipeId: 'banana-sushi' },
  ],
  // Day 24
  [
    { slot: 'breakfast', recipeId: 'black-forest-bowl' },
    { slot: 'lunch', recipeId: 'watercress-and-pear-soup' },
    { slot: 'dinner', recipeId: 'mango-mint-summer-rolls' },
    { slot: 'snack', recipeId: 'lemon-poppy-seed-truffles' },
    { slot: 'snack', recipeId: 'jugo-verde' },
  ],
  // Day 25
  [
    { slot: 'breakfast', recipeId: 'hungarian-cherry-soup' },
    { slot: 'lunch', recipeId: 'tangerine-sesame-slaw' },
    { slot: 'dinner', recipeId: 'paella-stuffed-peppers' },
    { slot: 'snack', recipeId: 'walnut-and-prune-brownies' },
    { slot: 'snack', recipeId: 'pina-colada-smoothie' },
  ],
  // Day 26
  [
    { slot: 'breakfast', recipeId: 'pistachio-kulfi-smoothie' },
    { slot: 'lunch', recipeId: 'watercress-waldorf-salad' },
    { slot: 'dinner', recipeId: 'jerk-pineapple-bowl' },
    { slot: 'snack', recipeId: 'apricot-falafel-poppers' },
    { slot: 'snack', recipeId: 'carrot-orange-sunrise' },
  ],
  // Day 27
  [
    { slot: 'breakfast', recipeId: 'cinnamon-citrus-salad' },
    { slot: 'lunch', recipeId: 'sesame-crunch-fattoush' },
    { slot: 'dinner', recipeId: 'golden-laksa-noodles' },
    { slot: 'snack', recipeId: 'tahini-banana-soft-serve' },
    { slot: 'snack', recipeId: 'cantaloupe-and-mint-soup' },
  ],
  // Day 28
  [
    { slot: 'breakfast', recipeId: 'apple-pie-shake' },
    { slot: 'lunch', recipeId: 'korean-pear-sesame-salad' },
    { slot: 'dinner', recipeId: 'tomato-basil-lasagne' },
    { slot: 'snack', recipeId: 'muhammara-with-cucumber' },
  ],
];
