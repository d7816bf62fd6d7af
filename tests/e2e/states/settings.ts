import type { ScreenState } from '../support/screenState';

export const SETTINGS_STATES: ScreenState[] = [];
