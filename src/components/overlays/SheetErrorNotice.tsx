import type { ReactElement } from 'react';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useSnackbarStore } from '@/store/snackbarStore';

import { Notice } from '../common/Notice';

/** A sheet covers the snackbar, so it shows the message of a failed write itself. */
export function SheetErrorNotice(): ReactElement | null {
  const text = useSnackbarStore((state) => state.messages.find(({ isError }) => isError)?.text);
  useAnnouncement(text);
  if (text === undefined) return null;
  return <Notice icon="alert-circle" color="error" message={text} />;
}
