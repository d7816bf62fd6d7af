import type { WorkoutType } from '@/domain/workout';

import type { IconName } from '../common/Icon';

export const WORKOUT_ICONS: Record<WorkoutType, IconName> = {
  walk: 'walk',
  run: 'footsteps',
  yoga: 'body',
  strength: 'barbell',
  cycling: 'bicycle',
  other: 'fitness',
};
