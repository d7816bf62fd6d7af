import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/tokens';

import { AppText } from '../common/AppText';
import { pageStyles } from '../layout/pageStyles';

interface PreferenceSectionProps {
  title: string;
  hint: string;
  /** Toggles or chips, laid out in a wrapping row. */
  children: ReactNode;
}

export function PreferenceSection({ title, hint, children }: PreferenceSectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <View>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        <AppText variant="footnote" color="textSecondary">
          {hint}
        </AppText>
      </View>
      <View role="group" aria-label={title} style={pageStyles.wrappingRow}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md, paddingTop: SPACING.sm },
});
