import { useRef, type ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import type { TextInput } from 'react-native';

import { WEIGHT_STRINGS } from '@/constants/strings/weight';
import { stepWeightInput, WEIGHT_UNITS } from '@/domain/weight/weight';
import { useWeightForm, type WeightFormOptions } from '@/hooks/forms/useWeightForm';
import { useUnitSystem } from '@/hooks/queries/useSettings';
import { useDeleteWeight } from '@/hooks/queries/useWeights';
import { useSheet } from '@/hooks/useSheet';
import { useCurrentDate } from '@/store/calendarStore';

import { Button } from '../common/Button';
import { ControlRow } from '../common/ControlRow';
import { DateButton } from '../common/DateButton';
import { DeleteEntryButton } from '../overlays/DeleteEntryButton';
import { Sheet } from '../overlays/Sheet';
import { NoteField } from './NoteField';
import { NumberEntry } from './NumberEntry';

interface WeightSheetProps extends WeightFormOptions {
  onClose: () => void;
}

export function WeightSheet({ onClose, ...options }: WeightSheetProps): ReactElement {
  const { entry } = options;
  const sheet = useSheet(onClose);
  const unitSystem = useUnitSystem();
  const currentDate = useCurrentDate();
  const deleteWeight = useDeleteWeight();
  const inputRef = useRef<TextInput>(null);
  const { control, isDirty, submit } = useWeightForm(options, sheet.close);

  return (
    <Sheet
      controller={sheet}
      title={entry ? WEIGHT_STRINGS.editTitle : WEIGHT_STRINGS.addTitle}
      hasUnsavedChanges={isDirty}
      onShow={() => inputRef.current?.focus()}
      headerActions={
        entry && (
          <DeleteEntryButton
            label={WEIGHT_STRINGS.delete}
            sheet={sheet}
            onDelete={() => deleteWeight(entry)}
          />
        )
      }
      footer={<Button label={WEIGHT_STRINGS.save} onPress={submit} />}
    >
      <Controller
        control={control}
        name="weightText"
        render={({ field, fieldState }) => (
          <NumberEntry
            inputRef={inputRef}
            label={WEIGHT_STRINGS.label}
            unit={WEIGHT_UNITS[unitSystem]}
            inputMode="decimal"
            text={field.value}
            error={fieldState.error?.message}
            decreaseLabel={WEIGHT_STRINGS.decrease}
            increaseLabel={WEIGHT_STRINGS.increase}
            onChangeText={field.onChange}
            onStep={(direction) =>
              field.onChange(stepWeightInput(field.value, direction, unitSystem))
            }
            onSubmit={submit}
          />
        )}
      />
      <Controller
        control={control}
        name="date"
        render={({ field, fieldState }) => (
          <ControlRow label={WEIGHT_STRINGS.date} error={fieldState.error?.message} isInset={false}>
            <DateButton
              label={WEIGHT_STRINGS.date}
              date={field.value}
              maximumDate={currentDate}
              onChange={field.onChange}
            />
          </ControlRow>
        )}
      />
      <NoteField control={control} name="note" placeholder={WEIGHT_STRINGS.notePlaceholder} />
    </Sheet>
  );
}
