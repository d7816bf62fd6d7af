import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, type ColorToken } from '@/constants/tokens';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';

import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon, type IconName } from '../common/Icon';
import { IconButton } from '../common/IconButton';

interface QuickLogCardProps {
  icon: IconName;
  color: ColorToken;
  label: string;
  value: string;
  unit: string;
  actionIcon: IconName;
  actionLabel: string;
  onAction: () => void;
}

/** One figure of the day, with the button that logs it. */
export function QuickLogCard(props: QuickLogCardProps): ReactElement {
  const { icon, color, label, value, unit } = props;
  const isNarrow = useIsNarrowWindow();
  return (
    <Card style={styles.card}>
      <View accessible role="group" aria-label={`${label}: ${value} ${unit}`} style={styles.text}>
        <View style={styles.label}>
          {!isNarrow && <Icon name={icon} size={14} color={color} />}
          <AppText variant="footnote" color={isNarrow ? color : 'textTertiary'}>
            {label}
          </AppText>
        </View>
        <AppText variant="heading">
          {value}{' '}
          <AppText variant="footnote" color="textSecondary">
            {unit}
          </AppText>
        </AppText>
      </View>
      <IconButton icon={props.actionIcon} label={props.actionLabel} onPress={props.onAction} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.sm,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm,
  },
  text: { flex: 1 },
  label: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
