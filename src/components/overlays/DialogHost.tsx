import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useOverlayStore } from '@/store/overlayStore';

import { ConfirmationDialog } from './ConfirmationDialog';
import { DateTimeDialog } from './DateTimeDialog';

interface DialogHostProps {
  isInSheet: boolean;
  children: ReactNode;
}

/** Shows the requested dialog over `children`, when this host is the topmost one. */
export function DialogHost({ isInSheet, children }: DialogHostProps): ReactElement {
  const dialog = useOverlayStore((state) =>
    isInSheet === state.openSheetCount > 0 ? state.dialog : null,
  );
  return (
    <View style={styles.fill}>
      <View aria-hidden={dialog !== null} collapsable={false} style={styles.fill}>
        {children}
      </View>
      {dialog?.kind === 'confirmation' && (
        <ConfirmationDialog options={dialog.options} onResult={dialog.resolve} />
      )}
      {dialog?.kind === 'dateTime' && (
        <DateTimeDialog options={dialog.options} onResult={dialog.resolve} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
