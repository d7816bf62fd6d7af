import type { ReactElement } from 'react';

import { RemindersScreen } from '@/components/reminders/RemindersScreen';

export default function RemindersRoute(): ReactElement {
  return <RemindersScreen />;
}
