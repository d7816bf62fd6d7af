import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CLEANSE_STATUS_LABELS, PROGRESS_STRINGS } from '@/constants/strings/progress';
import { getCleanseWindow, type Cleanse } from '@/domain/cleanse';
import { useRegionFormat } from '@/hooks/useRegionFormat';
import { useSheet } from '@/hooks/useSheet';
import { useCurrentDate } from '@/store/calendarStore';

import { OptionRow } from '../common/OptionRow';
import { Sheet } from '../overlays/Sheet';

interface CleansePickerSheetProps {
  cleanses: readonly Cleanse[];
  selectedId: string | undefined;
  onSelect: (cleanseId: string) => void;
  onClose: () => void;
}

export function CleansePickerSheet({
  cleanses,
  selectedId,
  onSelect,
  onClose,
}: CleansePickerSheetProps): ReactElement {
  const sheet = useSheet(onClose);
  const currentDate = useCurrentDate();
  const { formatDateRange } = useRegionFormat();

  function selectCleanse(cleanseId: string): void {
    onSelect(cleanseId);
    void sheet.close();
  }

  return (
    <Sheet controller={sheet} title={PROGRESS_STRINGS.picker.title}>
      <View role="radiogroup" aria-label={PROGRESS_STRINGS.picker.title}>
        {cleanses.map((cleanse) => (
          <OptionRow
            key={cleanse.id}
            role="radio"
            title={formatDateRange(getCleanseWindow(cleanse), currentDate)}
            subtitle={CLEANSE_STATUS_LABELS[cleanse.status]}
            isSelected={cleanse.id === selectedId}
            isInset={false}
            onPress={() => selectCleanse(cleanse.id)}
          />
        ))}
      </View>
    </Sheet>
  );
}
