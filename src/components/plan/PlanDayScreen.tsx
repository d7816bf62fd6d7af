import { useState, type ReactElement } from 'react';

import { ROUTES } from '@/constants/routes';
import { PLAN_STRINGS } from '@/constants/strings/plan';
import { getDayNotes } from '@/domain/plan/dayNotes';
import { getMealsOfDay, type PlanMeal } from '@/domain/plan/planMeal';
import { useGuidelineHeadings } from '@/hooks/queries/useGuidelines';
import { usePlanMeals, usePlannedDayMeals } from '@/hooks/queries/usePlan';
import { usePlanCalendar } from '@/hooks/queries/usePlanCalendar';
import { usePlanCatalog } from '@/hooks/queries/usePlanCatalog';
import { useResetPlanDay } from '@/hooks/queries/usePlanWrites';

import { Button } from '../common/Button';
import { LinkRow } from '../common/LinkRow';
import { Notice } from '../common/Notice';
import { RowGroup } from '../common/RowGroup';
import { Screen } from '../layout/Screen';
import { ScrollContent } from '../layout/ScrollContent';
import { DayNotesNotice } from './DayNotesNotice';
import { DayTotalsCard } from './DayTotalsCard';
import { PlanDayHeader } from './PlanDayHeader';
import { PlanMealRow } from './PlanMealRow';
import { SwapMealSheet } from './SwapMealSheet';

interface PlanDayScreenProps {
  dayNumber: number;
}

const STRINGS = PLAN_STRINGS.day;

export function PlanDayScreen({ dayNumber }: PlanDayScreenProps): ReactElement {
  const { cleanseId, firstUpcomingDayNumber } = usePlanCalendar();
  const plan = usePlanMeals(cleanseId);
  const plannedMeals = usePlannedDayMeals(cleanseId);
  const guideline = useGuidelineHeadings()?.[dayNumber - 1];
  const catalog = usePlanCatalog();
  const resetPlanDay = useResetPlanDay();
  const [swap, setSwap] = useState<{ meal: PlanMeal; plan: PlanMeal[] } | null>(null);

  const header = <PlanDayHeader dayNumber={dayNumber} />;
  if (!plan || !plannedMeals || !guideline) return <Screen header={header} />;

  const isEditable = dayNumber >= firstUpcomingDayNumber;
  const meals = getMealsOfDay(plan, dayNumber);
  const recipes = getMealsOfDay(plannedMeals, dayNumber).map(({ recipe }) => recipe);

  return (
    <Screen header={header}>
      <ScrollContent>
        <RowGroup>
          <LinkRow
            route={ROUTES.guideline(dayNumber, cleanseId)}
            icon="book"
            title={guideline.title}
            subtitle={guideline.summary}
          />
        </RowGroup>
        <DayTotalsCard recipes={recipes.filter((recipe) => recipe !== null)} />
        {!isEditable && <Notice icon="time" message={STRINGS.isPast} />}
        {isEditable && catalog && <DayNotesNotice notes={getDayNotes(plan, dayNumber, catalog)} />}
        <RowGroup>
          {meals.map((meal) => (
            <PlanMealRow
              key={meal.position}
              meal={meal}
              recipe={recipes[meal.position] ?? null}
              isEditable={isEditable}
              onSwap={() => setSwap({ meal, plan })}
            />
          ))}
        </RowGroup>
        {isEditable && meals.some(({ isUserChoice }) => isUserChoice) && (
          <Button
            label={STRINGS.reset}
            icon="refresh"
            variant="secondary"
            size="medium"
            onPress={() => resetPlanDay(dayNumber)}
          />
        )}
      </ScrollContent>
      {swap && isEditable && catalog && (
        <SwapMealSheet {...swap} catalog={catalog} onClose={() => setSwap(null)} />
      )}
    </Screen>
  );
}
