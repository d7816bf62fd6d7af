import { useState, type ReactElement } from 'react';

import { TODAY_STRINGS } from '@/constants/strings/today';
import { getCleanseDayDate, getLastLoggableDayNumber, isCleanseDayNumber } from '@/domain/cleanse';
import { resolveDateStyle } from '@/domain/regionFormat';
import { useCleanses } from '@/hooks/queries/useCleanses';
import { useRegionFormat } from '@/hooks/useRegionFormat';
import { useCurrentDate } from '@/store/calendarStore';

import { BackHeader } from '../layout/BackHeader';
import { NotFoundScreen } from '../layout/NotFoundScreen';
import { Screen } from '../layout/Screen';
import { ScrollContent } from '../layout/ScrollContent';
import { LogSheet, type LogSheetRequest } from '../logging/LogSheet';
import { DayLog } from './DayLog';

interface CleanseDayScreenProps {
  cleanseId: string;
  dayNumber: number;
}

/** One editable day of any cleanse, opened from its 28-day grid. */
export function CleanseDayScreen({ cleanseId, dayNumber }: CleanseDayScreenProps): ReactElement {
  const cleanses = useCleanses();
  const currentDate = useCurrentDate();
  const { formatDate } = useRegionFormat();
  const [logSheet, setLogSheet] = useState<LogSheetRequest | null>(null);
  if (!cleanses) return <Screen />;

  const cleanse = cleanses.find(({ id }) => id === cleanseId);
  if (!cleanse || !isCleanseDayNumber(dayNumber)) return <NotFoundScreen />;
  if (dayNumber > getLastLoggableDayNumber(cleanse, currentDate)) return <NotFoundScreen />;

  const date = getCleanseDayDate(cleanse.startDate, dayNumber);
  const dateText = formatDate(date, resolveDateStyle(date, currentDate, 'weekdayDayMonth'));
  return (
    <Screen header={<BackHeader title={TODAY_STRINGS.dayTitle(dayNumber)} subtitle={dateText} />}>
      <ScrollContent>
        <DayLog cleanse={cleanse} date={date} onOpenSheet={setLogSheet} />
      </ScrollContent>
      {logSheet && <LogSheet request={logSheet} onClose={() => setLogSheet(null)} />}
    </Screen>
  );
}
