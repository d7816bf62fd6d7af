import type { ReactElement } from 'react';

import { BACKUP_STRINGS } from '@/constants/strings/backup';
import { useDataExport } from '@/hooks/queries/useDataExport';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';

import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';

export function ExportCsvRow(): ReactElement {
  const exportCsv = useExclusiveAction(useDataExport().exportCsv);
  return (
    <ListRow
      title={BACKUP_STRINGS.exportCsv}
      subtitle={BACKUP_STRINGS.exportCsvHint}
      leading={<IconTile icon="grid" color="success" />}
      onPress={exportCsv}
    />
  );
}
