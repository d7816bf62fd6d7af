import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, type ColorToken } from '@/constants/tokens';

import { AppText } from '../../common/AppText';
import type { IconName } from '../../common/Icon';
import { IconTile } from '../../common/IconTile';

interface InfoRowProps {
  icon: IconName;
  color?: ColorToken;
  title: string;
  message: string;
}

/** A read-only row for a `RowGroup`. */
export function InfoRow({ icon, color, title, message }: InfoRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <IconTile icon={icon} color={color} size={36} />
      <View style={styles.text}>
        <AppText variant="label">{title}</AppText>
        <AppText color="textSecondary">{message}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 14,
  },
  text: { flex: 1, gap: 2 },
});
