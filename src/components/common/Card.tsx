import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { RADII, SPACING } from '@/constants/tokens';
import { createThemedStyles } from '@/hooks/useTheme';

interface CardProps extends ViewProps {
  /** Set to false for content that reaches the card's edges; it is clipped to the corners. */
  isPadded?: boolean;
}

export function Card({ isPadded = true, style, ...viewProps }: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <View {...viewProps} style={[styles.card, isPadded ? styles.padded : styles.clipped, style]} />
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  padded: { padding: SPACING.lg },
  clipped: { overflow: 'hidden' },
}));
