import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADII, SPACING } from '@/constants/tokens';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { createThemedStyles, useThemeColors } from '@/hooks/useTheme';

import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

interface PreferenceToggleProps {
  title: string;
  hint: string;
  /** Whether selecting the option takes something out of the plan or allows it. */
  effect: 'exclude' | 'include';
  isSelected: boolean;
  onPress: () => void;
}

const SELECTED_MARKS = {
  exclude: { name: 'close-circle', color: 'error' },
  include: { name: 'checkmark-circle', color: 'success' },
} as const;
const UNSELECTED_MARK = { name: 'ellipse-outline', color: 'textTertiary' } as const;

/** A toggle that takes half of a wrapping row, or all of it when the text is large. */
export function PreferenceToggle({
  title,
  hint,
  effect,
  isSelected,
  onPress,
}: PreferenceToggleProps): ReactElement {
  const colors = useThemeColors();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const mark = isSelected ? SELECTED_MARKS[effect] : UNSELECTED_MARK;
  return (
    <Touchable
      role="checkbox"
      aria-label={`${title}, ${hint}`}
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.card,
        isLargeText && styles.fullWidth,
        isSelected && { borderColor: colors[mark.color] },
      ]}
    >
      <View style={styles.titleRow}>
        <AppText variant="label" style={styles.title}>
          {title}
        </AppText>
        <Icon {...mark} size={22} />
      </View>
      <AppText variant="footnote" color="textTertiary">
        {hint}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexGrow: 1,
    flexBasis: '40%',
    padding: SPACING.md,
    borderRadius: RADII.input,
    borderWidth: 1.5,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  fullWidth: { flexBasis: '100%' },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.xs },
  title: { flex: 1 },
}));
