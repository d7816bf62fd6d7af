import { CLEANSE_DAY_COUNT } from '@/domain/cleanse';

import { formatCount } from './common';

export const TODAY_STRINGS = {
  dayTitle: (dayNumber: number) => `Day ${dayNumber} of ${CLEANSE_DAY_COUNT}`,
  previousDay: 'Previous day',
  nextDay: 'Next day',
  settings: 'Settings',
  backToToday: 'Back to today',
  yourPlan: 'Your plan',
  yourPlanHint: `See and swap the meals of all ${CLEANSE_DAY_COUNT} days`,
  suggestedRecipes: 'Suggested recipes',
  start: {
    title: `Start your ${CLEANSE_DAY_COUNT}-day cleanse`,
    message: 'Four weeks of filling raw meals, with a guide for each day and a list to shop from.',
    afterAbandon: 'Everything you logged is kept in Progress. Begin again whenever it suits you.',
    action: 'Choose a start date',
    suitabilityHint: 'Who should skip it, or ask a doctor',
  },
  countdown: {
    title: (dayCount: number) =>
      dayCount === 1 ? 'Starts tomorrow' : `Starts in ${dayCount} days`,
    message: (date: string) => `Day 1 is ${date}. A stocked kitchen makes the first week easy.`,
    shop: 'Shop for my plan',
    weekBefore: 'The week before',
    weekBeforeHint: 'How to ease yourself in',
    firstDay: 'Read day 1',
    firstDayHint: 'What to expect when you begin',
  },
  completion: {
    title: `You did all ${CLEANSE_DAY_COUNT} days`,
    message: 'Your cleanse is complete. Bring cooked food back gently, and keep what worked.',
    viewSummary: 'View summary',
    startAgain: 'Start again',
    comingOff: 'Coming off the cleanse',
    comingOffHint: 'How to bring cooked food back',
  },
  water: {
    add: '+1 glass',
    addLabel: '+1 glass of water',
    remove: '−1',
    removeLabel: '−1 glass of water',
    goal: (goalGlasses: number) => `of ${goalGlasses}`,
    summary: (glassCount: number, goalGlasses: number, volume: string) =>
      `Water: ${glassCount} of ${formatCount(goalGlasses, 'glass', 'glasses')}, ${volume}`,
    caution: 'More is not better: let thirst guide you from here.',
  },
  intake: {
    title: 'Eaten so far',
    estimated: 'estimated',
    energy: 'Energy',
    protein: 'Protein',
    fiber: 'Fibre',
    uncountedMeals: (mealCount: number) =>
      `${formatCount(mealCount, 'meal')} in your own words ${mealCount === 1 ? 'is' : 'are'} not counted.`,
    includesJuice: 'Juices are counted before straining, so the real figures are lower.',
  },
};
