import { useState, type ReactElement } from 'react';

import { PROGRESS_STRINGS } from '@/constants/strings/progress';
import { TODAY_STRINGS } from '@/constants/strings/today';
import { isCleanseOpen } from '@/domain/cleanse';
import {
  findPreviousCleanse,
  sumDailyMeasure,
  omitEmptyCleanses,
} from '@/domain/cleanseStatistics';
import type { LocalDate } from '@/domain/localDate';
import { useCleanses, useOpenCleanse } from '@/hooks/queries/useCleanses';
import { useCleanseStatistics } from '@/hooks/queries/useProgress';
import { useOpenTab } from '@/hooks/useOpenTab';
import { useRegionFormat } from '@/hooks/useRegionFormat';

import { CheckInSheet } from '../checkIn/CheckInSheet';
import { Button } from '../common/Button';
import { RowGroup } from '../common/RowGroup';
import { StatTile } from '../common/StatTile';
import { NotFoundScreen } from '../layout/NotFoundScreen';
import { Screen } from '../layout/Screen';
import { ScrollContent } from '../layout/ScrollContent';
import { StartCleanseSheet } from '../onboarding/StartCleanseSheet';
import { DayGrid } from '../progress/DayGrid';
import { TotalTiles } from '../progress/TotalTiles';
import { ComingOffLinkRow } from '../today/ComingOffLinkRow';
import { CheckInsCard } from './CheckInsCard';
import { ComparisonCard } from './ComparisonCard';
import { SummaryHero } from './SummaryHero';

interface SummaryScreenProps {
  cleanseId: string;
}

export function SummaryScreen({ cleanseId }: SummaryScreenProps): ReactElement {
  const cleanses = useCleanses();
  const openTab = useOpenTab();
  const openCleanse = useOpenCleanse();
  const { formatInteger } = useRegionFormat();
  const [isStartSheetOpen, setIsStartSheetOpen] = useState(false);
  const [checkInDate, setCheckInDate] = useState<LocalDate | null>(null);
  const cleanse = omitEmptyCleanses(cleanses ?? []).find(({ id }) => id === cleanseId) ?? null;
  const previousCleanse = cleanses && cleanse && findPreviousCleanse(cleanses, cleanse);
  const statistics = useCleanseStatistics(cleanse);
  const previousStatistics = useCleanseStatistics(previousCleanse ?? null);

  if (cleanses && !cleanse) return <NotFoundScreen />;
  if (!statistics || (previousCleanse && !previousStatistics)) return <Screen />;

  return (
    <Screen>
      <ScrollContent>
        <SummaryHero statistics={statistics} />
        <TotalTiles days={statistics.days}>
          <StatTile
            icon="restaurant"
            color="success"
            value={formatInteger(sumDailyMeasure(statistics.days, 'eatenMealCount'))}
            label={PROGRESS_STRINGS.totals.eatenMealCount}
          />
        </TotalTiles>
        <DayGrid statistics={statistics} />
        {!openCleanse && (
          <Button
            label={TODAY_STRINGS.completion.startAgain}
            onPress={() => setIsStartSheetOpen(true)}
          />
        )}
        {!isCleanseOpen(statistics.cleanse) && (
          <RowGroup>
            <ComingOffLinkRow />
          </RowGroup>
        )}
        <ComparisonCard statistics={statistics} previousStatistics={previousStatistics} />
        <CheckInsCard statistics={statistics} onEdit={setCheckInDate} />
      </ScrollContent>
      {isStartSheetOpen && (
        <StartCleanseSheet
          onStarted={() => openTab('today')}
          onClose={() => setIsStartSheetOpen(false)}
        />
      )}
      {checkInDate && <CheckInSheet date={checkInDate} onClose={() => setCheckInDate(null)} />}
    </Screen>
  );
}
