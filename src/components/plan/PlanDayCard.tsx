import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { ROUTES } from '@/constants/routes';
import { COMMON_STRINGS, joinDetails } from '@/constants/strings/common';
import { PLAN_STRINGS } from '@/constants/strings/plan';
import { SPACING } from '@/constants/tokens';
import type { GuidelineHeading } from '@/domain/guideline';
import type { LocalDate } from '@/domain/localDate';
import { sumValues } from '@/domain/numbers';
import type { PlannedMeal } from '@/domain/plan/plannedMeal';
import { useRegionFormat } from '@/hooks/useRegionFormat';
import { createThemedStyles } from '@/hooks/useTheme';

import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Touchable } from '../common/Touchable';
import { DayMealTiles } from './DayMealTiles';

interface PlanDayCardProps extends Pick<ViewProps, 'onLayout'> {
  guideline: GuidelineHeading;
  date: LocalDate | null;
  isCurrentDay: boolean;
  meals: PlannedMeal[];
}

export function PlanDayCard({
  guideline: { dayNumber, title },
  date,
  isCurrentDay,
  meals,
  onLayout,
}: PlanDayCardProps): ReactElement {
  const styles = useStyles();
  const { formatDate, formatInteger } = useRegionFormat();
  const dayText = joinDetails(
    COMMON_STRINGS.day(dayNumber),
    isCurrentDay ? COMMON_STRINGS.today : date && formatDate(date, 'shortWeekdayDayMonth'),
  );
  const energyKcal = sumValues(meals.map(({ recipe }) => recipe?.nutrition.energyKcal ?? 0));
  const energyText = PLAN_STRINGS.energy(formatInteger(energyKcal));
  const mealTitles = meals.map(({ recipe }) => recipe?.title ?? PLAN_STRINGS.nothingFits);

  return (
    <Touchable
      aria-label={[dayText, energyText, title, ...mealTitles].join(', ')}
      onLayout={onLayout}
      onPress={() => router.navigate(ROUTES.planDay(dayNumber))}
    >
      <Card style={[styles.card, isCurrentDay && styles.currentCard]}>
        <View>
          <View style={styles.details}>
            <AppText variant="smallLabel" color={isCurrentDay ? 'accent' : 'textTertiary'}>
              {dayText}
            </AppText>
            <AppText variant="footnote" color="textTertiary">
              {energyText}
            </AppText>
          </View>
          <AppText variant="subheading">{title}</AppText>
        </View>
        <DayMealTiles meals={meals} />
      </Card>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: 10, padding: 14 },
  currentCard: { borderColor: colors.accent },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
}));
