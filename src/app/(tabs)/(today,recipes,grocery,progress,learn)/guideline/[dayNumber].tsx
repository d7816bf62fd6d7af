import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NotFoundScreen } from '@/components/layout/NotFoundScreen';
import { GuidelineScreen } from '@/components/today/GuidelineScreen';
import { isCleanseDayNumber } from '@/domain/cleanse';

export default function GuidelineRoute(): ReactElement {
  const parameters = useLocalSearchParams<{ dayNumber: string; cleanseId?: string }>();
  const dayNumber = Number(parameters.dayNumber);
  if (!isCleanseDayNumber(dayNumber)) return <NotFoundScreen />;
  return <GuidelineScreen dayNumber={dayNumber} cleanseId={parameters.cleanseId ?? null} />;
}
