import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';

import { CHECK_IN_STRINGS } from '@/constants/strings/checkIn';
import type { CheckIn } from '@/domain/checkIn';
import type { LocalDate } from '@/domain/localDate';
import { useCheckInForm } from '@/hooks/forms/useCheckInForm';
import { useDeleteCheckIn } from '@/hooks/queries/useCheckIns';
import { useRegionFormat } from '@/hooks/useRegionFormat';
import { useSheet } from '@/hooks/useSheet';

import { Button } from '../common/Button';
import { FieldError } from '../common/FieldError';
import { NoteField } from '../logging/NoteField';
import { DeleteEntryButton } from '../overlays/DeleteEntryButton';
import { Sheet } from '../overlays/Sheet';
import { EnergyPicker } from './EnergyPicker';

interface CheckInFormSheetProps {
  date: LocalDate;
  checkIn: CheckIn | null;
  onClose: () => void;
}

export function CheckInFormSheet({ date, checkIn, onClose }: CheckInFormSheetProps): ReactElement {
  const sheet = useSheet(onClose);
  const { formatDate } = useRegionFormat();
  const deleteCheckIn = useDeleteCheckIn();
  const { control, isDirty, submit } = useCheckInForm(date, checkIn, sheet.close);

  return (
    <Sheet
      controller={sheet}
      title={CHECK_IN_STRINGS.title}
      subtitle={formatDate(date, 'weekdayDayMonth')}
      hasUnsavedChanges={isDirty}
      headerActions={
        checkIn && (
          <DeleteEntryButton
            label={CHECK_IN_STRINGS.removeLabel}
            sheet={sheet}
            onDelete={() => deleteCheckIn(checkIn)}
          />
        )
      }
      footer={<Button label={CHECK_IN_STRINGS.save} onPress={submit} />}
    >
      <Controller
        control={control}
        name="energyLevel"
        render={({ field, fieldState }) => (
          <>
            <EnergyPicker selectedLevel={field.value} onChange={field.onChange} />
            <FieldError message={fieldState.error?.message} />
          </>
        )}
      />
      <NoteField control={control} name="note" placeholder={CHECK_IN_STRINGS.notePlaceholder} />
    </Sheet>
  );
}
