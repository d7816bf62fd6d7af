import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { COMMON_STRINGS } from '@/constants/strings/common';
import { SPACING } from '@/constants/tokens';
import type { ConfirmationOptions } from '@/store/overlayStore';

import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Dialog } from './Dialog';

interface ConfirmationDialogProps {
  options: ConfirmationOptions;
  onResult: (isConfirmed: boolean) => void;
}

export function ConfirmationDialog({ options, onResult }: ConfirmationDialogProps): ReactElement {
  const cancel = (): void => onResult(false);
  return (
    <Dialog title={options.title} onCancel={cancel}>
      <AppText color="textSecondary" isCentered style={styles.message}>
        {options.message}
      </AppText>
      <Button
        label={options.confirmLabel}
        variant={options.isDestructive ? 'destructive' : 'primary'}
        size="medium"
        onPress={() => onResult(true)}
      />
      <Button
        label={options.cancelLabel ?? COMMON_STRINGS.cancel}
        variant="secondary"
        size="medium"
        onPress={cancel}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  message: { marginBottom: SPACING.sm },
});
