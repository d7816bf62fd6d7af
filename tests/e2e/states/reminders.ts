import type { ScreenState } from '../support/screenState';

export const REMINDER_STATES: ScreenState[] = [];
