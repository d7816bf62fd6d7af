import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SHOPPING_DAY_STATUS_LABELS, SHOPPING_STRINGS } from '@/constants/strings/shopping';
import { SPACING } from '@/constants/tokens';
import { CLEANSE_DAY_COUNT, DAYS_PER_WEEK } from '@/domain/cleanse';
import { getUnshoppedDayNumbers, type ShoppingDayStatus } from '@/domain/grocery/shoppingDays';
import type { LocalDate } from '@/domain/localDate';
import { toggleValue } from '@/domain/toggleValue';
import type { ShoppingPreview } from '@/hooks/useShoppingPreview';

import { AppText } from '../common/AppText';
import { Chip } from '../common/Chip';
import { Icon } from '../common/Icon';
import { Notice } from '../common/Notice';
import { pageStyles } from '../layout/pageStyles';
import { DAY_STATUS_ICONS } from './dayStatusIcons';
import { ShoppingDayGrid } from './ShoppingDayGrid';

interface ShoppingDayPickerProps {
  preview: ShoppingPreview;
  startDate: LocalDate | null;
}

const MARKED_STATUSES = ['added', 'changed'] as const;
const SHORT_SHOP_DAY_COUNT = 3;

export function ShoppingDayPicker({ preview, startDate }: ShoppingDayPickerProps): ReactElement {
  const { days, selectedDays, selectDays } = preview;
  const selectedDayNumbers = selectedDays.map(({ dayNumber }) => dayNumber);
  const unshoppedDayNumbers = getUnshoppedDayNumbers(days, CLEANSE_DAY_COUNT);
  const presetDayCounts = [SHORT_SHOP_DAY_COUNT, DAYS_PER_WEEK].filter(
    (dayCount) => dayCount < unshoppedDayNumbers.length,
  );
  const legendStatuses = MARKED_STATUSES.filter((status) =>
    days.some((day) => day.status === status),
  );
  const changedDayNumbers = getSelectedDayNumbers(preview, 'changed');
  const repeatedDayNumbers = getSelectedDayNumbers(preview, 'added');

  function renderPreset(label: string, dayNumbers: number[]): ReactElement {
    const isSelected = dayNumbers.join() === selectedDayNumbers.join();
    return (
      <Chip
        key={label}
        label={label}
        role="checkbox"
        isSelected={isSelected}
        isOnPage
        isStretched
        onPress={() => selectDays(isSelected ? [] : dayNumbers)}
      />
    );
  }

  return (
    <View style={styles.picker}>
      {unshoppedDayNumbers.length > 0 && (
        <View style={pageStyles.wrappingRow}>
          {presetDayCounts.map((dayCount) =>
            renderPreset(
              SHOPPING_STRINGS.dayCount(dayCount),
              unshoppedDayNumbers.slice(0, dayCount),
            ),
          )}
          {renderPreset(SHOPPING_STRINGS.allDays, unshoppedDayNumbers)}
        </View>
      )}
      <ShoppingDayGrid
        days={days}
        startDate={startDate}
        selectedDayNumbers={selectedDayNumbers}
        onToggleDay={(dayNumber) => selectDays(toggleValue(selectedDayNumbers, dayNumber))}
      />
      {legendStatuses.length > 0 && (
        <View aria-hidden style={styles.legend}>
          {legendStatuses.map((status) => (
            <View key={status} style={styles.legendEntry}>
              <Icon {...DAY_STATUS_ICONS[status]} size={14} />
              <AppText variant="footnote" color="textSecondary">
                {SHOPPING_DAY_STATUS_LABELS[status]}
              </AppText>
            </View>
          ))}
        </View>
      )}
      {changedDayNumbers.length > 0 && (
        <Notice message={SHOPPING_STRINGS.changedDays(changedDayNumbers)} />
      )}
      {repeatedDayNumbers.length > 0 && (
        <Notice
          icon="alert-circle"
          color="workout"
          message={SHOPPING_STRINGS.repeatedDays(repeatedDayNumbers)}
        />
      )}
    </View>
  );
}

function getSelectedDayNumbers(preview: ShoppingPreview, status: ShoppingDayStatus): number[] {
  return preview.selectedDays.filter((day) => day.status === status).map((day) => day.dayNumber);
}

const styles = StyleSheet.create({
  picker: { gap: SPACING.md },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
