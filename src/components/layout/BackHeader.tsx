import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/tokens';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';

import { AppText } from '../common/AppText';
import { BackButton } from './BackButton';

interface BackHeaderProps {
  title?: string;
  subtitle?: string;
  /** Controls at the end of the row. */
  children?: ReactNode;
}

/** The header of a pushed screen. */
export function BackHeader({ title, subtitle, children }: BackHeaderProps): ReactElement {
  const isNarrow = useIsNarrowWindow();
  return (
    <View style={styles.header}>
      <BackButton />
      <View style={styles.titles}>
        {title !== undefined && (
          <AppText role="heading" variant={isNarrow ? 'heading' : 'title'}>
            {title}
          </AppText>
        )}
        {subtitle !== undefined && (
          <AppText variant="footnote" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingBottom: SPACING.xs },
  titles: { flex: 1, marginLeft: 6 },
});
