import { create } from 'zustand';

const SNACKBAR_DURATION_MS = 8000;

interface SnackbarContent {
  text: string;
  isError?: boolean;
  /** Resolves to false when the undo failed, which keeps the message available. */
  undo?: () => Promise<boolean>;
}

export interface SnackbarMessage extends SnackbarContent {
  id: number;
}

interface SnackbarState {
  /** Oldest first. Only the last is shown; an earlier undo returns if it has not expired. */
  messages: SnackbarMessage[];
}

export const useSnackbarStore = create<SnackbarState>(() => ({ messages: [] }));

let lastMessageId = 0;

export function dismissSnackbar(message: SnackbarMessage): void {
  useSnackbarStore.setState(({ messages }) => ({
    messages: messages.filter((candidate) => candidate !== message),
  }));
}

export function showSnackbar(content: SnackbarContent): void {
  lastMessageId += 1;
  const message = { ...content, id: lastMessageId };
  useSnackbarStore.setState(({ messages }) => ({
    messages: [...messages.filter((earlierMessage) => earlierMessage.undo), message],
  }));
  setTimeout(() => dismissSnackbar(message), SNACKBAR_DURATION_MS);
}

export function dismissErrorSnackbar(): void {
  const errorMessage = useSnackbarStore.getState().messages.find((message) => message.isError);
  if (errorMessage) dismissSnackbar(errorMessage);
}

export function clearSnackbars(): void {
  useSnackbarStore.setState({ messages: [] });
}
