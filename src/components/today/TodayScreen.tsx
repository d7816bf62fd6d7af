import { useState, type ReactElement } from 'react';

import { TAB_TITLES } from '@/constants/strings/common';
import { useNewestCleanse } from '@/hooks/queries/useCleanses';
import { useRegionFormat } from '@/hooks/useRegionFormat';
import { useCurrentDate } from '@/store/calendarStore';

import { PageHeader } from '../layout/PageHeader';
import { Screen } from '../layout/Screen';
import { ScrollContent } from '../layout/ScrollContent';
import { LogSheet, type LogSheetRequest } from '../logging/LogSheet';
import { StartCleanseSheet } from '../onboarding/StartCleanseSheet';
import { ActiveCleanseView } from './ActiveCleanseView';
import { CompletedView } from './CompletedView';
import { CountdownView } from './CountdownView';
import { NotStartedView } from './NotStartedView';
import { SettingsButton } from './SettingsButton';

export function TodayScreen(): ReactElement {
  const cleanse = useNewestCleanse();
  const currentDate = useCurrentDate();
  const { formatDate } = useRegionFormat();
  // The sheets live here, above the views, so that one stays open when the status changes.
  const [logSheet, setLogSheet] = useState<LogSheetRequest | null>(null);
  const [isStartSheetOpen, setIsStartSheetOpen] = useState(false);
  const openStartSheet = (): void => setIsStartSheetOpen(true);

  return (
    <Screen>
      <ScrollContent>
        {cleanse?.status === 'active' ? (
          <ActiveCleanseView cleanse={cleanse} onOpenSheet={setLogSheet} />
        ) : (
          <PageHeader
            overline={formatDate(currentDate, 'weekdayDayMonth')}
            title={TAB_TITLES.today}
          >
            <SettingsButton />
          </PageHeader>
        )}
        {cleanse?.status === 'planned' && <CountdownView cleanse={cleanse} />}
        {cleanse?.status === 'completed' && (
          <CompletedView cleanseId={cleanse.id} onStart={openStartSheet} />
        )}
        {(cleanse === null || cleanse.status === 'abandoned') && (
          <NotStartedView isAfterAbandon={cleanse !== null} onStart={openStartSheet} />
        )}
      </ScrollContent>
      {logSheet && <LogSheet request={logSheet} onClose={() => setLogSheet(null)} />}
      {isStartSheetOpen && <StartCleanseSheet onClose={() => setIsStartSheetOpen(false)} />}
    </Screen>
  );
}
