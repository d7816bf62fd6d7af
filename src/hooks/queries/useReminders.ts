import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { REMINDER_STRINGS } from '@/constants/strings/reminders';
import {
  selectReminders,
  updateReminder,
  type ReminderChange,
} from '@/database/repositories/reminderRepository';
import type { Reminder } from '@/domain/reminder';
import { useErrorReporter } from '@/hooks/useErrorReporter';
import type { NotificationPermission } from '@/services/reminderScheduler';

import { useDatabase } from '../useDatabase';
import { useServices } from '../useServices';
import { createQueryKey } from './queryKeys';
import { useWrite, type Write } from './useWrite';

const PERMISSION_KEY = createQueryKey('reminders', 'permission');

export function useReminders(): Reminder[] | undefined {
  const database = useDatabase();
  return useQuery({
    queryKey: createQueryKey('reminders', 'all'),
    queryFn: () => selectReminders(database),
  }).data;
}

export function useUpdateReminder(): Write<ReminderChange> {
  return useWrite({ write: updateReminder, changedRoots: ['reminders'] });
}

/** Rechecked on mount and on foreground, because the system's settings can change it. */
export function useNotificationPermission(): NotificationPermission | undefined {
  const { reminderScheduler } = useServices();
  const { data, refetch } = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => reminderScheduler.getPermission(),
    staleTime: 0,
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void refetch();
    });
    return () => subscription.remove();
  }, [refetch]);

  return data;
}

interface PermissionActions {
  isRequesting: boolean;
  requestPermission: () => void;
  openSystemSettings: () => void;
}

export function usePermissionActions(): PermissionActions {
  const { reminderScheduler } = useServices();
  const reportFailure = useErrorReporter(REMINDER_STRINGS.permissionFailed);
  const queryClient = useQueryClient();

  // As a mutation, a completed request also resynchronises the notifications.
  const request = useMutation({
    mutationFn: () => reminderScheduler.requestPermission(),
    onSuccess: (permission) => queryClient.setQueryData(PERMISSION_KEY, permission),
    onError: reportFailure,
  });

  return {
    isRequesting: request.isPending,
    requestPermission: () => request.mutate(),
    openSystemSettings: () => void reminderScheduler.openSystemSettings().catch(reportFailure),
  };
}
