import type { UnitSystem } from '@/domain/settings';
import { WEIGHT_INPUT_RANGES, WEIGHT_UNITS } from '@/domain/weight/weight';

export const WEIGHT_STRINGS = {
  label: 'Weight',
  units: 'Units',
  log: 'Log weight',
  addTitle: 'Log your weight',
  editTitle: 'Edit weight',
  date: 'Date',
  decrease: 'Decrease weight',
  increase: 'Increase weight',
  notePlaceholder: 'Anything worth remembering?',
  save: 'Save weight',
  delete: 'Delete weight',
  deleted: 'Weight deleted',
  futureDate: 'Choose today or an earlier date.',
  invalidWeight: (unitSystem: UnitSystem) => {
    const { min, max } = WEIGHT_INPUT_RANGES[unitSystem];
    return `Enter a weight between ${min} and ${max} ${WEIGHT_UNITS[unitSystem]}.`;
  },
  replace: (date: string, storedWeight: string, newWeight: string) => ({
    title: 'Replace this weight?',
    message: `You already logged ${storedWeight} for ${date}. It will become ${newWeight}.`,
    confirmLabel: 'Replace',
  }),
};
