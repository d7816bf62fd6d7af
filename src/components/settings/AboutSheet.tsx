import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ABOUT_SECTIONS, SETTINGS_STRINGS } from '@/constants/strings/settings';
import { RADII, SPACING } from '@/constants/tokens';
import { useSheet } from '@/hooks/useSheet';
import { createThemedStyles } from '@/hooks/useTheme';

import { AppText } from '../common/AppText';
import { Sheet } from '../overlays/Sheet';
import { CardHeading } from '../common/CardHeading';

interface AboutSheetProps {
  onClose: () => void;
}

const SECTION_ICONS = {
  content: { name: 'book', color: 'accent' },
  privacy: { name: 'shield-checkmark', color: 'success' },
  credits: { name: 'heart', color: 'favourite' },
} as const;

export function AboutSheet({ onClose }: AboutSheetProps): ReactElement {
  const styles = useStyles();
  const sheet = useSheet(onClose);
  return (
    <Sheet controller={sheet} title={SETTINGS_STRINGS.about}>
      {ABOUT_SECTIONS.map(({ id, heading, paragraphs }) => (
        <View key={id} style={styles.section}>
          <CardHeading icon={SECTION_ICONS[id]} title={heading} />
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

const useStyles = createThemedStyles((colors) => ({
  section: {
    gap: SPACING.sm,
    padding: SPACING.lg,
    borderRadius: RADII.input,
    backgroundColor: colors.control,
  },
}));
