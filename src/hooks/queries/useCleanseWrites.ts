import { startCleanse, type CleanseStart } from '@/database/cleanseLifecycle';
import {
  abandonOpenCleanse,
  updateCleanseStartDate,
} from '@/database/repositories/cleanseRepository';
import type { LocalDate } from '@/domain/localDate';
import { useAppSettingsStore } from '@/store/appSettingsStore';
import { setViewedDayNumber } from '@/store/calendarStore';

import { useQueryClient } from '@tanstack/react-query';

import { NEWEST_CLEANSE_KEY } from './useCleanses';
import { useWrite, type Write } from './useWrite';

export function useStartCleanse(): Write<CleanseStart> {
  const queryClient = useQueryClient();
  return useWrite({
    write: (transaction, start: CleanseStart, { now, createId }) =>
      startCleanse(transaction, start, { now, createId, settings: useAppSettingsStore.getState() }),
    changedRoots: ['cleanses', 'weights', 'statistics', 'plan'],
    onCommit: ({ cleanse, settings }) => {
      // Set first, so that Today never renders the start card between Welcome and day 1.
      queryClient.setQueryData(NEWEST_CLEANSE_KEY, cleanse);
      setViewedDayNumber(null);
      useAppSettingsStore.setState(settings);
    },
  });
}

export function useUpdateStartDate(): Write<LocalDate> {
  return useWrite({
    write: (transaction, startDate: LocalDate, { now }) =>
      updateCleanseStartDate(transaction, startDate, now),
    changedRoots: ['cleanses', 'statistics', 'plan'],
  });
}

export function useAbandonCleanse(): Write {
  return useWrite({
    write: (transaction, _input, { now }) => abandonOpenCleanse(transaction, now),
    changedRoots: ['cleanses', 'statistics', 'plan'],
  });
}
