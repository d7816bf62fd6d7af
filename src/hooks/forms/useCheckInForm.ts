import { useForm, useFormState, type Control } from 'react-hook-form';
import { z } from 'zod/v3';

import { CHECK_IN_STRINGS } from '@/constants/strings/checkIn';
import type { CheckIn, EnergyLevel } from '@/domain/checkIn';
import type { LocalDate } from '@/domain/localDate';
import { trimToNull } from '@/domain/text';

import { useSaveCheckIn } from '../queries/useCheckIns';
import { useServices } from '../useServices';
import { createSchemaResolver } from './createSchemaResolver';
import { noteSchema } from './noteSchema';
import { useSubmitForm } from './useSubmitForm';

interface CheckInFormValues {
  energyLevel: EnergyLevel | null;
  note: string;
}

interface CheckInForm {
  control: Control<CheckInFormValues>;
  isDirty: boolean;
  submit: () => void;
}

const checkInSchema = z.object({
  energyLevel: z.custom<EnergyLevel | null>(
    (energyLevel) => energyLevel !== null,
    CHECK_IN_STRINGS.energyRequired,
  ),
  note: noteSchema,
});

export function useCheckInForm(
  date: LocalDate,
  checkIn: CheckIn | null,
  onSaved: () => Promise<void>,
): CheckInForm {
  const { haptics } = useServices();
  const saveCheckIn = useSaveCheckIn();
  const form = useForm<CheckInFormValues>({
    resolver: createSchemaResolver(checkInSchema),
    defaultValues: { energyLevel: checkIn?.energyLevel ?? null, note: checkIn?.note ?? '' },
  });

  const submit = useSubmitForm(form, async ({ energyLevel, note }) => {
    if (energyLevel === null) return;
    if (!(await saveCheckIn({ date, energyLevel, note: trimToNull(note) }))) return;
    haptics.playEffect('success');
    await onSaved();
  });

  const { control } = form;
  return { control, isDirty: useFormState({ control }).isDirty, submit };
}
