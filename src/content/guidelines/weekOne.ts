import type { GuidelineText } from '@/domain/guideline';

export const weekOneGuidelines: GuidelineText[] = [
  {
    dayNumber: 1,
    title: 'Start with a full plate',
    summary: 'Today has one job: four good raw meals, and enough of each.',
    body: `### What to eat

Raw food is bulky, so a plate can look enormous and still be light. Eat all three meals and the snack, and finish the nuts, seeds and dressings. They carry much of the day’s energy and protein.

The menus give about 1,600 to 2,200 kcal. If you are tall, heavy or active you will need more, so take seconds. There is no fasting at any point in these four weeks.

### How it may feel

Probably a mixture of keen and slightly lost. Everything takes longer when the kitchen routine is new, so start on dinner before you are hungry. If you have a health condition or take regular medicine, read **Who should not start** in Learn before your first meal.

### For tomorrow

Look at **Prepare tonight** on the Today screen after dinner. Anything that needs soaking goes into the fridge, covered, rather than on the worktop.

### One small thing

Write one sentence about why you are doing this, and put it on the fridge door.`,
  },
  {
    dayNumber: 2,
    title: 'Give fibre time',
    summary: 'Your gut is meeting more fibre than usual. Chew well and take it slowly.',
    body: `### What to eat

The menus have about 45 to 70 g of fibre a day, around twice the usual reference of 28 g. That is a big step, so make it gentler: grate hard vegetables, shred cabbage finely and chew until each mouthful is soft.

When a salad is too much to finish, put half in the fridge and come back to it mid-afternoon. Spreading food out is better than leaving it.

### How it may feel

You may be bloated or windy, or need the toilet more often. Smaller, slower meals and a glass of water with each one are worth trying. Diarrhoea or vomiting that keeps going is different: stop the plan and speak to a clinician.

### For tomorrow

Wash and dry a head of lettuce or some kale, then box it with a clean tea towel. Dry leaves keep their crunch and hold a dressing.

### One small thing

Give lunch twenty unhurried minutes. Put the fork down between mouthfuls and see whether your afternoon feels any different.`,
  },
  {
    dayNumber: 3,
    title: 'When you miss your coffee',
    summary: 'Missing a hot mug? Keep the ritual, and be gentle with yourself today.',
    body: `### What to eat

Have breakfast within an hour or two of waking, even if coffee used to stand in for it. Fruit with seeds or nut butter is a fuller start than fruit alone.

Hot drinks are your choice. Mint leaves or sliced ginger in hot water keep the comfort of a mug. If you want less caffeine, you can step down a cup at a time; nothing here depends on giving it up.

### How it may feel

The novelty often thins around now. If you are tired or headachy, check the ordinary things first: less caffeine, too little food, too little drink or a short night. Feeling unwell is never a sign that the plan is working. Get advice about a headache that is severe or will not lift.

### For tomorrow

Peel and slice any very ripe bananas and freeze them flat. They make a blended breakfast thick and creamy.

### One small thing

Go to bed half an hour earlier, and leave your phone charging out of reach.`,
  },
  {
    dayNumber: 4,
    title: 'Hunger is information',
    summary: 'Still hungry? Eat more. A bigger portion is part of the plan.',
    body: `### What to eat

Leaves and cucumber fill a bowl, but they give very little energy. If you are hungry an hour after eating, the answer is usually something denser: half an avocado, a handful of seeds, a banana or a spoonful of nut butter.

Add it to the meal rather than waiting until you are ravenous. The menu is a starting point, and your appetite gets a say.

### How it may feel

You might feel full and unsatisfied at once, which is odd the first time. Feeling cold, short-tempered or preoccupied with food is a good reason to check that you are eating enough. If you faint or notice palpitations, stop and seek care.

### For tomorrow

Pack a spare snack in your bag tonight. Seeds and dried fruit need no fridge and can wait there until the day you need them.

### One small thing

Two hours after lunch, stop and ask whether you are hungry. If the answer is yes, eat something straight away.`,
  },
  {
    dayNumber: 5,
    title: 'Water, without the race',
    summary: 'Your food is full of water now. Drink steadily; more is not better.',
    body: `### What to eat

Melon, oranges, tomatoes and cucumber are mostly water, and so are soups and smoothies. It all counts towards what your body needs, so you may be less thirsty than you expect.

Have a glass with each meal and sip in between. The water goal is a reminder, with no prize for passing it. If a clinician has given you a fluid limit, that comes first.

### How it may feel

You may be visiting the bathroom more often. If it wakes you at night, have more of your drinks earlier in the day. Hot weather and exercise are the times to drink a little extra.

### For tomorrow

Fill a bottle and put it at the front of the fridge. A few slices of cucumber or a sprig of mint give it flavour. Keep lemon for mealtimes, since sipping acid all day is hard on teeth.

### One small thing

Pour 250 ml, about 8 fl oz, into your usual glass, so you know what one glass in the tracker looks like.`,
  },
  {
    dayNumber: 6,
    title: 'A clean, cold kitchen',
    summary: 'With no cooking, washing and chilling do the work of keeping food safe.',
    body: `### What to eat

Start with whatever is most delicate. Berries, soft herbs and opened bags of leaves should go before carrots, cabbage and apples, which will happily wait.

Wash your hands for 20 seconds, then rinse everything under running water, even fruit you are going to peel. Scrub firm vegetables. Plain water is all you need, so leave the soap for the dishes.

### How it may feel

You may be tired of washing up. Rinse the blender the moment you have poured from it, and keep one bowl beside the board for peelings. Both take seconds and save a long session at the sink.

### For tomorrow

Get cut food into the fridge within two hours, and write the day on the lid. Juices and smoothies keep for 24 hours; raw soups, dips and dressings keep for two days.

### One small thing

Check that your fridge is at 4 °C (40 °F) or below, and wipe out the salad drawer while you are there.`,
  },
  {
    dayNumber: 7,
    title: 'One week in',
    summary: 'Look back kindly at the week, then make the next one a little easier.',
    body: `### What to eat

Notice which meals you looked forward to this week and which felt like homework. Save the good ones as favourites. Four weeks is too long to keep eating something you dislike, so open **Your plan** from Today and swap it for another dish.

Odds and ends in the fridge can go on the side of lunch with oil, vinegar and a pinch of salt.

### How it may feel

Some people feel settled by now, and others are still finding their feet. Either is fine. If you are weighing yourself, one week says very little, because the number also moves with water and with the food inside you.

### For tomorrow

Open Grocery and use **Shop for my plan** for the days ahead. Untick what you already have before leaving the house. Buy some fruit ripe and some firm, so it is not all ready on the same morning.

### One small thing

Name the most awkward moment of your week, and change one thing that would make it easier next time.`,
  },
];
