import type { ReactElement } from 'react';

import { BACKUP_STRINGS } from '@/constants/strings/backup';
import { useBackupPicker } from '@/hooks/useBackupPicker';

import { Button } from '../common/Button';
import { RestoreSheet } from './RestoreSheet';

export function RestoreBackupButton(): ReactElement {
  const { preview, isPending, pickBackup, dismissPreview } = useBackupPicker();
  return (
    <>
      <Button
        label={BACKUP_STRINGS.restore.action}
        variant="text"
        size="small"
        isDisabled={isPending}
        onPress={pickBackup}
      />
      {preview && (
        <RestoreSheet preview={preview} onPickAnother={pickBackup} onClose={dismissPreview} />
      )}
    </>
  );
}
