import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING, type ColorToken } from '@/constants/tokens';

import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';

interface StatTileProps {
  icon: IconName;
  color: ColorToken;
  value: string;
  label: string;
}

/** One figure in a wrapping row of equal tiles. */
export function StatTile({ icon, color, value, label }: StatTileProps): ReactElement {
  return (
    <Card accessible role="group" aria-label={`${value}, ${label}`} style={styles.tile}>
      <Icon name={icon} size={17} color={color} />
      <AppText variant="heading">{value}</AppText>
      <AppText variant="footnote" color="textTertiary">
        {label}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, minWidth: '30%', padding: SPACING.md },
});
