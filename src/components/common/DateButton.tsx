import type { ReactElement } from 'react';

import { COMMON_STRINGS } from '@/constants/strings/common';
import { getLocalDate, getStartOfDate, type LocalDate } from '@/domain/localDate';
import { combineDateAndTime } from '@/domain/localTime';
import { resolveDateStyle } from '@/domain/regionFormat';
import { useRegionFormat } from '@/hooks/useRegionFormat';
import { useCurrentDate } from '@/store/calendarStore';
import { requestDateTime } from '@/store/overlayStore';

import { Chip } from './Chip';

interface DateButtonProps {
  label: string;
  date: LocalDate;
  maximumDate: LocalDate;
  onChange: (date: LocalDate) => void;
}

export function DateButton({ label, date, maximumDate, onChange }: DateButtonProps): ReactElement {
  const { formatDate } = useRegionFormat();
  const currentDate = useCurrentDate();
  const text =
    date === currentDate
      ? `${COMMON_STRINGS.today}, ${formatDate(date, 'shortDayMonth')}`
      : formatDate(date, resolveDateStyle(date, currentDate, 'shortWeekdayDayMonth'));

  async function pickDate(): Promise<void> {
    const value = await requestDateTime({
      title: label,
      mode: 'date',
      value: getStartOfDate(date),
      maximumDate: combineDateAndTime(maximumDate, '23:59'),
    });
    if (value) onChange(getLocalDate(value));
  }

  return (
    <Chip
      icon="calendar-outline"
      label={text}
      accessibilityLabel={`${text}, ${label}`}
      onPress={() => void pickDate()}
    />
  );
}
