import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { View } from 'react-native';

import { WORKOUT_STRINGS, WORKOUT_TYPE_LABELS } from '@/constants/strings/workouts';
import { stepWorkoutMinutes, WORKOUT_TYPES } from '@/domain/workout';
import { useWorkoutForm, type WorkoutFormOptions } from '@/hooks/forms/useWorkoutForm';
import { useDeleteWorkout } from '@/hooks/queries/useWorkouts';
import { useCleanseDayLabel } from '@/hooks/useCleanseDayLabel';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { useSheet } from '@/hooks/useSheet';

import { Button } from '../common/Button';
import { Chip } from '../common/Chip';
import { pageStyles } from '../layout/pageStyles';
import { DeleteEntryButton } from '../overlays/DeleteEntryButton';
import { Sheet } from '../overlays/Sheet';
import { NoteField } from './NoteField';
import { NumberEntry } from './NumberEntry';
import { WORKOUT_ICONS } from './workoutIcons';

interface WorkoutSheetProps extends WorkoutFormOptions {
  onClose: () => void;
}

export function WorkoutSheet({ onClose, ...options }: WorkoutSheetProps): ReactElement {
  const { cleanse, date, entry } = options;
  const sheet = useSheet(onClose);
  // Without their icons, three chips still fit a row.
  const isNarrow = useIsNarrowWindow();
  const deleteWorkout = useDeleteWorkout();
  const { control, isDirty, submit } = useWorkoutForm(options, sheet.close);

  return (
    <Sheet
      controller={sheet}
      title={entry ? WORKOUT_STRINGS.editTitle : WORKOUT_STRINGS.addTitle}
      subtitle={useCleanseDayLabel(cleanse, date)}
      hasUnsavedChanges={isDirty}
      headerActions={
        entry && (
          <DeleteEntryButton
            label={WORKOUT_STRINGS.delete}
            sheet={sheet}
            onDelete={() => deleteWorkout(entry)}
          />
        )
      }
      footer={<Button label={WORKOUT_STRINGS.save} onPress={submit} />}
    >
      <Controller
        control={control}
        name="type"
        render={({ field }) => (
          <View role="radiogroup" aria-label={WORKOUT_STRINGS.type} style={pageStyles.wrappingRow}>
            {WORKOUT_TYPES.map((type) => (
              <Chip
                key={type}
                role="radio"
                icon={isNarrow ? undefined : WORKOUT_ICONS[type]}
                label={WORKOUT_TYPE_LABELS[type]}
                isSelected={type === field.value}
                isStretched
                onPress={() => field.onChange(type)}
              />
            ))}
          </View>
        )}
      />
      <Controller
        control={control}
        name="minutesText"
        render={({ field, fieldState }) => (
          <NumberEntry
            label={WORKOUT_STRINGS.minutes}
            unit={WORKOUT_STRINGS.minutesUnit}
            inputMode="numeric"
            text={field.value}
            error={fieldState.error?.message}
            decreaseLabel={WORKOUT_STRINGS.fewerMinutes}
            increaseLabel={WORKOUT_STRINGS.moreMinutes}
            onChangeText={field.onChange}
            onStep={(direction) => field.onChange(stepWorkoutMinutes(field.value, direction))}
            onSubmit={submit}
          />
        )}
      />
      <NoteField control={control} name="note" placeholder={WORKOUT_STRINGS.notePlaceholder} />
    </Sheet>
  );
}
