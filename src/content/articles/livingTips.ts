import { createArticles } from './createArticles';

export const livingArticles = createArticles('living', [
  {
    id: 'eat-enough',
    title: 'Eat enough',
    summary: 'A huge salad can still be a small meal.',
    body: `Most women need about 1,600 to 2,400 kcal a day to stay the same weight, and most men 2,000 to 3,000. In one small study, strict raw food eaters took in less energy than either vegans or meat eaters.

It is easy to see how. A whole bowl of lettuce has less energy than a spoonful of oil.

### Try this

- Eat the dressing and the topping, every time.
- If you are tall or active, add a second snack from the first day.
- When chewing gets tiring, blend part of the meal.`,
    sourceIds: ['energyNeeds', 'rawDietNutrients', 'usda'],
  },
  {
    id: 'drink-to-suit-your-day',
    title: 'Drink to suit your day',
    summary: 'Food supplies some of your water, and more is not better.',
    body: `An adequate intake for young adults is about 2.7 litres a day for women and 3.7 for men, including the water in food. Drinks usually supply about 9 and 12 glasses of that. With so much fruit and salad on your plate, more of it will come from food.

Too much water is dangerous, because it dilutes the sodium in your blood. Never force it down to beat a goal.

### Try this

Have a glass with each meal, keep a bottle nearby and drink extra in the heat. A fluid limit from your clinician always comes first.`,
    sourceIds: ['waterIntake', 'waterExcess'],
  },
  {
    id: 'move-every-day',
    title: 'Move a little every day',
    summary: 'Choose something you would do even if nobody was counting.',
    body: `A month of new food is enough of a project, so there is no need to begin a hard training plan as well. Carry on with what you already enjoy, or start with a walk.

Active people need more energy than the menus give. Treat exercise as a reason to eat more, and never as payment for a meal.

### Try this

- Attach a ten-minute walk to something you already do, such as lunch.
- Take a snack to any longer session.
- Rest when you are tired, and [stop](article:when-to-stop) if you feel faint.`,
    sourceIds: ['energyNeeds'],
  },
  {
    id: 'look-after-your-teeth',
    title: 'Look after your teeth',
    summary: 'Keep sharp fruit to mealtimes and sip plain water.',
    body: `In a study of long-term raw food eaters, 61% had severe tooth erosion, against 32% of the comparison group. They ate citrus about five times a day. That was over years rather than weeks, but the lesson is easy to apply.

### Try this

- Have citrus and juice with a meal, and finish them in one go.
- Fill your bottle with plain water rather than lemon water.
- Rinse your mouth with water after fruit.
- Keep brushing as usual, and tell your dentist about any new sensitivity.`,
    sourceIds: ['teeth'],
  },
  {
    id: 'weigh-in-calmly',
    title: 'Weigh in calmly',
    summary: 'Watch the direction, and let single days go.',
    body: `The scales weigh everything, including your last drink and yesterday’s salad. One reading tells you very little.

This plan promises no weight loss. If you do lose some, a safe rate is about 0.5 to 1 kg (1 to 2 lb) a week. Faster than that is a reason to eat more.

### Try this

Use the same scales at the same time of day, and look at the graph once a week. If the number starts deciding your mood or your meals, stop weighing. The rest of the app works without it.`,
    sourceIds: ['weightAdvice', 'eatingDisorders'],
  },
  {
    id: 'shop-twice-a-week',
    title: 'Shop twice a week',
    summary: 'Two small trips mean fresher food and less waste.',
    body: `A week of raw food barely fits in a fridge, and the delicate things will not last. An opened bag of greens is good for about two days.

### Try this

- **Big trip:** roots, cabbage, apples, citrus, seeds and nuts.
- **Top-up:** leaves, herbs, berries and ripe avocados.
- Buy bananas at two stages, yellow for now and green for later.
- Choose whole heads of lettuce when you cannot finish a bag.

**Shop for my plan** in Grocery builds the list from your meals.`,
    sourceIds: ['foodKeeper'],
  },
  {
    id: 'spend-less',
    title: 'Eat well for less',
    summary: 'Cabbage, carrots and sunflower seeds go a long way.',
    body: `The costly things in a raw kitchen are usually nuts, berries and anything sold as special. The humble ones hold their own: sunflower seeds have about as much protein as almonds, and carrots are among the richest sources of vitamin A in the shop.

### Try this

- Swap pine nuts or cashews for sunflower seeds.
- Buy seeds in large bags and keep them somewhere cool.
- Use whichever fruit is in season.
- Freeze ripe bananas before they turn.
- Walk past the powders. Ordinary produce is enough.`,
    sourceIds: ['usda'],
  },
  {
    id: 'prepare-the-night-before',
    title: 'Prepare the night before',
    summary: 'Five minutes after dinner gives tomorrow a head start.',
    body: `Raw food swaps time at the stove for time spent waiting. Nuts soften, chia thickens and bananas freeze while you sleep.

Always soak in the fridge. In one study, harmful bacteria multiplied on walnuts soaked for a day at room temperature.

### Try this

1. Check **Prepare tonight** while you clear up.
2. Cover anything that is soaking, and refrigerate it.
3. In the morning, drain and rinse soaked nuts.

Never swallow chia dry. It swells quickly and has blocked a person’s gullet.`,
    sourceIds: ['soaking', 'chia'],
  },
  {
    id: 'vary-your-plants',
    title: 'Vary your plants',
    summary: 'Changing foods spreads the good things and limits the rest.',
    body: `No single plant has everything. Hemp seeds are rich in zinc but poor in calcium; peppers are full of vitamin C and have hardly any protein. Variety fills the gaps, and stops one food from becoming too much.

### Daily limits in this plan

- **Spinach, chard and beet leaves:** 60 g altogether
- **Brazil nuts:** two
- **Ground flax:** two tablespoons, one at a time, unless the pack says to cook it
- **Cinnamon:** half a teaspoon, of the Ceylon kind

### Try this

Change your main leaf and your main seed each time you shop.`,
    sourceIds: ['usda', 'oxalateBlend', 'brazilNuts', 'flax', 'cinnamon'],
  },
  {
    id: 'keep-your-social-life',
    title: 'Keep your social life',
    summary: 'Say yes to the invitation, and work out the food afterwards.',
    body: `Four weeks is a long time to turn people down. Most hosts are glad of a plain request, and gladder still if you arrive with a dish.

### Try this

- Bring a big salad or a dip, with enough for everyone.
- Eat a snack first, so you are not depending on the buffet.
- Suggest a walk or a film now and then, in place of a meal.
- If dinner is cooked, [enjoy it](article:a-slip-resets-nothing).

When you are feeding others, mention any nuts or sesame. Leave out raw sprouts and fresh juice for anyone very young, older, pregnant or unwell.`,
    sourceIds: ['sprouts', 'juice'],
  },
  {
    id: 'take-food-with-you',
    title: 'Take food with you',
    summary: 'A cool bag and a spare snack cover most days out.',
    body: `Cut produce can be out of the fridge for two hours, or just one above 32 °C (90 °F). A parked car or a sunny desk uses up that time quickly.

### Try this

- Pack chopped meals straight from the fridge, next to an ice pack.
- For a long day, take things that need no chilling: washed apples, bananas, a whole avocado, seeds and dried fruit.
- Carry dressing in its own small jar.

If a packed meal has been warm for too long, throw it away and buy lunch, cooked or not.`,
    sourceIds: ['produceChilling', 'dangerZone'],
  },
  {
    id: 'stay-warm',
    title: 'Stay warm on cold days',
    summary: 'Raw does not have to mean icy.',
    body: `A frozen smoothie is a lot to ask on a dark morning. Use fresh fruit in place of frozen, serve dinner in a warmed bowl, and be generous with ginger, pepper and chilli.

Do not hold food lukewarm for hours. Bacteria grow fastest between 4 and 60 °C (40 and 140 °F).

### Try this

Take your meal out of the fridge twenty minutes before you eat, and have a hot drink beside it. If you feel cold all the time, check that you [eat enough](article:eat-enough), and have a bowl of hot soup.`,
    sourceIds: ['dangerZone'],
  },
  {
    id: 'keep-three-habits',
    title: 'Keep three habits',
    summary: 'A few small things can outlast the four weeks.',
    body: `A very strict raw diet is not advised for the long term, and weight lost on a cleanse tends to come back. What you can keep is a handful of things you now do without thinking.

### Try this

Choose three that would survive a bad week. For example:

- The same quick breakfast on weekdays
- A jar of seeds on the table
- Something raw with every dinner
- A walk after lunch

Write them down, and look at the list again in a month.`,
    sourceIds: ['rawDietWeight', 'detoxCautions'],
  },
]);
