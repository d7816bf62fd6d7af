import { MutationObserver, useQueryClient } from '@tanstack/react-query';

import { COMMON_STRINGS } from '@/constants/strings/common';
import type { Transaction } from '@/database/database';
import { getLocalDate, type LocalDate } from '@/domain/localDate';
import { useErrorReporter } from '@/hooks/useErrorReporter';
import { dismissErrorSnackbar } from '@/store/snackbarStore';

import { useDatabase } from '../useDatabase';
import { useServices } from '../useServices';
import { createQueryKey, type QueryRoot } from './queryKeys';

export interface WriteContext {
  now: Date;
  currentDate: LocalDate;
  createId: () => string;
}

interface WriteOptions<Input, Result> {
  write: (transaction: Transaction, input: Input, context: WriteContext) => Promise<Result>;
  changedRoots: readonly QueryRoot[];
  onCommit?: (result: Result, input: Input) => void | Promise<void>;
}

/** Resolves to true once the write is committed and visible, or to false after showing an error. */
export type Write<Input = void> = (input: Input) => Promise<boolean>;

/** Runs `write` in one transaction. Unlike `useMutation`, it never re-renders its caller. */
export function useWrite<Input = void, Result = unknown>({
  write,
  changedRoots,
  onCommit,
}: WriteOptions<Input, Result>): Write<Input> {
  const database = useDatabase();
  const queryClient = useQueryClient();
  const { clock, createId } = useServices();
  const reportError = useErrorReporter(COMMON_STRINGS.writeFailed);

  function commitWrite(input: Input): Promise<Result> {
    const now = clock.getCurrentTime();
    const context = { now, currentDate: getLocalDate(now), createId };
    return database.runTransaction((transaction) => write(transaction, input, context));
  }

  async function publishResult(result: Result, input: Input): Promise<boolean> {
    dismissErrorSnackbar();
    await onCommit?.(result, input);
    await Promise.all(
      changedRoots.map((root) => queryClient.invalidateQueries({ queryKey: createQueryKey(root) })),
    );
    return true;
  }

  function handleFailure(error: unknown): boolean {
    reportError(error);
    return false;
  }

  return (input) => {
    const observer = new MutationObserver(queryClient, { mutationFn: commitWrite });
    return observer
      .mutate(input)
      .then((result) => publishResult(result, input), handleFailure)
      .finally(() => observer.reset());
  };
}
