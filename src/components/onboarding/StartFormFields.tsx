import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { ONBOARDING_STRINGS } from '@/constants/strings/onboarding';
import { WEIGHT_STRINGS } from '@/constants/strings/weight';
import { getLatestStartDate } from '@/domain/cleanse';
import type { UnitSystem } from '@/domain/settings';
import { convertWeightInput, WEIGHT_UNITS } from '@/domain/weight/weight';
import type { StartFormValues } from '@/hooks/forms/useStartForm';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useCurrentDate } from '@/store/calendarStore';

import { AppText } from '../common/AppText';
import { ControlRow } from '../common/ControlRow';
import { DateButton } from '../common/DateButton';
import { RowGroup } from '../common/RowGroup';
import { TextField } from '../common/TextField';
import { UnitToggle } from '../common/UnitToggle';

interface StartFormFieldsProps {
  control: Control<StartFormValues>;
}

export function StartFormFields({ control }: StartFormFieldsProps): ReactElement {
  const currentDate = useCurrentDate();
  const isLargeText = useIsLargeText();
  const units = useController({ control, name: 'unitSystem' }).field;
  const startDate = useController({ control, name: 'startDate' });
  const weight = useController({ control, name: 'weightText' });

  function changeUnitSystem(unitSystem: UnitSystem): void {
    const weightText = convertWeightInput(weight.field.value, units.value, unitSystem);
    units.onChange(unitSystem);
    weight.field.onChange(weightText);
  }

  return (
    <RowGroup>
      <ControlRow label={WEIGHT_STRINGS.units}>
        <UnitToggle unitSystem={units.value} onChange={changeUnitSystem} />
      </ControlRow>
      <ControlRow label={ONBOARDING_STRINGS.startDate} error={startDate.fieldState.error?.message}>
        <DateButton
          label={ONBOARDING_STRINGS.startDate}
          date={startDate.field.value ?? currentDate}
          maximumDate={getLatestStartDate(currentDate)}
          onChange={startDate.field.onChange}
        />
      </ControlRow>
      <ControlRow
        label={ONBOARDING_STRINGS.startingWeight}
        hint={ONBOARDING_STRINGS.optional}
        error={weight.fieldState.error?.message}
      >
        <TextField
          label={ONBOARDING_STRINGS.startingWeight}
          isLabelHidden
          variant="number"
          inputMode="decimal"
          value={weight.field.value}
          isInvalid={weight.fieldState.invalid}
          onChangeText={weight.field.onChange}
          trailing={<AppText color="textTertiary">{WEIGHT_UNITS[units.value]}</AppText>}
          style={isLargeText ? styles.wideWeightField : styles.weightField}
        />
      </ControlRow>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  weightField: { width: 120 },
  wideWeightField: { width: '100%' },
});
