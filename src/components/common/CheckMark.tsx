import { Checkbox as ExpoCheckbox } from 'expo-checkbox';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADII } from '@/constants/tokens';
import { createThemedStyles, useThemeColors } from '@/hooks/useTheme';

interface CheckMarkProps {
  isChecked: boolean;
}

export const CHECK_MARK_SIZE = 28;

/** The enclosing control has the role, the name and the touch target, so the mark takes no focus. */
const DECORATIVE_PROPS = { 'aria-hidden': true, inert: true };

/** The state of a row that is itself the control. For a control of its own, use `Checkbox`. */
export function CheckMark({ isChecked }: CheckMarkProps): ReactElement {
  const colors = useThemeColors();
  const styles = useStyles();
  return (
    <View {...DECORATIVE_PROPS} style={[styles.circle, isChecked && styles.checked]}>
      {isChecked && <ExpoCheckbox value color={colors.checked} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  circle: {
    width: CHECK_MARK_SIZE,
    height: CHECK_MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    borderWidth: 2,
    borderColor: colors.textTertiary,
    pointerEvents: 'none',
  },
  checked: { borderColor: colors.checked, backgroundColor: colors.checked },
}));
