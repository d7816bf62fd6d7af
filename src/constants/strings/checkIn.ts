import type { EnergyLevel } from '@/domain/checkIn';

export const ENERGY_LEVEL_LABELS: Record<EnergyLevel, string> = {
  1: 'Very low',
  2: 'Low',
  3: 'Okay',
  4: 'Good',
  5: 'Great',
};

export const CHECK_IN_STRINGS = {
  title: 'Daily check-in',
  question: 'How is your energy?',
  optional: 'Optional',
  energy: 'Energy',
  energyRequired: 'Choose an energy level.',
  addNote: 'Add a note',
  editNote: 'Edit note',
  notePlaceholder: 'Sleep, hunger, mood, anything you noticed',
  save: 'Save check-in',
  remove: 'Remove',
  removeLabel: 'Remove check-in',
  removed: 'Check-in removed',
  careAdvice: 'Feeling this low is not something to push through. It is always fine to stop.',
  careLink: 'When to stop and seek care',
};
