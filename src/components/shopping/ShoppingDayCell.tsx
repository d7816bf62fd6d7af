import type { ReactElement } from 'react';
import { View } from 'react-native';

import { COMMON_STRINGS } from '@/constants/strings/common';
import { SHOPPING_DAY_STATUS_LABELS, SHOPPING_STRINGS } from '@/constants/strings/shopping';
import { MIN_TOUCH_SIZE, RADII } from '@/constants/tokens';
import type { ShoppingDay } from '@/domain/grocery/shoppingDays';
import { createThemedStyles } from '@/hooks/useTheme';

import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { DAY_STATUS_ICONS } from './dayStatusIcons';

interface ShoppingDayCellProps {
  day: ShoppingDay;
  /** Null when the cleanse has no start date yet. */
  dateLabel: string | null;
  isSelected: boolean;
  onPress: () => void;
}

/** A larger caption does not fit a seventh of a narrow phone. */
export const MAX_GRID_CAPTION_SCALE = 1.4;

export function ShoppingDayCell({
  day: { dayNumber, status },
  dateLabel,
  isSelected,
  onPress,
}: ShoppingDayCellProps): ReactElement {
  const styles = useStyles();
  const icon = status === 'added' || status === 'changed' ? DAY_STATUS_ICONS[status] : null;
  const labelParts = [COMMON_STRINGS.day(dayNumber), dateLabel, SHOPPING_DAY_STATUS_LABELS[status]];
  return (
    <Touchable
      role="checkbox"
      aria-label={labelParts.filter(Boolean).join(', ')}
      aria-checked={isSelected}
      disabled={status === 'past'}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.cell, isSelected && styles.selected]}>
        {icon ? (
          <Icon name={icon.name} size={15} color={isSelected ? 'onPrimary' : icon.color} />
        ) : (
          <AppText
            variant="caption"
            color={isSelected ? 'onPrimary' : 'textTertiary'}
            maxFontSizeMultiplier={MAX_GRID_CAPTION_SCALE}
          >
            {SHOPPING_STRINGS.dayCaption}
          </AppText>
        )}
        <AppText variant="label" color={isSelected ? 'onPrimary' : 'text'} isTabular>
          {dayNumber}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { flex: 1, padding: 2 },
  cell: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: 3,
    borderRadius: RADII.thumbnail,
    backgroundColor: colors.pageControl,
  },
  selected: { backgroundColor: colors.primary },
}));
