import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NotFoundScreen } from '@/components/layout/NotFoundScreen';
import { PlanDayScreen } from '@/components/plan/PlanDayScreen';
import { isCleanseDayNumber } from '@/domain/cleanse';

export default function PlanDayRoute(): ReactElement {
  const dayNumber = Number(useLocalSearchParams<{ dayNumber: string }>().dayNumber);
  if (!isCleanseDayNumber(dayNumber)) return <NotFoundScreen />;
  return <PlanDayScreen dayNumber={dayNumber} />;
}
