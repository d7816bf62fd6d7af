import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TAB_TITLES } from '@/constants/strings/common';
import { PROGRESS_STRINGS } from '@/constants/strings/progress';
import { SPACING } from '@/constants/tokens';
import { getCleanseWindow, type Cleanse } from '@/domain/cleanse';
import { useUnitSystem, useUpdateSettings } from '@/hooks/queries/useSettings';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { useRegionFormat } from '@/hooks/useRegionFormat';
import { useCurrentDate } from '@/store/calendarStore';

import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { UnitToggle } from '../common/UnitToggle';

interface ProgressHeaderProps {
  cleanse: Cleanse | null;
  onOpenPicker: () => void;
}

export function ProgressHeader({ cleanse, onOpenPicker }: ProgressHeaderProps): ReactElement {
  const unitSystem = useUnitSystem();
  const updateSettings = useUpdateSettings();
  const isNarrow = useIsNarrowWindow();
  const currentDate = useCurrentDate();
  const { formatDateRange } = useRegionFormat();
  const dateRange = cleanse && formatDateRange(getCleanseWindow(cleanse), currentDate);
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        {dateRange === null ? (
          <AppText variant="overline" color="textSecondary">
            {PROGRESS_STRINGS.noCleanseOverline}
          </AppText>
        ) : (
          <Touchable
            aria-label={PROGRESS_STRINGS.picker.open(dateRange)}
            onPress={onOpenPicker}
            style={styles.picker}
          >
            <AppText variant="overline" color="textSecondary" style={styles.dateRange}>
              {dateRange}
            </AppText>
            <Icon name="chevron-down" size={14} color="textSecondary" />
          </Touchable>
        )}
        <AppText role="heading" variant={isNarrow ? 'title' : 'largeTitle'}>
          {TAB_TITLES.progress}
        </AppText>
      </View>
      <UnitToggle
        unitSystem={unitSystem}
        onChange={(value) => void updateSettings({ unitSystem: value })}
        isOnPage
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  titles: { flexGrow: 1, flexShrink: 1, gap: 2 },
  // The padding makes a 44 pt target; the margins keep the title where the other tabs have it.
  picker: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.lg,
    marginTop: -SPACING.md,
    marginBottom: -SPACING.lg,
  },
  dateRange: { flexShrink: 1 },
});
