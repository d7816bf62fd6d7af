import { createArticles } from './createArticles';

export const detoxArticles = createArticles('detox', [
  {
    id: 'what-the-evidence-says',
    title: 'What the evidence says',
    summary: 'Cleanses have not been shown to do what their adverts promise.',
    body: `The US National Institutes of Health finds no convincing evidence that cleanses remove toxins or improve health. A 2015 review found no randomised controlled trials of commercial detox diets, and the studies that did exist were small and flawed.

Any weight loss may simply come from eating fewer calories.

### So why do it?

Because you would like to eat more plants, learn new recipes or take a break from old routines. Those are good reasons. The tips in this section are about everyday habits, and none of them is a treatment.`,
    sourceIds: ['detoxEvidence', 'detoxReview'],
  },
  {
    id: 'your-body-does-the-work',
    title: 'Your body does the work',
    summary: 'Your liver and kidneys were on the job before day 1.',
    body: `Your liver, kidneys, gut and skin deal with waste all day, every day. They do not wait for a cleanse, and no juice or herb has been convincingly shown to improve on them.

### What you can do

Give them ordinary care: regular meals, enough to drink, and medicines taken as directed.

If you are worried about your liver or kidneys, or think you have been exposed to something harmful, see a clinician. That calls for proper tests, which a diet cannot replace.`,
    sourceIds: ['detoxDietitians', 'detoxEvidence'],
  },
  {
    id: 'take-a-break-from-alcohol',
    title: 'Take a break from alcohol',
    summary: 'Four weeks is a handy time to see how you feel without it.',
    body: `The menus include no alcoholic drinks. Your liver deals with whatever you drink, and a green juice the next morning is no substitute for drinking less.

### Try this

- Decide what you will order before you arrive.
- Pour sparkling water with mint into your favourite glass.
- Notice your sleep and your mornings, and judge for yourself.

**If you drink heavily or every day, speak to a clinician before you stop.** Ask for help with cutting down safely.`,
    sourceIds: ['detoxDietitians'],
  },
  {
    id: 'make-room-for-sleep',
    title: 'Make room for sleep',
    summary: 'Give your nights the same attention as your meals.',
    body: `People often feel fresher during a cleanse, and the food gets the credit. The evidence does not show that the cleanse is the reason. Earlier nights may have come along with it, and those you can keep.

### Try this

- Get up at about the same time every day.
- Do tomorrow’s soaking straight after dinner, so it is not a bedtime chore.
- Leave your phone outside the bedroom.
- Have a snack if you are going to bed hungry.

If poor sleep carries on, mention it to a clinician.`,
    sourceIds: ['detoxEvidence'],
  },
  {
    id: 'ease-off-caffeine',
    title: 'Ease off caffeine',
    summary: 'If you want less, step down one cup at a time.',
    body: `Giving up coffee is a tradition of cleanses, but there is no convincing evidence that cleanses improve health, with or without it. Whether you keep your morning cup is up to you.

### If you would like less

1. Drop the last cup of the day first.
2. After a few days, make the others smaller or weaker.
3. Keep the break itself, with mint or ginger in hot water.

If cutting down seems to give you headaches, go more slowly. There is nothing to be gained by suffering through them.`,
    sourceIds: ['detoxEvidence'],
  },
  {
    id: 'build-up-fibre',
    title: 'Build up fibre gently',
    summary: 'Whole plants give you plenty, with no powder needed.',
    body: `The Daily Value for [fibre](article:fibre) is 28 g, and the menus here give about twice that. Fibre is a normal part of food. It does not scrub you out, and you do not need a special product to get it.

### Try this

- Add one raw meal a day in the week before you start.
- Drink a glass of water with meals.
- If you are bloated, choose softer foods for a day and go easy on raw cabbage and broccoli.

Pain, blood or lasting diarrhoea is a reason to [stop and seek care](article:when-to-stop).`,
    sourceIds: ['dailyValues', 'usda'],
  },
  {
    id: 'keep-regular-meals',
    title: 'Keep regular meals',
    summary: 'Three meals and a snack, with no fasting.',
    body: `Eating less does not make a cleanse more effective. Diets under 800 kcal a day need medical supervision, and a missed meal can cause low blood sugar in people who take insulin or some diabetes tablets.

### Try this

- Choose rough times for your meals and keep to them at weekends too.
- Put the snack in your longest gap.
- After a large meal, eat the next one as usual.

If a day runs away from you, any meal is better than none, including a cooked one.`,
    sourceIds: ['weightAdvice', 'lowBloodSugar', 'detoxEvidence'],
  },
  {
    id: 'juice-is-a-side',
    title: 'Juice is a side dish',
    summary: 'Enjoy a glass with food, and never in place of it.',
    body: `Straining leaves much of the fibre behind, and a glass of juice has little protein or fat. That is why this plan has no juice-only days.

More is not safer, either. Kidney damage has been reported after weeks or months of daily drinks high in oxalate, which spinach, chard and beets all contain.

### Try this

Keep to 30 g of those leaves and half a beet in a drink, and not on two days running. Drink juice at once, or chill it for up to 24 hours. Fresh juice is unpasteurised, so see [who should avoid it](article:food-safety).`,
    sourceIds: ['oxalateJuice', 'oxalateBlend', 'juice'],
  },
  {
    id: 'skip-laxatives',
    title: 'Skip laxatives and colonics',
    summary: 'They can do real harm, and this plan never needs them.',
    body: `Colon cleansing can cause serious harm, and laxatives can leave you dehydrated. Your gut already clears itself without either.

### What to watch for

Teas and capsules sold for slimming or cleansing may contain laxatives, so read the ingredients, or ask a pharmacist to.

If you are constipated, check that you are eating and drinking enough, and ask a pharmacist or clinician if it lasts. If a clinician has prescribed a laxative, keep following their advice.`,
    sourceIds: ['detoxCautions', 'detoxDietitians'],
  },
  {
    id: 'spot-a-sales-pitch',
    title: 'Spot a sales pitch',
    summary: 'Three questions to ask before buying anything labelled detox.',
    body: `US regulators have taken action against sellers of detox products for false claims. A confident label is no evidence that something works.

### Ask

1. **Which substance does it remove?** A real claim can name one.
2. **How was that measured?** Look for a trial in people, with a comparison group.
3. **Who is telling me?** A testimonial with a discount code is an advert.

The only supplements worth discussing for this plan fill known gaps, such as [vitamin B12](article:vitamin-b12) and [vitamin D](article:vitamin-d).`,
    sourceIds: ['detoxEvidence', 'detoxReview'],
  },
  {
    id: 'feeling-ill-is-not-progress',
    title: 'Feeling ill is not progress',
    summary: 'Take symptoms at face value, and do not push through.',
    body: `You may read that headaches, rashes or nausea show a cleanse is working. There is no convincing evidence for that, and believing it can delay help you need.

### Check the ordinary things

- Have you eaten enough today?
- Have you had too little to drink, or far too much?
- Could something have been left out of the fridge?
- Is a new food disagreeing with you?

If eating and resting do not help, end the plan and get advice. Some signs should never wait: see [when to stop](article:when-to-stop).`,
    sourceIds: ['detoxEvidence', 'detoxCautions'],
  },
  {
    id: 'water-is-not-a-rinse',
    title: 'Water is not a rinse',
    summary: 'Enough is good for you, and far too much is dangerous.',
    body: `Some cleanses ask for litres of extra water. Very large amounts can lower the sodium in your blood to a dangerous level. In a review of 590 reported cases, the typical intake was 8 litres a day, and 13% of those people died.

### Try this

Spread your drinks across the day, and treat your goal as enough. The app shows a caution above 12 glasses.

Adding lemon changes only the flavour, and sipping it all day is [hard on your teeth](article:look-after-your-teeth). Confusion or vomiting after drinking a lot of water needs urgent care.`,
    sourceIds: ['waterExcess', 'waterIntake', 'teeth'],
  },
  {
    id: 'no-food-is-dirty',
    title: 'No food is dirty',
    summary: 'Raw is a way of making dinner, and says nothing about you.',
    body: `Words such as clean and pure can turn a month of recipes into a test of character. Cooked food is just food, and you were not dirty before you started.

An emphasis on dieting is a risk factor for eating disorders, so keep an eye on how the plan sits with you.

### Time to step back if

- Your list of allowed foods keeps shrinking.
- You avoid people in order to avoid their food.
- A cooked meal leaves you guilty or frightened.

Stop the cleanse, and talk to someone you trust and to a clinician.`,
    sourceIds: ['eatingDisorders', 'detoxEvidence'],
  },
]);
