import { useState, type ReactElement } from 'react';

import { useLatestWeight } from '@/hooks/queries/useWeights';
import { useCurrentDate } from '@/store/calendarStore';

import { WeightSheet } from '../logging/WeightSheet';

interface NewWeightSheetProps {
  onClose: () => void;
}

/** Opens on the current date and the last weight, once that is loaded. */
export function NewWeightSheet({ onClose }: NewWeightSheetProps): ReactElement | null {
  // Held in state: a new date at midnight would reload the query and unmount the open sheet.
  const [date] = useState(useCurrentDate());
  const latestEntry = useLatestWeight(date);
  if (latestEntry === undefined) return null;
  return <WeightSheet date={date} lastWeightKg={latestEntry?.weightKg} onClose={onClose} />;
}
