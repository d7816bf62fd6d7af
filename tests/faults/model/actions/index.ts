import type { ActionTable } from '../step';
import { CLEANSE_ACTIONS } from './cleanseActions';
import { CLEANSE_LOG_ACTIONS } from './cleanseLogActions';
import { DAILY_LOG_ACTIONS } from './dailyLogActions';
import { GROCERY_ACTIONS } from './groceryActions';
import { KITCHEN_ACTIONS } from './kitchenActions';
import { PLAN_ACTIONS } from './planActions';
import { SETTINGS_ACTIONS } from './settingsActions';
import { WEIGHT_ACTIONS } from './weightActions';

export const USER_ACTIONS: ActionTable = {
  ...CLEANSE_ACTIONS,
  ...CLEANSE_LOG_ACTIONS,
  ...DAILY_LOG_ACTIONS,
  ...GROCERY_ACTIONS,
  ...KITCHEN_ACTIONS,
  ...PLAN_ACTIONS,
  ...SETTINGS_ACTIONS,
  ...WEIGHT_ACTIONS,
};
