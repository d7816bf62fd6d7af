import type { ReactElement } from 'react';

import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import type { SheetController } from '@/hooks/useSheet';

import { IconButton } from '../common/IconButton';

interface DeleteEntryButtonProps {
  label: string;
  sheet: SheetController;
  onDelete: () => Promise<boolean>;
}

/** A sheet's header action that deletes the entry being edited, then closes the sheet. */
export function DeleteEntryButton({
  label,
  sheet,
  onDelete,
}: DeleteEntryButtonProps): ReactElement {
  const deleteEntry = useExclusiveAction(async () => {
    if (await onDelete()) await sheet.close();
  });
  return <IconButton icon="trash-outline" color="error" label={label} onPress={deleteEntry} />;
}
