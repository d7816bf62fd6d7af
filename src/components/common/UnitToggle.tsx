import type { ReactElement } from 'react';

import { WEIGHT_STRINGS } from '@/constants/strings/weight';
import { UNIT_SYSTEMS, type UnitSystem } from '@/domain/settings';
import { WEIGHT_UNITS } from '@/domain/weight/weight';

import { SegmentedControl } from './SegmentedControl';

interface UnitToggleProps {
  unitSystem: UnitSystem;
  onChange: (unitSystem: UnitSystem) => void;
  isOnPage?: boolean;
}

export function UnitToggle({ unitSystem, onChange, isOnPage }: UnitToggleProps): ReactElement {
  return (
    <SegmentedControl
      label={WEIGHT_STRINGS.units}
      values={UNIT_SYSTEMS}
      selectedValue={unitSystem}
      getLabel={(value) => WEIGHT_UNITS[value]}
      onChange={onChange}
      isOnPage={isOnPage}
    />
  );
}
