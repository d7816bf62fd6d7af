import { useForm, useFormState, type Control } from 'react-hook-form';
import { z } from 'zod/v3';

import { WORKOUT_STRINGS } from '@/constants/strings/workouts';
import type { Cleanse } from '@/domain/cleanse';
import type { LocalDate } from '@/domain/localDate';
import { trimToNull } from '@/domain/text';
import { parseWorkoutMinutes, WORKOUT_TYPES, type WorkoutEntry } from '@/domain/workout';

import { useSaveWorkout } from '../queries/useWorkouts';
import { useServices } from '../useServices';
import { createSchemaResolver } from './createSchemaResolver';
import { noteSchema } from './noteSchema';
import { useSubmitForm } from './useSubmitForm';

export interface WorkoutFormOptions {
  cleanse: Cleanse;
  date: LocalDate;
  /** The entry to edit; omit to add one. */
  entry?: WorkoutEntry;
  /** The workout whose type and minutes a new entry opens on. */
  lastWorkout?: WorkoutEntry | null;
}

const FIRST_WORKOUT = { type: 'walk', minutes: 30 } as const;

const workoutSchema = z.object({
  type: z.enum(WORKOUT_TYPES),
  minutesText: z
    .string()
    .refine((text) => parseWorkoutMinutes(text) !== null, WORKOUT_STRINGS.invalidMinutes),
  note: noteSchema,
});

type WorkoutFormValues = z.infer<typeof workoutSchema>;

interface WorkoutForm {
  control: Control<WorkoutFormValues>;
  isDirty: boolean;
  submit: () => void;
}

export function useWorkoutForm(
  { cleanse, date, entry, lastWorkout }: WorkoutFormOptions,
  onSaved: () => Promise<void>,
): WorkoutForm {
  const { createId, haptics } = useServices();
  const saveWorkout = useSaveWorkout();
  const initialWorkout = entry ?? lastWorkout ?? FIRST_WORKOUT;
  const form = useForm<WorkoutFormValues>({
    resolver: createSchemaResolver(workoutSchema),
    defaultValues: {
      type: initialWorkout.type,
      minutesText: String(initialWorkout.minutes),
      note: entry?.note ?? '',
    },
  });

  const submit = useSubmitForm(form, async ({ type, minutesText, note }) => {
    const minutes = parseWorkoutMinutes(minutesText);
    if (minutes === null) return;
    const identity = { id: entry?.id ?? createId(), cleanseId: cleanse.id, date };
    if (!(await saveWorkout({ ...identity, type, minutes, note: trimToNull(note) }))) return;
    haptics.playEffect('success');
    await onSaved();
  });

  const { control } = form;
  return { control, isDirty: useFormState({ control }).isDirty, submit };
}
