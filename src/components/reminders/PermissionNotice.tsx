import type { ReactElement } from 'react';

import { REMINDER_STRINGS } from '@/constants/strings/reminders';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { PromptCard } from '../common/PromptCard';

interface PermissionNoticeProps {
  permission: 'requestable' | 'denied';
  onPress: () => void;
}

export function PermissionNotice({ permission, onPress }: PermissionNoticeProps): ReactElement {
  const strings = REMINDER_STRINGS.permission[permission];
  useAnnouncement(strings.title);
  return (
    <PromptCard
      icon={{ name: 'notifications-off', color: 'workout' }}
      {...strings}
      onPress={onPress}
    />
  );
}
