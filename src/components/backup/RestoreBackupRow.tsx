import { useNavigation } from 'expo-router';
import type { ReactElement } from 'react';

import { BACKUP_STRINGS } from '@/constants/strings/backup';
import { useBackupPicker } from '@/hooks/useBackupPicker';

import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { RestoreSheet } from './RestoreSheet';

const { action, checking, hint } = BACKUP_STRINGS.restore;

export function RestoreBackupRow(): ReactElement {
  const { preview, isPending, pickBackup, dismissPreview } = useBackupPicker();
  const rootNavigation = useNavigation('/');

  // Any tab may have a screen open on a cleanse that the backup has replaced.
  function resetTabs(): void {
    rootNavigation.dispatch({ type: 'RESET', payload: { routes: [{ name: '(tabs)' }] } });
  }

  return (
    <>
      <ListRow
        title={action}
        subtitle={isPending ? checking : hint}
        leading={<IconTile icon="download" color="water" />}
        onPress={pickBackup}
      />
      {preview && (
        <RestoreSheet
          preview={preview}
          onPickAnother={pickBackup}
          onRestored={resetTabs}
          onClose={dismissPreview}
        />
      )}
    </>
  );
}
