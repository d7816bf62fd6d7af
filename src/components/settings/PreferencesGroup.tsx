import type { ReactElement } from 'react';

import { SETTINGS_STRINGS, THEME_LABELS, UNIT_SYSTEM_HINTS } from '@/constants/strings/settings';
import { WEIGHT_STRINGS } from '@/constants/strings/weight';
import { THEME_PREFERENCES } from '@/domain/settings';
import { useUnitSystem, useUpdateSettings } from '@/hooks/queries/useSettings';
import { useAppSettingsStore } from '@/store/appSettingsStore';

import { ControlRow } from '../common/ControlRow';
import { SegmentedControl } from '../common/SegmentedControl';
import { UnitToggle } from '../common/UnitToggle';
import { SettingsGroup } from './SettingsGroup';
import { WaterGoalRow } from './WaterGoalRow';

export function PreferencesGroup(): ReactElement {
  const unitSystem = useUnitSystem();
  const theme = useAppSettingsStore((settings) => settings.theme);
  const updateSettings = useUpdateSettings();
  return (
    <SettingsGroup label={SETTINGS_STRINGS.groups.preferences}>
      <ControlRow label={WEIGHT_STRINGS.units} hint={UNIT_SYSTEM_HINTS[unitSystem]}>
        <UnitToggle
          unitSystem={unitSystem}
          onChange={(value) => void updateSettings({ unitSystem: value })}
        />
      </ControlRow>
      <WaterGoalRow />
      <ControlRow label={SETTINGS_STRINGS.theme}>
        <SegmentedControl
          label={SETTINGS_STRINGS.theme}
          values={THEME_PREFERENCES}
          selectedValue={theme}
          getLabel={(value) => THEME_LABELS[value]}
          onChange={(value) => void updateSettings({ theme: value })}
        />
      </ControlRow>
    </SettingsGroup>
  );
}
