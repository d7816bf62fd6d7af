import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { CleanseDayScreen } from '@/components/today/CleanseDayScreen';

export default function CleanseDayRoute(): ReactElement {
  const { cleanseId, dayNumber } = useLocalSearchParams<{ cleanseId: string; dayNumber: string }>();
  return <CleanseDayScreen cleanseId={cleanseId} dayNumber={Number(dayNumber)} />;
}
