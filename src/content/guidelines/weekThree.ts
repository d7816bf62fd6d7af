import type { GuidelineText } from '@/domain/guideline';

export const weekThreeGuidelines: GuidelineText[] = [
  {
    dayNumber: 15,
    title: 'Eat a new colour',
    summary: 'Week three is for variety. Start with the colour your plate is missing.',
    body: `### What to eat

By now you probably have a few safe favourites. This week, widen the circle. Different plants bring different things: orange carrots and mango give vitamin A, red peppers give vitamin C, and dark leaves give folate and vitamin K.

Stay with produce that is normally eaten raw. Potatoes, aubergine, rhubarb, dried beans and wild mushrooms are not for experiments. **Food safety** in Learn has the longer list.

### How it may feel

Boredom tends to turn up once the routine stops being difficult. Take it as a sign that you have learned the basics and have some attention to spare. One unfamiliar herb can be enough to wake up a whole meal.

### For tomorrow

Look over the fruit bowl. Put hard avocados or pears in a paper bag with a banana to hurry them along, and move anything ripe into the fridge to slow it down.

### One small thing

Count the colours on your plate at lunch. Choose one that is missing and search Recipes for an ingredient to match.`,
  },
  {
    dayNumber: 16,
    title: 'Lunch that travels',
    summary: 'Dressing at the bottom, leaves on top, and an ice pack alongside.',
    body: `### What to eat

A packed meal survives best in layers. Put the dressing in first, then hard vegetables, then anything soft, and the leaves last. Carry seeds separately so they stay crisp, and take avocado whole to cut when you arrive.

Cut food should be out of the fridge for no more than two hours, or one hour above 32 °C (90 °F). Use a cool bag for the journey and a fridge at the other end.

### How it may feel

Eating something different from everyone else can make you self-conscious. Most people are only curious, and “I’m trying some new recipes this month” is usually all the answer they need.

### For tomorrow

Freeze an ice pack and find a box that really seals. If you will be out, chop the sturdy vegetables tonight and leave a note on your keys, so lunch leaves the house with you.

### One small thing

Put a fork and a napkin in the bag you carry every day.`,
  },
  {
    dayNumber: 17,
    title: 'Change the cut',
    summary: 'Ribbons, matchsticks or paper-thin slices: one vegetable, three new dishes.',
    body: `### What to eat

When there is no heat, the knife does the cooking. Zucchini is bland in chunks and silky in ribbons. Beet is hard work in cubes and sweet when grated. Fennel turns delicate once you can nearly see through it.

Aim for two textures in every bowl, one soft and one crisp. Thin pieces also take up more dressing, so they taste of more.

### How it may feel

You may find that it is texture you miss, more than any flavour: toast, crisps, the edge of something roasted. Very cold radishes, sliced apple and a spoonful of pumpkin seeds go some way towards it.

### For tomorrow

Sharpen your knife, and lay a damp cloth under the board to stop it sliding. Then check **Prepare tonight** while you are still in the kitchen.

### One small thing

Take a peeler to a carrot and keep going until it is all ribbons. Toss them with oil and salt, wait five minutes and taste.`,
  },
  {
    dayNumber: 18,
    title: 'Eating out',
    summary: 'Read the menu ahead, ask simply, and remember you came for the company.',
    body: `### What to eat

Most restaurants can manage a large salad with avocado, and oil and vinegar on the side. It may be lighter than your usual meal, so have a solid snack before you go. Always tell the staff about an allergy, as dressings often hide nuts, sesame or mustard.

If the only real meal on offer is cooked, have it. Vegetables with rice or beans will serve you better than an evening of lettuce.

### How it may feel

You might worry about being the awkward one. A short, cheerful request is easier for everybody than an explanation, and the conversation will soon move on. Whatever you order, tomorrow is still the next day of your cleanse.

### For tomorrow

If you will be home late, deal with **Prepare tonight** before you go out. Soaking happens in the fridge, so it can quietly get on without you.

### One small thing

Find one place nearby where you could happily eat this week, and suggest it the next time someone asks.`,
  },
  {
    dayNumber: 19,
    title: 'Share the table',
    summary: 'One big dish in the middle, and everyone adds what they like.',
    body: `### What to eat

You do not need to make two dinners. Put a large raw dish in the centre of the table and let other people add bread, rice or whatever they are cooking. Serve yourself first, with your full share of the seeds and dressing.

Children need their usual meals, as this plan is for adults only. Keep raw sprouts and fresh juice away from young children, older guests and anyone pregnant or with weakened immunity.

### How it may feel

The smell of someone else’s cooking can be the hardest part of the day. Have your snack before they start, and try to sit down at the same time as they do.

### For tomorrow

Agree which shelf of the fridge is yours, above any raw meat or fish. Keep a separate board for your food, since it will not be cooked.

### One small thing

Offer someone a taste of your favourite dish so far. If you live alone, invite a friend round for lunch.`,
  },
  {
    dayNumber: 20,
    title: 'Sweet things and teeth',
    summary: 'Enjoy the fruit, keep it to mealtimes, and give your teeth a rest between.',
    body: `### What to eat

There is room for something sweet. Dates, ripe mango and frozen banana are all good, and they make a more lasting snack with a few nuts or seeds beside them.

Your teeth would rather you ate them in one sitting. A study of long-term raw food eaters, who had citrus about five times a day, found more tooth erosion than in other people. Keep citrus and juice to meals, and drink plain water in between.

### How it may feel

An evening craving is sometimes just a small dinner making itself known. Eat something substantial first and see what is left of it. If your teeth have become sensitive, ease off the sharp fruit and ask a dentist.

### For tomorrow

Wash a handful of grapes or berries, dry them and put them in the freezer. Let them soften a little tomorrow evening and they taste like sorbet.

### One small thing

Rinse your mouth with water after your most acidic meal today.`,
  },
  {
    dayNumber: 21,
    title: 'Three weeks of know-how',
    summary: 'You know more than you did on day 1. Try making one dish your own.',
    body: `### What to eat

Take one of today’s dishes and change it. Swap like for like and it will still work: basil for cilantro, peach for mango, sunflower seeds for pumpkin seeds. Keep the amounts about the same, so it remains a full meal.

A few things should not grow with your enthusiasm. Stay within two Brazil nuts and two tablespoons of ground flax a day, and always soak chia.

### How it may feel

With the end in sight, you may be tempted to get stricter for the last stretch. There is nothing to gain from that. The same four meals that brought you here will see you through.

### For tomorrow

Use **Shop for my plan** for the days ahead, after a look at what needs finishing. Add brown rice or lentils to the list, ready to cook when the cleanse ends.

### One small thing

Write down the change you made today, while you still remember the amounts. It is your recipe now.`,
  },
];
