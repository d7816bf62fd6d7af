import type { ReactElement } from 'react';

import { parseLocalDate } from '@/domain/localDate';
import { combineDateAndTime, getLocalTime, type LocalTime } from '@/domain/localTime';
import { useRegionFormat } from '@/hooks/useRegionFormat';
import { requestDateTime } from '@/store/overlayStore';

import { Chip } from './Chip';

interface TimeButtonProps {
  label: string;
  time: LocalTime;
  onChange: (time: LocalTime) => void;
}

/** The picker needs a date. This one has no daylight-saving gap, so every time exists on it. */
const PICKER_DATE = parseLocalDate('2024-01-15');

export function TimeButton({ label, time, onChange }: TimeButtonProps): ReactElement {
  const text = useRegionFormat().formatTime(time);

  async function pickTime(): Promise<void> {
    const value = await requestDateTime({
      title: label,
      mode: 'time',
      value: combineDateAndTime(PICKER_DATE, time),
    });
    if (value) onChange(getLocalTime(value));
  }

  return (
    <Chip
      icon="time-outline"
      label={text}
      accessibilityLabel={`${text}, ${label}`}
      onPress={() => void pickTime()}
    />
  );
}
