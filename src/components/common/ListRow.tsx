import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, type ColorToken } from '@/constants/tokens';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends Omit<TouchableProps, 'children' | 'onPress'> {
  title: string;
  /** A line above the title. */
  overline?: string;
  subtitle?: string;
  /** Text at the end of the row, before `trailing`. */
  value?: string;
  titleColor?: ColorToken;
  leading?: ReactNode;
  /** Defaults to a chevron. It is inside the touch target, so it must not be a control. */
  trailing?: ReactNode;
  /** A control of its own, beside the touch target. */
  action?: ReactNode;
  /** Set to false inside a container that is already padded, such as a sheet. */
  isInset?: boolean;
  onPress: () => void;
}

export function ListRow({
  title,
  overline,
  subtitle,
  value,
  titleColor = 'text',
  leading,
  trailing = <Icon name="chevron-forward" size={18} color="textTertiary" />,
  action,
  isInset = true,
  onPress,
  ...touchableProps
}: ListRowProps): ReactElement {
  return (
    <View style={[styles.row, isInset && styles.inset]}>
      <Touchable
        aria-label={[title, overline, subtitle, value].filter(Boolean).join(', ')}
        {...touchableProps}
        onPress={() => onPress()}
        style={styles.target}
      >
        {leading}
        <View style={styles.text}>
          {overline !== undefined && (
            <AppText variant="footnote" color="textTertiary">
              {overline}
            </AppText>
          )}
          <AppText variant="label" color={titleColor}>
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText variant="footnote" color="textTertiary">
              {subtitle}
            </AppText>
          )}
        </View>
        {value !== undefined && (
          <AppText variant="label" color="textSecondary" style={styles.value}>
            {value}
          </AppText>
        )}
        {!action && trailing}
      </Touchable>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  inset: { paddingHorizontal: SPACING.lg },
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 56,
    paddingVertical: 10,
  },
  text: { flex: 1 },
  value: { maxWidth: '45%', textAlign: 'right' },
});
