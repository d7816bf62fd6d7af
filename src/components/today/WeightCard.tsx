import type { ReactElement } from 'react';

import { COMMON_STRINGS } from '@/constants/strings/common';
import { WEIGHT_STRINGS } from '@/constants/strings/weight';
import { formatWeightValue, WEIGHT_UNITS } from '@/domain/weight/weight';
import { useUnitSystem } from '@/hooks/queries/useSettings';
import { useLatestWeight } from '@/hooks/queries/useWeights';

import type { DaySectionProps } from './daySectionProps';
import { QuickLogCard } from './QuickLogCard';

export function WeightCard({ date, onOpenSheet }: Omit<DaySectionProps, 'cleanse'>): ReactElement {
  const unitSystem = useUnitSystem();
  const latestEntry = useLatestWeight(date);
  const isLogged = latestEntry?.date === date;
  const lastWeightKg = latestEntry?.weightKg;
  return (
    <QuickLogCard
      icon="scale"
      color="accent"
      label={WEIGHT_STRINGS.label}
      value={
        isLogged ? formatWeightValue(latestEntry.weightKg, unitSystem) : COMMON_STRINGS.noValue
      }
      unit={WEIGHT_UNITS[unitSystem]}
      actionIcon={isLogged ? 'pencil' : 'add'}
      actionLabel={WEIGHT_STRINGS.log}
      onAction={() => onOpenSheet({ kind: 'weight', options: { date, lastWeightKg } })}
    />
  );
}
