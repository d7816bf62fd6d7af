import { create } from 'zustand';

import type { DateTimePickerProps } from '@/services/dateTimePicker';

export interface ConfirmationOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface DateTimeOptions extends Pick<
  DateTimePickerProps,
  'mode' | 'value' | 'minimumDate' | 'maximumDate'
> {
  title: string;
}

type DialogRequest =
  | { kind: 'confirmation'; options: ConfirmationOptions; resolve: (isConfirmed: boolean) => void }
  | { kind: 'dateTime'; options: DateTimeOptions; resolve: (value: Date | null) => void };

interface OverlayState {
  dialog: DialogRequest | null;
  /** A sheet is a native modal that covers the app, so dialogs and errors render inside it. */
  openSheetCount: number;
}

export const useOverlayStore = create<OverlayState>(() => ({ dialog: null, openSheetCount: 0 }));

export function cancelDialog(): void {
  const { dialog } = useOverlayStore.getState();
  if (dialog?.kind === 'confirmation') dialog.resolve(false);
  if (dialog?.kind === 'dateTime') dialog.resolve(null);
}

function openDialog<Result>(
  createRequest: (resolve: (result: Result) => void) => DialogRequest,
): Promise<Result> {
  cancelDialog();
  return new Promise((resolve) => {
    const dialog = createRequest((result) => {
      useOverlayStore.setState({ dialog: null });
      resolve(result);
    });
    useOverlayStore.setState({ dialog });
  });
}

export function requestConfirmation(options: ConfirmationOptions): Promise<boolean> {
  return openDialog((resolve) => ({ kind: 'confirmation', options, resolve }));
}

/** Resolves to null when the picker is dismissed. */
export function requestDateTime(options: DateTimeOptions): Promise<Date | null> {
  return openDialog((resolve) => ({ kind: 'dateTime', options, resolve }));
}

export function isSheetOpen(): boolean {
  return useOverlayStore.getState().openSheetCount > 0;
}

/** Returns the function that unregisters the sheet. */
export function registerOpenSheet(): () => void {
  useOverlayStore.setState((state) => ({ openSheetCount: state.openSheetCount + 1 }));
  return () => useOverlayStore.setState((state) => ({ openSheetCount: state.openSheetCount - 1 }));
}
