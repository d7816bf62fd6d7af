import { showSnackbar } from '@/store/snackbarStore';

import { useServices } from './useServices';

/** Returns a handler that logs an error and shows `text` to the user. */
export function useErrorReporter(text: string): (error: unknown) => void {
  const { logError } = useServices();
  return (error) => {
    logError(error);
    showSnackbar({ text, isError: true });
  };
}
