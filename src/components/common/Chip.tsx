import type { ReactElement } from 'react';

import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/tokens';
import { createThemedStyles } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** `radio` for one of several, `checkbox` for a toggle, `button` for an action. */
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  icon?: IconName;
  /** Set when the chip sits directly on the page, and not on a card or sheet. */
  isOnPage?: boolean;
  /** Shares the spare width of its row with the other chips. */
  isStretched?: boolean;
  /** Starts with `label`. */
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  icon,
  isOnPage = false,
  isStretched = false,
  accessibilityLabel,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel ?? label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={[
        styles.chip,
        isOnPage && styles.onPage,
        isStretched && styles.stretched,
        isSelected && styles.selected,
      ]}
    >
      {icon && <Icon name={icon} size={17} color={color} />}
      <AppText variant="label" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.round,
    backgroundColor: colors.control,
  },
  onPage: { backgroundColor: colors.pageControl },
  stretched: { flexGrow: 1, minWidth: '30%', paddingHorizontal: SPACING.md },
  selected: { backgroundColor: colors.primary },
  label: { flexShrink: 1 },
}));
