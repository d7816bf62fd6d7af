import { LINKED_ARTICLE_IDS } from '@/domain/article';

import { createArticles } from './createArticles';

export const essentialArticles = createArticles('essential', [
  {
    id: 'what-the-cleanse-is',
    title: 'What this cleanse is',
    summary: 'Four weeks of full, raw, plant-based meals, with no fasting.',
    body: `For 28 days you eat fruit, vegetables, nuts and seeds without cooking them: three meals and a snack, every day. There are no juice-only days and no slimming pills.

A few cupboard ingredients, such as rolled oats, tamari and maple syrup, are usually heated when they are made. You do not cook anything yourself.

### The most demanding length

Twenty-eight days is the most demanding cleanse length. Expect to shop a couple of times a week and to spend up to an hour a day making food. If raw meals are new to you, try a few days of them first. Shorter cleanses exist elsewhere; this app covers only the full four weeks.

### How the weeks go

1. **Settling in:** eating enough and finding a routine
2. **Building meals:** protein, seasoning and balance
3. **Variety:** new foods, and eating with other people
4. **Keeping what worked:** lasting habits, and the return to cooked food

Each menu gives about 1,600 to 2,200 kcal and at least 50 g of protein. Larger or more active people need more.

### What it can and cannot do

It can teach you a lot of good ways to eat plants. It is not a treatment, and it promises no weight loss. There is [no convincing evidence](article:what-the-evidence-says) that any cleanse improves health, and researchers advise against a very strict raw diet in the long term.

The recipes and articles are model-written. They have not been kitchen-tested or reviewed by a clinician. Before you begin, read [who should not start](article:who-should-not-start).`,
    sourceIds: ['detoxEvidence', 'rawDietWeight', 'energyNeeds'],
  },
  {
    id: LINKED_ARTICLE_IDS.suitability,
    title: 'Who should not start',
    summary: 'Check these two lists before your first day.',
    body: `This plan is for healthy adults. We found no official list for raw diets, so these lists are our own cautious reading of the risks.

### Do not start if you are

- Pregnant or breastfeeding
- Under 18
- Underweight
- Living with or recovering from an eating disorder
- Immunocompromised (your immune system is weakened)
- Living with kidney disease

Raw produce and fresh juice can carry infection. The plan is high in potassium, and it can lead to weight loss. A focus on dieting is also a risk factor for eating disorders.

### Ask a clinician first if you

- Are 65 or older
- Have diabetes
- Have had kidney stones
- Have osteoporosis
- Have thyroid, heart, liver or bowel disease
- Take any regular medicine

Breastfeeding, the age of 65, and heart, liver and bowel disease are listed as precautions, rather than because of studies of this diet.

### Medicines that matter

- **Warfarin:** vitamin K in dark greens weakens it. Ask your prescriber before starting and before stopping the plan.
- **Insulin, and medicines that raise it:** a missed meal can cause low blood sugar.
- **ACE inhibitors and angiotensin receptor blockers:** these raise potassium.
- **Some statins, and some blood pressure, heart rhythm, transplant, anxiety and allergy medicines:** grapefruit changes their levels, even hours apart. Use ordinary orange instead.

Never stop a prescribed medicine for a cleanse. If you do start, know [when to stop](article:when-to-stop).`,
    sourceIds: [
      'sprouts',
      'juice',
      'kidneyPotassium',
      'rawDietWeight',
      'weightAdvice',
      'eatingDisorders',
      'warfarin',
      'grapefruit',
      'potassiumMedicines',
      'lowBloodSugar',
    ],
  },
  {
    id: LINKED_ARTICLE_IDS.seekCare,
    title: 'When to stop and seek care',
    summary: 'The signs that mean the plan should end today.',
    body: `**Difficulty breathing or a swollen throat is an emergency. Call your emergency number now.**

### Stop and get medical advice for

- Fainting
- Confusion
- Palpitations
- Vomiting or diarrhoea that keeps going
- Blood in your stool or urine
- Fever
- Passing much less urine than usual
- Missed periods
- Distress about eating

Do not wait to see whether fainting, confusion or palpitations pass: get help straight away.

This is our own precautionary list, and it cannot cover everything. If something else worries you, that is reason enough to ask. Feeling ill is never a sign that a cleanse is working.

### Eat more if

You are often hungry, cold or tired, or you keep losing more than 1 kg (about 2 lb) a week. Add bigger portions and cooked food, and see a clinician if it continues.

### Stopping is allowed

You can end the cleanse in Settings at any time, and your logs are kept. Tell the clinician what you have been eating, and mention any supplements.`,
    sourceIds: ['rawDietWeight', 'eatingDisorders', 'weightAdvice'],
  },
  {
    id: 'food-safety',
    title: 'Food safety',
    summary: 'How to wash, soak and store, and what never to eat raw.',
    body: `Cooking kills germs and breaks down some natural poisons. Without it, a few habits matter a great deal.

### Wash

Wash your hands for 20 seconds. Rinse produce under running water, even if you will discard the rind, and scrub anything firm. Use no detergent or bleach.

### Chill

Refrigerate cut produce within two hours, at 4 °C (40 °F) or below. Above 32 °C (90 °F), make that one hour. Our storage limits are deliberately short:

- **24 hours:** juices, smoothies and opened coconut water
- **2 days:** soups, dips, dressings, nut milk, cut melon and opened bags of greens
- **3 days:** other cut fruit

Always soak nuts and seeds in the fridge. Do not store homemade garlic oil or ferment nut cheese. A dehydrator does not make food safe.

### Never eat these raw

- Dried beans, lentils and chickpeas, even sprouted
- Green beans, broad beans and soybeans
- Cassava, bamboo shoots and taro
- Elderberries
- Grain flour
- Shiitake, enoki, morels and wild mushrooms

Leave out apricot kernels, bitter almonds, rhubarb leaves, hijiki seaweed, buckwheat greens and star fruit altogether. Remove fruit stones and apple cores before blending.

As a precaution, the plan also leaves out raw potato, sweet potato, aubergine, rhubarb stalks, foraged plants, and any squash or cucumber that tastes very bitter.

### Sprouts and fresh juice

Both can carry bacteria, even when made at home. Do not serve them to young children, older adults, or anyone pregnant or with weakened immunity. For juice, that includes people with diabetes or kidney disease.

### Allergies

Recipes list allergens from their ingredients, but cannot know what is in your packets. Always read the label: tamari, miso and oats may contain wheat, and ordinary soy sauce does. Sulphites are not tracked.`,
    sourceIds: [
      'produceWashing',
      'produceChilling',
      'dangerZone',
      'foodKeeper',
      'soaking',
      'botulism',
      'beans',
      'legumes',
      'cassava',
      'apricotKernels',
      'flour',
      'mushrooms',
      'sprouts',
      'juice',
      'allergens',
    ],
  },
  {
    id: LINKED_ARTICLE_IDS.weekBefore,
    title: 'The week before',
    summary: 'A little shopping and practice makes day 1 much easier.',
    body: `You do not need to do anything drastic to get ready. Spread these jobs over a few days.

### Seven days to go

Read [who should not start](article:who-should-not-start), and talk to a clinician or pharmacist if any of it applies. Look through your diary for trips and birthdays, and decide how you would like to handle them.

### Five days to go

Start having one raw meal a day, so the extra fibre arrives gradually. If you plan to drink less coffee or alcohol, begin [easing down](article:ease-off-caffeine) now. If you drink heavily, get medical advice before you cut back.

### Three days to go

Sharpen a knife, try out your blender and clear a shelf in the fridge. Buy the things that keep: seeds, nuts, oil, iodised salt and a [vitamin B12](article:vitamin-b12) supplement. Choose hulled hemp seeds, and pale raw buckwheat groats rather than the brown, toasted kind.

### The day before

Use **Shop for my plan** in Grocery for the fresh food. Read [food safety](article:food-safety), check that the fridge is at 4 °C (40 °F) or below, and see whether your first meals need anything soaked or frozen.

Then eat an ordinary dinner. There is no need for a farewell feast.`,
    sourceIds: ['b12Facts', 'iodineReview', 'warfarin', 'produceChilling'],
  },
  {
    id: 'a-slip-resets-nothing',
    title: 'A slip resets nothing',
    summary: 'After a cooked meal, tomorrow is still the next day.',
    body: `Somewhere in four weeks there may be a birthday cake, a delayed train or an evening when only toast will do. That is ordinary life, and your cleanse carries on.

### Nothing has been undone

No process in your body has to start again because a meal was cooked. The days follow the calendar, and the vegetables you ate yesterday still count.

### What to do next

1. Log the meal in your own words, if you would like a record.
2. Eat your next meal as usual, at its full size.
3. If you were caught hungry, pack a bigger snack tomorrow.

Do not skip food or add exercise to make up for it.

### If it keeps happening

The plan may be too light for you, or too much work just now. Raw until dinner is a perfectly good way to spend the month.

If eating off the plan brings guilt or panic, please stop and talk to a clinician. An emphasis on dieting is a risk factor for eating disorders, and how you feel matters more than finishing.`,
    sourceIds: ['detoxEvidence', 'eatingDisorders'],
  },
  {
    id: LINKED_ARTICLE_IDS.comingOff,
    title: 'Coming off the cleanse',
    summary: 'Bring cooked food back over a week, and keep what you enjoyed.',
    body: `Whether you finish on day 28 or earlier, the next step is a varied diet with cooked food in it. The order below is a suggestion for comfort, not a medical rule.

### An easy first week

1. **First two days:** keep your raw breakfast and lunch. Have soup, steamed vegetables, rice or potatoes for dinner.
2. **Next two days:** add well-cooked beans, lentils or tofu, and bread.
3. **After that:** bring back dairy, eggs, fish or meat if you eat them, in modest portions at first.

### What to expect

Weight lost on a cleanse tends to return. That is not a failure on your part.

If you take warfarin, speak to your prescriber before you change how many greens you eat. If you have diabetes, talk to your care team. If you stay vegan, continue with [vitamin B12](article:vitamin-b12).

### Why not keep going?

In a study of 513 long-term raw food eaters, 15% of men and 25% of women were underweight, and about 30% of women under 45 had lost some or all of their periods. Keep [a few habits](article:keep-three-habits) instead.`,
    sourceIds: ['rawDietWeight', 'detoxCautions', 'warfarin', 'b12Vegans'],
  },
]);
