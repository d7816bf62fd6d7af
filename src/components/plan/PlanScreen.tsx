import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ROUTES } from '@/constants/routes';
import { FOOD_PREFERENCES_STRINGS } from '@/constants/strings/foodPreferences';
import { PLAN_STRINGS } from '@/constants/strings/plan';
import { SPACING } from '@/constants/tokens';
import { getCleanseWeekNumber } from '@/domain/cleanse';
import { usePlanCalendar } from '@/hooks/queries/usePlanCalendar';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { BackHeader } from '../layout/BackHeader';
import { Screen } from '../layout/Screen';
import { PlanWeek } from './PlanWeek';
import { PreferencesSummary } from './PreferencesSummary';
import { WeekSelector } from './WeekSelector';

export function PlanScreen(): ReactElement {
  const isLargeText = useIsLargeText();
  const currentWeekNumber = getCleanseWeekNumber(usePlanCalendar().firstUpcomingDayNumber);
  const [weekNumber, setWeekNumber] = useState(currentWeekNumber);
  // A past week has nothing left to shop for.
  const shoppingWeekNumber = Math.max(weekNumber, currentWeekNumber);

  const header = (
    <View style={styles.header}>
      <BackHeader title={PLAN_STRINGS.title}>
        <IconButton
          icon="options-outline"
          label={FOOD_PREFERENCES_STRINGS.title}
          onPress={() => router.navigate(ROUTES.foodPreferences)}
        />
      </BackHeader>
      <WeekSelector isOnPage weekNumber={weekNumber} onChange={setWeekNumber} />
      {!isLargeText && <PreferencesSummary />}
    </View>
  );
  const footer = (
    <Button
      label={PLAN_STRINGS.shop}
      icon="basket"
      onPress={() => router.navigate(`${ROUTES.shopping}?week=${shoppingWeekNumber}`)}
    />
  );

  return (
    <Screen header={header} footer={footer}>
      <PlanWeek key={weekNumber} weekNumber={weekNumber}>
        {isLargeText && <PreferencesSummary />}
      </PlanWeek>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingBottom: SPACING.sm },
});
