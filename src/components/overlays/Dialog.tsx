import { useEffect, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Keyboard, Platform, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DURATIONS_MS, RADII, SPACING } from '@/constants/tokens';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { createThemedStyles } from '@/hooks/useTheme';

import { AppText } from '../common/AppText';

interface DialogProps {
  title: string;
  onCancel: () => void;
  children: ReactNode;
}

const ENTERING = FadeIn.duration(DURATIONS_MS.short);

/** An overlay and not a native modal, which iOS could not present beside an open sheet. */
export function Dialog({ title, onCancel, children }: DialogProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useAnnouncement(title);

  useEffect(() => Keyboard.dismiss(), []);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onCancel();
      return true;
    });
    return () => subscription.remove();
  }, [onCancel]);

  return (
    <Animated.View
      entering={ENTERING}
      onAccessibilityEscape={onCancel}
      style={[styles.backdrop, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      <View role="alertdialog" aria-modal aria-label={title} style={styles.dialog}>
        <ScrollView bounces={false} contentContainerStyle={styles.content}>
          <AppText role="heading" variant="heading" isCentered>
            {title}
          </AppText>
          {children}
        </ScrollView>
      </View>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    backgroundColor: colors.backdrop,
  },
  dialog: {
    width: '100%',
    maxWidth: 360,
    maxHeight: '94%',
    borderRadius: RADII.sheet,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  content: { gap: 10, padding: SPACING.xl, paddingTop: SPACING.xxl },
}));
