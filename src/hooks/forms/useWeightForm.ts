import { useForm, useFormState, type Control } from 'react-hook-form';
import { z } from 'zod/v3';

import { WEIGHT_STRINGS } from '@/constants/strings/weight';
import type { LocalDate } from '@/domain/localDate';
import { trimToNull } from '@/domain/text';
import { formatWeightValue, parseWeightEdit, type WeightEntry } from '@/domain/weight/weight';
import { useCurrentDate } from '@/store/calendarStore';

import { useUnitSystem } from '../queries/useSettings';
import { useSaveWeight } from '../queries/useWeights';
import { useServices } from '../useServices';
import { createSchemaResolver } from './createSchemaResolver';
import { noteSchema } from './noteSchema';
import { useSubmitForm } from './useSubmitForm';
import { useWeightReplacementCheck } from './useWeightReplacementCheck';

export interface WeightFormOptions {
  date: LocalDate;
  /** The entry to edit; omit to add one. */
  entry?: WeightEntry;
  /** The value that a new entry opens on. */
  lastWeightKg?: number;
}

interface WeightFormValues {
  weightText: string;
  date: LocalDate;
  note: string;
}

interface WeightForm {
  control: Control<WeightFormValues>;
  isDirty: boolean;
  submit: () => void;
}

export function useWeightForm(
  { date: initialDate, entry, lastWeightKg }: WeightFormOptions,
  onSaved: () => Promise<void>,
): WeightForm {
  const unitSystem = useUnitSystem();
  const currentDate = useCurrentDate();
  const { createId, haptics } = useServices();
  const saveWeight = useSaveWeight();
  const checkReplacement = useWeightReplacementCheck();
  const initialWeightKg = entry?.weightKg ?? lastWeightKg;

  const schema = z.object({
    weightText: z
      .string()
      .refine(
        (text) => parseWeightEdit(text, unitSystem, initialWeightKg).isValid,
        WEIGHT_STRINGS.invalidWeight(unitSystem),
      ),
    date: z.custom<LocalDate>(
      (date) => date === entry?.date || String(date) <= currentDate,
      WEIGHT_STRINGS.futureDate,
    ),
    note: noteSchema,
  });
  const form = useForm<WeightFormValues>({
    resolver: createSchemaResolver(schema),
    defaultValues: {
      weightText: initialWeightKg ? formatWeightValue(initialWeightKg, unitSystem) : '',
      date: initialDate,
      note: entry?.note ?? '',
    },
  });

  const submit = useSubmitForm(form, async ({ weightText, date, note }) => {
    const weight = parseWeightEdit(weightText, unitSystem, initialWeightKg);
    if (!weight.isValid) return;
    const id = entry?.id ?? createId();
    const savedEntry = { id, date, weightKg: weight.weightKg, note: trimToNull(note) };
    if (!(await checkReplacement(savedEntry, unitSystem))) return;
    if (!(await saveWeight(savedEntry))) return;
    haptics.playEffect('success');
    await onSaved();
  });

  const { control } = form;
  return { control, isDirty: useFormState({ control }).isDirty, submit };
}
