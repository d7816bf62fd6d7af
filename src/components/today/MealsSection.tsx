import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { LayoutAnimationConfig } from 'react-native-reanimated';

import { ROUTES } from '@/constants/routes';
import { MEAL_STRINGS } from '@/constants/strings/meals';
import { TODAY_STRINGS } from '@/constants/strings/today';
import { getCleanseDayNumber, isCleanseOpen } from '@/domain/cleanse';
import { findFirstEmptySlot, getDayMealRows } from '@/domain/meal/dayMeals';
import type { LoggedMeal } from '@/domain/meal/meal';
import { useLoggedMeals } from '@/hooks/queries/useMeals';
import { usePlannedMeals } from '@/hooks/queries/usePlannedMeals';

import { AnimatedRow } from '../common/AnimatedRow';
import { Button } from '../common/Button';
import { RowGroup } from '../common/RowGroup';
import { SectionHeader } from '../common/SectionHeader';
import type { DaySectionProps } from './daySectionProps';
import { LoggedMealRow } from './LoggedMealRow';
import { SuggestedMealRow } from './SuggestedMealRow';

export function MealsSection(props: DaySectionProps): ReactElement | null {
  const { cleanse, date, onOpenSheet } = props;
  const loggedMeals = useLoggedMeals(cleanse.id, date);
  const plannedMeals = usePlannedMeals(cleanse.id, getCleanseDayNumber(cleanse.startDate, date));
  if (!loggedMeals || !plannedMeals) return null;

  const rows = getDayMealRows(loggedMeals, plannedMeals);
  const eatenCount = loggedMeals.filter(({ eaten }) => eaten).length;
  const editMeal = (entry: LoggedMeal): void =>
    onOpenSheet({ kind: 'meal', options: { cleanse, date: entry.date, entry } });
  const addMeal = (): void =>
    onOpenSheet({
      kind: 'meal',
      options: { cleanse, date, slot: findFirstEmptySlot(loggedMeals) },
    });

  return (
    <View>
      <SectionHeader
        title={MEAL_STRINGS.heading}
        detail={MEAL_STRINGS.eatenCount(eatenCount, rows.length)}
      >
        {isCleanseOpen(cleanse) && (
          <Button
            label={TODAY_STRINGS.yourPlan}
            variant="text"
            size="small"
            onPress={() => router.navigate(ROUTES.plan)}
          />
        )}
      </SectionHeader>
      <LayoutAnimationConfig key={date} skipEntering skipExiting>
        <RowGroup>
          {rows.map((row) => (
            <AnimatedRow key={row.key}>
              {row.kind === 'logged' ? (
                <LoggedMealRow meal={row.meal} onEdit={editMeal} />
              ) : (
                <SuggestedMealRow meal={row.meal} {...props} />
              )}
            </AnimatedRow>
          ))}
          <Button
            label={MEAL_STRINGS.logOther}
            icon="add"
            variant="text"
            size="medium"
            onPress={addMeal}
          />
        </RowGroup>
      </LayoutAnimationConfig>
    </View>
  );
}
