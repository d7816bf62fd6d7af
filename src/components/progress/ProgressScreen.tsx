import { useState, type ReactElement } from 'react';

import { omitEmptyCleanses } from '@/domain/cleanseStatistics';
import { useCleanses } from '@/hooks/queries/useCleanses';

import { Screen } from '../layout/Screen';
import { StartCleanseSheet } from '../onboarding/StartCleanseSheet';
import { ProgressContent } from './ProgressContent';

export function ProgressScreen(): ReactElement {
  const cleanses = useCleanses();
  const [isStartSheetOpen, setIsStartSheetOpen] = useState(false);
  return (
    <Screen>
      {cleanses && (
        // The key resets the chosen cleanse and range when a new cleanse starts.
        <ProgressContent
          key={cleanses[0]?.id}
          cleanses={omitEmptyCleanses(cleanses)}
          onStartCleanse={() => setIsStartSheetOpen(true)}
        />
      )}
      {isStartSheetOpen && <StartCleanseSheet onClose={() => setIsStartSheetOpen(false)} />}
    </Screen>
  );
}
