import type { ScreenState } from '../support/screenState';

export const PROGRESS_STATES: ScreenState[] = [];
