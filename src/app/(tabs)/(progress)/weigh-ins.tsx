import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { WeighInsScreen } from '@/components/progress/WeighInsScreen';
import type { WeightRange } from '@/domain/weight/weightRange';

export default function WeighInsRoute(): ReactElement {
  const { cleanseId, range } = useLocalSearchParams<{ cleanseId?: string; range?: WeightRange }>();
  return <WeighInsScreen cleanseId={cleanseId} isAllTime={range === 'allTime'} />;
}
