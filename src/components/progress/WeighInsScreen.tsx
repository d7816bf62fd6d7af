import { useState, type ReactElement } from 'react';

import { PROGRESS_STRINGS, WEIGHT_RANGE_LABELS } from '@/constants/strings/progress';
import { getCleanseWindow } from '@/domain/cleanse';
import { omitEmptyCleanses } from '@/domain/cleanseStatistics';
import type { WeightEntry } from '@/domain/weight/weight';
import { ALL_DATES, getListedDateRange } from '@/domain/weight/weightRange';
import { useCleanses } from '@/hooks/queries/useCleanses';
import { useRegionFormat } from '@/hooks/useRegionFormat';
import { useCurrentDate } from '@/store/calendarStore';

import { IconButton } from '../common/IconButton';
import { BackHeader } from '../layout/BackHeader';
import { Screen } from '../layout/Screen';
import { WeightSheet } from '../logging/WeightSheet';
import { NewWeightSheet } from './NewWeightSheet';
import { WeighInList } from './WeighInList';

interface WeighInsScreenProps {
  /** The cleanse whose days label the rows. Without one, every entry is listed. */
  cleanseId: string | undefined;
  isAllTime: boolean;
}

const STRINGS = PROGRESS_STRINGS.weighIns;

export function WeighInsScreen({ cleanseId, isAllTime }: WeighInsScreenProps): ReactElement {
  const allCleanses = useCleanses();
  const currentDate = useCurrentDate();
  const { formatDateRange } = useRegionFormat();
  const [isAdding, setIsAdding] = useState(false);
  const [editedEntry, setEditedEntry] = useState<WeightEntry | null>(null);
  if (!allCleanses) return <Screen />;

  const cleanses = omitEmptyCleanses(allCleanses);
  const cleanse = cleanses.find(({ id }) => id === cleanseId) ?? null;
  const isOneCleanse = cleanse !== null && !isAllTime;
  const subtitle = isOneCleanse
    ? formatDateRange(getCleanseWindow(cleanse), currentDate)
    : WEIGHT_RANGE_LABELS.allTime;

  return (
    <Screen
      header={
        <BackHeader title={STRINGS.title} subtitle={subtitle}>
          <IconButton icon="add" label={STRINGS.add} onPress={() => setIsAdding(true)} />
        </BackHeader>
      }
    >
      <WeighInList
        dateRange={isOneCleanse ? getListedDateRange(cleanse, cleanse === cleanses[0]) : ALL_DATES}
        cleanse={cleanse}
        onAdd={() => setIsAdding(true)}
        onEdit={setEditedEntry}
      />
      {isAdding && <NewWeightSheet onClose={() => setIsAdding(false)} />}
      {editedEntry && (
        <WeightSheet
          date={editedEntry.date}
          entry={editedEntry}
          onClose={() => setEditedEntry(null)}
        />
      )}
    </Screen>
  );
}
