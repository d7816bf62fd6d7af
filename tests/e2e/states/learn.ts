import type { ScreenState } from '../support/screenState';

export const LEARN_STATES: ScreenState[] = [];
