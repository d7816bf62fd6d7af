import type { GuidelineText } from '@/domain/guideline';

export const weekTwoGuidelines: GuidelineText[] = [
  {
    dayNumber: 8,
    title: 'Build a meal that lasts',
    summary: 'Something fresh, something filling, something rich and something to crunch.',
    body: `### What to eat

This week is about how a raw meal works, so that you can make one without instructions. Look for four parts on your plate:

- **Fresh:** leaves, tomatoes, peppers or herbs
- **Filling:** fruit, grated roots or sweetcorn
- **Rich:** avocado, olive oil or a creamy dressing
- **Crunchy:** seeds or chopped nuts, which also bring protein

A meal that leaves you prowling the kitchen is usually missing the second or third. Add a sliced pear or half an avocado and see the difference.

### How it may feel

The second week can seem flat after the effort of the first. That is a good moment to get curious about the food itself. You already know where everything lives, and your chopping is getting quicker.

### For tomorrow

Move your seeds and nuts to a shelf you can reach from the chopping board. Then check **Prepare tonight** for anything that needs a head start.

### One small thing

At dinner, point to each of the four parts. If one is missing, add it before you sit down.`,
  },
  {
    dayNumber: 9,
    title: 'Find your protein',
    summary: 'Seeds and nuts do the heavy lifting, so give them a place at every meal.',
    body: `### What to eat

Without beans or tofu, most of your protein comes from seeds and nuts. Hulled hemp seeds have about 32 g in every 100 g, pumpkin seeds 30 g and almonds 21 g. Three tablespoons of hemp give nearly 10 g.

The menus reach at least 50 g a day, but only with the toppings and sauces included. Do not be tempted by raw or sprouted beans, lentils or chickpeas. They need cooking, and even a few raw kidney beans can make you ill.

### How it may feel

You might miss the chew of a cooked dinner. Leave some seeds whole and chop nuts coarsely, so there is something to get your teeth into.

### For tomorrow

Mix a jar of the seeds you can eat and leave it on the table with a spoon in it. It is harder to forget what is in front of you.

### One small thing

Open one of today’s recipes and find its protein figure. Then work out which ingredient earned it.`,
  },
  {
    dayNumber: 10,
    title: 'Season like a cook',
    summary: 'Salt, acid, fat and a little heat turn a pile of vegetables into dinner.',
    body: `### What to eat

Cold food tastes quieter than hot food, so it needs confident seasoning. Taste before you serve, and change one thing at a time:

- **Flat?** A squeeze of lime or a pinch of salt
- **Sharp?** More oil or avocado
- **Bitter?** A little chopped date or orange
- **Dull?** Ginger, chilli or a fistful of herbs

Choose iodised salt if you can find it. This way of eating has few dependable sources of iodine.

### How it may feel

Savoury cravings are easy to mistake for a lack of willpower. Often you just want something salty and deep. Olives, sun-dried tomatoes or cumin may be closer to the mark than another piece of fruit.

### For tomorrow

Shake three parts oil with one part vinegar in a jar, and keep it in the fridge for up to two days. Add any garlic just before eating, as it should not be stored in oil.

### One small thing

Taste a slice of tomato plain, then with salt, then with oil as well.`,
  },
  {
    dayNumber: 11,
    title: 'Rotate your greens',
    summary: 'Kale today, romaine tomorrow. Changing your leaves is a habit worth having.',
    body: `### What to eat

It is easy to put spinach in everything. Spinach, chard and beet leaves are high in oxalate, though, and very large daily amounts have harmed people’s kidneys. The plan keeps them to 30 g in a drink and 60 g in a day.

When you want extra leaves, reach for romaine, kale or bok choy. If you take warfarin, any big change in dark greens needs a word with your prescriber first.

### How it may feel

Your jaw may be asking for a day off. Strip kale from its stalks, slice it into ribbons and rub it with oil and salt for a minute. It darkens, shrinks by half and becomes much easier to eat.

### For tomorrow

Stand tired leaves in cold water for ten minutes, dry them well and return them to the fridge. Most will crisp up again. Throw away any that are slimy or smell sour.

### One small thing

Add one leaf you have not eaten this month to your grocery list.`,
  },
  {
    dayNumber: 12,
    title: 'Move because it feels good',
    summary: 'A walk counts. So does a stretch. Just eat enough to go with it.',
    body: `### What to eat

If you are exercising today, add food to match. A banana or a few dates beforehand is easy to carry and easy to eat. Afterwards, have a proper meal with seeds or nuts in it.

Leave the largest salad until after you have moved. A stomach full of cabbage is poor company on a run.

### How it may feel

Your usual session might feel the same as ever, or a little harder. Go by how you feel today rather than by last month’s numbers. If you become dizzy, stop, sit down and have something to eat and drink. Fainting or palpitations need medical care.

### For tomorrow

Put your shoes by the door, then see whether **Prepare tonight** has a job for you. With breakfast half made, there may be time for a turn round the block.

### One small thing

Walk for ten minutes after a meal and log it as a workout. Short and easy belongs in the tracker too.`,
  },
  {
    dayNumber: 13,
    title: 'What plants leave out',
    summary: 'This food has no vitamin B12 and almost no vitamin D. Here is what to do.',
    body: `### What to eat

However varied your plate, unfortified plants are not a source of vitamin B12. Spirulina and nori are not dependable either. Take a supplement or use a fortified food, and ask a pharmacist about vitamin D at the same time.

Calcium takes some attention too. Tahini, soaked chia, almonds and kale all contribute. A glass of fortified plant milk is not raw, but it is a sensible addition. Check the carton, as not every kind has anything added.

### How it may feel

Taking a tablet can seem at odds with a month of fresh food. It isn’t. This plan has no slimming pills or cleansing powders, but vitamins you need and medicines you have been prescribed always stay.

### For tomorrow

Put your supplement beside something you use every morning, such as the blender or your toothbrush, and out of children’s reach. Then get any soaking under way in the fridge.

### One small thing

Read the vitamin B12 page under **Essential nutrients** in Learn. It takes about a minute.`,
  },
  {
    dayNumber: 14,
    title: 'Halfway',
    summary: 'Two weeks done. Check in honestly on your energy, sleep and mood.',
    body: `### What to eat

Make an occasion of dinner. Use the good plate, scatter some herbs and sit at the table. Keep the portions generous, especially if your clothes have become looser.

### How it may feel

Halfway can feel like a summit or like a long way still to go. Think back over your daily check-ins and ask yourself three things:

1. Do I have the energy for my normal day?
2. Am I sleeping about as well as usual?
3. Do I feel relaxed around food?

If one answer is no, eat more and consider adding a cooked meal. Do the same if you keep losing more than 1 kg, about 2 lb, a week. If eating is causing you distress, stop and talk to a clinician. Two weeks is a perfectly good place to finish.

### For tomorrow

Check your jars of seeds, nuts and oil, which may be running low by now. **Shop for my plan** will list what the coming days need.

### One small thing

Tell someone about the best thing you have eaten so far.`,
  },
];
