import { useState } from 'react';
import { useForm, useFormState, type Control } from 'react-hook-form';
import { z } from 'zod/v3';

import { MEAL_STRINGS } from '@/constants/strings/meals';
import type { Cleanse } from '@/domain/cleanse';
import type { LocalDate } from '@/domain/localDate';
import { getLocalTime } from '@/domain/localTime';
import {
  getDefaultMealTime,
  getMealSlotAtTime,
  MAX_MEAL_TEXT_LENGTH,
  type LoggedMeal,
} from '@/domain/meal/meal';
import type { MealFood } from '@/domain/meal/mealOptions';
import { MEAL_SLOTS, type MealSlot } from '@/domain/meal/mealSlot';
import type { RecipeSummary } from '@/domain/recipe/recipeSummary';
import { isWithinLength } from '@/domain/text';

import { useSaveMeal } from '../queries/useMeals';
import { useServices } from '../useServices';
import { createSchemaResolver } from './createSchemaResolver';
import { useSubmitForm } from './useSubmitForm';

export interface MealFormOptions {
  cleanse: Cleanse;
  date: LocalDate;
  /** The entry to edit; omit to add one. */
  entry?: LoggedMeal;
  /** Defaults to the slot of the current time. */
  slot?: MealSlot;
  /** The recipe that a new entry opens on. */
  recipe?: RecipeSummary;
}

const mealSchema = z.object({
  slot: z.enum(MEAL_SLOTS),
  food: z
    .custom<MealFood>()
    .refine(
      ({ recipe, text }) => recipe !== null || text.trim() !== '',
      MEAL_STRINGS.sheet.missingFood,
    )
    .refine(
      ({ recipe, text }) => recipe !== null || isWithinLength(text, MAX_MEAL_TEXT_LENGTH),
      MEAL_STRINGS.sheet.textTooLong,
    ),
  /** Null follows the default for the slot and date. */
  time: z.string().nullable(),
  eaten: z.boolean(),
});

type MealFormValues = z.infer<typeof mealSchema>;

interface MealForm {
  control: Control<MealFormValues>;
  isDirty: boolean;
  getDefaultTime: (slot: MealSlot) => string;
  submit: () => void;
}

export function useMealForm(options: MealFormOptions, onSaved: () => Promise<void>): MealForm {
  const { cleanse, date, entry } = options;
  const { clock, createId, haptics } = useServices();
  const [openedAt] = useState(clock.getCurrentTime);
  const saveMeal = useSaveMeal();
  const form = useForm<MealFormValues>({
    resolver: createSchemaResolver(mealSchema),
    defaultValues: {
      slot: entry?.slot ?? options.slot ?? getMealSlotAtTime(getLocalTime(openedAt)),
      food: { recipe: entry?.recipe ?? options.recipe ?? null, text: entry?.freeText ?? '' },
      time: entry?.time ?? null,
      eaten: entry?.eaten ?? true,
    },
  });
  const getDefaultTime = (slot: MealSlot): string => getDefaultMealTime(slot, date, openedAt);

  const submit = useSubmitForm(form, async ({ slot, food, time, eaten }) => {
    const isSaved = await saveMeal({
      id: entry?.id ?? createId(),
      cleanseId: cleanse.id,
      date,
      slot,
      recipeId: food.recipe?.id ?? null,
      freeText: food.recipe ? null : food.text.trim(),
      time: time ?? getDefaultTime(slot),
      eaten,
    });
    if (!isSaved) return;
    haptics.playEffect('success');
    await onSaved();
  });

  const { control } = form;
  return { control, isDirty: useFormState({ control }).isDirty, getDefaultTime, submit };
}
