import { useState, type ReactElement } from 'react';

import { ONBOARDING_STRINGS, START_DATE_ERROR_MESSAGES } from '@/constants/strings/onboarding';
import { SETTINGS_STRINGS } from '@/constants/strings/settings';
import {
  getLatestStartDate,
  validateStartDate,
  type Cleanse,
  type StartDateError,
} from '@/domain/cleanse';
import type { LocalDate } from '@/domain/localDate';
import { confirmStartDate } from '@/hooks/forms/confirmStartDate';
import { useCleanses } from '@/hooks/queries/useCleanses';
import { useUpdateStartDate } from '@/hooks/queries/useCleanseWrites';
import { useRegionFormat } from '@/hooks/useRegionFormat';
import { useCurrentDate } from '@/store/calendarStore';

import { AppText } from '../common/AppText';
import { ControlRow } from '../common/ControlRow';
import { DateButton } from '../common/DateButton';

interface StartDateRowProps {
  /** Planned or active. */
  cleanse: Cleanse;
}

export function StartDateRow({ cleanse }: StartDateRowProps): ReactElement {
  const cleanses = useCleanses();
  const currentDate = useCurrentDate();
  const updateStartDate = useUpdateStartDate();
  const { formatDate } = useRegionFormat();
  const [error, setError] = useState<StartDateError | null>(null);

  async function changeStartDate(startDate: LocalDate): Promise<void> {
    const newError = validateStartDate(startDate, currentDate, cleanses ?? []);
    setError(newError);
    if (newError) return;
    if (await confirmStartDate(startDate, currentDate)) await updateStartDate(startDate);
  }

  if (cleanse.status !== 'planned') {
    return (
      <ControlRow label={ONBOARDING_STRINGS.startDate} hint={SETTINGS_STRINGS.startDateFixed}>
        <AppText variant="label" color="textSecondary">
          {formatDate(cleanse.startDate, 'dayMonthYear')}
        </AppText>
      </ControlRow>
    );
  }

  return (
    <ControlRow
      label={ONBOARDING_STRINGS.startDate}
      hint={SETTINGS_STRINGS.startDateEditable}
      error={error ? START_DATE_ERROR_MESSAGES[error] : undefined}
    >
      <DateButton
        label={ONBOARDING_STRINGS.startDate}
        date={cleanse.startDate}
        maximumDate={getLatestStartDate(currentDate)}
        onChange={(startDate) => void changeStartDate(startDate)}
      />
    </ControlRow>
  );
}
