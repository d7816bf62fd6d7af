import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/tokens';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useServices } from '@/hooks/useServices';
import { createThemedStyles } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string | number> {
  /** The accessible name of the group. */
  label: string;
  values: readonly Value[];
  selectedValue: Value;
  getLabel: (value: Value) => string;
  onChange: (value: Value) => void;
  /** Set when the control sits directly on the page, and not on a card or sheet. */
  isOnPage?: boolean;
}

export function SegmentedControl<Value extends string | number>({
  label,
  values,
  selectedValue,
  getLabel,
  onChange,
  isOnPage = false,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const { haptics } = useServices();
  // Four large segments would otherwise wrap as three and one.
  const hasTwoColumns = useIsLargeText() && values.length === 4;

  function selectValue(value: Value): void {
    if (value === selectedValue) return;
    haptics.playEffect('selection');
    onChange(value);
  }

  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, isOnPage && styles.onPage]}>
      {values.map((value) => (
        <Touchable
          key={value}
          role="radio"
          aria-label={getLabel(value)}
          aria-checked={value === selectedValue}
          onPress={() => selectValue(value)}
          style={[styles.segment, hasTwoColumns && styles.halfWidth]}
        >
          <View style={[styles.pill, value === selectedValue && styles.selectedPill]}>
            <AppText
              variant="smallLabel"
              color={value === selectedValue ? 'onPrimary' : 'textSecondary'}
            >
              {getLabel(value)}
            </AppText>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    maxWidth: '100%',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.card,
    backgroundColor: colors.control,
  },
  onPage: { backgroundColor: colors.pageControl },
  segment: { flexGrow: 1, minWidth: 56, minHeight: MIN_TOUCH_SIZE, paddingVertical: SPACING.xs },
  halfWidth: { minWidth: '50%' },
  pill: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 10,
    borderRadius: RADII.round,
  },
  selectedPill: { backgroundColor: colors.primary },
}));
