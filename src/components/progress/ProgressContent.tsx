import { useState, type ReactElement } from 'react';

import { PROGRESS_STRINGS } from '@/constants/strings/progress';
import type { Cleanse } from '@/domain/cleanse';
import type { WeightEntry } from '@/domain/weight/weight';
import type { WeightRangeSelection } from '@/domain/weight/weightRange';
import { useCleanseStatistics, useWeightHistory } from '@/hooks/queries/useProgress';

import { ScrollContent } from '../layout/ScrollContent';
import { WeightSheet } from '../logging/WeightSheet';
import { CleansePickerSheet } from './CleansePickerSheet';
import { CleanseSection } from './CleanseSection';
import { NewWeightSheet } from './NewWeightSheet';
import { ProgressHeader } from './ProgressHeader';
import { PromptCard } from '../common/PromptCard';
import { WeighInSection } from './WeighInSection';
import { WeightGraphCard } from './WeightGraphCard';

interface ProgressContentProps {
  /** Newest first, each with at least one day. */
  cleanses: readonly Cleanse[];
  onStartCleanse: () => void;
}

export function ProgressContent({ cleanses, onStartCleanse }: ProgressContentProps): ReactElement {
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [selection, setSelection] = useState<WeightRangeSelection | null>(null);
  const [openSheet, setOpenSheet] = useState<'picker' | 'newWeight' | null>(null);
  const [editedEntry, setEditedEntry] = useState<WeightEntry | null>(null);
  const latestCleanse = cleanses[0] ?? null;
  const cleanse = cleanses.find(({ id }) => id === selectedId) ?? latestCleanse;
  const isLatestCleanse = cleanse === latestCleanse;
  const history = useWeightHistory({ cleanse, isLatestCleanse, selection });
  const statistics = useCleanseStatistics(cleanse);

  function selectCleanse(cleanseId: string): void {
    setSelectedId(cleanseId);
    setSelection(null);
  }

  return (
    <>
      <ScrollContent>
        <ProgressHeader cleanse={cleanse} onOpenPicker={() => setOpenSheet('picker')} />
        {history && (
          <>
            <WeightGraphCard history={history} onSelectRange={setSelection} />
            <WeighInSection
              history={history}
              onAdd={() => setOpenSheet('newWeight')}
              onEdit={setEditedEntry}
            />
            {statistics && <CleanseSection statistics={statistics} />}
            {!cleanse && (
              <PromptCard
                icon={{ name: 'calendar', color: 'accent' }}
                {...PROGRESS_STRINGS.noCleanse}
                onPress={onStartCleanse}
              />
            )}
          </>
        )}
      </ScrollContent>
      {openSheet === 'picker' && (
        <CleansePickerSheet
          cleanses={cleanses}
          selectedId={cleanse?.id}
          onSelect={selectCleanse}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'newWeight' && <NewWeightSheet onClose={() => setOpenSheet(null)} />}
      {editedEntry && (
        <WeightSheet
          date={editedEntry.date}
          entry={editedEntry}
          onClose={() => setEditedEntry(null)}
        />
      )}
    </>
  );
}
