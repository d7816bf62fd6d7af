import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SPACING } from '@/constants/tokens';
import { createThemedStyles } from '@/hooks/useTheme';

interface DividerProps {
  isInset?: boolean;
}

export function Divider({ isInset = false }: DividerProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.divider, isInset && styles.inset]} />;
}

const useStyles = createThemedStyles((colors) => ({
  divider: { height: 1, backgroundColor: colors.divider },
  inset: { marginHorizontal: SPACING.lg },
}));
