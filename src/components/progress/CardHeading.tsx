import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/tokens';

import { AppText } from '../common/AppText';

interface CardHeadingProps {
  title: string;
  detail?: string;
}

export function CardHeading({ title, detail }: CardHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="subheading" style={styles.title}>
        {title}
      </AppText>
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
    alignItems: 'baseline',
    columnGap: SPACING.md,
  },
  title: { flexGrow: 1, flexShrink: 1 },
});
