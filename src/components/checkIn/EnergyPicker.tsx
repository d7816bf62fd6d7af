import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CHECK_IN_STRINGS, ENERGY_LEVEL_LABELS } from '@/constants/strings/checkIn';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/tokens';
import { ENERGY_LEVELS, type EnergyLevel } from '@/domain/checkIn';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useServices } from '@/hooks/useServices';
import { createThemedStyles } from '@/hooks/useTheme';

import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import { EnergyMeter } from './EnergyMeter';

interface EnergyPickerProps {
  selectedLevel: EnergyLevel | null;
  onChange: (energyLevel: EnergyLevel) => void;
}

export function EnergyPicker({ selectedLevel, onChange }: EnergyPickerProps): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { haptics } = useServices();

  function selectLevel(energyLevel: EnergyLevel): void {
    haptics.playEffect('selection');
    onChange(energyLevel);
  }

  return (
    <View role="radiogroup" aria-label={CHECK_IN_STRINGS.energy} style={styles.options}>
      {ENERGY_LEVELS.map((energyLevel) => {
        const isSelected = energyLevel === selectedLevel;
        return (
          <Touchable
            key={energyLevel}
            role="radio"
            aria-label={ENERGY_LEVEL_LABELS[energyLevel]}
            aria-checked={isSelected}
            onPress={() => selectLevel(energyLevel)}
            style={[styles.option, isLargeText && styles.wide, isSelected && styles.selected]}
          >
            <EnergyMeter energyLevel={energyLevel} color={isSelected ? 'onPrimary' : 'accent'} />
            <AppText
              variant="caption"
              color={isSelected ? 'onPrimary' : 'textSecondary'}
              isCentered
            >
              {ENERGY_LEVEL_LABELS[energyLevel]}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  option: {
    flexGrow: 1,
    flexBasis: MIN_TOUCH_SIZE,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
    borderRadius: RADII.thumbnail,
    backgroundColor: colors.control,
  },
  wide: { flexBasis: '30%' },
  selected: { backgroundColor: colors.primary },
}));
