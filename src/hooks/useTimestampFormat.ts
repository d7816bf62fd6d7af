import { BACKUP_STRINGS } from '@/constants/strings/backup';
import { getLocalDate } from '@/domain/localDate';
import { getLocalTime } from '@/domain/localTime';

import { useRegionFormat } from './useRegionFormat';

/** Returns a function that formats an ISO 8601 timestamp, such as "9 Mar 2027 at 13:00". */
export function useTimestampFormat(): (timestamp: string) => string {
  const { formatDate, formatTime } = useRegionFormat();
  return (timestamp) => {
    const instant = new Date(timestamp);
    const date = formatDate(getLocalDate(instant), 'dayMonthYear');
    return BACKUP_STRINGS.dateTime(date, formatTime(getLocalTime(instant)));
  };
}
