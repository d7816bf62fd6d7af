import type { ReactElement } from 'react';

import { REMINDER_STRINGS } from '@/constants/strings/reminders';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { Button } from '../common/Button';
import { Notice } from '../common/Notice';

interface PermissionNoticeProps {
  permission: 'requestable' | 'denied';
  onPress: () => void;
}

export function PermissionNotice({ permission, onPress }: PermissionNoticeProps): ReactElement {
  const { title, message, action } = REMINDER_STRINGS.permission[permission];
  useAnnouncement(title);
  return (
    <Notice icon="notifications-off" color="workout" title={title} message={message}>
      <Button variant="text" size="small" label={action} onPress={onPress} />
    </Notice>
  );
}
