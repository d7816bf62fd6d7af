import type { ReactElement } from 'react';

import { BACKUP_STRINGS } from '@/constants/strings/backup';
import { useDataExport } from '@/hooks/queries/useDataExport';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useTimestampFormat } from '@/hooks/useTimestampFormat';
import { useAppSettingsStore } from '@/store/appSettingsStore';

import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';

interface ExportBackupRowProps {
  title: string;
}

export function ExportBackupRow({ title }: ExportBackupRowProps): ReactElement {
  const lastBackupAt = useAppSettingsStore((settings) => settings.lastBackupAt);
  const formatTimestamp = useTimestampFormat();
  const exportBackup = useExclusiveAction(useDataExport().exportBackup);
  const subtitle =
    lastBackupAt === null
      ? BACKUP_STRINGS.neverExported
      : BACKUP_STRINGS.lastExported(formatTimestamp(lastBackupAt));
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      leading={<IconTile icon="share" />}
      onPress={exportBackup}
    />
  );
}
