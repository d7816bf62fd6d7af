import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ABOUT_SECTIONS, SETTINGS_STRINGS } from '@/constants/strings/settings';
import { SPACING } from '@/constants/tokens';
import { useSheet } from '@/hooks/useSheet';

import { AppText } from '../common/AppText';
import { Sheet } from '../overlays/Sheet';

interface AboutSheetProps {
  onClose: () => void;
}

export function AboutSheet({ onClose }: AboutSheetProps): ReactElement {
  const sheet = useSheet(onClose);
  return (
    <Sheet controller={sheet} title={SETTINGS_STRINGS.about}>
      {ABOUT_SECTIONS.map(({ heading, paragraphs }) => (
        <View key={heading} style={styles.section}>
          <AppText role="heading" variant="subheading" color="accent">
            {heading}
          </AppText>
          {paragraphs.map((paragraph) => (
            <AppText key={paragraph} color="textSecondary">
              {paragraph}
            </AppText>
          ))}
        </View>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
});
