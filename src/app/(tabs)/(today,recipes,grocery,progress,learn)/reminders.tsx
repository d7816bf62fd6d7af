import type { ReactElement } from 'react';

import { ReminderSettingsScreen } from '@/components/reminders/ReminderSettingsScreen';

export default function RemindersRoute(): ReactElement {
  return <ReminderSettingsScreen />;
}
