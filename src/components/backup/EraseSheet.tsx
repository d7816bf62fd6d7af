import type { ReactElement } from 'react';

import { BACKUP_STRINGS } from '@/constants/strings/backup';
import { useEraseAllData } from '@/hooks/queries/useDataReplacement';
import { useSheet } from '@/hooks/useSheet';

import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { RowGroup } from '../common/RowGroup';
import { Sheet } from '../overlays/Sheet';
import { ExportBackupRow } from './ExportBackupRow';

interface EraseSheetProps {
  onClose: () => void;
}

const STRINGS = BACKUP_STRINGS.erase;

export function EraseSheet({ onClose }: EraseSheetProps): ReactElement {
  const sheet = useSheet(onClose);
  const eraseAllData = useEraseAllData(sheet);
  return (
    <Sheet
      controller={sheet}
      title={STRINGS.title}
      subtitle={STRINGS.subtitle}
      footer={<Button label={STRINGS.confirm} variant="destructive" onPress={eraseAllData} />}
    >
      <AppText color="textSecondary">{STRINGS.message}</AppText>
      <RowGroup>
        <ExportBackupRow title={STRINGS.exportFirst} />
      </RowGroup>
    </Sheet>
  );
}
