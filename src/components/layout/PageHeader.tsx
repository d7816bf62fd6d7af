import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/tokens';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';

import { AppText } from '../common/AppText';

interface PageHeaderProps {
  overline: string;
  title: string;
  /** Controls at the end of the row. */
  children?: ReactNode;
}

/** The large title of a tab's first screen. */
export function PageHeader({ overline, title, children }: PageHeaderProps): ReactElement {
  const isNarrow = useIsNarrowWindow();
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <AppText variant="overline" color="textSecondary">
          {overline}
        </AppText>
        <AppText role="heading" variant={isNarrow ? 'title' : 'largeTitle'}>
          {title}
        </AppText>
      </View>
      <View style={[styles.actions, isNarrow && styles.narrowActions]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', rowGap: SPACING.sm },
  titles: { flexGrow: 1, flexShrink: 1, gap: 2 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  narrowActions: { gap: 2 },
});
