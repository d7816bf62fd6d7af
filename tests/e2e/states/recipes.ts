import type { ScreenState } from '../support/screenState';

export const RECIPE_STATES: ScreenState[] = [];
