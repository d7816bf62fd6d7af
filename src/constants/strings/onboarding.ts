import { CLEANSE_DAY_COUNT, MAX_START_DAYS_AHEAD, type StartDateError } from '@/domain/cleanse';

export const ONBOARDING_STRINGS = {
  tagline: `${CLEANSE_DAY_COUNT} days of real raw meals, planned\u00a0for\u00a0you.\nNo fasting, no pills.`,
  startDate: 'Start date',
  startingWeight: 'Starting weight',
  optional: 'Optional',
  start: 'Start cleanse',
  skip: 'Skip',
  sheetTitle: 'Start a cleanse',
  sheetSubtitle: `Begin today, or up to ${MAX_START_DAYS_AHEAD} days from now`,
  disclaimer:
    'Upbeet is not medical advice. This cleanse is not for anyone pregnant, breastfeeding or under 18. If you take medicines or have a health condition, ask your doctor first.',
  suitability: 'Is it right for me?',
  alreadyOver: {
    title: 'That cleanse would already be over',
    message: `Its ${CLEANSE_DAY_COUNT} days have passed, so it will be saved as completed. You can fill in the days from its summary.`,
    confirmLabel: 'Use this date',
  },
};

export const START_DATE_ERROR_MESSAGES: Record<StartDateError, string> = {
  tooFarAhead: `Choose a date no more than ${MAX_START_DAYS_AHEAD} days from today.`,
  overlapsCompleted: 'Those days overlap a cleanse you completed. Choose a date after it ended.',
};
