import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SummaryScreen } from '@/components/summary/SummaryScreen';

export default function SummaryRoute(): ReactElement {
  const { cleanseId } = useLocalSearchParams<{ cleanseId: string }>();
  return <SummaryScreen cleanseId={cleanseId} />;
}
