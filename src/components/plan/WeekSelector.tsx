import type { ReactElement } from 'react';

import { COMMON_STRINGS } from '@/constants/strings/common';
import { PLAN_STRINGS } from '@/constants/strings/plan';
import { CLEANSE_WEEK_COUNT } from '@/domain/cleanse';
import { createIntegerSequence } from '@/domain/numbers';

import { SegmentedControl } from '../common/SegmentedControl';

interface WeekSelectorProps {
  weekNumber: number;
  firstWeekNumber?: number;
  isOnPage?: boolean;
  onChange: (weekNumber: number) => void;
}

export function WeekSelector({
  weekNumber,
  firstWeekNumber = 1,
  ...controlProps
}: WeekSelectorProps): ReactElement {
  return (
    <SegmentedControl
      label={PLAN_STRINGS.weekSelector}
      values={createIntegerSequence(firstWeekNumber, CLEANSE_WEEK_COUNT)}
      selectedValue={weekNumber}
      getLabel={COMMON_STRINGS.week}
      {...controlProps}
    />
  );
}
