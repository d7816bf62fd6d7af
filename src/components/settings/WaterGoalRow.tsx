import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SETTINGS_STRINGS } from '@/constants/strings/settings';
import { TODAY_STRINGS } from '@/constants/strings/today';
import { SPACING } from '@/constants/tokens';
import { getWaterVolume, needsWaterCaution, WATER_GOAL_RANGE } from '@/domain/water';
import { useUnitSystem, useUpdateSettings } from '@/hooks/queries/useSettings';
import { useAppSettingsStore } from '@/store/appSettingsStore';

import { AppText } from '../common/AppText';
import { ControlRow } from '../common/ControlRow';
import { Stepper } from '../common/Stepper';

const STRINGS = SETTINGS_STRINGS.waterGoal;

export function WaterGoalRow(): ReactElement {
  const goalGlasses = useAppSettingsStore((settings) => settings.waterGoalGlasses);
  const updateSettings = useUpdateSettings();
  const { amount, unit } = getWaterVolume(1, useUnitSystem());
  return (
    <View>
      <ControlRow label={STRINGS.label} hint={STRINGS.glassSize(`${amount} ${unit}`)}>
        <Stepper
          value={goalGlasses}
          range={WATER_GOAL_RANGE}
          valueLabel={STRINGS.value(goalGlasses)}
          decreaseLabel={STRINGS.decrease}
          increaseLabel={STRINGS.increase}
          onChange={(waterGoalGlasses) => void updateSettings({ waterGoalGlasses })}
        />
      </ControlRow>
      {needsWaterCaution(goalGlasses) && (
        <AppText role="status" variant="footnote" color="water" style={styles.caution}>
          {TODAY_STRINGS.water.caution}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  caution: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
