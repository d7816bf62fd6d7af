import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, type ColorToken } from '@/constants/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface CardHeadingProps {
  title: string;
  detail?: string;
  icon?: { name: IconName; color: ColorToken };
}

export function CardHeading({ title, detail, icon }: CardHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      <View style={styles.titleLine}>
        {icon && <Icon {...icon} size={18} />}
        <AppText role="heading" variant="subheading" style={styles.title}>
          {title}
        </AppText>
      </View>
      {detail !== undefined && (
        <AppText variant="footnote" color="textTertiary">
          {detail}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
  },
  titleLine: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  title: { flexShrink: 1 },
});
