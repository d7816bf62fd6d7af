import type { GuidelineText } from '@/domain/guideline';

export const weekFourGuidelines: GuidelineText[] = [
  {
    dayNumber: 22,
    title: 'Choose your keepers',
    summary: 'The last week is about what stays. Which meals would you eat anyway?',
    body: `### What to eat

Eat today with one question in mind: would I make this if I were not on a cleanse? The dishes that pass are usually quick, filling and made from things you buy anyway.

Look for one breakfast, one lunch and one snack. Three recipes you really use will do more for next month than thirty you admire.

### How it may feel

You may be counting the days, or feeling a little uneasy about losing the structure. It is possible to feel both. This way of eating was only ever meant for four weeks; researchers who studied long-term raw food eaters advise against keeping it strict for good.

### For tomorrow

Check **Prepare tonight**, and notice how long the job really takes. A few minutes in the evening may be the most useful habit you take away.

### One small thing

Go through your favourites in Recipes. Remove any you were only being polite about, and add the ones you forgot to save.`,
  },
  {
    dayNumber: 23,
    title: 'The ten-minute fallback',
    summary: 'Busy days will come. Have one meal you can make without thinking.',
    body: `### What to eat

Good intentions rarely survive a late train and an empty fridge, so it helps to have a meal that asks almost nothing of you. Try a whole avocado, some tomatoes, a thick layer of seeds and a pinch of salt, with a banana afterwards.

It need not be pretty. It does need to be big enough, with some fat and protein in it. Fruit alone may well have you back in the kitchen within the hour.

### How it may feel

You may simply be tired of chopping. That is reasonable after three weeks. Tear the leaves, eat the pepper in quarters and let the blender do the rest.

### For tomorrow

Set aside a corner of the cupboard for things that keep: seeds, dried fruit and a jar of nut or seed butter. Top up the freezer with sliced banana.

### One small thing

Time yourself making your easiest meal, washing-up included. Remember the figure the next time a takeaway seems quicker.`,
  },
  {
    dayNumber: 24,
    title: 'Use it all up',
    summary: 'Shop your own fridge first. Stalks, ends and soft fruit all have a use.',
    body: `### What to eat

Before you buy anything, see what is already there. Tender herb stalks blend into dressings. A peeled broccoli stem grates like a carrot. Soft tomatoes make better sauce than firm ones, and a freckled banana is at its best.

Thrift has limits when nothing is cooked. Throw out anything mouldy or slimy, cut melon after two days and other cut fruit after three.

### How it may feel

A month of fresh produce can be expensive, and wasting some of it stings. Think of it as research. You now know how much your household really gets through, and which things were never worth the money.

### For tomorrow

Make an “eat first” box at eye level in the fridge. Slice and freeze any ripe fruit that the next few days will not need, then check **Prepare tonight**.

### One small thing

Name the item you have thrown away most often this month. Next time, buy half as much, or leave it on the shelf.`,
  },
  {
    dayNumber: 25,
    title: 'More than a number',
    summary: 'Look at the whole month: what you ate, how you moved and how you felt.',
    body: `### What to eat

Eat the full menu today, snack included. Cutting back before a final weigh-in changes little except how pleasant your week is.

If your weight has fallen, it may simply be that you have eaten fewer calories, and some of it may return with your usual food. If it has stayed the same, you have still spent a month learning to feed yourself in a new way.

### How it may feel

A graph can stir up more feeling than it deserves. Look at the general direction and let single days go. If weighing yourself makes you anxious, leave it out; everything else in the app works without it.

### For tomorrow

The last three days are about returning to cooked food. Read **Coming off the cleanse** in Learn this evening, once any soaking is in the fridge.

### One small thing

List three changes that scales cannot show. A new favourite vegetable counts, and so does a sharper knife or a regular walk.`,
  },
  {
    dayNumber: 26,
    title: 'Plan your first hot meal',
    summary: 'Cooked food is nearly back. Choose something simple to begin with.',
    body: `### What to eat

Today’s menu is raw as usual, and it is time to think about what follows. A good first cooked meal is plain and familiar: vegetable soup, a baked potato, or steamed vegetables with rice. Keep a salad beside it, so the plate still looks like yours.

Your body has not forgotten how to digest cooked food. Going gradually is about comfort, and about keeping the habits you like. If you would enjoy a few steamed vegetables beside dinner tonight, go ahead.

### How it may feel

You may be daydreaming about one particular meal. Put it in the diary for next week, with someone you like. It will taste better as a plan than as something grabbed in a hurry.

### For tomorrow

Check the cupboard for rice, oats and tinned beans, and add what is missing to Grocery. If you take warfarin or medicine for diabetes, talk to your prescriber before your diet changes again.

### One small thing

Decide exactly what your first cooked dinner will be, and write it down.`,
  },
  {
    dayNumber: 27,
    title: 'Sketch next week',
    summary: 'Keep breakfast, warm up dinner, and bring foods back a few at a time.',
    body: `### What to eat

Enjoy today’s meals, and picture each with something cooked beside it. Most salads welcome warm lentils or roast potatoes, and most raw sauces are good on noodles. Nothing you have learned this month needs to be put away.

Here is an easy order for next week:

1. **First two days:** one cooked meal a day, built on vegetables and grains.
2. **Next two days:** well-cooked beans, lentils or tofu.
3. **After that:** dairy, eggs, fish or meat, if you eat them.

It is a suggestion, so move at your own pace.

### How it may feel

After weeks of clear instructions, choice can be unsettling. Cooked food is not a step backwards. If the thought of eating it makes you anxious or guilty, please talk to a clinician.

### For tomorrow

Check **Prepare tonight** one last time, and make sure you have what you need for a final dinner you will look forward to.

### One small thing

Plan three dinners for next week, each with one raw thing on the plate.`,
  },
  {
    dayNumber: 28,
    title: 'The last raw day',
    summary: 'Day 28! Eat well, look back, and choose what you are taking with you.',
    body: `### What to eat

Finish the way you began, with three meals and a snack. Make dinner a small celebration and share it if you can.

Tomorrow, keep a breakfast you enjoy and add one simple cooked meal. Serve a moderate portion, eat slowly and have more if you want it. If you stay vegan, carry on with vitamin B12.

### How it may feel

Proud, relieved, a bit flat, or all three before lunch. However many of your meals were raw, you have paid attention to your food for four weeks and learned what suits you.

Give yourself a good long spell of varied, ordinary eating before you think about another round.

### For tomorrow

Get out a saucepan and check you have the ingredients for that first cooked dinner. Your recipes, favourites and logs will all still be here.

### One small thing

Read the sentence you wrote at the start, if you still have it. Underneath, add the one habit you would like to be keeping a month from now.`,
  },
];
