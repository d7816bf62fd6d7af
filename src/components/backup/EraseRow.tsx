import { useState, type ReactElement } from 'react';

import { BACKUP_STRINGS } from '@/constants/strings/backup';

import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { EraseSheet } from './EraseSheet';

export function EraseRow(): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        title={BACKUP_STRINGS.erase.action}
        titleColor="error"
        leading={<IconTile icon="trash" color="error" />}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <EraseSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
