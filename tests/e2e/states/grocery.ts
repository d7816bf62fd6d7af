import type { ScreenState } from '../support/screenState';

export const GROCERY_STATES: ScreenState[] = [];
