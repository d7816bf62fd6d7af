import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { COMMON_STRINGS } from '@/constants/strings/common';
import { PLAN_STRINGS } from '@/constants/strings/plan';
import { getCleanseWeekNumber, isCleanseDayNumber } from '@/domain/cleanse';
import { usePlanCalendar } from '@/hooks/queries/usePlanCalendar';
import { useRegionFormat } from '@/hooks/useRegionFormat';

import { IconButton } from '../common/IconButton';
import { BackHeader } from '../layout/BackHeader';

interface PlanDayHeaderProps {
  dayNumber: number;
}

export function PlanDayHeader({ dayNumber }: PlanDayHeaderProps): ReactElement {
  const { formatDate } = useRegionFormat();
  const { currentDayNumber, getDayDate } = usePlanCalendar();

  function getSubtitle(): string {
    if (dayNumber === currentDayNumber) return COMMON_STRINGS.today;
    const date = getDayDate(dayNumber);
    return date
      ? formatDate(date, 'shortWeekdayDayMonth')
      : COMMON_STRINGS.week(getCleanseWeekNumber(dayNumber));
  }

  return (
    <BackHeader title={COMMON_STRINGS.day(dayNumber)} subtitle={getSubtitle()}>
      <IconButton
        icon="arrow-back"
        label={PLAN_STRINGS.day.previous}
        isDisabled={!isCleanseDayNumber(dayNumber - 1)}
        onPress={() => router.setParams({ dayNumber: dayNumber - 1 })}
      />
      <IconButton
        icon="arrow-forward"
        label={PLAN_STRINGS.day.next}
        isDisabled={!isCleanseDayNumber(dayNumber + 1)}
        onPress={() => router.setParams({ dayNumber: dayNumber + 1 })}
      />
    </BackHeader>
  );
}
