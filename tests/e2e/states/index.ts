import type { ScreenState } from '../support/screenState';
import { GROCERY_STATES } from './grocery';
import { KITCHEN_STATES } from './kitchen';
import { LEARN_STATES } from './learn';
import { PLAN_STATES } from './plan';
import { PROGRESS_STATES } from './progress';
import { RECIPE_STATES } from './recipes';
import { REMINDER_STATES } from './reminders';
import { SETTINGS_STATES } from './settings';
import { TODAY_STATES } from './today';

export const SCREEN_STATES: ScreenState[] = [
  ...TODAY_STATES,
  ...RECIPE_STATES,
  ...PLAN_STATES,
  ...KITCHEN_STATES,
  ...GROCERY_STATES,
  ...PROGRESS_STATES,
  ...LEARN_STATES,
  ...SETTINGS_STATES,
  ...REMINDER_STATES,
];
