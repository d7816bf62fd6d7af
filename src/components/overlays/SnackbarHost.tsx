import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/tokens';
import { useOverlayStore } from '@/store/overlayStore';
import { useSnackbarStore } from '@/store/snackbarStore';

import { pageStyles } from '../layout/pageStyles';
import { Snackbar } from './Snackbar';

/** Floats the newest message at the bottom of the focused screen's content. */
export function SnackbarHost(): ReactElement | null {
  const isFocused = useIsFocused();
  const message = useSnackbarStore((state) => (isFocused ? state.messages.at(-1) : undefined));
  const isCovered = useOverlayStore((state) => message !== undefined && state.openSheetCount > 0);
  if (!message || isCovered) return null;
  return (
    <View style={[pageStyles.column, styles.host]}>
      <Snackbar key={message.id} message={message} />
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', bottom: SPACING.md, pointerEvents: 'box-none' },
});
