import type { Cleanse } from '@/domain/cleanse';
import type { LocalDate } from '@/domain/localDate';

import type { LogSheetRequest } from '../logging/LogSheet';

export interface DaySectionProps {
  cleanse: Cleanse;
  date: LocalDate;
  onOpenSheet: (request: LogSheetRequest) => void;
}
