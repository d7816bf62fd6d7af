import type { ReactElement } from 'react';

import { BACKUP_STRINGS, formatBackupRefusal } from '@/constants/strings/backup';
import { useRestoreBackup } from '@/hooks/queries/useDataReplacement';
import type { RestorePreview } from '@/hooks/useBackupPicker';
import { useSheet } from '@/hooks/useSheet';
import { useTimestampFormat } from '@/hooks/useTimestampFormat';

import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { Sheet } from '../overlays/Sheet';
import { BackupComparison } from './BackupComparison';

interface RestoreSheetProps {
  preview: RestorePreview;
  onPickAnother: () => void;
  onRestored?: () => void;
  onClose: () => void;
}

const STRINGS = BACKUP_STRINGS.restore;

/** Both outcomes return a `Sheet`, so one native modal stays open when another file is picked. */
export function RestoreSheet({
  preview,
  onPickAnother,
  onRestored,
  onClose,
}: RestoreSheetProps): ReactElement {
  const sheet = useSheet(onClose);
  const restoreBackup = useRestoreBackup(sheet);
  const formatTimestamp = useTimestampFormat();

  if (!preview.isValid) {
    return (
      <Sheet
        controller={sheet}
        title={STRINGS.refusedTitle}
        subtitle={STRINGS.unchanged}
        footer={<Button label={STRINGS.chooseAnother} onPress={onPickAnother} />}
      >
        <AppText role="alert" variant="article" color="textSecondary">
          {formatBackupRefusal(preview.refusal)}
        </AppText>
      </Sheet>
    );
  }

  const { backup, backupCounts, storedCounts } = preview;
  const isReplacing = Object.values(storedCounts).some((rowCount) => rowCount > 0);

  async function confirmRestore(): Promise<void> {
    if (await restoreBackup(backup)) onRestored?.();
  }

  return (
    <Sheet
      controller={sheet}
      title={STRINGS.title}
      subtitle={STRINGS.exportedAt(formatTimestamp(backup.exportedAt))}
      footer={
        <Button
          label={isReplacing ? STRINGS.confirmReplace : STRINGS.confirm}
          variant={isReplacing ? 'destructive' : 'primary'}
          onPress={confirmRestore}
        />
      }
    >
      {isReplacing ? (
        <Notice icon="warning" color="workout" message={STRINGS.replaces} />
      ) : (
        <Notice message={STRINGS.alsoRestored} />
      )}
      <BackupComparison
        backupCounts={backupCounts}
        storedCounts={isReplacing ? storedCounts : null}
      />
    </Sheet>
  );
}
