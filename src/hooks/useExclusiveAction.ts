import { useRef } from 'react';

import { useServices } from './useServices';

/** Ignores calls while an earlier one is pending, so that a double tap runs `action` once. */
export function useExclusiveAction(action: () => unknown): () => void {
  const { logError } = useServices();
  const isPendingRef = useRef(false);

  async function runAction(): Promise<void> {
    await action();
  }

  return () => {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    runAction()
      .catch(logError)
      .finally(() => {
        isPendingRef.current = false;
      });
  };
}
