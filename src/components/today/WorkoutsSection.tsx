import type { ReactElement } from 'react';
import { View } from 'react-native';

import { COMMON_STRINGS } from '@/constants/strings/common';
import { WORKOUT_STRINGS, WORKOUT_TYPE_LABELS } from '@/constants/strings/workouts';
import { useDeleteWorkout, useWorkouts } from '@/hooks/queries/useWorkouts';

import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { SectionHeader } from '../common/SectionHeader';
import { SwipeToDelete } from '../common/SwipeToDelete';
import { WORKOUT_ICONS } from '../logging/workoutIcons';
import type { DaySectionProps } from './daySectionProps';

export function WorkoutsSection({
  cleanse,
  date,
  onOpenSheet,
}: DaySectionProps): ReactElement | null {
  const workouts = useWorkouts(cleanse.id, date);
  const deleteWorkout = useDeleteWorkout();
  if (!workouts?.length) return null;

  return (
    <View>
      <SectionHeader title={WORKOUT_STRINGS.heading} />
      <RowGroup>
        {workouts.map((entry) => (
          <SwipeToDelete key={entry.id} onDelete={() => deleteWorkout(entry)}>
            {(deleteActionProps) => (
              <ListRow
                {...deleteActionProps}
                title={WORKOUT_TYPE_LABELS[entry.type]}
                subtitle={entry.note ?? undefined}
                value={COMMON_STRINGS.minutes(entry.minutes)}
                leading={<IconTile icon={WORKOUT_ICONS[entry.type]} color="workout" />}
                onPress={() => onOpenSheet({ kind: 'workout', options: { cleanse, date, entry } })}
              />
            )}
          </SwipeToDelete>
        ))}
      </RowGroup>
    </View>
  );
}
