import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COMMON_STRINGS } from '@/constants/strings/common';
import { AISLE_LABELS, GROCERY_STRINGS } from '@/constants/strings/grocery';
import { SPACING, type ColorToken } from '@/constants/tokens';
import type { Aisle } from '@/domain/food/ingredient';

import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';

interface AisleHeaderProps {
  aisle: Aisle;
  remainingCount: number;
}

const AISLE_ICONS: Record<Aisle, { name: IconName; color: ColorToken }> = {
  produce: { name: 'leaf', color: 'success' },
  nuts_seeds: { name: 'ellipse', color: 'workout' },
  pantry: { name: 'file-tray-stacked', color: 'water' },
  other: { name: 'bag-handle', color: 'accent' },
};

export function AisleHeader({ aisle, remainingCount }: AisleHeaderProps): ReactElement {
  const isDone = remainingCount === 0;
  return (
    <View style={styles.header}>
      <Icon {...AISLE_ICONS[aisle]} size={16} />
      <AppText role="heading" variant="label" style={styles.title}>
        {AISLE_LABELS[aisle]}
      </AppText>
      <AppText variant="footnote" color={isDone ? 'success' : 'textSecondary'} isTabular>
        {isDone ? COMMON_STRINGS.done : GROCERY_STRINGS.remaining(remainingCount)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingBottom: SPACING.sm },
  title: { flex: 1 },
});
