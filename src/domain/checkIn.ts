import type { LocalDate } from './localDate';

export const ENERGY_LEVELS = [1, 2, 3, 4, 5] as const;
export type EnergyLevel = (typeof ENERGY_LEVELS)[number];

/** Like water and weight, a check-in belongs to a date and not to a cleanse. */
export interface CheckIn {
  date: LocalDate;
  energyLevel: EnergyLevel;
  note: string | null;
}

export function needsCareAdvice(energyLevel: EnergyLevel | null): boolean {
  return energyLevel === ENERGY_LEVELS[0];
}
