import type { ReactElement } from 'react';

import { SETTINGS_STRINGS } from '@/constants/strings/settings';
import { useAbandonCleanse } from '@/hooks/queries/useCleanseWrites';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { requestConfirmation } from '@/store/overlayStore';
import { showSnackbar } from '@/store/snackbarStore';

import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';

interface AbandonRowProps {
  isPlanned: boolean;
}

const STRINGS = SETTINGS_STRINGS.abandon;

export function AbandonRow({ isPlanned }: AbandonRowProps): ReactElement {
  const abandonCleanse = useAbandonCleanse();
  const confirmAndAbandon = useExclusiveAction(async () => {
    if (!(await requestConfirmation(STRINGS.confirmation))) return;
    if (await abandonCleanse()) showSnackbar({ text: STRINGS.done });
  });
  return (
    <ListRow
      title={STRINGS.action}
      subtitle={isPlanned ? STRINGS.plannedHint : STRINGS.hint}
      leading={<IconTile icon="flag" color="textSecondary" />}
      onPress={confirmAndAbandon}
    />
  );
}
