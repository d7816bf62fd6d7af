import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import RawBottomSheet from 'react-native-raw-bottom-sheet';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COMMON_STRINGS } from '@/constants/strings/common';
import { DURATIONS_MS, PAGE_PADDING, SPACING } from '@/constants/tokens';
import { useKeyboardScrollRef } from '@/hooks/useKeyboardScrollRef';
import type { SheetController } from '@/hooks/useSheet';
import {
  cancelDialog,
  registerOpenSheet,
  requestConfirmation,
  useOverlayStore,
} from '@/store/overlayStore';

import { AppText } from '../common/AppText';
import { Divider } from '../common/Divider';
import { IconButton } from '../common/IconButton';
import { DialogHost } from './DialogHost';
import { SheetErrorNotice } from './SheetErrorNotice';
import { SheetPanel } from './SheetPanel';

interface SheetProps {
  controller: SheetController;
  title: string;
  subtitle?: string;
  /** Asks before a dismissal discards what was entered. */
  hasUnsavedChanges?: boolean;
  /** A constant height, for content that changes length as the user types. */
  isFullHeight?: boolean;
  /** Controls beside the close button. */
  headerActions?: ReactNode;
  /** Stays visible above the keyboard. */
  footer?: ReactNode;
  /** Called once a field in the sheet can take focus and open the keyboard. */
  onShow?: () => void;
  children: ReactNode;
}

/** Android reports a modal as shown before its window has focus, and would open no keyboard. */
const FOCUS_DELAY_MS = Platform.OS === 'android' ? DURATIONS_MS.long : 0;

export function Sheet({
  controller,
  title,
  subtitle,
  hasUnsavedChanges = false,
  isFullHeight = false,
  headerActions,
  footer,
  onShow,
  children,
}: SheetProps): ReactElement {
  const scrollViewRef = useKeyboardScrollRef();
  const bottomInset = useSafeAreaInsets().bottom;

  useEffect(() => registerOpenSheet(), []);

  // KeyboardAvoidingView does not account for a keyboard that was open before it mounted.
  useEffect(() => Keyboard.dismiss(), []);

  async function confirmAndClose(): Promise<void> {
    const discardOptions = { ...COMMON_STRINGS.discard, isDestructive: true };
    if (hasUnsavedChanges && !(await requestConfirmation(discardOptions))) return;
    await controller.close();
  }

  function dismissTopmostLayer(): void {
    if (useOverlayStore.getState().dialog) cancelDialog();
    else if (!controller.isClosing) void confirmAndClose();
  }

  const header = (
    <View style={styles.header}>
      <View style={styles.titles}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="footnote" color="textTertiary">
            {subtitle}
          </AppText>
        )}
      </View>
      {headerActions}
      <IconButton icon="close" label={COMMON_STRINGS.close} onPress={dismissTopmostLayer} />
    </View>
  );

  // The library's own panel has a fixed height, animates on the JS thread and cannot refuse a
  // dismissal, so it is made transparent and full size, and SheetPanel draws inside it.
  return (
    <RawBottomSheet
      customStyles={{ wrapper: styles.transparent, container: styles.container }}
      customModalProps={{
        visible: true,
        'aria-label': title,
        statusBarTranslucent: true,
        navigationBarTranslucent: true,
        onRequestClose: dismissTopmostLayer,
        onShow: onShow && (() => setTimeout(onShow, FOCUS_DELAY_MS)),
      }}
      customAvoidingViewProps={{
        // The library's Android default, 'height', makes the keyboard open and close in a loop.
        behavior: 'padding',
        // The keyboard covers the bottom inset, so the panel's padding for it extends behind it.
        keyboardVerticalOffset: Math.min(SPACING.md - bottomInset, 0),
      }}
    >
      <GestureHandlerRootView>
        <DialogHost isInSheet>
          <SheetPanel
            isClosing={controller.isClosing}
            isFullHeight={isFullHeight}
            onDismiss={dismissTopmostLayer}
            header={header}
          >
            {/* Focusable, so that a hardware keyboard can scroll content that has no control. */}
            <ScrollView
              ref={scrollViewRef}
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
            {isFullHeight && footer && <Divider />}
            <View style={styles.footer}>
              <SheetErrorNotice />
              {footer}
            </View>
          </SheetPanel>
        </DialogHost>
      </GestureHandlerRootView>
    </RawBottomSheet>
  );
}

const styles = StyleSheet.create({
  transparent: { backgroundColor: 'transparent' },
  container: { height: '100%', backgroundColor: 'transparent' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: PAGE_PADDING,
    paddingBottom: SPACING.md,
  },
  titles: { flex: 1 },
  content: { gap: SPACING.lg, paddingHorizontal: PAGE_PADDING, paddingBottom: SPACING.sm },
  footer: {
    gap: SPACING.md,
    paddingHorizontal: PAGE_PADDING,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
  },
});
