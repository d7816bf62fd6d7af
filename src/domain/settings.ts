import { DEFAULT_WATER_GOAL_GLASSES } from './water';

export const UNIT_SYSTEMS = ['standard', 'metric'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

export interface Settings {
  unitSystem: UnitSystem;
  waterGoalGlasses: number;
  onboarded: boolean;
  theme: ThemePreference;
  /** ISO 8601 timestamp of the most recent backup export. */
  lastBackupAt: string | null;
}

export function createDefaultSettings(unitSystem: UnitSystem): Settings {
  return {
    unitSystem,
    waterGoalGlasses: DEFAULT_WATER_GOAL_GLASSES,
    onboarded: false,
    theme: 'system',
    lastBackupAt: null,
  };
}
