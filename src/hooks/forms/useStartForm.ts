import { useForm, useFormState, useWatch, type Control } from 'react-hook-form';
import { z } from 'zod/v3';

import { START_DATE_ERROR_MESSAGES } from '@/constants/strings/onboarding';
import { WEIGHT_STRINGS } from '@/constants/strings/weight';
import { validateStartDate, type Cleanse } from '@/domain/cleanse';
import { getEarlierDate, isLocalDate, type LocalDate } from '@/domain/localDate';
import { UNIT_SYSTEMS, type UnitSystem } from '@/domain/settings';
import { parseWeightInput } from '@/domain/weight/weight';
import { useCurrentDate } from '@/store/calendarStore';

import { useCleanses } from '../queries/useCleanses';
import { useStartCleanse } from '../queries/useCleanseWrites';
import { useUnitSystem } from '../queries/useSettings';
import { confirmStartDate } from './confirmStartDate';
import { createSchemaResolver } from './createSchemaResolver';
import { useSubmitForm } from './useSubmitForm';
import { useWeightReplacementCheck } from './useWeightReplacementCheck';

export interface StartFormValues {
  unitSystem: UnitSystem;
  /** Null follows the current date, also when midnight passes while the form is open. */
  startDate: LocalDate | null;
  weightText: string;
}

interface StartForm {
  control: Control<StartFormValues>;
  unitSystem: UnitSystem;
  isDirty: boolean;
  submit: () => void;
}

function createStartSchema(
  currentDate: LocalDate,
  cleanses: readonly Cleanse[],
): z.ZodType<StartFormValues> {
  return z
    .object({
      unitSystem: z.enum(UNIT_SYSTEMS),
      startDate: z.custom<LocalDate>(isLocalDate).nullable(),
      weightText: z.string(),
    })
    .superRefine(({ unitSystem, startDate, weightText }, context) => {
      const dateError = validateStartDate(startDate ?? currentDate, currentDate, cleanses);
      if (dateError) {
        const message = START_DATE_ERROR_MESSAGES[dateError];
        context.addIssue({ code: 'custom', path: ['startDate'], message });
      }
      if (weightText.trim() !== '' && !parseWeightInput(weightText, unitSystem).isValid) {
        const message = WEIGHT_STRINGS.invalidWeight(unitSystem);
        context.addIssue({ code: 'custom', path: ['weightText'], message });
      }
    });
}

/** The one form behind Welcome, the start card and "Start again". */
export function useStartForm(onStarted?: () => Promise<void>): StartForm {
  const currentDate = useCurrentDate();
  const cleanses = useCleanses();
  const startCleanse = useStartCleanse();
  const checkWeightReplacement = useWeightReplacementCheck();
  const form = useForm<StartFormValues>({
    defaultValues: { unitSystem: useUnitSystem(), startDate: null, weightText: '' },
    resolver: createSchemaResolver(createStartSchema(currentDate, cleanses ?? [])),
  });

  const submit = useSubmitForm(form, async (values) => {
    const { unitSystem } = values;
    const startDate = values.startDate ?? currentDate;
    if (!(await confirmStartDate(startDate, currentDate))) return;

    const weight = parseWeightInput(values.weightText, unitSystem);
    const startingWeightKg = weight.isValid ? weight.weightKg : null;
    if (startingWeightKg !== null) {
      const date = getEarlierDate(startDate, currentDate);
      if (!(await checkWeightReplacement({ date, weightKg: startingWeightKg }, unitSystem))) return;
    }
    if (await startCleanse({ startDate, unitSystem, startingWeightKg })) await onStarted?.();
  });

  const { control } = form;
  const unitSystem = useWatch({ control, name: 'unitSystem' });
  return { control, unitSystem, isDirty: useFormState({ control }).isDirty, submit };
}
