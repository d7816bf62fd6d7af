import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/tokens';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { AppText } from './AppText';
import { Card } from './Card';

interface FigureCardProps {
  figures: { value: string; label: string }[];
  /** Says what the figures cover. */
  caption: string;
}

/** A row of figures, in two columns when the text is large. */
export function FigureCard({ figures, caption }: FigureCardProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Card style={styles.card}>
      <View style={styles.figures}>
        {figures.map(({ value, label }) => (
          <View
            key={label}
            accessible
            role="group"
            aria-label={`${value} ${label}`}
            style={[styles.figure, isLargeText && styles.halfWidth]}
          >
            <AppText variant="subheading">{value}</AppText>
            <AppText variant="footnote" color="textTertiary">
              {label}
            </AppText>
          </View>
        ))}
      </View>
      <AppText variant="caption" color="textTertiary" isCentered>
        {caption}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, paddingVertical: 10, paddingHorizontal: SPACING.sm },
  figures: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.sm },
  figure: { flexGrow: 1, minWidth: '22%', alignItems: 'center' },
  halfWidth: { minWidth: '50%' },
});
