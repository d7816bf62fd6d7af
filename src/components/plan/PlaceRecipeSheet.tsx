import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { COMMON_STRINGS, joinDetails, MEAL_SLOT_LABELS } from '@/constants/strings/common';
import { PLAN_STRINGS } from '@/constants/strings/plan';
import { CLEANSE_DAY_COUNT } from '@/domain/cleanse';
import { getDayNotes } from '@/domain/plan/dayNotes';
import { findMealRecipe, type PlanCatalog } from '@/domain/plan/planCatalog';
import { applyMealChoice, getMealsOfDay, type PlanMeal } from '@/domain/plan/planMeal';
import type { StoredRecipe } from '@/domain/recipe/recipeSummary';
import { usePlanCalendar } from '@/hooks/queries/usePlanCalendar';
import { useChoosePlanMeal } from '@/hooks/queries/usePlanWrites';
import { useRegionFormat } from '@/hooks/useRegionFormat';
import { useSheet } from '@/hooks/useSheet';

import { Button } from '../common/Button';
import { GroupLabel } from '../common/GroupLabel';
import { OptionRow } from '../common/OptionRow';
import { RecipeThumbnail } from '../common/RecipeThumbnail';
import { Sheet } from '../overlays/Sheet';
import { DayNotesNotice } from './DayNotesNotice';
import { PlanDayPicker } from './PlanDayPicker';

interface PlaceRecipeSheetProps {
  recipe: StoredRecipe;
  plan: PlanMeal[];
  catalog: PlanCatalog;
  onClose: () => void;
}

const STRINGS = PLAN_STRINGS.add;

/** In a shorter window, a notice in the footer would cover the options. */
const MIN_FOOTER_NOTICE_HEIGHT = 720;

/** Chooses the day and the meal that `recipe` replaces. */
export function PlaceRecipeSheet({
  recipe,
  plan,
  catalog,
  onClose,
}: PlaceRecipeSheetProps): ReactElement {
  const sheet = useSheet(onClose);
  const { height, fontScale } = useWindowDimensions();
  const isNoticeInFooter = height / fontScale >= MIN_FOOTER_NOTICE_HEIGHT;
  const { formatDate } = useRegionFormat();
  const { firstUpcomingDayNumber, currentDayNumber, getDayDate } = usePlanCalendar();
  const choosePlanMeal = useChoosePlanMeal();
  // Opens on tomorrow during a cleanse, which leaves time to shop and to soak.
  const [chosenDayNumber, setChosenDayNumber] = useState(
    Math.min((currentDayNumber ?? 0) + 1, CLEANSE_DAY_COUNT),
  );
  const [chosenPosition, setChosenPosition] = useState<number | null>(null);

  const dayNumber = Math.max(chosenDayNumber, firstUpcomingDayNumber);
  const date = getDayDate(dayNumber);
  const meals = getMealsOfDay(plan, dayNumber);
  const replacedMeal =
    meals.find(({ position }) => position === chosenPosition) ??
    meals.find(({ slot }) => recipe.slots.includes(slot));
  const choice = { dayNumber, position: replacedMeal?.position ?? 0, recipeId: recipe.id };
  // Below the options, so that they do not move when a choice adds or removes it.
  const notice = (
    <DayNotesNotice notes={getDayNotes(applyMealChoice(plan, choice), dayNumber, catalog)} />
  );

  async function saveChoice(): Promise<void> {
    if (await choosePlanMeal({ ...choice, recipeTitle: recipe.title })) await sheet.close();
  }

  return (
    <Sheet
      controller={sheet}
      title={STRINGS.title}
      subtitle={recipe.title}
      isFullHeight
      footer={
        <>
          {isNoticeInFooter && notice}
          <Button label={STRINGS.save(dayNumber)} onPress={saveChoice} />
        </>
      }
    >
      <PlanDayPicker
        dayNumber={dayNumber}
        firstUpcomingDayNumber={firstUpcomingDayNumber}
        onChange={setChosenDayNumber}
      />
      <View>
        <GroupLabel>
          {joinDetails(
            dayNumber === currentDayNumber
              ? COMMON_STRINGS.today
              : date && formatDate(date, 'shortWeekdayDayMonth'),
            STRINGS.replace,
          )}
        </GroupLabel>
        <View role="radiogroup" aria-label={STRINGS.replace}>
          {meals.map((meal) => (
            <OptionRow
              key={meal.position}
              role="radio"
              isInset={false}
              overline={MEAL_SLOT_LABELS[meal.slot]}
              title={findMealRecipe(meal, catalog)?.title ?? PLAN_STRINGS.nothingFits}
              leading={<RecipeThumbnail recipeId={meal.recipeId} />}
              isSelected={meal.position === choice.position}
              onPress={() => setChosenPosition(meal.position)}
            />
          ))}
        </View>
      </View>
      {!isNoticeInFooter && notice}
    </Sheet>
  );
}
