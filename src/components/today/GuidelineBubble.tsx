import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ROUTES } from '@/constants/routes';
import { RADII, SPACING } from '@/constants/tokens';
import { getMascotLeafCount } from '@/domain/cleanse';
import { useGuidelineHeadings } from '@/hooks/queries/useGuidelines';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { createThemedStyles } from '@/hooks/useTheme';

import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Mascot } from '../common/Mascot';
import { Touchable } from '../common/Touchable';

interface GuidelineBubbleProps {
  cleanseId: string;
  dayNumber: number;
}

export function GuidelineBubble({ cleanseId, dayNumber }: GuidelineBubbleProps): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const guideline = useGuidelineHeadings()?.[dayNumber - 1];
  return (
    <View style={styles.row}>
      {!isLargeText && <Mascot height={68} leafCount={getMascotLeafCount(dayNumber)} />}
      <Touchable
        onPress={() => router.navigate(ROUTES.guideline(dayNumber, cleanseId))}
        style={styles.bubble}
      >
        <View style={styles.text}>
          <AppText variant="subheading" color="onSpeechBubble">
            {guideline?.title}
          </AppText>
          <AppText variant="footnote" color="onSpeechBubbleSecondary">
            {guideline?.summary}
          </AppText>
        </View>
        <Icon name="chevron-forward" size={18} color="onSpeechBubbleAccent" />
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.xs },
  bubble: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: 80,
    paddingVertical: 10,
    paddingLeft: SPACING.lg,
    paddingRight: 10,
    borderRadius: RADII.card,
    borderBottomLeftRadius: 6,
    backgroundColor: colors.speechBubble,
  },
  text: { flex: 1 },
}));
