import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { RADII, SPACING } from '@/constants/tokens';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { createThemedStyles } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Mascot } from './Mascot';

interface EmptyStateProps {
  title: string;
  message?: string;
  /** A smaller mascot, for use inside a card or sheet. */
  isCompact?: boolean;
  /** Buttons for the next step. */
  children?: ReactNode;
}

export function EmptyState({
  title,
  message,
  isCompact = false,
  children,
}: EmptyStateProps): ReactElement {
  const styles = useStyles();
  const hasSmallMascot = useIsShortWindow() || isCompact;
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.container, hasSmallMascot && styles.compact]}>
      <View style={!hasSmallMascot && styles.mascotDisc}>
        <Mascot height={hasSmallMascot ? 84 : 132} leafCount={3} />
      </View>
      <View style={[styles.text, isCompact && styles.compactText, isLargeText && styles.fullWidth]}>
        <AppText role="heading" variant={isCompact ? 'subheading' : 'heading'} isCentered>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText color="textSecondary" isCentered>
            {message}
          </AppText>
        )}
      </View>
      {children && (
        <View style={[styles.actions, isLargeText && styles.fullWidth]}>{children}</View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    paddingVertical: SPACING.xxl,
  },
  compact: { gap: SPACING.md, paddingVertical: SPACING.sm },
  mascotDisc: {
    width: 180,
    height: 180,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    backgroundColor: colors.card,
  },
  text: { gap: SPACING.xs, width: '100%', maxWidth: 250 },
  compactText: { maxWidth: 300 },
  actions: { gap: SPACING.md, width: '100%', maxWidth: 270 },
  fullWidth: { maxWidth: '100%' },
}));
