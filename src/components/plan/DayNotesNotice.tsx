import type { ReactElement } from 'react';

import { PLAN_STRINGS } from '@/constants/strings/plan';
import type { DayNotes } from '@/domain/plan/dayNotes';
import { useRegionFormat } from '@/hooks/useRegionFormat';

import { Notice } from '../common/Notice';

interface DayNotesNoticeProps {
  notes: DayNotes;
}

const STRINGS = PLAN_STRINGS.notes;

export function DayNotesNotice({ notes }: DayNotesNoticeProps): ReactElement | null {
  const { formatInteger } = useRegionFormat();
  const messages = [
    ...notes.exceededFoodIds.map(STRINGS.exceededFood),
    ...(notes.hasConsecutiveOxalateDrinks ? [STRINGS.consecutiveOxalateDrinks] : []),
    ...notes.missedLimitIds.map((limitId) => STRINGS.missedLimit(limitId, formatInteger)),
  ];
  if (messages.length === 0) return null;
  return <Notice title={STRINGS.title} message={messages.join('\n')} />;
}
