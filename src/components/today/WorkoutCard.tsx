import type { ReactElement } from 'react';

import { WORKOUT_STRINGS } from '@/constants/strings/workouts';
import { sumValues } from '@/domain/numbers';
import { useLastWorkout, useWorkouts } from '@/hooks/queries/useWorkouts';

import type { DaySectionProps } from './daySectionProps';
import { QuickLogCard } from './QuickLogCard';

export function WorkoutCard({ cleanse, date, onOpenSheet }: DaySectionProps): ReactElement {
  const workouts = useWorkouts(cleanse.id, date) ?? [];
  const lastWorkout = useLastWorkout();
  return (
    <QuickLogCard
      icon="walk"
      color="workout"
      label={WORKOUT_STRINGS.label}
      value={String(sumValues(workouts.map(({ minutes }) => minutes)))}
      unit={WORKOUT_STRINGS.minutesUnit}
      actionIcon="add"
      actionLabel={WORKOUT_STRINGS.add}
      onAction={() => onOpenSheet({ kind: 'workout', options: { cleanse, date, lastWorkout } })}
    />
  );
}
