import type { ReactElement } from 'react';

import { REMINDER_LABELS, REMINDER_STRINGS } from '@/constants/strings/reminders';
import type { ColorToken } from '@/constants/tokens';
import type { Reminder, ReminderKind } from '@/domain/reminder';
import { useUpdateReminder } from '@/hooks/queries/useReminders';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useServices } from '@/hooks/useServices';

import { ControlRow } from '../common/ControlRow';
import type { IconName } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { TimeButton } from '../common/TimeButton';
import { SwitchIndicator } from './SwitchIndicator';

interface ReminderGroupProps {
  reminder: Reminder;
  onEnable: () => void;
}

const REMINDER_ICONS: Record<ReminderKind, { icon: IconName; color: ColorToken }> = {
  guideline: { icon: 'sunny', color: 'workout' },
  water: { icon: 'water', color: 'water' },
  preparation: { icon: 'moon', color: 'accent' },
};

export function ReminderGroup({ reminder, onEnable }: ReminderGroupProps): ReactElement {
  const { kind, isEnabled } = reminder;
  const { title, description } = REMINDER_LABELS[kind];
  const { haptics } = useServices();
  const isLargeText = useIsLargeText();
  const updateReminder = useUpdateReminder();

  function toggleReminder(): void {
    haptics.playEffect('selection');
    if (!isEnabled) onEnable();
    void updateReminder({ kind, isEnabled: !isEnabled });
  }

  return (
    <RowGroup>
      <ListRow
        role="switch"
        aria-checked={isEnabled}
        title={title}
        subtitle={description}
        leading={!isLargeText && <IconTile {...REMINDER_ICONS[kind]} />}
        trailing={<SwitchIndicator isOn={isEnabled} />}
        onPress={toggleReminder}
      />
      <ControlRow label={REMINDER_STRINGS.time}>
        <TimeButton
          label={REMINDER_STRINGS.timeOf(title)}
          time={reminder.time}
          onChange={(time) => void updateReminder({ kind, time })}
        />
      </ControlRow>
    </RowGroup>
  );
}
