import type { ScreenState } from '../support/screenState';

export const PLAN_STATES: ScreenState[] = [];
