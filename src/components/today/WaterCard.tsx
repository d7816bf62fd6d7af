import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TODAY_STRINGS } from '@/constants/strings/today';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/tokens';
import type { LocalDate } from '@/domain/localDate';
import { getWaterVolume, needsWaterCaution } from '@/domain/water';
import { useUnitSystem } from '@/hooks/queries/useSettings';
import { useChangeWater, useWaterGlasses } from '@/hooks/queries/useWater';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { useRegionFormat } from '@/hooks/useRegionFormat';
import { useServices } from '@/hooks/useServices';
import { createThemedStyles } from '@/hooks/useTheme';
import { useAppSettingsStore } from '@/store/appSettingsStore';

import { ProgressRing } from '../charts/ProgressRing';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Touchable } from '../common/Touchable';

interface WaterCardProps {
  date: LocalDate;
}

const STRINGS = TODAY_STRINGS.water;

export function WaterCard({ date }: WaterCardProps): ReactElement {
  const styles = useStyles();
  const { haptics } = useServices();
  const { formatInteger } = useRegionFormat();
  const isLargeText = useIsLargeText();
  const isNarrow = useIsNarrowWindow();
  const goalGlasses = useAppSettingsStore((settings) => settings.waterGoalGlasses);
  const glassCount = useWaterGlasses(date) ?? 0;
  const changeWater = useChangeWater();
  const { amount, unit } = getWaterVolume(glassCount, useUnitSystem());
  const volume = `${formatInteger(amount)} ${unit}`;

  function addGlasses(glassDelta: number): void {
    haptics.playEffect('impact');
    void changeWater({ date, glassDelta });
  }

  return (
    <Card style={styles.card}>
      <ProgressRing
        fraction={glassCount / goalGlasses}
        size={isLargeText ? 168 : 100}
        strokeWidth={8}
        color="water"
        label={STRINGS.summary(glassCount, goalGlasses, volume)}
      >
        <View style={styles.count}>
          <AppText variant="title" isTabular>
            {glassCount}
          </AppText>
          <AppText variant="footnote" color="textTertiary">
            {STRINGS.goal(goalGlasses)}
          </AppText>
        </View>
        <AppText variant="caption" color="water" isTabular>
          {volume}
        </AppText>
      </ProgressRing>
      <View style={styles.buttons}>
        <Touchable
          aria-label={STRINGS.removeLabel}
          onPress={() => addGlasses(-1)}
          style={styles.button}
        >
          <AppText variant="label">{STRINGS.remove}</AppText>
        </Touchable>
        <Touchable
          aria-label={STRINGS.addLabel}
          onPress={() => addGlasses(1)}
          style={[styles.button, styles.addButton]}
        >
          <AppText variant={isNarrow ? 'smallLabel' : 'label'} color="onTint" isCentered>
            {STRINGS.add}
          </AppText>
        </Touchable>
      </View>
      {needsWaterCaution(glassCount) && (
        <AppText variant="caption" color="textSecondary" isCentered>
          {STRINGS.caution}
        </AppText>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { flexGrow: 1, alignItems: 'center', gap: 6, padding: 10 },
  count: { flexDirection: 'row', alignItems: 'baseline', gap: 3 },
  buttons: { alignSelf: 'stretch', flexDirection: 'row', gap: 6 },
  button: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.round,
    backgroundColor: colors.control,
  },
  addButton: { flex: 1, backgroundColor: colors.water },
}));
