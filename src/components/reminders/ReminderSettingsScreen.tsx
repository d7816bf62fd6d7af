import type { ReactElement } from 'react';

import { REMINDER_STRINGS } from '@/constants/strings/reminders';
import { useOpenCleanse } from '@/hooks/queries/useCleanses';
import {
  useNotificationPermission,
  usePermissionActions,
  useReminders,
} from '@/hooks/queries/useReminders';

import { AppText } from '../common/AppText';
import { BackHeader } from '../layout/BackHeader';
import { Screen } from '../layout/Screen';
import { ScrollContent } from '../layout/ScrollContent';
import { PermissionNotice } from './PermissionNotice';
import { ReminderGroup } from './ReminderGroup';

export function ReminderSettingsScreen(): ReactElement {
  const reminders = useReminders();
  const permission = useNotificationPermission();
  const hasOpenCleanse = useOpenCleanse() !== null;
  const { isRequesting, requestPermission, openSystemSettings } = usePermissionActions();
  const header = <BackHeader title={REMINDER_STRINGS.title} />;
  if (!reminders || !permission) return <Screen header={header} />;

  const hasEnabledReminder = reminders.some(({ isEnabled }) => isEnabled);
  return (
    <Screen header={header}>
      <ScrollContent>
        <AppText color="textSecondary">
          {hasOpenCleanse ? REMINDER_STRINGS.introduction : REMINDER_STRINGS.noCleanse}
        </AppText>
        {permission === 'denied' && (
          <PermissionNotice permission={permission} onPress={openSystemSettings} />
        )}
        {permission === 'requestable' && hasEnabledReminder && !isRequesting && (
          <PermissionNotice permission={permission} onPress={requestPermission} />
        )}
        {reminders.map((reminder) => (
          <ReminderGroup key={reminder.kind} reminder={reminder} onEnable={requestPermission} />
        ))}
        <AppText variant="footnote" color="textTertiary" isCentered>
          {REMINDER_STRINGS.footnote}
        </AppText>
      </ScrollContent>
    </Screen>
  );
}
