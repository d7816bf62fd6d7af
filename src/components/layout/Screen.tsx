import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/tokens';

import { SnackbarHost } from '../overlays/SnackbarHost';
import { PageBackground } from './PageBackground';
import { pageStyles } from './pageStyles';

interface ScreenProps {
  /** Fixed above the content. */
  header?: ReactNode;
  /** Fixed below the content and above the keyboard. */
  footer?: ReactNode;
  /** Lets the content extend behind the status bar. */
  isEdgeToEdge?: boolean;
  /** Set outside the tabs, where no tab bar clears the home indicator. */
  hasBottomInset?: boolean;
  /** One `ScrollContent` or one list. */
  children?: ReactNode;
}

export function Screen({
  header,
  footer,
  isEdgeToEdge = false,
  hasBottomInset = false,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const safeAreaPadding = {
    paddingTop: isEdgeToEdge ? 0 : insets.top,
    paddingBottom: hasBottomInset ? insets.bottom : 0,
  };
  return (
    <PageBackground>
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the bottom inset.
        keyboardVerticalOffset={-safeAreaPadding.paddingBottom}
        style={styles.fill}
      >
        <View style={[styles.fill, safeAreaPadding]}>
          {header && <View style={[pageStyles.column, styles.header]}>{header}</View>}
          <View style={styles.fill}>
            {children}
            <SnackbarHost />
          </View>
          {footer && <View style={[pageStyles.column, styles.footer]}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </PageBackground>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { gap: SPACING.md, paddingTop: SPACING.md },
  footer: { gap: SPACING.sm, paddingVertical: SPACING.md },
});
