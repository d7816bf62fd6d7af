import type { ReactElement } from 'react';

import { COMMON_STRINGS, joinDetails } from '@/constants/strings/common';
import { TODAY_STRINGS } from '@/constants/strings/today';
import { getCleanseDayDate, getCleanseWeekNumber } from '@/domain/cleanse';
import { useDayNavigation } from '@/hooks/useDayNavigation';
import { useRegionFormat } from '@/hooks/useRegionFormat';

import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { PageHeader } from '../layout/PageHeader';
import { PreferencesPromptCard } from '../preferences/PreferencesPromptCard';
import { PrepareTonightCard } from '../preparation/PrepareTonightCard';
import { DayLog } from './DayLog';
import type { DaySectionProps } from './daySectionProps';
import { DayTrack } from './DayTrack';
import { SettingsButton } from './SettingsButton';

type ActiveCleanseViewProps = Omit<DaySectionProps, 'date'>;

export function ActiveCleanseView({ cleanse, onOpenSheet }: ActiveCleanseViewProps): ReactElement {
  const { formatDate } = useRegionFormat();
  const { currentDayNumber, viewedDayNumber, viewDay } = useDayNavigation(cleanse);
  const date = getCleanseDayDate(cleanse.startDate, viewedDayNumber);
  const isCurrentDay = viewedDayNumber === currentDayNumber;

  return (
    <>
      <PageHeader
        overline={joinDetails(
          formatDate(date, 'shortWeekdayDayMonth'),
          COMMON_STRINGS.week(getCleanseWeekNumber(viewedDayNumber)),
        )}
        title={TODAY_STRINGS.dayTitle(viewedDayNumber)}
      >
        <IconButton
          icon="chevron-back"
          label={TODAY_STRINGS.previousDay}
          isDisabled={viewedDayNumber === 1}
          onPress={() => viewDay(viewedDayNumber - 1)}
        />
        <IconButton
          icon="chevron-forward"
          label={TODAY_STRINGS.nextDay}
          isDisabled={isCurrentDay}
          onPress={() => viewDay(viewedDayNumber + 1)}
        />
        <SettingsButton />
      </PageHeader>
      <DayTrack viewedDayNumber={viewedDayNumber} currentDayNumber={currentDayNumber} />
      {!isCurrentDay && (
        <Button
          label={TODAY_STRINGS.backToToday}
          icon="return-down-forward"
          variant="secondary"
          size="small"
          onPress={() => viewDay(currentDayNumber)}
        />
      )}
      <DayLog cleanse={cleanse} date={date} onOpenSheet={onOpenSheet}>
        {isCurrentDay && <PreferencesPromptCard />}
        {isCurrentDay && <PrepareTonightCard cleanse={cleanse} />}
      </DayLog>
    </>
  );
}
